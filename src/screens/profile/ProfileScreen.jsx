import { TabScreen } from '../../components/Screen';

export const ProfileScreen = () => <TabScreen title="Profile" />;
