import {LIMITS} from '@punchwell/rules/limits';
import {boolean, number} from './schemas.js';

/** The fields in which a request says where its device is. */
export const position = {
  lat: number(LIMITS.lat),
  lng: number(LIMITS.lng),
  accuracyM: number({min: 0}),
  mocked: boolean,
};

export const fixIn = ({lat, lng, accuracyM, mocked}) =>
  lat == null || lng == null
    ? null
    : {lat, lng, accuracyM: accuracyM ?? 0, mocked};
