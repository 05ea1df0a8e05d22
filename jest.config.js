/** Packages that publish ES modules, JSX or Flow, and so need Babel. */
const UNCOMPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@?expo[^/]*',
  '@?firebase',
  '@invertase',
  '@notifee',
  '@reduxjs',
  '@sentry',
  'immer',
  'react-error-boundary',
  'react-redux',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    roots: ['<rootDir>/test/phone'],
    // `name.test.ts` runs on both platforms, `name.ios.test.ts` on one.
    testRegex: `/\\w+(\\.${platform})?\\.test\\.tsx?$`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/mockNativeModules.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
    clearMocks: true,
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject) };
