import {wallClock} from '@punchwell/rules/calendar';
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

/** `t`, and dates and the times of shifts from `toldOf`, in a person's language. */
export function wordingFor({locale}) {
  const {day, time} = FORMATS[locale];
  const shown = (instant, timeZone) =>
    new Date(`${wallClock(instant, timeZone)}Z`);
  const date = text => day.format(new Date(text));

  function times({start, end, timeZone}) {
    const [from, to] = [start, end].map(instant => shown(instant, timeZone));
    const isSameDay = from.getUTCDate() === to.getUTCDate();
    const endDay = isSameDay ? '' : ` (${day.format(to)})`;
    return `${time.format(from)} – ${time.format(to)}${endDay}`;
  }

  return {
    t: translator(locale),
    dates: ({from, to}) => [...new Set([from, to])].map(date).join(' – '),
    dayOf: ({start, timeZone}) => day.format(shown(start, timeZone)),
    times,
  };
}
