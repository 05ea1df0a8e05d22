import AsyncStorage from '@react-native-async-storage/async-storage';
import { version } from '../../package.json';
import type { AppPorts } from '../../src/services/ports';
import { createFakeBilling } from '../billing/createFakeBilling';
import { createFakePush } from '../fakes/createFakePush';
import { SUPPORT_EMAIL } from '../serverSettings';
import { callDevApi, firebase, stackPorts } from './browserStack';
import { readDeviceState } from './deviceState';
import { camera } from './ports/camera';
import { createConnectivity } from './ports/connectivity';
import { fileSharing } from './ports/fileSharing';
import { gallery } from './ports/gallery';
import { haptics } from './ports/haptics';
import { deviceLocation } from './ports/location';
import { notifications } from './ports/notifications';
import { passkeys } from './ports/passkeys';
import { appleSignIn, googleSignIn } from './ports/providerSignIn';
import { BlurView, GradientView } from './ports/views';

export function createBrowserPorts(): AppPorts {
  return {
    firebase,
    appInfo: { version, supportEmail: SUPPORT_EMAIL },
    camera,
    gallery,
    location: deviceLocation,
    haptics,
    connectivity: createConnectivity(firebase.firestore),
    notifications,
    crashReporter: { reportError: (error) => console.error(error) },
    fileSharing,
    GradientView,
    BlurView,
    appleSignIn,
    googleSignIn,
    passkeys,
    billing: createFakeBilling(stackPorts),
    push: createFakePush({
      callDevApi,
      storage: AsyncStorage,
      promptForPermission: () => Promise.resolve(readDeviceState().notificationPermission),
    }),
  };
}
