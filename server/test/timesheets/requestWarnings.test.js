import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, refused} from '../support/index.js';
import {WEEK, at, day, newTeam, times, useServer} from './support.js';

const server = useServer();

async function setUp() {
  const team = await newTeam(server);
  const {manager, employee, site} = team;
  const send = body => employee.post('/corrections', {note: 'Sorry', ...body});
  const decide = ({id, date}, answer) =>
    manager.patch(`/${date ? 'leave' : 'corrections'}/${id}`, answer);
  return {
    ...team,
    send,
    change: (entry, proposal) => ok(send({entryId: entry.id, ...proposal})),
    missed(date, text) {
      const {clockIn: proposedIn, clockOut: proposedOut} = times(date, text);
      return send({siteId: site.id, proposedIn, proposedOut});
    },
    sick: async from =>
      (await ok(employee.post('/leave', {type: 'sick', from, minutes: 480})))
        .leave[0],
    approve: (request, more) => decide(request, {status: 'approved', ...more}),
    reject: request => ok(decide(request, {status: 'rejected'})),
  };
}

const EARLIER = {proposedIn: at(day(0), '08:40')};

// How a request comes to have each warning, given an entry from 09:00 to 17:00 on day 0.
const CASES = {
  far_date: ({missed}) => ok(missed(day(-365), '09:00-17:00')),
  over_16h: ({change}, entry) =>
    change(entry, {proposedOut: at(day(1), '17:00')}),
  long_shift: ({change}, entry) =>
    change(entry, {proposedOut: at(day(0), '23:00')}),
  long_break: ({change}, entry) =>
    change(entry, {
      proposedBreaks: times(day(0), '09:00-17:00 12:00-17:00').breaks,
    }),
  moved: ({change}, entry) =>
    change(entry, {
      proposedIn: at(day(1), '09:00'),
      proposedOut: at(day(1), '17:00'),
    }),
  async edited_since({change, edit}, entry) {
    const request = await change(entry, EARLIER);
    await ok(edit(entry, {clockIn: at(day(0), '08:50')}));
    return request;
  },
  async voided_since({change, edit}, entry) {
    const request = await change(entry, EARLIER);
    await ok(edit(entry, {standing: 'void'}));
    return request;
  },
  async uncounted({change, edit}, entry) {
    await ok(edit(entry, {standing: 'void'}));
    return change(entry, {});
  },
  async clocked_in({punch, sick}) {
    const asked = await sick(day(16));
    await punch(null, times(day(16), '09:00-'));
    return asked;
  },
  async rejected_before({sick, reject}) {
    await reject(await sick(day(2)));
    return sick(day(2));
  },
};

for (const [warning, ask] of Object.entries(CASES)) {
  test(`a request with the warning ${warning} is approved singly, and never in bulk`, async () => {
    const team = await setUp();
    const entry = await team.punch(null, times(day(0), '09:00-17:00'));
    const request = await ask(team, entry);
    const {version} = await team.read(entry);

    const inBulk = team.approve(request, {version, bulk: true});
    const {details} = await refused(inBulk, 'decide_singly');
    assert.deepEqual(details.warnings, [warning]);
    await ok(team.approve(request, {version}));
  });
}

test('a sick day next year, or an entry moved to last year, is not approved in bulk', async () => {
  const {add, change, sick, approve} = await setUp();
  const {clockIn, clockOut} = times(day(-365), '09:00-17:00');
  for (const request of [
    await sick(day(380)),
    await change(await add(day(0), '09:00-17:00'), {
      proposedIn: clockIn,
      proposedOut: clockOut,
    }),
  ]) {
    await refused(approve(request, {bulk: true}), 'decide_singly');
  }
});

test('ordinary requests are approved in bulk', async () => {
  const {add, punch, change, missed, sick, approve} = await setUp();
  const ward = await add(day(0), '09:00-21:30');
  const forgotten = await punch(null, times(day(14), '09:00-'));
  for (const request of [
    await change(ward, EARLIER),
    await change(forgotten, {proposedOut: at(day(14), '17:00')}),
    await ok(missed(day(1), '09:00-17:00')),
    await sick(day(17)),
  ]) {
    await ok(approve(request, {bulk: true}));
  }
});

test('an approval restores an entry that was voided since only if the manager saw that', async () => {
  const team = await setUp();
  const seen = await team.add(day(0), '09:00-17:00');
  const request = await CASES.voided_since(team, seen);

  await refused(team.approve(request), 'entry_changed');
  await refused(
    team.approve(request, {version: seen.version}),
    'entry_changed',
  );
  assert.equal((await team.read(seen)).standing, 'void');
});

test('one missed shift sent twice is one request', async () => {
  const {missed, employee} = await setUp();
  const [first, second] = await Promise.all(
    [1, 2].map(() => ok(missed(day(1), '09:00-17:00'))),
  );
  assert.equal(second.id, first.id);

  const {details} = await refused(
    missed(day(1), '09:05-17:00'),
    'request_overlap',
  );
  assert.deepEqual(details, {date: day(1), time: '09:00'});
  await ok(missed(day(1), '17:00-19:00'));
  const {corrections} = await ok(employee.get('/corrections', WEEK));
  assert.equal(corrections.length, 2);
});

test('a clock-out that is typed over a break with no end asks for that end', async () => {
  const {punch, edit, send} = await setUp();
  const entry = await punch(null, times(day(15), '09:00- 12:00-'));
  const {clockOut, breaks} = times(day(15), '09:00-17:00 12:00-12:30');

  const {details} = await refused(
    edit(entry, {clockOut}),
    'break_end_required',
  );
  assert.deepEqual(details, {field: 'breaks', index: 0});
  await refused(
    send({entryId: entry.id, proposedOut: clockOut}),
    'break_end_required',
  );

  const ended = await ok(edit(entry, {clockOut, breaks}));
  assert.deepEqual([ended.workedMin, ended.inReview], [450, false]);
});

test('a five-hour break that a manager types still goes to Review', async () => {
  const {punch, edit} = await setUp();
  const entry = await punch(null, times(day(15), '09:00- 12:00-'));
  const ended = await ok(
    edit(entry, times(day(15), '09:00-17:00 12:00-17:00')),
  );
  assert.deepEqual(ended.openFlags, ['long_break']);
});
