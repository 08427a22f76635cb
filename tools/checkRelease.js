// Gradle and Xcode run this before a release build, so that a wrong setting
// stops the build instead of the installed app.
const {checkApiUrl} = require('../src/device/apiUrl');
const {appSettings} = require('./appSettings');

// Only Xcode sets the domain. Android needs none in the build.
function checkPasskeyDomain(domain, host) {
  if (domain === undefined || `.${host}`.endsWith(`.${domain.toLowerCase()}`))
    return;
  throw new Error(`Set PASSKEY_DOMAIN to ${host} in ios/Punchwell.xcconfig.`);
}

try {
  const apiUrl = checkApiUrl(appSettings().release.apiUrl, {release: true});
  if (apiUrl)
    checkPasskeyDomain(process.env.PASSKEY_DOMAIN, new URL(apiUrl).hostname);
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
