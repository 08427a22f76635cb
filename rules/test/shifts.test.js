import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays, addMs, datesIn} from '../calendar.js';
import {workDateOf} from '../payRules.js';
import {startsWithin} from '../shifts.js';

const ZONES = [
  'America/Santiago',
  'America/Havana',
  'Asia/Kathmandu',
  'Pacific/Auckland',
];
// Santiago skips midnight on the first, and Havana repeats it on the second.
const CLOCK_CHANGES = ['2026-09-06', '2026-11-01'];

test('a day’s shifts start within its work date, through any change of clocks or zone', () => {
  const moves = ZONES.flatMap(old => ZONES.map(timeZone => [old, timeZone]));
  for (const [old, timeZone] of moves) {
    for (const until of CLOCK_CHANGES) {
      const org = {timeZone, pastRules: [{timeZone: old, until}]};
      for (const date of datesIn({
        from: addDays(until, -1),
        to: addDays(until, 2),
      })) {
        const {gte, lt} = startsWithin(org, {from: date, to: date});
        assert.deepEqual(
          [addMs(gte, -1), gte, addMs(lt, -1), lt].map(at =>
            workDateOf(org, at),
          ),
          [addDays(date, -1), date, date, addDays(date, 1)],
          `${date}, from ${old} to ${timeZone}`,
        );
      }
    }
  }
});
