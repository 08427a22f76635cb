const MARK = '[…]';

// On their own these are ordinary words, and name nobody.
const PARTICLES = /^(al|da|de|del|der|di|do|dos|el|la|las|le|los|van|von)$/i;

// Scripts without letter case often don't put spaces round a name, so only cased letters join a word.
const JOINS = '[\\p{LC}\\p{N}]';
const ACCENTS = '\\p{M}*';
const GAP = '[^\\p{L}\\p{N}]{0,3}';
const NOTHING = '(?!)';

const wordsOf = text =>
  text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

const phraseOf = words =>
  words.map(word => [...word, ''].join(ACCENTS)).join(GAP);

function redactorOf(phrases) {
  const any = phrases.map(phraseOf).filter(Boolean).join('|') || NOTHING;
  const pattern = new RegExp(
    `(?<!${JOINS}${ACCENTS})(?:${any})(?!${ACCENTS}${JOINS})`,
    'giu',
  );
  return text => {
    const parts = text.normalize('NFD').split(pattern);
    return parts.length > 1 ? parts.join(MARK).normalize() : text;
  };
}

/**
 * Two functions that take a person out of a text, however it is cased, accented or spaced.
 * `inOwn` is for their own records, where a first name alone means them. `inOthers` is for
 * everyone else's, where only their address or a full name that no `coworkers` share does.
 */
export function createRedactors({name, email}, coworkers) {
  const [words, address] = [wordsOf(name), wordsOf(email)];
  const alone = words.filter(word => word.length > 1 && !PARTICLES.test(word));
  const inFull = redactorOf([address, words]);
  const isTheirsAlone =
    words.length > 1 &&
    coworkers.every(other => inFull(other.name) === other.name);
  return {
    inOwn: redactorOf([address, words, ...alone.map(word => [word])]),
    inOthers: isTheirsAlone ? inFull : redactorOf([address]),
  };
}
