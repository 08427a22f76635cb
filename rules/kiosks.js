import {DAY_MS, HOUR_MS, MINUTE_MS, addMs} from './calendar.js';
import {isOnSite} from './geofence.js';

export const PAIRING_CODE_LENGTH = 8;
export const PAIRING_MS = 15 * MINUTE_MS;

/** For this long after it has been ended, a kiosk may still deliver its queue. */
export const ENDED_KIOSK_DAYS = 7;

/** How long a PIN opens a person's own records at a kiosk. */
export const VISIT_MS = 10 * MINUTE_MS;

export const PIN_LENGTH = 6;
export const PIN_STATES = ['none', 'one_time', 'own'];
export const ONE_TIME_PIN_MS = 7 * DAY_MS;
/** This many wrong PINs in a row lock a person's PIN. */
export const PIN_TRIES = 5;
export const PIN_LOCK_MS = 15 * MINUTE_MS;

const PIN = new RegExp(`^\\d{${PIN_LENGTH}}$`);
const RUNS = ['01234567890', '09876543210'];
// One, two or three digits repeated, each digit doubled or tripled, or the same backwards.
const REPEATS = [
  /^(\d{1,3})\1+$/,
  /^(?:(\d)\1{1,2})+$/,
  /^(\d)(\d)(\d)\3\2\1$/,
];
// Lines on a keypad, and other favourites in lists of leaked PINs.
const FAVOURITES =
  '147258 258369 147852 159753 159357 789456 456123 741852 963852 123654 102030 135790 246810'.split(
    ' ',
  );

/** The refusal's code for a PIN that nobody may choose, or null. */
export function pinProblem(pin) {
  if (!PIN.test(pin)) return 'pin_invalid';
  const isObvious =
    RUNS.some(run => run.includes(pin)) ||
    REPEATS.some(pattern => pattern.test(pin)) ||
    FAVOURITES.includes(pin);
  return isObvious ? 'pin_obvious' : null;
}

/** Whether someone on a kiosk's list has a shift there that is under way, or begins within the hour. */
export const isDue = ({shifts}, now) =>
  shifts.some(({start, end}) => start <= addMs(now, HOUR_MS) && now < end);

/** Whether a tablet's position, if it has one, shows that it has left its site. */
export const isAway = (fix, site) =>
  Boolean(fix) && isOnSite(fix, [site]) === false;
