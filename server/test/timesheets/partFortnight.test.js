import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok} from '../support/index.js';
import {at, day, newTeam, sum, useServer} from './support.js';

const server = useServer();

/** Six days of 8 hours in the third week, seen on its Sunday. */
async function longWeek(rules) {
  const team = await newTeam(server);
  await ok(team.manager.patch('/org', rules));
  server.clock.set(at(day(20), '12:00'));
  for (let i = 14; i < 20; i += 1) await team.add(day(i), '09:00-17:00');
  const week = {from: day(14), to: day(20)};
  return {
    ...team,
    path: `/people/${team.employee.id}`,
    overtimeMin: async () => sum(await team.list(week), 'overtimeMin'),
  };
}

test('joining 8 and 80 in a fortnight’s second week keeps that week’s 40 hours', async () => {
  const {manager, add, path, overtimeMin} = await longWeek({
    ruleSet: 'us',
    fortnightFrom: day(7),
  });
  await add(day(7), '09:00-17:00');
  const join = fromWeek =>
    ok(
      manager.put(`${path}/rules`, {
        ruleSet: 'us-8-80',
        fromWeek,
        reason: 'Agreed',
      }),
    );
  await join(day(14));
  assert.equal(await overtimeMin(), 480);
  await join(day(7));
  assert.equal(await overtimeMin(), 0);
});

test('a change from next week that cuts a fortnight short gives this week its 40 hours, until it is undone', async () => {
  const {manager, path, overtimeMin} = await longWeek({
    ruleSet: 'us-8-80',
    fortnightFrom: day(14),
  });
  for (const [send, route, change, undo] of [
    [manager.patch, '/org', {ruleSet: 'us'}, {ruleSet: 'us-8-80'}],
    [manager.patch, '/org', {fortnightFrom: day(21)}, {fortnightFrom: day(0)}],
    [manager.put, `${path}/rules`, {ruleSet: 'us'}, {ruleSet: null}],
    [manager.patch, path, {ruleSet: 'us'}, {ruleSet: null}],
  ]) {
    await ok(send(route, change));
    assert.equal(await overtimeMin(), 480, route);
    await ok(send(route, undo));
    assert.equal(await overtimeMin(), 0, route);
  }
});
