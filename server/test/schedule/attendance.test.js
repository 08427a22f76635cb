import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, refused, useTestServer} from '../support/index.js';
import {createPhone} from '../support/phone.js';
import {createTeam, june} from './support.js';

const server = useTestServer();

async function passTo(instant) {
  server.clock.set(instant);
  await server.ctx.jobs.run('find missed shifts');
}

const attendanceOf = async (...shifts) =>
  Promise.all(
    shifts.map(
      async ({id}) => (await server.store.get('shifts', {id})).attendance,
    ),
  );

async function createCrew() {
  const team = await createTeam(server, {employee: {faceCheck: false}});
  const {manager, employee, site, schedule} = team;
  const plan = (day, from, to, more) =>
    ok(schedule({start: june(day, from), end: june(day, to), ...more}));
  const work = (day, from, to) =>
    ok(
      manager.post(`/people/${employee.id}/entries`, {
        clockIn: june(day, from),
        clockOut: june(day, to),
        siteId: site.id,
        reason: 'Forgot',
      }),
    );
  const giveLeave = async (day, more) =>
    (
      await ok(
        manager.post('/leave', {
          type: 'sick',
          from: `2027-06-${day}`,
          userIds: [employee.id],
          ...more,
        }),
      )
    ).leave[0];
  const mark = (shift, more, as = manager) =>
    as.post('/shifts/absences', {ids: [shift.id], ...more});
  return {...team, plan, work, giveLeave, mark};
}

test('a missed shift follows late punches, voiding, leave and its cancellation', async () => {
  const {manager, employee, site, plan, giveLeave} = await createCrew();
  const shift = await plan(10, '09:00', '17:00');
  const expect = async state =>
    assert.deepEqual(await attendanceOf(shift), [state]);
  await passTo(june(10, '16:59'));
  await expect(null);
  await passTo(june(11, '08:00'));
  await expect('missed');

  const queued = at => ({queued: true, at, sentAt: server.clock.now()});
  const place = {lat: site.lat, lng: site.lng, accuracyM: 10};
  const {id} = await ok(
    employee.post('/entries', {
      clientId: 'in',
      ...place,
      ...queued(june(10, '09:02')),
    }),
  );
  await expect('worked');
  const entry = await ok(
    employee.post(`/entries/${id}/clock-out`, {
      clientId: 'out',
      ...queued(june(10, '17:00')),
    }),
  );
  await ok(
    manager.patch(`/entries/${id}`, {
      version: entry.version,
      standing: 'void',
      reason: 'Someone else',
    }),
  );
  await expect('missed');

  const day = await giveLeave(10);
  await expect('leave');
  await ok(manager.post(`/leave/${day.id}/cancel`, {reason: 'Wrong day'}));
  await expect('missed');
});

test('a handover doesn’t pass for the shift before or after, and part of a day’s leave covers that', async () => {
  const {plan, work, giveLeave} = await createCrew();
  const shifts = [];
  for (const day of [10, 11, 12]) {
    shifts.push(await plan(day, '09:00', '13:00'));
    shifts.push(await plan(day, '13:00', '17:00'));
  }
  await passTo(june(13, '08:00'));
  await work(10, '09:00', '13:10');
  await work(11, '12:45', '17:00');
  await work(12, '08:55', '09:15');
  await giveLeave(11, {partDay: true, minutes: 225});
  await giveLeave(12, {partDay: true, minutes: 60});
  assert.deepEqual(await attendanceOf(...shifts), [
    ...['worked', 'missed'],
    ...['leave', 'worked'],
    ...['worked', 'missed'],
  ]);
});

test('holiday pay hides no unpunched shift, which is leave once it is marked', async () => {
  const {plan, work, giveLeave, mark} = await createCrew();
  const shifts = [
    await plan(10, '09:00', '17:00'),
    await plan(11, '09:00', '13:00'),
    await plan(11, '18:00', '22:00'),
  ];
  await passTo(june(12, '08:00'));
  await work(11, '09:00', '13:00');
  await giveLeave(10, {type: 'holiday'});
  await giveLeave(11, {type: 'holiday', minutes: 240});
  assert.deepEqual(await attendanceOf(...shifts), [
    'missed',
    'worked',
    'missed',
  ]);

  await ok(mark(shifts[0]));
  assert.deepEqual(await attendanceOf(shifts[0]), ['leave']);
  await ok(mark(shifts[0], {absent: false}));
  assert.deepEqual(await attendanceOf(shifts[0]), ['missed']);
});

test('only a shift that someone was expected to clock in for is missed', async () => {
  const {manager, plan, giveLeave, addPerson} = await createCrew();
  const leaver = await addPerson();
  const shifts = [
    await plan(10, '09:00', '17:00', {draft: true}),
    await plan(10, '09:00', '17:00', {userId: leaver.id}),
    await plan(10, '09:00', '17:00', {userId: manager.id}),
  ];
  await ok(manager.patch(`/people/${leaver.id}`, {active: false}));
  await giveLeave(11, {to: '2027-06-14', minutes: 480});
  // A day off inside their leave.
  shifts.push(await plan(12, '09:00', '17:00'));
  await passTo(june(13, '08:00'));
  assert.deepEqual(await attendanceOf(...shifts), [
    null,
    'untracked',
    'untracked',
    'leave',
  ]);
});

test('marking absent can be repeated and taken back, and lapses when the shift changes hands', async () => {
  const {manager, plan, work, mark, addPerson} = await createCrew();
  const [shift, worked] = [
    await plan(10, '09:00', '17:00'),
    await plan(11, '09:00', '17:00'),
  ];
  await refused(mark(shift), 'shift_not_over');
  server.clock.set(june(11, '18:00'));
  const marked = (await ok(mark(shift))).shifts;
  assert.deepEqual(
    marked.map(({attendance, absentBy}) => [attendance, absentBy]),
    [['absent', manager.id]],
  );
  assert.deepEqual((await ok(mark(shift))).shifts, marked);
  await ok(mark(shift, {absent: false}));
  assert.deepEqual(await attendanceOf(shift), ['missed']);

  await work(11, '09:00', '17:00');
  await ok(mark(shift, {ids: [shift.id, worked.id]}));
  const path = `/shifts/${shift.id}`;
  await ok(manager.patch(path, {note: 'No word'}));
  assert.deepEqual(await attendanceOf(shift, worked), ['absent', 'worked']);
  const userId = (await addPerson()).id;
  assert.equal((await ok(manager.patch(path, {userId}))).attendance, 'missed');
});

test('a new phone is sent a missed shift of any age, and no settled one', async () => {
  const {manager, plan, mark} = await createCrew();
  const missed = await plan(10, '09:00', '17:00');
  const absent = await plan(11, '09:00', '17:00');
  await passTo('2028-09-01T12:00:00.000Z');
  await ok(mark(absent));
  const phone = createPhone(manager);
  await phone.sync();
  assert.deepEqual(
    phone.rows('shifts').map(({id}) => id),
    [missed.id],
  );
});
