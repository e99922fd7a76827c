const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const APP_DIRECTORIES = 'app,components,constants,contexts,data,hooks,lib,platform,utils';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const DEV_IMPORTS = { regex: '(^|/)(dev|tests)/', message: 'Only dev/ and tests import these.' };
const ADAPTER_IMPORTS = {
  group: ['@/platform/native/*'],
  message: 'Only entry points import native adapters.',
};
const BARREL_IMPORTS = {
  regex: '^(date-fns|@expo-google-fonts/onest)$',
  message: 'Import by subpath: the package root adds all of it to the bundle.',
};
const REACT_IMPORTS = {
  regex: '^(react|react-native|react-i18next|@/(app|components|contexts|hooks)/.*)$',
  message: 'lib/ and utils/ contain no React code.',
};
const RAW_CONTROL_IMPORTS = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Button', 'Alert', 'Modal'],
  message: 'Use the themed primitive in components/ui.',
};

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

function restrictImports(patterns, paths = []) {
  return { 'no-restricted-imports': ['error', { patterns, paths }] };
}

const APP_IMPORT_PATTERNS = [DEV_IMPORTS, ADAPTER_IMPORTS, BARREL_IMPORTS];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      // TypeScript checks imported names; these rules parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['index.ts', `{${APP_DIRECTORIES}}/**`],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(APP_IMPORT_PATTERNS),
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-globals': ['error', 'window', 'document', 'fetch', '__DEV__', 'Buffer'],
    },
  },
  {
    files: ['index.ts', 'platform/native/**'],
    ignores: TEST_FILES,
    rules: restrictImports([DEV_IMPORTS, BARREL_IMPORTS]),
  },
  {
    files: ['{lib,utils}/**'],
    ignores: TEST_FILES,
    rules: restrictImports([...APP_IMPORT_PATTERNS, REACT_IMPORTS]),
  },
  {
    files: ['{app,components}/**'],
    ignores: [...TEST_FILES, 'components/ui/**'],
    rules: restrictImports(APP_IMPORT_PATTERNS, [RAW_CONTROL_IMPORTS]),
  },
  {
    files: ['{app,components}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Read colours from the theme or from constants/.',
        },
        {
          selector: 'JSXText[value=/[A-Za-z]{2}/]',
          message: 'Text that users see comes from data/translations.',
        },
      ],
    },
  },
]);
