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

/** These import React Native or a device module, so they run on both presets. The others run once. */
const PLATFORM_TESTS = [
  'src/App.test.tsx',
  'src/adapters/device*.test.ts',
  'src/ui/**/[A-Z]*.test.{ts,tsx}',
  'test/{acceptance,integration}/**/*.test.{ts,tsx}',
];

const getBabelTransform = (platform) => require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'];

const COMMON_OPTIONS = {
  setupFilesAfterEnv: ['<rootDir>/test/setUpConsoleGuard.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPlatformProject(platform) {
  return {
    ...COMMON_OPTIONS,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: PLATFORM_TESTS.map((pattern) => `<rootDir>/${pattern}`),
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setUpNativeModules.ts'],
    transform: { '\\.mjs$': getBabelTransform(platform) },
  };
}

const NODE_PROJECT = {
  ...COMMON_OPTIONS,
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts', ...PLATFORM_TESTS.map((pattern) => `!**/${pattern}`)],
  transform: { '\\.(?:[jt]sx?|mjs)$': getBabelTransform('ios') },
};

module.exports = {
  projects: [NODE_PROJECT, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 60_000,
};
