import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { Screen } from '../../components/Screen';
import { selectActiveMember, selectMemberName } from '../../store/members/selectors';
import { selectUid } from '../../store/session/sessionSlice';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { selectAssigneeTasks } from '../../store/tasks/selectors';
import { AddTaskButton } from './AddTaskButton';
import { FilteredTaskList } from './FilteredTaskList';

/** The tasks of the member `uid`, or the user's own without it. */
export const MemberTasksScreen = ({ route }) => {
  const ownUid = useSelector(selectUid);
  const uid = route.params?.uid ?? ownUid;
  const status = useCoreStatus('tasks');
  const tasks = useSelector(state => selectAssigneeTasks(state, uid));
  const name = useSelector(state => selectMemberName(state, uid));
  const isActive = useSelector(state => selectActiveMember(state, uid) !== null);
  return (
    <Screen title={uid === ownUid ? 'My tasks' : joinParts('Tasks', name)}>
      <FilteredTaskList tasks={tasks} status={status} />
      {isActive && <AddTaskButton initialValues={{ assigneeUid: uid }} />}
    </Screen>
  );
};
