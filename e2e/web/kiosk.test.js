import assert from 'node:assert/strict';
import {test} from 'node:test';
import {atKiosk} from '../kiosk/steps.js';
import {eventually} from '../support/index.js';
import {setUpSite} from './support.js';

const site = setUpSite();

const PIN = '592817';
const TABLET = {viewport: {width: 1024, height: 768}};

function countWakeLocks() {
  const request = navigator.wakeLock.request.bind(navigator.wakeLock);
  window.wakeLocks = 0;
  navigator.wakeLock.request = type => {
    window.wakeLocks += 1;
    return request(type);
  };
}

test('a browser that a manager used becomes a kiosk, works with no signal, and Back leads nowhere private', async () => {
  const {manager, employee, site: place} = await site.createTeam();
  await employee.api.put('/me/pin', {pin: PIN});
  const {code} = await manager.api.post('/kiosks', {
    siteId: place.id,
    name: 'Door',
  });

  const tablet = atKiosk(await site.openBrowser('/app/team', TABLET));
  const {page} = tablet;
  await page.addInitScript(countWakeLocks);
  await tablet.signIn(manager.email);
  for (const name of ['Settings', 'Sign out', 'Yes, sign out'])
    await tablet.tap(name);
  await tablet.pair(code);
  await tablet.isInstalled();

  await tablet.tap('My hours');
  await tablet.choose('Sam');
  await tablet.see('Enter your PIN');
  await page.keyboard.type(PIN);
  await tablet.see('Change my PIN');
  const historyLength = await page.evaluate(() => history.length);
  await tablet.tap(/^My timesheet/);
  await tablet.tap('I’m done');
  assert.equal(await page.evaluate(() => history.length), historyLength);
  await page.goBack();
  await tablet.atList();

  await site.whileDown(async () => {
    await tablet.open('/app/team');
    await tablet.choose('Sam');
    await tablet.see(/^Saved here/);
    await tablet.atList();
    assert.ok((await page.evaluate(() => window.wakeLocks)) > 0);
    await tablet.choose('Sam');
    await tablet.tap('Start Break');
    await tablet.tap('Use my PIN');
    await tablet.typePin(PIN);
    await tablet.see('2 punches are waiting');

    const stored = await tablet.stored();
    assert.doesNotMatch(
      JSON.stringify(stored),
      new RegExp(
        `\\b${PIN}\\b|${manager.id}|${manager.email}|${employee.email}`,
      ),
    );
    assert.deepEqual(
      Object.keys(stored).filter(key => key.startsWith('keychain')),
      ['keychain session.kiosk'],
    );
  });

  await tablet.open('/app');
  await eventually(
    async () =>
      assert.deepEqual(
        await site.deployment.sql(
          'select state, source, "faceResult" from entries where "userId" = $1',
          [employee.id],
        ),
        [{state: 'onBreak', source: 'kiosk', faceResult: 'pass'}],
      ),
    {timeoutMs: 60_000},
  );
});
