import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { isTaskOpen } from '@postreel/functions/domain/tasks/rules';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectMemberName } from '../../store/members/selectors';
import { selectProject } from '../../store/projects/selectors';
import { selectCanSetTaskStatus, selectTaskNode } from '../../store/tasks/selectors';
import { TaskPills } from './TaskPills';
import { useSetTaskStatus } from './useSetTaskStatus';

/** In one project's list (`isInProject`) the card names the assignee instead of the project. */
export const TaskCard = memo(({ task, isInProject }) => {
  const navigation = useNavigation();
  const setStatus = useSetTaskStatus(task);
  const canSetStatus = useSelector(state => selectCanSetTaskStatus(state, task));
  const subtitle = useSelector(state => {
    const owner = isInProject
      ? selectMemberName(state, task.assigneeUid)
      : selectProject(state, task.projectId)?.name;
    return joinParts(owner, selectTaskNode(state, task)?.title);
  });
  const isOpen = isTaskOpen(task);
  const isDoing = task.status === 'doing';

  return (
    <Card className="flex-row items-start p-1">
      <Touchable
        role="checkbox"
        label={`Done: ${task.title}`}
        aria-checked={!isOpen}
        isDisabled={!canSetStatus}
        onPress={() => setStatus(isOpen ? 'done' : 'todo')}
        className="h-11 w-11 items-center justify-center"
      >
        <Icon
          name={isOpen ? 'radio-button-unchecked' : 'check-circle'}
          color={isOpen ? 'muted' : 'on-success'}
        />
      </Touchable>
      <Touchable
        onPress={() => navigation.navigate('Task', { projectId: task.projectId, taskId: task.id })}
        className="flex-1 py-2.5 pr-1"
      >
        <Text variant="strong" color={isOpen ? 'text' : 'muted'} numberOfLines={2}>
          {task.title}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1 pt-0.5">
          <Text variant="caption" color="muted" numberOfLines={1} className="max-w-full pr-0.5">
            {subtitle}
          </Text>
          <View className="max-w-full flex-row flex-wrap items-center gap-1.5">
            <TaskPills task={task} isInList />
          </View>
        </View>
      </Touchable>
      {isOpen && canSetStatus && (
        <IconButton
          icon={isDoing ? 'pause-circle' : 'play-circle-outline'}
          color={isDoing ? 'primary' : 'muted'}
          label={`${isDoing ? 'Pause' : 'Start'}: ${task.title}`}
          onPress={() => setStatus(isDoing ? 'todo' : 'doing')}
        />
      )}
    </Card>
  );
});
