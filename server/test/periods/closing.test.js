import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, refused} from '../support/index.js';
import {newTeam} from '../timesheets/support.js';
import {
  at,
  byCode,
  day,
  newPayroll,
  periodsFor,
  reason,
  times,
  useServer,
} from './support.js';

const server = useServer();

test('periods close in order, once the rules are confirmed and the period has begun', async () => {
  const {manager} = await newTeam(server);
  const {close, spans} = periodsFor(server, manager);
  assert.deepEqual(await spans(), []);
  await ok(manager.patch('/org', {payEvery: 'two_weeks', payFrom: day(0)}));
  await refused(close(day(0)), 'rules_unconfirmed');
  await ok(manager.patch('/org', {ruleSet: 'us'}));
  await refused(close(day(14)), 'earlier_period_open');
  await refused(manager.get(`/pay-periods/${day(1)}`), 'not_found');
  await ok(close(day(0)));
  await ok(close(day(14)));
  await refused(close(day(28)), 'period_not_begun');
  assert.equal((await ok(manager.get('/org'))).closedThrough, day(27));
});

test('closing is refused if its own figures have changed, and not for later hours', async () => {
  const {add, period, post} = await newPayroll(server);
  const stale = await period(day(0));
  await add(day(0), '09:00-12:00');
  await refused(post(day(0), 'close', stale), 'figures_changed');
  const {version} = await period(day(0));
  await add(day(7), '09:00-12:00');
  assert.equal((await ok(post(day(0), 'close', {version}))).status, 'closed');
});

test('everything doubtful is listed with its id, and needs despiteWarnings', async () => {
  const {manager, employee, site, add, punch, period, close} =
    await newPayroll(server);
  const plan = date =>
    ok(
      manager.post('/shifts', {
        userId: employee.id,
        siteId: site.id,
        start: at(date, '09:00'),
        end: at(date, '12:00'),
      }),
    );
  const flagged = await punch(null, times(day(0), '09:00-12:00'), [
    'face_failed',
  ]);
  const worked = await add(day(1), '09:10-11:00');
  const asked = await ok(
    employee.post('/corrections', {
      entryId: worked.id,
      proposedIn: at(day(1), '09:00'),
      note: 'Early',
    }),
  );
  const leave = await ok(employee.post('/sick-days', {date: day(2)}));
  const taken = await ok(employee.post('/sick-days', {date: day(3)}));
  await ok(manager.patch(`/sick-days/${taken.id}`, {status: 'approved'}));
  const open = await punch(null, times(day(6), '09:00-'));
  const [missed] = await Promise.all([4, 1, 3].map(i => plan(day(i))));

  const listed = async from =>
    (await period(from)).warnings.map(({kind, id, date}) => [kind, id, date]);
  const waiting = [
    ['entry_in_review', flagged.id, day(0)],
    ['open_entry', open.id, day(6)],
    ['pending_correction', asked.id, day(1)],
    ['pending_leave', leave.id, day(2)],
  ];
  assert.deepEqual(await listed(day(0)), [
    ...waiting,
    ['unworked_shift', missed.id, day(4)],
  ]);
  assert.deepEqual(await listed(day(7)), []);
  await refused(close(day(0), {}), 'period_has_warnings');
  assert.equal((await ok(close(day(0)))).warningCount, 5);
  assert.deepEqual(await listed(day(7)), waiting);
});

test('only the last closing can be reopened; it stays on record, and the next shows the difference', async () => {
  const {manager, employee, addPerson, add, close, reopen, period, post} =
    await newPayroll(server);
  const bookkeeper = await addPerson({role: 'bookkeeper', name: 'Bea Lund'});
  await add(day(7), '09:00-12:00');
  await refused(reopen(day(0)), 'period_not_closed');
  await ok(close(day(0)));
  await add(day(0), '09:00-10:00');
  const first = await ok(periodsFor(server, bookkeeper).close(day(7)));
  await add(day(8), '09:00-11:00');

  await refused(reopen(day(0)), 'period_not_latest');
  await refused(post(day(7), 'reopen', {reason: ' '}), 'reason_required');
  const reopened = await ok(reopen(day(7)));
  assert.deepEqual(await ok(reopen(day(7))), reopened);
  assert.equal((await period(day(0))).canReopen, false);
  await refused(reopen(day(0)), 'period_not_latest');

  const {totals, difference, superseded} = await ok(close(day(7)));
  assert.deepEqual(byCode(totals), {regular: 360});
  assert.deepEqual(difference, [
    {userId: employee.id, code: 'regular', jobId: null, minutes: 120},
  ]);
  assert.deepEqual(
    superseded.map(each => [
      each.closedAt,
      each.closedByName,
      each.reopenedByName,
      each.reason,
    ]),
    [[first.closedAt, 'Bea Lund', manager.name, reason]],
  );
  assert.deepEqual((await period(day(14))).totals, []);
});

test('a late copy of a close or a reopening undoes nothing that followed it', async () => {
  const {close, reopen, post} = await newPayroll(server);
  const {version} = await ok(close(day(0)));
  await ok(reopen(day(0)));
  await refused(post(day(0), 'close', {version}), 'figures_changed');
  await ok(close(day(0)));
  await refused(post(day(0), 'reopen', {reason, version}), 'figures_changed');
});

test('the database refuses any change to what a period paid', async () => {
  const {org, employee, add, close, reopen} = await newPayroll(server);
  await add(day(0), '09:00-12:00');
  await ok(close(day(0)));
  await ok(reopen(day(0)));
  await ok(close(day(0)));
  const lines = `where "userId" = '${employee.id}'`;
  const closings = `where "orgId" = '${org.id}'`;
  for (const sql of [
    `update "payLines" set minutes = 1 ${lines}`,
    `delete from "payLines" ${lines}`,
    `insert into "payLines" select * from "payLines" ${lines}`,
    `update payslips set lines = '[]' ${lines}`,
    `update closings set "to" = "to" + 1 ${closings}`,
    `update closings set "closedAt" = null ${closings}`,
    `update closings set "reopenedAt" = now() ${closings} and "reopenedAt" is not null`,
    `delete from closings ${closings}`,
  ]) {
    await assert.rejects(server.sql(sql), /never change/, sql);
  }
});

test('once anyone has a payroll id, those who have hours and none are named', async () => {
  const {manager, employee, addPerson, add, period} = await newPayroll(server);
  const other = await addPerson();
  await add(day(0), '09:00-12:00');
  const giveId = ({id}, payrollId) =>
    ok(manager.patch(`/people/${id}`, {payrollId}));
  const named = async () =>
    (await period(day(0))).warnings.map(({kind, id}) => [kind, id]);

  assert.deepEqual(await named(), []);
  await giveId(other, '001');
  assert.deepEqual(await named(), [['no_payroll_id', employee.id]]);
  await giveId(employee, '002');
  assert.deepEqual(await named(), []);
});
