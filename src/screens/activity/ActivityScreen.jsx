import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useActivity } from '../../store/activity/useActivity';
import { selectProject } from '../../store/projects/selectors';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { ActivityRow } from './ActivityRow';

const FOOTERS = {
  loading: <Skeleton rowCount={1} />,
  offline: <Notice icon="cloud-off" tone="neutral" message="Connect to see earlier changes." />,
  failed: <Placeholder status="failed" />,
};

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
        footer={FOOTERS[status]}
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
