import assert from 'node:assert/strict';
import {test} from 'node:test';
import {RECORDS, SYNCED_KINDS} from '@punchwell/rules/records';
import {audienceFor} from '../../events/audience.js';
import {day, newPayroll, useServer} from '../periods/support.js';
import {ok} from '../support/index.js';

const server = useServer();

test('hours confirmed on one phone are announced to the person’s other phones', async t => {
  const {employee} = await newPayroll(server);
  const live = await employee.connect();
  t.after(live.close);
  await ok(employee.post(`/pay-periods/${day(0)}/confirm`, {figures: []}));
  await live.waitFor('records:changed');
});

test('a kind of record that only its owner sees is announced to nobody else', async () => {
  const {org, employee} = await newPayroll(server);
  const audience = await audienceFor(server.store, org.id, [employee.id]);
  for (const kind of SYNCED_KINDS) {
    if (!RECORDS[kind].owner || RECORDS[kind].seenWith) continue;
    const {viewers} = audience.of(kind, employee.id);
    assert.deepEqual(
      viewers.map(({id}) => id),
      [employee.id],
    );
  }
});
