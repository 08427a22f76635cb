import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, refused, useTestServer} from '../support/index.js';
import {at, punch, selfie, timesOf} from './support.js';
import {AT_DEPOT, createSwitchingCrew} from './switching.js';

const server = useTestServer();
const setUp = options => createSwitchingCrew(server, options);

const schedule = ({manager, employee, site}, start, end) =>
  ok(
    manager.post('/shifts', {
      userId: employee.id,
      siteId: site.id,
      start: at(start),
      end: at(end),
    }),
  );

/** Server from 09:00, Host from 12:00 to 17:00, and half an hour off at 13:00. */
async function workTwoJobs({live}) {
  const first = await live('in', '09:00');
  const second = await live('switch', '12:00', first);
  await live('start', '13:00', second);
  await live('end', '13:30', second);
  return [first, await live('out', '17:00', second)];
}

test('switching dodges neither the 16 hours nor the scheduled end', async () => {
  const crew = await setUp();
  await schedule(crew, '09:00', '17:00');
  const first = await crew.live('in', '09:00');
  const second = await crew.live('switch', '18:00', first);
  assert.deepEqual(
    [second.scheduledEnd, second.overrunsAt],
    [at('17:00'), at('19:00')],
  );
  await crew.live('out', '02:00', second, {day: 2});

  assert.deepEqual(await crew.record(), [
    '09:00-18:00 counted 540',
    '18:00-02:00 counted 480 over_16h overran',
  ]);
  await crew.edit(first, {clockIn: at('11:00')});
  assert.equal((await crew.record())[1], '18:00-02:00 counted 480 overran');
});

test('an unscheduled shift overruns 12 hours after its first clock-in', async () => {
  const {live} = await setUp();
  const first = await live('in', '09:00');
  assert.equal(
    (await live('switch', '20:00', first)).overrunsAt,
    first.overrunsAt,
  );
});

test('a Switch at the start of the next scheduled shift carries on into it, and no further', async () => {
  const crew = await setUp();
  await schedule(crew, '09:00', '12:00');
  await schedule(crew, '13:00', '16:00');
  await schedule(crew, '18:00', '22:00');
  const first = await crew.live('in', '09:00');
  const endAfter = async (time, fields) =>
    (await crew.live('switch', time, first, fields)).scheduledEnd;

  assert.equal(await endAfter('11:45'), at('12:00'));
  assert.equal(await endAfter('12:55', AT_DEPOT), at('16:00'));
  assert.equal(await endAfter('16:10'), at('16:00'));
});

test('a failed face check follows the shift, and accepting one part leaves the other in Review', async () => {
  const {deliver, live, manager, record} = await setUp({faceCheck: true});
  const first = await deliver('in', '09:00', {photo: {score: 0.1}});
  const second = await live('switch', '09:01', first);
  assert.equal(second.faceResult, 'fail');
  await live('out', '17:00', second);
  await ok(manager.post('/entries/accept', {ids: [first.id]}));

  assert.deepEqual(await record(), [
    '09:00-09:01 counted 1',
    '09:01-17:00 counted 479 face_failed',
  ]);
});

for (const [score, result, flags] of [
  [0.97, 'pass', []],
  [0.1, 'fail', ['face_failed']],
]) {
  test(`a selfie that comes late gives its ${result} to every part`, async () => {
    const {employee, queued, live, entries} = await setUp({faceCheck: true});
    const first = await ok(punch(employee, 'in', queued('09:00')));
    await live('switch', '09:02', first);
    const third = await live('switch', '09:04', first, AT_DEPOT);
    assert.deepEqual(third.openFlags, ['face_missing']);
    await ok(
      selfie(employee, {score}, {clientId: first.clientId, queued: true}),
    );

    assert.deepEqual(
      (await entries()).map(each => [each.faceResult, each.openFlags]),
      Array(3).fill([result, flags]),
    );
  });
}

test('each part of a provisional shift counts only once a manager has approved it', async () => {
  const {employee, manager, site, queued, live, record, rows} = await setUp();
  const asked = await ok(
    employee.post('/corrections', {
      clientId: 'ask',
      siteId: site.id,
      proposedIn: at('09:00'),
      ...queued('09:00'),
    }),
  );
  const second = await live('switch', '09:05', {id: asked.entryId});
  await live('out', '17:00', second);
  const approve = ({id}) =>
    ok(manager.patch(`/corrections/${id}`, {status: 'approved'}));

  await approve(asked);
  assert.deepEqual(await record(), [
    '09:00-09:05 counted 5',
    '09:05-17:00 held 0 provisional',
  ]);
  await approve(
    (await rows('corrections')).find(({entryId}) => entryId === second.id),
  );
  assert.deepEqual(await record(), [
    '09:00-09:05 counted 5',
    '09:05-17:00 counted 475',
  ]);
});

test('a Switch from an entry that a manager has voided leaves both parts held', async () => {
  const {live, edit, sendSwitch, queued, record} = await setUp();
  const first = await live('in', '09:00');
  await edit(first, {standing: 'void'});
  server.clock.set(at('10:00'));
  await refused(sendSwitch(first.id), 'shift_ended');
  await ok(sendSwitch(first.id, queued('10:00')));

  assert.deepEqual(await record(), [
    '09:00-10:00 held 0 voided_while_open',
    '10:00- held 0 voided_while_open',
  ]);
});

test('voiding the first part, or ending it hours earlier, sends the second to Review until that is undone', async () => {
  const crew = await setUp();
  const [first] = await workTwoJobs(crew);
  async function secondAfter(changes) {
    await crew.edit(first, changes);
    const [, {openFlags, firstClockIn}] = await crew.entries();
    return [openFlags, firstClockIn];
  }

  assert.deepEqual(await secondAfter({standing: 'void'}), [
    ['lone_switch'],
    null,
  ]);
  assert.deepEqual(await secondAfter({standing: 'counted'}), [[], at('09:00')]);
  assert.deepEqual(await secondAfter({clockOut: at('10:00')}), [
    ['lone_switch'],
    null,
  ]);
  await crew.edit((await crew.entries())[1], {clockIn: at('10:00')});
  assert.deepEqual(await crew.record(), [
    '09:00-10:00 counted 60',
    '10:00-17:00 counted 390',
  ]);
});

test('lengthening one part moves the Switch, with the breaks between, and audits both', async () => {
  const crew = await setUp();
  const [first, second] = await workTwoJobs(crew);
  const endAt = time =>
    crew.manager.patch(`/entries/${first.id}`, {
      clockOut: at(time),
      reason: 'Served until then',
    });
  await refused(endAt('13:15'), 'entry_overlap');
  const {breaks} = await ok(endAt('14:00'));

  assert.deepEqual(timesOf(breaks), [[at('13:00'), at('13:30')]]);
  assert.deepEqual(await crew.record(), [
    '09:00-14:00 counted 270',
    '14:00-17:00 counted 180',
  ]);
  const {audit} = await ok(crew.manager.get(`/entries/${second.id}`));
  assert.deepEqual(
    audit
      .filter(({reason}) => reason === 'Served until then')
      .map(({field}) => field),
    ['clockIn', 'breaks'],
  );
});

test('someone who tapped Switch late asks for the right time, and no total changes', async () => {
  const crew = await setUp();
  const [, second] = await workTwoJobs(crew);
  const {id} = await ok(
    crew.employee.post('/corrections', {
      entryId: second.id,
      proposedIn: at('10:00'),
      note: 'On the door from 10',
    }),
  );
  await ok(crew.manager.patch(`/corrections/${id}`, {status: 'approved'}));

  assert.deepEqual(await crew.record(), [
    '09:00-10:00 counted 60',
    '10:00-17:00 counted 390',
  ]);
});

test('a queued clock-in that takes a provisional shift over keeps the job that it switched to', async () => {
  const {employee, site, jobs, queued, live} = await setUp();
  const asked = await ok(
    employee.post('/corrections', {
      clientId: 'ask',
      siteId: site.id,
      proposedIn: at('09:00'),
      ...queued('09:00'),
    }),
  );
  const second = await live('switch', '09:05', {id: asked.entryId});
  const entry = await live('in', '09:10', null, {
    ...queued('09:10'),
    jobId: jobs.server.id,
  });
  assert.deepEqual([entry.id, entry.jobId], [second.id, jobs.host.id]);
});
