import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { formatCount, formatDate, formatMinutes } from '@postreel/functions/domain/format';
import { Notice } from '../../components/Notice';
import { selectToday } from '../../store/clock/clockSlice';
import { selectEntriesToReview } from '../../store/workHours/selectors';

export function getReviewMessage({ date, minutes, excessMinutes }, today) {
  const dateText = formatDate(date, today);
  return excessMinutes > 0
    ? `${formatMinutes(excessMinutes)} of the timer on ${dateText} wasn’t logged: a day holds 24 h at most.`
    : `A timer ran for a long time and logged ${formatMinutes(minutes)} on ${dateText}.`;
}

/** Stays until the user saves or deletes each entry that a stopped timer marked for review. */
export const ReviewNotice = () => {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const [entry, ...laterEntries] = useSelector(selectEntriesToReview);
  if (!entry) {
    return null;
  }

  const remainder =
    laterEntries.length > 0
      ? ` ${formatCount(laterEntries.length, 'more entry', 'more entries')} to check.`
      : '';
  const openEntry = () =>
    navigation.navigate('HoursForm', { projectId: entry.projectId, entryId: entry.id });
  return (
    <Notice
      tone="warning"
      icon="timer"
      message={getReviewMessage(entry, today) + remainder}
      action={{ label: 'Review', onPress: openEntry }}
    />
  );
};
