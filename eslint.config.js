const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');
const noImportCycleRule = require('./scripts/noImportCycleRule');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const DEVICE_MODULES = [
  'ofetch',
  'expo/fetch',
  'expo-*',
  '!expo-font',
  '!expo-status-bar',
  '@react-native-async-storage/*',
];
const VIEW_MODULES = ['react', 'react-native', 'react-native-*', '@react-navigation/*'];

/** Forbids `layers` and `modules` in `files`, besides the directories that no source file may import. */
function restrictImports(files, layers, modules) {
  const directories = [...layers, 'dev', 'test', 'bench', 'e2e'];
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^\\.{1,2}/(.*/)?(${directories.join('|')})/`,
              message: 'This layer may not import from this directory; see docs/architecture.md.',
            },
            { group: modules, message: 'This layer may not import this module; see docs/architecture.md.' },
            {
              regex: '^(lucide-react-native|date-fns)$',
              message: 'Import the subpath; the root bundles everything.',
            },
          ],
        },
      ],
    },
  };
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['.expo', 'dist', 'coverage', 'ios', 'android', 'test-results', 'playwright-report']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { local: { rules: { 'no-import-cycle': noImportCycleRule } } },
    rules: {
      'local/no-import-cycle': 'error',
      // tsc resolves every import, including package subpaths that this rule cannot.
      'import/no-unresolved': 'off',
      'no-empty': 'error',
      // React Navigation's route types are registered by extending one of its interfaces.
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        { object: 'Math', property: 'random', message: 'Use the injected random source.' },
      ],
    },
  },
  restrictImports('src/*', ['adapters'], DEVICE_MODULES),
  restrictImports('src/ui/**', ['adapters', 'services'], DEVICE_MODULES),
  restrictImports(
    'src/ui/{components,theme}/**',
    ['adapters', 'services', 'stores', 'domain', 'features', 'hooks', 'navigation', 'screens'],
    [...DEVICE_MODULES, '@react-navigation/*'],
  ),
  restrictImports('src/stores/**', ['adapters', 'ui'], [...DEVICE_MODULES, ...VIEW_MODULES]),
  restrictImports(
    'src/services/**',
    ['adapters', 'ui', 'stores'],
    [...DEVICE_MODULES, ...VIEW_MODULES, 'zustand'],
  ),
  restrictImports(
    'src/domain/**',
    ['adapters', 'ui', 'stores', 'services'],
    [...DEVICE_MODULES, ...VIEW_MODULES, 'zustand'],
  ),
  restrictImports('src/adapters/**', ['ui', 'stores', 'services'], ['react', 'zustand']),
]);
