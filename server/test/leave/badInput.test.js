import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, refused} from '../support/index.js';
import {day, useServer} from '../timesheets/support.js';
import {leaveTeam} from './support.js';

const server = useServer();

test('leave that overlaps leave is refused whole, and the message names the date', async () => {
  const team = await leaveTeam(server);
  const {ask, postLeave, enter, listLeave, employee} = team;
  const asked = await ask({from: day(3), minutes: 480});
  const range = {type: 'vacation', from: day(1), to: day(5), minutes: 480};
  await refused(enter(range), 'leave_overlap');
  const {message} = await refused(postLeave(range), 'leave_overlap');
  assert.equal(
    message,
    `There is already leave on ${day(3)} for ${employee.name}.`,
  );
  assert.deepEqual(await listLeave(), asked);
});

test('a range may step over other leave, and its approver can’t then pay that date twice', async () => {
  const {ask, enter, decide, paid} = await leaveTeam(server);
  await ok(enter({type: 'holiday', from: day(1), minutes: 480}));
  const days = [{date: day(1), minutes: 0}];
  const asked = await ask({from: day(0), to: day(1), minutes: 300, days});
  await refused(decide(asked, {minutes: 480}), 'leave_overlap');
  await ok(decide(asked));
  assert.deepEqual(await paid(), [
    [day(0), 'sick', 300],
    [day(1), 'holiday', 480],
  ]);
});

test('leave can’t run past 24 hours in a day, alone or with work', async () => {
  const {add, ask, postLeave, decide, listLeave} = await leaveTeam(server);
  const {message} = await refused(
    postLeave({from: day(1), minutes: 1441}),
    'field_too_large',
  );
  assert.match(message, /minutes.*1440/);
  await add(day(1), '06:00-20:00');
  await refused(postLeave({from: day(1), minutes: 601}), 'leave_too_long');

  const asked = await ask({from: day(1), minutes: 600});
  await refused(decide(asked, {minutes: 601}), 'leave_too_long');
  assert.deepEqual(await listLeave(), asked);
});

test('part of a day can’t have all of its shift’s hours', async () => {
  const {schedule, postLeave} = await leaveTeam(server);
  await schedule(day(20), '09:00-17:00');
  await refused(postLeave({from: day(20), partDay: true}), 'leave_not_part');
  await ok(postLeave({from: day(20), partDay: true, minutes: 120}));
});

test('a 48-hour shift gives its date 24 hours', async () => {
  const {manager, employee, site, ask} = await leaveTeam(server);
  const [start, end] = [1, 3].map(offset => `${day(offset)}T15:00:00.000Z`);
  const shift = {userId: employee.id, siteId: site.id, start, end};
  await ok(manager.post('/shifts', shift));
  assert.equal((await ask({from: day(1)}))[0].minutes, 1440);
});

test('an absurd range, a stray date or an unknown type is refused, and saves nothing', async () => {
  const {postLeave, employee} = await leaveTeam(server);
  for (const [fields, code] of [
    [{from: day(3), to: day(1)}, 'range_backwards'],
    [{from: day(0), to: day(184)}, 'range_too_long'],
    [{from: day(0), to: '2999-12-31'}, 'range_too_long'],
    [{from: '2062-04-13'}, 'date_too_far'],
    [{from: day(0), days: [{date: day(1), minutes: 60}]}, 'leave_date_outside'],
    [{from: day(0), type: 'sabbatical'}, 'field_not_allowed'],
  ]) {
    await refused(postLeave(fields), code);
  }
  assert.equal(await server.store.count('leave', {userId: employee.id}), 0);
});
