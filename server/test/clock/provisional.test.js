import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {insertCorrection} from '../../record/corrections.js';
import {ok, refused, useTestServer} from '../support/index.js';
import {csvRows} from '../timesheets/support.js';
import {ON_SITE, at, createCrew, punch} from './support.js';

const server = useTestServer();
const DAY = {from: '2027-03-01', to: '2027-03-01'};

async function setUp() {
  const crew = await createCrew(server, {employee: {faceCheck: false}});
  const {employee, manager, site} = crew;
  const sendAsk = (time, fields) =>
    employee.post('/corrections', {
      clientId: randomUUID(),
      siteId: site.id,
      proposedIn: at(time),
      ...crew.queued(time),
      ...fields,
    });
  const answer = ({id}, fields) =>
    manager.patch(`/corrections/${id}`, {status: 'approved', ...fields});
  return {
    ...crew,
    sendAsk,
    answer,
    ask: (time, fields) => ok(sendAsk(time, fields)),
    approve: (request, fields) => ok(answer(request, fields)),
    /** Moves the clock to `time`, and punches live. */
    live(kind, time, entry) {
      server.clock.set(at(time));
      return ok(punch(employee, kind, {entry, ...ON_SITE}));
    },
    /** Each entry as `09:00-13:00 counted 240`, then its open flags. */
    async record() {
      const {entries} = await ok(manager.get('/entries', DAY));
      const time = instant => instant?.slice(11, 16) ?? '';
      return entries.map(
        ({clockIn, clockOut, standing, workedMin, openFlags}) =>
          [
            `${time(clockIn)}-${time(clockOut)}`,
            standing,
            workedMin,
            ...openFlags,
          ].join(' '),
      );
    },
    statuses: async () =>
      (await crew.rows('corrections')).map(({status}) => status),
  };
}

test('refused at 09:00, gone at 13:00 and approved at 20:00 is four hours, and none before that', async () => {
  const {ask, live, approve, record, manager} = await setUp();
  const paid = async () =>
    (await csvRows(manager, {...DAY, layout: 'totals'}))[0]['Worked minutes'];
  const request = await ask('09:00');
  await live('out', '13:00', request.clientId);
  assert.deepEqual(await record(), ['09:00-13:00 held 0 provisional']);
  assert.equal(await paid(), '0');

  server.clock.set(at('20:00'));
  await approve(request);
  assert.deepEqual(await record(), ['09:00-13:00 counted 240']);
  assert.equal(await paid(), '240');
});

test('approved during a break, it runs on as an ordinary shift', async () => {
  const {ask, live, approve, record} = await setUp();
  const request = await ask('09:00');
  await live('start', '11:00', request.entryId);
  await approve(request);
  await live('end', '11:30', request.clientId);
  await live('out', '13:00', request.clientId);
  assert.deepEqual(await record(), ['09:00-13:00 counted 210']);
});

test('a manager who saw it running doesn’t approve its end unseen', async () => {
  const {ask, live, answer} = await setUp();
  const request = await ask('09:00');
  await live('out', '19:00', request.entryId);
  await refused(
    answer(request, {revision: request.revision}),
    'request_changed',
  );
});

for (const order of [
  ['ask', 'work'],
  ['work', 'ask'],
]) {
  test(`07:00 asked for and 17:00-21:00 worked are two entries (${order.join(', then ')})`, async () => {
    const {ask, live, answer, approve, record} = await setUp();
    let request;
    const steps = {
      ask: async () => (request = await ask('07:00')),
      work: async () => live('out', '21:00', (await live('in', '17:00')).id),
    };
    for (const step of order) await steps[step]();

    await refused(answer(request), 'clock_out_required');
    await approve(request, {clockOut: at('11:00')});
    assert.deepEqual(await record(), [
      '07:00-11:00 counted 240',
      '17:00-21:00 counted 240',
    ]);
  });
}

test('a clock-in minutes later counts at once, and only the minutes before it are at stake', async () => {
  for (const [status, result] of [
    ['approved', '09:00-13:00 counted 240'],
    ['rejected', '09:12-13:00 counted 228'],
  ]) {
    const {ask, live, approve, record} = await setUp();
    const request = await ask('09:00');
    await live('in', '09:12');
    assert.deepEqual(await record(), ['09:12- counted 0']);
    // From a phone that still knows the shift by its request.
    await live('out', '13:00', request.clientId);
    await approve(request, {status});
    assert.deepEqual(await record(), [result]);
  }
});

test('asked just after a clock-in, it is for that entry, unless the manager gives it an end', async () => {
  for (const [fields, result] of [
    [{}, ['09:00- counted 0']],
    [{clockOut: at('09:20')}, ['09:00-09:20 counted 20', '09:40- counted 0']],
  ]) {
    const {ask, live, approve, record} = await setUp();
    await live('in', '09:40');
    await approve(await ask('09:00'), fields);
    assert.deepEqual(await record(), result);
  }
});

test('a request never moves a clock-in later', async () => {
  const {ask, live, approve, record} = await setUp();
  await live('in', '09:00');
  server.clock.set(at('09:10'));
  await approve(await ask('09:05'));
  assert.deepEqual(await record(), ['09:00- counted 0']);
});

test('two phones that ask for one shift share its entry and its request', async () => {
  const {ask, sendAsk, live, approve, record} = await setUp();
  const tried = time => [{at: at(time), refusal: 'weak_fix'}];
  const first = await ask('08:55', {note: 'Cellar', tries: tried('08:55')});
  const other = {clientId: 'other', note: 'Still here', tries: tried('08:50')};
  const {id, note, tries} = await ask('08:50', other);
  assert.deepEqual(
    [id, note, tries],
    [first.id, 'Cellar\nStill here', [...tried('08:50'), ...tried('08:55')]],
  );
  const repeat = await sendAsk('08:50', other);
  assert.deepEqual([repeat.status, repeat.body.id], [200, id]);

  await live('out', '13:00', 'other');
  await approve(first);
  assert.deepEqual(await record(), ['08:50-13:00 counted 250']);
});

test('rejected while it runs, it is void, and a clock-out tapped unawares brings it back to Review', async () => {
  const {ask, approve, deliver, record} = await setUp();
  const request = await ask('08:30');
  await approve(request, {status: 'rejected'});
  assert.deepEqual(await record(), ['08:30- void 0']);
  await deliver('out', '09:00', {entry: request.clientId, ...ON_SITE});
  assert.deepEqual(await record(), ['08:30-09:00 held 0 voided_while_open']);
});

test('withdrawn, it is void, and the person can ask afresh', async () => {
  const {ask, employee, record} = await setUp();
  await ok(employee.post(`/corrections/${(await ask('08:30')).id}/withdraw`));
  await ask('08:45');
  assert.deepEqual(await record(), [
    '08:30- void 0',
    '08:45- held 0 provisional',
  ]);
});

test('someone who forgot to clock out of it adds the real time to the same request', async () => {
  const {ask, live, approve, record, employee} = await setUp();
  const request = await ask('09:00');
  await live('out', '23:00', request.entryId);
  const real = {
    entryId: request.entryId,
    proposedOut: at('13:00'),
    note: 'Forgot',
  };
  assert.equal((await ok(employee.post('/corrections', real))).id, request.id);
  await approve(request);
  assert.deepEqual(await record(), ['09:00-13:00 counted 240']);
});

test('approving it doesn’t vouch for a clock-out that looks forgotten', async () => {
  const {ask, live, answer, approve, record} = await setUp();
  const request = await ask('09:00');
  await live('out', '23:00', request.entryId);
  await refused(answer(request, {bulk: true}), 'decide_singly');
  await approve(request);
  assert.deepEqual(await record(), ['09:00-23:00 counted 840 overran']);
});

test('counting or voiding the entry itself answers its request', async () => {
  for (const [decide, status] of [
    [
      ({manager}, id) => ok(manager.post('/entries/accept', {ids: [id]})),
      'approved',
    ],
    [
      ({edit}, id) => edit({id}, {clockIn: at('08:45'), standing: 'counted'}),
      'approved',
    ],
    [({edit}, id) => edit({id}, {standing: 'void'}), 'rejected'],
  ]) {
    const crew = await setUp();
    await decide(crew, (await crew.ask('08:30')).entryId);
    assert.deepEqual(await crew.statuses(), [status]);
  }
});

test('a start that a manager has corrected survives the approval', async () => {
  const {ask, edit, approve, record} = await setUp();
  const request = await ask('08:00');
  await edit({id: request.entryId}, {clockIn: at('08:45')});
  await approve(request);
  assert.deepEqual(await record(), ['08:45- counted 0']);
});

test('a deactivation ends it, whether the request arrives before or after', async () => {
  for (const arrivesFirst of [true, false]) {
    const {ask, approve, record, manager, employee} = await setUp();
    const early = arrivesFirst && (await ask('09:00'));
    server.clock.set(at('12:00'));
    await ok(manager.patch(`/people/${employee.id}`, {active: false}));
    server.clock.set(at('15:00'));
    await approve(early || (await ask('09:00')));
    assert.deepEqual(await record(), ['09:00-12:00 counted 180 account_ended']);
  }
});

test('a request that arrives after the rest of its shift makes it whole', async () => {
  const {ask, deliver, approve, record} = await setUp();
  await deliver('out', '09:00', {entry: 'ask', ...ON_SITE});
  await approve(await ask('06:00', {clientId: 'ask'}));
  assert.deepEqual(await record(), ['06:00-09:00 counted 180']);
});

test('a missed clock-in that a program sends keeps its breaks', async () => {
  const {employee, approve, record} = await setUp();
  const request = await ok(
    employee.post('/corrections', {
      proposedIn: at('06:00'),
      proposedBreaks: [{start: at('07:00'), end: at('07:30')}],
      note: 'Flat battery',
    }),
  );
  await approve(request, {clockOut: at('09:00')});
  assert.deepEqual(await record(), ['06:00-09:00 counted 150']);
});

test('a request stored with no entry, as version 1.0 did, never takes in a later shift', async () => {
  const {org, employee, live, answer, approve, record} = await setUp();
  const request = await server.ctx.write(org.id, w =>
    insertCorrection(w, {
      userId: employee.id,
      kind: 'clock_in',
      source: 'person',
      workDate: DAY.from,
      proposedIn: at('07:00'),
    }),
  );
  await live('in', '10:00');
  await refused(answer(request), 'clock_out_required');
  await approve(request, {clockOut: at('08:00')});
  assert.deepEqual(await record(), [
    '07:00-08:00 counted 60',
    '10:00- counted 0',
  ]);
});

test('erasing location data removes the tries, and a late request brings none back', async () => {
  const {ask, employee, rows, site} = await setUp();
  const tries = [
    {
      at: at('05:00'),
      refusal: 'outside_site',
      siteId: site.id,
      distanceM: 12000,
    },
  ];
  assert.deepEqual((await ask('05:00', {tries})).tries, tries);
  await ok(employee.post('/deletion-requests', {scope: 'location'}));
  await ask('08:00', {tries});
  assert.deepEqual(
    (await rows('corrections')).map(each => each.tries),
    [null, null],
  );
});

test('a manager sees the tries, and a bookkeeper doesn’t', async () => {
  const {ask, manager, addPerson} = await setUp();
  const tries = [{at: at('09:00'), refusal: 'outside_site', distanceM: 800}];
  const {entryId} = await ask('09:00', {tries});
  for (const [viewer, seen] of [
    [manager, tries],
    [await addPerson({role: 'bookkeeper'}), null],
  ]) {
    const {corrections} = await ok(viewer.get('/corrections', DAY));
    const {requests} = await ok(viewer.get(`/entries/${entryId}`));
    assert.deepEqual([corrections[0].tries, requests[0].tries], [seen, seen]);
  }
});

test('a clock-in takes its provisional shift over even if a later shift arrived first', async () => {
  const {ask, live, deliver, approve, rows} = await setUp();
  const request = await ask('09:00');
  await live('out', '21:00', (await live('in', '17:00')).id);
  const {id} = await deliver('in', '09:30');
  await deliver('out', '13:00', {entry: id});
  await approve(request);
  assert.deepEqual(
    [id, (await rows('entries')).map(({workedMin}) => workedMin)],
    [request.entryId, [240, 240]],
  );
});

test('a manager who clocks them in by hand counts that shift, and starts no second one', async () => {
  const {ask, live, record, statuses, manager, employee, site} = await setUp();
  const {entryId} = await ask('09:00');
  await live('start', '10:00', entryId);
  await live('end', '10:30', entryId);
  const form = {
    siteId: site.id,
    clockIn: at('08:55'),
    breaks: [],
    reason: 'Saw them arrive',
    clientId: randomUUID(),
  };
  const add = () => ok(manager.post(`/people/${employee.id}/entries`, form));
  assert.deepEqual([(await add()).id, (await add()).id], [entryId, entryId]);
  await live('out', '13:00', entryId);
  assert.deepEqual(await record(), ['08:55-13:00 counted 215']);
  assert.deepEqual(await statuses(), ['approved']);
});
