import {execFile} from 'node:child_process';
import {cp, mkdtemp} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {dropDatabase, ensureDatabase} from '../../../dev/server/database.js';

const run = promisify(execFile);

/** Backs up into `folder` as docs/deploying.md says, and gives the function that restores. */
export async function backUp({DATABASE_URL, FILES_DIR}, folder) {
  const backup = await mkdtemp(join(folder, 'backup-'));
  const [dump, files] = [join(backup, 'database.dump'), join(backup, 'files')];
  await run('pg_dump', ['--format=custom', '--file', dump, DATABASE_URL]);
  await cp(FILES_DIR, files, {recursive: true});

  return async () => {
    await dropDatabase(DATABASE_URL);
    await ensureDatabase(DATABASE_URL);
    const options = ['--no-owner', '--single-transaction', '--dbname'];
    await run('pg_restore', [...options, DATABASE_URL, dump]);
    await cp(files, FILES_DIR, {recursive: true, force: false});
  };
}
