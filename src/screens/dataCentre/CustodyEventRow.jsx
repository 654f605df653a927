import { useSelector } from 'react-redux';
import { formatDate, joinParts } from '@postreel/functions/domain/format';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { TimelineRow } from '../../components/TimelineRow';
import { getLocalDate, selectToday } from '../../store/clock/clockSlice';
import { selectHolderName } from '../../store/dataCentre/selectors';
import { selectMemberName } from '../../store/members/selectors';
import { formatInstant } from '../../utils/formatInstant';

function describeEvent(event, holderName, today) {
  switch (event.type) {
    case 'checked_out':
      return {
        tone: 'review',
        title: `Checked out to ${holderName}`,
        detail: joinParts(
          `Due ${formatDate(event.dueBackDate, today)}`,
          event.docketNumber && `Docket ${event.docketNumber}`,
        ),
        phoneNumber: event.vendorPhone,
      };
    case 'checked_in':
      return { tone: 'success', title: `Returned by ${holderName}`, detail: event.location };
    default:
      return { tone: 'danger', title: 'Marked lost', detail: `Last with ${holderName}` };
  }
}

export const CustodyEventRow = ({ event }) => {
  const today = useSelector(selectToday);
  const holderName = useSelector(state => selectHolderName(state, event));
  const actorName = useSelector(state => selectMemberName(state, event.uid));
  const { tone, title, detail, phoneNumber } = describeEvent(event, holderName, today);
  return (
    <TimelineRow date={getLocalDate(event.at)} tone={tone}>
      <Card className="gap-0.5 px-3.5 py-3">
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{detail}</Text>
        {Boolean(phoneNumber) && (
          <Text variant="caption" selectable>
            {phoneNumber}
          </Text>
        )}
        <Text variant="small" color="muted">
          {joinParts(actorName, formatInstant(event.at, today))}
        </Text>
      </Card>
    </TimelineRow>
  );
};
