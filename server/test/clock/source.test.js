import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {
  newEmail,
  ok,
  refused,
  startTestServer,
  useTestServer,
} from '../support/index.js';
import {at, createCrew, punch} from './support.js';

const server = useTestServer();

async function createCrewWith(browserClockIn) {
  const crew = await createCrew(server, {employee: {faceCheck: false}});
  await ok(crew.manager.patch('/org', {browserClockIn}));
  const origin = 'https://clock.example.com';
  return {...crew, browser: server.client(crew.employee.token, {origin})};
}

test('an entry and each of its punches say where they came from', async () => {
  const {employee, browser, addEntry, punches} = await createCrewWith(true);
  const entry = await ok(punch(browser, 'in', {source: 'phone'}));
  server.clock.set(at('10:00'));
  const ended = await ok(punch(employee, 'out', {entry: entry.id}));
  assert.deepEqual([ended.source, ended.flags], ['browser', []]);
  assert.deepEqual(
    (await punches()).map(({source}) => source),
    ['browser', 'phone'],
  );

  assert.equal((await ok(punch(employee, 'in'))).source, 'phone');
  const typed = await addEntry({clockIn: at('06:00'), clockOut: at('07:00')});
  assert.equal(typed.source, null);
});

test('where browsers may not clock in, a live clock-in is refused and no time is lost', async () => {
  const {employee, browser, queued, rows} = await createCrewWith(false);
  await refused(punch(browser, 'in'), 'browser_not_allowed');
  assert.deepEqual(await rows('entries'), []);

  const waited = await ok(punch(browser, 'in', queued('08:55')));
  assert.deepEqual(
    [waited.clockIn, waited.standing, waited.openFlags],
    [at('08:55'), 'counted', ['from_browser']],
  );
  await ok(punch(employee, 'out', {entry: waited.id}));

  server.clock.set(at('10:00'));
  const {id} = await ok(punch(employee, 'in'));
  server.clock.set(at('11:00'));
  const left = await ok(punch(browser, 'out', {entry: id}));
  assert.deepEqual(
    [left.clockOut, left.source, left.openFlags],
    [at('11:00'), 'phone', ['from_browser']],
  );

  server.clock.set(at('12:00'));
  const body = {
    clientId: randomUUID(),
    proposedIn: at('11:55'),
    note: 'No phone',
  };
  const {entryId} = await ok(browser.post('/corrections', body));
  const asked = await ok(employee.get(`/entries/${entryId}`));
  assert.deepEqual(
    [asked.source, asked.openFlags],
    ['browser', ['provisional']],
  );
});

test('a new organisation allows browsers, unless the operator has set a store link', async t => {
  async function firstAnswer(on) {
    const email = newEmail();
    await ok(
      on.anonymous.post('/orgs', {
        name: 'Sol',
        managerName: 'Ana',
        timeZone: 'UTC',
        email,
      }),
    );
    const code = await on.codeFor(email);
    const {token} = await ok(
      on.anonymous.post('/auth/code/verify', {email, code}),
    );
    return (await ok(on.client(token).get('/org'))).browserClockIn;
  }
  const withStore = await startTestServer({
    databaseUrl: server.databaseUrl,
    settings: {ANDROID_APP_URL: 'https://store.example.com/punchwell'},
  });
  t.after(withStore.close);
  assert.deepEqual(
    [await firstAnswer(server), await firstAnswer(withStore)],
    [true, false],
  );
});
