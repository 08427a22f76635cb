import assert from 'node:assert/strict';
import {test} from 'node:test';
import {fullName, payrollNames} from '@punchwell/rules/names';
import {newEmail, ok, refused, useTestServer} from '../support/index.js';

const server = useTestServer();

test('a name alone suggests its first and last', () => {
  for (const [firstName, lastName] of [
    ['Mary Ann', 'O’Neil'],
    ['María', 'de la Cruz'],
    ['Al', 'Green'],
    ['Martin', 'King Jr.'],
    ['', 'Sukarno'],
  ]) {
    const parts = {firstName, lastName};
    assert.deepEqual(payrollNames({name: fullName(parts)}), parts);
  }
});

test('a name and its parts follow each other, unless the person goes by another name', async () => {
  const {manager} = await server.createTeam();
  const add = fields =>
    manager.post('/people', {email: newEmail(), siteIds: [], ...fields});
  await refused(add({}), 'field_required');
  const {id, name} = await ok(add({firstName: 'Ana', lastName: 'Ruiz Gil'}));
  assert.equal(name, 'Ana Ruiz Gil');

  for (const [change, expected] of [
    [{firstName: 'Ana María'}, ['Ana María Ruiz Gil', 'Ana María', 'Ruiz Gil']],
    [{name: 'Ana Soto'}, ['Ana Soto', null, null]],
    [{name: 'Ana Soto', firstName: 'Anabel'}, ['Ana Soto', 'Anabel', 'Soto']],
    [{name: 'Annie'}, ['Annie', 'Anabel', 'Soto']],
    [{firstName: '', lastName: null}, ['Annie', null, null]],
  ]) {
    const person = await ok(manager.patch(`/people/${id}`, change));
    assert.deepEqual(
      [person.name, person.firstName, person.lastName],
      expected,
    );
  }
});

test('a bookkeeper sets payroll ids and nothing else, each is one person’s, and supervisors don’t see them', async () => {
  const {employee, manager, addPerson} = await server.createTeam();
  const bookkeeper = await addPerson({role: 'bookkeeper'});
  const supervisor = await addPerson({role: 'supervisor'});
  const change = ({id}, fields) => bookkeeper.patch(`/people/${id}`, fields);
  const idSeenBy = async viewer =>
    (await ok(viewer.get('/people'))).users.find(({id}) => id === employee.id)
      .payrollId;

  await ok(change(employee, {payrollId: ' 0042a '}));
  await refused(change(manager, {payrollId: '42A'}), 'payroll_id_taken');
  await refused(
    change(bookkeeper, {payrollId: '1', role: 'manager'}),
    'managers_only',
  );
  await ok(employee.patch('/me', {payrollId: '9', lastName: 'Other'}));
  assert.deepEqual(
    [await idSeenBy(bookkeeper), await idSeenBy(supervisor)],
    ['0042a', null],
  );
  assert.equal((await ok(change(employee, {payrollId: ''}))).payrollId, null);
});
