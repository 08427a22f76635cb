// About this many letters show in a column on a small phone.
const LETTERS = 4;

const wordsOf = name => name.split(/\s+/);

function firstOwnWord(name, names) {
  const others = names.filter(other => other !== name).flatMap(wordsOf);
  const words = wordsOf(name);
  return words.find(word => !others.includes(word)) ?? name;
}

const initials = name =>
  wordsOf(name)
    .map(([letter]) => letter)
    .join('');

const WAYS = [name => wordsOf(name)[0], firstOwnWord, initials];

const seen = text => text.slice(0, LETTERS).toLowerCase();

/**
 * A Map from each name to a short form that differs from the others' in its first few letters: its
 * first word, the first that is its alone, its initials, or else its place in the list.
 */
export function briefNames(names) {
  const briefs =
    WAYS.map(way => names.map(name => way(name, names))).find(
      texts => new Set(texts.map(seen)).size === names.length,
    ) ?? names.map((_, index) => String(index + 1));
  return new Map(names.map((name, index) => [name, briefs[index]]));
}
