import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import packageJson from '../../package.json';
import { createFirebaseClient } from '../services/firebaseClient';
import type { AppPorts } from '../services/ports';
import { createAppleSignIn } from './appleSignIn';
import { createCrashReporter } from './crashReporter';
import { createDevicePorts } from './devicePorts';
import { createGoogleSignIn } from './googleSignIn';
import { createPasskeys } from './passkeys';
import type { PhoneSettings } from './settings';

export function createReleasePorts(settings: PhoneSettings): AppPorts {
  // Created first, so that it reports a failure of any other adapter.
  const crashReporter = createCrashReporter(settings.sentryDsn, packageJson.version);
  const firebase = createFirebaseClient(
    settings.firebase,
    settings.functionsRegion,
    getReactNativePersistence(AsyncStorage),
  );
  return {
    ...createDevicePorts(),
    firebase,
    crashReporter,
    appInfo: { version: packageJson.version, supportEmail: settings.supportEmail },
    appleSignIn: createAppleSignIn(firebase.auth),
    googleSignIn: settings.google && createGoogleSignIn(settings.google),
    passkeys: createPasskeys(),
    // A deployment supplies these two: see docs/ports.md.
    billing: null,
    push: null,
  };
}
