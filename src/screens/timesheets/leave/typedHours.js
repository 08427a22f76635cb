import {LIMITS} from '@punchwell/rules/limits';
import {object, string} from 'yup';
import {message, parseNumber} from '@utils/schemas';

const MINUTES_PER_HOUR = 60;

/** The minutes in hours typed as "7.5", "7,5" or "7:30". Undefined unless they fit in a day. */
export function typedMinutes(text = '') {
  const [, hours = text, rest = 0] =
    text.match(/^\s*(\d+):([0-5]\d)\s*$/) ?? [];
  const minutes =
    Math.round(parseNumber(hours) * MINUTES_PER_HOUR) + Number(rest);
  const {min, max} = LIMITS.leaveMinutes;
  return min <= minutes && minutes <= max ? minutes : undefined;
}

export const hoursText = (f, minutes) =>
  minutes ? f.number(minutes / MINUTES_PER_HOUR) : '';

export const hoursOfDay = () =>
  string()
    .trim()
    .test({
      message: message('leave.form.badHours'),
      test: text => !text || typedMinutes(text) !== undefined,
    });

/** The schema of the hours typed for these dates, by date. */
export const hoursOn = dates =>
  object(Object.fromEntries(dates.map(date => [date, hoursOfDay()])));
