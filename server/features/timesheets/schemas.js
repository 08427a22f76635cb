import {LIMITS} from '@punchwell/rules/limits';
import {
  date,
  id,
  instant,
  line,
  list,
  nullable,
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

export const rangeQuery = more =>
  object({from: date, to: date}, {userId: id, ...more});

export const pageQuery = rangeQuery({page: line({max: 100})});
