import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { List } from '../../components/List';
import { PagingFooter } from '../../components/PagingFooter';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useActivity } from '../../store/activity/useActivity';
import { selectProject } from '../../store/projects/selectors';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { ActivityRow } from './ActivityRow';

export const ActivityScreen = ({ route }) => {
  const { projectId } = route.params;
  const projectsStatus = useCoreStatus();
  const project = useSelector(state => selectProject(state, projectId));
  const { rows, status, loadOlderRows } = useActivity(projectId);
  if (!project) {
    return <UnavailableScreen status={projectsStatus} />;
  }
  return (
    <Screen title={joinParts('Activity', project.name)}>
      <List
        items={rows}
        hasGaps={false}
        // No row is a control, so a keyboard scrolls the list only if the list takes the focus.
        tabIndex={0}
        renderItem={({ item }) => <ActivityRow record={item.record} date={item.date} />}
        onEndReached={loadOlderRows}
        footer={<PagingFooter status={status} offlineMessage="Connect to see earlier changes." />}
        placeholder={
          <Placeholder
            status={status}
            icon="history"
            title="No activity yet"
            message="Who changed what in this project appears here."
          />
        }
      />
    </Screen>
  );
};
