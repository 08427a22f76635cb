import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {test} from 'node:test';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {waitForCode, waitForMail} from '../../../dev/world/mailbox.js';
import {newEmail, ok, refused} from '../support/index.js';
import {signUpTeam, useDeployment} from './deployment.js';

const COMMAND = fileURLToPath(new URL('../../changeEmail.js', import.meta.url));

const deployment = useDeployment();

const changeEmail = (...words) =>
  promisify(execFile)(process.execPath, [COMMAND, ...words], {
    cwd: deployment.folder,
    env: deployment.env,
  });

test('the operator moves the account of a manager who lost their mailbox, while the server runs', async () => {
  const {url} = await deployment.start();
  const {manager, anonymous} = await signUpTeam(deployment, url);
  const other = await signUpTeam(deployment, url);
  const secondJob = {name: 'Maya', email: manager.email, siteIds: []};
  await ok(other.manager.post('/people', secondJob));
  const email = newEmail();

  await assert.rejects(changeEmail(manager.email, 'nope'), {stderr: /^Usage/});
  await assert.rejects(changeEmail(manager.email, email), {
    stderr: new RegExp(`${manager.id}  Maya Okafor at Juniper Kitchen`),
  });
  const {stdout} = await changeEmail(
    manager.email.toUpperCase(),
    email,
    manager.id,
  );
  assert.equal(
    stdout,
    `Maya Okafor at Juniper Kitchen now signs in with ${email}.\n`,
  );

  const {received} = deployment.smtp;
  await waitForMail(received, manager.email, /address was changed/);
  await refused(manager.get('/me'), 'email_changed');
  await ok(anonymous.post('/auth/code/request', {email}));
  const code = await waitForCode(received, email);
  const {user} = await ok(anonymous.post('/auth/code/verify', {email, code}));
  assert.deepEqual([user.id, user.role], [manager.id, 'manager']);
  await ok(anonymous.post('/auth/code/request', {email: manager.email}));
});
