import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {test} from 'node:test';
import {parse} from 'csv-parse/sync';
import {samplePhoto} from '../../../dev/face/samples.js';
import {sampleStills} from '../../../dev/face/stills.js';
import {waitForCode} from '../../../dev/world/mailbox.js';
import {useDeployment} from './deployment.js';

const GUIDE = new URL('../../../docs/api-guide.md', import.meta.url);

const deployment = useDeployment();

test('the API guide’s example runs as written, against the production server', async () => {
  const {folder, smtp} = deployment;
  const tls = await deployment.makeCertificate();
  const {url} = await deployment.start({
    ...tls,
    ALLOW_NEW_ORGS: undefined,
    FIRST_MANAGER_EMAIL: 'ana@example.com',
  });
  const {
    photo: selfie,
    turned: [turned],
  } = await sampleStills('A2');
  const photos = {reference: await samplePhoto('A1'), selfie, turned};
  for (const [name, photo] of Object.entries(photos)) {
    await writeFile(join(folder, `${name}.jpg`), photo);
  }

  const blocks = (await readFile(GUIDE, 'utf8')).matchAll(/```sh\n(.*?)```/gs);
  const script = [...blocks]
    .map(([, commands]) => commands)
    .join('')
    .replace(/^URL=.*/m, `URL=${url}`)
    .replace(/^CODE=.*/m, 'read CODE');
  const shell = spawn('bash', ['-eo', 'pipefail', '-c', script], {
    cwd: folder,
    env: {
      PATH: process.env.PATH,
      CURL_CA_BUNDLE: tls.TLS_CERT_FILE,
      TZ: 'America/Chicago',
    },
  });
  const ended = Promise.all([
    once(shell, 'close'),
    text(shell.stdout),
    text(shell.stderr),
  ]);
  shell.stdin.end(`${await waitForCode(smtp.received, 'ana@example.com')}\n`);
  const [[status], ...output] = await ended;
  assert.equal(status, 0, output.join('\n'));

  const rowsOf = async name =>
    parse(await readFile(join(folder, name)), {bom: true, columns: true});
  assert.deepEqual(
    (await rowsOf('hours.csv')).map(row => [row.Name, row.Site, row.Status]),
    [['Ana Ruiz', 'Shop', 'Counted']],
  );
  assert.deepEqual(await rowsOf('payroll.csv'), []);
  const closed = 'select "closedThrough"::text as day from orgs';
  assert.match((await deployment.sql(closed))[0].day, /-12-14$/);
});
