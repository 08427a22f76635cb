import assert from 'node:assert/strict';
import axe from 'axe-core';
import {SIZES, waitUntilStill} from './display.js';

const SERIOUS = ['serious', 'critical'];
// The only rules whose result a theme can change.
const OF_COLOUR = {runOnly: ['color-contrast', 'link-in-text-block']};

const themeOf = page =>
  page.evaluate(() =>
    matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
  );

async function findProblems(page, theme, rules) {
  await page.emulateMedia({colorScheme: theme});
  await waitUntilStill(page);
  const violations = await page.evaluate(
    async options => (await window.axe.run(options)).violations,
    {resultTypes: ['violations'], ...rules},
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
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(`${axe.source};null`);
  }
  const own = await themeOf(page);
  const other = own === 'dark' ? 'light' : 'dark';
  // The page's own theme goes last, so that it is left as it was.
  const problems = [
    ...(await findProblems(page, other, OF_COLOUR)),
    ...(await findProblems(page, own)),
  ];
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
