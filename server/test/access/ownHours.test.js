import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {ok, refused, useTestServer} from '../support/index.js';

const server = useTestServer();

beforeEach(() => server.clock.set('2027-06-09T20:00:00Z'));

const [clockIn, clockOut] = ['2027-06-08T13:00Z', '2027-06-08T17:00Z'];
const reason = 'Stayed for the delivery';
const approval = {status: 'approved'};

const addOwnHours = (person, site) =>
  person.post(`/people/${person.id}/entries`, {
    siteId: site.id,
    clockIn,
    clockOut,
    reason,
  });

const ownRequests = async person => [
  `/corrections/${(await ok(person.post('/corrections', {proposedIn: clockIn, proposedOut: clockOut, note: reason}))).id}`,
  `/sick-days/${(await ok(person.post('/sick-days', {date: '2027-06-07'}))).id}`,
];

test('a manager’s edit to their own hours goes to the other manager, each time', async () => {
  const {manager, site, addPerson} = await server.createTeam();
  const other = await addPerson({role: 'manager'});
  const {id, openFlags} = await ok(addOwnHours(manager, site));
  assert.deepEqual(openFlags, ['own_edit']);

  await refused(manager.post('/entries/accept', {ids: [id]}), 'own_review');
  const {entries} = await ok(other.post('/entries/accept', {ids: [id]}));
  assert.equal(entries[0].inReview, false);

  const edit = changes =>
    ok(manager.patch(`/entries/${id}`, {...changes, reason}));
  assert.equal((await edit({clockOut})).inReview, false);
  assert.equal((await edit({clockOut: '2027-06-08T19:00Z'})).inReview, true);
  assert.equal((await edit({standing: 'void'})).inReview, false);
  assert.equal((await edit({standing: 'counted'})).inReview, true);
});

test('the only manager’s own edit is marked, and waits for nobody', async () => {
  const {manager, site, addPerson} = await server.createTeam();
  await addPerson({role: 'manager', active: false});
  const {flags, inReview} = await ok(addOwnHours(manager, site));
  assert.deepEqual([flags, inReview], [['own_edit'], false]);
});

test('a manager decides their own requests only while no other manager can', async () => {
  const {manager, addPerson} = await server.createTeam();
  const other = await addPerson({role: 'manager'});
  const paths = await ownRequests(manager);
  for (const path of paths) {
    await refused(manager.patch(path, approval), 'own_review');
  }
  await ok(manager.patch(`/people/${other.id}`, {active: false}));
  for (const path of paths) await ok(manager.patch(path, approval));
});

test('a supervisor adds no hours for themselves, decides nothing of their own, and demotes nobody', async () => {
  const {manager, site, addPerson} = await server.createTeam();
  const supervisor = await addPerson({role: 'supervisor'});
  await refused(addOwnHours(supervisor, site), 'managers_only');
  for (const path of await ownRequests(supervisor)) {
    await refused(supervisor.patch(path, approval), 'managers_only');
  }
  const demotion = supervisor.patch(`/people/${manager.id}`, {
    role: 'employee',
  });
  await refused(demotion, 'managers_only');
});
