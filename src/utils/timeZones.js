import {rawTimeZones} from '@vvo/tzdb';
import countries from 'i18n-iso-countries';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import moment from 'moment-timezone';

[en, es].forEach(countries.registerLocale);

// A country's zones that keep the same time form a group, named after its largest city.
const GROUPS = new Map(
  rawTimeZones.flatMap(group => group.group.map(zone => [zone, group])),
);

/** The zone that stands for this one's group, such as America/Denver for America/Boise. */
export const mainZoneOf = zone => GROUPS.get(zone)?.name ?? zone;

export const countryOf = zone => GROUPS.get(zone)?.countryCode;

const isMain = zone => mainZoneOf(zone) === zone;

/** The zones in use today, without their old aliases: `first`, its country's others, then the rest. */
export function zonesFrom(first) {
  const all = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country))
    .sort()
    .sort((a, b) => isMain(b) - isMain(a));
  const near = all.filter(zone => countryOf(zone) === countryOf(first));
  return [...new Set([first, ...near, ...all, 'UTC'])].filter(Boolean);
}

/** A zone's `city`, `time` and `country` in a language, and all the `keywords` that it is known by. */
export function describeZone(zone, t, language) {
  const city = zone.split('/').at(-1);
  const {
    alternativeName = '',
    countryCode,
    mainCities,
  } = GROUPS.get(zone) ?? {};
  // The data is in English, and the translations have only the best known names that differ.
  const named = (kind, name) =>
    t(`zones.${kind}.${name.replace(/\W/g, '_')}`, name.replace(/_/g, ' '));
  const countryIn = (tongue, select) =>
    countryCode && countries.getName(countryCode, tongue, {select});
  const time = alternativeName && named('times', alternativeName);
  const country = countryIn(language, 'official');
  const keywords = [
    [zone, time, alternativeName, country],
    countryIn('en', 'all'),
    countryCode === 'US' && t('zones.unitedStates'),
    isMain(zone) && mainCities,
  ];
  return {
    city: named('cities', city),
    time,
    country,
    keywords: keywords.flat().filter(Boolean).join(' '),
  };
}
