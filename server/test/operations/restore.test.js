import assert from 'node:assert/strict';
import {rm} from 'node:fs/promises';
import {test} from 'node:test';
import {samplePhoto} from '../../../dev/face/samples.js';
import {sampleStills} from '../../../dev/face/stills.js';
import {enrol} from '../clock/support.js';
import {ok} from '../support/assertions.js';
import {backUp} from '../support/backups.js';
import {createPhone} from '../support/phone.js';
import {signUpTeam, useDeployment} from './deployment.js';
import {clockIn, clockOut} from './punching.js';

const deployment = useDeployment();

test('after a restore, hours and faces work and phones drop what was lost', async () => {
  const server = await deployment.start();
  const {manager, site, addPerson} = await signUpTeam(deployment, server.url);
  const employee = await addPerson();
  const face = await sampleStills('A2');
  await ok(enrol(employee, await samplePhoto('A1')));
  const work = async () => clockOut(employee, await clockIn(employee, face));

  const kept = await work();
  const restore = await backUp(deployment.env, deployment.folder);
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
