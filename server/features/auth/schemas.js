import {LIMITS} from '@punchwell/rules/limits';
import {string} from '../../http/responses.js';
import {boolean, line, object} from '../../http/schemas.js';
import {SHAPES} from '../../http/shapes.js';

/** What a session is called in its owner's list, such as the phone's model. */
export const device = line(LIMITS.name);

export const SIGNED_IN = object({
  token: string,
  storageKey: string,
  user: SHAPES.users,
  firstSignIn: boolean,
});
