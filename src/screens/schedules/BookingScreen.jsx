import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { countDaysBetween, MINUTE_MS } from '@postreel/functions/domain/dates';
import { formatCount, formatMinutes, joinParts } from '@postreel/functions/domain/format';
import { formatInterval } from '@postreel/functions/domain/schedules/describeBooking';
import { BOOKING_KIND_LABELS } from '@postreel/functions/domain/schedules/schemas';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { ProjectLinkRow } from '../../components/ProjectLinkRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { selectCanCoordinate, selectMemberName } from '../../store/members/selectors';
import { selectProject } from '../../store/projects/selectors';
import { getIntervalValues } from '../../store/schedules/bookingValues';
import { selectSubjectName } from '../../store/schedules/selectors';
import { useBooking } from '../../store/schedules/useBooking';
import { BookingStatusPill } from './BookingStatusPill';
import { CancelBookingButton } from './CancelBookingButton';
import { getPurposeLabel, KIND_ICONS } from './scheduleText';

function formatDuration(booking) {
  const { isAllDay, startDate, endDate } = getIntervalValues(booking);
  return isAllDay
    ? formatCount(countDaysBetween(startDate, endDate) + 1, 'full day')
    : formatMinutes(Math.round((booking.end - booking.start) / MINUTE_MS));
}

const BookingDetails = ({ booking, navigation }) => {
  const { id: bookingId, projectId, kind, resourceId, uid } = booking;
  const canCoordinate = useSelector(selectCanCoordinate);
  const project = useSelector(state => selectProject(state, projectId));
  const subjectName = useSelector(state => selectSubjectName(state, booking));
  const personName = useSelector(state => selectMemberName(state, uid));
  const creatorName = useSelector(state => selectMemberName(state, booking.createdBy));

  return (
    <Screen title="Booking">
      <ScrollContent>
        <Text variant="title" role="heading">
          {booking.title || joinParts(getPurposeLabel(booking, project), subjectName)}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          <Pill label={BOOKING_KIND_LABELS[kind]} icon={KIND_ICONS[kind]} />
          {booking.seriesId && <Pill label="Repeats" icon="repeat" />}
          <BookingStatusPill bookingId={bookingId} />
        </View>
        <RowGroup>
          <Row
            title={formatInterval(booking)}
            subtitle={formatDuration(booking)}
            leading={<IconTile icon="schedule" />}
          />
          {resourceId && (
            <Row
              title={subjectName}
              subtitle="Room"
              leading={<IconTile icon="meeting-room" tone="review" />}
            />
          )}
          {uid && (
            <Row title={personName} subtitle="Person" leading={<Avatar uid={uid} size={36} />} />
          )}
          {project && <ProjectLinkRow projectId={projectId} />}
        </RowGroup>
        <Text variant="caption" color="muted">{`Booked by ${creatorName}`}</Text>
        {canCoordinate && project?.status !== 'archived' && (
          <Button
            label="Move or edit"
            icon="edit-calendar"
            onPress={() => navigation.navigate('BookingForm', { projectId, bookingId })}
          />
        )}
        {canCoordinate && <CancelBookingButton booking={booking} onConfirm={navigation.goBack} />}
      </ScrollContent>
    </Screen>
  );
};

export const BookingScreen = ({ navigation, route: { params } }) => {
  const { booking, status } = useBooking(params.projectId, params.bookingId);
  return booking ? (
    <BookingDetails booking={booking} navigation={navigation} />
  ) : (
    <UnavailableScreen status={status} />
  );
};
