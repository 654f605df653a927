import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { SyncMark } from '../../components/SyncMark';
import { selectToday } from '../../store/clock/clockSlice';
import { selectBusyUntilByResourceId } from '../../store/schedules/selectors';
import { formatInstant } from '../../utils/formatInstant';

/** Without `onOpenActions` the room is read-only. */
export const ResourceCard = ({ resource, onOpenActions }) => {
  const today = useSelector(selectToday);
  const busyUntil = useSelector(state => selectBusyUntilByResourceId(state).get(resource.id));
  const usageLabel = busyUntil && `In use until ${formatInstant(busyUntil, today)}`;
  return (
    <Card className="pl-3.5 pr-1">
      <Row
        title={resource.name}
        subtitle={joinParts(usageLabel, resource.description)}
        leading={<IconTile icon="meeting-room" tone={busyUntil ? 'warning' : 'review'} />}
        trailing={
          <>
            <SyncMark documentId={resource.id} />
            {onOpenActions && (
              <IconButton
                icon="more-vert"
                label={`Actions for ${resource.name}`}
                color="muted"
                onPress={() => onOpenActions(resource)}
              />
            )}
          </>
        }
      />
    </Card>
  );
};
