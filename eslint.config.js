const expoConfig = require('eslint-config-expo/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

const RELATIVE_IMPORTS = {regex: '^\\.', message: 'Import by the path from the repository root.'};
const DEV_IMPORTS = {regex: '^(dev|tests)/', message: 'Only tests and benchmarks import dev/.'};
const DEVICE_IMPORTS = {regex: '^services/device/', message: 'Only index.ts imports device adapters.'};
const UI_IMPORTS = {regex: '^(components|hooks)/', message: 'This layer runs without the user interface.'};
const DATA_IMPORTS = {
  regex: '^(network/|tasks/|axios$|@tanstack/)',
  allowTypeImports: true,
  message: 'Components get data through hooks/.',
};
const IMPURE_IMPORTS = {
  regex: '^(react|expo|@react-|@tanstack/|axios|node:|(network|storage|services|tasks|widgets)/|utils/logger)',
  message: 'domain/ imports no React, React Native or I/O.',
};
const REMOTE_FUNCTIONS = [
  {
    name: 'expo-notifications',
    importNames: ['getExpoPushTokenAsync', 'getDevicePushTokenAsync', 'subscribeToTopicAsync'],
    message: 'Notifications are local. These functions register the device with a push server.',
  },
  {
    name: 'expo-location',
    importNames: ['geocodeAsync', 'reverseGeocodeAsync'],
    message: 'These functions send coordinates to a network service.',
  },
];

function restrictImports(files, patterns) {
  const options = {paths: REMOTE_FUNCTIONS, patterns: [RELATIVE_IMPORTS, ...patterns]};
  return {files, rules: {'no-restricted-imports': ['error', options]}};
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'benchmarks/.build']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {project: './tsconfig.json'}},
    rules: {
      // tsc reports what these rules report, in a fraction of the time.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-require-imports': ['error', {allow: ['\\.json$']}],
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
      curly: 'error',
      'no-console': 'error',
      'react/jsx-no-bind': ['error', {allowFunctions: true}],
    },
  },
  restrictImports(['**/*.{ts,tsx}'], [DEV_IMPORTS, DEVICE_IMPORTS]),
  restrictImports(['components/**'], [DEV_IMPORTS, DEVICE_IMPORTS, DATA_IMPORTS]),
  restrictImports(['{content,network,storage,tasks,widgets}/**'], [DEV_IMPORTS, DEVICE_IMPORTS, UI_IMPORTS]),
  restrictImports(['domain/**'], [DEV_IMPORTS, UI_IMPORTS, IMPURE_IMPORTS]),
  restrictImports(['index.ts', 'services/device/**'], [DEV_IMPORTS]),
  restrictImports(['{dev,benchmarks}/**/*.{ts,tsx}'], [DEVICE_IMPORTS]),
  {
    files: ['{components,content,domain,hooks,network,storage,tasks,widgets}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Read the time from the Clock service, or take it as a parameter.',
        },
      ],
    },
  },
  {files: ['utils/logger.ts', '{scripts,benchmarks,dev/replay}/**'], rules: {'no-console': 'off'}},
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      'no-restricted-imports': ['error', {patterns: [RELATIVE_IMPORTS]}],
    },
  },
]);
