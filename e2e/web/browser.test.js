import assert from 'node:assert/strict';
import {readFile, readdir, rm, stat, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toInstant,
} from '@punchwell/rules/calendar';
import {checkAccessibility, eventually} from '../support/index.js';
import {addAuthenticator} from '../support/phone.js';
import {setUpSite} from './support.js';

const site = setUpSite();

const NO_FACE = {employee: {faceCheck: false}};

const punchesOf = ({id}) =>
  site.deployment.sql(
    'select kind, source, queued from punches where "userId" = $1 order by revision',
    [id],
  );

async function openAs({email}) {
  const tab = await site.openBrowser('/app');
  await tab.signIn(email);
  await tab.see(/Clock In|Get set up/);
  await tab.isInstalled();
  return tab;
}

/** As when a person goes to another tab and comes back. A test's tabs are otherwise all in view. */
const turnTo = ({page}) =>
  page.evaluate(() => {
    for (const value of [true, false]) {
      Object.defineProperty(document, 'hidden', {value, configurable: true});
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

async function signOut(tab) {
  await tab.tap('Settings');
  await tab.tap('Sign out');
  await tab.see('Sign out of this browser?');
  await tab.tap('Yes, sign out');
  await tab.see('Sign in to Punchwell');
}

test('the build holds only what ships, is light, and can be added to a home screen', async () => {
  const sources = JSON.parse(await readFile(`${process.env.E2E_WEB}.json`));
  const SHIPPED =
    /^(App\.js$|(src(?!\/test)|web|rules|node_modules)\/|__prelude__|require-)/;
  assert.ok(sources.includes('web/device/Camera.js'));
  assert.deepEqual(
    sources.filter(path => !SHIPPED.test(path)),
    [],
  );

  const names = await readdir(site.webDir, {recursive: true});
  const sent = names.filter(name => /\.(br|png|woff2)$/.test(name));
  const files = await Promise.all(
    sent.map(name => stat(join(site.webDir, name))),
  );
  const bytes = files.reduce((sum, {size}) => sum + size, 0);
  // Headers and TLS take the rest of 1.2 MB.
  assert.ok(bytes < 1_160_000, `A first load is ${bytes} bytes`);

  const tab = await site.openBrowser('/app');
  await tab.isInstalled();
  const devTools = await tab.page.context().newCDPSession(tab.page);
  const {installabilityErrors} = await devTools.send(
    'Page.getInstallabilityErrors',
  );
  // A test's browser is always a private window.
  assert.deepEqual(
    installabilityErrors.filter(({errorId}) => errorId !== 'in-incognito'),
    [],
  );
});

test('with no signal it opens and takes punches, which two tabs neither lose nor double', async () => {
  const {employee} = await site.createTeam();
  const first = await openAs(employee);

  await site.whileDown(async () => {
    await first.open('/app/clock');
    await first.tap('Clock In');
    await first.see('1 punch is waiting');

    // Forward mustn't open the camera again, which would clock in by itself.
    await first.page.goForward();
    await first.see('Start Break');
    await first.page.locator('video').waitFor({state: 'detached'});

    const second = await first.newTab('/app');
    await first.see('Punchwell is open in another tab');
    await checkAccessibility(first.page);
    await second.tap('Start Break');
    await second.see('2 punches are waiting');
    await turnTo(first);
    await first.tap('End Break');
    await first.see('3 punches are waiting');
    await second.see('Punchwell is open in another tab');
  });

  await first.page.reload();
  await first.see('Start Break');
  await first.gone(/waiting/);
  assert.deepEqual(
    await punchesOf(employee),
    ['clock_in', 'break_start', 'break_end'].map(kind => ({
      kind,
      source: 'browser',
      queued: true,
    })),
  );
  assert.deepEqual(
    await site.deployment.sql(
      'select "faceResult", flags from entries where "userId" = $1',
      [employee.id],
    ),
    [{faceResult: 'pass', flags: []}],
  );
});

test('a tab that hasn’t yet heard of losing its turn writes nothing', async () => {
  const {employee} = await site.createTeam(NO_FACE);
  const tab = await openAs(employee);
  await tab.page.evaluate(async () => {
    const opening = indexedDB.open('punchwell');
    await new Promise(resolve => (opening.onsuccess = resolve));
    const tx = opening.result.transaction('turn', 'readwrite');
    tx.objectStore('turn').put('another tab’s', 'turn');
    await new Promise(resolve => (tx.oncomplete = resolve));
  });
  const before = await tab.stored();
  await tab.tap('Clock In');
  await tab.see('This browser couldn’t save the punch.');
  assert.deepEqual(await tab.stored(), before);
  assert.deepEqual(await punchesOf(employee), []);
});

/** In a page: its database opens only a while after another tab has started, and it never hears of losing its turn. */
function startSlowly() {
  const {locks} = navigator;
  const request = locks.request.bind(locks);
  locks.request = (...input) => request(...input).catch(() => {});
  const otherTab = new Promise(resolve => {
    new BroadcastChannel('starting').onmessage = () =>
      setTimeout(resolve, 1000);
  });
  IDBOpenDBRequest.prototype.addEventListener = function (type, listener) {
    this[`on${type}`] = event => otherTab.then(() => listener(event));
    window.isOpening = true;
  };
}

function announceStart() {
  const {locks} = navigator;
  // A new tab begins blank, with none.
  if (!locks) return;
  const request = locks.request.bind(locks);
  locks.request = (...input) => {
    new BroadcastChannel('starting').postMessage('');
    return request(...input);
  };
}

test('of two tabs that start at once, the one that gets the turn can write', async () => {
  const {employee} = await site.createTeam(NO_FACE);
  const slow = await openAs(employee);
  await slow.page.addInitScript(startSlowly);
  await slow.page.reload();
  await slow.page.waitForFunction(() => window.isOpening);
  await slow.page.context().addInitScript(announceStart);
  const second = await slow.newTab('/app');
  await slow.see('Clock In');
  await second.tap('Clock In');
  await second.see('Clocked in at');
});

test('a reminder rings on the open page', async () => {
  const {manager, employee, site: place} = await site.createTeam(NO_FACE);
  const tab = await openAs(employee);
  const start = Date.now() + 30 * MINUTE_MS + 8 * SECOND_MS;
  await manager.api.post('/shifts', {
    userId: employee.id,
    siteId: place.id,
    start: toInstant(start),
    end: toInstant(start + HOUR_MS),
  });
  await tab.page.locator('.notification', {hasText: 'Riverside'}).waitFor();
});

test('a new tab asks before it takes over from typed text', async () => {
  const {manager} = await site.createTeam(NO_FACE);
  const first = await openAs(manager);
  await first.open('/app/people/new');
  await first.fill('Full name', 'Omar');

  const second = await first.newTab('/app/team');
  await second.see('That tab has changes that aren’t saved.');
  assert.equal(await first.field('Full name').inputValue(), 'Omar');
  await second.tap('Lose them and use it here');
  await second.see('Sam Rivera');
  await first.see('Punchwell is open in another tab');
});

test('two employers take turns in a browser, and one sign-out leaves neither', async () => {
  const cafe = await site.createTeam(NO_FACE);
  const depot = await site.createTeam({...NO_FACE, org: {name: 'Dock Depot'}});
  const tab = await openAs(cafe.employee);
  const before = Object.keys(await tab.stored()).filter(name =>
    /^(turn|cache) /.test(name),
  );
  await tab.open('/app/settings/employers');
  await tab.tap('Add an employer');
  await tab.signIn(depot.employee.email);
  await tab.tap('Home');
  await tab.see('Dock Depot');
  await tab.tap('Switch employer');
  await tab.tap(/Juniper Kitchen/);
  await tab.tap('Switch employer');
  await tab.tap(/Dock Depot/);
  await tab.see('Clock In');

  await signOut(tab);
  await eventually(async () =>
    assert.deepEqual(Object.keys(await tab.stored()), before),
  );
});

test('signing out leaves only receipts and unsent punches, whose selfie and position the next person can’t read', async () => {
  const team = await site.createTeam();
  const {manager, employee} = team;
  const siteIds = employee.siteIds;
  const next = await team.addPerson(manager, {
    name: 'Lena Fox',
    faceCheck: false,
    siteIds,
  });
  const tab = await openAs(employee);
  async function expectLeft(kind) {
    const left = Object.entries(await tab.stored()).filter(
      ([name]) =>
        !/^(turn turn|cache \/app\/(assets\/)?[\w-]+\.\w+)$/.test(name),
    );
    assert.deepEqual(
      left.map(([name]) => name.replace(/[\w-]{36}$/, '')),
      [`storage ${kind}/${employee.id}/`],
    );
    assert.doesNotMatch(JSON.stringify(left), /"lat\\"|image\/jpeg/);
  }

  await site.whileDown(async () => {
    await tab.tap('Clock In');
    await tab.see('1 punch is waiting');
    await signOut(tab);
    await expectLeft('punches');
    assert.equal(tab.path(), '/app');
  });

  await tab.signIn(next.email);
  await tab.see('Clock In');
  await tab.open('/app/clock/waiting');
  await tab.see('This browser has no punches left to send.');
  await tab.tap('Back');
  await signOut(tab);
  assert.deepEqual(await punchesOf(employee), []);

  await tab.signIn(employee.email);
  await tab.see('Start Break');
  await tab.gone(/waiting/);
  await tab.tap('Settings');
  await tab.see('only while Punchwell is open');
  await signOut(tab);
  assert.deepEqual(
    await site.deployment.sql(
      'select "faceResult", "inOnSite", flags from entries where "userId" = $1',
      [employee.id],
    ),
    [{faceResult: 'pass', inOnSite: true, flags: []}],
  );
  await expectLeft('receipts');
});

test('an earlier release’s sign-in gets a key, and what that seals keeps its position at a new address', async () => {
  const {manager, employee} = await site.createTeam();
  const tab = await openAs(employee);
  await tab.page.evaluate(async () => {
    const resultOf = request =>
      new Promise(done => (request.onsuccess = () => done(request.result)));
    const db = await resultOf(indexedDB.open('punchwell'));
    const shelf = db
      .transaction('keychain', 'readwrite')
      .objectStore('keychain');
    const {userId, token} = await resultOf(shelf.get('session'));
    await resultOf(shelf.put({userId, token}, 'session'));
  });
  await tab.open('/app');
  const stored = async () => JSON.stringify(await tab.stored());
  await eventually(async () => assert.match(await stored(), /storageKey/));
  await site.whileDown(async () => {
    await tab.tap('Clock In');
    await tab.see('1 punch is waiting');
    await signOut(tab);
    assert.doesNotMatch(await stored(), /"lat\\"|image\/jpeg|storageKey/);
  });
  const email = `new.${employee.email}`;
  await manager.api.patch(`/people/${employee.id}`, {email});

  await tab.signIn(email);
  await eventually(async () =>
    assert.deepEqual(
      await site.deployment.sql(
        'select "inOnSite", flags from entries where "userId" = $1',
        [employee.id],
      ),
      [{inOnSite: true, flags: ['face_missing']}],
    ),
  );
});

test('where browsers may not clock in, or may not use the camera, the start is still recorded', async () => {
  const {manager, employee} = await site.createTeam();
  const tab = await site.openBrowser('/app', {permissions: ['geolocation']});
  await tab.signIn(employee.email);
  await tab.tap('Clock In');
  await tab.see('Allow it in this site’s settings');
  await tab.tap('Back');

  await manager.api.patch('/org', {browserClockIn: false});
  await eventually(async () => {
    assert.match(JSON.stringify(await tab.stored()), /browserClockIn\\":false/);
  });
  await tab.tap('Clock In');
  await tab.see('Your employer doesn’t take clock-ins from a browser.');
  await tab.tap(/^Ask my manager/);
  await tab.tap('Send request');
  await tab.see('Start Break');
  assert.deepEqual(await punchesOf(employee), [
    {kind: 'ask_manager', source: 'browser', queued: true},
  ]);
});

test('a passkey made in the browser signs in there', async () => {
  const {employee} = await site.createTeam(NO_FACE);
  const tab = await openAs(employee);
  await addAuthenticator(await tab.page.context().newCDPSession(tab.page));
  await tab.open('/app/settings/passkeys');
  await tab.tap('Add a passkey');
  await tab.see('Passkey added');
  await tab.tap('Back');
  await signOut(tab);
  await tab.tap('Use a passkey');
  await tab.see('Clock In');
});

test('a new version waits for typed text, and takes over at the next start', async () => {
  const {manager} = await site.createTeam(NO_FACE);
  const tab = await openAs(manager);
  const build = () => tab.page.locator('html').getAttribute('data-build');
  const before = await build();
  await tab.open('/app/people/new');
  await tab.fill('Full name', 'Omar');

  // index.html stays the old one, as on a second server that has yet to be upgraded.
  const inBuild = name => join(site.webDir, name);
  const page = await readFile(inBuild('index.html'), 'utf8');
  await writeFile(
    inBuild('assets/page-new.html'),
    page.replace(before, 'upgraded'),
  );
  const worker = inBuild('serviceWorker.js');
  await writeFile(
    worker,
    (await readFile(worker, 'utf8')).replace(
      /page-\w+\.html/g,
      'page-new.html',
    ),
  );
  await Promise.all(['br', 'gz'].map(ending => rm(`${worker}.${ending}`)));
  await eventually(async () =>
    assert.ok(
      await tab.page.evaluate(async () =>
        Boolean((await (await navigator.serviceWorker.ready).update()).waiting),
      ),
    ),
  );
  assert.equal(await build(), before);
  assert.equal(await tab.field('Full name').inputValue(), 'Omar');

  await tab.fill('Full name', '');
  await tab.page.reload({waitUntil: 'commit'});
  await tab.page.locator('html[data-build=upgraded]').waitFor();
  await tab.see('Add a person');
});
