import assert from 'node:assert/strict';
import {test} from 'node:test';
import {translator} from '../../translations/index.js';
import {ok} from '../support/index.js';
import {
  WEEK,
  at,
  csvRows,
  day,
  newTeam,
  useServer,
} from '../timesheets/support.js';

const server = useServer();

test('the audit file has each punch as it was tapped, every change, and void entries', async () => {
  const {manager, employee, edit, add, addPerson} = await newTeam(server);
  await ok(manager.patch(`/people/${employee.id}`, {faceCheck: false}));
  await add(day(0), '08:00-09:00', await addPerson({name: 'Someone Else'}));
  const here = {lat: 40, lng: -75, accuracyM: 5};
  function punch(time, path, fields) {
    server.clock.set(at(day(0), time));
    return ok(employee.post(path, {clientId: time, ...here, ...fields}));
  }
  const entry = await punch('09:00', '/entries');
  await punch('12:00', `/entries/${entry.id}/break`, {action: 'start'});
  await punch('12:30', `/entries/${entry.id}/break`, {action: 'end'});
  await punch('18:00', `/entries/${entry.id}/clock-out`, {
    queued: true,
    at: at(day(0), '17:00'),
  });
  server.clock.set(at(day(0), '19:00'));
  await ok(edit(entry, {clockOut: at(day(0), '16:00'), reason: '=Left early'}));
  await ok(edit(entry, {standing: 'void', reason: 'Duplicate'}));

  const rows = await csvRows(manager, {
    ...WEEK,
    layout: 'audit',
    userId: employee.id,
  });
  const shown = row =>
    Object.values(row)
      .slice(4, -2)
      .filter(Boolean)
      .join('|')
      .replaceAll(`${day(0)} `, '');
  assert.ok(rows.every(row => row['Entry ID'] === entry.id));
  assert.deepEqual(rows.map(shown), [
    'Clock in|09:00:00|09:00:00|09:00:00|Live|Applied|On site|Off',
    'Break start|12:00:00|12:00:00|12:00:00|Live|Applied',
    'Break end|12:30:00|12:30:00|12:30:00|Live|Applied',
    'Clock out|17:00:00|17:00:00|18:00:00|Queued|Applied|On site',
    "Edit|19:00:00|Clock out|17:00:00|16:00:00|Maya Okafor|'=Left early",
    'Edit|19:00:00|Status|Counted|Void|Maya Okafor|Duplicate',
    'Edit|19:00:00|Flags|sent_late|Maya Okafor|Duplicate',
    'As it stands|Clock in|09:00:00',
    'As it stands|Breaks|12:00:00 – 12:30:00',
    'As it stands|Clock out|16:00:00',
    'As it stands|Site|Main Street',
    'As it stands|Status|Void',
    'As it stands|Flags|sent_late',
  ]);
  assert.deepEqual(
    rows.map(row => row['Came from']).filter(Boolean),
    Array(4).fill('Phone'),
  );
  assert.deepEqual(await csvRows(employee, {...WEEK, layout: 'audit'}), rows);
});

test('a deleted manager’s changes are signed in the file’s language', async () => {
  const {manager, add, addPerson} = await newTeam(server);
  const heir = await addPerson({role: 'manager'});
  await add(day(0), '08:00-09:00');
  await ok(manager.delete('/me'));
  const file = await ok(
    heir.get(
      '/timesheets.csv',
      {...WEEK, layout: 'audit'},
      {'accept-language': 'es'},
    ),
  );
  assert.ok(
    file.includes(translator('es')('timesheets.formerEmployee', {number: 1})),
  );
  assert.doesNotMatch(file, /Former employee/);
});
