import assert from 'node:assert/strict';
import {join} from 'node:path';
import {after, afterEach, beforeEach} from 'node:test';
import {START} from '../../dev/world/index.js';
import {createBrowserWorld} from './world.js';

export {eventually} from '../../dev/world/eventually.js';
export {checkAccessibility} from './accessibility.js';
export {createScreenAudit} from './screenAudit.js';

const FAILURES = join(import.meta.dirname, '../../build/e2e');

export async function saveScreens(pages, testName) {
  const name = testName.replace(/\W+/g, '-').slice(0, 80);
  for (const [index, page] of pages.entries()) {
    const path = join(FAILURES, `${name}-${index + 1}.png`);
    await page.screenshot({path});
    console.log(`Screenshot: ${path}`);
  }
}

/** Gives a test file its own server, database and browser. A page's error fails its test. */
export function setUpWorld(options) {
  const world = createBrowserWorld(options);
  let started;

  beforeEach(async () => {
    await (started ??= world.start());
    await world.setTime(options?.time ?? START);
  });
  afterEach(async t => {
    if (!t.passed) {
      await saveScreens(world.pages(), t.name).catch(console.error);
    }
    const errors = await world.closePages();
    errors.forEach(error => console.log(`Page error: ${error}`));
    assert.ok(errors.length === 0, `A page logged an error: ${errors[0]}`);
  });
  after(() => world.stop());
  return world;
}
