import assert from 'node:assert/strict';
import {test} from 'node:test';
import {withHours} from '../overtime.js';
import {daysOf, decimalHours, totalsOf} from '../totals.js';
import {workedMinutes, workedSum} from '../workedTime.js';
import {
  HOURLY,
  at,
  day,
  entry,
  entryOf,
  orgWith,
  times,
} from './support/hours.js';
import {WAGE_CASES} from './support/wageCases.js';

process.env.TZ = 'Pacific/Auckland';

const org = orgWith();

for (const {name, rules, shifts} of WAGE_CASES) {
  test(name, () => {
    const entries = shifts.map(([date, text]) =>
      entryOf(times(date, text, rules?.timeZone)),
    );
    assert.deepEqual(
      withHours(orgWith(rules), HOURLY, entries).map(each => [
        each.workDate,
        each.workedMin,
        each.overtimeMin,
      ]),
      shifts.map(([date, , ...minutes]) => [date, ...minutes]),
    );
  });
}

test('someone who is not hourly keeps their hours and earns no overtime', () => {
  const salaried = {...HOURLY, hourly: false};
  const [long] = withHours(org, salaried, [entry(day(0), '06:00-18:00')]);
  assert.deepEqual([long.workedMin, long.overtimeMin], [720, 0]);
});

test('held, void and open entries add nothing and use up no limit', () => {
  const entries = withHours(org, HOURLY, [
    entry(day(0), '01:00-05:00', {standing: 'void'}),
    entry(day(0), '05:00-09:00', {standing: 'held'}),
    entry(day(0), '09:00-17:00'),
    entry(day(0), '18:00-'),
  ]);
  const {entries: count, workedMin, overtimeMin} = totalsOf(entries);
  assert.deepEqual([count, workedMin, overtimeMin], [1, 480, 0]);
});

test('an open entry stops gaining time during an unpaid break', () => {
  const resting = entry(day(0), '09:00- 12:00-');
  assert.equal(workedMinutes(resting, org, at(day(0), '12:40')), 180);
});

test('the sum that is shown comes out exactly, whatever the seconds', () => {
  const shift = entry(day(0), '09:00:10-17:00:20 12:00:00-12:30:15');
  assert.deepEqual(workedSum(shift, org), {
    elapsedMin: 480,
    unpaidBreakMin: 31,
    paidBreakMin: 0,
    workedMin: 449,
  });
});

test('an entry that passes both limits gives both reasons', () => {
  const entries = withHours(org, HOURLY, [
    ...[0, 1, 2, 3, 4].map(i => entry(day(i), '09:00-16:00')),
    entry(day(5), '08:00-18:00'),
  ]);
  assert.deepEqual(entries[5].overtimeReasons, [
    {
      code: 'overtime',
      rule: 'weekly',
      minutes: 180,
      limitMin: 2400,
      since: at(day(0), '00:00'),
      earlierMin: 2100,
    },
    {
      code: 'overtime',
      rule: 'daily',
      minutes: 120,
      limitMin: 480,
      since: at(day(5), '08:00'),
      earlierMin: 0,
    },
  ]);
});

test('three thirds of an hour make 1.00', () => {
  const thirds = ['09:00-09:20', '10:00-10:20', '11:00-11:20'].map(text =>
    entry(day(0), text),
  );
  const {workedMin} = totalsOf(withHours(org, HOURLY, thirds));
  assert.equal(decimalHours(workedMin), '1.00');
});

test('only approved sick days count, and none adds worked minutes', () => {
  const sickDays = ['approved', 'pending', 'withdrawn'].map((status, i) => ({
    userId: 'ana',
    date: day(i),
    type: 'sick',
    portion: 'whole',
    minutes: 480,
    status,
  }));
  const days = daysOf({from: day(0), to: day(2)}, [], sickDays);
  assert.deepEqual(
    days.map(({totals}) => totals.sickDays),
    [1, 0, 0],
  );
  const ana = totalsOf([], sickDays);
  assert.deepEqual([ana.sickDays, ana.workedMin], [1, 0]);
  assert.deepEqual(ana.hours, [{code: 'sick', minutes: 480}]);
});
