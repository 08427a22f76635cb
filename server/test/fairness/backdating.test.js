import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually} from '../../../dev/world/eventually.js';
import {at, punch} from '../clock/support.js';
import {addEntry} from '../support/entries.js';
import {ok, refused, startTestServer, useTestServer} from '../support/index.js';
import {busyConnections, createGate} from './support.js';

const server = useTestServer({onError() {}});

const PEOPLE = 25;
const WEEK = {from: '2027-03-01', to: '2027-03-07'};
const reason = 'Agreed with Noor Aziz';

/** A team who each worked 8 hours on Monday and are clocked in on Tuesday. */
async function setUp() {
  server.clock.set(at('15:00', 2));
  const team = await server.createTeam();
  const people = [];
  for (let i = 0; i < PEOPLE; i++) {
    const person = await team.addPerson({faceCheck: false});
    await addEntry(server, person, {
      clockIn: at('14:00'),
      clockOut: at('22:00'),
    });
    await addEntry(server, person, {clockIn: at('14:00', 2)});
    people.push(person);
  }
  const rows = (table, where) =>
    server.store.list(table, {orgId: team.org.id, ...where});

  return {
    ...team,
    rows,
    backdate: overtimeDailyHours =>
      team.manager.patch('/org', {
        overtimeDailyHours,
        fromWeek: WEEK.from,
        reason,
      }),
    async notYetReached() {
      const waiting = (await rows('restatements')).map(({userId}) => userId);
      return people.find(({id}) => waiting.includes(id));
    },
    /** Asserts that everyone's Monday went through these amounts of overtime, each audited once. */
    async assertOvertimeWent(...steps) {
      const monday = {workDate: WEEK.from};
      const audit = await rows('auditLog', {
        cause: 'rules',
        field: 'overtimeMin',
      });
      const entries = await rows('entries', monday);
      assert.equal(entries.length, PEOPLE);
      for (const {id, overtimeMin} of entries) {
        const own = row => row.entryId === id;
        const history = audit.filter(own).sort((a, b) => a.version - b.version);
        assert.deepEqual(
          history.map(row => Number(row.newValue)),
          steps,
        );
        assert.equal(overtimeMin, steps.at(-1));
      }
      assert.deepEqual(await rows('restatements'), []);
    },
  };
}

/** Puts `interrupt()` before the write after next, when a backdated rule has reached some people. */
function midway(t, interrupt) {
  const {write} = server.ctx;
  const {mock} = t.mock.method(server.ctx, 'write');
  mock.mockImplementationOnce(
    (...input) => interrupt().then(() => write(...input)),
    1,
  );
}

async function failMidway(t, {backdate, notYetReached}) {
  midway(t, () => Promise.reject(new Error('Crashed')));
  await refused(backdate(7), 'server_error');
  assert.ok(await notYetReached());
}

test('writes that wait for their organisation hold no connection, so others can punch', async t => {
  const {org, manager, site} = await server.createTeam();
  const other = await server.createTeam({employee: {faceCheck: false}});
  const gate = createGate();
  t.after(gate.open);
  const slowWrite = server.ctx.write(org.id, gate.pass);
  const {mock} = t.mock.method(server.ctx, 'write');
  const waiting = Array.from({length: 20}, () =>
    ok(manager.patch(`/sites/${site.id}`, {radiusM: 60})),
  );
  await eventually(() => assert.equal(mock.callCount(), waiting.length));

  assert.equal(await busyConnections(server), 1);
  await ok(punch(other.employee, 'in'));
  gate.open();
  await Promise.all([slowWrite, ...waiting]);
});

test('someone whom a backdated rule has yet to reach can punch, and the rule still gets the blame', async t => {
  const team = await setUp();
  const gate = createGate();
  t.after(gate.open);
  midway(t, gate.pass);
  const backdating = ok(team.backdate(7));
  await eventually(() => assert.equal(gate.arrivals, 1));

  const person = await team.notYetReached();
  const [open] = await team.rows('entries', {
    userId: person.id,
    clockOut: null,
  });
  const closed = await ok(punch(person, 'out', {entry: open.id}));
  assert.equal(closed.workedMin, 60);

  gate.open();
  await backdating;
  await team.assertOvertimeWent(60);
});

test('a server that starts finishes what a crashed one left, before it answers', async t => {
  const team = await setUp();
  await failMidway(t, team);
  const {databaseUrl, clock, files} = server;
  await (await startTestServer({databaseUrl, clock, files})).close();
  await team.assertOvertimeWent(60);
});

test('servers that stay up finish it too, however many try at once', async t => {
  const team = await setUp();
  await failMidway(t, team);
  await Promise.all([1, 2].map(() => server.ctx.jobs.run('resume restating')));
  await team.assertOvertimeWent(60);
});

test('no file shows a rule half applied', async t => {
  const team = await setUp();
  const download = () => ok(team.manager.get('/timesheets.csv', WEEK));
  await failMidway(t, team);
  const file = await download();
  await team.assertOvertimeWent(60);
  assert.equal(file, await download());
});

test('a second change waits for the first', async t => {
  const team = await setUp();
  await failMidway(t, team);
  await ok(team.backdate(6));
  await team.assertOvertimeWent(60, 120);
});

test('a change that is sent again after a lost answer is applied once', async t => {
  const team = await setUp();
  await failMidway(t, team);
  await ok(team.backdate(7));
  await team.assertOvertimeWent(60);
});

test('a name that is erased meanwhile doesn’t come back in the reason', async t => {
  const team = await setUp();
  const leaver = await team.addPerson({name: 'Noor Aziz'});
  await failMidway(t, team);
  await ok(leaver.delete('/me'));
  await server.ctx.jobs.run('resume restating');
  await team.assertOvertimeWent(60);
  assert.doesNotMatch(JSON.stringify(await team.rows('auditLog')), /Noor|Aziz/);
});
