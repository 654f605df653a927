import { useMemo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';
import { buildTaskRows } from '../../store/tasks/buildTaskRows';
import { TaskCard } from './TaskCard';

const EMPTY_STATES = {
  open: {
    icon: 'task-alt',
    title: 'Nothing to do',
    message: 'Tasks appear here by due date as soon as they are assigned.',
  },
  overdue: {
    icon: 'event-available',
    title: 'Nothing overdue',
    message: 'No open task is past its due date.',
  },
  done: {
    icon: 'done-all',
    title: 'Nothing done yet',
    message: 'Tick a task and it moves here.',
  },
};

const GroupHeading = ({ id, title, count }) => (
  <View className="flex-row items-baseline gap-2 pt-1">
    <Text variant="heading" role="heading" color={id === 'overdue' ? 'on-danger' : 'text'}>
      {title}
    </Text>
    <Text variant="label" color="muted">
      {count}
    </Text>
  </View>
);

/** `filter` is `open`, `overdue` or `done`. */
export const TaskList = ({ tasks, filter, status, isInProject = false }) => {
  const today = useSelector(selectToday);
  const rows = useMemo(() => buildTaskRows(tasks, filter, today), [tasks, filter, today]);
  return (
    <List
      key={filter}
      items={rows}
      getItemType={row => row.type}
      renderItem={({ item }) =>
        item.type === 'task' ? (
          <TaskCard task={item.task} isInProject={isInProject} />
        ) : (
          <GroupHeading {...item} />
        )
      }
      placeholder={<Placeholder status={status} {...EMPTY_STATES[filter]} />}
    />
  );
};
