import { useSelector } from 'react-redux';
import { selectToday } from '../clock/clockSlice';
import { useSubscription } from '../sync/useSubscription';
import { getWeekBusyIntervalsRequest, RESOURCES_REQUEST } from './requests';
import { selectBusyUntilByResourceId, selectResources } from './selectors';

/** How many of the studio's rooms are booked at this minute, hidden projects included. */
export function useRoomUsage() {
  const today = useSelector(selectToday);
  const status = useSubscription(RESOURCES_REQUEST, getWeekBusyIntervalsRequest(today));
  const busyCount = useSelector(state => selectBusyUntilByResourceId(state).size);
  const roomCount = useSelector(state => selectResources(state).length);
  return { busyCount, roomCount, status };
}
