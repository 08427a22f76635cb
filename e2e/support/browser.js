import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium() {
  const {CHROME_PATH, PATH} = process.env;
  const candidates = CHROME_PATH
    ? [CHROME_PATH]
    : NAMES.flatMap(name => PATH.split(delimiter).map(dir => join(dir, name)));
  const found = candidates.find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium was not found. Put it on PATH, or set CHROME_PATH to it or to Chrome.',
    );
  }
  return found;
}

const FEATURES_OFF = [
  // Each window would draw its address bar's suggestions, which costs more than starting the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last such list, so these repeat what Playwright needs of its own.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable',
  'PaintHolding',
  'ThirdPartyStoragePartitioning',
  // These would call Google.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

const launching = (args = []) => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${FEATURES_OFF}`,
    ...args,
  ],
});

export const launchBrowser = async args => chromium.launch(launching(args));

/** A context with its profile in `folder`. Any other is a private window, which keeps no compiled code. */
export const launchProfile = (folder, args, options) =>
  chromium.launchPersistentContext(folder, {...launching(args), ...options});

/** Adds each uncaught error and `console.error` of a context's pages to `errors`. */
export function collectErrors(context, errors) {
  context.on('weberror', event => {
    const {stack, message} = event.error();
    errors.push(stack || message);
  });
  context.on('console', message => {
    // The browser's own reports of refused or blocked requests have no arguments.
    if (message.type() === 'error' && message.args().length > 0) {
      errors.push(message.text());
    }
  });
}
