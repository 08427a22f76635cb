// Builds both release bundles into build/, with the options that Gradle and Xcode use.
const {mkdirSync, rmSync} = require('node:fs');
const path = require('node:path');
const {checkApiUrl} = require('../src/device/apiUrl');
const {appSettings} = require('./appSettings');
const {PLATFORMS, bundlePath, reactNative} = require('./reactNative');

const EXAMPLE_URL = 'https://clock.example.com';

function releaseApiUrl() {
  const {apiUrl} = appSettings().release;
  if (apiUrl) return checkApiUrl(apiUrl, {release: true});
  console.log(`API_URL isn't set, so these bundles point at ${EXAMPLE_URL}.`);
  return EXAMPLE_URL;
}

function bundle(platform, apiUrl) {
  const file = bundlePath(platform);
  const folder = path.dirname(file);
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});
  reactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${file}`,
      `--sourcemap-output=${file}.map`,
      `--assets-dest=${folder}`,
    ],
    {stdio: 'inherit', env: {...process.env, API_URL: apiUrl}},
  );
}

try {
  const apiUrl = releaseApiUrl();
  PLATFORMS.forEach(platform => bundle(platform, apiUrl));
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
