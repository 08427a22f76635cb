const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

const ROOT = path.join(__dirname, '..');

const readEnvFile = file =>
  existsSync(file) ? parseEnv(readFileSync(file, 'utf8')) : {};

/**
 * Every variable that a build can see, the server's secrets included. The order is
 * react-native-dotenv's, so that the native side and the bundle never disagree.
 */
function buildVariables(mode, {root = ROOT, env = process.env} = {}) {
  const name = env.APP_ENV || mode;
  const files = ['.env', `.env.${name}`, '.env.local', `.env.${name}.local`];
  const sources = [
    ...files.map(file => readEnvFile(path.join(root, file))),
    env,
  ];
  return Object.fromEntries(
    sources.flatMap(Object.entries).filter(([, value]) => value),
  );
}

/** The two settings that are built into the app, for debug and for release builds. */
function appSettings(where) {
  const read = mode => {
    const {API_URL = '', GOOGLE_MAPS_API_KEY = ''} = buildVariables(
      mode,
      where,
    );
    return {apiUrl: API_URL, mapsKey: GOOGLE_MAPS_API_KEY};
  };
  return {debug: read('development'), release: read('production')};
}

module.exports = {ROOT, appSettings, buildVariables};
