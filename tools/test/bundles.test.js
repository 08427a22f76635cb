// These read what `npm run bundle` left in build/.
const assert = require('node:assert/strict');
const {execFile} = require('node:child_process');
const {readFileSync} = require('node:fs');
const path = require('node:path');
const {describe, test} = require('node:test');
const {promisify} = require('node:util');
const {dependencies} = require('../../package.json');
const server = require('../../server/package.json');
const {ROOT, buildVariables} = require('../appSettings');
const {PLATFORMS, bundlePath} = require('../reactNative');
const {inRoot, read} = require('./support');

const HERMESC = inRoot(
  'node_modules/hermes-compiler/hermesc',
  {darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin'}[
    process.platform
  ],
  'hermesc',
);
const BYTECODE_MAGIC = 'c61fbc03c103191f';
const APP_FILE = /^(index\.js$|App\.js$|app\.json$|(src|rules)\/(?!test\/))/;
const SECRETS = ['DATABASE_URL', 'DATA_KEY', 'SMTP_URL'];

describe('the release bundles', {concurrency: true}, () => {
  for (const platform of PLATFORMS) {
    const file = bundlePath(platform);
    const sources = JSON.parse(read(`${file}.map`))
      .sources.filter(source => path.isAbsolute(source))
      .map(source => path.relative(ROOT, source));

    test(`${platform} compiles with Hermes`, async () => {
      const out = `${file}.hbc`;
      await promisify(execFile)(HERMESC, [
        '-O',
        '-w',
        '-emit-binary',
        '-out',
        out,
        file,
      ]);
      assert.equal(readFileSync(out).toString('hex', 0, 8), BYTECODE_MAGIC);
    });

    test(`${platform} holds nothing from dev/, server/ or the tests`, () => {
      const ours = sources.filter(
        source => !source.startsWith('node_modules/'),
      );
      assert.ok(ours.includes('src/device/index.js'));
      assert.deepEqual(
        ours.filter(source => !APP_FILE.test(source)),
        [],
      );
    });

    test(`${platform} holds no package of the server or the preview`, () => {
      const foreign = [
        ...Object.keys(server.dependencies),
        'react-dom',
        'react-native-web',
      ]
        .filter(name => !(name in dependencies))
        .filter(name =>
          sources.some(source => source.includes(`node_modules/${name}/`)),
        );
      assert.deepEqual(foreign, []);
    });

    test(`${platform} holds no server secret, by name or by value`, () => {
      const code = read(file);
      const values = buildVariables('production');
      assert.deepEqual(
        SECRETS.filter(
          name => code.includes(name) || code.includes(values[name] ?? name),
        ),
        [],
      );
    });

    test(`${platform} holds the patched camera, not its prebuilt copy`, () => {
      const camera = `node_modules/react-native-camera-kit/src/Camera.${platform}.tsx`;
      assert.ok(sources.includes(camera));
      assert.ok(read(camera).includes('({ ...props }, ref)'));
    });
  }
});
