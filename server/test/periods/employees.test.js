import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, refused} from '../support/index.js';
import {at, byCode, day, newPayroll, useServer} from './support.js';

const server = useServer();

const figuresOf = minutes => [{date: day(0), code: 'regular', minutes}];

async function setUp() {
  const team = await newPayroll(server);
  return {
    ...team,
    entry: await team.add(day(0), '09:00-12:00'),
    confirm: (minutes, note) =>
      team.employee.post(`/pay-periods/${day(0)}/confirm`, {
        figures: figuresOf(minutes),
        note,
      }),
    answers: async () =>
      (await team.period(day(0))).confirmations.map(({status, note}) => [
        status,
        note,
      ]),
  };
}

const synced = async person => (await ok(person.get('/sync'))).changes;

test('a confirmation keeps the figures that were seen, and lapses for as long as they differ', async () => {
  const {employee, entry, edit, confirm, answers} = await setUp();
  await refused(
    employee.post(`/pay-periods/${day(14)}/confirm`, {figures: []}),
    'period_not_ended',
  );
  await refused(confirm(179), 'figures_changed');
  const saved = await ok(confirm(180));
  assert.deepEqual(saved.figures, figuresOf(180));
  assert.deepEqual(await ok(confirm(180)), saved);
  assert.deepEqual(await answers(), [['confirmed', '']]);

  await ok(edit(entry, {clockOut: at(day(0), '11:00')}));
  assert.deepEqual(await answers(), [['lapsed', '']]);
  await ok(edit(entry, {clockOut: entry.clockOut}));
  assert.deepEqual(await answers(), [['confirmed', '']]);
});

test('saying what is wrong holds up no pay, and every answer stays on record', async () => {
  const {employee, entry, edit, confirm, answers, close} = await setUp();
  await ok(confirm(180, 'I left at one'));
  await ok(close(day(0), {}));
  assert.deepEqual(await answers(), [['disputed', 'I left at one']]);

  await ok(edit(entry, {clockOut: at(day(0), '13:00')}));
  await ok(confirm(240));
  assert.deepEqual(await answers(), [['confirmed', '']]);
  assert.deepEqual(
    (await synced(employee)).confirmations.map(({status}) => status),
    ['disputed', 'confirmed'],
  );
});

test('a phone gets its owner’s closed periods with their adjustments, and nobody else’s', async () => {
  const {manager, employee, entry, add, edit, confirm, close, reopen} =
    await setUp();
  await ok(confirm(180));
  await ok(close(day(0)));
  await ok(edit(entry, {clockOut: at(day(0), '11:30')}));
  await add(day(7), '09:00-10:00');
  await ok(close(day(7)));

  const {orgs, payslips} = await synced(employee);
  assert.equal(orgs[0].closedThrough, day(13));
  assert.deepEqual(
    payslips.map(({lines}) => lines.map(line => [line.date, line.minutes])),
    [
      [[day(0), 180]],
      [
        [day(0), -30],
        [day(7), 60],
      ],
    ],
  );
  const managers = await synced(manager);
  assert.deepEqual([managers.payslips, managers.confirmations], [[], []]);

  const {cursor: since} = await ok(employee.get('/sync'));
  await ok(reopen(day(7)));
  const {changes} = await ok(employee.get('/sync', {since}));
  assert.equal(changes.orgs[0].closedThrough, day(6));
  assert.deepEqual(
    changes.payslips.map(({from, reopenedAt}) => [from, reopenedAt]),
    [[day(7), server.clock.now()]],
  );
});

test('a leaver’s copy has what they were paid and said, and erasure takes their words and no figure', async () => {
  const {employee, confirm, close, post, period, answers} = await setUp();
  await ok(confirm(180, 'I left at one'));
  await ok(close(day(0)));
  await ok(post(day(0), 'reopen', {reason: 'Sam Rivera asked'}));
  await ok(close(day(0)));

  const copy = await ok(employee.get('/me/export'));
  assert.deepEqual(
    [copy.payLines.length, copy.payslips.length, copy.confirmations[0].note],
    [2, 2, 'I left at one'],
  );

  await ok(employee.delete('/me'));
  const {totals, superseded} = await period(day(0));
  assert.deepEqual(byCode(totals), {regular: 180});
  assert.doesNotMatch(superseded[0].reason, /Sam|Rivera/);
  assert.deepEqual(await answers(), [['disputed', '']]);
});

test('an organisation that is removed takes its closings and their files with it', async () => {
  const {manager, employee, entry, close} = await setUp();
  await ok(close(day(0)));
  await ok(employee.delete('/me'));
  await ok(manager.delete('/me'));
  await server.ctx.jobs.idle();
  assert.deepEqual(await server.store.payLinesOf([entry.id]), []);
  assert.deepEqual(await server.files.list(`closings/${manager.orgId}`), []);
});
