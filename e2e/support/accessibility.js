import assert from 'node:assert/strict';
import axe from 'axe-core';
import {waitUntilStill} from './display.js';

const SERIOUS = ['serious', 'critical'];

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
  const isDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  const problems = [];
  // The page's own theme goes last, so that it is left as it was.
  for (const theme of isDark ? ['light', 'dark'] : ['dark', 'light']) {
    problems.push(...(await findProblems(page, theme)));
  }
  assert.ok(problems.length === 0, problems.join('\n\n'));
}
