import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {rename, rm, writeFile} from 'node:fs/promises';
import {before, describe, test} from 'node:test';
import {samplePhoto} from '../../../dev/face/samples.js';
import {sampleStills} from '../../../dev/face/stills.js';
import {cutConnections} from '../../../dev/server/database.js';
import {eventually} from '../../../dev/world/eventually.js';
import {codeIn} from '../../../dev/world/mailbox.js';
import {enrol} from '../clock/support.js';
import {ok, refused} from '../support/assertions.js';
import {newEmail} from '../support/builders.js';
import {signUpTeam, useDeployment} from './deployment.js';
import {ON_SITE, clockIn} from './punching.js';

const deployment = useDeployment();
const reference = await samplePhoto('A1');
const sameFace = await sampleStills('A2');

/** Everyone clocks in and out without pause, and resends a punch until it is acknowledged. */
function keepPunching(people) {
  const acknowledged = [];
  let isStopping = false;

  async function punch(person, path) {
    const body = {clientId: randomUUID(), ...ON_SITE};
    const entry = await eventually(() => ok(person.post(path, body)), {
      timeoutMs: 60_000,
    });
    acknowledged.push(body.clientId);
    return entry;
  }

  const working = people.map(async person => {
    while (!isStopping) {
      const {id} = await punch(person, '/entries');
      await punch(person, `/entries/${id}/clock-out`);
    }
  });

  return {
    async progress() {
      const goal = acknowledged.length + 10;
      await eventually(() => assert.ok(acknowledged.length >= goal));
    },
    async stop() {
      isStopping = true;
      await Promise.all(working);
      return acknowledged.sort();
    },
  };
}

describe('the production server', () => {
  let server;
  let team;
  before(async () => {
    server = await deployment.start();
    team = await signUpTeam(deployment, server.url);
  });

  async function assertPunchesSurvive(t, faults) {
    const people = await Promise.all(
      [1, 2, 3, 4].map(() => team.addPerson({faceCheck: false})),
    );
    const load = keepPunching(people);
    t.after(load.stop);
    for (const fault of faults) {
      await load.progress();
      await fault();
    }
    await load.progress();
    const acknowledged = await load.stop();

    const theirs = table =>
      deployment.sql(`select * from ${table} where "userId" = any($1)`, [
        people.map(({id}) => id),
      ]);
    const stored = (await theirs('punches')).map(({clientId}) => clientId);
    assert.deepEqual(stored.sort(), acknowledged);
    assert.deepEqual(
      (await theirs('entries')).map(({state}) => state),
      Array(acknowledged.length / 2).fill('closed'),
    );
  }

  async function enrolledPerson() {
    const person = await team.addPerson();
    await ok(enrol(person, reference));
    return person;
  }

  test('loses and doubles no punch when its database connections are cut', t => {
    const cut = () => cutConnections(deployment.env.DATABASE_URL);
    return assertPunchesSurvive(t, [cut, cut, cut]);
  });

  test('replaces a matcher process that has died', async () => {
    const person = await enrolledPerson();
    const [, pid] = server.output.match(/"pids":\[(\d+)\]/);
    process.kill(Number(pid), 'SIGKILL');
    const entry = await eventually(() => clockIn(person, sameFace));
    assert.equal(entry.faceResult, 'pass');
  });

  test('keeps the clock going while SMTP is down, and mails again afterwards', async () => {
    const person = await team.addPerson({faceCheck: false});
    const askForCode = () =>
      team.anonymous.post('/auth/code/request', {email: person.email});

    await deployment.smtp.stop();
    for (let tries = 0; tries < 6; tries++) {
      await refused(askForCode(), 'mail_failed');
    }
    const newcomer = {name: 'Sam Rivera', email: newEmail(), siteIds: []};
    await ok(team.manager.post('/people', newcomer));
    await clockIn(person);

    await deployment.smtp.start();
    await ok(askForCode());
  });

  test('keeps the clock going while the files folder is unwritable, and enrols again afterwards', async () => {
    const [person, newcomer] = [await enrolledPerson(), await team.addPerson()];
    // Permissions don't bind root, but a file in the folder's place binds everyone.
    const {FILES_DIR} = deployment.env;
    await rename(FILES_DIR, `${FILES_DIR}-away`);
    await writeFile(FILES_DIR, '');
    try {
      assert.equal((await clockIn(person, sameFace)).faceResult, 'pass');
      await refused(enrol(newcomer, reference), 'server_error');
      assert.equal((await ok(newcomer.get('/me'))).enrolledAt, null);
    } finally {
      await rm(FILES_DIR);
      await rename(`${FILES_DIR}-away`, FILES_DIR);
    }
    await ok(enrol(newcomer, reference));
  });

  test('has logged those faults, and no name, address, code, token or position', () => {
    const {received} = deployment.smtp;
    const codes = received.map(codeIn).filter(Boolean);
    const log = server.output.replace(/"(pids?|responseTime)":[^,]*/g, '');
    assert.match(log, /A code could not be mailed/);
    assert.doesNotMatch(log, /Okafor|Rivera|@example\.com|\.000271|\.000319/);
    assert.doesNotMatch(log, new RegExp(`\\b(${codes.join('|')})\\b`));
    assert.ok(!log.includes(team.manager.token));
  });

  test('loses and doubles no punch when it is killed', t =>
    assertPunchesSurvive(t, [
      async () => {
        await server.stop('SIGKILL');
        server = await deployment.start({PORT: new URL(server.url).port});
      },
    ]));
});
