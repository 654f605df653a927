import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { listFreeIntervals } from '@postreel/functions/domain/schedules/intervals';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { Text } from '../../components/Text';
import { selectActiveMembers } from '../../store/members/selectors';
import { buildLanes, getLaneBounds, listRulerInstants } from '../../store/schedules/lanes';
import { selectResources } from '../../store/schedules/selectors';
import { formatTime } from '../../utils/formatInstant';
import { LaneSheet } from './LaneSheet';
import { LaneTrack } from './LaneTrack';
import { getFreeTimeLabel } from './scheduleText';
import { useOpenBooking } from './useOpenBooking';

// The padding equals that of the list and a card, so that each time stands above its grid line.
const Ruler = ({ bounds }) => (
  <View aria-hidden className="flex-row px-[29px] pt-1">
    {listRulerInstants(bounds).map(instant => (
      <Text
        key={instant}
        variant="small"
        color="muted"
        maxFontSizeMultiplier={1.1}
        className="flex-1"
      >
        {formatTime(instant)}
      </Text>
    ))}
  </View>
);

const LaneCard = ({ lane, day, bounds, onPress }) => {
  const freeTimeLabel = getFreeTimeLabel(lane, listFreeIntervals(lane.bookings, bounds), day);
  return (
    <Card label={`${lane.name}, ${freeTimeLabel}`} onPress={onPress} className="mb-2 gap-2 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full flex-row items-center gap-1.5">
          <Icon name={lane.uid ? 'person-outline' : 'meeting-room'} size={18} color="muted" />
          <Text variant="strong" numberOfLines={1} className="shrink">
            {lane.name}
          </Text>
        </View>
        <Text variant="small" color="muted" numberOfLines={2} className="max-w-full">
          {freeTimeLabel}
        </Text>
      </View>
      <LaneTrack bookings={lane.bookings} bounds={bounds} />
    </Card>
  );
};

/** One day, `{ date, interval, bookings }`, with a lane per room and per booked person. */
export const LaneList = ({ day, status, placeholder, onCreateBooking }) => {
  const openBooking = useOpenBooking();
  const resources = useSelector(selectResources);
  const members = useSelector(selectActiveMembers);
  const [openLaneId, setOpenLaneId] = useState(null);
  const bounds = useMemo(() => getLaneBounds(day.date, day.bookings), [day]);
  // Before the week has loaded, an empty lane would claim that its room is free.
  const isKnown = status === 'ready' || day.bookings.length > 0;
  const lanes = useMemo(
    () => (isKnown ? buildLanes({ resources, members, dayBookings: day.bookings }) : []),
    [isKnown, resources, members, day],
  );
  const openLane = lanes.find(lane => lane.id === openLaneId);

  const renderLane = ({ item }) => (
    <LaneCard
      lane={item}
      day={day.interval}
      bounds={bounds}
      onPress={() => setOpenLaneId(item.id)}
    />
  );

  return (
    <>
      {lanes.length > 0 && <Ruler bounds={bounds} />}
      <List items={lanes} hasGaps={false} renderItem={renderLane} placeholder={placeholder} />
      {openLane && (
        <LaneSheet
          lane={openLane}
          day={day.interval}
          bounds={bounds}
          onOpenBooking={openBooking}
          onCreateBooking={onCreateBooking}
          onClose={() => setOpenLaneId(null)}
        />
      )}
    </>
  );
};
