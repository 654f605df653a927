import { routes } from './routes';

const TAB_PATHS = {
  Home: '',
  Projects: 'projects',
  Tasks: 'tasks',
  Studio: 'studio',
  Profile: 'profile',
};

export const linking = {
  prefixes: ['postreel://'],
  config: {
    // A linked screen opens above the tabs, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: TAB_PATHS },
      ...Object.fromEntries(
        routes.filter(route => route.path).map(route => [route.name, route.path]),
      ),
    },
  },
};
