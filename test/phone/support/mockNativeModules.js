const { jest } = require('@jest/globals');

require('react-native-reanimated').setUpTests();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The libraries below publish no mock.
jest.mock('expo', () => ({}));
jest.mock('expo-image', () => {
  const { createElement } = require('react');
  const Image = (props) => createElement('ExpoImage', props);
  const resolveTrue = async () => true;
  return {
    Image: Object.assign(Image, {
      getCachePathAsync: async () => null,
      loadAsync: async () => ({ release() {} }),
      clearMemoryCache: resolveTrue,
      clearDiskCache: resolveTrue,
    }),
  };
});
jest.mock('expo-file-system', () => require('./fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'VisionCamera',
  CommonResolutions: {},
  VisionCamera: { requestCameraPermission: jest.fn() },
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

// The JavaScript of these libraries runs unmodified over a fake native module.
Object.assign(require('react-native').NativeModules, {
  Passkey: { create: jest.fn(), get: jest.fn() },
  RNAppleAuthModule: {
    isSupported: true,
    performRequest: jest.fn(),
    addListener() {},
    removeListeners() {},
  },
  RNFusedLocation: {
    requestAuthorization: jest.fn(),
    getCurrentPosition: jest.fn(),
    addListener() {},
    removeListeners() {},
  },
  RNGoogleSignin: {
    getConstants: () => ({ SIGN_IN_CANCELLED: 'SIGN_IN_CANCELLED' }),
    configure: jest.fn(),
    playServicesAvailable: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
});
