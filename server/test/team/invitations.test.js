import assert from 'node:assert/strict';
import {test} from 'node:test';
import {RETRY_MS} from '../../mail/outbox.js';
import {newEmail, ok, useTestServer} from '../support/index.js';

const server = useTestServer();

/** Adds a person while mail is down, runs `meanwhile`, and gives what is sent once mail is back. */
async function sentAfterOutage(meanwhile) {
  const {manager} = await server.createTeam();
  const earlier = server.mail.length;
  server.mailer.isDown = true;
  const fields = {name: 'Luis', email: newEmail(), siteIds: []};
  const person = await ok(manager.post('/people', fields));
  await meanwhile?.(
    body => ok(manager.patch(`/people/${person.id}`, body)),
    person,
  );
  await server.ctx.jobs.idle();

  server.mailer.isDown = false;
  for (const wait of [RETRY_MS, RETRY_MS]) {
    server.clock.advance(wait);
    await server.ctx.jobs.run('send mail');
  }
  const invited = server.mail
    .slice(earlier)
    .filter(({subject}) => subject === 'Your Punchwell account is ready')
    .map(({to}) => to);
  return {person, invited};
}

test('an invitation that couldn’t be sent goes once when mail is back', async () => {
  const {person, invited} = await sentAfterOutage();
  assert.deepEqual(invited, [person.email]);
});

test('an invitation that is waiting follows a mended address', async () => {
  const email = newEmail();
  const {invited} = await sentAfterOutage(change => change({email}));
  assert.deepEqual(invited, [email]);
});

test('nobody is invited after being deactivated or erased', async () => {
  const deactivate = change => change({active: false});
  const erase = async (change, person) =>
    ok((await server.signIn(person)).delete('/me'));
  for (const leave of [deactivate, erase]) {
    assert.deepEqual((await sentAfterOutage(leave)).invited, []);
  }
});
