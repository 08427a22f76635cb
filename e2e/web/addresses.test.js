import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {DAY_MS, HOUR_MS, addMs, toInstant} from '@punchwell/rules/calendar';
import {ROUTES} from '../../src/constants/routes.js';
import {
  checkAccessibility,
  createScreenAudit,
  eventually,
} from '../support/index.js';
import {DESK, setUpSite} from './support.js';

const site = setUpSite();

const NOTHING = 'There’s nothing at this address';

const isAt = (tab, path) => eventually(() => assert.equal(tab.path(), path));

async function createBusyTeam() {
  const team = await site.createTeam({employee: {faceCheck: false}});
  const {manager, employee} = team;
  const clockIn = toInstant(Date.now() - 2 * DAY_MS);
  const entry = await team.addEntry(manager, employee, {
    clockIn,
    clockOut: addMs(clockIn, 4 * HOUR_MS),
  });
  return {...team, entry};
}

test('a link leads through Sign In to its page, and Back, Forward and reload all work', async () => {
  const {manager, employee, entry} = await createBusyTeam();
  const wanted = `/app/entries/${entry.id}`;
  const tab = await site.openBrowser(wanted);
  const {page} = tab;
  await tab.see('Sign in to Punchwell');
  await page.reload();
  await tab.tap('Create organisation');
  await isAt(tab, '/app/new-organisation');
  await tab.tap('Back');
  await isAt(tab, wanted);
  await tab.signIn(manager.email);
  await tab.see('Verification');
  await isAt(tab, wanted);

  await tab.tap('Back');
  await isAt(tab, '/app/hours');
  await tab.tap('Settings');
  await isAt(tab, '/app/settings');
  await tab.tap('Team');
  await tab.tap(/^Sam Rivera/);
  const form = `/app/people/${employee.id}`;
  await isAt(tab, form);
  assert.equal(await page.title(), 'Edit person · Punchwell');

  await tab.fill('Full name', 'Samuel Rivera');
  await page.goBack();
  await tab.tap('Keep editing');
  await isAt(tab, form);
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  assert.equal(await tab.field('Full name').inputValue(), 'Samuel Rivera');

  await page.goBack();
  await tab.tap('Discard');
  await isAt(tab, '/app/team');
  await page.goBack();
  await isAt(tab, '/app/settings');
  await tab.see('Privacy and data');
  await page.goForward();
  await tab.tap('Sites');
  await page.reload();
  await tab.see('Riverside');
  await isAt(tab, '/app/team?view=sites');
  await page.goBack();
  await tab.see('Privacy and data');

  // Back leaves alone a sheet that has been typed in, too.
  await tab.open(`/app/hours/${employee.id}?date=${entry.workDate}`);
  await tab.tap(/[AP]M – /);
  await isAt(tab, wanted);
  await tab.tap(/^Void/);
  await tab.fill('Reason', 'Entered twice');
  await page.goBack();
  await isAt(tab, wanted);
  assert.equal(await tab.field('Reason').inputValue(), 'Entered twice');
});

test('an address opens its screen or says that there is nothing, whoever follows it', async () => {
  const {manager, employee, entry, site: place} = await createBusyTeam();
  const day = entry.workDate;
  await manager.api.patch('/org', {
    ruleSet: 'standard',
    payEvery: 'week',
    payFrom: day,
  });
  const gone = randomUUID();
  const managers = {
    '/dashboard': 'Dashboard',
    '/hours?view=review': 'Timesheets',
    [`/hours/${employee.id}?date=${day}`]: 'Timesheet',
    [`/hours/${employee.id}/add/${day}`]: 'Add an entry',
    [`/entries/${entry.id}/edit`]: 'Edit entry',
    [`/leave/new?userIds=${employee.id}`]: 'Add leave',
    [`/payroll/${day}/people/${employee.id}`]: 'Payroll',
    [`/payroll/${day}/file?format=gusto`]: 'Payroll file',
    '/shifts/new': 'New shift',
    [`/sites/${place.id}`]: 'Edit site',
    '/settings/organisation': 'Organisation settings',
  };
  const nobodys = [
    '/nonsense',
    '/people/%3Cb%3E',
    `/sites/${gone}`,
    `/entries/${gone}/edit`,
    '/my/missed-shift/2027-02-30',
    '/payroll/ids/constructor',
  ];

  async function visit(tab, path, title) {
    await tab.open(`/app${path}`);
    if (!title) return tab.see(NOTHING);
    await eventually(async () =>
      assert.equal(await tab.page.title(), `${title} · Punchwell`),
    );
    await isAt(tab, `/app${path}`);
  }

  const desk = await site.openBrowser('/app/kiosk', DESK);
  await desk.see('Set up a kiosk');
  await desk.tap('Back');
  await isAt(desk, '/app');
  await visit(desk, '/new-organisation', 'Create organisation');
  await desk.tap('Back');
  await desk.signIn(manager.email);
  await isAt(desk, '/app/dashboard');
  for (const [path, title] of Object.entries(managers)) {
    await visit(desk, path, title);
  }
  for (const path of [...nobodys, `/entries/${entry.id}/correct`]) {
    await visit(desk, path);
  }
  await desk.open('/app/kiosk');
  await isAt(desk, '/app/dashboard');
  await desk.open(`/app/entries/${gone}`);
  await desk.see('This can’t be found');

  const phone = await site.openBrowser('/app');
  await phone.signIn(employee.email);
  await phone.see('Clock In');
  await visit(phone, `/entries/${entry.id}/correct`, 'Ask for a correction');
  for (const path of [
    '/dashboard',
    `/people/${manager.id}`,
    `/sites/${place.id}`,
  ]) {
    await visit(phone, path);
  }
  const audit = createScreenAudit('browser');
  const {page} = phone;
  await audit.check(
    {page, checkAccessibility: () => checkAccessibility(page)},
    ROUTES.NOT_FOUND,
  );
  audit.assertComplete();
  await phone.tap('Close');
  await isAt(phone, '/app/clock');
});
