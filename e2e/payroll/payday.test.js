import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {parse} from 'csv-parse/sync';
import {eventually, setUpWorld} from '../support/index.js';
import {shift} from '../timesheets/steps.js';
import {payWeekly} from './steps.js';

const world = setUpWorld();

test('a manager of 35 shares their first Gusto file in six taps', async () => {
  const manager = await world.createOrg();
  const site = await world.addSite(manager);
  await payWeekly(manager);
  for (let number = 1; number <= 35; number += 1) {
    const person = await manager.api.post('/people', {
      name: `José Núñez${number}`,
      email: `jose${number}@example.com`,
      siteIds: [site.id],
    });
    await world.addEntry(manager, person, shift(1, '09:00', '18:30'));
  }

  const phone = await world.openPhone({as: manager});
  await phone.tap('Timesheets');
  await phone.tap('Payroll');
  await phone.tap('Close period');
  await phone.see('35 people');
  await phone.tap('Close it');
  await phone.tap('Share the file');
  await phone.tap('Gusto');

  const {name, text} = await phone.sharedFile();
  assert.equal(phone.taps, 6);
  assert.match(name, /2027-05-31.*\.csv$/);
  const rows = parse(text, {bom: true, columns: true});
  assert.deepEqual(
    rows.map(row => [row.last_name, row.regular_hours, row.overtime_hours]),
    Array.from({length: 35}, (_, i) => [`Núñez${i + 1}`, '8.00', '1.50']),
  );
  await phone.see('Share Gusto file');

  // This sheet opens from within the list of people, and its own list must still scroll.
  await world.advance({weeks: 12});
  await phone.tap(/Choose a period$/);
  await phone.see('Under way');
  const first = phone.control(/^31.May/);
  await eventually(async () => {
    await phone.page.mouse.move(180, 600);
    await phone.page.mouse.wheel(0, 2000);
    const {y, height} = await first.boundingBox();
    assert.ok(y + height <= phone.page.viewportSize().height);
  });
});

test('a QuickBooks file keeps its one byte for each letter', async () => {
  const {manager, employee} = await world.createTeam({
    employee: {name: 'José Núñez', faceCheck: false},
  });
  await payWeekly(manager);
  await world.addEntry(manager, employee, shift(1, '09:00', '17:00'));
  const phone = await world.openPhone({as: manager});
  for (const name of [
    'Timesheets',
    'Payroll',
    'Close period',
    'Close it',
    'Share the file',
    'QuickBooks Desktop',
  ]) {
    await phone.tap(name);
  }
  await phone.see('A code for “Regular”');
  await phone.fill('Company name', 'Harbour Cafe');
  await phone.fill('Company creation number', '1208544781');
  await phone.fill('Regular', 'Hourly');
  await phone.tap('Save');

  const download = phone.page.waitForEvent('download');
  await phone.tap('Share QuickBooks Desktop file');
  assert.match(
    await readFile(await (await download).path(), 'latin1'),
    /\tJosé Núñez\t/,
  );
});
