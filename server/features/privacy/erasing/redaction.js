import {namesOf} from '../../../accounts/aliases.js';
import {
  PARTICLES,
  fold,
  isCapitalised,
  isOrdinary,
  isSignature,
  readsAsName,
} from './ordinaryWords.js';

const MARK = '[…]';

// These scripts put no space round a name, so their letters don't make it part of a longer word.
const UNSPACED =
  '[\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Hangul}\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}]';
const JOINS = `(?!${UNSPACED})[\\p{L}\\p{N}]`;
const ACCENTS = '\\p{M}*';
const WORD_EDGE = `(?!\\p{M}|(?=${JOINS})(?<=${JOINS}${ACCENTS}))`;
const GAP = '[^\\p{L}\\p{N}]{0,3}';

// A term is `{words, test}`. Its words go wherever `test({before, found, after})` says so.
const always = () => true;
const never = () => false;

const wordsOf = text => fold(text ?? '').match(/[\p{L}\p{N}]+/gu) ?? [];

const phraseOf = words =>
  words.map(word => [...word, ''].join(ACCENTS)).join(GAP);

const patternOf = terms =>
  `${WORD_EDGE}(?:${terms.map(({words}) => `(${phraseOf(words)})`).join('|')})${WORD_EDGE}`;

/** Where terms overlap the longest decides, and of equals the first. */
function redactorOf(allTerms) {
  const terms = allTerms
    .filter(({words}) => words.length > 0)
    .sort((a, b) => b.words.join().length - a.words.join().length);
  const sought = terms.filter(({test}) => test !== never);
  const patterns = new Map();

  return typed => {
    // Nearly every text is about someone else, and this is far quicker than the pattern.
    const plain = fold(typed);
    const isIn = ({words}) => words.every(word => plain.includes(word));
    if (!sought.some(isIn)) return typed;

    // A pattern with every name of a large team would take seconds to compile.
    const present = terms.filter(isIn);
    const source = patternOf(present);
    if (!patterns.has(source)) patterns.set(source, new RegExp(source, 'giu'));

    const text = typed.normalize('NFD');
    const redacted = text.replace(patterns.get(source), (found, ...groups) => {
      const at = groups[present.length];
      const before = text.slice(0, at);
      const after = text.slice(at + found.length);
      const {test} = present[groups.indexOf(found)];
      return test({before, found, after}) ? MARK : found;
    });
    return redacted === text ? typed : redacted.normalize();
  };
}

/** The words that someone may be called by alone. 王小明 is also 小明. */
function partsOf(name) {
  const [, given] = name.match(/^.([\p{sc=Han}\p{sc=Hangul}]{2})$/u) ?? [];
  return [...wordsOf(name), ...wordsOf(given)].filter(
    word => word.normalize().length > 1 && !PARTICLES.has(word),
  );
}

/** A name that isn't `trusted` may be any phrase, so it counts only where it is written as a name. */
function termsOf({name, trusted}, {isOwnRecord}) {
  const words = wordsOf(name);
  const isPlain = word => trusted && !isOrdinary(word);
  const whole = {words, test: words.some(isPlain) ? always : isCapitalised};
  const parts = partsOf(name).map((word, place) => {
    // So many surnames are words that no list has them all.
    const plainTest = isOwnRecord || place === 0 ? always : isCapitalised;
    return {words: [word], test: isPlain(word) ? plainTest : readsAsName};
  });
  return words.length > 1 ? [whole, ...parts] : parts;
}

const holds = (phrase, {words}) =>
  ` ${phrase.join(' ')} `.includes(` ${words.join(' ')} `);

/**
 * Functions that take a person out of a text, however it is cased, accented or spaced.
 * - `inOwn` is for their own records, where any part of their name means them.
 * - `inOthers` is for everyone else's, where it does unless one of their `coworkers` shares it.
 * - `inWritten` is for what they wrote on those, where a shared name is theirs as a signature.
 *
 * The full names of coworkers and of `places` always stay.
 */
export function createRedactors(person, {coworkers, places}) {
  const names = namesOf(person).sort((a, b) => b.trusted - a.trusted);
  const addresses = [person, ...(person.aliases ?? [])].map(({email}) => ({
    words: wordsOf(email),
    test: always,
  }));
  const own = names.flatMap(name => termsOf(name, {isOwnRecord: true}));
  const elsewhere = names
    .filter(({isKnownAtWork}) => isKnownAtWork)
    .flatMap(name => termsOf(name, {isOwnRecord: false}));

  const ownWords = [...new Set(own.flatMap(({words}) => words))];
  function sharesAWord({name}) {
    const plain = fold(name);
    return ownWords.some(word => plain.includes(word));
  }
  const alike = coworkers.filter(sharesAWord);

  const kept = [...alike, ...places]
    .map(({name}) => ({words: wordsOf(name), test: never}))
    .filter(({words}) =>
      own.some(term => words.join().includes(term.words.join())),
    );
  const taken = alike.flatMap(({name}) => [wordsOf(name), partsOf(name)]);
  const sharedOnly = test =>
    elsewhere.map(term =>
      taken.some(phrase => holds(phrase, term)) ? {...term, test} : term,
    );
  const signed = match => isSignature(match) && isCapitalised(match);

  return {
    inOwn: redactorOf([...addresses, ...own, ...kept]),
    inOthers: redactorOf([...addresses, ...kept, ...sharedOnly(never)]),
    inWritten: redactorOf([...addresses, ...kept, ...sharedOnly(signed)]),
  };
}
