import { View } from 'react-native';
import { TASK_STATUS_LABELS } from '@postreel/functions/domain/labels';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSetTaskStatus } from './useSetTaskStatus';

export const TaskStatusControl = ({ task }) => {
  const setStatus = useSetTaskStatus(task);
  return (
    <View
      role="radiogroup"
      aria-label="Status"
      className="flex-row rounded-card border border-border bg-surface p-1"
    >
      {Object.entries(TASK_STATUS_LABELS).map(([status, label]) => {
        const isSelected = status === task.status;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isSelected}
            onPress={() => setStatus(status)}
            className={`min-h-11 flex-1 items-center justify-center rounded-control ${isSelected ? 'bg-primary' : 'bg-surface'}`}
          >
            <Text variant="strong" color={isSelected ? 'on-primary' : 'muted'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};
