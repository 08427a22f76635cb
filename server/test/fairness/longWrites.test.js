import assert from 'node:assert/strict';
import {test} from 'node:test';
import pg from 'pg';
import {eventually} from '../../../dev/world/eventually.js';
import {noteLostSpan} from '../../features/restore/lostSpans.js';
import {LONG_WRITE_REVISIONS} from '../../write.js';
import {at, punch} from '../clock/support.js';
import {form} from '../support/client.js';
import {ok, refused, startTestServer, useTestServer} from '../support/index.js';
import {createPhone} from '../support/phone.js';

const server = useTestServer();

const WEEK = {from: '2027-03-01', to: '2027-03-07'};
const LONG = {isLong: true};

const waiting = async () =>
  (
    await server.sql(`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`)
  ).length;

/** Calls `meanwhile()` while `request()` waits to write to `table`, and gives the request's answer. */
async function heldAt(table, request, meanwhile) {
  const holder = new pg.Client(server.databaseUrl);
  await holder.connect();
  await holder.query(`begin; lock "${table}" in share mode`);
  const answer = request();
  try {
    await eventually(async () => assert.equal(await waiting(), 1));
    await meanwhile();
  } finally {
    await holder.end();
  }
  return answer;
}

async function setUp() {
  server.clock.set(at('15:00'));
  const team = await server.createTeam({employee: {faceCheck: false}});
  const draftFor = ({id: userId}, start, end) =>
    ok(
      team.manager.post('/shifts', {
        userId,
        siteId: team.site.id,
        start: at(start),
        end: at(end),
        draft: true,
      }),
    );
  return {...team, draftFor};
}

test('punches pass a week that is being published, which then takes them in', async () => {
  const {manager, employee, addPerson, draftFor} = await setUp();
  const [late, leaver, stayer] = await Promise.all(
    [1, 2, 3].map(() => addPerson({faceCheck: false})),
  );
  const over = await draftFor(late, '09:00', '12:00');
  for (const each of [employee, leaver, stayer]) {
    await draftFor(each, '15:00', '20:00');
  }
  const left = await ok(punch(leaver, 'in'));
  const stayed = await ok(punch(stayer, 'in'));
  const phone = createPhone(manager);
  let arrived;

  const published = await ok(
    heldAt(
      'notices',
      () => manager.post('/shifts/publish', WEEK),
      async () => {
        arrived = await ok(punch(employee, 'in'));
        await ok(punch(leaver, 'out', {entry: left.id}));
        const queued = {queued: true, at: at('09:00'), sentAt: at('15:00')};
        await ok(punch(late, 'in', queued));
        await phone.sync();
        assert.deepEqual(phone.rows('shifts'), []);
      },
    ),
  );

  await phone.sync();
  const held = (kind, {id}) => phone.rows(kind).find(row => row.id === id);
  assert.equal(phone.rows('shifts').length, 4);
  assert.equal(held('shifts', over).attendance, 'worked');
  // A phone keeps the answer's row, since a sync brings none of a later revision.
  assert.deepEqual(
    published.shifts.find(({id}) => id === over.id),
    held('shifts', over),
  );
  assert.deepEqual(
    [arrived, stayed, left].map(entry => held('entries', entry).scheduledEnd),
    [at('20:00'), at('20:00'), null],
  );
});

test('the manager and the people whom an import changes can punch while it adds others', async () => {
  const {manager, employee, site, addSite, org} = await setUp();
  await ok(
    manager.patch(`/people/${manager.id}`, {
      faceCheck: false,
      siteIds: [site.id],
    }),
  );
  const other = await addSite({name: 'Harbour'});
  const text = `Name,Email\nSam Rivera,${employee.email}\nNoor Aziz,noor@example.com`;
  const {people} = await ok(
    heldAt(
      'userSites',
      () => manager.post('/people/import', form({text, siteIds: other.id})),
      async () => {
        await ok(punch(employee, 'in'));
        await ok(punch(manager, 'in'));
        assert.equal(await server.store.count('users', {orgId: org.id}), 2);
      },
    ),
  );
  assert.deepEqual(
    people.map(({outcome}) => outcome),
    ['changed', 'new'],
  );
  assert.equal(await server.store.count('users', {orgId: org.id}), 3);
});

test('on another server too, any other write waits for a long one, and punches pass both', async t => {
  const {manager, employee, draftFor} = await setUp();
  const {databaseUrl, clock} = server;
  const second = await startTestServer({databaseUrl, clock});
  t.after(second.close);
  const {id} = await draftFor(employee, '16:00', '20:00');
  let editing;
  await ok(
    heldAt(
      'syncDeletions',
      () => manager.post('/shifts/discard', WEEK),
      async () => {
        editing = second
          .client(manager.token)
          .patch(`/shifts/${id}`, {note: 'Grill'});
        await eventually(async () => assert.equal(await waiting(), 2));
        const {id: entry} = await ok(punch(employee, 'in'));
        const there = {...employee, ...second.client(employee.token)};
        await ok(punch(there, 'out', {entry}));
        assert.equal(await waiting(), 2);
      },
    ),
  );
  await refused(editing, 'not_found');
});

test('a long write is undone if punches have used up its revision', async () => {
  const {org, site} = await setUp();
  const writing = server.ctx.write(
    org.id,
    async w => {
      await w.update('sites', site.id, {name: 'Half made'});
      const where = {id: org.id};
      await server.store.increment(
        'orgs',
        where,
        'lastRevision',
        LONG_WRITE_REVISIONS,
      );
    },
    LONG,
  );
  await assert.rejects(writing, {code: 'server_busy'});
  assert.deepEqual(await server.store.get('sites', {id: site.id}), site);
});

test('revisions after a restore pass those of the long writes that it lost', async () => {
  const [kept, restored] = [await setUp(), await setUp()];
  const revisionAfter = async ({org}, options) =>
    (await server.ctx.write(org.id, w => w.org(), options)).lastRevision;
  for (let i = 0; i < 99; i++) await revisionAfter(kept, LONG);
  const second = {
    from: at('15:00'),
    to: at('15:00').replace('00.000', '01.000'),
  };
  await server.ctx.write(restored.org.id, w => noteLostSpan(w, second));
  assert.ok((await revisionAfter(restored)) > (await revisionAfter(kept)));
});

test('a punch that passes leave for several people is flagged as one on leave', async () => {
  const {manager, employee, addPerson} = await setUp();
  const userIds = [employee.id, (await addPerson()).id];
  const vacation = {type: 'vacation', from: WEEK.from, minutes: 480, userIds};
  let entry;
  await ok(
    heldAt(
      'leave',
      () => manager.post('/leave', vacation),
      async () => (entry = await ok(punch(employee, 'in'))),
    ),
  );
  const {flags} = await server.store.get('entries', {id: entry.id});
  assert.deepEqual([entry.flags, flags], [[], ['on_leave']]);
});
