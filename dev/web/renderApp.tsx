import { signInWithCustomToken } from 'firebase/auth';
import type { Root } from 'react-dom/client';
import { App } from '../../App';
import { StoreSheet } from '../billing/StoreSheet';
import { firebase } from './browserStack';
import { createBrowserPorts } from './createBrowserPorts';
import { readDeviceState, updateDeviceState } from './deviceState';
import { installSystemSettings } from './ports/systemSettings';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

export async function renderApp(root: Root): Promise<void> {
  const { customToken } = readDeviceState();
  if (customToken) {
    await signInWithCustomToken(firebase.auth, customToken);
    updateDeviceState({ customToken: null });
  }
  installSystemSettings();
  suppressClickAfterDrag();
  root.render(
    <>
      <App ports={createBrowserPorts()} />
      <StoreSheet />
    </>,
  );
}
