// A Mac's or MS-DOS's accents, read as Windows': "JosŽ", "Mar’a", "Pe¤a", "çlvaro". No detector
// tells these apart safely, so a doubtful list is refused.

/** Only Windows' own accents come out like this. */
const RIGHT = /[a-z][áéíóúñ]/;
/** Signs that people do put in names: O’Neil–Day, Žana, “Bo”, Mª, Lebœuf. */
const MEANT =
  /[’‘´–—](?=\p{Lu})|(?<!\p{L})[ŠŽŒ“]|”(?!\p{L})|[ªº°]|œ(?=u)|\u00a0(?!\p{Ll})/gu;
const SIGN = /\p{L}[^ -~À-ÿ\s]|[^ -~À-ÿ\s]\p{L}|\u00a0/u;
/** Capitals with accents come out as these. */
const CAPITAL = /(?<!\p{L})[çêîòà]\p{L}|[A-Z][çêîòà][A-Z]|[A-Z]{2}[çêîòà]/u;

/** Whether the headings and names of a list that isn't Unicode seem not to be Windows' either. */
export function seemsMisread(headings, names) {
  const texts = [...headings.map(each => each.replace(/’s\b/i, '')), ...names];
  return (
    !texts.some(text => RIGHT.test(text)) &&
    texts.some(text => SIGN.test(text.replace(MEANT, '')) || CAPITAL.test(text))
  );
}
