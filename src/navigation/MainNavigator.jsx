import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { NotificationRouter } from '../screens/notifications/NotificationRouter';
import { useServices } from '../services/ServicesContext';
import { selectMember } from '../store/members/selectors';
import { useColors, useIsDark } from '../theme/useColors';
import { linking } from './linking';
import { routes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const colors = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  return useMemo(() => {
    const { primary, background, surface: card, text, border } = colors;
    return {
      ...baseTheme,
      colors: { primary, background, card, text, border, notification: primary },
    };
  }, [baseTheme, colors]);
}

/** Also covers a link to a hidden section, and access that is lost while the screen is open. */
const ScreenLayout = ({ routeName, children }) => {
  const { TransitionBoundary } = useServices();
  const isPermitted = routes.find(route => route.name === routeName)?.isPermitted;
  const canOpen = useSelector(state => isPermitted?.(selectMember(state)) ?? true);
  return <TransitionBoundary>{canOpen ? children : <UnavailableScreen />}</TransitionBoundary>;
};

function renderScreenLayout({ route, children }) {
  return <ScreenLayout routeName={route.name}>{children}</ScreenLayout>;
}

export const MainNavigator = () => (
  <NavigationContainer
    theme={useNavigationTheme()}
    linking={linking}
    documentTitle={{ enabled: false }}
  >
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {routes.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
    <NotificationRouter />
  </NavigationContainer>
);
