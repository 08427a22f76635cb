import {LIMITS} from '@punchwell/rules/limits';
import {
  id,
  instant,
  line,
  list,
  nullable,
  number,
  object,
  text,
} from '../../http/schemas.js';

export const reason = text(LIMITS.reason);
export const note = text(LIMITS.note);
export const revision = {type: 'integer', minimum: 0};

export const breaks = list(
  object({start: instant}, {end: nullable(instant)}),
  LIMITS.breaks,
);

export const tries = list(
  object(
    {at: instant},
    {refusal: line(LIMITS.name), siteId: id, distanceM: number({min: 0})},
  ),
  LIMITS.tries,
);
