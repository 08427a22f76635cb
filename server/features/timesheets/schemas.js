import {LIMITS} from '@punchwell/rules/limits';
import {instant, list, nullable, object, text} from '../../http/schemas.js';

export const reason = text(LIMITS.reason);
export const note = text(LIMITS.note);
export const revision = {type: 'integer', minimum: 0};

export const breaks = list(
  object({start: instant}, {end: nullable(instant)}),
  LIMITS.breaks,
);
