import { TabScreen } from '../../components/Screen';

export const StudioScreen = () => <TabScreen title="Studio" />;
