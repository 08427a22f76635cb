import {showBanner} from '../../../web/device/banner.js';
import DatePicker from '../../../web/device/DatePicker.js';
import {documents} from '../../../web/device/documents.js';
import {locale} from '../../../web/device/locale.js';
import {passkeys} from '../../../web/device/passkeys.js';
import {share} from '../../../web/device/share.js';
import {createCommonParts} from '../common.js';
import {openControls} from '../controls.js';
import BarChart from './BarChart.js';
import {createCamera} from './Camera.js';
import {openTabStorage} from './storage.js';

const REMINDER_TICK_MS = 500;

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
    documents,
    locale,
    share,
    passkeys,
    Camera: createCamera({controls, photos: common.photos}),
    Map: null,
    DatePicker,
    BarChart,
  };
  return {device, controls, findSites};
}
