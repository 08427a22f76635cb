import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, refused} from '../support/index.js';
import {day, useServer} from '../timesheets/support.js';
import {MONTH, leaveTeam} from './support.js';

const server = useServer();

const byPerson = (days, field) =>
  Object.fromEntries(days.map(each => [each.userId, each[field]]));

test('a holiday for several people is approved with each one’s hours, but a manager’s own waits for another', async () => {
  const team = await leaveTeam(server);
  const {manager, employee, addPerson, schedule, enter} = team;
  const second = await addPerson({role: 'manager'});
  await schedule(day(18), '09:00-17:00');
  await schedule(day(18), '09:00-13:00', second);
  await schedule(day(18), '09:00-10:00', manager);
  const userIds = [employee.id, second.id, manager.id, employee.id];
  const {leave} = await ok(enter({type: 'holiday', from: day(18), userIds}));

  assert.equal(leave.length, 3);
  assert.deepEqual(byPerson(leave, 'minutes'), {
    [employee.id]: 480,
    [second.id]: 240,
    [manager.id]: 60,
  });
  assert.deepEqual(byPerson(leave, 'status'), {
    [employee.id]: 'approved',
    [second.id]: 'approved',
    [manager.id]: 'pending',
  });

  const {id} = leave.find(({userId}) => userId === employee.id);
  await ok(manager.post(`/leave/${id}/cancel`, {reason: 'Needed in'}));
  assert.deepEqual(await team.paid(), [[day(18), 'holiday', 240]]);
});

test('a holiday on the wrong date is cancelled for everyone whom the caller looks after', async () => {
  const {manager, employee, addPerson, enter, paid} = await leaveTeam(server);
  const supervisor = await addPerson({role: 'supervisor'});
  const others = [await addPerson(), await addPerson({siteIds: []})];
  const userIds = [employee, ...others, supervisor].map(({id}) => id);
  const {leave} = await ok(
    enter({type: 'holiday', from: day(18), minutes: 480, userIds}),
  );
  const path = `/leave/${byPerson(leave, 'id')[employee.id]}/cancel`;
  const cancelledBy = async by =>
    (await ok(by.post(path, {reason: 'Wrong date', forEveryone: true}))).leave
      .map(({userId}) => userId)
      .sort();

  assert.deepEqual(await cancelledBy(supervisor), userIds.slice(0, 2).sort());
  assert.deepEqual(await cancelledBy(manager), userIds.slice(2).sort());
  assert.deepEqual(await paid(), []);
});

test('one person who is out of reach, has left or has leave stops the entry for all', async () => {
  const team = await leaveTeam(server);
  const {manager, employee, addPerson, enter, listLeave} = team;
  const supervisor = await addPerson({role: 'supervisor'});
  const elsewhere = await addPerson({siteIds: []});
  const withAlso = ({id}) => ({from: day(20), userIds: [employee.id, id]});

  await refused(enter(withAlso(elsewhere), supervisor), 'not_found');
  await refused(enter({from: day(20)}, employee), 'managers_only');
  await ok(manager.patch(`/people/${elsewhere.id}`, {active: false}));
  await refused(enter(withAlso(elsewhere)), 'leave_person_inactive');
  assert.deepEqual(await listLeave(), []);

  await ok(enter({from: day(20)}, supervisor));
  await refused(enter(withAlso(supervisor)), 'leave_overlap');
  await ok(enter({from: day(2), userIds: [elsewhere.id]}));
  assert.equal((await listLeave()).length, 2);
});

test('a form sent three times is saved once, and replaces its first try if it has changed', async () => {
  const {postLeave, enter, listLeave, paid} = await leaveTeam(server);
  for (const [send, first] of [
    [postLeave, 0],
    [enter, 7],
  ]) {
    const form = {from: day(first), minutes: 480, clientId: 'form-1'};
    const [saved, ...retries] = await Promise.all(
      [form, form, form].map(each => ok(send(each))),
    );
    assert.deepEqual(retries, [saved, saved]);
    await ok(send({...form, minutes: 300}));
  }
  assert.deepEqual(
    (await listLeave()).map(each => `${each.status} ${each.minutes}`).sort(),
    ['approved 300', 'pending 300', 'rejected 480', 'withdrawn 480'],
  );
  assert.deepEqual(await paid(), [[day(7), 'vacation', 300]]);
});

test('of two phones that ask at once, and of an approval and a withdrawal at once, one wins whole', async () => {
  const {postLeave, decide, listLeave, employee} = await leaveTeam(server);
  const statusesOf = async calls =>
    (await Promise.all(calls)).map(({status}) => status).sort();
  const range = {from: day(17), to: day(19), minutes: 480};
  const asking = [postLeave(range), postLeave(range)];
  assert.deepEqual(await statusesOf(asking), [201, 409]);

  const asked = await listLeave();
  const withdrawing = employee.post(`/leave/${asked[1].id}/withdraw`);
  assert.deepEqual(await statusesOf([decide(asked), withdrawing]), [200, 409]);
  const statuses = (await listLeave()).map(({status}) => status);
  assert.deepEqual(statuses, Array(3).fill(statuses[0]));
});

test('a bookkeeper sees the hours of leave and none of its words, which go with the account', async () => {
  const {ask, decide, listLeave, addPerson, employee} = await leaveTeam(server);
  const bookkeeper = await addPerson({role: 'bookkeeper'});
  const range = {from: day(1), to: day(2), minutes: 480};
  await ok(decide(await ask({...range, note: 'Flu'}), {reason: 'Rest up'}));
  const seenBy = async person =>
    (await listLeave(person)).map(each => [
      each.minutes,
      each.note,
      each.reason,
    ]);

  assert.deepEqual(await seenBy(), Array(2).fill([480, 'Flu', 'Rest up']));
  assert.deepEqual(await seenBy(bookkeeper), Array(2).fill([480, null, null]));
  await ok(employee.delete('/me'));
  assert.deepEqual(await seenBy(), Array(2).fill([480, '', null]));
});

test('a vacation months ahead is approved in bulk, but not leave that lacks hours or a holiday that was worked', async () => {
  const {ask, decide, add} = await leaveTeam(server);
  const inBulk = async fields => decide(await ask(fields), {bulk: true});
  const warningsOf = async fields =>
    (await refused(inBulk(fields), 'decide_singly')).details.warnings;
  await ok(inBulk({type: 'vacation', from: day(200), minutes: 480}));
  await ok(inBulk({type: 'unpaid', from: day(20)}));
  assert.deepEqual(await warningsOf({type: 'vacation', from: day(21)}), [
    'no_hours',
  ]);
  const days = [{date: day(22), minutes: 480}];
  assert.deepEqual(await warningsOf({from: day(22), to: day(29), days}), [
    'unpaid_week',
  ]);
  await add(day(1), '09:00-17:00');
  const holiday = {type: 'holiday', from: day(1), minutes: 480};
  assert.deepEqual(await warningsOf(holiday), ['also_worked']);
});

test('a pay period pays approved leave, and warns of any that falls after its person left', async () => {
  const {manager, employee, enter} = await leaveTeam(server);
  await ok(manager.patch('/org', {payEvery: 'week', payFrom: day(14)}));
  await ok(enter({from: day(16), to: day(17), minutes: 480}));
  await ok(employee.delete('/me'));

  const {totals, warnings} = await ok(manager.get(`/pay-periods/${day(14)}`));
  assert.deepEqual(
    totals.map(({code, minutes}) => [code, minutes]),
    [['vacation', 960]],
  );
  assert.deepEqual(
    warnings.map(({kind, date}) => [kind, date]),
    [['leave_after_leaving', day(17)]],
  );
});

test('the sick-day routes and /sync show whole days of sick leave, which get their scheduled hours', async () => {
  const team = await leaveTeam(server);
  const {manager, employee, schedule, ask, paid} = team;
  await schedule(day(1), '19:00-07:00');
  const {id} = await ok(employee.post('/sick-days', {date: day(1)}));
  const [first] = await ask({from: day(2), to: day(3), minutes: 60});
  const [vacation] = await ask({type: 'vacation', from: day(4)});
  await ask({from: day(5), minutes: 60, partDay: true});
  const approve = each =>
    manager.patch(`/sick-days/${each}`, {status: 'approved'});
  await ok(approve(id));
  await ok(approve(first.id));
  await refused(approve(vacation.id), 'not_found');

  const listed = await ok(employee.get('/sick-days', MONTH));
  const {changes} = await ok(employee.get('/sync'));
  assert.deepEqual(changes.sickDays, listed.sickDays);
  assert.deepEqual(
    listed.sickDays.map(({date, status}) => [date, status]),
    [
      [day(1), 'approved'],
      [day(2), 'approved'],
      [day(3), 'pending'],
    ],
  );
  assert.deepEqual(await paid(), [
    [day(1), 'sick', 720],
    [day(2), 'sick', 60],
  ]);
});
