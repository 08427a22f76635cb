// These ship their code as ES modules, JSX or Flow.
const UNCOMPILED = [
  '@?react-native',
  '@noble',
  '@react-navigation',
  '@sayem314',
  'gifted-charts-core',
  'immer',
  'qr/',
  'react-redux',
  'yaml',
  // The server writes workbooks with these.
  'archiver-node',
  'compress-commons',
  'crc32-stream',
  'is-stream',
  'zip-stream',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  testMatch: ['<rootDir>/src/test/**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/test/support/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  // Reading a global from Jest's sandbox is slow, and React does it for every element.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  // One for each batch. They spend half their time waiting, so this suits two cores too.
  maxWorkers: 4,
  testTimeout: 60_000,
};
