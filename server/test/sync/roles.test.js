import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {DATED_KINDS} from '@punchwell/rules/records';
import {clockIn, enrol} from '../clock/support.js';
import {ok, useTestServer} from '../support/index.js';
import {createPhone} from '../support/phone.js';

const server = useTestServer();

beforeEach(() => server.clock.set('2027-06-09T20:00:00Z'));

const HOURS = ['users', 'entries', 'corrections', 'leave'];
const ALL = ['users', ...DATED_KINDS];

// What each viewer gets of an employee at the first site.
const SEES = {
  employee: {kinds: ALL, position: true, score: true, note: true},
  manager: {kinds: ALL, position: true, score: true, note: true},
  supervisor: {kinds: ALL, position: true, score: true, note: true},
  bookkeeper: {kinds: HOURS, position: false, score: false, note: false},
  coworker: {kinds: [], position: false, score: false, note: false},
  farSupervisor: {kinds: [], position: false, score: false, note: false},
  sitelessSupervisor: {kinds: [], position: false, score: false, note: false},
  outsider: {kinds: [], position: false, score: false, note: false},
};

async function createCast(employeeFields) {
  const team = await server.createTeam({employee: employeeFields});
  const {employee, manager, addPerson} = team;
  await ok(enrol(employee));
  const farSite = await team.addSite({lat: 41});
  const supervisorOf = siteIds => addPerson({role: 'supervisor', siteIds});
  const viewers = {
    employee,
    manager,
    supervisor: await supervisorOf([team.site.id]),
    bookkeeper: await addPerson({role: 'bookkeeper'}),
    coworker: await addPerson(),
    farSupervisor: await supervisorOf([farSite.id]),
    sitelessSupervisor: await supervisorOf([]),
    outsider: (await server.createTeam()).manager,
  };
  return {...team, ...viewers, viewers, farSite};
}

/** Gives the employee a record of every kind, and a live position. */
async function work({employee, manager, site}) {
  const entry = await ok(clockIn(employee));
  const earlier = {entryId: entry.id, proposedIn: '2027-06-09T19:00:00Z'};
  await ok(employee.post('/corrections', {...earlier, note: 'Came early'}));
  await ok(employee.post('/sick-days', {date: '2027-06-01', note: 'Migraine'}));
  await ok(employee.put('/live-position', {lat: 40, lng: -75, accuracyM: 5}));
  return ok(
    manager.post('/shifts', {
      userId: employee.id,
      siteId: site.id,
      start: '2027-06-12T14:00:00Z',
      end: '2027-06-12T20:00:00Z',
    }),
  );
}

function heldOf(phone, {id}) {
  const rowOf = kind =>
    phone.rows(kind).find(row => [row.id, row.userId].includes(id));
  return {
    kinds: ALL.filter(rowOf),
    position: rowOf('entries')?.inLat > 0,
    score: rowOf('entries')?.faceScore > 0,
    note: rowOf('leave')?.note === 'Migraine',
  };
}

const forEach = async (viewers, make) =>
  Object.fromEntries(
    await Promise.all(
      Object.entries(viewers).map(async ([name, each]) => [
        name,
        await make(each),
      ]),
    ),
  );

async function syncedPhone(person) {
  const phone = createPhone(person);
  await phone.sync();
  return phone;
}

test('each role’s phone holds just what it may, from a first sync and from later ones', async () => {
  const cast = await createCast();
  const phones = await forEach(cast.viewers, syncedPhone);
  await work(cast);

  const later = await forEach(phones, async phone => {
    assert.ok((await phone.sync()).every(page => !page.reset));
    return heldOf(phone, cast.employee);
  });
  assert.deepEqual(later, SEES);
  const first = await forEach(cast.viewers, async person =>
    heldOf(await syncedPhone(person), cast.employee),
  );
  assert.deepEqual(first, SEES);
});

test('a supervisor sees another supervisor’s hours, without their face scores or leave notes', async () => {
  const cast = await createCast({role: 'supervisor'});
  await work(cast);
  assert.deepEqual(heldOf(await syncedPhone(cast.supervisor), cast.employee), {
    ...SEES.supervisor,
    score: false,
    note: false,
  });
});

/** What each viewer's socket hears while `act` runs. */
async function heardDuring({viewers, org, outsider}, act) {
  const sockets = await forEach(viewers, person => person.connect());
  await act();
  for (const id of [org.id, outsider.orgId]) {
    server.ctx.events.emitToAll(id, 'last');
  }
  return forEach(sockets, async socket => {
    await socket.waitFor('last');
    socket.close();
    return socket;
  });
}

test('each role hears just the live events that it may', async () => {
  const cast = await createCast();
  const heard = await heardDuring(cast, () => work(cast));
  for (const [name, {kinds, position, score}] of Object.entries(SEES)) {
    const {received} = heard[name];
    const [entry] = received('entry:changed');
    assert.deepEqual(
      {
        name,
        entry: Boolean(entry),
        records: received('records:changed').length > 0,
        livePosition: received('position:changed').length > 0,
        position: entry?.inLat > 0,
        score: entry?.faceScore > 0,
      },
      {
        name,
        entry: kinds.length > 0,
        records: kinds.length > 0,
        livePosition: position,
        position,
        score,
      },
    );
  }
});

test('someone who changes site moves from one supervisor’s phone to the other’s', async () => {
  const cast = await createCast();
  const {manager, employee, supervisor, farSupervisor, farSite} = cast;
  await work(cast);
  const phones = await forEach({supervisor, farSupervisor}, syncedPhone);

  const heard = await heardDuring(cast, async () => {
    await ok(manager.patch(`/people/${employee.id}`, {siteIds: [farSite.id]}));
    await ok(employee.put('/live-position', {lat: 41, lng: -75, accuracyM: 5}));
  });

  for (const [name, sees, positions] of [
    ['supervisor', SEES.farSupervisor, 0],
    ['farSupervisor', SEES.supervisor, 1],
  ]) {
    assert.equal(heard[name].received('records:changed').length, 1);
    assert.equal(heard[name].received('position:changed').length, positions);
    await phones[name].sync();
    assert.deepEqual(heldOf(phones[name], employee), sees);
  }
});

test('a supervisor who loses a site, and a manager who becomes a bookkeeper, drop what they saw', async () => {
  const cast = await createCast();
  const deputy = await cast.addPerson({role: 'manager'});
  await work(cast);
  for (const [person, change, sees] of [
    [cast.supervisor, {siteIds: []}, SEES.sitelessSupervisor],
    [deputy, {role: 'bookkeeper'}, SEES.bookkeeper],
  ]) {
    const phone = await syncedPhone(person);
    await ok(cast.manager.patch(`/people/${person.id}`, change));
    await phone.sync();
    assert.deepEqual(heldOf(phone, cast.employee), sees);
  }
});

test('a shift that is handed to someone at another site leaves the supervisor’s phone', async () => {
  const cast = await createCast();
  const far = await cast.addPerson({siteIds: [cast.farSite.id]});
  const shift = await work(cast);
  const phones = await forEach(cast.viewers, syncedPhone);
  await ok(cast.manager.patch(`/shifts/${shift.id}`, {userId: far.id}));

  const told = await forEach(phones, async phone => {
    const {changes, deleted} = await phone.page();
    return changes.shifts.length - deleted.shifts.length;
  });
  const toldOf = count =>
    Object.keys(told).filter(name => told[name] === count);
  assert.deepEqual(toldOf(-1), ['employee', 'supervisor']);
  assert.deepEqual(toldOf(1), ['manager', 'farSupervisor']);
});
