const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const {readdirSync} = require('node:fs');
const aliases = require('./aliases');
const missingOnHermes = require('./tools/missingOnHermes');

const DEVICE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-blob-util',
  'react-native-camera-kit',
  'react-native-date-picker',
  'react-native-device-info',
  'react-native-gifted-charts',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-passkey',
  'react-native-permissions',
  'react-native-share',
];

const APP = ['index.js', 'App.js', 'src/**'];
const SHIPPED = [...APP, 'web/**', 'rules/**', 'server/**'];
const TESTS = ['**/test/**'];
const BROWSER = [
  'web/**',
  'dev/preview/**',
  'dev/device/**',
  'e2e/**',
  'bench/**',
];

const features = readdirSync(`${__dirname}/server/features`, {
  withFileTypes: true,
}).filter(entry => entry.isDirectory());

const forbid = (target, from, message) => ({target, from, message});
const UI = ['./src/screens', './src/components', './src/hooks'];
const ONE_WAY = 'Imports run screens → services → redux → api.';

const ZONES = [
  forbid('.', ['./dev', './e2e', './bench'], 'Nothing shipped imports dev/.'),
  forbid(
    ['./App.js', './src/!(device)/**'],
    './src/device',
    'Only index.js imports the adapters. Use useDevice().',
  ),
  forbid(['./App.js', './src', './server'], './web', 'Use useDevice().'),
  forbid(
    ['./src', './web', './rules'],
    './server',
    'Share code through rules/.',
  ),
  forbid(['./server', './rules'], './src', 'Share code through rules/.'),
  forbid('./src/components', './src/screens', ONE_WAY),
  forbid(UI, './src/api', ONE_WAY),
  forbid('./src/services', UI, ONE_WAY),
  forbid('./src/redux', [...UI, './src/services'], ONE_WAY),
  forbid('./src/api', [...UI, './src/services', './src/redux'], ONE_WAY),
  forbid(
    ['access', 'accounts', 'faces', 'record', 'store'].map(
      name => `./server/${name}`,
    ),
    './server/features',
    'Imports run routes → service → record, access.',
  ),
  ...features.map(({name}) => ({
    ...forbid(
      `./server/features/${name}`,
      './server/features',
      'Features never import each other.',
    ),
    except: [`./${name}`],
  })),
];

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'coverage/', 'data/', 'vendor/']},
  js.configs.recommended,
  {
    plugins: {import: importPlugin, react},
    languageOptions: {
      parserOptions: {
        ecmaVersion: 'latest',
        sourceType: 'module',
        ecmaFeatures: {jsx: true},
      },
    },
    settings: {
      react: {version: 'detect'},
      'import/resolver': {alias: {map: Object.entries(aliases)}},
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'no-var': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-duplicates': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
    },
  },
  {
    ignores: [...APP, 'web/**', 'rules/**'],
    languageOptions: {globals: globals.node},
  },
  {files: BROWSER, languageOptions: {globals: globals.browser}},
  {
    files: [...APP, 'web/**', 'dev/preview/**', 'dev/device/**'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    // Only what React Native provides, so that a global from Node or a browser fails here.
    files: APP,
    languageOptions: {
      globals: {
        AbortController: 'readonly',
        FormData: 'readonly',
        URLSearchParams: 'readonly',
        clearInterval: 'readonly',
        clearTimeout: 'readonly',
        console: 'readonly',
        // Only `getRandomValues`, which src/device/ adds.
        crypto: 'readonly',
        fetch: 'readonly',
        performance: 'readonly',
        require: 'readonly',
        setInterval: 'readonly',
        setTimeout: 'readonly',
      },
    },
  },
  {files: ['index.js'], languageOptions: {globals: {__DEV__: 'readonly'}}},
  {files: TESTS, languageOptions: {globals: globals.node}},
  {files: ['src/test/**'], languageOptions: {globals: globals.jest}},
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: {'import/no-restricted-paths': ['error', {zones: ZONES}]},
  },
  {
    files: [...APP, 'rules/**'],
    ignores: TESTS,
    rules: {'no-restricted-properties': ['error', ...missingOnHermes]},
  },
  {
    files: APP,
    ignores: ['src/device/**', ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: DEVICE_LIBRARIES,
              message: 'Device libraries belong in src/device/.',
            },
          ],
        },
      ],
    },
  },
];
