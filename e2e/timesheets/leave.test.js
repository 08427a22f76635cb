import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setUpWorld} from '../support/index.js';
import {at, pick, seeFigure} from './steps.js';

const world = setUpWorld();

test('a sick night takes four taps and pays its 12 hours, and a vacation is one decision that pays no day off', async () => {
  const {manager, employee, site} = await world.createTeam({
    employee: {faceCheck: false},
  });
  for (const day of [9, 11, 13]) {
    await manager.api.post('/shifts', {
      userId: employee.id,
      siteId: site.id,
      start: at(day, '19:00'),
      end: at(day + 1, '07:00'),
    });
  }
  const phone = await world.openPhone({as: employee});
  await phone.tap('Schedule');
  await phone.tap(/Today/);
  await phone.tap('Ask for a sick day');
  await phone.tap('Send request');
  await phone.see('Sick day requested');
  assert.equal(phone.taps, 4);

  await phone.tap('Timesheet');
  await phone.tap('Ask for vacation or other leave');
  await pick(phone, 'First day', '2027-06-11');
  await pick(phone, 'Last day', '2027-06-13');
  await phone.see('No shift scheduled');
  await phone.checkAccessibility();
  await phone.tap('Send request');
  await phone.see('Request sent');

  const managers = await world.openPhone({as: manager});
  await managers.tap('Timesheets, 2 waiting');
  await managers.tap('Review, 2 waiting');
  await managers.tap(/^Paid hours: 24\sh, 2 days/);
  await managers.fill('Paid hours, Sun 13 Jun', '8');
  await managers.checkAccessibility();
  await managers.tap(/^Approve 20\sh$/);
  await managers.see('Leave (1)');
  await managers.tap('Approve');
  await managers.see('Nothing to review');

  await seeFigure(phone, 'Sick leave: 12 h');
  await seeFigure(phone, 'Vacation: 20 h');
  await seeFigure(phone, 'Worked: 0 min');
});
