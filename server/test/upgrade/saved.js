import {cp, readFile} from 'node:fs/promises';
import {createTestDatabase, query} from '../../../dev/server/database.js';
import {createTestClock} from '../../../dev/server/testClock.js';
import {createFaceMatcher} from '../../adapters/face/matcher.js';
import {temporaryFolder} from '../privacy/support.js';
import {startTestServer} from '../support/index.js';

// What version 1.0 stored. Never edit those files: docs/architecture.md says how they were made.

const savedPath = name => new URL(`1.0/${name}`, import.meta.url);

export const readSaved = name => readFile(savedPath(name), 'utf8');

/** The ids of the saved people, sites and entries by name, and their tokens and key. */
export const SAVED = JSON.parse(await readSaved('names.json'));

/** A throw-away database that is as version 1.0 left it. */
export async function createSavedDatabase() {
  const database = await createTestDatabase();
  await query(database.url, await readSaved('database.sql'));
  return database;
}

/**
 * Today's server and face matcher, started on the saved database and files at the moment they were
 * saved. `as(name)` calls it with the token that version 1.0 gave that person.
 */
export async function startUpgradedServer() {
  const faceMatcher = createFaceMatcher({processes: 1});
  const database = await createSavedDatabase();
  const FILES_DIR = temporaryFolder();
  await cp(savedPath('files'), FILES_DIR, {recursive: true});
  const clock = createTestClock();
  clock.set(SAVED.savedAt);
  const release = () => Promise.all([database.drop(), faceMatcher.close()]);

  try {
    await faceMatcher.ready();
    const server = await startTestServer({
      databaseUrl: database.url,
      settings: {DATA_KEY: SAVED.dataKey, FILES_DIR},
      clock,
      faceMatcher,
    });
    return {
      ...server,
      as: name => server.client(SAVED.people[name].token),
      close: () => server.close().finally(release),
    };
  } catch (error) {
    await release();
    throw error;
  }
}
