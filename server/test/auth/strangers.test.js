import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS, MINUTE_MS} from '@punchwell/rules/calendar';
import {longCodeIn} from '../../../dev/world/mailbox.js';
import {newEmail, ok, refused, useTestServer} from '../support/index.js';

const server = useTestServer({settings: {TRUST_PROXY: '127.0.0.1'}});

const via = network => ({
  'x-forwarded-proto': 'https',
  'x-forwarded-for': `192.0.2.${network}`,
});

function caller(network, email) {
  const {post} = server.client(undefined, via(network));
  return {
    post,
    ask: () => post('/auth/code/request', {email}),
    verify: code => post('/auth/code/verify', {email, code}),
  };
}

async function setUp() {
  server.clock.set('2027-03-01T09:00:00Z');
  const {email} = (await server.createTeam()).employee;
  return {email, owner: caller(1, email), stranger: caller(2, email)};
}

const mailsTo = email => server.mail.filter(({to}) => to === email);
const times = (count, call) => Promise.all(Array.from({length: count}, call));
const wrongCode = () =>
  ['000000', '000001', '000002'].find(
    code => !server.mail.some(({subject}) => subject.includes(code)),
  );

test('five wrong guesses leave a code working, even from the owner’s own Wi-Fi', async () => {
  const {email, owner} = await setUp();
  await ok(owner.ask());
  for (const left of [9, 8, 7, 6, 5]) {
    const {details} = await refused(owner.verify(wrongCode()), 'code_wrong');
    assert.equal(details.attemptsLeft, left);
  }
  await ok(owner.verify(await server.codeFor(email)));
});

test('one network gets ten guesses at a code and twenty a day, and uses up nobody else’s', async () => {
  const {email, owner, stranger} = await setUp();
  const heard = [];
  for (let round = 0; round < 5; round++) {
    await ok(stranger.ask());
    const answers = await times(40, () => stranger.verify(wrongCode()));
    heard.push(answers.filter(({body}) => body.code === 'code_wrong').length);
  }
  // The tenth is looked at too, and answered like those after it.
  assert.deepEqual(heard, [9, 9, 0, 0, 0]);
  const code = await server.codeFor(email);
  await refused(stranger.verify(code), 'code_expired');
  await ok(owner.verify(code));
});

test('many networks together get 150 chances a day, and the owner then gets in with the long code', async () => {
  const {email, owner, stranger} = await setUp();
  await times(5, () => ok(stranger.ask()));
  await times(30, (_, i) => caller(10 + i, email).verify(wrongCode()));
  const {message, details} = await refused(
    owner.verify(await server.codeFor(email)),
    'code_expired',
  );
  assert.deepEqual(details, {longCodeNeeded: true});
  assert.match(message, /Enter the long code/);

  await times(20, () =>
    refused(stranger.verify('AAAA-AAAA-AAAA'), 'long_code_wrong'),
  );
  const longCode = longCodeIn(await server.mailTo(email));
  await ok(owner.verify(` ${longCode.toLowerCase().replace('-', ' ')}`));
  await refused(owner.verify(longCode), 'code_expired');
});

test('thirty requests mail five codes, and cancel none', async () => {
  const {email, owner, stranger} = await setUp();
  await ok(owner.ask());
  const first = await server.codeFor(email);
  await times(30, stranger.ask);
  assert.equal(mailsTo(email).length, 5);
  const {details} = await refused(owner.ask(), 'too_often');
  assert.deepEqual([details.minutes, details.codeSent], [10, true]);
  await ok(owner.verify(first));
  await ok(owner.ask());
});

test('after hours of requests the mail has slowed to one in ten minutes, and the newest works', async () => {
  const {email, owner, stranger} = await setUp();
  for (let minute = 0; minute < 179; minute++) {
    await stranger.ask();
    server.clock.advance(MINUTE_MS);
  }
  assert.equal(mailsTo(email).length, 30 + 12);
  const {details} = await refused(owner.ask(), 'too_often');
  assert.ok(details.minutes <= 10);
  await ok(owner.verify(await server.codeFor(email)));
});

test('codes that would found an organisation don’t hold back one that signs in', async () => {
  const {email, owner, stranger} = await setUp();
  const org = {name: 'Spam', managerName: 'X', timeZone: 'UTC', email};
  await times(6, () => stranger.post('/orgs', org));
  await ok(owner.ask());
  const {user} = await ok(owner.verify(await server.codeFor(email)));
  assert.equal(user.role, 'employee');

  await ok(stranger.post('/orgs', org));
  const newest = {email, code: await server.codeFor(email), signInOnly: true};
  assert.deepEqual(
    (await ok(owner.post('/auth/code/verify', newest))).user,
    user,
  );
  assert.equal(await server.store.count('orgs', {name: 'Spam'}), 0);
});

test('a code works once it has come, though the mail server is still busy or reports a failure', async t => {
  const {email, owner} = await setUp();
  const {send} = server.mailer;
  let finish;
  t.mock.method(server.mailer, 'send', async mail => {
    await send.call(server.mailer, mail);
    await new Promise((resolve, reject) => (finish = {resolve, reject}));
  });

  const slow = owner.ask();
  await ok(owner.verify(await server.codeFor(email)));
  finish.resolve();
  await ok(slow);

  const other = await setUp();
  const failing = other.owner.ask();
  const code = await server.codeFor(other.email);
  finish.reject(new Error('Timeout'));
  await refused(failing, 'mail_failed');
  await ok(other.owner.verify(code));
});

async function managerViaProxy() {
  const {manager} = await server.createTeam();
  return server.client(manager.token, via(3));
}

test('an organisation mails one address three invitations a day, however often it moves an account there', async () => {
  const manager = await managerViaProxy();
  const email = newEmail();
  const {id} = await ok(
    manager.post('/people', {name: 'X', email, siteIds: []}),
  );
  async function bounce() {
    for (const address of [newEmail(), email]) {
      await server.ctx.jobs.idle();
      await ok(manager.patch(`/people/${id}`, {email: address}));
    }
    await server.ctx.jobs.idle();
  }
  const sent = subject =>
    mailsTo(email).filter(mail => subject.test(mail.subject)).length;

  for (let round = 0; round < 8; round++) await bounce();
  assert.deepEqual([sent(/is ready/), sent(/was changed/)], [3, 3]);
  server.clock.advance(DAY_MS);
  await bounce();
  assert.equal(sent(/is ready/), 4);
});

test('all organisations together mail one mailbox twenty, and none is told of the others', async () => {
  const [name, domain] = newEmail().split('@');
  for (let org = 0; org < 3; org++) {
    const manager = await managerViaProxy();
    for (let tag = 0; tag < 8; tag++) {
      const email = `${name}+${tag}@${domain}`;
      await ok(manager.post('/people', {name: 'X', email, siteIds: []}));
    }
  }
  await server.ctx.jobs.idle();
  assert.equal(server.mail.filter(({to}) => to.startsWith(name)).length, 20);
});
