import {clock} from '../../src/device/clock';
import {createLocation} from '../../src/device/fixSearch';
import {push} from '../../src/device/push';
import BarChart from './BarChart';
import Camera from './Camera';
import {cipher} from './cipher';
import {appState, network} from './circumstances';
import {openDatabase} from './database';
import DatePicker from './DatePicker';
import {documents} from './documents';
import {info} from './info';
import {keepAwake} from './keepAwake';
import {createKeychain} from './keychain';
import {locale} from './locale';
import {page} from './page';
import {passkeys} from './passkeys';
import {permissions} from './permissions';
import {createPhotos} from './photos';
import {listenForPositions} from './positionFeed';
import {createReminders} from './reminders';
import {share} from './share';

/** Everything of the browser's that the app uses, in the shapes of `src/device/`. */
export async function createDevice() {
  const database = await openDatabase();
  return {
    appState,
    cipher,
    clock,
    documents,
    info,
    keepAwake,
    keychain: createKeychain(database.keychain),
    locale,
    location: createLocation({permissions, listenForPositions}),
    network,
    page,
    passkeys,
    permissions,
    photos: createPhotos(database.photos),
    push,
    reminders: createReminders(),
    share,
    storage: database.storage,
    BarChart,
    Camera,
    DatePicker,
    // A street map needs someone's tiles, so sites are drawn on the app's own plot.
    Map: null,
  };
}
