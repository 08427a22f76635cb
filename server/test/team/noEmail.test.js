import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fakePhoto} from '../../../dev/face/fakeMatcher.js';
import {addEntry} from '../support/entries.js';
import {form, newEmail, ok, refused, useTestServer} from '../support/index.js';

const server = useTestServer();

const change = (manager, {id}, body) => manager.patch(`/people/${id}`, body);

async function mailsAfter(work) {
  await server.ctx.jobs.idle();
  const sent = server.mail.length;
  await work();
  await server.ctx.jobs.idle();
  assert.equal(await server.store.count('outbox', {}), 0);
  return server.mail.slice(sent);
}

test('any number of employees can have no address, and nothing is mailed for them', async () => {
  const {manager} = await server.createTeam();
  const mails = await mailsAfter(async () => {
    for (const body of [{name: 'Ana'}, {name: 'Bo', email: null}]) {
      const person = await ok(manager.post('/people', body));
      assert.equal(person.email, null);
      await ok(change(manager, person, {...body, email: null, active: false}));
    }
  });
  assert.deepEqual(mails, []);
});

test('every role above employee needs an address', async () => {
  const {manager, addPerson} = await server.createTeam();
  const person = await addPerson({email: null});
  for (const role of ['supervisor', 'bookkeeper', 'manager']) {
    await refused(manager.post('/people', {name: 'Ana', role}), 'email_needed');
    await refused(change(manager, person, {role}), 'email_needed');
  }
  await ok(change(manager, person, {role: 'manager', email: newEmail()}));
  await refused(change(manager, person, {email: null}), 'email_needed');
  const asEmployee = {role: 'employee', email: null};
  await refused(change(manager, manager, asEmployee), 'email_needed');
  assert.equal((await ok(change(manager, person, asEmployee))).email, null);
});

test('a first address is invited, and a cleared one is told and signed out', async () => {
  const {manager, employee, addPerson} = await server.createTeam();
  const [person, email] = [await addPerson({email: null}), newEmail()];
  const mails = await mailsAfter(async () => {
    await ok(change(manager, person, {email}));
    await ok(change(manager, employee, {email: null}));
  });
  assert.deepEqual(
    mails.map(({to}) => to).sort(),
    [email, employee.email].sort(),
  );
  const notice = mails.find(({to}) => to === employee.email);
  assert.equal(notice.subject, 'Your Punchwell address was removed');
  assert.doesNotMatch(notice.text, /kiosk/);
  await refused(employee.get('/me'), 'email_changed');
});

test('a first address may be the manager’s own mailbox, so it opens no face photo', async () => {
  const {manager, addPerson} = await server.createTeam();
  const person = await addPerson({email: null});
  await ok(
    person.put('/me/face', form({consentVersion: 2, photo: fakePhoto()})),
  );
  const moved = await ok(change(manager, person, {email: newEmail()}));
  const asThem = await server.signIn(moved);
  await refused(asThem.get('/me/face'), 'not_found');
  assert.deepEqual((await ok(asThem.get('/me/export'))).faces, []);
});

test('when someone with no address is erased, managers get all their hours to hand over', async () => {
  const {manager, addPerson} = await server.createTeam();
  const person = await addPerson({name: 'Noor Haddad', email: null});
  await addEntry(server, person, {
    clockIn: '2025-03-04T14:00:00.000Z',
    clockOut: '2025-03-04T22:00:00.000Z',
  });
  const mails = await mailsAfter(async () => {
    await ok(change(manager, person, {active: false}));
    const request = await ok(manager.delete(`/people/${person.id}`));
    assert.equal(request.status, 'completed');
  });
  assert.deepEqual(
    mails.map(({to}) => to),
    [manager.email],
  );
  const [{text, attachments}] = mails;
  assert.match(text, /please give them all-hours\.csv/);
  assert.match(
    attachments.at(-1).content,
    /Noor Haddad.*2025-03-04|2025-03-04.*Noor Haddad/,
  );
});
