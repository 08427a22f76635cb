import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {at} from '../clock/support.js';
import {AT_DEPOT, createSwitchingCrew} from '../clock/switching.js';
import {ok} from '../support/index.js';
import {startRestorableServer} from './restorable.js';

const server = await startRestorableServer(at('00:00'));
after(() => server.close());

const withReceipt = true;

async function handBack({employee}, answers) {
  for (const {
    receipt: {sealed},
  } of answers)
    await ok(employee.post('/punches/recover', {sealed}));
}

test('in whatever order their receipts come, the parts of a shift return as they were', async () => {
  const orders = fc.sample(fc.shuffledSubarray([0, 1, 2, 3], {minLength: 4}), {
    numRuns: 6,
    seed: 2027,
  });
  const crews = [];
  for (const order of orders)
    crews.push({...(await createSwitchingCrew(server)), order});
  await server.backUp();
  for (const crew of crews) {
    const first = await crew.live('in', '09:00', null, {withReceipt});
    crew.answers = [
      first,
      await crew.live('switch', '11:00', first, {withReceipt}),
      await crew.live('switch', '14:00', first, {withReceipt, ...AT_DEPOT}),
      await crew.live('out', '17:00', first, {withReceipt}),
    ];
  }
  await server.restore();

  for (const {order, answers, ...crew} of crews) {
    await handBack(
      crew,
      order.map(i => answers[i]),
    );
    assert.deepEqual(
      await crew.record(),
      [
        '09:00-11:00 counted 120',
        '11:00-14:00 counted 180',
        '14:00-17:00 counted 180',
      ],
      order.join(),
    );
  }
});

test('a clock-out made since the restore ends the recovered part, whose job the restore has lost', async () => {
  const crew = await createSwitchingCrew(server);
  const {manager, employee, live} = crew;
  const first = await live('in', '09:00');
  await server.backUp();
  const {id: jobId} = await ok(
    manager.post('/jobs', {name: 'Cook', giveTo: [employee.id]}),
  );
  const second = await live('switch', '11:00', first, {jobId, withReceipt});
  await server.restore();
  await live('out', '17:00', first);
  await handBack(crew, [second]);

  assert.deepEqual(await crew.record(), [
    '09:00-11:00 counted 120',
    '11:00-17:00 counted 360',
  ]);
  assert.equal((await crew.entries())[1].jobId, null);
});

test('a break whose start returns after its end and a Switch have arrived is whole', async () => {
  const crew = await createSwitchingCrew(server);
  const {live, queued} = crew;
  const first = await live('in', '09:00');
  await server.backUp();
  const begun = await live('start', '10:00', first, {withReceipt});
  await server.restore();
  await live('end', '10:45', first, queued('10:45'));
  await live('switch', '11:00', first);
  await handBack(crew, [begun]);

  const [{breaks, clockOut, workedMin}] = await crew.entries();
  assert.deepEqual([breaks.length, clockOut, workedMin], [1, at('11:00'), 75]);
});
