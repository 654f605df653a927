import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { ChatTab } from '../chat/ChatTab';
import { ChecklistTab } from '../checklists/ChecklistTab';
import { DeliveriesTab } from '../deliveries/DeliveriesTab';
import { DepartmentsTab } from '../departments/DepartmentsTab';
import { NotesTab } from '../notes/NotesTab';
import { ProjectFrame } from './ProjectFrame';
import { ProjectTabBar } from './ProjectTabBar';

const Tab = createMaterialTopTabNavigator();
const TAB_NAMES = ['Departments', 'Deliveries', 'Notes', 'Checklists', 'Chat'];

// The sliders and the grid need horizontal drags for themselves.
const DEPARTMENTS_OPTIONS = { swipeEnabled: false };

const FocusAwareChatTab = props => <ChatTab {...props} isFocused={useIsFocused()} />;

export const ProjectTabs = ({ project, node, nodesStatus, params }) => {
  const { width } = useWindowDimensions();
  const scope = { projectId: project.id, nodeId: node?.id ?? project.id };
  const requestedTab = TAB_NAMES.find(name => name === params.tab);
  const creatingTab = params.isCreating ? requestedTab : null;

  const renderTabBar = ({ state, navigation }) => (
    <ProjectTabBar projectId={project.id} state={state} navigation={navigation} />
  );

  const renderLayout = ({ state, navigation, children }) => (
    <ProjectFrame
      project={project}
      node={node}
      activeTab={state.routeNames[state.index]}
      params={params}
      tabNavigation={navigation}
    >
      {children}
    </ProjectFrame>
  );

  return (
    <Tab.Navigator
      initialRouteName={requestedTab}
      initialLayout={{ width }}
      backBehavior="none"
      screenOptions={{ lazy: true }}
      layout={renderLayout}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Departments" options={DEPARTMENTS_OPTIONS}>
        {() => <DepartmentsTab project={project} node={node} nodesStatus={nodesStatus} />}
      </Tab.Screen>
      <Tab.Screen name="Deliveries">{() => <DeliveriesTab {...scope} />}</Tab.Screen>
      <Tab.Screen name="Notes">
        {() => <NotesTab {...scope} isCreating={creatingTab === 'Notes'} />}
      </Tab.Screen>
      <Tab.Screen name="Checklists">
        {() => <ChecklistTab {...scope} isCreating={creatingTab === 'Checklists'} />}
      </Tab.Screen>
      <Tab.Screen name="Chat">
        {() => <FocusAwareChatTab projectId={project.id} messageId={params.messageId} />}
      </Tab.Screen>
    </Tab.Navigator>
  );
};
