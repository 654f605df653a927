import { useNavigation } from '@react-navigation/native';
import { useRunningTimer } from '../../store/workHours/useRunningTimer';
import { ReviewNotice } from './ReviewNotice';
import { TimerCard } from './TimerCard';

/** For Home. Draws nothing unless a timer is running or a stopped one needs review. */
export const RunningTimerCard = () => {
  const navigation = useNavigation();
  const timer = useRunningTimer();
  return (
    <>
      {timer && <TimerCard timer={timer} onPress={() => navigation.navigate('WorkHours')} />}
      <ReviewNotice />
    </>
  );
};
