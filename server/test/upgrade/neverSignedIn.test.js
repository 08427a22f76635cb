import assert from 'node:assert/strict';
import {test} from 'node:test';
import {query} from '../../../dev/server/database.js';
import {ok, startTestServer} from '../support/index.js';
import {SAVED, createSavedDatabase} from './saved.js';

test('of version 1.0’s people, only those who left no trace have never signed in', async t => {
  const {url, drop} = await createSavedDatabase();
  const {maya} = SAVED.people;
  // Version 1.0 forgot a session at its sign-out.
  await query(url, 'delete from sessions where "userId" <> $1', [maya.id]);
  const server = await startTestServer({databaseUrl: url});
  t.after(() => server.close().finally(drop));
  server.clock.set(SAVED.savedAt);

  const {users} = await ok(server.client(maya.token).get('/people'));
  const waiting = users.filter(({neverSignedIn}) => neverSignedIn);
  const neverGivenToken = users.filter(({id}) =>
    Object.values(SAVED.people).every(each => each.id !== id || !each.token),
  );
  assert.deepEqual(waiting, neverGivenToken);
  assert.equal(waiting[0].invitedAt, waiting[0].createdAt);
});
