import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {cp, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {promisify} from 'node:util';
import {samplePhoto} from '../../../dev/face/samples.js';
import {dropDatabase, ensureDatabase} from '../../../dev/server/database.js';
import {enrol} from '../clock/support.js';
import {ok} from '../support/assertions.js';
import {createPhone} from '../support/phone.js';
import {signUpTeam, useDeployment} from './deployment.js';
import {clockIn, clockOut} from './punching.js';

const deployment = useDeployment();
const run = promisify(execFile);

/** Backs up as docs/deploying.md says, and gives the function that restores. */
async function backUp() {
  const {DATABASE_URL, FILES_DIR} = deployment.env;
  const dump = join(deployment.folder, 'punchwell.dump');
  const files = join(deployment.folder, 'files-backup');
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

test('after a restore, hours and faces work and phones drop what was lost', async () => {
  const server = await deployment.start();
  const {manager, site, addPerson} = await signUpTeam(deployment, server.url);
  const employee = await addPerson();
  const face = await samplePhoto('A2');
  await ok(enrol(employee, await samplePhoto('A1')));
  const work = async () => clockOut(employee, await clockIn(employee, face));

  const kept = await work();
  const restore = await backUp();
  const lost = await work();
  const [early, late] = [createPhone(employee), createPhone(manager)];
  await Promise.all([early.sync(), late.sync()]);
  assert.equal(late.rows('entries').length, 2);

  await server.stop('SIGTERM');
  await rm(deployment.env.FILES_DIR, {recursive: true});
  await restore();
  await deployment.start({PORT: new URL(server.url).port});

  await early.sync();
  assert.deepEqual(early.rows('entries'), [kept]);

  let revision = 0;
  while (revision < lost.revision) {
    ({revision} = await ok(
      manager.patch(`/sites/${site.id}`, {name: 'Depot'}),
    ));
  }
  await late.sync();
  assert.deepEqual(late.rows('entries'), [kept]);
  assert.equal(late.rows('sites')[0].name, 'Depot');

  assert.equal((await work()).faceResult, 'pass');
  assert.ok((await ok(employee.get('/me/face'))).length > 1000);
});
