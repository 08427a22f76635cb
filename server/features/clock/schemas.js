import {LIMITS} from '@punchwell/rules/limits';
import {
  boolean,
  clientId,
  instant,
  number,
  object,
} from '../../http/schemas.js';

export const position = {
  lat: number(LIMITS.lat),
  lng: number(LIMITS.lng),
  accuracyM: number({min: 0}),
  mocked: boolean,
};

export const queuedFields = {queued: boolean, at: instant, sentAt: instant};

/** A punch's body. A queued one must have `at`, and a live one the fields in `live`. */
export const punchBody = ({required, optional, live = []}) => ({
  ...object(
    {clientId, ...required},
    {...optional, ...queuedFields, clockChanged: boolean, withReceipt: boolean},
  ),
  if: {properties: {queued: {const: true}}, required: ['queued']},
  then: {required: ['at']},
  else: {required: live},
});
