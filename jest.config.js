const ESM_PACKAGES = [
  '@exodus/bytes',
  '@expo',
  '@noble',
  '@react-native',
  '@react-navigation',
  'destr',
  'expo',
  'fast-check',
  'is-network-error',
  'lucide-react-native',
  'ofetch',
  'p-limit',
  'p-retry',
  'pure-rand',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
  'ufo',
  'yocto-queue',
];

/** These import React Native or a device module, and run on the Android preset. The others need no preset. */
const REACT_NATIVE_TESTS = [
  'src/App.test.tsx',
  'src/adapters/device*.test.ts',
  'src/ui/**/[A-Z]*.test.{ts,tsx}',
  'test/{acceptance,integration}/**/*.test.{ts,tsx}',
];

/** These also run on the iOS preset: the main journeys, and every test whose result depends on the platform. */
const IOS_TESTS = [
  'src/App.test.tsx',
  'src/adapters/device{AppLifecycle,Authenticator,Clipboard,FilePicker,FileSaver,ScreenPrivacy}.test.ts',
  'src/ui/screens/refresh/[A-Z]*.test.ts',
  'src/ui/**/{DeleteExportScreen,ExportSteps,ImportScreen,SavePasswordsScreen,SettingsScreen,Sheet}.test.{ts,tsx}',
  'test/{acceptance,integration}/**/*.test.{ts,tsx}',
];

const getBabelTransform = (platform) => require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'];

const COMMON_OPTIONS = {
  // In Jest's sandbox, each lookup of a global is slow. This passes the most frequent ones to each module.
  sandboxInjectedGlobals: [
    'Array',
    'Boolean',
    'Error',
    'Math',
    'Number',
    'Object',
    'Reflect',
    'String',
    'Symbol',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setUpConsoleGuard.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPlatformProject(platform, testPatterns) {
  return {
    ...COMMON_OPTIONS,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/setUpNativeModules.ts',
      '<rootDir>/test/stores/mockDictionary.ts',
    ],
    transform: { '\\.mjs$': getBabelTransform(platform) },
  };
}

const NODE_PROJECT = {
  ...COMMON_OPTIONS,
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts', ...REACT_NATIVE_TESTS.map((pattern) => `!**/${pattern}`)],
  transform: { '\\.(?:[jt]sx?|mjs)$': getBabelTransform('ios') },
};

module.exports = {
  projects: [
    NODE_PROJECT,
    createPlatformProject('ios', IOS_TESTS),
    createPlatformProject('android', REACT_NATIVE_TESTS),
  ],
  testTimeout: 60_000,
};
