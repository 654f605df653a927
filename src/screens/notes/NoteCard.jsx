import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { AuthorHeader } from '../../components/AuthorHeader';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';
import { formatInstant } from '../../utils/formatInstant';

export const NoteCard = ({ note, onOpenMenu }) => {
  const today = useSelector(selectToday);
  return (
    <Card className="gap-1.5 px-3.5 pb-3.5 pt-2.5">
      <AuthorHeader
        record={note}
        caption={joinParts(formatInstant(note.createdAt, today), note.revision > 1 && 'Edited')}
        menuLabel="Note options"
        onOpenMenu={onOpenMenu}
      />
      <Text selectable>{note.body}</Text>
    </Card>
  );
};
