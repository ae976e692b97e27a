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

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setUpNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpConsoleGuard.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
