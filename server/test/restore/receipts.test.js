import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {deflateSync, inflateSync} from 'node:zlib';
import fc from 'fast-check';
import {
  AWAY,
  ON_SITE,
  at,
  clockIn,
  createCrew,
  punch,
  timesOf,
} from '../clock/support.js';
import {assertHas, deactivate, erase} from '../privacy/support.js';
import {ok, refused} from '../support/index.js';
import {startRestorableServer} from './restorable.js';

const server = await startRestorableServer(at('00:00'));
after(() => server.close());

const SHIFT = {in: '09:00', start: '12:00', end: '12:30', out: '17:00'};

/** Makes live punches at these times of a day, and gives their answers. */
async function work({employee}, taps, {day, entry, place = ON_SITE} = {}) {
  const answers = [];
  for (const [kind, time] of Object.entries(taps)) {
    server.clock.set(at(time, day));
    const fields = {...place, withReceipt: true};
    const sending =
      kind === 'in'
        ? clockIn(employee, fields)
        : punch(employee, kind, {entry: (entry ?? answers[0]).id, ...fields});
    answers.push(await ok(sending));
  }
  return answers;
}

const recover = (person, {receipt: {sealed}}) =>
  person.post('/punches/recover', {sealed});

async function handBack({employee}, answers) {
  for (const answer of answers) await ok(recover(employee, answer));
}

async function restore() {
  server.clock.set(at('20:00', 3));
  await server.restore();
}

// What a receipt leaves out, and what every saving makes anew.
const lasting = ({receipt, revision, version, breaks, ...entry}) => ({
  ...entry,
  ...{inLat: null, inLng: null, inDistanceM: null, faceScore: null},
  ...{outLat: null, outLng: null, outDistanceM: null},
  breaks: timesOf(breaks),
});

async function entriesOf({manager}) {
  const range = {from: '2027-03-01', to: '2027-03-07'};
  return (await ok(manager.get('/entries', range))).entries;
}

test('in whatever order their receipts come, entries return as they were, flags and all', async () => {
  const crews = [];
  const orders = fc.sample(
    fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], {minLength: 7}),
    {numRuns: 12, seed: 2027},
  );
  for (const order of orders) {
    const crew = await createCrew(server);
    const [entry] = await work(crew, {in: '09:00'});
    crews.push({...crew, order, entry});
  }
  await server.backUp();
  for (const crew of crews) {
    const rest = {start: '12:00', end: '12:30', out: '19:00'};
    crew.answers = [
      ...(await work(crew, rest, {entry: crew.entry, place: AWAY})),
      ...(await work(crew, SHIFT, {day: 2})),
    ];
  }
  await restore();

  for (const {answers, order, ...crew} of crews) {
    await handBack(
      crew,
      [...order, order[0]].map(i => answers[i]),
    );
    const entries = (await entriesOf(crew)).map(lasting);
    assert.deepEqual(entries, [answers[2], answers[6]].map(lasting));
    assert.deepEqual(
      entries.map(each => each.openFlags),
      [['outside_site'], []],
    );
    assert.equal((await crew.punches()).length, 8);
  }
});

test('a receipt holds no position, score or note, so it undoes no erasure', async () => {
  const crew = await createCrew(server);
  await server.backUp();
  const [entry] = await work(crew, {in: '09:00'});
  const request = {
    entryId: entry.id,
    proposedIn: at('08:30'),
    note: 'Migraine',
  };
  await ok(crew.employee.post('/corrections', request));
  const answers = await work(crew, {out: '17:00'}, {entry});
  const sealed = Buffer.from(answers[0].receipt.sealed, 'base64');
  assert.doesNotMatch(
    String(inflateSync(server.ctx.cipher.decrypt(sealed))),
    /40\.0002|0\.97|Migraine|Rivera|example/,
  );

  await ok(erase(crew.employee, 'location'));
  await restore();
  await handBack(crew, answers);
  assertHas((await entriesOf(crew))[0], {
    inLat: null,
    inOnSite: true,
    workedMin: 480,
  });
  assertHas((await crew.rows('corrections'))[0], {
    ...request,
    note: '',
    status: 'pending',
  });
});

test('a shift that a manager has typed in again is not paid twice', async () => {
  const crew = await createCrew(server);
  await server.backUp();
  const answers = await work(crew, SHIFT);
  await restore();
  await crew.addEntry({clockIn: at('08:55'), clockOut: at('17:00')});
  await handBack(crew, answers);
  const [typed, punched] = await entriesOf(crew);
  assertHas(typed, {standing: 'counted', workedMin: 485});
  assertHas(punched, {
    standing: 'held',
    workedMin: 0,
    clockOut: at('17:00'),
    openFlags: ['overlap'],
  });
});

test('a shift that was held behind one left open by the restore counts once that has its end, unless it does overlap', async () => {
  const crew = await createCrew(server);
  const [entry] = await work(crew, {in: '09:00'});
  await server.backUp();
  const answers = await work(crew, {out: '17:00'}, {entry});
  await restore();
  for (const [from, to, day] of [
    ['16:00', '18:00', 1],
    ['09:00', '13:00', 2],
  ]) {
    const held = await crew.deliver('in', from, {day});
    assertHas(await crew.deliver('out', to, {day, entry: held.id}), {
      standing: 'held',
    });
  }

  await handBack(crew, answers);
  assert.deepEqual(
    (await entriesOf(crew)).map(each => [
      each.standing,
      each.workedMin,
      each.openFlags.includes('overlap'),
    ]),
    [
      ['counted', 480, false],
      ['held', 0, true],
      ['counted', 240, false],
    ],
  );
});

test('a manager’s edit since the restore stands, and the lost break becomes a request', async () => {
  const crew = await createCrew(server);
  const [entry] = await work(crew, {in: '09:00'});
  await server.backUp();
  const answers = await work(
    crew,
    {start: '12:00', end: '12:30', out: '17:00'},
    {entry},
  );
  await restore();
  await crew.edit(entry, {clockOut: at('17:15')});
  await handBack(crew, answers);
  assertHas((await entriesOf(crew))[0], {clockOut: at('17:15'), breaks: []});
  assertHas((await crew.rows('corrections'))[0], {
    proposedOut: at('17:00'),
    proposedBreaks: [{start: at('12:00'), end: at('12:30')}],
  });
});

test('someone who has left gets their last shifts back, and is not left on the clock', async () => {
  const crew = await createCrew(server);
  const [entry] = await work(crew, {in: '09:00'});
  await server.backUp();
  const answers = [
    ...(await work(
      crew,
      {start: '12:00', end: '12:30', out: '17:00'},
      {entry},
    )),
    ...(await work(crew, {in: '09:00'}, {day: 2})),
  ];
  server.clock.set(at('11:00', 2));
  await deactivate(crew.manager, crew.employee);
  await restore();
  await handBack(crew, answers);
  const [first, last] = await entriesOf(crew);
  assertHas(first, {workedMin: 450, flags: []});
  assertHas(last, {workedMin: 120, flags: ['account_ended']});
});

test('a provisional shift returns still waiting for its approval', async () => {
  const crew = await createCrew(server);
  await server.backUp();
  const ask = {clientId: 'ask', proposedIn: at('09:00'), note: 'No signal'};
  const asked = await ok(
    crew.employee.post('/corrections', {...ask, withReceipt: true}),
  );
  const ended = await work(crew, {out: '13:00'}, {entry: {id: asked.entryId}});
  await restore();
  await handBack(crew, [asked, ...ended]);
  assertHas((await entriesOf(crew))[0], {
    workedMin: 0,
    openFlags: ['provisional'],
  });
  await ok(
    crew.manager.patch(`/corrections/${asked.id}`, {status: 'approved'}),
  );
  assertHas((await entriesOf(crew))[0], {workedMin: 240, openFlags: []});
});

test('a shift at a site that was added after the backup still counts', async () => {
  const crew = await createCrew(server);
  await server.backUp();
  const siteIds = [(await crew.addSite()).id];
  await ok(crew.manager.patch(`/people/${crew.employee.id}`, {siteIds}));
  const answers = await work(crew, SHIFT);
  await restore();
  await handBack(crew, answers.slice(-1));
  assertHas((await entriesOf(crew))[0], {siteId: null, workedMin: 450});
});

test('only a receipt that this server gave the caller is believed', async () => {
  const crew = await createCrew(server);
  const other = await createCrew(server, {
    employee: {email: crew.employee.email},
  });
  const [answer] = await work(crew, {in: '09:00'});
  await refused(recover(crew.manager, answer), 'not_found');
  await refused(recover(other.employee, answer), 'not_found');
  const somethingElse = server.ctx.cipher.encrypt('{}').toString('base64');
  for (const sealed of [
    'nonsense',
    answer.receipt.sealed.slice(4),
    somethingElse,
  ]) {
    await refused(
      recover(crew.employee, {receipt: {sealed}}),
      'receipt_unreadable',
    );
  }

  await ok(crew.employee.delete('/me'));
  const rehired = await crew.addPerson({email: crew.employee.email});
  await refused(recover(rehired, answer), 'not_found');
  assert.deepEqual((await ok(crew.manager.get('/org'))).restores, []);
});

test('a receipt from before punches had a source came from a phone', async () => {
  const crew = await createCrew(server);
  await server.backUp();
  const [{receipt}] = await work(crew, {in: '09:00'});
  const {cipher} = server.ctx;
  const text = inflateSync(
    cipher.decrypt(Buffer.from(receipt.sealed, 'base64')),
  );
  const older = String(text).replaceAll(',"source":"phone"', '');
  assert.doesNotMatch(older, /"phone"/);
  const sealed = cipher.encrypt(deflateSync(older)).toString('base64');
  await restore();
  await handBack(crew, [{receipt: {sealed}}]);
  assertHas((await entriesOf(crew))[0], {source: 'phone'});
});
