import {LANGUAGES} from '@punchwell/rules/limits';

const timeFormat = () =>
  new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();

export const locale = {
  /** The first of the person's languages that the app speaks, or else their first. */
  language() {
    const codes = navigator.languages.map(tag => tag.split('-')[0]);
    return codes.find(code => LANGUAGES.includes(code)) ?? codes[0];
  },
  country: () => new Intl.Locale(navigator.language).region,
  timeZone: () => timeFormat().timeZone,
  uses24Hour: () => !timeFormat().hour12,
};
