import {test} from 'node:test';
import {ROUTES} from '../../src/constants/routes.js';
import {createScreenAudit, setUpWorld} from '../support/index.js';

const world = setUpWorld();
const audit = createScreenAudit('employee');

const fail = route => route.fulfill({status: 500});

async function openPhone(options) {
  const phone = await world.openPhone(options);
  async function check(route, words) {
    await phone.see(words);
    await audit.check(phone, route);
  }
  return {phone, check};
}

test('signing in and enrolling', async () => {
  const {employee} = await world.createTeam({employee: {enrolled: false}});
  const {phone, check} = await openPhone();
  await check(ROUTES.SIGN_IN, 'Sign in to Punchwell');
  await phone.tap('Create organisation');
  await check(ROUTES.CREATE_ORGANISATION, 'Organisation name');
  await phone.tap('Back');
  await phone.fill('Email', employee.email);
  await phone.tap('Get a code');
  await check(ROUTES.ENTER_CODE, 'Check your email');

  await phone.page.route('**/sync*', fail);
  await phone.fill('Code', await world.codeFor(employee.email));
  await check(ROUTES.FIRST_SYNC, 'This didn’t load');
  await phone.page.unroute('**/sync*');
  await phone.reload();
  await phone.tap('Enrol my face');
  await check(ROUTES.FACE_ENROLMENT, 'fill the oval');
  await phone.tap('Take photo');
  await check(ROUTES.FACE_ENROLMENT, 'Do you agree');
});

test('the clock, its refusals and unsent punches', async () => {
  const {manager, employee} = await world.createTeam({
    employee: {faceCheck: false},
  });
  const {phone, check} = await openPhone({
    as: employee,
    controls: {position: 'away'},
  });
  await check(ROUTES.HOME, 'Clocked out');
  await phone.tap('Clock In');
  await check(ROUTES.CLOCK_IN, 'Too far from the site');
  await phone.tap('Ask my manager to add this time');
  await check(ROUTES.CLOCK_IN, 'Note (optional)');
  await phone.tap('Cancel');

  await phone.goOffline();
  await phone.set({position: 'onSite'});
  await phone.tap('Try again');
  await check(ROUTES.HOME, 'Clock Out');
  await phone.tap(/1 punch is waiting/);
  await check(ROUTES.WAITING_PUNCHES, 'Send now');

  await manager.api.patch(`/people/${employee.id}`, {active: false});
  await phone.page.route('**/entries', fail);
  await phone.goOnline();
  await check(ROUTES.SESSION_ENDED, 'Your account was deactivated');
});

test('the schedule, the timesheet and requests', async () => {
  const {manager, site, employee} = await world.createTeam();
  await world.addEntry(manager, employee, {
    clockIn: '2027-06-08T13:00:00.000Z',
    clockOut: '2027-06-08T23:00:00.000Z',
  });
  await manager.api.post('/shifts', {
    userId: employee.id,
    siteId: site.id,
    start: '2027-06-09T16:00:00.000Z',
    end: '2027-06-09T22:00:00.000Z',
    note: 'Grill',
  });
  const {phone, check} = await openPhone({as: employee});

  await phone.tap('Schedule');
  await check(ROUTES.SCHEDULE, 'Grill');
  await phone.tap(/Grill/);
  await phone.tap('Ask for a sick day');
  await check(ROUTES.LEAVE_FORM, 'Note (optional)');
  await phone.tap('Send request');
  await phone.tap(/Sick day requested/);
  await check(ROUTES.REQUEST_DETAIL, 'Withdraw request');
  await phone.tap('Back');

  await phone.tap('Timesheet');
  await check(ROUTES.TIMESHEET, '10.00 hours');
  await phone.tap('Export hours');
  await check(ROUTES.EXPORT, 'These hours may still change');
  await phone.tap('Back');
  await phone.tap(/Edited/);
  await check(ROUTES.ENTRY_DETAIL, 'Added by hand');
  await phone.tap('Ask for a correction');
  await phone.tap('Add a break');
  await phone.tap('Send request');
  await check(ROUTES.CORRECTION_REQUEST, 'Check the marked fields');
});

test('settings, privacy and deleting the account', async () => {
  const {employee} = await world.createTeam();
  const {phone, check} = await openPhone({as: employee});
  await phone.tap('Settings');
  await check(ROUTES.SETTINGS, 'Preferences');
  await phone.tap(/Shift reminder/);
  await check(ROUTES.SETTINGS, 'How long before each shift?');
  await phone.tap('Cancel');
  await phone.tap(/Emails/);
  await check(ROUTES.SETTINGS, 'Answers to my requests');
  await phone.tap('Cancel');
  await phone.tap(/Sam Rivera/);
  await check(ROUTES.PROFILE, 'Shown to managers');
  await phone.tap('Back');
  await phone.tap('Passkeys');
  await check(ROUTES.PASSKEYS, 'No passkeys yet');
  await phone.tap('Back');
  await phone.tap('Privacy and data');
  await check(ROUTES.PRIVACY, 'Name, email, role, sites and any payroll ID');

  await phone.tap(/^Delete account/);
  await check(ROUTES.PRIVACY, 'What stays');
  await phone.tap(/I understand/);
  await phone.tap('Delete');
  await phone.tap('See the receipt');
  await check(ROUTES.DELETION_RECEIPT, 'What was erased');
});

test('every screen was visited', audit.assertComplete);
