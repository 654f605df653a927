import { TabScreen } from '../../components/Screen';

export const HomeScreen = () => <TabScreen title="Home" />;
