import 'expo';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import appConfig from '../../app.json';
import { StoreSheet } from '../billing/StoreSheet';
import { createEmulatorPorts } from './createEmulatorPorts';

const ports = createEmulatorPorts();

function Root() {
  return (
    <>
      <App ports={ports} />
      <StoreSheet />
    </>
  );
}

AppRegistry.registerComponent(appConfig.name, () => Root);
