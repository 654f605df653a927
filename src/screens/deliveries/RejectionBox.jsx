import { View } from 'react-native';
import { Text } from '../../components/Text';

const VISIBLE_NOTE_COUNT = 3;

export const QcNoteText = ({ note, color = 'text', variant = 'caption', ...props }) => (
  <Text variant={variant} color={color} {...props}>
    {Boolean(note.timecode) && (
      <Text variant={variant === 'body' ? 'strong' : 'label'} color={color}>
        {`${note.timecode} `}
      </Text>
    )}
    {note.text}
  </Text>
);

/** The first QC notes of a rejected delivery, or its reason if it has none. */
export const RejectionBox = ({ delivery: { qcNotes, rejectionReason } }) => {
  const notes = qcNotes.length > 0 ? qcNotes : [{ id: 'reason', text: rejectionReason }];
  if (!notes[0].text) {
    return null;
  }
  return (
    <View className="mt-2 gap-1 rounded-control bg-danger px-2.5 py-2">
      {notes.slice(0, VISIBLE_NOTE_COUNT).map(note => (
        <QcNoteText key={note.id} note={note} color="on-danger" numberOfLines={2} />
      ))}
      {notes.length > VISIBLE_NOTE_COUNT && (
        <Text variant="label" color="on-danger">
          {`and ${notes.length - VISIBLE_NOTE_COUNT} more`}
        </Text>
      )}
    </View>
  );
};
