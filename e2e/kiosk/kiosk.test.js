import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CONSENT_VERSION} from '@punchwell/rules/faceCheck';
import {samplePhoto} from '../../dev/face/samples.js';
import {createApiClient} from '../../dev/world/apiClient.js';
import {form} from '../../dev/world/http.js';
import {ROUTES} from '../../src/constants/routes.js';
import {createScreenAudit, eventually, setUpWorld} from '../support/index.js';
import {atKiosk, openKiosk} from './steps.js';

const world = setUpWorld();
const audit = createScreenAudit('kiosk');

const PIN = '592817';

async function createSite() {
  const manager = await world.createOrg();
  await manager.api.patch('/org', {
    ruleSet: 'standard',
    payEvery: 'week',
    payFrom: '2027-06-07',
  });
  return {manager, site: await world.addSite(manager)};
}

/** Moves the clock to a time of day in Chicago, so that the hours don't depend on how fast the test runs. */
const at = time => world.setTime(`2027-06-09T${time}:00-05:00`);

/** The hours that a manager finds for each person in this week's pay period. */
async function paidHours(manager) {
  await world.setTime('2027-06-14T09:00:00-05:00');
  const phone = await world.openPhone({as: manager});
  await phone.tap(/^Timesheets/);
  await phone.tap('Payroll');
  await phone.see('By person');
  return async name => {
    const row = await phone.control(new RegExp(`^${name}`)).innerText();
    const [, hours, minutes = 0] = row.match(/(\d+)\sh(?:\s(\d+)\smin)?/);
    return Math.round((Number(hours) + minutes / 60) * 4) / 4;
  };
}

const expectInView = (tablet, name) =>
  eventually(async () => {
    const {y, height} = await tablet.control(name).boundingBox();
    assert.ok(y + height <= tablet.page.viewportSize().height, String(name));
  });

test('a manager pairs a tablet, and someone with no email enrols, works a shift with a break, and is paid', async () => {
  const {manager, site} = await createSite();
  const noor = await manager.api.post('/people', {
    name: 'Noor Haddad',
    siteIds: [site.id],
  });

  const phone = await world.openPhone({as: manager});
  await phone.tap('Team');
  await phone.tap(/^Noor Haddad/);
  await phone.tap(/^Add a kiosk/);
  await phone.fill('Name', 'Front door');
  await phone.tap('Get a pairing code');
  const code = await phone.text(/^[A-Z]{4}-[A-Z]{4}$/).innerText();
  for (const name of ['Back', /^Kiosk PIN/, 'Make a PIN'])
    await phone.tap(name);
  const oneTime = await phone.text(/^\d{3}\s?\d{3}$/).innerText();
  await phone.kill();

  const tablet = atKiosk(
    await world.openPhone({size: 'tablet', controls: {camera: {sample: 'A1'}}}),
  );
  async function check(text, route) {
    await tablet.see(text);
    await audit.check(tablet, route);
  }
  await tablet.tap('Use this device as a kiosk');
  await check('Set up a kiosk', ROUTES.PAIR_KIOSK);
  await tablet.fill('Pairing code', code);
  await check('Noor Haddad');

  await tablet.choose('Noor');
  await check('Enter your one-time PIN');
  await tablet.typePin(oneTime.replace(/\D/g, ''));
  await check('Choose your language.');
  await tablet.tap('English');
  await tablet.typePin(PIN);
  await tablet.see('Enter it once more');
  await tablet.typePin(PIN);
  for (const name of ['Take photo', 'I agree', 'Continue'])
    await tablet.tap(name);
  await check('Clocked out');
  await tablet.tap('Back to the list');

  await tablet.set({camera: 'enrolled'});
  await at('10:00');
  const tapsBefore = tablet.taps;
  await tablet.choose('Noor');
  await tablet.see(/^Clocked in at 10:00/);
  await tablet.atList();
  assert.equal(tablet.taps - tapsBefore, 1);

  // A colleague can't end her shift, and a photo of her can't either.
  await at('13:00');
  await tablet.set({camera: 'other'});
  await tablet.choose('Noor');
  await tablet.tap('Clock Out');
  await check('Face not recognised');
  await tablet.set({camera: 'printed'});
  await tablet.tap('Try again');
  await tablet.see('We didn’t see your head turn');
  await tablet.tap('Back to the list');

  await tablet.set({camera: 'enrolled'});
  await tablet.show({size: 'upright'});
  await at('14:00');
  await tablet.choose('Noor');
  await tablet.tap('Start Break');
  await tablet.see(/^Break started at 2:00/);
  await tablet.atList();
  await at('14:30');
  await tablet.choose('Noor');
  await tablet.tap('End Break');
  await tablet.see(/^Break ended/);
  await tablet.atList();
  await at('18:00');
  await tablet.choose('Noor');
  await tablet.linger();
  await tablet.tap('Clock Out');
  await check('Face check');
  await tablet.show({size: 'small'});
  await expectInView(tablet, 'Use my PIN');
  await tablet.tap('Use my PIN');
  await expectInView(tablet, /^Ask my manager/);
  await tablet.show({size: 'upright'});
  await tablet.typePin(PIN);
  await check(/^Today: 7\sh\s(29|30)\smin/);
  await tablet.tap('Done');

  await tablet.tap('My hours');
  await tablet.choose('Noor');
  await tablet.typePin(PIN);
  await check('Change my PIN', ROUTES.KIOSK_VISIT);
  await tablet.tap(/^Change my PIN/);
  await check('Choose your own PIN', ROUTES.KIOSK_PIN);
  await tablet.tap('Back');
  await tablet.tap('Privacy and data');
  await tablet.tap(/^Get a copy of my data/);
  await check('Write this down');
  await tablet.tap('Close');
  await tablet.tap('I’m done');
  await tablet.tap('My hours');
  await tablet.tap('I’m not on the list');
  await check('Your name and PIN');

  const [kiosk] = (await manager.api.get('/kiosks')).kiosks;
  await manager.api.delete(`/kiosks/${kiosk.id}`);
  await tablet.reload();
  await check('No names, photos or punches are left');
  await tablet.kill();

  const [entry] = await world.store.list('entries', {userId: noor.id});
  assert.deepEqual(
    [entry.source, entry.faceResult, entry.flags],
    ['kiosk', 'pass', []],
  );
  assert.equal(await (await paidHours(manager))('Noor'), 7.5);
});

test('with no signal three people work their shifts across a restart, and all are paid', async () => {
  const {manager, site} = await createSite();
  const office = await world.pairKiosk(manager, site, {name: 'Office'});
  async function hire(name, sample) {
    const fields = {
      name,
      pin: PIN,
      enrolled: false,
      faceCheck: Boolean(sample),
    };
    const person = await world.addKioskPerson(manager, office, fields);
    if (sample) {
      const {token} = await office.api.post('/kiosk/visits', {
        userId: person.id,
        pin: PIN,
      });
      const photo = await samplePhoto(sample);
      await createApiClient(world.url, token).put(
        '/me/face',
        form({consentVersion: CONSENT_VERSION, photo}),
      );
    }
    return person;
  }
  const ana = {...(await hire('Ana Sol', 'A1')), sample: 'A2'};
  const bo = {...(await hire('Bo Lind', 'C')), sample: 'C'};
  const cy = await hire('Cy Moor');
  const tablet = await openKiosk(world, manager, site);

  async function punch(time, {name, sample}, button) {
    await at(time);
    if (sample) await tablet.set({camera: {sample}});
    await tablet.choose(name);
    if (button) await tablet.tap(button);
    if (!sample) await tablet.typePin(PIN);
    await tablet.see(/^Saved here/);
    await tablet.atList();
  }

  await tablet.see('Cy Moor');
  await tablet.goOffline();
  await punch('10:00', ana);
  await punch('10:30', bo);
  await punch('11:00', cy);
  await punch('13:00', ana, 'Start Break');
  await tablet.reload();
  await tablet.see('4 punches are waiting');
  await punch('14:00', ana, 'End Break');
  await punch('15:00', cy, 'Clock Out');
  await punch('15:30', bo, 'Clock Out');
  await punch('17:00', ana, 'Clock Out');
  await tablet.checkAccessibility();
  assert.doesNotMatch(
    JSON.stringify(await tablet.disk()),
    new RegExp(`\\b${PIN}\\b`),
  );

  await tablet.goOnline();
  await eventually(
    async () =>
      assert.doesNotMatch(
        JSON.stringify(await tablet.disk()),
        /sealedPin|"status\\?":|photos\//,
      ),
    {timeoutMs: 60_000},
  );

  await tablet.goOffline();
  await manager.api.patch(`/people/${cy.id}`, {active: false});
  await punch('19:00', cy);
  await tablet.goOnline();
  await tablet.see('1 punch wasn’t accepted');
  await tablet.checkAccessibility();
  await tablet.tap('See which');
  await tablet.see('can’t be removed before');
  await tablet.checkAccessibility();
  await tablet.kill();
  const userId = [ana.id, bo.id, cy.id];
  assert.deepEqual(await world.store.list('corrections', {userId}), []);
  const entries = await world.store.list('entries', {userId});
  assert.deepEqual(
    entries.map(({flags}) => flags),
    Array(3).fill(['sent_late']),
  );
  const hoursOf = await paidHours(manager);
  assert.deepEqual(
    [await hoursOf('Ana'), await hoursOf('Bo'), await hoursOf('Cy')],
    [6, 5, 4],
  );
});

test('every screen was visited', audit.assertComplete);
