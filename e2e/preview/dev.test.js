import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {rm} from 'node:fs/promises';
import {createServer} from 'node:net';
import {join} from 'node:path';
import {test} from 'node:test';
import {LOGINS} from '../../dev/demo/logins.js';
import {createTestDatabase, query} from '../../dev/server/database.js';
import {eventually} from '../../dev/world/eventually.js';
import {checkAccessibility} from '../support/accessibility.js';
import {collectErrors, launchBrowser} from '../support/browser.js';

const ROOT = join(import.meta.dirname, '../..');
const COLD_START_MS = 600_000;

const login = key => LOGINS.find(each => each.key === key);

function runDev(env) {
  const child = spawn(process.execPath, ['dev/main.js'], {
    cwd: ROOT,
    env: {...process.env, ...env},
  });
  const run = {output: '', child, closed: once(child, 'close')};
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', text => (run.output += text));
  }
  return run;
}

async function waitForAddress(run) {
  await eventually(
    () => assert.ok(/ready at|failed/.test(run.output) || run.child.exitCode),
    {timeoutMs: COLD_START_MS},
  );
  assert.match(run.output, /ready at/);
  return run.output.match(/ready at (\S+)/)[1];
}

/** A port whose listener hangs up on everyone. */
async function takePort(t) {
  const listener = createServer(socket => socket.destroy());
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  t.after(() => listener.close());
  return listener.address().port;
}

test('npm run dev says what to start or set when it has no PostgreSQL', async t => {
  const run = runDev({
    DATABASE_URL: `postgres://me:secret@127.0.0.1:${await takePort(t)}/clock`,
  });
  assert.deepEqual(await run.closed, [1, null]);
  assert.match(run.output, /Start PostgreSQL.*DATABASE_URL/s);
  assert.doesNotMatch(run.output, /secret|\n +at /);
});

test('npm run dev takes a newcomer from no database to clocked in', async t => {
  const database = await createTestDatabase();
  await database.drop();
  const browser = await launchBrowser();
  const run = runDev({DATABASE_URL: database.url, PORT: await takePort(t)});
  t.after(async () => {
    run.child.kill();
    await Promise.all([run.closed, browser.close()]);
    await database.drop();
    const files = join(ROOT, 'data/dev', new URL(database.url).pathname);
    await rm(files, {recursive: true, force: true});
  });
  const url = await waitForAddress(run);

  const errors = [];
  const context = await browser.newContext();
  collectErrors(context, errors);
  async function openTab(key) {
    const page = await context.newPage();
    await page.goto(url);
    await page.getByRole('button', {name: login(key).name}).click();
    return {page, app: page.frameLocator('#app')};
  }
  const {page, app} = await openTab('employee');
  const button = name => app.getByRole('button', {name, exact: true});
  const openEntries = () =>
    query(
      database.url,
      `select "faceResult" from entries join users on users.id = "userId"
       where email = $1 and "clockOut" is null`,
      [login('employee').email],
    );

  await t.test('it names the busy port and the test logins', () => {
    assert.match(run.output, /Port \d+ is busy/);
    LOGINS.forEach(({email}) => assert.ok(run.output.includes(email)));
  });

  await t.test('the panel moves the phone off the site and back', async () => {
    await button('Clock In').waitFor();
    await page.getByLabel('800 m away').check();
    await button('Clock In').click();
    await button('Try again').waitFor();
    assert.deepEqual(await openEntries(), []);

    await page.getByLabel('On site').check();
    await button('Try again').click();
    await button('Clock Out').waitFor();
    assert.deepEqual(await openEntries(), [{faceResult: 'pass'}]);
  });

  await t.test('the panel is accessible', () => checkAccessibility(page));

  await t.test('a second tab is a second phone', async () => {
    const second = await openTab('manager');
    await second.app.getByRole('tab', {name: /Settings/}).click();
    await second.app.getByText(login('manager').email).waitFor();
    await second.page.close();
    await page.reload();
    await button('Clock Out').waitFor();
  });

  await t.test(
    'one click opens a demo kiosk, and a login leaves it',
    async () => {
      const tab = await context.newPage();
      await tab.goto(url);
      await tab.getByRole('button', {name: 'Open a demo kiosk'}).click();
      const kiosk = tab.frameLocator('#app');
      await kiosk.getByRole('button', {name: /^Rosa Quintero/}).click();
      await kiosk.getByText(/^Entrada: /).waitFor();
      await tab.getByText(/Every PIN is \d{6}/).waitFor();

      await tab.getByRole('button', {name: 'Panel'}).click();
      await tab.getByRole('button', {name: login('manager').name}).click();
      await kiosk.getByRole('tab', {name: /Settings/}).waitFor();
      await tab.close();
    },
  );

  await t.test('a reset brings back the demo as it began', async () => {
    page.once('dialog', dialog => dialog.accept());
    await page.getByRole('button', {name: 'Reset the demo'}).click();
    await page.waitForEvent('load', {timeout: COLD_START_MS});
    await app.getByText('Sign in to Punchwell').waitFor();
    await page.getByRole('button', {name: login('employee').name}).waitFor();
    assert.deepEqual(await openEntries(), []);
  });

  await t.test('it stops cleanly, having logged no error', async () => {
    assert.deepEqual(errors, []);
    run.child.kill('SIGINT');
    assert.deepEqual(await run.closed, [0, null]);
  });
});
