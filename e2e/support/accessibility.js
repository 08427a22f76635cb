import assert from 'node:assert/strict';
import axe from 'axe-core';
import {SIZES, waitUntilStill} from './display.js';

const SERIOUS = ['serious', 'critical'];

const themeOf = page =>
  page.evaluate(() =>
    matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
  );

async function findProblems(page, theme) {
  await page.emulateMedia({colorScheme: theme});
  await waitUntilStill(page);
  const violations = await page.evaluate(
    async () =>
      (await window.axe.run({resultTypes: ['violations']})).violations,
  );
  return violations
    .filter(({impact}) => SERIOUS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html, failureSummary}) =>
          `${id} (${theme}): ${html.replace(/ class="[^"]*"/g, '')}\n${failureSummary}`,
      ),
    );
}

/** Fails if axe finds anything serious on the page, in either theme. */
export async function checkAccessibility(page) {
  await page.evaluate(`${axe.source};null`);
  const isDark = (await themeOf(page)) === 'dark';
  const problems = [];
  // The page's own theme goes last, so that it is left as it was.
  for (const theme of isDark ? ['light', 'dark'] : ['dark', 'light']) {
    problems.push(...(await findProblems(page, theme)));
  }
  assert.ok(problems.length === 0, problems.join('\n\n'));
}

/** The same for a page that has just been checked, once it is as wide as a desk's. It is left as it was. */
export async function checkAtDeskSize(page) {
  const before = page.viewportSize();
  const {width, height} = SIZES.desk;
  await page.setViewportSize({width, height});
  const problems = await findProblems(page, await themeOf(page));
  await page.setViewportSize(before);
  await waitUntilStill(page);
  assert.ok(problems.length === 0, `At desk size:\n${problems.join('\n\n')}`);
}
