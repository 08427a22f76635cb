import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {eventually} from '../../../dev/world/eventually.js';
import {waitForCode} from '../../../dev/world/mailbox.js';
import {createMailer} from '../../adapters/mail.js';
import {BULK_MAILS_AT_ONCE} from '../../queues.js';
import {startSmtp} from '../operations/smtp.js';
import {newEmail, ok, refused, startTestServer} from '../support/index.js';
import {createGate} from './support.js';

/** A server with the real mailer, whose SMTP server can keep mails waiting at a gate. */
async function setUp(t) {
  const smtp = await startSmtp();
  const mailer = createMailer({SMTP_URL: smtp.url, MAIL_FROM: newEmail()});
  const server = await startTestServer({mailer});
  const gate = createGate();
  t.after(async () => {
    gate.open();
    await server.close();
    mailer.close();
    await smtp.stop();
  });
  const team = await server.createTeam();
  const {post} = server.anonymous;
  return {
    ...team,
    server,
    smtp,
    gate,
    async invite(count) {
      smtp.beforeAccepting = ({to}) =>
        to === team.employee.email || gate.pass();
      for (let i = 0; i < count; i++) {
        const person = {name: 'Noor Aziz', email: newEmail(), siteIds: []};
        await ok(team.manager.post('/people', person));
      }
      await eventually(() => assert.equal(gate.arrivals, BULK_MAILS_AT_ONCE));
    },
    askForCode: ({email}) => post('/auth/code/request', {email}),
    signIn: async ({email}) =>
      post('/auth/code/verify', {
        email,
        code: await waitForCode(smtp.received, email),
      }),
  };
}

describe('with a slow SMTP server', {concurrency: true}, () => {
  test('a code passes the invitations that wait, and each of those goes once', async t => {
    const {server, smtp, gate, employee, invite, askForCode, signIn} =
      await setUp(t);
    await invite(20);
    await ok(askForCode(employee));
    await ok(signIn(employee));

    const sweep = server.ctx.jobs.run('send mail');
    gate.open();
    await Promise.all([sweep, server.ctx.jobs.idle()]);
    assert.equal(smtp.received.length, 21);
    assert.equal(new Set(smtp.received.map(({to}) => to)).size, 21);
  });

  test('a server that stops leaves the waiting invitations for its next start', async t => {
    const {server, gate, invite} = await setUp(t);
    await invite(6);
    const stopping = server.ctx.jobs.stop();
    gate.open();
    await stopping;
    const due = {sendAt: {lte: server.clock.now()}};
    const written = await server.store.count('outbox', due);
    const unwritten = await server.store.count('users', {invitationDue: true});
    assert.equal(written + unwritten, 6 - BULK_MAILS_AT_ONCE);
  });

  test('everyone who asks for a code is answered while it hangs, and a late code works', async t => {
    const {smtp, gate, addPerson, askForCode, signIn} = await setUp(t);
    const people = await Promise.all(
      Array.from({length: 12}, () => addPerson()),
    );
    smtp.beforeAccepting = gate.pass;
    await Promise.all(
      people.map(person => refused(askForCode(person), 'mail_failed')),
    );
    // Had they waited for connections to time out, each would have had a turn by now.
    assert.ok(gate.arrivals < people.length);

    gate.open();
    await ok(signIn(people[0]));
  });
});
