/** Published as standard JavaScript, but with ES modules or JSX. */
const ESM_PACKAGES = [
  '@?firebase',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  'immer',
  'react-error-boundary',
  'react-native-(reanimated|worklets)/lib',
  'react-redux',
].join('|');
/** Published with Flow, TypeScript or worklets that need the Babel plugin. */
const BABEL_PACKAGES = '@?react-native(?!-(screens|svg)/lib)[^/]*|@?expo[^/]*|@invertase|@notifee';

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
    setupFilesAfterEnv: [
      '<rootDir>/test/phone/support/mockNativeModules.js',
      '<rootDir>/test/phone/support/mockServer.js',
    ],
    transform: {
      [`node_modules/(${ESM_PACKAGES})/.+js$`]: '<rootDir>/test/phone/support/esmTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES}|${BABEL_PACKAGES})/)`],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // React Native loads components lazily, so on a cold cache the first test also compiles them.
  testTimeout: 120_000,
};
