import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DEFAULT_SETTINGS} from '../../settings.js';
import {
  newEmail,
  ok,
  refused,
  startTestServer,
  useTestServer,
} from '../support/index.js';

const server = useTestServer();

const ORG = {name: 'Tienda Sol', managerName: 'Ana', timeZone: 'America/Lima'};

const ask = (fields, headers) =>
  server.anonymous.post('/orgs', {...ORG, ...fields}, headers);

const verify = async (email, on = server) =>
  on.anonymous.post('/auth/code/verify', {
    email,
    code: await on.codeFor(email),
  });

test('acceptance 1: a new organisation adds a site and an employee, who can sign in', async () => {
  const email = newEmail();
  assert.equal((await ask({email})).status, 202);
  const manager = server.client((await ok(verify(email))).token);
  const site = await ok(
    manager.post('/sites', {name: 'Centro', lat: -12, lng: -77, radiusM: 100}),
  );
  const fields = {name: 'Luis', email: newEmail(), siteIds: [site.id]};
  const added = await ok(manager.post('/people', fields));

  await ok(server.anonymous.post('/auth/code/request', {email: fields.email}));
  const {user} = await ok(verify(fields.email));
  assert.deepEqual([user.id, user.role], [added.id, 'employee']);
});

test('nothing exists until the code is verified', async () => {
  const email = newEmail();
  const typed = {name: '  La   Única ', timeZone: ' america/mexico city'};
  await ok(ask({...typed, email}, {'accept-language': 'es'}));
  assert.match((await server.mailTo(email)).subject, /es tu código/);
  assert.equal(await server.store.count('orgs', {name: 'La Única'}), 0);
  assert.equal(await server.store.count('users', {email}), 0);

  const {user} = await ok(verify(email));
  const org = await server.store.get('orgs', {id: user.orgId});
  assert.deepEqual([user.role, user.locale], ['manager', 'es']);
  assert.deepEqual(
    [org.name, org.timeZone, org.overtimeDailyHours, org.overtimeWeeklyHours],
    ['La Única', 'America/Mexico_City', 8, 40],
  );
});

test('an unverified request doesn’t claim the address', async () => {
  const email = newEmail();
  await ok(ask({email, name: 'Squatters'}));
  const {manager} = await server.createTeam();
  await ok(manager.post('/people', {name: 'Luis', email, siteIds: []}));

  await ok(server.anonymous.post('/auth/code/request', {email}));
  assert.equal((await ok(verify(email))).user.orgId, manager.orgId);
  assert.equal(await server.store.count('orgs', {name: 'Squatters'}), 0);
});

test('a name stays text in the mail', async () => {
  const email = newEmail();
  const name = '<b>$t(auth.notYou) {{code}}</b> & Co';
  await ok(ask({email, name}));
  const {text, html} = await server.mailTo(email);
  assert.ok(text.includes(name));
  assert.ok(html.includes('&lt;b&gt;$t(auth.notYou) {{code}}&lt;/b&gt; &amp;'));
});

test('by default a server takes only its first organisation, even of four at once or after that one has left', async t => {
  const {ALLOW_NEW_ORGS} = DEFAULT_SETTINGS;
  const fresh = await startTestServer({settings: {ALLOW_NEW_ORGS}});
  t.after(fresh.close);
  const askFresh = email => fresh.anonymous.post('/orgs', {...ORG, email});
  const isOffered = async () =>
    (await ok(fresh.anonymous.get('/auth/options'))).createOrg;

  const [late, ...rivals] = Array.from({length: 5}, newEmail);
  for (const email of [late, ...rivals]) await ok(askFresh(email));
  assert.equal(await isOffered(), true);
  const answers = await Promise.all(rivals.map(email => verify(email, fresh)));
  assert.deepEqual(
    answers.map(({status}) => status).sort(),
    [200, 403, 403, 403],
  );
  assert.equal(await fresh.store.count('orgs', {}), 1);
  assert.equal(await isOffered(), false);
  await refused(verify(late, fresh), 'new_orgs_closed');

  const {token} = answers.find(({status}) => status === 200).body;
  await ok(fresh.client(token).delete('/me'));
  assert.equal(await fresh.store.count('orgs', {}), 0);
  await refused(askFresh(newEmail()), 'new_orgs_closed');
});

test('a founder who lost the answer to their code sends the form again, and gets the same organisation', async t => {
  const fresh = await startTestServer({settings: {ALLOW_NEW_ORGS: false}});
  t.after(fresh.close);
  const form = {...ORG, email: newEmail(), clientId: 'form-1'};
  const founders = [];
  for (let tries = 0; tries < 2; tries++) {
    await ok(fresh.anonymous.post('/orgs', form));
    founders.push((await ok(verify(form.email, fresh))).user);
  }
  assert.deepEqual(founders[1], founders[0]);
  const other = fresh.anonymous.post('/orgs', {...form, email: newEmail()});
  await refused(other, 'new_orgs_closed');
});

test('a server that names its first manager takes no stranger’s organisation', async t => {
  const fresh = await startTestServer({
    settings: {ALLOW_NEW_ORGS: false, FIRST_MANAGER_EMAIL: 'Owner@Example.com'},
  });
  t.after(fresh.close);
  const ask = email => fresh.anonymous.post('/orgs', {...ORG, email});
  await refused(ask(newEmail()), 'not_first_manager');
  await ok(ask('owner@example.com'));
  await ok(verify('owner@example.com', fresh));
});
