import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parse} from 'csv-parse/sync';
import {payWeekly} from '../payroll/steps.js';
import {waitUntilStill} from '../support/display.js';
import {eventually, setUpWorld} from '../support/index.js';
import {shift} from '../timesheets/steps.js';
import {createKeyboard} from './keyboard.js';

const world = setUpWorld();

async function createTeam(names) {
  const manager = await world.createOrg();
  const site = await world.addSite(manager);
  const people = [];
  for (const name of names) {
    const email = `${crypto.randomUUID()}@example.com`;
    people.push(
      await manager.api.post('/people', {name, email, siteIds: [site.id]}),
    );
  }
  return {manager, people};
}

async function openDesk(as) {
  const desk = await world.openPhone({as, size: 'desk'});
  /** The table's text, row by row, with a person's initials left out. */
  const table = () =>
    desk.page
      .getByRole('row')
      .evaluateAll(rows =>
        rows.map(({children}) =>
          [...children].map(({innerText}) =>
            innerText.replace(/^[A-Z0-9]{2}\n|\n?\p{Co}/u, ''),
          ),
        ),
      );
  const hasRows = (expected, pick = row => row) =>
    eventually(async () =>
      assert.deepEqual((await table()).map(pick), expected),
    );
  return {desk, hasRows, keys: createKeyboard(desk.page)};
}

test('a bookkeeper checks a period, closes it and downloads its file by keyboard alone', async () => {
  const {manager, people} = await createTeam(['Ana Duarte', 'Ben Okoro']);
  await payWeekly(manager);
  await world.addEntry(manager, people[0], shift(1, '09:00', '13:15'));
  await world.addEntry(manager, people[1], shift(1, '09:00', '18:30'));
  await world.addEntry(manager, people[1], shift(3, '09:00', '12:00'));
  const {desk, keys, hasRows} = await openDesk(
    await world.addPerson(manager, {
      role: 'bookkeeper',
      siteIds: [],
      hourly: false,
    }),
  );

  await desk.see('Hours by person');
  await keys.tabTo(/^Previous week/);
  await keys.press('Enter');
  await hasRows(
    [
      'Person|Mon 31|Tue 1|Wed 2|Thu 3|Fri 4|Sat 5|Sun 6|Regular|Overtime|Worked',
      'Ana Duarte|–|4:15|–|–|–|–|–|4:15|–|4:15',
      'Ben Okoro|–|9:30|–|3:00|–|–|–|11:00|1:30|12:30',
      'Total|–|13:45|–|3:00|–|–|–|15:15|1:30|16:45',
    ],
    row => row.slice(0, 11).join('|'),
  );

  await keys.tabBackTo(/^Payroll$/);
  await keys.press('Enter');
  await desk.see('Hours to pay');
  await keys.tabTo(/^Sort by Total/);
  await keys.press('Space');
  await hasRows([
    ['Person', 'Payroll ID', 'Regular', 'Overtime', 'Total', 'Status'],
    ['Ben Okoro', '', '11.00', '1.50', '12.50', ''],
    ['Ana Duarte', '', '4.25', '–', '4.25', ''],
    ['Total', '', '15.25', '1.50', '16.75', ''],
  ]);

  await keys.tabTo(/Ben Okoro$/);
  await keys.press('ArrowDown');
  await keys.press('Enter');
  await desk.see('Open their timesheet');
  assert.deepEqual(await keys.tabTo(/^Close$/), []);
  await desk.checkAccessibility();
  await keys.press('Escape');
  await desk.gone('Open their timesheet');
  await keys.isOn(/Ana Duarte$/);

  await keys.tabTo(/^Close period/);
  await keys.press('Enter');
  await desk.see('Close this period?');
  await desk.checkAccessibility();
  await keys.press('Escape');
  await keys.isOn(/^Close period/);
  await keys.press('Space');
  await desk.see('Close this period?');
  await keys.tabTo(/^Close it/);
  await keys.press('Enter');

  await keys.isOn(/ the file$/);
  await keys.press('Enter');
  await desk.see('Which file');
  await keys.tabTo(/^Gusto/);
  await keys.press('Enter');
  const rows = parse((await desk.sharedFile()).text, {
    bom: true,
    columns: true,
  });
  assert.deepEqual(
    rows.map(row => [row.last_name, row.regular_hours]),
    [
      ['Duarte', '4.25'],
      ['Okoro', '11.00'],
    ],
  );
  assert.equal(desk.taps, 0);
});

test('a form beside its list keeps what was typed, whatever is clicked or resized', async () => {
  const {manager} = await createTeam(['Ana Duarte', 'Ben Okoro']);
  const {desk, keys} = await openDesk(manager);
  const hasName = name =>
    eventually(async () =>
      assert.equal(await desk.field('Full name').inputValue(), name),
    );
  await desk.tap('Team');
  await desk.tap('Ana Duarte');
  await desk.fill('Full name', 'Ana Lima');

  for (const leave of [
    () => keys.press('Escape'),
    () => desk.tap('Ben Okoro'),
    () => desk.tap('Settings'),
    () => desk.tap('Sites'),
  ]) {
    await leave();
    await desk.tap('Keep editing');
    await hasName('Ana Lima');
  }
  await desk.tap('People');
  await desk.tap('Keep editing');
  await desk.show({size: 'medium'});
  await desk.control('Back').waitFor();
  await desk.show({size: 'tablet'});
  await hasName('Ana Lima');

  await desk.tap('Ben Okoro');
  await desk.tap('Discard');
  await hasName('Ben Okoro');
  await desk.fill('Full name', 'Ben Obi');
  await keys.press('Enter');
  await desk.control('Ben Obi').waitFor();
  await desk.control('Ana Duarte').waitFor();
  await desk.gone('Edit person');

  // The Team screen is drawn afresh for each view, and the focus stays on its switch.
  await keys.tabBackTo(/^Sites$/);
  await keys.press('Space');
  await desk.see('100 m radius');
  await keys.isOn(/^Sites$/);
});

test('the arrows cross the schedule, and Tab leaves it', async () => {
  const {manager} = await createTeam(['Ana Duarte', 'Ben Okoro']);
  const {desk, keys} = await openDesk(manager);
  await desk.tap('Schedule');
  await desk.see('Ana Duarte');
  await keys.tabTo(/Ana Duarte/);
  for (const key of ['Right', 'Right', 'Down']) await keys.press(`Arrow${key}`);
  await keys.isOn(/Ben Okoro.*Tue/);
  await keys.press('Enter');
  await desk.see('New shift');
  await keys.press('Escape');
  await keys.isOn(/Ben Okoro.*Tue/);
  const passed = await keys.tabTo(/^Dashboard/);
  assert.ok(passed.length <= 1, passed.join());
});

test('a dialog keeps what was typed when a tablet is turned', async () => {
  const {manager, people} = await createTeam(['Ana Duarte']);
  await payWeekly(manager);
  await world.addEntry(manager, people[0], shift(1, '09:00', '17:00'));
  const {desk, keys} = await openDesk(manager);
  for (const name of [
    'Timesheets',
    'Payroll',
    'Close period',
    'Close it',
    'Reopen this period',
  ]) {
    await desk.tap(name);
  }
  await keys.isOn(/^Reason/);
  await keys.type('Missed a shift');
  await keys.press('Escape');
  await desk.show({size: 'medium'});
  assert.equal(await desk.field('Reason').inputValue(), 'Missed a shift');
  await desk.tap('Cancel');
  await desk.page.getByRole('tablist').waitFor();
});

test('a long table draws only what is in view, and keeps its place as a list', async () => {
  const {manager} = await createTeam(
    Array.from({length: 150}, (_, i) => `Worker ${i + 1}`),
  );
  const {desk, keys} = await openDesk(manager);
  async function isInView(name) {
    await eventually(async () => {
      const {y} = await desk.text(new RegExp(`^${name}$`)).boundingBox();
      assert.ok(y > 100 && y < 800, `${name} is at ${y}`);
    });
    // A list learns of its new place a moment after it has scrolled there.
    await waitUntilStill(desk.page);
  }
  await desk.tap('Team');
  await desk.see('Worker 1');
  await keys.tabTo(/^Sort by Status/);
  await keys.press('Tab');
  await keys.press('End');
  await keys.isOn(/Worker 150$/);
  assert.ok((await desk.page.getByRole('row').count()) < 120);
  for (let page = 0; page < 8; page += 1) await keys.press('PageUp');
  await keys.isOn(/Worker 70$/);
  await isInView('Worker 66');

  await desk.show({size: 'medium'});
  await desk.page.getByRole('tablist').waitFor();
  await isInView('Worker 66');
  await desk.show({size: 'desk'});
  await desk.page.getByRole('table').waitFor();
  await isInView('Worker 66');
});
