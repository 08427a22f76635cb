import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS} from '@punchwell/rules/calendar';
import {eventually} from '../../../dev/world/eventually.js';
import {createGate} from '../fairness/support.js';
import {ok, refused} from '../support/index.js';
import {
  at,
  byCode,
  day,
  newPayroll,
  periodsFor,
  times,
  useServer,
} from './support.js';

const server = useServer();

/** A first week of 3 hours, whose closing stops once its lines are stored, until `gate` opens. */
async function setUp(t) {
  const team = await newPayroll(server);
  await team.add(day(0), '09:00-12:00');
  const {version} = await team.period(day(0));
  const gate = createGate();
  t.after(gate.open);
  const {append} = server.store;
  t.mock.method(server.store, 'append', (...rows) =>
    append(...rows).then(gate.pass),
  );
  return {
    ...team,
    gate,
    reached: count => eventually(() => assert.equal(gate.arrivals, count)),
    closeAs: person =>
      periodsFor(server, person).post(day(0), 'close', {
        version,
        despiteWarnings: true,
      }),
    stored: () =>
      Promise.all([
        server.store.count('closings', {orgId: team.org.id, from: day(0)}),
        server.store.count('payLines', {userId: team.employee.id}),
        server.store.count('payslips', {userId: team.employee.id}),
      ]),
  };
}

test('of two managers closing at once, one closes and the other is told', async t => {
  const {manager, addPerson, closeAs, gate, reached, stored} = await setUp(t);
  const closing = [manager, await addPerson({role: 'manager'})].map(closeAs);
  await reached(2);
  gate.open();
  const answers = await Promise.all(closing);
  assert.deepEqual(answers.map(({body}) => body.code ?? body.status).sort(), [
    'closed',
    'period_closed',
  ]);
  assert.deepEqual(await stored(), [1, 1, 1]);
});

test('a punch doesn’t wait for a close, and is paid by the next period', async t => {
  const {manager, punch, closeAs, gate, reached, period} = await setUp(t);
  const running = await punch(null, times(day(6), '22:00-'));
  const closing = closeAs(manager);
  await reached(1);
  await punch(running, {clockOut: at(day(6), '23:00')});
  gate.open();
  assert.deepEqual(byCode((await ok(closing)).totals), {regular: 180});
  assert.deepEqual(byCode((await period(day(7))).totals), {regular: 60});
});

test('a close whose answer was lost can be sent again, also after the hours have moved on', async t => {
  const {manager, add, closeAs, gate, stored} = await setUp(t);
  gate.open();
  const first = await ok(closeAs(manager));
  await add(day(1), '09:00-12:00');
  assert.deepEqual(await ok(closeAs(manager)), first);
  assert.deepEqual(await stored(), [1, 1, 1]);
});

test('a close is refused whole if the schedule changes under it', async t => {
  const {manager, closeAs, gate, reached, stored} = await setUp(t);
  const closing = closeAs(manager);
  await reached(1);
  await ok(manager.patch('/org', {payEvery: 'two_weeks'}));
  gate.open();
  await refused(closing, 'figures_changed');
  assert.deepEqual(await stored(), [0, 0, 0]);
});

test('a draft that is left behind pays nothing, and is swept up', async t => {
  const {manager, closeAs, gate, period, stored} = await setUp(t);
  gate.open();
  const before = await period(day(0));
  // It gets as far as the last statement before the commit, and never cleans up.
  const {transaction} = server.store;
  const die = () =>
    Promise.reject(Object.assign(new Error('Killed'), {statusCode: 400}));
  const faults = [
    t.mock.method(server.store, 'transaction', work =>
      transaction(tx => work(tx).then(die)),
    ),
    t.mock.method(server.store, 'remove', die),
  ];
  assert.notEqual((await closeAs(manager)).status, 200);
  faults.forEach(({mock}) => mock.restore());
  assert.deepEqual(await stored(), [1, 1, 0]);
  assert.deepEqual(await period(day(0)), before);

  assert.deepEqual((await ok(closeAs(manager))).totals, before.totals);
  server.clock.advance(2 * HOUR_MS);
  await server.ctx.jobs.run('remove draft closings');
  assert.deepEqual(await stored(), [1, 1, 1]);
  assert.deepEqual((await period(day(7))).totals, []);
});
