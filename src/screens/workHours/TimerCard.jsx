import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectHoursProjectName } from '../../store/workHours/selectors';
import { TimerClock } from './TimerClock';
import { useTimerActions } from './useTimerActions';

/** `timer` is the running entry or null. `onPress` handles a tap beside the round button. */
export const TimerCard = ({ timer, onPress, onStart }) => {
  const { stopTimer } = useTimerActions();
  const caption = useSelector(state =>
    timer
      ? joinParts(selectHoursProjectName(state, timer.projectId), timer.note)
      : 'No timer running',
  );
  return (
    <Card className="flex-row items-center gap-3 pr-3.5">
      <Touchable onPress={onPress} className="flex-1 gap-1 py-3.5 pl-3.5">
        <View className="flex-row items-center gap-1.5">
          <Text variant="caption" color="muted" numberOfLines={1} className="shrink">
            {caption}
          </Text>
          <SyncMark documentId={timer?.id} />
        </View>
        <TimerClock startedAt={timer?.startedAt} />
      </Touchable>
      <Touchable
        label={timer ? 'Stop timer' : 'Start timer'}
        onPress={timer ? () => stopTimer(timer) : onStart}
        className={`h-14 w-14 items-center justify-center rounded-full ${timer ? 'bg-danger' : 'bg-primary'}`}
      >
        <Icon
          name={timer ? 'stop' : 'play-arrow'}
          size={28}
          color={timer ? 'on-danger' : 'on-primary'}
        />
      </Touchable>
    </Card>
  );
};
