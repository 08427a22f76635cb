import assert from 'node:assert/strict';
import {test} from 'node:test';
import {auditSteps} from '@punchwell/rules/audit';
import {minutesOf} from '@punchwell/rules/payCodes';
import {ok, refused} from '../support/index.js';
import {WEEK, at, csvRows, day, newTeam, times, useServer} from './support.js';

const server = useServer();
const backdated = {fromWeek: day(0), reason: 'Set up wrongly'};

async function newCalifornians() {
  const team = await newTeam(server);
  const schedule = {payEvery: 'week', payFrom: day(0)};
  await ok(team.manager.patch('/org', {ruleSet: 'us-ca', ...schedule}));
  return {
    ...team,
    decide: ({id}, choice, seen) =>
      team.manager.put(`/entries/${id}/meal-decision`, {choice, ...seen}),
    accept: (...entries) =>
      team.manager.post('/entries/accept', {ids: entries.map(({id}) => id)}),
    /** An entry's open flags, and its minutes of premium. */
    async stateOf(entry) {
      const {openFlags, inReview, hours} = await team.read(entry);
      assert.equal(inReview, openFlags.length > 0);
      return [openFlags.join(), minutesOf(hours, ['meal_premium'])];
    },
  };
}

test('the premium is paid once, reaches the files and the period, and can be taken back', async () => {
  const {manager, add, decide, read, stateOf} = await newCalifornians();
  const entry = await add(day(0), '07:00-20:00');
  assert.deepEqual(await stateOf(entry), ['meal_missed', 0]);

  const seen = {version: entry.version};
  await Promise.all([1, 2].map(() => ok(decide(entry, 'pay', seen))));
  await refused(decide(entry, 'waive', seen), 'entry_changed');
  assert.deepEqual(await stateOf(entry), ['', 60]);
  const {workedMin, audit} = await read(entry);
  assert.equal(workedMin, 780);
  assert.deepEqual(
    auditSteps(audit).map(({cause}) => cause),
    ['edit', 'meal'],
  );
  const [row] = await csvRows(manager, {...WEEK, layout: 'totals'});
  assert.equal(row['Meal premium minutes'], '60');

  const path = `/pay-periods/${day(0)}`;
  const {version, totals} = await ok(manager.get(path));
  assert.equal(minutesOf(totals, ['meal_premium']), 60);
  await ok(manager.post(`${path}/close`, {version, despiteWarnings: true}));
  await ok(decide(entry, null));
  assert.deepEqual(await stateOf(entry), ['meal_missed', 0]);
  const {adjustments} = await ok(manager.get(`/pay-periods/${day(7)}`));
  assert.deepEqual(
    adjustments.map(({hours, causes}) => [hours, causes[0].cause]),
    [[[{code: 'meal_premium', minutes: -60}], 'meal']],
  );
});

test('neither accepting, nor an edit, nor a batch decides a meal', async () => {
  const {manager, employee, punch, edit, accept, decide, stateOf} =
    await newCalifornians();
  const late = text => punch(null, text, ['sent_late']);
  const entry = await late(times(day(0), '09:00-17:00'));
  const other = await late(times(day(1), '09:00-12:00'));
  await refused(accept(entry, other), 'decide_singly');
  await ok(accept(entry));
  await refused(accept(entry), 'meal_undecided');
  await ok(edit(entry, {clockOut: at(day(0), '16:00')}));
  assert.deepEqual(await stateOf(entry), ['meal_missed', 0]);
  await refused(decide(other, 'pay'), 'no_meal_missed');

  const asked = {proposedOut: at(day(0), '14:00'), note: 'Left early'};
  const {id} = await ok(
    employee.post('/corrections', {entryId: entry.id, ...asked}),
  );
  await refused(
    manager.patch(`/corrections/${id}`, {status: 'approved', bulk: true}),
    'decide_singly',
  );
});

test('deciding a meal settles no other flag', async () => {
  const {punch, decide, stateOf} = await newCalifornians();
  const shift = times(day(0), '09:00-17:00');
  const entry = await punch(null, shift, ['face_failed']);
  await ok(decide(entry, 'waive'));
  assert.deepEqual(await stateOf(entry), ['face_failed', 0]);
});

test('the premium goes and returns with the times, and with the entry', async () => {
  const {add, edit, decide, stateOf} = await newCalifornians();
  const entry = await add(day(0), '09:00-17:00');
  await ok(decide(entry, 'pay'));
  for (const [changes, minutes] of [
    [times(day(0), '09:00-17:00 12:00-12:30'), 0],
    [{breaks: []}, 60],
    [{standing: 'void'}, 0],
    [{standing: 'counted'}, 60],
  ]) {
    await ok(edit(entry, changes));
    assert.deepEqual(await stateOf(entry), ['', minutes]);
  }
});

test('later work that day asks about a second meal, which the first answer didn’t cover', async () => {
  const {add, edit, decide, stateOf} = await newCalifornians();
  const first = await add(day(0), '07:00-13:00');
  const {version} = await ok(decide(first, 'waive'));
  const second = await add(day(0), '13:00-18:00');
  assert.deepEqual(await stateOf(first), ['meal_missed', 0]);
  assert.deepEqual(await stateOf(second), ['', 0]);
  await refused(decide(first, 'waive', {version, meals: [1]}), 'entry_changed');

  await ok(edit(second, {clockOut: at(day(0), '15:00')}));
  assert.deepEqual(await stateOf(first), ['', 0]);
});

test('backdated rules and waivers raise and end the question', async () => {
  const {manager, employee, add, decide, stateOf} = await newCalifornians();
  const short = await add(day(0), '09:00-14:30');
  const long = await add(day(1), '09:00-17:00');
  await ok(decide(long, 'pay'));
  const path = `/people/${employee.id}/rules`;
  const setRules = rules => ok(manager.put(path, {...rules, ...backdated}));

  await ok(manager.patch(`/people/${employee.id}`, {mealWaiver: true}));
  assert.deepEqual(await stateOf(short), ['meal_missed', 0]);
  await setRules({mealWaiver: true});
  assert.deepEqual(await stateOf(short), ['', 0]);
  assert.deepEqual(await stateOf(long), ['', 60]);

  await setRules({ruleSet: 'us', mealWaiver: false});
  assert.deepEqual(await stateOf(long), ['', 0]);
  const back = {ruleSet: null, ...backdated};
  assert.equal((await ok(manager.post(`${path}/preview`, back))).mealDays, 2);
  await setRules(back);
  assert.deepEqual(await stateOf(short), ['meal_missed', 0]);
  assert.deepEqual(await stateOf(long), ['', 60]);
});
