const assert = require('node:assert/strict');
const {spawnSync} = require('node:child_process');
const {existsSync} = require('node:fs');
const path = require('node:path');
const {test} = require('node:test');
const {LANGUAGES} = require('@punchwell/rules/limits');
const plist = require('plist');
const sharp = require('sharp');
const xcode = require('xcode');
const app = require('../../app.json');
const {version} = require('../../package.json');
const {FONTS, inRoot, namesUnder, read, readXml} = require('./support');

const APP = 'ios/Punchwell';
const CATALOG = `${APP}/Images.xcassets`;

const info = plist.parse(read(APP, 'Info.plist'));
const {objects: sections, rootObject} = xcode
  .project(inRoot(`${APP}.xcodeproj/project.pbxproj`))
  .parseSync().hash.project;
const objects = Object.assign({}, ...Object.values(sections));
const follow = references => references.map(({value}) => objects[value]);

const project = objects[rootObject];
const [target] = follow(project.targets);
const phases = follow(target.buildPhases);

/** The path of every file of ours in the project's tree, by id. */
function pathsUnder(id, folder) {
  const {children, path: own = '', sourceTree} = objects[id];
  const here = path.join(folder, own.replaceAll('"', ''));
  if (sourceTree !== '"<group>"' || own === 'Pods') return [];
  return (
    children?.flatMap(({value}) => pathsUnder(value, here)) ?? [[id, here]]
  );
}
const paths = new Map(pathsUnder(project.mainGroup, 'ios'));

const builtIn = kind =>
  follow(phases.find(({isa}) => isa === kind).files)
    .flatMap(({fileRef}) => objects[fileRef].children ?? [{value: fileRef}])
    .map(({value}) => paths.get(value))
    .sort();

function textsIn(language) {
  const source = read(APP, `${language}.lproj/InfoPlist.strings`);
  const lines = source.split('\n').filter(line => /^[^/]/.test(line));
  return Object.fromEntries(
    lines.map(line => /^"(\w+)" = "([^"]+)";$/.exec(line).slice(1)),
  );
}

test('every file in the project exists, and every source is compiled', () => {
  assert.deepEqual(
    [...paths.values()].filter(file => !existsSync(inRoot(file))),
    [],
  );
  assert.deepEqual(
    builtIn('PBXSourcesBuildPhase'),
    namesUnder(APP)
      .filter(name => name.endsWith('.swift'))
      .map(name => `${APP}/${name}`),
  );
});

test('fonts, texts, pictures and the privacy manifest are copied into the app', () => {
  assert.deepEqual(builtIn('PBXResourcesBuildPhase'), [
    CATALOG,
    `${APP}/LaunchScreen.storyboard`,
    `${APP}/PrivacyInfo.xcprivacy`,
    ...LANGUAGES.map(language => `${APP}/${language}.lproj/InfoPlist.strings`),
    ...namesUnder('src/assets/fonts').map(name => `src/assets/fonts/${name}`),
  ]);
  assert.deepEqual(info.UIAppFonts, ['MaterialDesignIcons.ttf', ...FONTS]);
});

test('every permission is explained in each language', () => {
  const texts = {
    ...Object.fromEntries(
      Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')),
    ),
    ...info.NSLocationTemporaryUsageDescriptionDictionary,
  };
  for (const key of [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'ClockIn',
  ]) {
    assert.ok(texts[key], key);
  }
  assert.deepEqual(textsIn('en'), texts);
  assert.deepEqual(info.CFBundleLocalizations, LANGUAGES);
  for (const language of LANGUAGES) {
    assert.deepEqual(
      Object.keys(textsIn(language)).sort(),
      Object.keys(texts).sort(),
    );
    assert.ok(project.knownRegions.includes(language));
  }
});

test('nothing can ask for location in the background', () => {
  assert.deepEqual(info.UIBackgroundModes, ['fetch']);
  assert.equal(info.NSLocationAlwaysUsageDescription, undefined);
  assert.match(
    read('ios/Podfile'),
    /^setup_permissions\(\['Camera', 'LocationAccuracy', 'LocationWhenInUse'\]\)$/m,
  );
});

test('a background refresh may launch the app, and starts its JavaScript', () => {
  assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
    'com.transistorsoft.fetch',
  ]);
  assert.match(
    read('ios/Punchwell/AppDelegate.swift'),
    /addListener\([^}]*initializeReactHost\([^}]*finish\(/,
  );
});

test('a release allows no cleartext, and stays out of iCloud', () => {
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  assert.equal(info.RCTAsyncStorageExcludeFromBackup, true);
});

test('a build phase stops a release with a plain HTTP address', () => {
  const {shellScript} = phases.find(
    ({name}) => name === '"Check release settings"',
  );
  const run = (CONFIGURATION, API_URL) =>
    spawnSync('bash', ['-c', JSON.parse(shellScript)], {
      env: {
        API_URL,
        CONFIGURATION,
        PATH: process.env.PATH,
        PODFILE_DIR: inRoot('ios'),
        REACT_NATIVE_PATH: inRoot('node_modules/react-native'),
        SRCROOT: inRoot('ios'),
      },
    }).status;
  assert.equal(run('Release', 'http://clock.example.com'), 1);
  assert.equal(run('Release', 'https://clock.example.com'), 0);
  assert.equal(run('Debug', 'http://localhost:3000'), 0);
});

test("each configuration has the app's version, and passkeys as its one entitlement", () => {
  const {buildConfigurations} = objects[target.buildConfigurationList];
  for (const {buildSettings} of follow(buildConfigurations)) {
    assert.equal(buildSettings.MARKETING_VERSION, version);
    assert.deepEqual(
      plist.parse(read('ios', buildSettings.CODE_SIGN_ENTITLEMENTS)),
      {
        'com.apple.developer.associated-domains': [
          'webcredentials:$(PASSKEY_DOMAIN)',
        ],
      },
    );
  }
});

test('the app starts in a scene, under its own name', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const [, delegate] = scene.UISceneDelegateClassName.split('.');
  assert.ok(
    read(APP, `${delegate}.swift`).includes(`withModuleName: "${app.name}"`),
  );
  assert.equal(info.CFBundleDisplayName, app.displayName);
});

test('the privacy manifest declares what is collected, and no tracking', () => {
  const privacy = plist.parse(read(APP, 'PrivacyInfo.xcprivacy'));
  assert.equal(privacy.NSPrivacyTracking, false);
  for (const kind of [
    'Name',
    'EmailAddress',
    'PreciseLocation',
    'PhotosorVideos',
    'SensitiveInfo',
  ]) {
    const entry = privacy.NSPrivacyCollectedDataTypes.find(
      each =>
        each.NSPrivacyCollectedDataType === `NSPrivacyCollectedDataType${kind}`,
    );
    assert.equal(entry?.NSPrivacyCollectedDataTypeTracking, false, kind);
  }
});

test("the icon suits the App Store, and the launch screen's pictures exist", async () => {
  const [{resources}] = readXml(
    APP,
    `${info.UILaunchStoryboardName}.storyboard`,
  ).document;
  const [{image, namedColor}] = resources;
  assert.ok(existsSync(inRoot(CATALOG, `${namedColor[0].name}.colorset`)));

  const picturesIn = set =>
    Promise.all(
      JSON.parse(read(CATALOG, set, 'Contents.json')).images.map(({filename}) =>
        sharp(inRoot(CATALOG, set, filename)).metadata(),
      ),
    );
  const logos = await picturesIn(`${image[0].name}.imageset`);
  assert.deepEqual(
    logos.map(({width}) => width / image[0].width),
    [1, 2, 3],
  );
  const [{width, height, hasAlpha}] = await picturesIn('AppIcon.appiconset');
  assert.deepEqual([width, height, hasAlpha], [1024, 1024, false]);
});

test('an iPhone stays upright, and an iPad turns every way', () => {
  assert.deepEqual(info.UISupportedInterfaceOrientations, [
    'UIInterfaceOrientationPortrait',
  ]);
  assert.equal(new Set(info['UISupportedInterfaceOrientations~ipad']).size, 4);
  const {buildConfigurations} = objects[target.buildConfigurationList];
  for (const {buildSettings} of follow(buildConfigurations)) {
    assert.equal(buildSettings.TARGETED_DEVICE_FAMILY, '"1,2"');
  }
});
