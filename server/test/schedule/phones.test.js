import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ok, useTestServer} from '../support/index.js';
import {createPhone} from '../support/phone.js';
import {createTeam} from './support.js';

const server = useTestServer();

/** A shift of the employee's, and `holders()`: whose phones have it once they have synced. */
async function scheduled() {
  const {manager, employee, schedule, addPerson} = await createTeam(server);
  const people = {
    manager,
    employee,
    ana: await addPerson(),
    ben: await addPerson(),
  };
  const path = `/shifts/${(await ok(schedule())).id}`;
  const phones = Object.values(people).map(createPhone);

  async function holders() {
    await Promise.all(phones.map(phone => phone.sync()));
    return Object.keys(people).filter(
      (_, i) => phones[i].rows('shifts').length > 0,
    );
  }

  assert.deepEqual(await holders(), ['manager', 'employee']);
  const handTo = ({id}) => ok(manager.patch(path, {userId: id}));
  return {...people, path, holders, handTo};
}

test('a shift handed to someone else leaves the first phone, and both are told', async t => {
  const {employee, ana, holders, handTo} = await scheduled();
  const sockets = [await employee.connect(), await ana.connect()];
  t.after(() => sockets.forEach(socket => socket.close()));

  await handTo(ana);
  await Promise.all(sockets.map(socket => socket.waitFor('records:changed')));
  assert.deepEqual(await holders(), ['manager', 'ana']);
});

test('a shift that changes hands several times between syncs ends on the right phone', async () => {
  const {manager, employee, ana, ben, path, holders, handTo} =
    await scheduled();
  for (const person of [ana, ben, employee]) await handTo(person);
  assert.deepEqual(await holders(), ['manager', 'employee']);

  for (const person of [ana, ben]) await handTo(person);
  assert.deepEqual(await holders(), ['manager', 'ben']);

  await handTo(ana);
  await ok(manager.delete(path));
  assert.deepEqual(await holders(), []);
});
