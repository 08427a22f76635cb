const assert = require('node:assert/strict');
const {existsSync} = require('node:fs');
const {test} = require('node:test');
const {LANGUAGES} = require('@punchwell/rules/limits');
const sharp = require('sharp');
const app = require('../../app.json');
const {autolinking, inRoot, namesUnder, read, readXml} = require('./support');

const MAIN = 'android/app/src/main';
const RES = `${MAIN}/res`;

const [manifest] = readXml(MAIN, 'AndroidManifest.xml').manifest;
const [application] = manifest.application;
const gradle = read('android/app/build.gradle');

const isRemoved = ({node}) => node === 'remove';
const shortNames = elements =>
  elements.map(({name}) => name.split('.').pop()).sort();

test('no library can take exact reminders from Android 14 and later', () => {
  const {remove} = manifest['uses-permission'].find(({name}) =>
    name.endsWith('SCHEDULE_EXACT_ALARM'),
  );
  assert.equal(remove, 'android:maxSdkVersion');
});

test('the app asks only for the permissions that it uses', () => {
  const asked = manifest['uses-permission'].filter(each => !isRemoved(each));
  assert.deepEqual(shortNames(asked), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test("every permission in a library's manifest is either used or removed", () => {
  const merged = Object.values(autolinking().dependencies)
    .map(
      ({platforms}) =>
        `${platforms.android.sourceDir}/src/main/AndroidManifest.xml`,
    )
    .filter(existsSync)
    .flatMap(file => readXml(file).manifest[0]['uses-permission'] ?? []);
  const decided = shortNames(manifest['uses-permission']);
  assert.ok(merged.length > 0);
  assert.deepEqual(
    shortNames(merged).filter(name => !decided.includes(name)),
    [],
  );
});

test('no app data is backed up or moved to another phone', () => {
  assert.equal(application.allowBackup, 'false');
  const file = `${application.dataExtractionRules.slice(1)}.xml`;
  const [rules] = readXml(RES, file)['data-extraction-rules'];
  for (const [way] of [rules['cloud-backup'], rules['device-transfer']]) {
    assert.equal(way.include, undefined);
    for (const domain of [
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]) {
      assert.ok(
        way.exclude.some(rule => rule.domain === domain && rule.path === '.'),
        domain,
      );
    }
  }
});

test('a release allows no cleartext, and checks its address before bundling', () => {
  // React Native's Gradle plugin fills this in, with true for debug builds only.
  assert.equal(application.usesCleartextTraffic, '${usesCleartextTraffic}');
  assert.equal(application.networkSecurityConfig, undefined);
  assert.doesNotMatch(gradle, /usesCleartextTraffic/);
  assert.match(
    gradle,
    /"checkAppSettings", Exec\) {[^}]*tools\/checkRelease\.js/,
  );
  assert.match(
    gradle,
    /"createBundleReleaseJsAndAssets".*\s+dependsOn\(checkAppSettings\)/,
  );
});

test('a release is never signed with the debug key', () => {
  const [, release] = /\brelease {([^}]*)}/.exec(gradle);
  assert.match(release, /signingConfigs\.findByName\("upload"\)/);
  assert.doesNotMatch(release, /debug/);
});

test("Google's ML Kit and install referrer never start, and no Maps key is committed", () => {
  const components = [...application.provider, ...application.service];
  const removed = shortNames(components.filter(isRemoved));
  assert.ok(removed.includes('MlKitInitProvider'));
  assert.ok(removed.includes('TransportBackendDiscovery'));
  assert.match(gradle, /exclude group: "com\.android\.installreferrer"/);
  assert.deepEqual(application['meta-data'], [
    {name: 'com.google.android.geo.API_KEY', value: '${googleMapsApiKey}'},
  ]);
});

test('every resource is well formed, and every one that is named exists', () => {
  const files = namesUnder(RES).filter(name => name.includes('.'));
  const xml = files.filter(name => name.endsWith('.xml'));
  const values = xml.flatMap(file =>
    Object.entries(readXml(RES, file).resources?.[0] ?? {}).flatMap(
      ([kind, items]) => items.map(({name}) => `@${kind}/${name}`),
    ),
  );
  const defined = [
    ...values,
    ...files.map(file => file.replace(/^(\w+).*\/(\w+)\..*/, '@$1/$2')),
  ];
  const named = ['../AndroidManifest.xml', ...xml]
    .flatMap(file => read(RES, file).match(/@\w+\/\w+/g) ?? [])
    // AppCompat's own.
    .filter(name => !name.includes('/abc_'));
  assert.ok(named.includes('@style/LaunchTheme'));
  assert.deepEqual(
    named.filter(name => !defined.includes(name)),
    [],
  );
});

test('each icon comes in every density', async () => {
  const scales = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
  const icons = [
    ['mipmap', 'ic_launcher', 48],
    ['mipmap', 'ic_launcher_round', 48],
    ['mipmap', 'ic_launcher_foreground', 108],
    ['drawable', 'ic_notification', 24],
  ];
  for (const [density, scale] of Object.entries(scales)) {
    for (const [kind, name, points] of icons) {
      const file = inRoot(RES, `${kind}-${density}/${name}.png`);
      const {width, height, hasAlpha} = await sharp(file).metadata();
      assert.deepEqual(
        [width, height, hasAlpha],
        [points * scale, points * scale, true],
        file,
      );
    }
  }
});

test("the name and languages are the app's", () => {
  const [{string}] = readXml(RES, 'values/strings.xml').resources;
  assert.equal(
    string.find(({name}) => name === 'app_name')['#text'],
    app.displayName,
  );
  assert.ok(
    read(MAIN, 'java/app/punchwell/MainActivity.kt').includes(
      `String = "${app.name}"`,
    ),
  );
  const [{locale}] = readXml(RES, 'xml/locale_config.xml')['locale-config'];
  assert.deepEqual(shortNames(locale), LANGUAGES);
});
