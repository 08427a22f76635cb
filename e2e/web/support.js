import assert from 'node:assert/strict';
import {cp} from 'node:fs/promises';
import {join} from 'node:path';
import {after, afterEach, before} from 'node:test';
import {samplePhoto} from '../../dev/face/samples.js';
import {TIME_ZONE, createBuilders} from '../../dev/world/builders.js';
import {waitForCode} from '../../dev/world/mailbox.js';
import {
  VIA_PROXY,
  createDeployment,
} from '../../server/test/operations/deployment.js';
import {collectErrors} from '../support/browser.js';
import {saveScreens} from '../support/index.js';
import {startSite} from '../support/site.js';
import {createTouch} from '../support/touch.js';

const TIMEOUT_MS = 30_000;

export const HERE = {latitude: 41.8827, longitude: -87.6233, accuracy: 15};
export const DESK = {viewport: {width: 1440, height: 900}};

function reportViolations() {
  document.addEventListener('securitypolicyviolation', event =>
    console.error(
      `${event.violatedDirective} blocked ${event.blockedURI} in ${event.sourceFile}:${event.lineNumber}:${event.columnNumber}`,
    ),
  );
}

/** Everything that the browser keeps for the site, by where it is kept. */
async function readAllStorage() {
  const done = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const kept = {...localStorage, ...sessionStorage};
  for (const {name} of await indexedDB.databases()) {
    const db = await done(indexedDB.open(name));
    for (const shelf of db.objectStoreNames) {
      const store = db.transaction(shelf).objectStore(shelf);
      const asked = [store.getAllKeys(), store.getAll()];
      const [keys, values] = await Promise.all(asked.map(done));
      keys.forEach((key, i) => (kept[`${shelf} ${key}`] = values[i]));
    }
    db.close();
  }
  for (const name of await caches.keys()) {
    for (const {url} of await (await caches.open(name)).keys()) {
      kept[`cache ${new URL(url).pathname}`] = name;
    }
  }
  return {...kept, ...(document.cookie && {cookie: document.cookie})};
}

/** Gives a test file the production server and a browser. An error or a policy violation in a page fails its test. */
export function setUpSite() {
  const site = {};
  const errors = [];

  function tabOf(page) {
    const touch = createTouch(page);
    return {
      ...touch,
      page,
      path: () => page.url().slice(site.url.length),
      open: path => page.goto(new URL(path, site.url).href),
      stored: () => page.evaluate(readAllStorage),
      isInstalled: () =>
        page.evaluate(async () => {
          const {serviceWorker} = navigator;
          if (serviceWorker.controller) return;
          await new Promise(done => (serviceWorker.oncontrollerchange = done));
        }),
      async signIn(email) {
        await touch.fill('Email', email);
        await touch.tap('Get a code');
        await touch.field('Code').waitFor();
        await touch.fill('Code', await site.codeFor(email));
        await touch.field('Code').waitFor({state: 'detached'});
      },
      async newTab(path) {
        const tab = tabOf(await page.context().newPage());
        await tab.open(path);
        return tab;
      },
    };
  }

  before(async () => {
    const deployment = (site.deployment = await createDeployment());
    // A copy, which a test may change as an upgrade would.
    site.webDir = join(deployment.folder, 'web');
    await cp(process.env.E2E_WEB, site.webDir, {recursive: true});
    site.codeFor = email => waitForCode(deployment.smtp.received, email);
    Object.assign(site, await startSite(deployment, site.webDir));
  });
  afterEach(async t => {
    const contexts = site.browser.contexts();
    if (!t.passed) {
      const pages = contexts.flatMap(context => context.pages());
      await saveScreens(pages, t.name).catch(console.error);
    }
    await Promise.all(contexts.map(context => context.close()));
    assert.deepEqual([...new Set(errors.splice(0))], []);
  });
  after(async () => {
    await site.close?.();
    await site.deployment?.close();
  });

  let builders;
  /** A manager, a site and an employee, made through a second server that Node can reach without the certificate. */
  site.createTeam = async fields => {
    builders ??= createBuilders(
      {
        url: (await site.deployment.start()).url,
        headers: VIA_PROXY,
        codeFor: site.codeFor,
      },
      {reference: () => samplePhoto('A1')},
    );
    return {...builders, ...(await builders.createTeam(fields))};
  };

  /** A browser of its own, phone-sized unless `options` say otherwise, at `path`. */
  site.openBrowser = async (path, options) => {
    const context = await site.browser.newContext({
      locale: 'en-US',
      timezoneId: TIME_ZONE,
      viewport: {width: 390, height: 844},
      hasTouch: true,
      permissions: ['camera', 'geolocation'],
      geolocation: HERE,
      ...options,
    });
    context.setDefaultTimeout(TIMEOUT_MS);
    collectErrors(context, errors);
    await context.addInitScript(reportViolations);
    const tab = tabOf(await context.newPage());
    await tab.open(path);
    return tab;
  };
  return site;
}
