// Letters that aren't a plain letter with an accent, as they are typed on an English keyboard.
const PLAIN = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const ACCENTS = /[\u0300-\u036f]/g;
// Spaces and punctuation, with every kind of apostrophe and dash.
const GAPS =
  /[\s!-/:-@[-`{-~\u00a0-\u00bf\u02b9-\u02bf\u2000-\u206f\u2212\u3001\u3002]+/;

/** A text's words without letter case, accents or punctuation, to compare however it was typed. */
export const plainWords = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNPLAIN, letter => PLAIN[letter])
    .split(GAPS)
    .filter(Boolean);

/** The same for "O’Neil", "o'neil" and "O Neil". */
export const comparable = text => plainWords(text).join('');
