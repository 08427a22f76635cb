import {readFile, readdir} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {basename, join} from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const ICONS = '@react-native-vector-icons/material-design-icons';
const ICON_FAMILY = 'MaterialDesignIcons';
const TEXT_FONTS = join(import.meta.dirname, '../../src/assets/fonts');

// Latin with its accents, Vietnamese among them, and punctuation. The browser supplies any other script.
const TEXT_RANGES = [
  [0x20, 0x24f],
  [0x2b0, 0x36f],
  [0x1e00, 0x1eff],
  [0x2000, 0x22ff],
];

const charactersIn = ([first, last]) =>
  Array.from({length: last - first + 1}, (_, i) =>
    String.fromCodePoint(first + i),
  );

/** The characters of the icons that this code could name. */
function iconsIn(code) {
  const glyphs = require(`${ICONS}/glyphmaps/${ICON_FAMILY}.json`);
  const words = new Set(code.match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  return Object.keys(glyphs)
    .filter(name => words.has(name))
    .map(name => String.fromCodePoint(glyphs[name]));
}

async function cut(path, characters) {
  const content = await subsetFont(await readFile(path), characters.join(''), {
    targetFormat: 'woff2',
  });
  return {family: basename(path, '.ttf'), content};
}

/** The fonts that a phone build links, as `{family, content}`, cut down to what the app's `code` needs. */
export async function buildFonts(code) {
  const names = (await readdir(TEXT_FONTS)).filter(n => n.endsWith('.ttf'));
  const text = TEXT_RANGES.flatMap(charactersIn);
  const iconFont = require.resolve(`${ICONS}/fonts/${ICON_FAMILY}.ttf`);
  return Promise.all([
    ...names.sort().map(name => cut(join(TEXT_FONTS, name), text)),
    cut(iconFont, iconsIn(code)),
  ]);
}
