const assert = require('node:assert/strict');
const {existsSync, mkdtempSync, readdirSync, rmSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');
const {test} = require('node:test');
const {dependencies} = require('../../package.json');
const {reactNative} = require('../reactNative');
const {autolinking, inRoot, namesUnder, read} = require('./support');

const linked = autolinking().dependencies;

test('every native library is linked on both platforms', () => {
  const native = Object.keys(dependencies).filter(name =>
    readdirSync(inRoot('node_modules', name)).some(file =>
      file.endsWith('.podspec'),
    ),
  );
  assert.deepEqual(
    [...Object.keys(linked), 'react-native'].sort(),
    native.sort(),
  );
  for (const {name, platforms} of Object.values(linked)) {
    assert.ok(existsSync(platforms.ios?.podspecPath), name);
    assert.match(platforms.android?.packageInstance, /^new /, name);
  }
});

test("the image resizer needs no pod that React Native doesn't have", () => {
  const {podspecPath} =
    linked['@bam.tech/react-native-image-resizer'].platforms.ios;
  assert.doesNotMatch(
    read(podspecPath),
    /React-Codegen|RCT-Folly|AssetsLibrary/,
  );
});

test("codegen accepts every library's specification", t => {
  const out = mkdtempSync(path.join(tmpdir(), 'punchwell-codegen-'));
  t.after(() => rmSync(out, {recursive: true}));
  reactNative(['codegen', '--platform=all', `--outputPath=${out}`]);

  const made = namesUnder(out);
  const specs = Object.values(linked)
    .map(({root}) => JSON.parse(read(root, 'package.json')).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(({name}) => name);
  for (const platform of ['android', 'ios']) {
    const files = made.filter(file => file.includes(`${platform}/`));
    assert.deepEqual(
      specs.filter(name => !files.some(file => file.includes(name))),
      [],
    );
  }

  const registry = name =>
    read(
      out,
      made.find(file => file.endsWith(name)),
    );
  assert.match(registry('RCTThirdPartyComponentsProvider.mm'), /RNDatePicker/);
  // The date picker, unpatched, registers a class here that fails at launch.
  assert.doesNotMatch(registry('RCTModuleProviders.mm'), /RNDatePicker/);
});
