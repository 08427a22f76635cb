import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {samplePhoto} from '../../dev/face/samples.js';
import {sampleStills} from '../../dev/face/stills.js';
import {startStack} from '../../dev/preview/stack.js';
import {createTestDatabase} from '../../dev/server/database.js';
import {createTestClock} from '../../dev/server/testClock.js';
import {TIME_ZONE} from '../../dev/world/builders.js';
import {START, createWorld} from '../../dev/world/index.js';
import {collectErrors, launchBrowser} from './browser.js';
import {startPhone} from './phone.js';

const TIMEOUT_MS = 20_000;
const LOCALES = {en: 'en-AU', es: 'es-MX'};

async function loadBundle() {
  if (process.env.E2E_BUNDLE) {
    return readFile(process.env.E2E_BUNDLE);
  }
  const {buildBundle} = await import('../../dev/preview/bundler.js');
  return buildBundle();
}

/** The real server on a throw-away database, and phones in Chromium. Nothing runs until `start()`. */
export function createBrowserWorld({seed, time = START} = {}) {
  const clock = createTestClock();
  const cleanups = [];
  const phones = [];
  const errors = [];
  let stack;
  let browser;

  const world = createWorld({
    server: () => ({...stack.api(), url: stack.url}),
    photos: {
      reference: () => samplePhoto('A1'),
      stills: () => sampleStills('A2'),
    },
    clock,
    async withPhones(move) {
      const running = phones.filter(({page}) => !page.isClosed());
      await Promise.all(running.map(phone => phone.waitForAnswers()));
      move();
      await Promise.all(running.map(phone => phone.setTime(clock.now())));
    },
  });

  async function newContext({language = 'en', timeZone, theme}, options) {
    const context = await browser.newContext({
      locale: LOCALES[language] ?? language,
      timezoneId: timeZone ?? TIME_ZONE,
      colorScheme: theme,
      ...options,
    });
    context.setDefaultTimeout(TIMEOUT_MS);
    collectErrors(context, errors);
    return context;
  }

  return Object.assign(world, {
    async start() {
      const code = await loadBundle();
      browser = await launchBrowser();
      cleanups.push(() => browser.close());
      const database = await createTestDatabase({mayHaveTables: true});
      cleanups.push(database.drop);
      const filesDir = await mkdtemp(join(tmpdir(), 'punchwell-files-'));
      cleanups.push(() => rm(filesDir, {recursive: true, force: true}));
      clock.runFrom(time);
      stack = await startStack({
        databaseUrl: database.url,
        filesDir,
        clock,
        seed,
        bundle: async () => code,
      });
      cleanups.push(stack.close);
    },
    async stop() {
      for (const cleanup of cleanups.splice(0).reverse()) {
        await cleanup();
      }
    },

    async openPhone(options = {}) {
      const context = await newContext(options, {
        isMobile: true,
        hasTouch: true,
        deviceScaleFactor: options.pixelRatio,
      });
      const phone = await startPhone(context, world, options);
      phones.push(phone);
      return phone;
    },
    async openPage(path, options = {}) {
      const page = await (await newContext(options)).newPage();
      await page.goto(new URL(path, world.url).href);
      return page;
    },

    pages: () => browser?.contexts().flatMap(context => context.pages()) ?? [],

    /** Closes every phone and page, and gives the errors that they logged. */
    async closePages() {
      const logged = [...new Set(errors)];
      await Promise.all(browser?.contexts().map(each => each.close()) ?? []);
      phones.length = 0;
      errors.length = 0;
      return logged;
    },
  });
}
