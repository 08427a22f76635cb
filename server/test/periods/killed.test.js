import assert from 'node:assert/strict';
import {test} from 'node:test';
import {addDays, toInstant} from '@punchwell/rules/calendar';
import pg from 'pg';
import {eventually} from '../../../dev/world/eventually.js';
import {
  VIA_PROXY,
  signUpTeam,
  useDeployment,
} from '../operations/deployment.js';
import {createClient} from '../support/client.js';
import {ok} from '../support/index.js';
import {byCode} from './support.js';

const deployment = useDeployment();

const WAITING = `select from pg_locks where relation = 'payslips'::regclass and not granted
  and database = (select oid from pg_database where datname = current_database())`;

test('a server that is killed inside the closing write has paid nothing, and the close can be sent again', async () => {
  const doomed = await deployment.start();
  const {manager, site} = await signUpTeam(deployment, doomed.url);
  const payFrom = addDays(toInstant(Date.now()), -10);
  const path = `/pay-periods/${payFrom}`;
  await ok(manager.patch('/org', {ruleSet: 'us', payEvery: 'week', payFrom}));
  await ok(
    manager.post(`/people/${manager.id}/entries`, {
      siteId: site.id,
      clockIn: `${payFrom}T09:00:00Z`,
      clockOut: `${payFrom}T12:00:00Z`,
      reason: 'Phone was flat',
    }),
  );
  const before = await ok(manager.get(path));

  // The write stops at this lock, after it has marked its draft as closed.
  const holder = new pg.Client(deployment.env.DATABASE_URL);
  await holder.connect();
  try {
    await holder.query('begin; lock table payslips');
    const closing = assert.rejects(manager.post(`${path}/close`, before));
    await eventually(async () =>
      assert.equal((await deployment.sql(WAITING)).length, 1),
    );
    await doomed.stop('SIGKILL');
    await closing;
  } finally {
    await holder.end();
  }

  const again = createClient(
    (await deployment.start()).url,
    manager.token,
    VIA_PROXY,
  );
  assert.deepEqual(await ok(again.get(path)), before);
  const {totals} = await ok(again.post(`${path}/close`, before));
  assert.deepEqual(byCode(totals), {regular: 180});
  const next = await ok(again.get(`/pay-periods/${addDays(payFrom, 7)}`));
  assert.deepEqual(next.totals, []);
});
