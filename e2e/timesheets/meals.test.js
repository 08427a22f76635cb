import assert from 'node:assert/strict';
import {test} from 'node:test';
import {minutesOf} from '@punchwell/rules/payCodes';
import {setUpWorld} from '../support/index.js';
import {pick, shift} from './steps.js';

const world = setUpWorld();

test('a café with hours confirms California’s rules, pays a missed meal, and thinks again', async () => {
  const {manager, employee} = await world.createTeam({
    employee: {faceCheck: false},
  });
  await world.addEntry(manager, employee, shift(8, '08:00', '15:00'));
  async function premiumMin() {
    const {totals} = await manager.api.get('/pay-periods/2027-06-07');
    return minutesOf(totals, ['meal_premium']);
  }

  const phone = await world.openPhone({as: manager});
  await phone.tap('Confirm your pay rules');
  await phone.tap(/^Somewhere else/);
  await phone.tap(/^California/);
  await phone.tap(/^How often/);
  await phone.tap(/^Every week/);
  await pick(phone, 'Hours are already paid up to', '2027-06-06');
  await phone.see(/^7\sh$/);
  await phone.tap('Confirm');
  await phone.see('1 day has a missed, short or late meal');
  await phone.tap('Recalculate');
  await phone.see('Pay rules confirmed');

  await phone.tap(/^Timesheets/);
  await phone.tap(/^Review/);
  await phone.see('was due by 1:00');
  await phone.checkAccessibility();
  await phone.tap('Pay the premium');
  await phone.see('1 h of meal premium added');
  assert.equal(await premiumMin(), 60);

  await phone.tap('Hours');
  await phone.tap(/Sam Rivera/);
  await phone.tap(/8:00.*3:00/);
  await phone.tap('Decide again');
  await phone.tap('Offered or waived');
  await phone.see('Meal offered or waived');
  assert.equal(await premiumMin(), 0);
});
