import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventually, setUpWorld} from '../support/index.js';

const world = setUpWorld();

const openSocket = phone =>
  phone.page.evaluate(
    () =>
      new Promise(resolve => {
        const socket = new WebSocket(
          `ws://${location.host}/socket.io/?EIO=4&transport=websocket`,
        );
        socket.onmessage = () => resolve('open');
        socket.onclose = () => resolve('refused');
        window.probe = socket;
      }),
  );
const askHealth = phone =>
  phone.page.evaluate(() =>
    fetch('/health').then(
      ({status}) => status,
      () => 'refused',
    ),
  );

test('an offline phone reaches neither the API nor the socket, also after a reload', async () => {
  const phone = await world.openPhone({as: await world.createOrg()});
  assert.equal(await openSocket(phone), 'open');

  await phone.goOffline();
  await phone.page.waitForFunction(
    () => window.probe.readyState === WebSocket.CLOSED,
  );
  await phone.reload();
  assert.equal(await askHealth(phone), 'refused');
  assert.equal(await openSocket(phone), 'refused');

  await phone.goOnline();
  assert.equal(await askHealth(phone), 200);
  assert.equal(await openSocket(phone), 'open');
});

test('the server and a phone move through time together, and stay connected', async () => {
  const manager = await world.createOrg();
  const phone = await world.openPhone({as: manager, timeZone: 'Asia/Tokyo'});
  async function assertSameTime() {
    const before = Date.parse(world.now());
    const now = await phone.page.evaluate(() =>
      window.phone.device.clock.now(),
    );
    const slackMs = 30_000;
    assert.ok(
      now > before - slackMs && now < Date.parse(world.now()) + slackMs,
    );
  }

  await world.advance({days: 40, hours: 8});
  assert.match(world.now(), /^2027-07-19T22:/);
  await assertSameTime();

  await world.addSite(manager, {name: 'Harbour Yard'});
  await eventually(async () =>
    assert.match(JSON.stringify(await phone.disk()), /Harbour Yard/),
  );
  await phone.reload();
  await assertSameTime();
});

test('each touch counts as one tap', async () => {
  const phone = await world.openPhone();
  await phone.signIn((await world.createOrg()).email);
  assert.equal(phone.taps, 0);
  await phone.tap(/Settings/);
  assert.equal(phone.taps, 1);
});

test('a shared file and a due reminder reach the test', async () => {
  const phone = await world.openPhone();
  await phone.page.evaluate(async () => {
    const {share, reminders, clock} = window.phone.device;
    await share.file({name: 'hours.csv', type: 'text/csv', content: 'Zoë,8'});
    await reminders.request();
    await reminders.replaceAll([
      {id: 'a', at: clock.now() + 300_000, title: 'Soon'},
    ]);
  });
  assert.deepEqual(await phone.sharedFile(), {
    name: 'hours.csv',
    text: 'Zoë,8',
  });
  assert.deepEqual(await phone.notifications(), []);

  await world.advance({minutes: 5});
  await phone.see('Soon');
  assert.equal((await phone.notifications()).length, 1);
});
