import assert from 'node:assert/strict';
import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {brotliCompressSync} from 'node:zlib';
import {refused, useTestServer} from '../support/index.js';

const folder = await mkdtemp(join(tmpdir(), 'punchwell-web-'));
const built = join(folder, 'web');
const server = useTestServer({settings: {WEB_APP_DIR: built}});
after(() => rm(folder, {recursive: true}));

const get = (path, headers) => server.anonymous.get(path, null, headers);

test('until the app is built, /app says so', async () => {
  const {status, body} = await get('/app/clock');
  assert.equal(status, 503);
  assert.match(body, /npm run build:web/);
  assert.match((await get('/app?lang=es')).body, /aún no está listo/);
});

test('a build is served at once: each address gets the page, and each file is cached as its name allows', async () => {
  await mkdir(join(built, 'assets'), {recursive: true});
  for (const [name, content] of Object.entries({
    'index.html': 'The page',
    'serviceWorker.js': 'The worker',
    'assets/app-1a.js': 'The code',
    'assets/app-1a.js.br': brotliCompressSync('The code'),
    '../secret.txt': 'Not for the web',
  })) {
    await writeFile(join(built, name), content);
  }

  for (const path of [
    '/app',
    '/app/',
    '/app/people/new?a=b.c',
    '/app/..%2fsecret.txt',
  ]) {
    const {status, body, headers} = await get(path);
    assert.deepEqual([status, body], [200, 'The page']);
    assert.equal(headers.get('cache-control'), 'no-cache');
    const policy = headers.get('content-security-policy');
    assert.match(policy, /^default-src 'none'; script-src 'self';/);
    assert.doesNotMatch(policy, /unsafe|https?:|\*/);
  }

  const code = await get('/app/assets/app-1a.js', {'accept-encoding': 'br'});
  assert.equal(String(code.body), 'The code');
  assert.equal(code.headers.get('content-encoding'), 'br');
  assert.match(code.headers.get('vary'), /accept-encoding/i);
  assert.match(
    code.headers.get('cache-control'),
    /max-age=31536000, immutable/,
  );
  const plain = await get('/app/assets/app-1a.js', {'accept-encoding': 'gzip'});
  assert.equal(String(plain.body), 'The code');

  const worker = await get('/app/serviceWorker.js');
  assert.equal(worker.headers.get('cache-control'), 'no-cache');
  // The page in its place would be cached for good, as code.
  await refused(get('/app/assets/app-0f.js'), 'route_unknown');
});
