import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@punchwell/rules/calendar';
import {RETRY_MS} from '../../mail/outbox.js';
import {ok, refused, useTestServer} from '../support/index.js';
import {findTraces, readServer} from './residue.js';
import {
  assertHas,
  createFullLife,
  deactivate,
  erase,
  mailsTo,
  temporaryFolder,
} from './support.js';

const server = useTestServer({settings: {FILES_DIR: temporaryFolder()}});

const sendMails = () => server.ctx.jobs.run('send mail');

test('acceptance 12: a deleted account can’t sign in, and its entries stay under no name', async t => {
  const {employee, manager, open} = await createFullLife(server);
  const otherPhone = await server.signIn(employee);
  const live = await otherPhone.connect();
  t.after(live.close);

  assertHas(await ok(employee.delete('/me')), {
    scope: 'account',
    status: 'completed',
    formerNumber: 1,
    counts: {
      profile: 1,
      references: 1,
      selfies: 2,
      learned: 1,
      fingerprints: 3,
      faceScores: 3,
      positions: 3,
      notes: 5,
      futureShifts: 1,
      passkeys: 1,
    },
  });
  const {email} = employee;
  await refused(
    server.anonymous.post('/auth/code/request', {email}),
    'unknown_email',
  );
  assert.deepEqual(await live.waitFor('session:ended'), {
    code: 'account_deleted',
  });

  const entry = await ok(manager.get(`/entries/${open.id}`));
  assert.deepEqual(
    [entry.clockOut, entry.workedMin, entry.openFlags],
    [server.clock.now(), 120, ['account_ended']],
  );
  assert.ok(entry.audit.every(row => row.actorName === 'Former employee 1'));

  server.clock.advance(365 * DAY_MS);
  await server.ctx.jobs.run('remove expired access');
  await refused(otherPhone.get('/sync'), 'account_deleted');
});

test('the reasons for edits keep everything but the person', async () => {
  const {employee, org} = await createFullLife(server);
  await ok(employee.delete('/me'));
  const rows = await server.store.list('auditLog', {
    orgId: org.id,
    cause: 'edit',
  });
  assert.deepEqual([...new Set(rows.map(row => row.reason))].sort(), [
    'Covered for […]',
    '[…] came early, says […]',
  ]);
});

test('the person gets all their hours, and each manager one named statement', async () => {
  const {employee, manager, coworker, addPerson} = await createFullLife(server);
  const gerente = await addPerson({role: 'manager', locale: 'es'});
  const gone = await addPerson({role: 'manager', active: false});
  await ok(employee.delete('/me'));
  await Promise.all([sendMails(), sendMails(), server.ctx.jobs.idle()]);

  const [receipt, ...again] = mailsTo(server, employee, /receipt/);
  const [statement, ...more] = mailsTo(server, manager);
  assert.deepEqual([again, more], [[], []]);
  assert.equal(statement.subject, `Final hours for ${employee.name}`);
  assert.match(statement.text, /2 of their entries or requests are waiting/);
  for (const {text, attachments} of [receipt, statement]) {
    assert.match(text, /Former employee 1[^]*Worked: 11 h 30 min/);
    const lines = attachments[0].content.split('\r\n');
    assert.equal(lines.filter(line => line.includes(employee.name)).length, 3);
  }
  assert.match(mailsTo(server, gerente)[0].text, /Exempleado 1/);
  assert.deepEqual(
    [mailsTo(server, coworker), mailsTo(server, gone)],
    [[], []],
  );
});

test('an erasure’s mail is tried for seven days and then dropped', async t => {
  const {employee} = await createFullLife(server);
  t.after(() => (server.mailer.isDown = false));
  server.mailer.isDown = true;
  await ok(employee.delete('/me'));
  await server.ctx.jobs.idle();

  server.clock.advance(7 * DAY_MS - RETRY_MS);
  await sendMails();
  assert.equal(await server.store.count('outbox', {}), 2);
  server.clock.advance(RETRY_MS);
  await sendMails();
  assert.equal(await server.store.count('outbox', {}), 0);
});

test('former employees stay apart, and an address can be issued again to a new person', async () => {
  const {employee, coworker, manager} = await createFullLife(server);
  const receipts = await Promise.all(
    [employee, coworker].map(person => ok(person.delete('/me'))),
  );
  assert.deepEqual(receipts.map(each => each.formerNumber).sort(), [1, 2]);
  const query = {from: '2027-02-01', to: '2027-03-31', layout: 'totals'};
  assert.match(
    await ok(manager.get('/timesheets.csv', query)),
    /,Former employee 1,[^]*,Former employee 2,/,
  );

  const {name, email} = employee;
  const issued = await ok(manager.post('/people', {name, email, siteIds: []}));
  const copy = await ok((await server.signIn(issued)).get('/me/export'));
  assert.equal(copy.user.email, email);
  assert.ok(!JSON.stringify(copy).includes(employee.id));
});

test('the last manager can leave only once someone else manages', async () => {
  const {manager, employee, org} = await server.createTeam();
  await refused(manager.delete('/me'), 'last_manager');
  await refused(erase(manager, 'account'), 'last_manager');
  assert.equal(
    await server.store.count('deletionRequests', {orgId: org.id}),
    0,
  );

  await ok(manager.patch(`/people/${employee.id}`, {role: 'manager'}));
  assert.equal((await ok(manager.delete('/me'))).withOrg, false);
});

test('of two managers who leave at the same moment, one stays', async () => {
  const {manager, addPerson} = await server.createTeam();
  const both = [manager, await addPerson({role: 'manager'})];
  const answers = await Promise.all(both.map(each => each.delete('/me')));
  assert.deepEqual(answers.map(({status}) => status).sort(), [200, 409]);
});

test('a manager erases only deactivated people, and the register says nothing of what went', async () => {
  const {employee, manager, traces} = await createFullLife(server);
  const path = `/people/${employee.id}`;
  await ok(erase(employee, 'face'));
  await refused(manager.delete(path), 'person_active');
  await deactivate(manager, employee);
  server.clock.advance(DAY_MS);

  const line = await ok(manager.delete(path));
  await refused(manager.delete(path), 'person_erased');
  await refused(manager.patch(path, {active: true}), 'person_erased');
  assert.match(
    (await server.mailTo(employee.email, /receipt/)).text,
    /Juniper/,
  );

  const {requests} = await ok(manager.get('/deletion-requests'));
  assert.deepEqual(requests[0], {
    id: line.id,
    userId: employee.id,
    scope: 'account',
    source: 'manager',
    requestedBy: manager.id,
    status: 'completed',
    requestedAt: server.clock.now(),
    completedAt: server.clock.now(),
  });
  assert.equal(requests[1].scope, 'face');
  const register = JSON.stringify(requests);
  assert.deepEqual(findTraces({register}, traces.account), {});
});

test('the only person takes the whole organisation along, unless told to keep it', async () => {
  const {org, manager, employee, coworker} = await createFullLife(server);
  await ok(employee.delete('/me'));
  await deactivate(manager, coworker);
  await refused(manager.delete('/me'), 'last_manager');
  await ok(manager.delete(`/people/${coworker.id}`));
  await refused(
    manager.delete('/me?keepOrganisation=true'),
    'organisation_would_go',
  );

  const receipt = await ok(manager.delete('/me'));
  assert.deepEqual([receipt.status, receipt.withOrg], ['completed', true]);
  await refused(manager.get('/sync'), 'account_deleted');
  const {text} = await server.mailTo(manager.email, /receipt/);
  assert.match(text, /account and organisation are deleted/);
  await server.ctx.jobs.idle();
  assert.deepEqual(
    findTraces(await readServer(server.ctx), {
      id: org.id,
      email: manager.email,
    }),
    {id: ['erasures/']},
  );
});
