import assert from 'node:assert/strict';
import {test} from 'node:test';
import {HOUR_MS, addMs} from '@punchwell/rules/calendar';
import {FLAGS, FLAG_RULES, SINGLY} from '@punchwell/rules/flags';
import {settles} from '@punchwell/rules/settling';
import {ok, refused} from '../support/index.js';
import {NOW, at, day, newTeam, times, useServer} from './support.js';

const server = useServer();

const ALL_DAY = {clockIn: at(day(0), '09:00'), clockOut: at(day(1), '09:00')};

async function setUp() {
  const team = await newTeam(server);
  const {manager, employee} = team;
  return {
    ...team,
    accept: (entries, more) =>
      manager.post('/entries/accept', {
        ids: entries.map(({id}) => id),
        ...more,
      }),
    async correct(entry, proposal) {
      const body = {entryId: entry.id, note: 'Wrong time', ...proposal};
      const {id} = await ok(employee.post('/corrections', body));
      await ok(manager.patch(`/corrections/${id}`, {status: 'approved'}));
      return team.read(entry);
    },
  };
}

test('approving a 20-minute clock-in correction leaves a 24-hour entry in Review', async () => {
  const {punch, correct} = await setUp();
  const entry = await punch(null, ALL_DAY, ['face_failed']);

  const moved = await correct(entry, {proposedIn: at(day(0), '09:20')});
  assert.deepEqual(moved.openFlags, ['over_16h', 'face_failed']);

  const ended = await correct(entry, {proposedOut: at(day(0), '17:00')});
  assert.deepEqual([ended.flags, ended.inReview], [['face_failed'], true]);
});

test('an edit settles a flag only by changing what the flag doubts', async () => {
  const {punch, edit} = await setUp();
  const entry = await punch(
    null,
    {...times(day(0), '09:00-17:40'), inOnSite: true, outOnSite: false},
    ['outside_site'],
  );
  const started = await ok(edit(entry, {clockIn: at(day(0), '08:50')}));
  assert.deepEqual(started.openFlags, ['outside_site']);

  const ended = await ok(edit(entry, {clockOut: at(day(0), '17:00')}));
  assert.deepEqual([ended.flags, ended.openFlags], [['outside_site'], []]);
});

test('restoring a void entry brings its flags back', async () => {
  const {punch, edit} = await setUp();
  const entry = await punch(null, ALL_DAY, ['mock_location']);
  assert.equal((await ok(edit(entry, {standing: 'void'}))).inReview, false);

  const restored = await ok(edit(entry, {standing: 'counted'}));
  assert.deepEqual(restored.openFlags, entry.openFlags);
});

test('an accepted length is doubted again if an edit adds to it', async () => {
  const {punch, edit, accept} = await setUp();
  const entry = await punch(null, ALL_DAY);
  await ok(accept([entry]));

  const shorter = await ok(edit(entry, {clockOut: at(day(1), '08:00')}));
  assert.equal(shorter.inReview, false);
  const longer = await ok(edit(entry, {clockOut: at(day(2), '08:00')}));
  assert.deepEqual(longer.openFlags, ['over_16h']);
});

for (const [flag, shift] of [
  ['over_16h', times(day(15), '19:00-')],
  ['long_break', times(day(16), '09:00- 10:00-')],
]) {
  test(`${flag}, accepted while it runs, is back in Review after 8 more hours`, async () => {
    const {punch, accept, read} = await setUp();
    const entry = await punch(null, shift);
    async function isOpenAfter(hours) {
      server.clock.set(addMs(NOW, hours * HOUR_MS));
      return (await read(entry)).openFlags.includes(flag);
    }

    await ok(accept([entry]));
    assert.equal(await isOpenAfter(8), false);
    assert.equal(await isOpenAfter(8.1), true);
    await ok(accept([entry]));
    assert.equal(await isOpenAfter(16), false);
    assert.equal(await isOpenAfter(192), true);
  });
}

test('each flag is accepted in bulk only if its rule allows that', async () => {
  const raised = FLAGS.filter(
    flag => !FLAG_RULES[flag].holds && !FLAG_RULES[flag].asks,
  );
  const {punch, accept, read} = await setUp();
  for (const [index, flag] of raised.entries()) {
    const date = day(-index);
    const late = await punch(null, times(date, '06:00-08:00'), ['sent_late']);
    const entry = await punch(null, times(date, '09:00-11:00'), [flag]);
    if (FLAG_RULES[flag].accept === SINGLY) {
      const {details} = await refused(accept([late, entry]), 'decide_singly');
      assert.equal(details.entryId, entry.id);
      assert.equal((await read(late)).inReview, true);
      await refused(accept([entry], {bulk: true}), 'decide_singly');
      await ok(accept([entry]));
    } else {
      await ok(accept([late, entry]));
    }
    assert.equal((await read(entry)).inReview, false, flag);
  }
});

test('an open entry that has passed 16 hours since it was ticked is not accepted in bulk', async () => {
  const {punch, accept} = await setUp();
  const entry = await punch(null, times(day(16), '09:00-'), ['sent_late']);
  server.clock.set(at(day(17), '02:00'));
  const seen = {versions: [entry.version], bulk: true};
  await refused(accept([entry], seen), 'decide_singly');
});

test('a shift sent days late is never said to be over 16 hours, nor its break long', async () => {
  const {punch, read} = await setUp();
  let entry = null;
  for (const told of [
    '09:00-',
    '09:00- 12:00-',
    '09:00- 12:00-12:30',
    '09:00-17:00 12:00-12:30',
  ]) {
    entry = await punch(entry, times(day(0), told), ['sent_late']);
  }
  const {audit} = await read(entry);
  assert.deepEqual(
    audit.filter(({field}) => field === 'flags').map(row => row.newValue),
    ['["sent_late"]'],
  );
});

test('an app takes a newer server’s flag as one that no edit settles', () => {
  const entry = {...ALL_DAY, breaks: []};
  assert.equal(settles('correction', 'not_known_yet', entry, entry), false);
});
