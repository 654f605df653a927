import { AppRegistry } from 'react-native';
import appConfig from '../app.json';
import { App } from './App';

export function registerApp(services) {
  AppRegistry.registerComponent(appConfig.name, () => () => <App services={services} />);
}
