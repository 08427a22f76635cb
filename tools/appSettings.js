const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');

const ENV_FILE = path.join(__dirname, '..', '.env');

/** Everything in .env, the server's secrets included. */
function readEnvFile() {
  return existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8')) : {};
}

/** The two settings that are built into the app. The environment wins over .env. */
function appSettings() {
  const file = readEnvFile();
  const read = name => process.env[name] || file[name] || '';
  return {apiUrl: read('API_URL'), mapsKey: read('GOOGLE_MAPS_API_KEY')};
}

module.exports = {appSettings, readEnvFile};
