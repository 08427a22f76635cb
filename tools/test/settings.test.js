const assert = require('node:assert/strict');
const {spawnSync} = require('node:child_process');
const {mkdtempSync, rmSync, writeFileSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');
const {test} = require('node:test');
const {ROOT, appSettings} = require('../appSettings');
const {inRoot, read} = require('./support');

const node = (args, options) =>
  spawnSync(process.execPath, args, {encoding: 'utf8', ...options});

function folderWith(t, files) {
  const folder = mkdtempSync(path.join(tmpdir(), 'punchwell-settings-'));
  t.after(() => rmSync(folder, {recursive: true}));
  for (const [name, text] of Object.entries(files)) {
    writeFileSync(path.join(folder, name), text);
  }
  return folder;
}

/** Compiles `source` as the release's entry file, beside the .env files in `cwd`. */
function compileEntry(source, cwd) {
  const babel = JSON.stringify(require.resolve('@babel/core'));
  const options = JSON.stringify({cwd: ROOT, filename: inRoot('index.js')});
  return node(
    [
      '--print',
      `require(${babel}).transformSync(fs.readFileSync(0, 'utf8'), ${options}).code`,
    ],
    {cwd, input: source, env: {NODE_ENV: 'production'}},
  );
}

test('the bundle and the native build read the same settings, and no secret', t => {
  const root = folderWith(t, {
    '.env': 'API_URL=http://localhost:3000\nDATA_KEY=server-secret',
    '.env.production': 'API_URL="https://clock.example.org" # live',
    '.env.local': 'GOOGLE_MAPS_API_KEY=maps-key\nAPI_URL=',
  });
  assert.deepEqual(appSettings({root, env: {}}), {
    debug: {apiUrl: 'http://localhost:3000', mapsKey: 'maps-key'},
    release: {apiUrl: 'https://clock.example.org', mapsKey: 'maps-key'},
  });
  const {stdout} = compileEntry(read('index.js'), root);
  assert.match(stdout, /"https:\/\/clock\.example\.org"/);
  assert.match(stdout, /"maps-key"/);
  assert.doesNotMatch(stdout, /server-secret|localhost/);

  const {stderr} = compileEntry(
    "import {DATA_KEY} from '@env'; use(DATA_KEY);",
    root,
  );
  assert.match(stderr, /"DATA_KEY" was not present in allowlist/);
});

test("a release's address, if it has one, is https and within the passkeys' domain", () => {
  const check = (API_URL, PASSKEY_DOMAIN) => {
    const {status, stderr} = node([inRoot('tools/checkRelease.js')], {
      env: {API_URL, PASSKEY_DOMAIN},
    });
    return status === 0 ? 'accepted' : stderr;
  };
  const address = 'https://clock.example.org';
  assert.equal(check('', 'clock.example.com'), 'accepted');
  assert.equal(check(address), 'accepted');
  assert.equal(check(address, 'Clock.example.org'), 'accepted');
  assert.equal(check(address, 'example.org'), 'accepted');
  assert.match(
    check(address, 'ample.org'),
    /Set PASSKEY_DOMAIN to clock\.example\.org/,
  );
  assert.match(check('http://clock.example.org'), /starts with https/);
  assert.match(check('clock.example.org'), /Set API_URL/);
});
