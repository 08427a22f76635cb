import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {newEmail, ok, refused, useTestServer} from '../support/index.js';

const server = useTestServer();
beforeEach(() => server.clock.set('2027-03-02T23:00:00Z'));

const clientId = 'form-1';
const at = (day, time) => `2027-03-0${day}T${time}:00.000Z`;

// For each table: who saves, where, what, and what they might change before trying again.
const FORMS = {
  sites: ({manager}) => [
    manager,
    '/sites',
    {name: 'Depot', lat: 40, lng: -75, radiusM: 100},
    {radiusM: 200},
  ],
  users: ({manager}) => [
    manager,
    '/people',
    {name: 'Luis', email: newEmail(), siteIds: []},
    {email: newEmail()},
  ],
  shifts: ({manager, employee, site}) => [
    manager,
    '/shifts',
    {
      userId: employee.id,
      siteId: site.id,
      start: at(5, '14:00'),
      end: at(5, '18:00'),
    },
    {end: at(5, '19:00')},
  ],
  entries: ({manager, employee, site}) => [
    manager,
    `/people/${employee.id}/entries`,
    {
      siteId: site.id,
      clockIn: at(1, '14:00'),
      clockOut: at(1, '18:00'),
      reason: 'No phone',
    },
    {clockOut: at(1, '19:00')},
  ],
};

for (const [table, formOf] of Object.entries(FORMS)) {
  test(`${table}: a form sent three times is saved once, and amended if it has changed`, async () => {
    const team = await server.createTeam();
    const [person, path, fields, change] = formOf(team);
    const send = more => ok(person.post(path, {...fields, clientId, ...more}));
    const count = () => server.store.count(table, {orgId: team.org.id});
    const before = await count();

    const [first, ...retries] = await Promise.all([send(), send(), send()]);
    assert.deepEqual(retries, [first, first]);
    const amended = await send(change);
    assert.deepEqual(amended, {...amended, ...change, id: first.id});
    assert.equal(await count(), before + 1);
  });
}

test('a person who is saved twice is invited once, and another manager’s clientId is their own', async () => {
  const team = await server.createTeam();
  const [manager, path, fields] = FORMS.users(team);
  const first = await ok(manager.post(path, {...fields, clientId}));
  await ok(manager.post(path, {clientId, ...fields}));
  await server.ctx.jobs.idle();
  assert.equal(server.mail.filter(({to}) => to === fields.email).length, 1);

  const other = await team.addPerson({role: 'manager'});
  const second = await ok(
    other.post(path, {...fields, email: newEmail(), clientId}),
  );
  assert.notEqual(second.id, first.id);
});

test('a retried edit doesn’t clash with itself, and still does with someone else’s', async () => {
  const [manager, path, fields] = FORMS.entries(await server.createTeam());
  const {id, version} = await ok(manager.post(path, fields));
  const edit = (time, more) =>
    manager.patch(`/entries/${id}`, {
      clockOut: at(1, time),
      reason: 'Stayed on',
      ...more,
    });
  const history = async () => (await ok(manager.get(`/entries/${id}`))).audit;
  const form = {clientId, version};

  const saved = await ok(edit('19:00', form));
  const audit = await history();
  assert.deepEqual(await ok(edit('19:00', form)), saved);
  assert.deepEqual(await history(), audit);
  assert.equal((await ok(edit('19:30', form))).workedMin, 330);

  await ok(edit('20:00'));
  assert.equal((await ok(edit('19:30', form))).workedMin, 360);
  await refused(edit('21:00', form), 'entry_changed');
});
