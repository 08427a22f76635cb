import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok} from '../support/index.js';
import {createPhone} from '../support/phone.js';
import {WEEK, at, day, newTeam, useServer} from './support.js';

const server = useServer();

const REQUESTS = [
  ['leave', '/leave', {type: 'sick', from: day(1)}],
  [
    'corrections',
    '/corrections',
    {proposedIn: at(day(1), '09:00'), note: 'Flat'},
  ],
];

for (const [kind, path, body] of REQUESTS) {
  test(`an employee sees who decided their ${kind}, until that manager is erased`, async () => {
    const {manager, employee, addPerson} = await newTeam(server);
    const phone = createPhone(employee);
    async function names() {
      await phone.sync();
      const listed = (await ok(employee.get(path, WEEK)))[kind];
      return [...phone.rows(kind), ...listed].map(row => row.decidedByName);
    }

    const asked = await ok(employee.post(path, body));
    const [{id}] = asked.leave ?? [asked];
    await ok(manager.patch(`${path}/${id}`, {status: 'rejected'}));
    assert.deepEqual(await names(), [manager.name, manager.name]);

    await ok(manager.patch(`/people/${manager.id}`, {name: 'Maya Lund'}));
    assert.deepEqual(await names(), ['Maya Lund', 'Maya Lund']);
    await ok(manager.patch('/me', {name: 'Maya Berg'}));
    assert.deepEqual(await names(), ['Maya Berg', 'Maya Berg']);

    await addPerson({role: 'manager'});
    await ok(manager.delete('/me'));
    assert.deepEqual(await names(), ['Former employee 1', 'Former employee 1']);
  });
}
