import {MOST_TURNED_STILLS} from '@punchwell/rules/faceCheck';
import {
  boolean,
  clientId,
  file,
  instant,
  list,
  object,
} from '../../http/schemas.js';

export const queuedFields = {queued: boolean, at: instant, sentAt: instant};

export const selfieBody = required =>
  object(
    {...required, clientId, photo: file},
    {turned: list(file, {max: MOST_TURNED_STILLS}), ...queuedFields},
  );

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
