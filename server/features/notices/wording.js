import {wallClock} from '@punchwell/rules/calendar';
import {zoneOfShift} from '@punchwell/rules/shifts';
import {translator} from '../../translations/index.js';

const formatsOf = (dateLocale, timeLocale) => ({
  day: new Intl.DateTimeFormat(dateLocale, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  }),
  time: new Intl.DateTimeFormat(timeLocale, {
    timeStyle: 'short',
    timeZone: 'UTC',
  }),
});

const FORMATS = {
  en: formatsOf('en-GB', 'en-US'),
  es: formatsOf('es-419', 'es-419'),
};

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

/** `t`, and dates and times as the organisation's clocks show them, in a person's language. */
export function wordingFor({locale}, org) {
  const {day, time} = FORMATS[locale];
  const shown = (instant, start) =>
    new Date(`${wallClock(instant, zoneOfShift(org, {start}))}Z`);
  const date = text => day.format(new Date(text));

  function times({start, end}) {
    const [from, to] = [start, end].map(instant => shown(instant, start));
    const isSameDay = from.getUTCDate() === to.getUTCDate();
    const endDay = isSameDay ? '' : ` (${day.format(to)})`;
    return `${time.format(from)} – ${time.format(to)}${endDay}`;
  }

  return {
    t: translator(locale),
    date,
    dates: ({from, to}) => [...new Set([from, to])].map(date).join(' – '),
    dayOf: ({start}) => day.format(shown(start, start)),
    times,
  };
}
