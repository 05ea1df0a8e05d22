import { Linking } from 'react-native';
import { readDeviceState, toPermissionResult, updateDeviceState } from '../deviceState';
import { simulateForegroundEvent } from '../simulateForegroundEvent';

/** Simulates a visit to the system settings that grants every permission. */
function openSettings(): Promise<void> {
  const { camera, location } = readDeviceState();
  updateDeviceState({
    camera: toPermissionResult(camera) === 'granted' ? camera : 'portrait',
    location: toPermissionResult(location) === 'granted' ? location : 'available',
    notificationPermission: 'granted',
  });
  simulateForegroundEvent(document);
  return Promise.resolve();
}

/** react-native-web does not implement `Linking.openSettings`. */
export function installSystemSettings(): void {
  Linking.openSettings = openSettings;
}
