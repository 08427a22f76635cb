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
  const longestFirst = phrases.toSorted((a, b) => b.length - a.length);
  const any = longestFirst.map(phraseOf).filter(Boolean).join('|') || NOTHING;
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
export function createRedactors(person, coworkers) {
  const known = [person, ...(person.aliases ?? [])];
  const addresses = known.map(({email}) => wordsOf(email));
  const names = known.map(({name}) => wordsOf(name));
  const alone = names
    .flat()
    .filter(word => word.length > 1 && !PARTICLES.test(word));
  function isTheirsAlone(words) {
    const redact = redactorOf([words]);
    return (
      words.length > 1 && coworkers.every(({name}) => redact(name) === name)
    );
  }
  return {
    inOwn: redactorOf([...addresses, ...names, ...alone.map(word => [word])]),
    inOthers: redactorOf([...addresses, ...names.filter(isTheirsAlone)]),
  };
}
