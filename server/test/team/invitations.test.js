import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@punchwell/rules/calendar';
import {RESEND_AFTER_MS} from '../../features/team/invitations.js';
import {RETRY_MS} from '../../mail/outbox.js';
import {RATES} from '../../rateLimits.js';
import {newEmail, ok, useTestServer} from '../support/index.js';

const server = useTestServer();

/** Adds a person while mail is down, runs `meanwhile`, and gives what is sent once mail is back. */
async function sentAfterOutage(meanwhile) {
  const {manager} = await server.createTeam();
  const earlier = server.mail.length;
  server.mailer.isDown = true;
  const fields = {name: 'Luis', email: newEmail(), siteIds: []};
  const person = await ok(manager.post('/people', fields));
  await meanwhile?.(
    body => ok(manager.patch(`/people/${person.id}`, body)),
    person,
  );
  await server.ctx.jobs.idle();

  server.mailer.isDown = false;
  for (const wait of [RETRY_MS, RETRY_MS]) {
    server.clock.advance(wait);
    await server.ctx.jobs.run('send mail');
  }
  const invited = server.mail
    .slice(earlier)
    .filter(({subject}) => subject === 'Your Punchwell account is ready')
    .map(({to}) => to);
  return {person, invited};
}

test('an invitation that couldn’t be sent goes once when mail is back', async () => {
  const {person, invited} = await sentAfterOutage();
  assert.deepEqual(invited, [person.email]);
});

test('an invitation that is waiting follows a mended address', async () => {
  const email = newEmail();
  const {invited} = await sentAfterOutage(change => change({email}));
  assert.deepEqual(invited, [email]);
});

test('nobody is invited after being deactivated or erased', async () => {
  const deactivate = change => change({active: false});
  const erase = async (change, person) =>
    ok((await server.signIn(person)).delete('/me'));
  for (const leave of [deactivate, erase]) {
    assert.deepEqual((await sentAfterOutage(leave)).invited, []);
  }
});

/** A manager, and three people whom they have added: one is deactivated, and one has no address. */
async function withNewcomers() {
  const {manager} = await server.createTeam();
  const add = fields =>
    ok(manager.post('/people', {name: 'Luis', email: newEmail(), ...fields}));
  const luis = await add();
  await add({active: false});
  await add({email: null});
  await server.ctx.jobs.idle();
  async function resend(body = {}) {
    const answer = await ok(manager.post('/invitations', body));
    await server.ctx.jobs.idle();
    return answer;
  }
  return {manager, luis, add, resend};
}

const mailsTo = ({email}) => server.mail.filter(({to}) => to === email);
const NOBODY = {invited: 0, justInvited: 0, enoughToday: 0};

test('an invitation is in the language chosen for it, and its link says nothing of the person', async () => {
  const {luis, add} = await withNewcomers();
  const ana = await add({name: '<b>Ana</b>', locale: 'es'});
  await server.ctx.jobs.idle();
  assert.match(mailsTo(luis)[0].text, /Get started: \S+\/join\?lang=en\n/);
  const [{text, html}] = mailsTo(ana);
  assert.match(text, /Empezar: \S+\/join\?lang=es\n/);
  assert.match(html, /<a href="[^"]+\/join\?lang(=|&#x3D;)es"/);
  assert.doesNotMatch(html, /<b>Ana/);
});

test('resending reaches those who have never signed in, once however it is tapped, and three times a day', async () => {
  const {luis, resend} = await withNewcomers();
  assert.deepEqual(await resend(), {...NOBODY, justInvited: 1});

  server.clock.advance(RESEND_AFTER_MS);
  const answers = await Promise.all([resend(), resend({userId: luis.id})]);
  assert.deepEqual(answers.map(({invited}) => invited).sort(), [0, 1]);
  // In another language it is no repeat.
  assert.equal((await resend({userId: luis.id, locale: 'es'})).invited, 1);
  assert.match(mailsTo(luis)[2].subject, /Tu cuenta/);

  server.clock.advance(RESEND_AFTER_MS);
  assert.deepEqual(await resend(), {...NOBODY, enoughToday: 1});
  assert.equal(mailsTo(luis).length, 3);
  server.clock.advance(DAY_MS);
  assert.equal((await resend()).invited, 1);
  assert.match(mailsTo(luis)[3].subject, /Tu cuenta/);
});

test('a first sign-in reaches the manager’s phone, and ends invitations and their say in the language', async () => {
  const {manager, luis, resend} = await withNewcomers();
  assert.deepEqual(
    [luis.neverSignedIn, luis.invitedAt],
    [true, luis.createdAt],
  );
  const {cursor} = await ok(manager.get('/sync'));
  const {email} = luis;
  await ok(server.anonymous.post('/auth/code/request', {email}));
  const code = await server.codeFor(email);
  const first = await ok(
    server.anonymous.post('/auth/code/verify', {email, code}),
  );
  assert.deepEqual(
    [first.firstSignIn, first.user.neverSignedIn],
    [true, false],
  );

  const {changes} = await ok(
    manager.get(`/sync?cursor=${encodeURIComponent(cursor)}`),
  );
  assert.equal(
    changes.users.find(({id}) => id === luis.id).neverSignedIn,
    false,
  );
  assert.deepEqual(await resend({userId: luis.id, locale: 'es'}), NOBODY);
  assert.equal((await server.store.get('users', {id: luis.id})).locale, 'en');
});

test('invitations past an organisation’s daily limit go the next day', async t => {
  const {manager, add} = await withNewcomers();
  const {max} = RATES.invitations;
  t.after(() => (RATES.invitations.max = max));
  RATES.invitations.max = 0;
  const late = await add();
  await server.ctx.jobs.idle();
  await server.ctx.jobs.run('send invitations');
  assert.equal(mailsTo(late).length, 0);

  RATES.invitations.max = max;
  server.clock.advance(DAY_MS);
  const sweep = () => server.ctx.jobs.run('send invitations');
  await Promise.all([sweep(), sweep()]);
  assert.equal(mailsTo(late).length, 1);
  const due = {orgId: manager.orgId, invitationDue: true};
  assert.equal(await server.store.count('users', due), 0);
});
