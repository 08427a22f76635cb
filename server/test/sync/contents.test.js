import assert from 'node:assert/strict';
import {beforeEach, test} from 'node:test';
import {DAY_MS} from '@punchwell/rules/calendar';
import {proposeCorrection} from '../../record/corrections.js';
import {addEntry} from '../support/entries.js';
import {ok, useTestServer} from '../support/index.js';
import {createPhone} from '../support/phone.js';
import {addShifts} from './shifts.js';

const server = useTestServer();

beforeEach(() => server.clock.set('2027-06-09T20:00:00Z'));

const idsOf = rows => rows.map(({id}) => id).sort();
const rowCount = byKind => Object.values(byKind).flat().length;

const workOn = (person, date, raise) =>
  addEntry(
    server,
    person,
    {clockIn: `${date}T14:00:00.000Z`, clockOut: `${date}T18:00:00.000Z`},
    raise,
  );

const removeShift = shift =>
  server.ctx.write(shift.orgId, w => w.remove('shifts', shift.id));

test('an employee gets all their own records, and nothing of a co-worker’s', async () => {
  const {org, site, employee, manager, addPerson} = await server.createTeam();
  const coworker = await addPerson();
  const own = await workOn(employee, '2025-01-06');
  await workOn(coworker, '2027-06-08');
  const [theirs] = await addShifts(server, coworker, 1);

  const phone = createPhone(employee);
  const pages = await phone.sync();
  await removeShift(theirs);
  pages.push(...(await phone.sync()));

  assert.deepEqual(idsOf(phone.rows('orgs')), [org.id]);
  assert.deepEqual(idsOf(phone.rows('users')), [employee.id]);
  assert.deepEqual(phone.rows('sites'), [site]);
  assert.deepEqual(phone.rows('entries'), [own]);
  assert.ok(pages[0].completeFrom < '2025-01-06');
  for (const {id} of [coworker, manager, theirs]) {
    assert.ok(!JSON.stringify(pages).includes(id));
  }
});

test('a manager gets recent weeks, and whatever older still needs them', async () => {
  const {employee, manager, addPerson} = await server.createTeam();
  const settled = await workOn(employee, '2027-05-09');
  const wanted = [
    await workOn(employee, '2027-05-10'),
    await workOn(employee, '2027-01-04', ['face_failed']),
    await addEntry(server, await addPerson(), {
      clockIn: '2027-02-01T14:00:00.000Z',
    }),
  ];
  const phone = createPhone(manager);
  const [first] = await phone.sync();
  assert.deepEqual([first.reset, first.completeFrom], [true, '2027-05-10']);
  assert.deepEqual(idsOf(phone.rows('entries')), idsOf(wanted));

  await server.ctx.write(employee.orgId, w =>
    proposeCorrection(w, settled, {clockOut: '2027-05-09T19:00:00.000Z'}),
  );
  for (const each of [phone, createPhone(manager)]) {
    await each.sync();
    assert.equal(each.rows('corrections').length, 1);
    assert.deepEqual(idsOf(each.rows('entries')), idsOf([...wanted, settled]));
  }
});

test('a manager doesn’t get a person’s own settings, and nobody gets bookkeeping columns', async () => {
  const {employee, manager} = await server.createTeam();
  const {changes} = await ok(manager.get('/sync'));
  const shown = person => changes.users.find(({id}) => id === person.id);
  const {reminderLeadMin, locale, faceLearns, ...rest} = await ok(
    employee.get('/me'),
  );
  const {mailSchedule, mailAnswers, mailWaiting, ...shared} = rest;
  assert.ok(mailSchedule && mailAnswers && mailWaiting);
  assert.deepEqual([reminderLeadMin, locale, faceLearns], [30, 'en', false]);
  assert.deepEqual(shown(employee), shared);
  assert.deepEqual(shown(manager), await ok(manager.get('/me')));
  assert.ok(!('lastRevision' in changes.orgs[0]));
});

test('later syncs carry only changes and deletions', async () => {
  const {employee} = await server.createTeam();
  const [gone] = await addShifts(server, employee, 2);
  const phone = createPhone(employee);
  const {cursor} = await phone.page();

  const idle = await phone.page();
  assert.deepEqual(
    [idle.cursor, idle.more, idle.reset, rowCount(idle.changes)],
    [cursor, false, undefined, 0],
  );

  await removeShift(gone);
  const [{copiedFrom, ...added}] = await addShifts(server, employee, 1);
  const {changes, deleted, reset} = await phone.page();
  assert.deepEqual([changes.shifts, rowCount(changes)], [[added], 1]);
  assert.deepEqual([deleted.shifts, reset], [[gone.id], undefined]);
});

test('a change of role starts the phone afresh', async () => {
  const {employee, manager} = await server.createTeam();
  const phone = createPhone(employee);
  await phone.sync();
  for (const [role, people] of [
    ['manager', 2],
    ['employee', 1],
  ]) {
    await ok(manager.patch(`/people/${employee.id}`, {role}));
    assert.equal((await phone.page()).reset, true);
    assert.equal(phone.rows('users').length, people);
  }
});

test('a cursor that is someone else’s, or altered, starts afresh', async () => {
  const {employee, manager} = await server.createTeam();
  const outside = await server.createTeam();
  const cursorOf = async person => (await ok(person.get('/sync'))).cursor;
  const foreign = [await cursorOf(manager), await cursorOf(outside.employee)];
  const altered = `A${await cursorOf(employee)}`;
  for (const since of ['', '0', '99999', 'nonsense', altered, ...foreign]) {
    assert.equal((await ok(employee.get('/sync', {since}))).reset, true);
  }
});

test('a phone that was away for longer than deletions are kept starts afresh', async () => {
  const {employee} = await server.createTeam();
  const [shift] = await addShifts(server, employee, 1);
  const [away, current] = [createPhone(employee), createPhone(employee)];
  await away.sync();
  await removeShift(shift);
  await current.sync();

  server.clock.advance(46 * DAY_MS);
  await server.ctx.jobs.run('forget old revisions');
  assert.equal(await server.store.count('syncDeletions'), 0);
  assert.equal((await current.page()).reset, undefined);
  assert.equal((await away.page()).reset, true);
  assert.deepEqual(away.rows('shifts'), []);
});
