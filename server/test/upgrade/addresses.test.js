import assert from 'node:assert/strict';
import {test} from 'node:test';
import {query} from '../../../dev/server/database.js';
import {DEFAULT_SETTINGS} from '../../settings.js';
import {ok, refused, startTestServer} from '../support/index.js';
import {SAVED, createSavedDatabase} from './saved.js';

// As version 1.0 stored them, and in the one spelling that they have now.
const ADDRESSES = [
  ['d’arcy@example.com', "d'arcy@example.com"],
  ['ana@xn--bcher-kva.example', 'ana@bücher.example'],
  ['o’brien@example.com', "o'brien@example.com"],
  ["o'brien@example.com", "o'brien@example.com"],
];

test('every address that 1.0 stored still signs in, even two spellings of one, and the server takes no second organisation', async t => {
  const database = await createSavedDatabase();
  const people = await query(
    database.url,
    `select id from users where active and role = 'employee' and "orgId" = (select "orgId" from users where id = $1)`,
    [SAVED.people.maya.id],
  );
  for (const [index, [email]] of ADDRESSES.entries()) {
    const sql = 'update users set email = $1 where id = $2';
    await query(database.url, sql, [email, people[index].id]);
  }
  const {ALLOW_NEW_ORGS} = DEFAULT_SETTINGS;
  const server = await startTestServer({
    databaseUrl: database.url,
    settings: {DATA_KEY: SAVED.dataKey, ALLOW_NEW_ORGS},
  });
  t.after(() => server.close().finally(database.drop));
  const {get, post} = server.anonymous;
  const tokens = [];

  for (const [index, [email, spelling]] of ADDRESSES.entries()) {
    const {id} = people[index];
    await ok(post('/auth/code/request', {email}));
    const proof = {email, code: await server.codeFor(spelling)};
    if (email.includes('brien')) {
      const {details} = await refused(
        post('/auth/code/verify', proof),
        'choose_employer',
      );
      assert.equal(details.choices.length, 2);
      proof.userId = id;
    }
    const {user, token} = await ok(post('/auth/code/verify', proof));
    tokens.push(token);
    assert.deepEqual([user.id, user.email], [id, spelling]);
  }
  for (const token of tokens) await ok(server.client(token).delete('/me'));
  assert.doesNotMatch(
    JSON.stringify(await server.store.list('users', {})),
    /arcy@|brien|bcher|bücher/,
  );
  assert.equal((await ok(get('/auth/options'))).createOrg, false);
});
