import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, refused} from '../support/index.js';
import {newTeam} from '../timesheets/support.js';
import {at, byCode, day, newPayroll, periodsFor, useServer} from './support.js';

const server = useServer();

/** A team with no schedule, and 1, 2 and 4 hours in its three weeks. */
async function withHours() {
  const team = await newTeam(server);
  const entries = [
    await team.add(day(0), '09:00-10:00'),
    await team.add(day(7), '09:00-11:00'),
    await team.add(day(14), '09:00-13:00'),
  ];
  const startOn = payFrom =>
    team.manager.patch('/org', {ruleSet: 'us', payEvery: 'week', payFrom});
  return {...team, ...periodsFor(server, team.manager), entries, startOn};
}

test('hours before payFrom are previewed and stored as paid, so that an edit to them is an adjustment', async () => {
  const {manager, entries, edit, startOn, period} = await withHours();
  const {paid, unpaid} = await ok(
    manager.get('/pay-periods/opening', {payFrom: day(7)}),
  );
  assert.deepEqual(
    [paid, unpaid].map(side => byCode(side)),
    [{regular: 60}, {regular: 360}],
  );

  await ok(startOn(day(7)));
  assert.deepEqual(byCode((await period(day(7))).totals), {regular: 120});
  await ok(edit(entries[0], {clockOut: at(day(0), '10:15')}));
  const [{minutes, adjustmentMin}] = (await period(day(7))).totals;
  assert.deepEqual([minutes, adjustmentMin], [135, 15]);
});

test('payFrom can move either way until the first close, and keeps what is owed for earlier dates', async () => {
  const {entries, edit, startOn, period, close, reopen} = await withHours();
  await ok(startOn(day(7)));
  await ok(edit(entries[0], {clockOut: at(day(0), '10:15')}));
  for (const [from, regular] of [
    [14, 255],
    [7, 135],
    [0, 75],
  ]) {
    await ok(startOn(day(from)));
    assert.deepEqual(byCode((await period(day(from))).totals), {regular});
  }
  await ok(close(day(0)));
  await refused(startOn(day(7)), 'pay_from_fixed');
  await ok(startOn(day(0)));

  await ok(reopen(day(0)));
  await ok(startOn(day(7)));
  assert.deepEqual(byCode((await period(day(7))).totals), {regular: 120});
});

test('with a payFrom still to come, the days until then are not paid again', async () => {
  const {add, edit, entries, startOn, period} = await withHours();
  const owed = async () => byCode((await period(day(21))).totals);
  await ok(startOn(day(21)));
  server.clock.set(at(day(21), '01:00'));
  await server.ctx.jobs.run('complete opening balances');
  server.clock.set(at(day(21), '06:00'));
  const night = await add(day(20), '22:00-06:00');
  await ok(edit(entries[0], {clockOut: at(day(0), '10:15')}));
  assert.deepEqual(await owed(), {regular: 15});

  server.clock.set(at(day(22), '01:00'));
  await server.ctx.jobs.run('complete opening balances');
  await ok(edit(night, {clockOut: at(day(21), '06:30')}));
  assert.deepEqual(await owed(), {regular: 45});
});

test('closing the first period completes its opening balance', async () => {
  const {add, edit, startOn, period, close} = await withHours();
  await ok(startOn(day(21)));
  server.clock.set(at(day(21), '12:00'));
  const entry = await add(day(18), '09:00-17:00');
  assert.deepEqual((await ok(close(day(21)))).totals, []);

  await ok(edit(entry, {clockOut: at(day(18), '17:30')}));
  assert.deepEqual(byCode((await period(day(28))).totals), {regular: 30});
});

test('two managers who set payFrom at once leave one opening balance', async () => {
  const {manager, addPerson, period} = await withHours();
  const other = await addPerson({role: 'manager'});
  await Promise.all(
    [manager, other].map(each =>
      ok(each.patch('/org', {payEvery: 'week', payFrom: day(14)})),
    ),
  );
  assert.deepEqual(byCode((await period(day(14))).totals), {regular: 240});
});

test('the opening balance has the figures of the rules that were confirmed with it', async () => {
  const {add, startOn, period} = await withHours();
  assert.equal((await add(day(1), '08:00-18:00')).overtimeMin, 120);
  await ok(startOn(day(7)));
  assert.deepEqual((await period(day(7))).adjustments, []);
});

test('a bad schedule is named, and the rules sent with it aren’t saved', async () => {
  const {manager} = await newTeam(server);
  const send = schedule => manager.patch('/org', {ruleSet: 'us', ...schedule});
  await refused(send({payEvery: 'week'}), 'field_required');
  await refused(send({payFrom: day(0)}), 'field_required');
  await refused(
    send({payEvery: 'week', payFrom: '1999-01-01'}),
    'date_too_far',
  );
  const {rulesConfirmedAt, payEvery} = await ok(manager.get('/org'));
  assert.deepEqual([rulesConfirmedAt, payEvery], [null, null]);
});

test('a new schedule starts after the last closed day, with a short period between', async () => {
  const {manager, close, reopen, spans} = await newPayroll(server, {
    payFrom: '2027-03-15',
  });
  server.clock.set('2027-05-18T12:00:00Z');
  const payEvery = value => ok(manager.patch('/org', {payEvery: value}));
  await ok(close('2027-03-15'));
  await payEvery('month');
  await ok(reopen('2027-03-15'));
  for (const from of ['03-15', '03-22', '04-01'])
    await ok(close(`2027-${from}`));
  await payEvery('week');
  for (const from of ['05-01', '05-03']) await ok(close(`2027-${from}`));
  await payEvery('two_weeks');
  assert.deepEqual(await spans(), [
    ['2027-03-15', '2027-03-21', 'closed'],
    ['2027-03-22', '2027-03-31', 'closed'],
    ['2027-04-01', '2027-04-30', 'closed'],
    ['2027-05-01', '2027-05-02', 'closed'],
    ['2027-05-03', '2027-05-09', 'closed'],
    ['2027-05-10', '2027-05-23', 'open'],
  ]);
});
