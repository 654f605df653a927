import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { NO_PROJECT } from '@postreel/functions/domain/permissions';
import { Text } from '../../components/Text';
import { selectNow } from '../../store/clock/clockSlice';
import { selectProject } from '../../store/projects/selectors';
import { listRulerInstants } from '../../store/schedules/lanes';
import { getPurposeLabel } from './scheduleText';
import { useBookingColor } from './useBookingColor';

const MIN_LABELLED_PERCENT = 15;

function getPercent(instant, { start, end }) {
  return Math.min(Math.max((instant - start) / (end - start), 0), 1) * 100;
}

const LaneBlock = ({ booking, bounds }) => {
  const project = useSelector(state => selectProject(state, booking.projectId));
  const backgroundColor = useBookingColor(booking);
  const leftPercent = getPercent(booking.start, bounds);
  const widthPercent = getPercent(booking.end, bounds) - leftPercent;
  return (
    <View
      className="absolute inset-y-0 justify-center overflow-hidden rounded-md border border-neutral"
      style={{ left: `${leftPercent}%`, width: `${widthPercent}%`, backgroundColor }}
    >
      {widthPercent >= MIN_LABELLED_PERCENT && (
        <Text
          variant="tag"
          color={booking.projectId === NO_PROJECT ? 'background' : 'white'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="px-1.5"
        >
          {getPurposeLabel(booking, project)}
        </Text>
      )}
    </View>
  );
};

/** Draws `bookings` on the time axis `bounds`. Decorative: the lane's text states the free time. */
export const LaneTrack = ({ bookings, bounds }) => {
  const now = useSelector(selectNow);
  return (
    <View aria-hidden className="h-8 flex-row overflow-hidden rounded-md bg-neutral">
      {listRulerInstants(bounds).map((instant, index) => (
        <View key={instant} className={`flex-1 border-border ${index > 0 ? 'border-l' : ''}`} />
      ))}
      {now >= bounds.start && now < bounds.end && (
        <View
          className="absolute inset-y-0 w-0.5 bg-primary"
          style={{ left: `${getPercent(now, bounds)}%` }}
        />
      )}
      {bookings.map(booking => (
        <LaneBlock key={booking.id} booking={booking} bounds={bounds} />
      ))}
    </View>
  );
};
