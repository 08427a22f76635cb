import assert from 'node:assert/strict';
import {readFile, readdir} from 'node:fs/promises';
import {test} from 'node:test';
import {addEntry} from '../support/entries.js';
import {ok, refused, useTestServer} from '../support/index.js';
import {createPhone} from '../support/phone.js';
import {createTeam, june} from './support.js';

const server = useTestServer();

const WEEK = {from: '2027-06-07', to: '2027-06-13'};
const draftOn = (day, more) => ({
  start: june(day, '09:00'),
  end: june(day, '17:00'),
  draft: true,
  ...more,
});
const idsOf = rows => rows.map(({id}) => id).sort();

test('a draft reaches only the phones that plan it, and leaves no trace on the others', async t => {
  const {manager, employee, schedule, addPerson} = await createTeam(server);
  const supervisor = await addPerson({role: 'supervisor'});
  const asking = {drafts: true};
  const phones = {
    manager: createPhone(manager, {asking}),
    olderApp: createPhone(manager),
    supervisor: createPhone(supervisor, {asking}),
    employee: createPhone(employee, {asking}),
  };
  async function held() {
    const counts = {};
    for (const [name, phone] of Object.entries(phones)) {
      await phone.sync();
      counts[name] = phone.rows('shifts').length;
    }
    return counts;
  }
  await held();
  const [theirs, planners] = [
    await employee.connect(),
    await manager.connect(),
  ];
  t.after(() => [theirs, planners].forEach(socket => socket.close()));

  await ok(schedule(draftOn(10)));
  await ok(schedule(draftOn(10, {userId: supervisor.id})));
  const mistake = await ok(schedule(draftOn(11)));
  await ok(manager.delete(`/shifts/${mistake.id}`));
  await planners.waitFor('records:changed');
  assert.deepEqual((await phones.employee.page()).deleted.shifts, []);
  assert.deepEqual(await held(), {
    manager: 2,
    olderApp: 0,
    supervisor: 1,
    employee: 0,
  });
  assert.deepEqual(theirs.events, []);
  assert.deepEqual((await ok(employee.get('/me/export'))).shifts, []);
  assert.equal((await ok(employee.get('/me/data'))).counts.shifts, 0);

  await ok(manager.post('/shifts/publish', WEEK));
  await theirs.waitFor('records:changed');
  assert.deepEqual(await held(), {
    manager: 2,
    olderApp: 2,
    supervisor: 2,
    employee: 1,
  });
});

test('a phone that begins to ask for drafts gets those that it missed', async () => {
  const {manager, schedule} = await createTeam(server);
  const draft = await ok(schedule(draftOn(10)));
  const asking = {};
  const phone = createPhone(manager, {asking});
  await phone.sync();
  asking.drafts = true;
  await phone.sync();
  assert.deepEqual(phone.rows('shifts'), [draft]);
});

test('a draft gives no expected end and no hours of leave until it is published', async () => {
  const {manager, employee, schedule} = await createTeam(server);
  await ok(schedule(draftOn('09')));
  await ok(schedule(draftOn(11)));
  const {id} = await addEntry(server, employee, {clockIn: june('09', '09:00')});
  const scheduledEnd = async () =>
    (await ok(employee.get(`/entries/${id}`))).scheduledEnd;
  assert.equal(await scheduledEnd(), null);
  const friday = {from: '2027-06-11', to: '2027-06-11'};
  await ok(
    manager.post('/leave', {type: 'sick', ...friday, userIds: [employee.id]}),
  );
  assert.equal((await ok(employee.get('/leave', friday))).leave[0].minutes, 0);

  const {shifts, skipped} = await ok(manager.post('/shifts/publish', WEEK));
  assert.equal(await scheduledEnd(), june('09', '17:00'));
  assert.deepEqual(
    skipped.map(({reason}) => reason),
    ['leave'],
  );
  assert.deepEqual((await ok(employee.get('/shifts', WEEK))).shifts, shifts);
  await refused(
    manager.patch(`/shifts/${shifts[0].id}`, {draft: true}),
    'shift_published',
  );
});

test('Publish takes just the drafts that were shown', async () => {
  const {manager, employee, schedule, addSite} = await createTeam(server);
  const {id: siteId} = await addSite({name: 'Depot'});
  const shown = [
    await ok(schedule(draftOn(10, {siteId}))),
    await ok(schedule(draftOn(11, {siteId}))),
  ];
  await ok(schedule(draftOn(12)));
  await ok(schedule(draftOn(14, {siteId})));
  const send = (what, count) =>
    manager.post(`/shifts/${what}`, {...WEEK, siteId, count});

  await refused(send('publish', 1), 'drafts_changed');
  await refused(send('discard', 1), 'drafts_changed');
  assert.deepEqual(idsOf((await ok(send('publish', 2))).shifts), idsOf(shown));
  assert.deepEqual((await ok(send('publish', 2))).shifts, []);
  const month = {from: '2027-06-01', to: '2027-06-30'};
  for (const list of [
    employee.get('/shifts', month),
    manager.get('/shifts', {...month, draft: false}),
  ]) {
    assert.deepEqual(idsOf((await ok(list)).shifts), idsOf(shown));
  }
});

test('only the code that plans shifts, or marks their attendance, reads or writes them directly', async () => {
  const root = new URL('../../', import.meta.url);
  const direct =
    /\.(list|get|count\w*|insert\w*|update\w*|remove\w*)\(\s*'shifts'(?![^;]*PUBLISHED)/;
  const found = [];
  for (const file of await readdir(root, {recursive: true})) {
    if (
      !file.endsWith('.js') ||
      /^(test|node_modules|features\/schedule)\//.test(file)
    )
      continue;
    if (direct.test(await readFile(new URL(file, root), 'utf8')))
      found.push(file);
  }
  assert.deepEqual(found.sort(), [
    'features/attendance/missedShifts.js',
    'features/org/shiftHours.js',
    'features/privacy/erasing/account.js',
    'record/attendance.js',
    'record/saveShifts.js',
  ]);
});
