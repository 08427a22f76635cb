const path = require('node:path');

const FOLDERS = [
  'api',
  'assets',
  'components',
  'constants',
  'hooks',
  'navigations',
  'providers',
  'redux',
  'screens',
  'services',
  'translations',
  'utils',
];

/** `@screens` and its kin, for Babel and ESLint. */
module.exports = Object.fromEntries(
  FOLDERS.map(name => [`@${name}`, path.join(__dirname, 'src', name)]),
);
