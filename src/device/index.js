// Hermes has no `crypto.getRandomValues`, which a kiosk needs to seal a PIN.
import 'react-native-get-random-values';
import {Platform} from 'react-native';
import {appState} from './appState';
import BarChart from './BarChart';
import Camera from './Camera';
import {clock} from './clock';
import DatePicker from './DatePicker';
import {documents} from './documents';
import {info} from './info';
import {keepAwake} from './keepAwake';
import {keychain} from './keychain';
import {links} from './links';
import {locale} from './locale';
import {location} from './location';
import {network} from './network';
import {passkeys} from './passkeys';
import {permissions} from './permissions';
import {photos} from './photos';
import {push} from './push';
import {readQrCode} from './readQrCode';
import {reminders} from './reminders';
import {share} from './share';
import SiteMap from './SiteMap';
import {storage} from './storage';

/** Everything native that the app uses. The rest of the app gets it from `useDevice()`. */
export function createDevice({hasGoogleMapsKey}) {
  return {
    appState,
    clock,
    documents,
    info,
    keepAwake,
    keychain,
    links,
    locale,
    location,
    network,
    passkeys,
    permissions,
    photos,
    push,
    readQrCode,
    reminders,
    share,
    storage,
    BarChart,
    Camera,
    DatePicker,
    // Android's only map is Google's, which is blank without a key.
    Map: Platform.OS === 'android' && !hasGoogleMapsKey ? null : SiteMap,
  };
}
