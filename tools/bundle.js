// Builds both release bundles into build/, with the options that Gradle and Xcode use.
const {mkdirSync, rmSync} = require('node:fs');
const path = require('node:path');
const {checkApiUrl} = require('../src/device/apiUrl');
const {appSettings} = require('./appSettings');
const {PLATFORMS, bundlePath, reactNative} = require('./reactNative');

function bundle(platform) {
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
    {stdio: 'inherit'},
  );
}

try {
  checkApiUrl(appSettings().release.apiUrl, {release: true});
  PLATFORMS.forEach(bundle);
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
