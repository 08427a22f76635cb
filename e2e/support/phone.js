import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {eventually} from '../../dev/world/eventually.js';
import {checkAccessibility} from './accessibility.js';
import {prepareDisk, readDisk} from './disk.js';
import {createDisplay} from './display.js';
import {createNetwork} from './network.js';
import {createTouch} from './touch.js';

const PLATFORM_AUTHENTICATOR = {
  protocol: 'ctap2',
  transport: 'internal',
  hasResidentKey: true,
  hasUserVerification: true,
  isUserVerified: true,
};

export async function addAuthenticator(devTools) {
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: PLATFORM_AUTHENTICATOR,
  });
}

// The store announces itself to the Redux DevTools extension, whose place this takes.
function catchStore() {
  window.__REDUX_DEVTOOLS_EXTENSION_COMPOSE__ =
    () =>
    (...enhancers) =>
    createStore =>
    (...args) =>
      (window.store = enhancers.reduceRight(
        (create, enhance) => enhance(create),
        createStore,
      )(...args));
}

/** Starts the app in `context`, which is one phone's alone. */
export async function startPhone(context, world, {as, controls, ...look}) {
  const network = await createNetwork(context);
  const downloads = [];
  let taps = 0;

  await context.clock.install({time: world.now()});
  await context.exposeFunction('countTap', () => void taps++);
  await context.addInitScript(() =>
    addEventListener('pointerdown', () => window.countTap(), true),
  );
  await context.addInitScript(catchStore);
  await prepareDisk(context, {as, controls});
  if (controls?.offline) {
    await network.block();
  }

  const page = await context.newPage();
  page.on('download', download => downloads.push(download));
  const devTools = await context.newCDPSession(page);
  const display = createDisplay(page, devTools);
  const touch = createTouch(page);

  const set = changes =>
    page.evaluate(values => window.phone.controls.set(values), changes);

  async function launch() {
    await display(look);
    await page.goto(`${world.url}/app`, {waitUntil: 'commit'});
    network.forgetRequests();
    await touch.see(/\w/);
    await display(look);
  }
  await launch();

  return {
    ...touch,
    page,
    set,
    get taps() {
      return taps;
    },

    async signIn(email) {
      const address = page.locator('[inputmode=email]:visible');
      await address.fill(email);
      await address.press('Enter');
      const code = page.locator('[autocomplete=one-time-code]');
      await code.waitFor();
      await code.fill(await world.codeFor(email.trim().toLowerCase()));
      await code.waitFor({state: 'detached'});
    },

    loseSignal: network.block,
    async goOffline() {
      await network.block();
      await set({offline: true});
    },
    async goOnline() {
      await network.unblock();
      await set({offline: false});
    },
    reload: launch,
    async kill() {
      await network.block();
      await page.close();
    },

    /** A jump in time would run out the time limit of any request under way. */
    waitForAnswers: () =>
      eventually(() => assert.ok(network.isIdle()), {timeoutMs: 3000}).catch(
        // The test is holding a request back, to see it time out.
        () => {},
      ),
    async setTime(time) {
      const gapMs = Date.parse(time) - (await page.evaluate(() => Date.now()));
      await (gapMs > 0
        ? context.clock.fastForward(gapMs)
        : context.clock.setSystemTime(time));
    },

    async sharedFile() {
      await eventually(() => assert.ok(downloads[0], 'No file was shared.'));
      const download = downloads.shift();
      return {
        name: download.suggestedFilename(),
        text: await readFile(await download.path(), 'utf8'),
      };
    },
    notifications: () =>
      page.evaluate(() => window.phone.device.reminders.delivered()),
    reminders: () =>
      page.evaluate(() => window.phone.device.reminders.scheduled()),
    disk: () => readDisk(page),

    addAuthenticator: () => addAuthenticator(devTools),
    checkAccessibility: () => checkAccessibility(page),

    /** Changes the size, theme or text scale; what isn't given goes back to how it began. */
    show: changes => display({...look, ...changes}),
    /** Changes the language without leaving the screen. */
    speak: language =>
      page.evaluate(
        payload =>
          window.store.dispatch({
            type: 'preferences/languageFollowed',
            payload,
          }),
        language,
      ),
  };
}
