import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';
import { selectMemberName } from '../../store/members/selectors';
import { formatInstant } from '../../utils/formatInstant';

export const NoteCard = ({ note, onOpenMenu }) => {
  const today = useSelector(selectToday);
  const authorName = useSelector(state => selectMemberName(state, note.authorUid));
  return (
    <Card className="gap-1.5 px-3.5 pb-3.5 pt-2.5">
      <View className="min-h-11 flex-row items-center gap-3">
        <Avatar uid={note.authorUid} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {authorName}
          </Text>
          <Text variant="caption" color="muted">
            {joinParts(formatInstant(note.createdAt, today), note.revision > 1 && 'Edited')}
          </Text>
        </View>
        <SyncMark documentId={note.id} />
        {onOpenMenu && (
          <View className="-mr-3">
            <IconButton icon="more-vert" color="muted" label="Note options" onPress={onOpenMenu} />
          </View>
        )}
      </View>
      <Text selectable>{note.body}</Text>
    </Card>
  );
};
