// Gradle and Xcode run this before a release build, so that a wrong address
// stops the build instead of the installed app.
const {checkApiUrl} = require('../src/device/apiUrl');
const {appSettings} = require('./appSettings');

try {
  checkApiUrl(appSettings().apiUrl, {release: true});
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
