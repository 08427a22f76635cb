const assert = require('node:assert/strict');
const {test} = require('node:test');
const plist = require('plist');
const {read, readXml} = require('./support');

const [, scheme, host] = read('server/features/join/page.js').match(
  /appLink: `(\w+):\/\/(\w+)\//,
);

test("on Android, a browser can open the app by /join's link", () => {
  const [{application}] = readXml(
    'android/app/src/main',
    'AndroidManifest.xml',
  ).manifest;
  const [activity] = application[0].activity;
  const {action, category, data} = activity['intent-filter'].at(-1);
  assert.deepEqual(data, [{scheme, host}]);
  assert.deepEqual(
    [...action, ...category].map(({name}) => name.split('.').pop()),
    ['VIEW', 'DEFAULT', 'BROWSABLE'],
  );
  // A second copy of the app would run a second queue.
  assert.equal(activity.launchMode, 'singleTask');
});

test('on Android, a restored app hears a new link, and not the one that first opened it', () => {
  const activity = read(
    'android/app/src/main/java/app/punchwell/MainActivity.kt',
  );
  assert.match(
    activity,
    /FROM_HISTORY[^]+intent\.data = null\s+super\.onCreate/,
  );
  assert.match(activity, /fun onNewIntent\(.+\s+setIntent\(intent\)/);
});

test('on iOS, that link reaches React Native whether or not the app is running', () => {
  const {CFBundleURLTypes} = plist.parse(read('ios/Punchwell/Info.plist'));
  assert.deepEqual(CFBundleURLTypes[0].CFBundleURLSchemes, [scheme]);
  const scene = read('ios/Punchwell/SceneDelegate.swift');
  assert.match(
    scene,
    /launchOptions\[\.url\] =[^]+launchOptions: launchOptions/,
  );
  assert.match(
    scene,
    /openURLContexts links[^]+RCTLinkingManager\.application/,
  );
});
