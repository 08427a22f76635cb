import assert from 'node:assert/strict';
import {test} from 'node:test';
import {datesIn} from '@punchwell/rules/calendar';
import {PAY_SCHEDULES} from '@punchwell/rules/payPeriods';
import {ok} from '../support/index.js';
import {createWorkplace} from './workplace.js';
import {at, day, periodsFor, useServer} from './support.js';

const server = useServer();

const BEFORE = {from: day(-14), to: day(-1)};
const YEAR = {from: day(0), to: day(364)};

/** Minutes by person and code. It shares no code with the product's sums. */
function tally(lines) {
  const sums = {};
  for (const {userId, code, minutes} of lines) {
    const key = `${userId} ${code}`;
    sums[key] = (sums[key] ?? 0) + minutes;
    if (sums[key] === 0) delete sums[key];
  }
  return sums;
}

async function recordUpTo({id: orgId}, lte) {
  const entries = await server.store.list(
    'entries',
    {orgId, workDate: {lte}, standing: 'counted'},
    {columns: ['userId', 'hours']},
  );
  const leave = await server.store.list('leave', {
    orgId,
    date: {lte},
    status: 'approved',
    type: {not: 'unpaid'},
  });
  return [
    ...entries.flatMap(({userId, hours}) =>
      hours.map(line => ({userId, ...line})),
    ),
    ...leave.map(each => ({...each, code: each.type})),
  ];
}

const figuresOf = ({from, to, version, totals, adjustments}) => ({
  from,
  to,
  version,
  totals,
  adjustments: adjustments.map(({causes, ...rest}) => ({
    ...rest,
    causes: causes.map(({cause}) => cause),
  })),
});

async function runYear(payEvery, seed) {
  const {org, manager, chance, liveThrough} = await createWorkplace(
    server,
    seed,
  );
  const {period, close, reopen, spans} = periodsFor(server, manager);
  for (const date of datesIn(BEFORE)) await liveThrough(date);
  await ok(manager.patch('/org', {payEvery, payFrom: YEAR.from}));
  const opening = await recordUpTo(org, BEFORE.to);
  const closed = [];
  const paid = () => [...opening, ...closed.flatMap(({totals}) => totals)];
  const stillOpen = async () =>
    (await spans()).filter(span => span[2] === 'open');
  let reopenings = 0;

  const changeOn = day(chance.between(270, 320));
  let [[from, to]] = await stillOpen();
  for (const date of datesIn(YEAR)) {
    await liveThrough(date);
    if (date === changeOn) {
      const others = PAY_SCHEDULES.filter(each => each !== payEvery);
      await ok(manager.patch('/org', {payEvery: chance.pick(others)}));
    } else if (from <= date && chance.percent(to < date ? 40 : 2)) {
      closed.push(await ok(close(from)));
      assert.deepEqual(tally(paid()), tally(await recordUpTo(org, to)), date);
    } else if (closed.at(-1)?.canReopen && chance.percent(3)) {
      await ok(reopen(closed.pop().from));
      closed.forEach(each => (each.canReopen = false));
      reopenings += 1;
    } else {
      continue;
    }
    [[from, to]] = await stillOpen();
  }

  server.clock.set(at(day(400), '12:00'));
  const owed = [];
  for (const [start] of await stillOpen())
    owed.push(...(await period(start)).totals);
  assert.deepEqual(
    tally([...paid(), ...owed]),
    tally(await recordUpTo(org, day(400))),
  );
  for (const each of closed) {
    assert.deepEqual(figuresOf(await period(each.from)), figuresOf(each));
  }
  return {closed, reopenings};
}

const EVERY_YEAR_HAS = [
  'punch',
  'edit',
  'voided',
  'rules',
  'leave',
  'knock_on',
];

for (const [i, payEvery] of PAY_SCHEDULES.entries()) {
  const seed = Number(process.env.SIMULATION_SEED ?? 1938) + i;
  test(`a year of pay every ${payEvery} pays each minute once (seed ${seed})`, async () => {
    const {closed, reopenings} = await runYear(payEvery, seed);
    const causes = closed
      .map(figuresOf)
      .flatMap(each => each.adjustments)
      .flatMap(each => each.causes);
    assert.deepEqual(
      EVERY_YEAR_HAS.filter(cause => !causes.includes(cause)),
      [],
    );
    assert.ok(reopenings > 0);
  });
}
