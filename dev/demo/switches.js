import {randomUUID} from 'node:crypto';
import {MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {cutOf} from '@punchwell/rules/punch/cut';
import {NO_PLACE_OUT} from '@punchwell/rules/punch/positions';

/** Who switched to which job or site, by how many shifts ago, and how many minutes in. */
export const SWITCHES = {
  employee: {1: {after: 170, job: 'Host'}, 3: {after: 215, site: 'logan'}},
  grace: {1: {after: 30, job: 'Server'}, 3: {after: 200, site: 'loop'}},
  priya: {2: {after: 150, job: 'Server'}},
};

/** A punched shift as the two entries that a Switch makes of it. `changes` are for the second. */
export function switched(shift, after, changes, policy) {
  const tappedAt = addMs(shift.clockIn, after * MINUTE_MS);
  const {at, kept, moved} = cutOf(shift, tappedAt, policy);
  const id = randomUUID();
  return [
    {...shift, ...NO_PLACE_OUT, id, clockOut: at, breaks: kept},
    {
      ...shift,
      ...changes,
      continuesId: id,
      firstClockIn: shift.clockIn,
      clockIn: at,
      breaks: moved,
      faceScore: null,
    },
  ];
}
