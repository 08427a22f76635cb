import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually, setUpWorld} from '../support/index.js';
import {at} from '../timesheets/steps.js';

const world = setUpWorld();

test('a forgotten clock-out is reminded of, put right offline, approved and paid as worked', async () => {
  const {manager, employee, site} = await world.createTeam({
    employee: {faceCheck: false},
  });
  const userId = employee.id;
  await manager.api.post('/shifts', {
    userId,
    siteId: site.id,
    start: at(9, '17:00'),
    end: at(9, '22:00'),
  });
  await world.setTime(at(9, '16:55'));
  const phone = await world.openPhone({as: employee});
  await phone.see(/Shift starts in \d\smin/);
  await world.setTime(at(9, '16:59:01'));
  await phone.tap('Clock In');
  await phone.see('Until 10:00 PM');
  await eventually(async () =>
    assert.equal((await phone.reminders()).length, 1),
  );
  await phone.checkAccessibility();

  await phone.set({background: true});
  await world.setTime(at(9, '22:16'));
  await phone.see('Still working?');

  await phone.goOffline();
  await world.setTime(at(10, '07:58'));
  await phone.set({background: false});
  await phone.reload();
  await phone.see('When did you leave?');
  await phone.checkAccessibility();
  await phone.tap('I left at 10:00 PM');
  await phone.see('You asked to end it at 10:00 PM');
  await phone.goOnline();

  const office = await world.openPhone({as: manager});
  await office.tap('Timesheets, 1 waiting');
  await office.tap('Review, 1 waiting');
  await office.see('I forgot to clock out.');
  await office.tap('Approve');
  await office.see('Nothing to review');

  await phone.see('Your request was approved');
  const entry = await world.store.get('entries', {userId});
  assert.deepEqual(
    [entry.clockOut, entry.workedMin, entry.flags],
    [at(9, '22:00'), 300, []],
  );
});
