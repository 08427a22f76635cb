import {LANGUAGES} from '@punchwell/rules/limits';
import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';

export const locale = {
  /** The first of the person's languages that the app speaks, or else their first. */
  language() {
    const codes = getLocales().map(({languageCode}) => languageCode);
    return codes.find(code => LANGUAGES.includes(code)) ?? codes[0];
  },
  country: getCountry,
  timeZone: getTimeZone,
  uses24Hour: uses24HourClock,
};
