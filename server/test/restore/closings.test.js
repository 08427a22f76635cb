import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MINUTE_MS} from '@punchwell/rules/calendar';
import {holderOf} from '../../record/receipts.js';
import {punch} from '../clock/support.js';
import {at, byCode, day, newPayroll, periodsFor} from '../periods/support.js';
import {findTraces, readServer} from '../privacy/residue.js';
import {newEmail, ok} from '../support/index.js';
import {createPhone} from '../support/phone.js';
import {NOW, newTeam} from '../timesheets/support.js';
import {startRestorableServer} from './restorable.js';

const server = await startRestorableServer(NOW);
after(() => server.close());

const figuresOf = ({status, version, closedAt, totals}) => ({
  status,
  version,
  closedAt,
  totals,
});

test('periods closed or reopened after the backup stay so, and hours that it lost are named', async () => {
  const {manager, employee, add, close, reopen, period} =
    await newPayroll(server);
  await add(day(0), '09:00-12:00');
  await add(day(7), '09:00-11:00');
  await ok(close(day(0)));
  await server.backUp();

  await ok(reopen(day(0)));
  await add(day(1), '09:00-10:00');
  const closed = [await ok(close(day(0))), await ok(close(day(7)))];
  await ok(close(day(14)));
  await ok(reopen(day(14)));

  for (const start of [server.restore, server.restart, server.restore]) {
    await start();
    for (const each of closed) {
      assert.deepEqual(figuresOf(await period(each.from)), figuresOf(each));
    }
    const {status, superseded, adjustments} = await period(day(14));
    assert.deepEqual([status, superseded.length], ['open', 1]);
    assert.deepEqual(
      adjustments.map(({date, hours, causes}) => [
        date,
        byCode(hours),
        causes[0].cause,
      ]),
      [[day(1), {regular: -60}, 'restore']],
    );
  }

  assert.deepEqual(
    (await period(day(14))).warnings.map(({kind, date}) => [kind, date]),
    [['lost_in_restore', day(1)]],
  );
  await add(day(1), '09:00-10:00');
  const holiday = {type: 'holiday', from: day(2), minutes: 240};
  await ok(manager.post('/leave', {...holiday, userIds: [employee.id]}));
  const {totals, warningCount} = await ok(close(day(14)));
  assert.deepEqual([byCode(totals), warningCount], [{holiday: 240}, 0]);
});

test('so does the first period, when the backup had no schedule yet', async () => {
  const {manager, add} = await newTeam(server);
  const {close, period} = periodsFor(server, manager);
  await add(day(0), '09:00-12:00');
  await add(day(7), '09:00-11:00');
  await server.backUp();
  await ok(
    manager.patch('/org', {ruleSet: 'us', payEvery: 'week', payFrom: day(7)}),
  );
  const closed = await ok(close(day(7)));

  await server.restore();
  assert.deepEqual(figuresOf(await period(day(7))), figuresOf(closed));
  assert.deepEqual((await period(day(14))).totals, []);
});

/** Punches 09:00 to 12:00 on `day(0)`, and gives the last receipt. */
async function workMorning(person) {
  const [clockIn, clockOut] = ['09:00', '12:00'].map(time => at(day(0), time));
  server.clock.set(clockIn);
  const {id: entry} = await ok(punch(person, 'in'));
  server.clock.set(clockOut);
  const {receipt} = await ok(punch(person, 'out', {entry, withReceipt: true}));
  server.clock.set(NOW);
  return {sealed: receipt.sealed};
}

test('hours paid under a job and a site that the restore has lost are no adjustment', async () => {
  const {manager, employee, addSite, close, period} = await newPayroll(server);
  await server.backUp();
  await ok(manager.post('/jobs', {name: 'Cook', giveTo: [employee.id]}));
  const changes = {faceCheck: false, siteIds: [(await addSite()).id]};
  await ok(manager.patch(`/people/${employee.id}`, changes));
  const receipt = await workMorning(employee);
  assert.ok((await ok(close(day(0)))).totals[0].jobId);

  await server.restore();
  await ok(employee.post('/punches/recover', receipt));
  const {totals, adjustments} = await period(day(7));
  assert.deepEqual([totals, adjustments], [[], []]);
});

for (const closedMeanwhile of [0, 1]) {
  test(`someone whom the restore has lost isn’t paid again, ${closedMeanwhile} periods later`, async () => {
    const {manager, addPerson, close, period} = await newPayroll(server);
    await server.backUp();
    const lost = await addPerson({faceCheck: false});
    const receipt = await workMorning(lost);
    await ok(close(day(0)));

    await server.restore();
    for (const from of [day(0), day(7)])
      assert.deepEqual((await period(from)).totals, []);
    if (closedMeanwhile) await ok(close(day(7)));
    const {name, email} = lost;
    const addedAgain = await server.signIn(
      await ok(manager.post('/people', {name, email, siteIds: []})),
    );
    await ok(addedAgain.post('/punches/recover', receipt));

    assert.deepEqual((await period(day(7 + 7 * closedMeanwhile))).totals, []);
    assert.deepEqual(
      (await period(day(0))).totals.map(({userId, minutes}) => [
        userId,
        minutes,
      ]),
      [[addedAgain.id, 180]],
    );
  });
}

/** Enters three hours on `day(0)`, and four of holiday on `day(1)`. */
async function enterHours({manager, add}, {id}) {
  await add(day(0), '09:00-12:00', {id});
  const holiday = {type: 'holiday', from: day(1), minutes: 240};
  await ok(manager.post('/leave', {...holiday, userIds: [id]}));
}

const ENTERED = {regular: 180, holiday: 240};
const onBothDays = kind => [day(0), day(1)].map(date => [kind, date]);
const owedIn = ({totals, warnings}) => [
  byCode(totals),
  warnings.map(({kind, date}) => [kind, date]),
];
const addAt = (manager, email) =>
  ok(manager.post('/people', {name: 'Ana Roig', email, siteIds: []}));

/** A restored team whose first period paid `lost`, who was added after the backup. */
async function losePaidPerson(email = newEmail()) {
  const team = await newPayroll(server);
  await server.backUp();
  const lost = await addAt(team.manager, email);
  await enterHours(team, lost);
  await ok(team.close(day(0)));
  await server.restore();
  return {...team, lost, enter: person => enterHours(team, person)};
}

for (const closedMeanwhile of [0, 1]) {
  test(`nor are hours and leave that are entered again for them, ${closedMeanwhile} periods later`, async () => {
    const {manager, lost, enter, close, period} = await losePaidPerson();
    if (closedMeanwhile) await ok(close(day(7)));
    const next = 7 + 7 * closedMeanwhile;
    const heir = await addAt(manager, lost.email);
    assert.deepEqual(
      owedIn(await period(day(next)))[1],
      onBothDays('lost_in_restore'),
    );

    await enter(heir);
    assert.deepEqual(owedIn(await period(day(next))), [{}, []]);
    const more = {type: 'holiday', from: day(2), minutes: 60};
    await ok(manager.post('/leave', {...more, userIds: [heir.id]}));
    assert.deepEqual(owedIn(await ok(close(day(next)))), [{holiday: 60}, []]);
    assert.deepEqual(owedIn(await period(day(next + 7))), [{}, []]);

    const phone = createPhone(await server.signIn(heir));
    await phone.sync();
    const payslip = phone.rows('payslips').find(({from}) => from === day(0));
    assert.deepEqual(byCode(payslip.lines), ENTERED);
  });
}

test('a period that paid someone with no address stays closed, and they are known again by name', async () => {
  const {manager, enter, period} = await losePaidPerson(null);
  assert.equal((await period(day(0))).status, 'closed');
  await enter(await addAt(manager, null));
  assert.deepEqual(owedIn(await period(day(7))), [{}, []]);
});

test('so are they once a misspelt name is put right', async () => {
  const {manager, enter, period} = await losePaidPerson(null);
  const misspelt = {name: 'Anna Roig', siteIds: []};
  const added = await ok(manager.post('/people', misspelt));
  await enter(added);
  assert.deepEqual(owedIn(await period(day(7)))[0], ENTERED);
  await ok(manager.patch(`/people/${added.id}`, {name: 'Ana Roig'}));
  assert.deepEqual(owedIn(await period(day(7))), [{}, []]);
});

test('at another address their hours are owed and doubted, until it is put right', async () => {
  const {manager, lost, enter, add, period} = await losePaidPerson();
  const added = await addAt(manager, newEmail());
  await enter(added);
  assert.deepEqual(owedIn(await period(day(7))), [
    ENTERED,
    onBothDays('maybe_paid'),
  ]);

  await add(day(0), '09:00-10:00');
  assert.equal((await period(day(7))).warnings.length, 2);
  await ok(manager.patch(`/people/${added.id}`, {email: lost.email}));
  assert.deepEqual(owedIn(await period(day(7))), [{regular: 60}, []]);
});

test('deleting their new account removes the hash that they were known by, and owes nothing', async () => {
  const {manager, lost, enter, close, period} = await losePaidPerson();
  const heir = await addAt(manager, lost.email);
  await enter(heir);
  await ok(close(day(7)));
  const stored = await server.store.get('users', {id: heir.id});
  const found = async () =>
    findTraces(await readServer(server.ctx), {
      hash: holderOf(server.ctx, stored),
    });
  assert.deepEqual(await found(), {hash: ['closings/']});

  await ok((await server.signIn(heir)).delete('/me'));
  await server.ctx.jobs.idle();
  assert.deepEqual(await found(), {});
  assert.deepEqual(owedIn(await period(day(14))), [{}, []]);
});

const startOn = ({manager}, payFrom) => {
  server.clock.advance(MINUTE_MS);
  return ok(
    manager.patch('/org', {ruleSet: 'standard', payEvery: 'week', payFrom}),
  );
};

/** A team that was backed up before it had any hours or pay periods. */
async function backedUpTeam() {
  const team = await newTeam(server);
  await ok(
    team.manager.patch(`/people/${team.employee.id}`, {faceCheck: false}),
  );
  await server.backUp();
  return {...team, ...periodsFor(server, team.manager)};
}

for (const closed of [0, 1]) {
  test(`lost hours from before a payFrom set after the backup stay paid, with ${closed} periods closed`, async () => {
    const team = await backedUpTeam();
    const {employee, add, close, period} = team;
    const receipt = await workMorning(employee);
    await add(day(1), '09:00-11:00');
    await startOn(team, day(14));
    await startOn(team, day(7));
    if (closed) await ok(close(day(7)));

    await server.restore();
    await server.restart();
    await startOn(team, day(7));
    const next = day(7 + 7 * closed);
    const [, doubts] = owedIn(await period(next));
    await ok(employee.post('/punches/recover', receipt));
    await add(day(1), '09:00-11:00');
    await add(day(2), '09:00-10:00');
    assert.deepEqual(owedIn(await period(next)), [{regular: 60}, []]);
    assert.deepEqual(doubts, onBothDays('lost_in_restore'));
  });
}

test('payFrom can still be moved either way over the hours of someone whom the restore lost', async () => {
  const team = await backedUpTeam();
  const {manager, period} = team;
  const lost = await addAt(manager, newEmail());
  await enterHours(team, lost);
  await startOn(team, day(7));

  await server.restore();
  await startOn(team, day(14));
  await enterHours(team, await addAt(manager, lost.email));
  assert.deepEqual(owedIn(await period(day(14))), [{}, []]);
  const sides = await ok(
    manager.get('/pay-periods/opening', {payFrom: day(7)}),
  );
  assert.deepEqual([byCode(sides.paid), sides.carried], [ENTERED, []]);
  await startOn(team, day(0));
  assert.deepEqual(owedIn(await period(day(0))), [ENTERED, []]);
});
