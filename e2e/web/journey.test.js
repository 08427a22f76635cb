import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {setTimeout as pause} from 'node:timers/promises';
import {MINUTE_MS, SECOND_MS} from '@punchwell/rules/calendar';
import {parse} from 'csv-parse/sync';
import {waitForMail} from '../../dev/world/mailbox.js';
import {checkAccessibility, eventually} from '../support/index.js';
import {DESK, setUpSite} from './support.js';

const site = setUpSite();

const STAFF = [
  'Staff list, Harbour Bakery',
  '',
  'First name;Last name;E-mail;Date of birth',
  'Omar;Haddad;Omar@Example.com;1990-04-02',
  ...Array.from(
    {length: 119},
    (_, i) => `José;Núñez ${i};jose${i}@example.com;1985-01-01`,
  ),
].join('\r\n');

async function setUp(desk) {
  await desk.tap('Create organisation');
  await desk.fill('Organisation name', 'Harbour Bakery');
  await desk.fill('Your name', 'Inés Duarte');
  await desk.fill('Your email', 'ines@example.com');
  await desk.tap('Continue');
  await desk.fill('Code', await site.codeFor('ines@example.com'));

  await desk.tap(/^Confirm/);
  await desk.tap(/^Most US states/);
  await desk.tap(/^How often/);
  await desk.tap(/^Every week/);
  assert.ok(await desk.control(/^Clock in from a browser/).isChecked());
  await desk.tap('Confirm');

  await desk.tap(/^Add your first site/);
  await desk.fill('Site name', 'Pier 4');
  await desk.tap('Use my location');
  await eventually(async () =>
    assert.match(await desk.field('Coordinates').inputValue(), /^41\.8827/),
  );
  await desk.tap('Save');

  await desk.tap(/^Add your first person/);
  await desk.tap('Import a list of people');
  const choosing = desk.page.waitForEvent('filechooser');
  await desk.tap('Choose a file');
  await (
    await choosing
  ).setFiles({
    name: 'staff.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(STAFF),
  });
  await desk.tap('Import 120 people');
  await desk.see('120 people imported');
}

async function joinAndEnrol({smtp}) {
  const {raw} = await waitForMail(smtp.received, 'omar@example.com');
  const [link] = raw.replaceAll('=\r\n', '').match(/https:\/\/\S+?\/join/);
  const phone = await site.openBrowser(link);
  await phone.page.getByRole('link', {name: 'Continue in the browser'}).tap();
  await site.film('A1', {keepStill: true});
  await phone.signIn('omar@example.com');
  await phone.tap('Take photo');
  await phone.tap('I agree');
  await phone.see('turn your head');
  await phone.tap('Continue');
  return phone;
}

test('from an empty server to a closed pay period, in browsers alone', async () => {
  const {deployment} = site;
  const desk = await site.openBrowser('/app', DESK);
  await setUp(desk);

  const phone = await joinAndEnrol(deployment);
  await site.film('A2');
  await phone.tap('Clock In');
  await phone.see('Clocked in at');
  // The production server has only the real clock, and pays whole minutes.
  const aMinute = pause(MINUTE_MS + SECOND_MS);
  await desk.see('Omar Haddad');
  await checkAccessibility(desk.page);
  await checkAccessibility(phone.page);
  await aMinute;
  await phone.tap('Clock Out');
  await phone.see('Clock In');

  const entries =
    'select source, "faceResult", "inOnSite", "outOnSite", "openFlags" from entries';
  await eventually(async () =>
    assert.deepEqual(await deployment.sql(entries), [
      {
        source: 'browser',
        faceResult: 'pass',
        inOnSite: true,
        outOnSite: true,
        openFlags: [],
      },
    ]),
  );
  const invited = deployment.smtp.received.filter(({raw}) =>
    raw.includes('/join'),
  );
  assert.equal(new Set(invited.map(({to}) => to)).size, 120);

  await desk.tap('Timesheets');
  await desk.tap('Payroll');
  await desk.tap(/^Close early/);
  await desk.tap(/^Close (it|anyway)/);
  const downloading = desk.page.waitForEvent('download');
  await desk.tap('Download the file');
  await desk.tap('Gusto');
  const file = await readFile(await (await downloading).path());
  const rows = parse(file, {bom: true, columns: true});
  assert.deepEqual(
    rows.map(row => row.last_name),
    ['Haddad'],
  );
  assert.ok(Number(rows[0].regular_hours) > 0);
});
