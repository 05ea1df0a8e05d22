import notifee, { AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import packageJson from '../../package.json';
import { createDevicePorts } from '../../src/phone/devicePorts';
import { location } from '../../src/phone/location';
import type { AppPorts, PermissionResult, PositionResult } from '../../src/services/ports';
import { createFakeBilling } from '../billing/createFakeBilling';
import { createEmulatorClient } from '../createEmulatorClient';
import { createFakePush } from '../fakes/createFakePush';
import { SEED_CITIES } from '../seed/cities';
import { SUPPORT_EMAIL } from '../serverSettings';
import { createDevApiClient } from '../services/devApi';
import { getStackPorts } from '../stackPorts';

async function promptForPermission(): Promise<PermissionResult> {
  const { authorizationStatus } = await notifee.requestPermission();
  return authorizationStatus === AuthorizationStatus.AUTHORIZED ? 'granted' : 'blocked';
}

/** Runs the real adapter, then reports the seed city so that the deck is not empty. */
async function getSeedPosition(timeoutMs: number): Promise<PositionResult> {
  const result = await location.getPosition(timeoutMs);
  const [{ lat, lng }] = SEED_CITIES;
  return result.status === 'located' ? { ...result, lat, lng } : result;
}

export function createEmulatorPorts(): AppPorts {
  const stackPorts = getStackPorts('dev');
  return {
    ...createDevicePorts(),
    location: { ...location, getPosition: getSeedPosition },
    firebase: createEmulatorClient(stackPorts, getReactNativePersistence(AsyncStorage)),
    appInfo: { version: packageJson.version, supportEmail: SUPPORT_EMAIL },
    crashReporter: { reportError: console.error },
    billing: createFakeBilling(stackPorts),
    push: createFakePush({
      callDevApi: createDevApiClient(stackPorts),
      storage: AsyncStorage,
      promptForPermission,
    }),
    // These need a signed build and hosted services.
    appleSignIn: null,
    googleSignIn: null,
    passkeys: null,
  };
}
