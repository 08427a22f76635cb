import {LANGUAGES} from '@punchwell/rules/limits';

const MOST_LANGUAGES = 30;

/** The language of ours that an Accept-Language header prefers, or English. */
export function languageOf(header = '') {
  const wanted = header.split(',', MOST_LANGUAGES).map(part => ({
    language: part
      .trim()
      .toLowerCase()
      .split(/[-_; ]/)[0],
    weight: Number(part.match(/q=([\d.]+)/)?.[1] ?? 1),
  }));
  const [best] = wanted
    .filter(({language, weight}) => LANGUAGES.includes(language) && weight > 0)
    .sort((a, b) => b.weight - a.weight);
  return best?.language ?? 'en';
}
