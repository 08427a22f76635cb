import {openFolder} from './disk.js';

const DEFAULTS = {
  position: 'onSite',
  site: null,
  camera: 'enrolled',
  qrCode: null,
  offline: false,
  background: false,
  notifications: 'unasked',
  exactAlarms: true,
};

const CHOICES = {
  position: [
    'onSite',
    'away',
    'weak',
    'approximate',
    'noFix',
    'off',
    'denied',
    'restricted',
  ],
  camera: [
    'enrolled',
    'other',
    'printed',
    'noFace',
    'webcam',
    'broken',
    'denied',
    'restricted',
  ],
  notifications: ['unasked', 'granted', 'denied'],
};

function check(changes) {
  for (const [name, value] of Object.entries(changes)) {
    if (!(name in DEFAULTS)) {
      throw new Error(`There is no control named "${name}".`);
    }
    const choices = CHOICES[name];
    if (choices && typeof value === 'string' && !choices.includes(value)) {
      throw new Error(`Set ${name} to one of: ${choices.join(', ')}.`);
    }
  }
  return changes;
}

/**
 * The circumstances that the stand-ins report, kept on the phone's disk.
 * `position` may also be `{lat, lng, accuracyM, mocked}`, or a list of those that arrive in turn.
 * `site` names the site that a named position is measured from. `qrCode` is the text of one that the camera sees.
 */
export function openControls(disk) {
  const folder = openFolder(disk, 'controls');
  let values = {...DEFAULTS, ...folder.read('values')};
  const listeners = new Set();

  function subscribe(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return {
    get: () => values,
    set(changes) {
      const before = values;
      values = {...values, ...check(changes)};
      folder.write('values', values);
      [...listeners].forEach(listener => listener(values, before));
    },
    subscribe,
    /** Calls `listener` with one control's value, now and whenever it changes. */
    follow(name, listener) {
      listener(values[name]);
      return subscribe((after, before) => {
        if (after[name] !== before[name]) {
          listener(after[name]);
        }
      });
    },
  };
}
