import assert from 'node:assert/strict';
import {test} from 'node:test';
import {auditSteps} from '@punchwell/rules/audit';
import {ok, useTestServer} from '../support/index.js';
import {
  AWAY,
  NOWHERE,
  ON_SITE,
  at,
  createCrew,
  punch,
  timesOf,
} from './support.js';

const server = useTestServer();

const rest = (start, end) => ({start: at(start), end: at(end)});

/** At 20:00. With `clockIn`, the employee has been on the clock since 09:00. */
async function setUp({clockIn = true} = {}) {
  const crew = await createCrew(server, {employee: {faceCheck: false}});
  const {employee, manager} = crew;
  const clientId = 'shift';
  const entry = clockIn && (await ok(punch(employee, 'in', {clientId})));
  server.clock.set(at('20:00'));

  const pending = async () =>
    (await crew.rows('corrections')).find(each => each.status === 'pending');
  return {
    ...crew,
    entry,
    pending,
    /** Delivers taps such as `start 12:00`, in the order given. */
    async send(...taps) {
      let saved;
      for (const [kind, time] of taps.map(tap => tap.split(' '))) {
        const names = kind === 'in' ? {clientId} : {entry: clientId};
        saved = await crew.deliver(kind, time, names);
      }
      return saved;
    },
    ask: times =>
      ok(
        employee.post('/corrections', {
          entryId: entry.id,
          note: 'Late',
          ...times,
        }),
      ),
    async decide(status) {
      const {id} = await pending();
      await ok(manager.patch(`/corrections/${id}`, {status}));
      return ok(manager.get(`/entries/${entry.id}`));
    },
    deactivate: () =>
      ok(manager.patch(`/people/${employee.id}`, {active: false})),
  };
}

async function closedAt15(breaks = []) {
  const crew = await setUp();
  await crew.edit(crew.entry, {clockOut: at('15:00'), breaks});
  return crew;
}

test('a late break keeps the clock-out that the person asked for', async () => {
  const {ask, send, decide} = await closedAt15();
  await ask({proposedOut: at('18:00')});
  await send('start 12:00', 'end 12:30');
  assert.equal((await decide('approved')).workedMin, 510);
});

test('a late clock-out keeps the breaks that the person asked for', async () => {
  const {ask, send, decide} = await closedAt15([rest('12:00', '13:00')]);
  await ask({proposedBreaks: [rest('12:00', '12:15')]});
  await send('out 17:00');
  assert.equal((await decide('approved')).workedMin, 465);
});

test('two phones’ late punches ask for the same times, whichever comes first', async () => {
  const one = ['start 10:00', 'end 10:15'];
  const other = ['start 16:00', 'end 16:15', 'out 18:00'];
  for (const taps of [
    [...one, ...other],
    [...other, ...one],
  ]) {
    const {send, decide} = await closedAt15([rest('12:00', '12:30')]);
    assert.deepEqual((await send(...taps)).openFlags, ['sent_late']);
    const {clockOut, breaks} = await decide('approved');
    assert.equal(clockOut, at('18:00'));
    assert.deepEqual(
      timesOf(breaks),
      timesOf([
        rest('10:00', '10:15'),
        rest('12:00', '12:30'),
        rest('16:00', '16:15'),
      ]),
    );
  }
});

test('a punched break replaces the manager’s guess at it', async () => {
  const {send, decide} = await closedAt15([rest('12:00', '12:30')]);
  await send('start 12:20', 'end 12:50');
  assert.equal((await decide('approved')).workedMin, 330);
});

test('a rejected break doesn’t come back with the clock-out', async () => {
  const {send, decide} = await closedAt15();
  await send('start 12:00', 'end 13:00');
  await decide('rejected');
  await send('out 17:00');
  assert.equal((await decide('approved')).workedMin, 480);
});

test('a late punch that the request can’t show flags the entry', async () => {
  for (const [taps, flag, proposedOut] of [
    [['end 14:00'], 'out_of_order', undefined],
    [['out 17:00', 'out 18:00'], 'out_of_order', at('18:00')],
    [['out 18:00', 'out 17:00'], 'clock_skew', at('18:00')],
  ]) {
    const {send, pending} = await closedAt15([rest('12:00', '12:30')]);
    assert.equal((await send(...taps)).openFlags[0], flag);
    assert.equal((await pending())?.proposedOut, proposedOut);
  }
});

test('a shift that turns out to fit stays flagged for a punch that it couldn’t take', async () => {
  for (const getInTheWay of [
    crew => ok(punch(crew.employee, 'in')),
    crew => crew.deactivate(),
  ]) {
    const crew = await setUp({clockIn: false});
    await getInTheWay(crew);
    const entry = await crew.send('in 09:00', 'end 12:30', 'out 17:00');
    assert.deepEqual(
      [entry.workedMin, entry.openFlags[0]],
      [480, 'out_of_order'],
    );
  }
});

test('a deactivated person’s shift on a sick day stays flagged', async () => {
  const {employee, manager, deactivate, send} = await setUp({clockIn: false});
  const {id} = await ok(employee.post('/sick-days', {date: '2027-03-01'}));
  await ok(manager.patch(`/sick-days/${id}`, {status: 'approved'}));
  await deactivate();
  assert.equal((await send('in 09:00', 'out 17:00')).openFlags[0], 'on_leave');
});

test('a fast phone delivers a request that was made before a deactivation', async () => {
  const {employee, deactivate} = await setUp({clockIn: false});
  await deactivate();
  const fast = {queued: true, proposedIn: at('20:30'), sentAt: at('23:00')};
  assert.equal(
    (await ok(employee.post('/corrections', fast))).kind,
    'clock_in',
  );
});

test('an empty break at the start of another refuses no queued punch', async () => {
  const {entry, edit, send} = await setUp();
  await edit(entry, {breaks: [rest('12:00', '12:30'), rest('12:00', '12:00')]});
  assert.equal((await send('out 12:10')).clockOut, at('12:30'));
});

test('repeating a clock-out whose time was moved brings no erased position back', async () => {
  const {employee, entry, edit, deliver} = await setUp();
  await ok(employee.post('/deletion-requests', {scope: 'location'}));
  server.clock.set(at('21:00'));
  await edit(entry, {breaks: [rest('20:15', '20:30')]});
  const out = {entry: entry.id, clientId: 'out'};
  await deliver('out', '17:00', {...out, ...NOWHERE});
  const {outLat, outOnSite} = await deliver('out', '17:00', {
    ...out,
    ...ON_SITE,
  });
  assert.deepEqual([outLat, outOnSite], [null, true]);
});

test('repeating a clock-out leaves a reopened entry alone', async () => {
  const {entry, edit, deliver} = await setUp();
  const out = {entry: entry.id, clientId: 'out', ...AWAY};
  await deliver('out', '17:00', out);
  const reopened = await edit(entry, {clockOut: null});
  assert.deepEqual(await deliver('out', '17:00', out), reopened);
});

test('the history shows a flag that the entry earned by staying open', async () => {
  const {employee, entry} = await setUp();
  server.clock.set(at('09:00', 2));
  await ok(punch(employee, 'out', {entry: entry.id}));
  const {audit} = await ok(employee.get(`/entries/${entry.id}`));
  assert.deepEqual(auditSteps(audit).at(-1).changes.flags?.to, [
    'over_16h',
    'overran',
  ]);
});
