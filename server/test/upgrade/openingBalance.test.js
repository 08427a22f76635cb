import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {byCode, periodsFor} from '../periods/support.js';
import {ok} from '../support/index.js';
import {SAVED, startUpgradedServer} from './saved.js';

let server;
before(async () => (server = await startUpgradedServer()));
after(() => server?.close());

// Since its export of 25 April to 2 May, version 1.0 listed 30 minutes of Sam's overtime as unpaid.
// An hour of Tom's was marked as paid, and a change to Lena's was in the file that replaced the first.
test('what version 1.0 listed as unpaid, or would have, stays out of the opening balance and is paid once', async () => {
  const maya = server.as('maya');
  const {period, close} = periodsFor(server, maya);
  const payFrom = '2027-05-09';
  const missed = {
    siteId: SAVED.sites.riverside,
    clockIn: '2027-04-28T15:00:00.000Z',
    clockOut: '2027-04-28T17:00:00.000Z',
    reason: 'Missed shift',
  };
  await ok(maya.post(`/people/${SAVED.people.noor.id}/entries`, missed));
  const {carried} = await ok(maya.get('/pay-periods/opening', {payFrom}));
  assert.deepEqual(byCode(carried), {regular: 120, overtime: 30});

  await ok(maya.patch('/org', {ruleSet: 'us', payEvery: 'week', payFrom}));
  const {adjustments} = await ok(close(payFrom));
  assert.deepEqual(
    adjustments.map(({userId, date, hours}) => [userId, date, byCode(hours)]),
    [
      [SAVED.people.sam.id, '2027-04-26', {overtime: 30}],
      [SAVED.people.noor.id, '2027-04-28', {regular: 120}],
    ],
  );
  assert.equal(adjustments[0].causes[0].at, '2027-05-03T12:30:00.000Z');
  assert.deepEqual((await period('2027-05-16')).adjustments, []);
});
