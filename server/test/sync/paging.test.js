import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {PAGE_ROWS} from '../../features/sync/page.js';
import {SHAPES} from '../../http/shapes.js';
import {useTestServer} from '../support/index.js';
import {createPhone} from '../support/phone.js';
import {addShifts, nextShift} from './shifts.js';

const server = useTestServer();

const columns = Object.keys(SHAPES.shifts.properties);
const stored = where =>
  server.store.list('shifts', where, {columns, orderBy: ['id']});

test('a revision larger than a page is split, and each row comes once', async () => {
  const {employee} = await server.createTeam();
  await addShifts(server, employee, PAGE_ROWS + 100);
  const phone = createPhone(employee);
  const pages = await phone.sync();
  assert.deepEqual(
    pages.map(({changes, reset}) => [changes.shifts.length, reset]),
    [
      [PAGE_ROWS - 3, true],
      [103, undefined],
    ],
  );
  assert.deepEqual(phone.rows('shifts'), await stored({userId: employee.id}));
});

test('rows that change or go between two pages are right when the sync ends', async () => {
  const {employee} = await server.createTeam();
  await addShifts(server, employee, PAGE_ROWS + 100);
  const phone = createPhone(employee);
  await phone.page();

  const shifts = await stored({userId: employee.id});
  await server.ctx.write(employee.orgId, async w => {
    for (const [changed, removed] of [shifts.slice(0, 2), shifts.slice(-2)]) {
      await w.update('shifts', changed.id, {note: 'Changed'});
      await w.remove('shifts', removed.id);
    }
  });
  await phone.sync();
  assert.deepEqual(phone.rows('shifts'), await stored({userId: employee.id}));
});

const ROLLED_BACK = new Error('Rolled back');

async function act(w, person, action) {
  const shift = await w.tx.get('shifts', {userId: person.id});
  if (!shift || action === 'insert') {
    await w.insert('shifts', nextShift(person));
  } else if (action === 'update') {
    await w.update('shifts', shift.id, {note: `After ${shift.revision}`});
  } else {
    await w.remove('shifts', shift.id);
  }
  if (action === 'fail') throw ROLLED_BACK;
}

test('phones that sync during concurrent writes miss nothing', async () => {
  const {org, manager, addPerson} = await server.createTeam();
  const people = await Promise.all([1, 2, 3].map(() => addPerson()));
  const action = fc.constantFrom(
    ...['insert', 'insert', 'update', 'remove', 'fail'],
  );

  let isWriting = true;
  const phones = [manager, ...people].map(createPhone);
  const following = phones.map(async phone => {
    const pages = [];
    while (isWriting) pages.push(await phone.page());
    return [...pages, ...(await phone.sync())];
  });
  await Promise.all(
    people.map(async (person, seed) => {
      for (const next of fc.sample(action, {seed, numRuns: 60})) {
        await server.ctx
          .write(org.id, w => act(w, person, next))
          .catch(error => assert.equal(error, ROLLED_BACK));
      }
    }),
  ).finally(() => (isWriting = false));

  for (const pages of await Promise.all(following)) {
    assert.equal(pages.filter(({reset}) => reset).length, 1);
  }
  const wheres = [{orgId: org.id}, ...people.map(({id}) => ({userId: id}))];
  for (const [i, phone] of phones.entries()) {
    assert.deepEqual(phone.rows('shifts'), await stored(wheres[i]));
  }
});
