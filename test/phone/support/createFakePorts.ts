import { jest } from '@jest/globals';
import { noop } from 'es-toolkit';
import { createDevicePorts } from '../../../src/phone/devicePorts';

function createFakeAuth(userId: string | null) {
  const currentUser = userId && { uid: userId, email: `${userId}@daylit.test`, providerData: [] };
  return {
    currentUser,
    authStateReady: async () => {},
    onAuthStateChanged(listener) {
      listener(currentUser);
      return noop;
    },
  };
}

/** The phone's own views, with every permission granted and every system sheet cancelled. */
export function createFakePorts(userId: string | null) {
  const devicePorts = createDevicePorts();
  const grantPermission = async () => 'granted';
  const cancelSheet = async () => null;
  return {
    ...devicePorts,
    firebase: { auth: createFakeAuth(userId), firestore: {}, functions: {} },
    appInfo: { version: '1.0.0', supportEmail: 'support@daylit.test' },
    camera: { ...devicePorts.camera, requestPermission: grantPermission },
    location: {
      requestPermission: grantPermission,
      getPosition: async () => ({ status: 'located', lat: 38.72, lng: -9.14 }),
    },
    crashReporter: { reportError: jest.fn() },
    appleSignIn: { requestCredential: cancelSheet, revokeToken: jest.fn() },
    googleSignIn: { requestCredential: cancelSheet },
    passkeys: { createCredential: cancelSheet, getAssertion: cancelSheet },
    billing: null,
    push: null,
  };
}
