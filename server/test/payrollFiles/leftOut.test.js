import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@punchwell/rules/calendar';
import {day, useServer} from '../periods/support.js';
import {ok, refused} from '../support/index.js';
import {FIRST, SECOND, newFiles, rowsIn} from './support.js';

const server = useServer();

test('a vendor’s file needs a closed period, and names each setting, code and id that it lacks', async () => {
  const {file, add, close, setUp, change, employee, addPerson} =
    await newFiles(server);
  await add(day(0), '08:00-18:00');
  await addPerson({name: 'No Hours'});
  await ok(file('csv'));
  await refused(file('gusto'), 'file_needs_closing');
  await ok(close(FIRST));

  await ok(change(employee, {payrollId: 'E-1'}));
  const {message} = await refused(file('paychex'), 'file_incomplete');
  assert.equal(
    message,
    'The file for Paychex still needs: the client ID; a code for “Regular”; a code for “Overtime”; a valid payroll ID for Sam Rivera.',
  );

  const {details} = await refused(
    setUp('paychex', {clientId: '123456789'}),
    'file_setting_invalid',
  );
  assert.equal(details.field, 'settings.clientId');
  await ok(setUp('paychex', {clientId: ' 1234 '}));
  await ok(setUp('paychex', {}, {regular: 'Hourly', overtime: 'OT'}));
  await ok(change(employee, {payrollId: 'E1'}));
  assert.match(await ok(file('paychex')), /1234,E1,,,OT,,,2.00/);
});

test('a negative total is in our file, and is left for hand entry, never zero, in a vendor’s', async () => {
  const {file, rows, check, add, edit, close, employee} =
    await newFiles(server);
  const long = await add(day(0), '08:00-18:00');
  await ok(close(FIRST));
  await ok(edit(long, {standing: 'void'}));
  for (const date of [7, 8]) await add(day(date), '08:00-16:00');
  await ok(close(SECOND));

  assert.equal((await rows('csv', SECOND))[1], '|Rivera|Sam||8.00|-2.00');
  const {body, headers} = await file('gusto', SECOND);
  assert.equal(rowsIn(body)[1], 'Rivera|Sam|||8.00||0.00');
  assert.equal(headers.get('punchwell-by-hand'), '1');
  assert.deepEqual((await check('gusto', SECOND)).byHand, [
    {
      userId: employee.id,
      code: 'overtime',
      jobId: null,
      minutes: -120,
      cause: 'negative',
    },
  ]);
});

test('two people with one name are told apart, or the file says that they can’t be', async () => {
  const {rows, check, add, addPerson, employee} = await newFiles(server);
  const namesake = await addPerson();
  for (const person of [employee, namesake])
    await add(day(0), '08:00-09:00', person);
  assert.deepEqual(
    (await rows('csv')).slice(1).sort(),
    [employee, namesake]
      .map(({email}) => `|Rivera|Sam (${email})||1.00|0.00`)
      .sort(),
  );
  const kindsFor = async format =>
    (await check(format)).missing
      .filter(({userId}) => userId)
      .map(({kind}) => kind);
  assert.deepEqual(await kindsFor('gusto'), ['payroll_id', 'payroll_id']);
  assert.deepEqual(await kindsFor('quickbooks'), ['own_name', 'own_name']);
});

async function withLeaver() {
  const team = await newFiles(server);
  const {add, edit, change, employee} = team;
  await ok(
    change(employee, {
      payrollId: 'ZQ991',
      name: 'Sam Rivera',
      firstName: 'Samira',
      lastName: 'Quiñones',
    }),
  );
  await ok(
    edit(await add(day(0), '08:00-12:00'), {
      standing: 'void',
      reason: 'Samira Quiñones was off',
    }),
  );
  await add(day(1), '08:00-12:00');
  await ok(employee.delete('/me'));
  const idAfter = async days => {
    server.clock.advance(days * DAY_MS);
    await server.ctx.jobs.run('erase former payroll ids');
    return (await team.rows('csv'))[1].split('|')[0];
  };
  return {...team, idAfter};
}

test('a deleted account’s payroll id is in payroll files alone, until 30 days after its hours are closed', async () => {
  const {manager, rows, check, close, idAfter, employee} = await withLeaver();
  const audit = `/timesheets.csv?layout=audit&from=${FIRST}&to=${SECOND}`;
  for (const path of ['/people', '/sync', `/pay-periods/${FIRST}`, audit]) {
    assert.doesNotMatch(
      JSON.stringify(await ok(manager.get(path))),
      /ZQ991|Samira|Quiñones/,
    );
  }
  assert.equal(await idAfter(40), 'ZQ991');
  await ok(close(FIRST));
  assert.equal(
    (await rows('gusto'))[1],
    'Former employee 1|||ZQ991|4.00|0.00|0.00',
  );
  const byHand = [
    {
      userId: employee.id,
      code: 'regular',
      jobId: null,
      minutes: 240,
      cause: 'deleted',
    },
  ];
  assert.deepEqual((await check('quickbooks')).byHand, byHand);

  assert.equal(await idAfter(29), 'ZQ991');
  assert.equal(await idAfter(1), '');
  assert.deepEqual(await check('gusto'), {missing: [], byHand});
});

test('it goes after 90 days even if its hours are never closed', async () => {
  const {idAfter} = await withLeaver();
  assert.equal(await idAfter(89), 'ZQ991');
  assert.equal(await idAfter(1), '');
});

test('once someone else is given that id, the deleted person’s hours aren’t written under it', async () => {
  const {rows, check, add, close, change, addPerson, employee} =
    await withLeaver();
  const next = await addPerson({name: 'Ana Roig'});
  await ok(change(next, {payrollId: '0zq991'}));
  await add(day(2), '08:00-09:00', next);
  await ok(close(FIRST));

  assert.deepEqual((await rows('gusto')).slice(1), [
    'Roig|Ana||0zq991|1.00|0.00|0.00',
  ]);
  assert.match((await rows('csv'))[1], /^\|Former employee 1\|/);
  assert.deepEqual(
    (await check('gusto')).byHand.map(({userId, minutes, cause}) => [
      userId,
      minutes,
      cause,
    ]),
    [[employee.id, 240, 'deleted']],
  );
});
