import {Platform} from 'react-native';
import {
  PERMISSIONS,
  RESULTS,
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  requestLocationAccuracy,
  requestMultiple,
} from 'react-native-permissions';

const {ANDROID, IOS} = PERMISSIONS;

const CHECK = {statuses: checkMultiple, accuracy: checkLocationAccuracy};
const REQUEST = {
  statuses: requestMultiple,
  // iOS rejects when it decides not to show the prompt.
  accuracy: () =>
    requestLocationAccuracy({purposeKey: 'ClockIn'}).catch(() => 'reduced'),
};

async function camera(ask) {
  const name = Platform.OS === 'ios' ? IOS.CAMERA : ANDROID.CAMERA;
  return (await ask.statuses([name]))[name];
}

async function iosLocation(ask) {
  const name = IOS.LOCATION_WHEN_IN_USE;
  const status = (await ask.statuses([name]))[name];
  if (status !== RESULTS.GRANTED) return status;
  return (await ask.accuracy()) === 'full' ? status : 'approximate';
}

async function androidLocation(ask) {
  const {ACCESS_FINE_LOCATION: fine, ACCESS_COARSE_LOCATION: coarse} = ANDROID;
  const status = await ask.statuses([fine, coarse]);
  const coarseOnly =
    status[fine] !== RESULTS.GRANTED && status[coarse] === RESULTS.GRANTED;
  return coarseOnly ? 'approximate' : status[fine];
}

const KINDS = {
  camera,
  location: ask =>
    Platform.OS === 'ios' ? iosLocation(ask) : androidLocation(ask),
};

/** `check` and `request` answer granted, denied, blocked, approximate or unavailable. */
export const permissions = {
  check: kind => KINDS[kind](CHECK),
  request: kind => KINDS[kind](REQUEST),
  openSettings: (page = 'application') => openSettings(page),
};
