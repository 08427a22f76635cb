import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS, addMs} from '@punchwell/rules/calendar';
import {overlaps, timesProblem} from '@punchwell/rules/entryChecks';
import {seedHistory} from '../../../dev/demo/history.js';
import {seedDemo} from '../../../dev/demo/index.js';
import {LOGINS} from '../../../dev/demo/logins.js';
import {buildWithStandIns} from '../../../dev/server/standIns.js';
import {hoursAfterRules} from '@punchwell/rules/hours/changes';
import {NOW, useServer} from './support.js';

const server = useServer();

async function assertSoundHours({store, clock}, orgId) {
  const org = await store.get('orgs', {id: orgId});
  for (const user of await store.list('users', {orgId})) {
    const entries = await store.list(
      'entries',
      {userId: user.id},
      {orderBy: ['clockIn']},
    );
    assert.deepEqual(hoursAfterRules(org, user, entries, null), []);
    entries.forEach((entry, i) => {
      assert.equal(timesProblem(entry, clock.now()), null);
      assert.ok(i === 0 || !overlaps(entries[i - 1], entry));
    });
  }
}

async function assertLivelyDemo(ctx) {
  const {store} = ctx;
  assert.equal(await seedDemo(ctx), true);
  const [employee, manager, newcomer] = await Promise.all(
    LOGINS.map(({email}) => store.get('users', {email})),
  );
  const open = await store.list('entries', {clockOut: null});
  assert.deepEqual(
    new Set(open.map(({state}) => state)),
    new Set(['open', 'onBreak']),
  );
  assert.ok(employee.enrolledAt && !newcomer.enrolledAt);
  assert.ok(open.every(({userId}) => userId !== employee.id));
  const own = await store.list('entries', {userId: employee.id});
  assert.deepEqual(
    new Set(own.map(({jobId}) => jobId)),
    new Set(employee.jobIds),
  );
  assert.ok(own.some(({overtimeMin}) => overtimeMin > 0));
  assert.ok(open.some(({continuesId}) => continuesId));
  // One has a request about it, and the other shows in Review.
  assert.equal(await store.count('shifts', {attendance: 'missed'}), 2);
  await assertSoundHours(ctx, manager.orgId);
}

test('the demo fills an empty database, and only an empty one', async () => {
  server.clock.set(NOW);
  await assertLivelyDemo(server.ctx);
  assert.equal(await seedDemo(server.ctx), false);
});

test('the demo can be made at any hour, across a new week and a clock change', async () => {
  for (let hours = 0; hours < 56; hours += 7) {
    const {ctx} = buildWithStandIns();
    ctx.clock.set(addMs('2026-03-08T01:10:00.000Z', hours * HOUR_MS));
    await assertLivelyDemo(ctx);
  }
});

test('the demo can be made on any day of the week', async () => {
  for (let days = 0; days < 7; days++) {
    const {ctx} = buildWithStandIns();
    ctx.clock.set(addMs('2027-01-04T05:45:00.000Z', days * 24 * HOUR_MS));
    await assertLivelyDemo(ctx);
  }
});

test('a generated history has five sound shifts a week for each person', async () => {
  server.clock.set('2026-04-27T17:00:00Z');
  const {org} = await seedHistory(server.ctx, {people: 4, days: 21});
  assert.equal(await server.store.count('entries', {orgId: org.id}), 60);
  await assertSoundHours(server.ctx, org.id);
});
