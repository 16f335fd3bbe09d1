const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@fortawesome/react-native',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  '@sentry',
  'immer',
  'nativewind',
  'react-redux',
  'uuid',
  'victory',
];

const transformIgnorePatterns = [
  `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
];

module.exports = {
  // Libraries warn at length; console errors still fail a screen test.
  silent: true,
  // With a cold cache, a file's first test also transpiles the screens.
  testTimeout: 180000,
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.js'],
      testEnvironment: '<rootDir>/test/support/NodeEnvironment.js',
      transformIgnorePatterns,
    },
    {
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/**/*.test.jsx'],
      testEnvironment: '<rootDir>/test/support/ReactNativeEnvironment.js',
      resolver: '<rootDir>/test/support/resolveLikeMetro.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleError.js'],
      transform: { '\\.jsx$': 'babel-jest' },
      transformIgnorePatterns,
    },
  ],
};
