import {createCommonParts} from '../common.js';
import {openControls} from '../controls.js';
import {showBanner} from './banner.js';
import {loadBarChart} from './barChart.js';
import {createCamera} from './Camera.js';
import DatePicker from './DatePicker.js';
import {passkeys} from './passkeys.js';
import {share} from './share.js';
import {openTabStorage} from './storage.js';

const REMINDER_TICK_MS = 500;

const timeFormat = () =>
  new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();

async function findSites(userId) {
  const query = userId ? `?userId=${userId}` : '';
  return (await fetch(`/preview/sites${query}`)).json();
}

/** A phone for this browser tab. What it stores, controls included, outlasts a reload. */
export function createBrowserPhone() {
  const disk = sessionStorage;
  const controls = openControls(disk);

  const common = createCommonParts({
    controls,
    disk,
    clock: {now: () => Date.now(), uptime: () => performance.now()},
    fetch: (url, init) => fetch(url, init),
    findSites,
    onNotification: showBanner,
    onOpenSettings: () =>
      showBanner({
        title: 'Phone settings',
        body: 'A phone would open its settings now. Here, use the panel.',
      }),
  });

  setInterval(common.reminders.fireDue, REMINDER_TICK_MS);

  const device = {
    ...common,
    storage: openTabStorage(),
    locale: {
      language: () => navigator.language.split('-')[0],
      timeZone: () => timeFormat().timeZone,
      uses24Hour: () => !timeFormat().hour12,
    },
    share,
    passkeys,
    Camera: createCamera({controls, photos: common.photos}),
    Map: null,
    DatePicker,
    BarChart: loadBarChart(),
  };
  return {device, controls, findSites};
}
