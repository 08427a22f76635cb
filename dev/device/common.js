import {createAppState} from './appState.js';
import {createLinks} from './links.js';
import {createLocation} from './location.js';
import {createPermissions} from './permissions.js';
import {createPhotos} from './photos.js';
import {createPushGateway} from './push.js';
import {createReminders} from './reminders.js';
import {createKeychain, createStorage} from './storage.js';

/** The id of the kiosk that this device is, or of whoever is signed in. */
const ownerOf = async keychain =>
  ((await keychain.of('kiosk').read()) ?? (await keychain.read()))?.userId;

/** The stand-ins that are the same in a browser and in Jest. */
export function createCommonParts({
  controls,
  disk,
  clock,
  fetch,
  findSites,
  onNotification,
  onOpenSettings,
}) {
  const keychain = createKeychain(disk);
  let wakeLocks = 0;
  const network = {
    async fetch(url, init) {
      if (controls.get().offline) {
        throw new TypeError('Network request failed');
      }
      return fetch(url, init);
    },
    subscribe: listener =>
      controls.follow('offline', offline => listener(!offline)),
  };

  return {
    storage: createStorage(disk),
    keychain,
    network,
    links: createLinks(),
    readQrCode: async () => controls.get().qrCode,
    appState: createAppState(controls),
    clock,
    info: {
      platform: 'android',
      appVersion: '1.0.0',
      buildNumber: '1',
      model: 'Preview phone',
      systemName: 'Android',
      systemVersion: '16',
    },
    permissions: createPermissions({controls, onOpenSettings}),
    location: createLocation({
      controls,
      clock,
      findSites: async () => findSites(await ownerOf(keychain)),
    }),
    photos: createPhotos({disk, network}),
    reminders: createReminders({controls, disk, clock, onNotification}),
    push: createPushGateway(),
    keepAwake() {
      wakeLocks += 1;
      return () => void (wakeLocks -= 1);
    },
    isKeptAwake: () => wakeLocks > 0,
  };
}
