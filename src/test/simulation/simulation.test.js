import {HOUR_MS, MINUTE_MS, toInstant} from '@punchwell/rules/calendar';
import {withTimeFlags} from '@punchwell/rules/flags';
import {isProvisional} from '@punchwell/rules/provisional';
import {partAfter, partBefore} from '@punchwell/rules/switches';
import {wholeSecond} from '@punchwell/rules/wholeSeconds';
import {selectKioskPeople} from '@redux/kioskSelectors';
import {selectMyEntries} from '@redux/punchSelectors';
import {createChance} from '../../../dev/world/chance';
import {startServerProcess} from '../support/serverProcess';
import {createSimulatedKiosk} from './kiosk';
import {createSimulatedManager} from './manager';
import {createSimulatedPhone} from './phone';

const PUNCHES = Number(process.env.SIMULATION_PUNCHES ?? 320);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
// About three weeks' worth, which is within the life of their receipts.
const MOST_TAPS_RESTORED = 2500;

// Nobody else touches the first three's hours, so those must be exactly what they tapped.
const UNDISTURBED = 3;
const CLOCK_ERRORS_BY_PERSON = [
  [0],
  [0],
  [0],
  [0],
  [-HOUR_MS],
  [10 * MINUTE_MS],
  [0, 0],
  [0, -40000],
];

// These have no phone, and nobody disturbs them either.
const KIOSK_ONLY = 2;

const figures = {};
const phones = [];
let now = Date.parse('2027-03-01T12:00:00Z');
let server;
let kiosk;
let people;
let undisturbed;

const devices = () => [...phones, kiosk];
const allTaps = () => devices().flatMap(device => device.taps());
const sorted = (rows, describe) => rows.map(describe).sort();
const tally = name => (figures[name] = (figures[name] ?? 0) + 1);
const entriesOf = ({id}) =>
  server.ask('list', 'entries', {userId: id}, {orderBy: ['clockIn']});

async function simulate() {
  let isKind = true;
  let isDown = false;
  const chance = createChance(SEED);
  server = startServerProcess('restore');
  await server.ask('setTime', now);
  const crew = await server.ask(
    'createCrew',
    CLOCK_ERRORS_BY_PERSON.length,
    KIOSK_ONLY,
  );
  const world = {
    ...crew,
    server,
    chance,
    tally,
    now: () => now,
    isKind: () => isKind,
    isDown: () => isDown,
  };
  people = crew.people;
  for (const [i, person] of people.entries()) {
    for (const clockErrorMs of CLOCK_ERRORS_BY_PERSON[i]) {
      phones.push(await createSimulatedPhone(world, {person, clockErrorMs}));
    }
  }
  kiosk = await createSimulatedKiosk(world, {
    honest: crew.kioskOnly,
    others: people.slice(UNDISTURBED, UNDISTURBED + 2),
  });
  undisturbed = [...people.slice(0, UNDISTURBED), ...crew.kioskOnly];
  const manager = createSimulatedManager(world, people.slice(UNDISTURBED));

  const settle = () => Promise.all(devices().map(each => each.settle()));
  async function workUntil(taps) {
    while (allTaps().length < taps) {
      await Promise.all([...devices(), manager].map(actor => actor.takeTurn()));
      await settle();
      const next = now + chance.between(5 * MINUTE_MS, 3 * HOUR_MS);
      await server.ask('setTime', next);
      now = next;
    }
  }

  async function restore() {
    const count = async () => (await server.ask('list', 'punches', {})).length;
    isDown = true;
    await settle();
    const before = await count();
    await server.ask('setTime', (now += 10 * MINUTE_MS));
    await server.ask('restore', {});
    figures['punches that the restore took'] = before - (await count());
    isDown = false;
  }

  isKind = false;
  await workUntil(PUNCHES / 2);
  await server.ask('backUp');
  await workUntil(PUNCHES / 2 + Math.min(PUNCHES / 4, MOST_TAPS_RESTORED));
  await restore();
  await workUntil(PUNCHES);

  isKind = true;
  for (const device of devices()) await device.sendEverything();
  await manager.approveAll(undisturbed);
  for (const device of devices()) await device.sync();
}

beforeAll(simulate, 120000 + PUNCHES * 200);

afterAll(async () => {
  await Promise.all(devices().map(each => each.close()));
  await server.close();
  if (process.env.SIMULATION_PUNCHES) {
    process.stdout.write(
      `${sorted(Object.entries(figures), pair => pair.join(': ')).join('\n')}\n`,
    );
  }
});

describe(`${PUNCHES} punches through faults, crashes, edits and a restore, with seed ${SEED}`, () => {
  test('no tap is lost or doubled, and a queued one has its phone’s time', async () => {
    // The server's own punch ends a shift whose unproved clock-out still waits.
    const rows = (await server.ask('list', 'punches', {})).filter(
      ({clientId}) => !clientId.endsWith(' end'),
    );
    const nameOf = ({userId, clientId, kind}) =>
      `${userId} ${clientId} ${kind}`;
    expect(sorted(rows, nameOf)).toEqual(sorted(allTaps(), nameOf));

    const tappedAt = new Map(allTaps().map(tap => [tap.clientId, tap.at]));
    const queued = rows.filter(row => row.queued);
    expect(
      queued.filter(row => row.tappedAt !== tappedAt.get(row.clientId)),
    ).toEqual([]);
    for (const row of rows) {
      [row.queued ? 'queued' : 'live', row.outcome, 'in all'].forEach(name =>
        tally(`punches ${name}`),
      );
    }
    expect(
      Math.min(queued.length, rows.length - queued.length, figures.crashes),
    ).toBeGreaterThan(0);
    expect(figures['punches that the restore took']).toBeGreaterThan(0);
  });

  test('every "Ask my manager" has a request, and every provisional shift a pending one', async () => {
    const list = (table, where) => server.ask('list', table, where);
    const askedAbout = async where =>
      (await list('corrections', where)).map(({entryId}) => entryId);
    const asks = await list('punches', {kind: 'ask_manager'});
    const provisional = (await list('entries', {})).filter(isProvisional);

    expect(asks.length).toBeGreaterThan(0);
    expect(await askedAbout({})).toEqual(
      expect.arrayContaining(asks.map(({entryId}) => entryId)),
    );
    expect(await askedAbout({status: 'pending'})).toEqual(
      expect.arrayContaining(provisional.map(({id}) => id)),
    );
  });

  test('undisturbed people’s entries all count, and hold exactly the times that they tapped', async () => {
    for (const person of undisturbed) {
      const entries = await entriesOf(person);
      const times = entries.flatMap(entry => [
        !entry.continuesId && entry.clockIn,
        ...entry.breaks.flatMap(({start, end}) => [start, end]),
        !partAfter(entry, entries) && entry.clockOut,
      ]);
      const taps = allTaps().filter(
        tap => tap.userId === person.id && tap.kind !== 'switch',
      );
      // Once approved, a provisional shift runs on through the clock-in that followed it.
      const followsAsk = (tap, i) =>
        tap.kind === 'clock_in' && taps[i - 1]?.kind === 'ask_manager';
      const timeOf = tap => wholeSecond(tap.at);
      const passed = taps.filter(followsAsk).map(timeOf);
      const matters = time => time && !passed.includes(time);
      expect([...new Set(times)].filter(matters)).toEqual(
        taps.map(timeOf).filter(matters),
      );
      expect(entries.filter(entry => entry.standing !== 'counted')).toEqual([]);
    }
  });

  test('each of their Switches began an entry in its job, where the last ended', async () => {
    for (const person of undisturbed) {
      const entries = await entriesOf(person);
      const joins = entries
        .filter(({continuesId}) => continuesId)
        .map(next => {
          const last = partBefore(next, entries);
          tally('switches checked');
          return [last.clockOut === next.clockIn, next.jobId];
        });
      const taps = allTaps().filter(
        ({userId, kind}) => userId === person.id && kind === 'switch',
      );
      expect(joins).toEqual(taps.map(({jobId}) => [true, jobId]));
    }
    expect(figures['switches checked']).toBeGreaterThan(0);
  });

  test('every held entry is in the review list', async () => {
    expect(
      await server.ask('list', 'entries', {standing: 'held', inReview: false}),
    ).toEqual([]);
  });

  test('each phone agrees with the server, and has nothing left to send', async () => {
    for (const {person, select, device} of phones) {
      const from = select(state => state.records.completeFrom) ?? '';
      const byId = entries =>
        Object.fromEntries(
          entries
            .filter(each => each.workDate >= from)
            // An entry that was fetched by itself has the flags that it had earned by staying open.
            .map(each => [each.id, withTimeFlags(each, toInstant(now))]),
        );
      expect(byId(select(selectMyEntries))).toEqual(
        byId(await entriesOf(person)),
      );
      expect(select(state => state.punches.items)).toEqual([]);
      expect(await device.photos.names()).toEqual([]);
    }
  });

  test('the kiosk agrees with the server about who is in, and has nothing left to send', async () => {
    const byId = list =>
      Object.fromEntries(list.map(({namesake, ...each}) => [each.id, each]));
    expect(byId(kiosk.select(selectKioskPeople))).toEqual(
      byId(await kiosk.listOnServer()),
    );
    const outboxes = Object.values(kiosk.select(state => state.kiosk.outboxes));
    expect(outboxes.flatMap(({items}) => items)).toEqual([]);
    expect(await kiosk.device.photos.names()).toEqual([]);
    figures['punches at the kiosk'] = kiosk.taps().length;
    expect(kiosk.taps().length).toBeGreaterThan(PUNCHES / 10);
  });

  test('the server itself never failed', async () => {
    expect(await server.ask('errors')).toEqual([]);
    expect(figures['real server faults']).toBeUndefined();
  });
});
