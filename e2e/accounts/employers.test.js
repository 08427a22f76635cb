import assert from 'node:assert/strict';
import {test} from 'node:test';
import decodeQR from 'qr/decode.js';
import sharp from 'sharp';
import {ROUTES} from '../../src/constants/routes.js';
import {createScreenAudit, setUpWorld} from '../support/index.js';

const world = setUpWorld();
const audit = createScreenAudit('joining');

async function textOfCode(picture) {
  const {data, info} = await sharp(picture)
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return decodeQR({...info, data}, {effort: Infinity, timeLimit: Infinity});
}

test('a manager’s QR code scans in the dark theme, and prints', async () => {
  const {manager} = await world.createTeam({employee: {faceCheck: false}});
  await manager.api.post('/people', {name: 'Luis', email: 'luis@example.com'});
  const phone = await world.openPhone({as: manager, theme: 'dark'});
  await phone.tap('Team');
  await phone.tap('QR code');
  await phone.see('1 person has never signed in');
  const code = phone.page.getByRole('img', {name: /^QR code/});
  assert.equal(
    await textOfCode(await code.screenshot()),
    `${new URL(phone.page.url()).origin}/join`,
  );
  await audit.check(phone, ROUTES.INVITATIONS);
  await phone.tap('Print or share');
  assert.equal((await phone.sharedFile()).name, 'punchwell.pdf');
});

test('someone with two employers on one server works for each in turn', async () => {
  const employee = {email: 'both@example.com', faceCheck: false};
  const cafe = await world.createTeam({employee});
  const depot = await world.createOrg({name: 'Dock Depot'});
  const site = await world.addSite(depot, {name: 'Pier 4'});
  await depot.api.post('/people', {
    name: 'Sam',
    siteIds: [site.id],
    ...employee,
  });
  await world.clockIn(cafe.employee);

  const phone = await world.openPhone({as: cafe.employee});
  await phone.tap('Settings');
  await phone.tap(/Sam Rivera/);
  await phone.tap(/^Employers/);
  await phone.tap('Add an employer');
  await phone.see('Find your employer');
  await audit.check(phone, ROUTES.CONNECT);
  await phone.tap('Scan a QR code');
  await phone.see('Hold the code');
  await audit.check(phone, ROUTES.SCAN_CODE);
  await phone.tap('Type the address');
  await phone.tap(/Sign in at this address/);
  await phone.fill('Email', employee.email);
  await phone.tap('Get a code');
  await phone.see('Check your email');
  await phone.fill('Code', await world.codeFor(employee.email));
  await phone.tap(/Dock Depot/);
  await phone.see('Pier 4');

  await phone.reload();
  await phone.see('Clock In');
  await phone.tap('Switch employer');
  await phone.see('Clocked in');
  await audit.check(phone, ROUTES.EMPLOYERS);
  await phone.tap(/Juniper Kitchen/);
  await phone.see('Clock Out');

  for (const name of ['Switch employer', /Dock Depot/, 'Switch to it'])
    await phone.tap(name);
  await phone.see('Clock Out');
});

test('every screen was visited', audit.assertComplete);
