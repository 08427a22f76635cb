import {LANGUAGES} from '@punchwell/rules/limits';
import i18n from '@translations/i18n';
import {findInSources} from './sources';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

const bundleOf = language => i18n.getResourceBundle(language, 'translation');
const textsOf = language => flatten(bundleOf(language));

const placeholdersByKey = language =>
  Object.fromEntries(
    textsOf(language).map(([key, text]) => [
      key,
      [...new Set(text.match(/(?<={{)\w+/g))].sort(),
    ]),
  );

test.each(LANGUAGES.slice(1))(
  '%s has every English text, with the same placeholders',
  language => {
    expect(placeholdersByKey(language)).toEqual(placeholdersByKey('en'));
  },
);

test.each(LANGUAGES)(
  '%s has no blank text, and no singular without its plural',
  language => {
    const texts = new Map(textsOf(language));
    const faulty = [...texts].filter(
      ([key, text]) =>
        !text.trim() || !texts.has(key.replace(/_one$/, '_other')),
    );
    expect(faulty).toEqual([]);
  },
);

describe('keys in the code', () => {
  const areas = Object.keys(bundleOf('en')).join('|');
  const keys = textsOf('en').flatMap(([key]) => [
    key,
    key.replace(/_other$/, ''),
  ]);

  test('every literal key has a text', () => {
    const used = findInSources(
      new RegExp(`['"]((?:${areas})\\.[\\w.]+)['"]`, 'g'),
    );
    expect(used.length).toBeGreaterThan(100);
    expect(used.filter(({text}) => !keys.includes(text))).toEqual([]);
  });

  test('each of a browser’s own texts takes the place of one of the phone’s', () => {
    const replaced = flatten(bundleOf('en').web.instead).map(([key]) => key);
    expect(replaced.filter(key => !keys.includes(key))).toEqual([]);
  });

  test('every computed key starts like a real one', () => {
    const used = findInSources(
      new RegExp(`\\bt\\(\\s*\`((?:${areas})\\.[\\w.]*)\\$`, 'g'),
    );
    expect(used.length).toBeGreaterThan(0);
    expect(
      used.filter(({text}) => !keys.some(key => key.startsWith(text))),
    ).toEqual([]);
  });
});

test("a person's own text is put in as it was typed", () => {
  const name = '<b>{{name}}</b> & $t(common.save)';
  expect(i18n.t('settings.passkeys.remove', {name})).toBe(
    `Remove passkey: ${name}`,
  );
});
