import Bowser from 'bowser';

const {browser, os} = Bowser.parse(navigator.userAgent);
const {version, build} = document.documentElement.dataset;

/** What support asks for. `model` names a session or a passkey in their lists. */
export const info = {
  platform: 'web',
  appVersion: version,
  buildNumber: build,
  model: [browser.name, os.name].filter(Boolean).join(', ') || 'Browser',
  systemName: browser.name ?? '',
  systemVersion: browser.version?.split('.')[0] ?? '',
};
