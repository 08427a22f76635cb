import {LIMITS} from '@punchwell/rules/limits';
import {MOST_PUNCHES_CHECKED} from '@punchwell/rules/restores';
import {line, list, object} from '../../http/schemas.js';

export const missingBody = object({
  clientIds: list(line(LIMITS.clientId), {max: MOST_PUNCHES_CHECKED}),
});

export const recoverBody = object({sealed: line({max: 60_000})});
