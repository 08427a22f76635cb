// The app's texts speak of a phone. Most need only the word changed.
const PHRASES = {
  en: [/\b(this|your) phone\b(?!’s)/gi, '$1 browser'],
  es: [/\b(este|tu) teléfono(?![a-z])/gi, '$1 navegador'],
};

const reworded = (texts, [phrase, instead]) =>
  typeof texts === 'string'
    ? texts.replace(phrase, instead)
    : Object.fromEntries(
        Object.entries(texts).map(([key, inner]) => [
          key,
          reworded(inner, [phrase, instead]),
        ]),
      );

/** Makes the texts speak of a browser. Those that need more than a word are under `web.instead`. */
export function wordForBrowser(i18n) {
  for (const [language, phrase] of Object.entries(PHRASES)) {
    const texts = i18n.getResourceBundle(language, 'translation');
    for (const bundle of [reworded(texts, phrase), texts.web.instead]) {
      i18n.addResourceBundle(language, 'translation', bundle, true, true);
    }
  }
}
