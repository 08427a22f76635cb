import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, refused} from '../support/index.js';
import {
  WEEK,
  csvRows,
  day,
  newTeam,
  times,
  useServer,
} from '../timesheets/support.js';

const server = useServer();

async function setUp() {
  const team = await newTeam(server);
  return {
    ...team,
    ask: (date, note) => team.employee.post('/sick-days', {date, note}),
    decide: ({id}, status = 'approved') =>
      team.manager.patch(`/sick-days/${id}`, {status}),
  };
}

test('acceptance 10: an approved sick day shows on the timesheet, with no minutes', async () => {
  const {ask, decide, employee, manager} = await setUp();
  const asked = await ok(ask(day(2), 'Fever'));
  assert.equal(asked.status, 'pending');
  await ok(decide(asked));

  const {sickDays} = await ok(employee.get('/sick-days', WEEK));
  assert.deepEqual(
    sickDays.map(each => [each.date, each.status, each.decidedBy]),
    [[day(2), 'approved', manager.id]],
  );
  const [row] = await csvRows(manager, {...WEEK, layout: 'totals'});
  assert.deepEqual([row['Sick days'], row['Worked minutes']], ['1', '0']);
  await refused(decide(asked, 'rejected'), 'already_decided');
});

test('a date can be asked for once, and again after a no or a withdrawal, which stay on record', async () => {
  const {ask, decide, employee} = await setUp();
  const asked = await ok(ask(day(2)));
  await refused(ask(day(2)), 'sick_day_exists');

  await ok(decide(asked, 'rejected'));
  const again = await ok(ask(day(2), 'I have a note now'));
  assert.deepEqual([again.status, again.decidedBy], ['pending', null]);

  await ok(employee.post(`/sick-days/${again.id}/withdraw`));
  await refused(decide(again), 'request_withdrawn');
  await ok(decide(await ok(ask(day(2)))));
  await refused(ask(day(2)), 'sick_day_exists');
  await refused(ask('2062-04-13'), 'date_too_far');

  const {sickDays} = await ok(employee.get('/sick-days', WEEK));
  assert.deepEqual(sickDays.map(({status}) => status).sort(), [
    'approved',
    'rejected',
    'withdrawn',
  ]);
});

test('a date with a closed entry is neither requested nor approved', async () => {
  const {ask, decide, add, edit} = await setUp();
  await add(day(0), '22:00-06:00');
  await refused(ask(day(0)), 'sick_day_worked');

  const asked = await ok(ask(day(1)));
  const entry = await add(day(1), '12:00-13:00');
  await refused(decide(asked), 'sick_day_worked');
  await ok(edit(entry, {standing: 'void'}));
  await ok(decide(asked));
});

test('work on an approved sick day counts and is flagged, whichever came first', async () => {
  const {ask, decide, punch, read} = await setUp();
  await ok(decide(await ok(ask(day(15)))));
  const worked = await punch(null, times(day(15), '09:00-11:00'));
  assert.deepEqual([worked.workedMin, worked.openFlags], [120, ['on_leave']]);

  const open = await punch(null, times(day(16), '09:00-'));
  await ok(decide(await ok(ask(day(16)))));
  assert.deepEqual((await read(open)).openFlags, ['on_leave']);
});

test('an approval can be taken back with a reason', async () => {
  const {ask, decide, manager} = await setUp();
  const asked = await ok(ask(day(2)));
  const cancel = reason =>
    manager.post(`/sick-days/${asked.id}/cancel`, {reason});
  await refused(cancel('Wrong date'), 'sick_day_not_approved');
  await ok(decide(asked));

  await refused(cancel(''), 'reason_required');
  assert.equal((await ok(cancel('Wrong date'))).status, 'rejected');
});

test('a cancelled sick day keeps its approval on record, and no longer flags that day’s work', async () => {
  const {ask, decide, manager, punch, read} = await setUp();
  const approved = await ok(decide(await ok(ask(day(2)))));
  const worked = await punch(null, times(day(2), '09:00-11:00'));
  const cancelled = await ok(
    manager.post(`/sick-days/${approved.id}/cancel`, {reason: 'Came in'}),
  );

  assert.deepEqual(
    [cancelled.approvedBy, cancelled.approvedAt],
    [manager.id, approved.decidedAt],
  );
  const {flags, audit} = await read(worked);
  assert.deepEqual([flags, audit.at(-1).cause], [[], 'leave_cancelled']);
});

test('an edit leaves work on a sick day in Review, unless it moves it to another date', async () => {
  const {ask, decide, punch, edit} = await setUp();
  await ok(decide(await ok(ask(day(2)))));
  const worked = await punch(null, times(day(2), '09:00-11:00'));

  const longer = await ok(edit(worked, times(day(2), '08:00-12:00')));
  assert.deepEqual(longer.openFlags, ['on_leave']);
  const moved = await ok(edit(worked, times(day(3), '08:00-12:00')));
  assert.deepEqual(moved.flags, []);
});
