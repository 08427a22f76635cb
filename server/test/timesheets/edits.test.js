import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {auditSteps} from '@punchwell/rules/audit';
import {PAGE_SIZE} from '../../record/lists.js';
import {ok, refused} from '../support/index.js';
import {NOW, WEEK, at, day, newTeam, sum, times, useServer} from './support.js';

const server = useServer();
const monday = time => at(day(0), time);
const rest = (start, end) => ({start: monday(start), end: monday(end)});

test('acceptance 11: an edit needs a reason, and is audited', async () => {
  const {manager, employee, add, edit} = await newTeam(server);
  const entry = await add(day(0), '09:00-17:00');
  const clockOut = '2026-04-13T17:30:00-05:00';

  await refused(edit(entry, {clockOut, reason: undefined}), 'reason_required');
  const saved = await ok(edit(entry, {clockOut, reason: ' Stayed to close '}));
  assert.deepEqual(
    [saved.workedMin, saved.overtimeMin, saved.editedBy],
    [510, 30, manager.id],
  );

  const {audit} = await ok(employee.get(`/entries/${entry.id}`));
  assert.deepEqual(auditSteps(audit).at(-1), {
    version: 2,
    at: NOW,
    actorId: manager.id,
    actorName: manager.name,
    cause: 'edit',
    reason: 'Stayed to close',
    changes: {clockOut: {from: monday('17:00'), to: monday('17:30')}},
  });
});

const BAD_EDITS = [
  ['a blank reason', {reason: ' \n '}, 'reason_required'],
  ['an endless reason', {reason: 'x'.repeat(501)}, 'field_too_long'],
  ['out before in', {clockOut: monday('08:00')}, 'out_before_in'],
  ['a time in the future', times(day(16), '11:00-12:01'), 'time_in_future'],
  ['a mistyped year', times('2006-04-13', '09:00-13:00'), 'date_too_far'],
  ['a time with no offset', {clockIn: '2026-03-08T02:30'}, 'field_not_instant'],
  [
    'a date that never was',
    {clockIn: '2026-02-30T09:00Z'},
    'field_not_instant',
  ],
  [
    'a break outside',
    {breaks: [rest('12:50', '13:10')]},
    'break_outside_entry',
  ],
  [
    'a backwards break',
    {breaks: [rest('11:00', '10:00')]},
    'break_ends_before_start',
  ],
  [
    'a break over another',
    {breaks: [rest('10:00', '10:30'), rest('10:15', '10:20')]},
    'breaks_overlap',
  ],
  [
    'an end inside the next entry',
    {clockOut: monday('15:00')},
    'entry_overlap',
  ],
  ['no end, before the next entry', {clockOut: null}, 'entry_overlap'],
  ['an unknown site', {siteId: randomUUID()}, 'site_unknown'],
  ['a stale version', {clockIn: monday('08:00'), version: 0}, 'entry_changed'],
];

for (const [name, changes, code] of BAD_EDITS) {
  test(`an edit with ${name} is refused, and changes nothing`, async () => {
    const team = await newTeam(server);
    const before = await team.read(await team.add(day(0), '09:00-13:00'));
    await team.add(day(0), '14:00-18:00');

    await refused(team.edit(before, changes), code);
    assert.deepEqual(await team.read(before), before);
    assert.equal(sum(await team.list(), 'workedMin'), 480);
  });
}

test('an overlap names the entry in the way, even one from the week before', async () => {
  const team = await newTeam(server);
  await team.add(day(-1), '22:00-06:00');
  const {message} = await refused(
    team.post(times(day(0), '05:00-09:00')),
    'entry_overlap',
  );
  assert.match(message, /22:00 on 2026-04-12/);
});

test('of two managers who save the same version at once, one is told', async () => {
  const team = await newTeam(server);
  const entry = await team.add(day(0), '09:00-17:00');
  const answers = await Promise.all(
    ['16:00', '18:00'].map(time =>
      team.edit(entry, {clockOut: monday(time), version: entry.version}),
    ),
  );
  assert.deepEqual(answers.map(({status}) => status).sort(), [200, 409]);
});

test('closing a forgotten shift ends its break and clears its flags', async () => {
  const team = await newTeam(server);
  const entry = await team.punch(null, times(day(0), '09:00- 16:30-'));
  const closed = await ok(team.edit(entry, {clockOut: monday('17:00')}));
  assert.deepEqual(
    [closed.state, closed.workedMin, closed.flags],
    ['closed', 450, []],
  );
});

test('a void entry stays on record, counts nothing and frees its time', async () => {
  const team = await newTeam(server);
  const wrong = await team.add(day(0), '09:00-19:00');
  await ok(team.edit(wrong, {standing: 'void'}));
  await team.add(day(0), '10:00-12:00');

  assert.deepEqual(
    (await team.list()).map(entry => entry.workedMin),
    [0, 120],
  );
  await refused(team.edit(wrong, {standing: 'counted'}), 'entry_overlap');
});

test('an entry that punches left with no length can still be voided', async () => {
  const team = await newTeam(server);
  const entry = await team.punch(null, times(day(0), '09:00-09:00'), [
    'clock_skew',
  ]);
  assert.equal(
    (await ok(team.edit(entry, {standing: 'void'}))).inReview,
    false,
  );
});

test('someone who has left can be given a missed shift, but not an open one', async () => {
  const team = await newTeam(server);
  const gone = await team.addPerson({active: false});
  await refused(
    team.post(times(day(16), '09:00-'), gone),
    'clock_out_required',
  );
  assert.equal((await team.add(day(0), '09:00-10:00', gone)).workedMin, 60);
});

test('accepting takes entries off the review list, keeps their flags and is audited', async () => {
  const {manager, punch, read} = await newTeam(server);
  const late = await punch(null, times(day(0), '09:00-17:00'), ['sent_late']);
  const forgotten = await punch(null, times(day(1), '09:00-'));

  for (const [entry, ...raised] of [
    [late, 'sent_late'],
    [forgotten, 'over_16h', 'overran'],
  ]) {
    await ok(manager.post('/entries/accept', {ids: [entry.id]}));
    const {flags, inReview, editedBy, audit} = await read(entry);
    assert.deepEqual([flags, inReview, editedBy], [raised, false, null]);
    assert.deepEqual(
      [audit.at(-1).cause, audit.at(-1).actorId],
      ['accept', manager.id],
    );
  }
  const closed = await punch(forgotten, {clockOut: NOW});
  assert.deepEqual(closed.openFlags, ['over_16h', 'overran']);
});

test('a flag that came after the manager looked is not accepted unseen', async () => {
  const {manager, punch} = await newTeam(server);
  const seen = await punch(null, times(day(0), '09:00-17:00'), ['sent_late']);
  await punch(seen, {}, ['face_failed']);
  const body = {ids: [seen.id], versions: [seen.version]};
  await refused(manager.post('/entries/accept', body), 'entry_changed');
});

test('a held entry can be accepted, and then counts, once nothing is in its way', async () => {
  const team = await newTeam(server);
  const added = await team.add(day(0), '09:00-17:00');
  const held = await team.punch(null, {
    ...times(day(0), '08:00-17:00'),
    standing: 'held',
  });
  const accept = () => team.manager.post('/entries/accept', {ids: [held.id]});

  await refused(accept(), 'entry_overlap');
  await ok(team.edit(added, {standing: 'void'}));
  const [entry] = (await ok(accept())).entries;
  assert.deepEqual(
    [entry.standing, entry.workedMin, entry.inReview],
    ['counted', 540, false],
  );
});

test('the database itself refuses overlapping and second open entries', async () => {
  const team = await newTeam(server);
  for (const text of ['08:00-09:00', '10:00-']) {
    const copy = {...(await team.add(day(16), text)), id: randomUUID()};
    await assert.rejects(server.store.insert('entries', copy), {
      constraint: /entries_(no_overlap|one_open)/,
    });
  }
});

test('pages neither repeat nor skip an entry, though one arrives between them', async () => {
  const team = await newTeam(server);
  const entry = await team.add(day(1), '09:00-10:00');
  const copies = Array.from({length: PAGE_SIZE}, () => ({
    ...entry,
    id: randomUUID(),
    standing: 'void',
  }));
  await server.store.insert('entries', copies);
  await team.add(day(1), '11:00-12:00');
  await team.add(day(2), '09:00-10:00');

  const first = await ok(team.manager.get('/entries', {...WEEK, page: 1}));
  await team.add(day(0), '09:00-10:00');
  const last = await ok(
    team.manager.get('/entries', {...WEEK, page: first.next}),
  );
  const ids = [...first.entries, ...last.entries].map(({id}) => id);
  assert.deepEqual(
    [ids.length, new Set(ids).size, last.next],
    [PAGE_SIZE + 3, PAGE_SIZE + 3, null],
  );
});

test('a bad range or page is refused with its cause', async () => {
  const {manager} = await newTeam(server);
  for (const path of ['/entries', '/sick-days', '/timesheets.csv']) {
    await refused(
      manager.get(path, {...WEEK, from: day(7)}),
      'range_backwards',
    );
    await refused(
      manager.get(path, {...WEEK, from: '2006-01-01'}),
      'range_too_long',
    );
    await refused(
      manager.get(path, {...WEEK, to: '04/19/2026'}),
      'field_not_date',
    );
  }
  await refused(
    manager.get('/entries', {...WEEK, page: 'two'}),
    'field_invalid',
  );
});
