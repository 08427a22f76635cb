import {withQueuedPunches} from '@redux/queuedEntries';
import {HOURLY, orgWith, times} from '../../../rules/test/support/hours';
import {
  RULE_SET_CASES,
  minutesByCode,
  shiftsOf,
} from '../../../rules/test/support/ruleSetCases';
import {WAGE_CASES} from '../../../rules/test/support/wageCases';
import {setUpWorld} from '../support/world';
import {startShiftPhone} from './support';

const world = setUpWorld();

const tapsOf = ({clockIn, breaks, clockOut}) =>
  [
    ['clock_in', clockIn],
    ...breaks.flatMap(({start, end}) => [
      ['break_start', start],
      ['break_end', end],
    ]),
    ['clock_out', clockOut],
  ].map(([kind, at]) => ({kind, at, clientId: at, entryId: clockIn}));

/** The entries that a phone shows for shifts that are all still in its queue. */
function shownOffline(rules, shifts) {
  const person = {...HOURLY, id: 'ana', active: true, siteIds: [], jobIds: []};
  const synced = {
    person,
    sites: [],
    jobs: [],
    entries: [],
    requests: [],
    shifts: [],
  };
  return withQueuedPunches(orgWith(rules), synced, shifts.flatMap(tapsOf));
}

test.each(RULE_SET_CASES)('$rules.ruleSet: $name', example => {
  const entries = shownOffline(example.rules, shiftsOf(example));
  expect(minutesByCode(entries, example.only)).toEqual(example.hours);
});

test.each(WAGE_CASES)('$name', ({rules, shifts}) => {
  const entries = shownOffline(
    rules,
    shifts.map(([date, text]) => times(date, text, rules?.timeZone)),
  );
  expect(
    entries.map(each => [each.workDate, each.workedMin, each.overtimeMin]),
  ).toEqual(shifts.map(([date, , ...minutes]) => [date, ...minutes]));
});

test('a person’s own set reaches their phone, which shows offline the double time that the server then stores', async () => {
  const {manager, employee, phone, rows} = await startShiftPhone(world);
  await manager.api.patch(`/people/${employee.id}`, {ruleSet: 'ca-bc'});
  await phone.services.sync.now();
  await phone.goOffline();
  await phone.clockIn();
  await world.advance({hours: 13});
  await phone.punches().clockOut();
  const [{hours, overtimeReasons}] = phone.entries();
  expect(minutesByCode(phone.entries())).toEqual({
    regular: 480,
    overtime: 240,
    double: 60,
  });

  await phone.goOnline();
  await phone.emptied();
  expect(await rows('entries')).toMatchObject([{hours, overtimeReasons}]);
});
