import {test} from 'node:test';
import {ROUTES} from '../../src/constants/routes.js';
import {payWeekly} from '../payroll/steps.js';
import {createScreenAudit, setUpWorld} from '../support/index.js';
import {shift} from '../timesheets/steps.js';

const world = setUpWorld();
const audit = createScreenAudit('payroll');

/** A phone in a team that has a period due. Its `check(text, route)` waits for the text and runs axe. */
async function openAs(role) {
  const team = await world.createTeam({employee: {faceCheck: false}});
  await payWeekly(team.manager);
  await world.addEntry(team.manager, team.employee, shift(1, '09:00', '18:00'));
  const phone = await world.openPhone({as: team[role]});
  async function check(text, route) {
    await phone.see(text);
    await audit.check(phone, route);
  }
  return {...phone, check};
}

test('closing a period, its file and reopening it', async () => {
  const {tap, check} = await openAs('manager');
  await tap('Timesheets');
  await tap('Payroll');
  await check('By person');
  await tap(/^Sam Rivera/);
  await check('Open their timesheet', ROUTES.PERSON_PAY);
  await tap('Back');
  await tap('Close period');
  await check('Close this period?');
  await tap('Close it');
  await tap('Share the file');
  await tap('Paychex');
  await check('The file still needs', ROUTES.PAYROLL_FILE);
  await tap('Payroll IDs and names');
  await check('Rivera, Sam', ROUTES.PAYROLL_PEOPLE);
  await tap(/^Rivera, Sam/);
  await check('First name');
  for (const name of ['Cancel', 'Back', 'Back', 'Reopen this period']) {
    await tap(name);
  }
  await check('Payroll hasn’t run');
});

test('confirming hours', async () => {
  const {tap, check} = await openAs('employee');
  await tap(/^Are your hours right/);
  await check('Day by day', ROUTES.PAYSLIP);
});

test('every screen was visited', audit.assertComplete);
