import { useSelector } from 'react-redux';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { selectToday } from '../../store/clock/clockSlice';
import { formatInstant } from '../../utils/formatInstant';
import { useTimerActions } from './useTimerActions';

export const RunningTimerSheet = ({ timer, onClose }) => {
  const today = useSelector(selectToday);
  const { stopTimer, discardTimer } = useTimerActions();
  const actions = [
    { label: 'Stop and log the time', icon: 'stop', onPress: () => stopTimer(timer) },
    {
      label: 'Discard',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => discardTimer(timer),
    },
  ];
  const title = `Timer started: ${formatInstant(timer.startedAt, today)}`;
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
};
