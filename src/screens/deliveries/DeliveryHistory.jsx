import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { TimelineRow } from '../../components/TimelineRow';
import { getLocalDate } from '../../store/clock/clockSlice';
import { selectMemberName } from '../../store/members/selectors';
import { DELIVERY_STATUS_TONES } from '../../theme/tones';
import { formatTime } from '../../utils/formatInstant';
import { QcNoteText } from './RejectionBox';

function formatEntryTitle({ status, version }, isFirst) {
  if (isFirst) {
    // Only an import adds a delivery that is not pending.
    return status === 'pending' ? `v${version} added` : `v${version} imported as ${status}`;
  }
  return `v${version} ${status === 'pending' ? 'started' : status}`;
}

const HistoryEntry = ({ entry, isFirst, hasNotes }) => {
  const name = useSelector(state => selectMemberName(state, entry.uid));
  return (
    <TimelineRow date={getLocalDate(entry.at)} tone={DELIVERY_STATUS_TONES[entry.status]}>
      <Card className="gap-0.5 p-3">
        <Text variant="strong">{formatEntryTitle(entry, isFirst)}</Text>
        <Text variant="caption" color="muted">
          {joinParts(name, formatTime(entry.at))}
        </Text>
        {Boolean(entry.reason) && <Text variant="caption">{entry.reason}</Text>}
        {hasNotes && entry.qcNotes.map(note => <QcNoteText key={note.id} note={note} />)}
      </Card>
    </TimelineRow>
  );
};

/** Newest first. The notes that the delivery still holds are left to `QcNotesSection`. */
export const DeliveryHistory = ({ delivery: { history, qcNotes } }) => {
  const latestRejectionIndex = history.map(entry => entry.status).lastIndexOf('rejected');
  const entries = history.map((entry, index) => (
    <HistoryEntry
      key={index}
      entry={entry}
      isFirst={index === 0}
      hasNotes={index !== latestRejectionIndex || qcNotes.length === 0}
    />
  ));
  return (
    <View>
      <SectionHeader title="History" />
      {entries.reverse()}
    </View>
  );
};
