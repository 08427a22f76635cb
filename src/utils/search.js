import {plainWords} from '@punchwell/rules/words';

/** Whether words hold a term as it was typed, or run together from the start of one: "oneil". */
const holds = (words, term) =>
  words.join(' ').includes(term.join(' ')) ||
  words.some((_, at) => words.slice(at).join('').startsWith(term.join('')));

/**
 * The items whose text holds every typed word, whatever the letter case, accents or punctuation.
 * Those that have the words side by side, as they were typed, come first.
 */
export function search(items, query, textOf) {
  const terms = query
    .split(/\s+/)
    .map(plainWords)
    .filter(term => term.length > 0);
  if (terms.length === 0) {
    return items;
  }
  const phrase = terms.flat();
  const [together, apart] = [[], []];
  for (const item of items) {
    const words = plainWords(textOf(item));
    if (!terms.every(term => holds(words, term))) continue;
    (holds(words, phrase) ? together : apart).push(item);
  }
  return [...together, ...apart];
}
