import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { Avatar } from '../../components/Avatar';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectMember, selectMemberName } from '../../store/members/selectors';
import { selectProject } from '../../store/projects/selectors';
import { selectSubjectName } from '../../store/schedules/selectors';
import { BookingStatusPill } from './BookingStatusPill';
import { getContinuationLabel, getPurposeLabel, getTimesWithinDay } from './scheduleText';
import { useBookingColor } from './useBookingColor';

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 py-2.5';

const TimeColumn = ({ booking, day }) => {
  const isAllDay = booking.start <= day.start && booking.end >= day.end;
  const [startText, endText] = isAllDay ? ['All', 'day'] : getTimesWithinDay(booking, day);
  return (
    <View className="min-w-10">
      <Text variant="label">{startText}</Text>
      <Text variant={isAllDay ? 'label' : 'caption'} color={isAllDay ? 'text' : 'muted'}>
        {endText}
      </Text>
    </View>
  );
};

const PersonMark = ({ uid }) => {
  const isOwn = useSelector(state => selectMember(state).uid === uid);
  const name = useSelector(state => selectMemberName(state, uid));
  return isOwn ? (
    <Pill label="You" tone="info" />
  ) : (
    <View accessible role="img" aria-label={name || 'Member'}>
      <Avatar uid={uid} size={28} />
    </View>
  );
};

/** The part of `booking` that falls in the interval `day`. A hidden project's booking does not open. */
export const BookingRow = ({ booking, day, onOpen }) => {
  const subjectName = useSelector(state => selectSubjectName(state, booking));
  const project = useSelector(state => selectProject(state, booking.projectId));
  const backgroundColor = useBookingColor(booking);
  const continuationLabel = getContinuationLabel(booking, day);
  const content = (
    <>
      <TimeColumn booking={booking} day={day} />
      <View className="my-0.5 w-[3px] self-stretch rounded-full" style={{ backgroundColor }} />
      <View className="flex-1 items-start">
        <Text variant="strong" numberOfLines={1} className="max-w-full">
          {subjectName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2} className="max-w-full">
          {joinParts(getPurposeLabel(booking, project), booking.title)}
        </Text>
        {Boolean(continuationLabel) && (
          <Text variant="small" color="muted">
            {continuationLabel}
          </Text>
        )}
        <BookingStatusPill bookingId={booking.id} className="pt-1" />
      </View>
      {booking.uid && <PersonMark uid={booking.uid} />}
    </>
  );
  return booking.isHidden ? (
    <View accessible className={ROW_CLASS}>
      {content}
    </View>
  ) : (
    <Touchable onPress={() => onOpen(booking)} className={ROW_CLASS}>
      {content}
    </Touchable>
  );
};
