import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {MINUTE_MS, addMs} from '../calendar.js';
import {orderProblem} from '../entryChecks.js';
import {LIMITS} from '../limits.js';
import {applyPunch} from '../punch/apply.js';
import {replay} from '../punch/replay.js';
import {
  BREAK_END,
  BREAK_START,
  CLOCK_IN,
  CLOCK_OUT,
  clampTime,
  punchChanges,
  tappedBy,
  wrongState,
} from '../punches.js';
import {stateOf} from '../workedTime.js';

const KINDS = [CLOCK_IN, BREAK_START, BREAK_END, CLOCK_OUT];
const at = time => new Date(`2027-03-01T${time}Z`).toISOString();
const rest = (start, end) => ({start: at(start), end: at(end)});
const CLOSED = {
  state: 'closed',
  clockIn: at('09:00'),
  clockOut: at('15:00'),
  breaks: [rest('10:00', '10:15'), rest('14:00', '15:00')],
};

const anyPunches = fc.array(
  fc.record({
    kind: fc.constantFrom(BREAK_START, BREAK_END, CLOCK_OUT),
    at: fc.nat(900).map(minutes => addMs(at('06:00'), minutes * MINUTE_MS)),
  }),
  {minLength: 1},
);
const forAnyPunches = check =>
  fc.assert(fc.property(anyPunches, check), {seed: 5, numRuns: 500});

test('each state allows only its own punches', () => {
  const allowed = entry => KINDS.filter(kind => !wrongState(entry, kind));
  assert.deepEqual(allowed(null), [CLOCK_IN]);
  assert.deepEqual(allowed({state: 'open', breaks: []}), [
    BREAK_START,
    CLOCK_OUT,
  ]);
  assert.deepEqual(allowed({state: 'onBreak'}), [BREAK_END, CLOCK_OUT]);
  assert.deepEqual(allowed({state: 'open', breaks: Array(LIMITS.breaks.max)}), [
    CLOCK_OUT,
  ]);
});

test('punches at any times, once clamped, leave an entry in order', () => {
  forAnyPunches(punches => {
    let entry = punchChanges(null, CLOCK_IN, at('09:00'));
    for (const punch of punches) {
      if (wrongState(entry, punch.kind)) continue;
      const time = clampTime(entry, punch.at, at('18:00'));
      entry = {...entry, ...punchChanges(entry, punch.kind, time)};
      assert.ok(time <= at('18:00'));
      assert.equal(orderProblem(entry), null);
      assert.equal(entry.state, stateOf(entry));
    }
  });
});

test('an entry may start up to two minutes inside the last, and is otherwise held', () => {
  function placed(time, other) {
    const known = {
      person: {id: 'sam', active: true, siteIds: []},
      entries: [{id: 'other', standing: 'counted', ...other}],
      sites: [],
      requests: [],
      log: [],
      now: at('21:00'),
    };
    const punch = {
      kind: CLOCK_IN,
      entryName: 'new',
      queued: true,
      at: at(time),
      sentAt: known.now,
    };
    const {clockIn, standing} = applyPunch(known, punch).changes;
    return [clockIn, standing];
  }
  assert.deepEqual(placed('15:01', CLOSED), [at('15:01'), 'counted']);
  assert.deepEqual(placed('14:58', CLOSED), [at('15:00'), 'counted']);
  assert.deepEqual(placed('14:57:59', CLOSED), [at('14:57:59'), 'held']);
  assert.deepEqual(placed('06:00', CLOSED), [at('06:00'), 'held']);
  assert.deepEqual(placed('20:00', {...CLOSED, clockOut: null}), [
    at('20:00'),
    'held',
  ]);
});

test('late punches carry on the break that closing the entry cut off', () => {
  const punches = [
    {kind: BREAK_END, at: at('14:20')},
    {kind: CLOCK_OUT, at: at('17:00')},
  ];
  assert.deepEqual(replay(CLOSED, punches), {
    clockOut: at('17:00'),
    breaks: [rest('10:00', '10:15'), rest('14:00', '14:20')],
  });
});

test('whatever comes for a closed entry, what it proposes is in order', () => {
  forAnyPunches(punches => {
    assert.equal(orderProblem({...CLOSED, ...replay(CLOSED, punches)}), null);
  });
});

test('a clock that runs ahead doesn’t make an earlier tap look later', () => {
  const tap = sentAt => ({at: at('12:30'), sentAt: at(sentAt)});
  assert.equal(tappedBy(at('12:00'), tap('14:00'), at('13:00')), true);
  assert.equal(tappedBy(at('12:00'), tap('13:00'), at('13:00')), false);
  assert.equal(tappedBy(null, tap('13:00'), at('13:00')), false);
});
