import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, refused} from '../support/index.js';
import {csvRows, day, times, useServer} from '../timesheets/support.js';
import {MONTH, leaveTeam} from './support.js';

const server = useServer();

test('ill for a 12-hour night gives 12 sick hours on the night’s date, once approved', async () => {
  const {schedule, ask, decide, paid} = await leaveTeam(server);
  await schedule(day(2), '19:00-07:00');
  const asked = await ask({from: day(2)});
  assert.deepEqual(await paid(), []);
  await ok(decide(asked));
  assert.deepEqual(await paid(), [[day(2), 'sick', 720]]);
});

test('going home ill after 3 hours gives the rest of the shift, and no flag', async () => {
  const team = await leaveTeam(server);
  const {schedule, add, postLeave, ask, decide, paid, read} = team;
  await schedule(day(2), '19:00-07:00');
  const entry = await add(day(2), '19:00-22:00');
  await refused(postLeave({from: day(2)}), 'leave_worked');
  await refused(postLeave({from: day(2), minutes: 720}), 'leave_worked');

  await ok(decide(await ask({from: day(2), partDay: true}), {bulk: true}));
  assert.deepEqual(await paid(), [[day(2), 'sick', 540]]);
  const {workedMin, flags} = await read(entry);
  assert.deepEqual([workedMin, flags], [180, []]);
});

test('hours given for a worked date are part of it, with no schedule and before clocking out', async () => {
  const {add, punch, ask, decide, paid, read} = await leaveTeam(server);
  await add(day(2), '09:00-13:00');
  const open = await punch(null, times(day(16), '09:00-'));
  for (const from of [day(2), day(16)]) {
    await ok(decide(await ask({from, to: from, minutes: 240})));
  }
  assert.deepEqual(await paid(), [
    [day(2), 'sick', 240],
    [day(16), 'sick', 240],
  ]);
  assert.deepEqual((await read(open)).flags, []);
});

test('a whole day that was then worked isn’t paid on top just by confirming its hours', async () => {
  const {schedule, add, ask, decide, paid} = await leaveTeam(server);
  await schedule(day(2), '09:00-17:30');
  for (const [from, code] of [
    [day(1), 'leave_worked'],
    [day(2), 'decide_singly'],
  ]) {
    const asked = await ask({from, minutes: 480});
    await add(from, '09:00-17:30');
    await refused(decide(asked, {minutes: 480, bulk: true}), code);
  }
  assert.deepEqual(await paid(), []);
});

test('a range is one request and one decision, and its days off aren’t paid', async () => {
  const {schedule, ask, decide, paid, manager} = await leaveTeam(server);
  await schedule(day(18), '09:00-17:00');
  await schedule(day(21), '09:00-13:00');
  await schedule(day(21), '17:00-19:00');
  const asked = await ask({type: 'vacation', from: day(18), to: day(21)});
  const waiting = await ok(manager.get('/timesheets/outstanding', MONTH));
  assert.deepEqual([waiting.leave, waiting.sickDays], [1, 0]);

  const {leave} = await ok(decide(asked.slice(2)));
  assert.deepEqual(
    leave.map(({status, portion}) => `${status} ${portion}`),
    ['approved whole', 'approved none', 'approved none', 'approved whole'],
  );
  assert.deepEqual(await paid(), [
    [day(18), 'vacation', 480],
    [day(21), 'vacation', 360],
  ]);
  await refused(decide(asked), 'already_decided');
});

test('the approver’s hours are paid, and those asked for stay on record', async () => {
  const {ask, decide} = await leaveTeam(server);
  const asked = await ask({from: day(1), to: day(3), minutes: 510});
  const days = [{date: day(2), minutes: 0}];
  const {leave} = await ok(decide(asked, {minutes: 480, days}));
  assert.deepEqual(
    leave.map(each => [each.askedMinutes, each.minutes, each.portion]),
    [
      [510, 480, 'whole'],
      [510, 0, 'none'],
      [510, 480, 'whole'],
    ],
  );
});

test('a shift given away after the request keeps its hours, and one added before the answer counts', async () => {
  const {schedule, ask, decide, paid, manager} = await leaveTeam(server);
  const shift = await schedule(day(17), '09:00-17:00');
  const asked = await ask({from: day(17), to: day(19)});
  await ok(manager.delete(`/shifts/${shift.id}`));
  await schedule(day(18), '09:00-15:00');
  await ok(decide(asked));
  await schedule(day(19), '09:00-15:00');
  assert.deepEqual(await paid(), [
    [day(17), 'sick', 480],
    [day(18), 'sick', 360],
  ]);
});

test('leave never counts toward overtime, and unpaid leave pays nothing', async () => {
  const {enter, add, overtime, paid} = await leaveTeam(server);
  await ok(enter({from: day(0), minutes: 480}));
  await ok(enter({type: 'unpaid', from: day(6), minutes: 480}));
  for (const offset of [1, 2, 3, 4, 5]) await add(day(offset), '09:00-17:00');
  await ok(enter({type: 'sick', from: day(5), minutes: 120}));
  assert.deepEqual(await overtime(), [0, 0, 0, 0, 0]);
  assert.deepEqual(await paid(), [
    [day(0), 'vacation', 480],
    [day(5), 'sick', 120],
  ]);
});

test('work is flagged on a whole day of vacation, but not on a day off, a part day or a holiday', async () => {
  const {enter, punch} = await leaveTeam(server);
  const days = [{date: day(0), minutes: 480}];
  await ok(enter({from: day(0), to: day(1), days}));
  await ok(enter({from: day(2), minutes: 120, partDay: true}));
  await ok(enter({type: 'holiday', from: day(3), minutes: 480}));
  const flags = [];
  for (const offset of [0, 1, 2, 3]) {
    flags.push((await punch(null, times(day(offset), '09:00-11:00'))).flags);
  }
  assert.deepEqual(flags, [['on_leave'], [], [], []]);
});

test('both CSV layouts give leave its own columns, and list no day off', async () => {
  const {enter, add, manager} = await leaveTeam(server);
  await add(day(0), '09:00-12:00');
  await ok(enter({type: 'sick', from: day(0), minutes: 300}));
  const days = [{date: day(1), minutes: 720}];
  await ok(enter({type: 'sick', from: day(1), to: day(2), days}));
  await ok(enter({from: day(3), minutes: 450}));
  await ok(enter({type: 'unpaid', from: day(4), minutes: 480}));
  const read = async (layout, first) =>
    (await csvRows(manager, {...MONTH, layout})).map(row =>
      [first, 'Worked minutes', 'Sick leave minutes', 'Vacation hours'].map(
        name => row[name],
      ),
    );

  assert.deepEqual(await read('totals', 'Sick days'), [
    ['1', '180', '1020', '7.50'],
  ]);
  assert.deepEqual(await read('entries', 'Status'), [
    ['Counted', '180', '0', '0.00'],
    ['Sick leave', '', '300', '0.00'],
    ['Sick day', '', '720', '0.00'],
    ['Vacation', '', '0', '7.50'],
    ['Unpaid leave', '', '0', '0.00'],
  ]);
});

test('someone who is back early has the rest cancelled, which frees those dates', async () => {
  const {enter, punch, read, paid, manager} = await leaveTeam(server);
  const {leave} = await ok(enter({from: day(0), to: day(2), minutes: 480}));
  const back = await punch(null, times(day(1), '09:00-17:00'));
  const cancel = () =>
    manager.post(`/leave/${leave[0].id}/cancel`, {
      from: day(1),
      reason: 'Back',
    });

  const cancelled = (await ok(cancel())).leave;
  assert.deepEqual(
    cancelled.map(each => [each.date, each.status, each.approvedBy]),
    [1, 2].map(offset => [day(offset), 'rejected', manager.id]),
  );
  await refused(cancel(), 'leave_not_approved');
  assert.deepEqual(await paid(), [[day(0), 'vacation', 480]]);
  assert.deepEqual((await read(back)).flags, []);
  await ok(enter({type: 'sick', from: day(2)}));
});
