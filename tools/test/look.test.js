const assert = require('node:assert/strict');
const {readFileSync} = require('node:fs');
const {test} = require('node:test');
const {DARK, LIGHT} = require('../../src/constants/palette');
const {FONTS: FAMILIES} = require('../../src/constants/type');
const {FONTS, inRoot, read, readXml} = require('./support');

test('each font family is a file name, for Android, and a name inside it, for iOS', () => {
  const families = Object.values(FAMILIES).sort();
  assert.deepEqual(
    FONTS,
    families.map(family => `${family}.ttf`),
  );
  for (const family of families) {
    const font = readFileSync(inRoot(`src/assets/fonts/${family}.ttf`));
    assert.ok(font.includes(Buffer.from(family, 'utf16le').swap16()), family);
  }
});

test("both launch screens have the app's own colours, in light and dark", () => {
  const android = folder => {
    const [{color}] = readXml(
      `android/app/src/main/res/${folder}/colors.xml`,
    ).resources;
    return Object.fromEntries(color.map(each => [each.name, each['#text']]));
  };
  const themed = ({colors}) => ({accent: colors.brandText, page: colors.page});
  assert.deepEqual(android('values'), {
    brand: LIGHT.colors.brand,
    ...themed(LIGHT),
  });
  assert.deepEqual(android('values-night'), themed(DARK));

  const ios = JSON.parse(
    read('ios/Punchwell/Images.xcassets/Page.colorset/Contents.json'),
  )
    .colors.map(({color}) => color.components)
    .map(({red, green, blue}) => `#${red}${green}${blue}`.replaceAll('0x', ''));
  assert.deepEqual(ios, [LIGHT.colors.page, DARK.colors.page]);
});
