import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {REFUSAL_AREAS} from '@punchwell/rules/refusal';
import {REFERENCE_FILE, apiReference} from '../../../dev/server/reference.js';
import {TEXTS} from '../../translations/index.js';

/** The same tree, with each text replaced by the names of its gaps. */
const gapsIn = texts =>
  typeof texts === 'string'
    ? [...new Set(texts.match(/\{\{\w+/g))].sort()
    : Object.fromEntries(
        Object.entries(texts).map(([key, each]) => [key, gapsIn(each)]),
      );

test('no refusal code is declared twice', () => {
  const codes = REFUSAL_AREAS.flatMap(Object.keys);
  const repeated = codes.filter((code, i) => codes.indexOf(code) !== i);
  assert.deepEqual(repeated, []);
});

test('every server text is in both languages, with the same gaps', () => {
  assert.deepEqual(gapsIn(TEXTS.es), gapsIn(TEXTS.en));
});

test('the API reference matches the routes', async () => {
  const written = await readFile(REFERENCE_FILE, 'utf8');
  assert.ok(written === (await apiReference()), 'Run `npm run docs:api`.');
});
