import SAVED from '../../../server/test/upgrade/1.0/names.json';
import {showApp} from '../support';
import {createPhone} from '../support/phone';
import {startServerProcess} from '../support/serverProcess';
import {pick, press, see} from '../timesheets/support';

let server;
let app;

beforeAll(() => {
  server = startServerProcess('upgrade');
});
afterEach(() => app?.close());
afterAll(() => server.close());

test('a manager from version 1.0 goes from Payroll, through the pay rules, to a closed period', async () => {
  const {device} = await createPhone(
    {now: () => SAVED.savedAt},
    {as: SAVED.people.maya},
  );
  app = await showApp(device, await server.ask('url'));
  await press(/^Timesheet/, 'tab');
  await press('Payroll', 'radio');
  await see('No pay periods yet');
  await press('Set up pay periods');

  await press(/^Most US states/, 'radio');
  await press(/^How often do you pay/);
  await press(/^Every week/, 'radio');
  await pick('Hours are already paid up to', '2027-05-08');
  // Version 1.0 listed these as changed since its export, and so unpaid.
  await see(/\+30\smin overtime/);
  await press('Confirm');
  await press('Recalculate');
  await see('Pay rules confirmed');

  await see(/^Includes adjustments: \+30\smin overtime$/);
  await press('Close period');
  await press(/^Close (it|anyway)/);
  await see('Share the file');
  await see('9 – 15 May 2027');
  await see(/^Closed by Maya/);
});
