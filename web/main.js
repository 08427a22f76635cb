import {AppRegistry} from 'react-native';
import i18n from '@translations/i18n';
import App from '../App';
import {createDevice} from './device';
import {locale} from './device/locale';
import {page} from './device/page';
import {CannotStart, OpenElsewhere} from './NotRunning';
import {takeTurn} from './tabs';
import {keepUpToDate} from './updates';
import {wordForBrowser} from './wording';

function show(Screen, initialProps) {
  AppRegistry.registerComponent('Punchwell', () => Screen);
  AppRegistry.runApplication('Punchwell', {
    rootTag: document.getElementById('root'),
    initialProps,
  });
}

function openDevice() {
  // Even a version that can't start is replaced. With no service worker, as in some private
  // windows, the app needs a signal to open.
  return createDevice().finally(() => {
    keepUpToDate(page).catch(() => {});
  });
}

async function start() {
  const device = await takeTurn(openDevice, page.restart);
  if (device) show(App, {device, apiUrl: location.origin});
  else show(OpenElsewhere);
}

wordForBrowser(i18n);
i18n.on('languageChanged', () => {
  document.documentElement.lang = i18n.resolvedLanguage;
});
i18n.changeLanguage(locale.language());

// A page that Back has brought out of the browser's memory may show someone who has signed out.
addEventListener('pageshow', ({persisted}) => persisted && page.restart());

start().catch(() => show(CannotStart));
