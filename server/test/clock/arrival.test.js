import assert from 'node:assert/strict';
import {mock, test} from 'node:test';
import {eventually} from '../../../dev/world/eventually.js';
import {takePunch} from '../../features/clock/takePunch.js';
import {ok, useTestServer} from '../support/index.js';
import {ON_SITE, at, createCrew, punch, selfie} from './support.js';

const server = useTestServer();

/** Makes a request wait behind another write of the organisation until `time`. */
async function heldUntil(time, {org}, send) {
  let answer;
  await server.ctx.write(org.id, async () => {
    const {mock: writes} = mock.method(server.ctx, 'write');
    answer = ok(send());
    await eventually(() => assert.equal(writes.callCount(), 1));
    writes.restore();
    server.clock.set(at(time));
  });
  return answer;
}

test('a live punch takes the time at which it arrived, however long it then waits', async () => {
  const crew = await createCrew(server);
  const send = (kind, fields) => () => punch(crew.employee, kind, fields);
  await ok(selfie(crew.employee, undefined, {clientId: 'in'}));

  await heldUntil('09:20', crew, send('in', {clientId: 'in'}));
  const entry = await heldUntil(
    '09:45',
    crew,
    send('out', {entry: 'in', ...ON_SITE}),
  );
  assert.deepEqual(
    [entry.clockIn, entry.clockOut, entry.flags],
    [at('09:00'), at('09:20'), []],
  );
});

test('the wait doesn’t make a queued punch’s clock look wrong', async () => {
  const crew = await createCrew(server, {employee: {faceCheck: false}});
  const entry = await heldUntil('09:20', crew, () =>
    punch(crew.employee, 'in', crew.queued('08:55')),
  );
  assert.deepEqual([entry.clockIn, entry.flags], [at('08:55'), []]);
});

test('a punch belongs to the person who made it, and its log names who sent it', async () => {
  const crew = await createCrew(server, {employee: {faceCheck: false}});
  const {employee, manager, org} = crew;
  const arrivedAt = at('09:00');
  const names = {clientId: 'in', entryName: 'in'};
  const {entry} = await takePunch(
    server.ctx,
    {id: manager.id, orgId: org.id},
    {
      userId: employee.id,
      punch: {
        kind: 'clock_in',
        ...names,
        queued: false,
        at: arrivedAt,
        fix: ON_SITE,
      },
      arrivedAt,
    },
  );
  const [{userId, sentBy}] = await crew.punches();
  assert.deepEqual(
    [entry.userId, userId, sentBy],
    [employee.id, employee.id, manager.id],
  );
});
