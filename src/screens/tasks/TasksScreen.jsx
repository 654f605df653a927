import { TabScreen } from '../../components/Screen';

export const TasksScreen = () => <TabScreen title="Tasks" />;
