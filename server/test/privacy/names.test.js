import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS, HOUR_MS, addMs} from '@punchwell/rules/calendar';
import {up as eraseOldReplies} from '../../store/migrations/013_erased_replies.js';
import {ok, refused, useTestServer} from '../support/index.js';
import {START} from './support.js';

const server = useTestServer();

const PHRASE = 'Forgot to clock out';

const at = (days, hours = 0) => addMs(START, days * DAY_MS + hours * HOUR_MS);

async function createTeam(name) {
  server.clock.set(START);
  const team = await server.createTeam({employee: {name}});
  return {...team, colleague: await team.addPerson({name: 'Omar Haddad'})};
}

/** Has `author` write `text` on a shift and an entry of `person`. Gives a way to read both. */
async function write({site}, author, person, text) {
  const siteId = site.id;
  const times = {clockIn: at(-1), clockOut: at(-1, 8)};
  const entry = await ok(
    author.post(`/people/${person.id}/entries`, {
      siteId,
      ...times,
      reason: text,
    }),
  );
  const shift = await ok(
    author.post('/shifts', {
      userId: person.id,
      siteId,
      start: at(-1),
      end: at(-1, 8),
      note: text,
    }),
  );
  return async () => ({
    reason: (await server.store.get('auditLog', {entryId: entry.id})).reason,
    note: (await server.store.get('shifts', {id: shift.id})).note,
  });
}

const both = text => ({reason: text, note: text});

test('only a manager changes a name', async () => {
  const {manager, employee, addPerson} = await createTeam('Priya Nair');
  for (const role of ['employee', 'supervisor', 'bookkeeper']) {
    const person = await addPerson({role});
    await refused(person.patch('/me', {name: PHRASE}), 'managers_only');
  }
  await ok(employee.patch('/me', {name: 'Priya Nair', locale: 'es'}));
  assert.equal((await ok(manager.patch('/me', {name: 'Maya'}))).name, 'Maya');
});

test('a manager who renames themselves to a phrase and back takes nothing from others', async () => {
  const team = await createTeam('Priya Nair');
  const {manager, employee, colleague} = team;
  const read = await write(team, manager, colleague, PHRASE);
  await ok(manager.patch(`/people/${employee.id}`, {role: 'manager'}));
  for (const name of [PHRASE, 'Priya Nair'])
    await ok(employee.patch('/me', {name}));
  await ok(employee.delete('/me'));
  assert.deepEqual(await read(), both(PHRASE));
});

for (const [names, typed, left = typed] of [
  [
    ['Priya Nair', PHRASE, 'Priya Nair'],
    `${PHRASE}, says Priya`,
    `${PHRASE}, says […]`,
  ],
  [['Priya Nair', 'Night Shift', 'Priya Nair'], 'Covered for Night Shift'],
  [['Priya Nair', PHRASE], PHRASE],
  [[...Array(20).fill(PHRASE), 'Priya Nair'], PHRASE],
  [['P. N.', 'Priya Nair'], 'Swapped with Priya Nair', 'Swapped with […]'],
]) {
  test(`after naming themselves “${names[1]}” in version 1.0, a leaver turns “${typed}” into “${left}”`, async () => {
    const team = await createTeam(names.at(-1));
    const {id, email} = team.employee;
    const aliases = names.slice(0, -1).map(name => ({name, email}));
    await server.store.update('users', {id}, {aliases});
    const theirs = await write(team, team.manager, team.colleague, typed);
    const own = await write(team, team.manager, team.employee, PHRASE);
    await ok(team.employee.delete('/me'));
    assert.deepEqual(await theirs(), both(left));
    assert.equal((await own()).reason, PHRASE);
  });
}

for (const [name, typed, left] of [
  ['Priya Nair', 'Train Priya', 'Train […]'],
  ['王小明', '替王小明上班', '替[…]上班'],
  ['Sukarno', 'Covers for Sukarno', 'Covers for […]'],
  [
    'Will May',
    'Omar will swap with Will in May',
    'Omar will swap with […] in May',
  ],
]) {
  test(`a colleague’s “${typed}” loses ${name}, and their phone is told`, async () => {
    const team = await createTeam(name);
    const read = await write(team, team.manager, team.colleague, typed);
    const entry = () =>
      server.store.get('entries', {userId: team.colleague.id});
    const before = await entry();
    await ok(team.employee.delete('/me'));
    assert.deepEqual(await read(), both(left));
    const after = await entry();
    assert.ok(after.revision > before.revision);
    assert.deepEqual({...after, revision: before.revision}, before);
  });
}

test('a deleted manager’s signature goes, even if a colleague has that first name', async () => {
  const team = await createTeam('Priya Nair');
  const leaver = await team.addPerson({name: 'Omar Said', role: 'manager'});
  const read = await write(
    team,
    leaver,
    team.colleague,
    'Omar came early - Omar',
  );
  await ok(leaver.delete('/me'));
  assert.equal((await read()).reason, 'Omar came early - […]');
});

const REPLY = 'Fine, I know about the chemotherapy';

async function approveWithReply() {
  const team = await createTeam('Priya Nair');
  const {manager, employee} = team;
  await write(team, manager, employee, PHRASE);
  const {id: entryId} = await server.store.get('entries', {
    userId: employee.id,
  });
  const {id} = await ok(
    employee.post('/corrections', {
      entryId,
      proposedOut: at(-1, 7),
      note: 'Left early',
    }),
  );
  await ok(
    manager.patch(`/corrections/${id}`, {status: 'approved', reason: REPLY}),
  );
  const range = {from: '2027-02-22', to: '2027-03-07', layout: 'entries'};
  const shown = async () => [
    JSON.stringify(await ok(manager.get(`/entries/${entryId}`))),
    await ok(manager.get('/timesheets.csv', range)),
  ];
  const showsReply = async () =>
    (await shown()).map(text => text.includes(REPLY));
  return {employee, shown, showsReply};
}

test('the reply to a correction leaves the history and the CSV, and the receipt counts it', async () => {
  const {employee, shown, showsReply} = await approveWithReply();
  assert.deepEqual(await showsReply(), [true, true]);
  const {counts} = await ok(employee.delete('/me'));
  assert.equal(counts.notes, 3);
  assert.deepEqual(await showsReply(), [false, false]);
  const [history, csv] = await shown();
  assert.ok(history.includes(PHRASE));
  assert.match(csv, /Request approved/);
});

test('an upgrade takes the replies that version 1.0 left of deleted accounts, and no others', async () => {
  const [gone, here] = [await approveWithReply(), await approveWithReply()];
  await ok(gone.employee.delete('/me'));
  const edit = {userId: gone.employee.id, cause: 'correction'};
  await server.store.update('auditLog', edit, {reason: REPLY});
  await eraseOldReplies({raw: server.sql});
  assert.deepEqual(await gone.showsReply(), [false, false]);
  assert.deepEqual(await here.showsReply(), [true, true]);
});

const ANSWERS = {
  'rejecting it': (manager, {id}) =>
    manager.patch(`/corrections/${id}`, {status: 'rejected', reason: REPLY}),
  'voiding its entry': (manager, {entryId}) =>
    manager.patch(`/entries/${entryId}`, {standing: 'void', reason: REPLY}),
  'accepting its entry': (manager, {entryId}) =>
    manager.post('/entries/accept', {ids: [entryId], reason: REPLY}),
};

for (const [way, answer] of Object.entries(ANSWERS)) {
  test(`a reply given to a provisional shift by ${way} goes, and the history stays true`, async () => {
    const {manager, employee} = await createTeam('Priya Nair');
    const asked = await ok(
      employee.post('/corrections', {proposedIn: at(0, -1), note: 'No signal'}),
    );
    await ok(answer(manager, asked));
    assert.equal((await ok(employee.delete('/me'))).counts.notes, 2);
    const {audit, standing} = await ok(
      manager.get(`/entries/${asked.entryId}`),
    );
    assert.deepEqual(
      [...new Set(audit.flatMap(({reason}) => reason ?? []))],
      standing === 'void' ? [] : ['Request approved'],
    );
  });
}

test('a job’s name, and a colleague’s name on payroll, stay', async () => {
  const team = await createTeam('Robert Cook');
  const {manager, employee, colleague} = team;
  await ok(manager.post('/jobs', {name: 'Cook'}));
  const names = {name: 'Bobby', firstName: 'Robert', lastName: 'Haddad'};
  await ok(manager.patch(`/people/${colleague.id}`, names));
  const text = 'Moved Robert Haddad to Cook, in place of';
  const read = await write(team, manager, colleague, `${text} Robert Cook`);
  await ok(employee.delete('/me'));
  assert.deepEqual(await read(), both(`${text} […]`));
});

test('a name that payroll once had for them goes too', async () => {
  const team = await createTeam('Pree');
  const {manager, employee, colleague} = team;
  for (const lastName of ['Nair', 'Menon']) {
    const names = {name: 'Pree', firstName: 'Priya', lastName};
    await ok(manager.patch(`/people/${employee.id}`, names));
  }
  const read = await write(team, manager, colleague, 'Covers for Priya Nair');
  await ok(employee.delete('/me'));
  assert.deepEqual(await read(), both('Covers for […]'));
});
