import { AppRegistry } from 'react-native';
import { App } from '../../App';
import appConfig from '../../app.json';
import type { AppPorts } from '../services/ports';

export function registerApp(ports: AppPorts): void {
  function Root() {
    return <App ports={ports} />;
  }
  AppRegistry.registerComponent(appConfig.name, () => Root);
}
