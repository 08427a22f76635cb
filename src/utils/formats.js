import {
  SECOND_MS,
  daysBetween,
  localDate,
  toInstant,
  wallClock,
} from '@punchwell/rules/calendar';
import moment from 'moment';
import 'moment/locale/es';
import i18n from '@translations/i18n';
import {inUnit, unitFor} from './distance';
import {unbroken} from './wording';

// Loading a locale also makes it the default for everyone who uses moment.
moment.locale('en');

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const NEAR_DAYS = {
  '-1': 'common.yesterday',
  0: 'common.today',
  1: 'common.tomorrow',
};

/** Joined by a space at which a line never breaks. */
const withUnit = (amount, unit) => `${amount}\u00a0${unit}`;
const twoDigits = number => String(number).padStart(2, '0');
const capitalise = text => text[0].toUpperCase() + text.slice(1);

const dayFirst = t => ({
  date: 'D MMM YYYY',
  fullDate: 'ddd D MMM YYYY',
  dayMonth: 'D MMM',
  day: 'ddd D MMM',
  longDay: t('common.formats.longDay'),
  longDate: t('common.formats.longDate'),
});

const MONTH_FIRST = {
  date: 'MMM D, YYYY',
  fullDate: 'ddd, MMM D, YYYY',
  dayMonth: 'MMM D',
  day: 'ddd, MMM D',
  longDay: 'dddd, MMMM D',
  longDate: 'dddd, MMMM D, YYYY',
};

function dateFormats({t, language, country, dateOf, clock}) {
  const isMonthFirst = language === 'en' && country === 'US';
  const patterns = isMonthFirst ? MONTH_FIRST : dayFirst(t);

  /** A list shows the same few dates on many rows, so each is worded once. */
  function format(pattern) {
    const known = new Map();
    return when => {
      const date = dateOf(when);
      if (!known.has(date)) {
        const text = moment.utc(date).locale(language).format(pattern);
        known.set(date, capitalise(text.replace(/\./g, '')));
      }
      return known.get(date);
    };
  }

  const yearOf = when => dateOf(when).slice(0, 'YYYY'.length);
  const isThisYear = when => yearOf(when) === yearOf(toInstant(clock.now()));
  /** A date may go without its year only when that is the present one. */
  const brief = (short, full) => when =>
    (isThisYear(when) ? short : full)(when);

  const date = format(patterns.date);
  const fullDate = format(patterns.fullDate);
  const dayMonth = format(patterns.dayMonth);
  const day = brief(format(patterns.day), fullDate);

  return {
    date,
    day,
    dayMonth: brief(dayMonth, date),
    fullDate,
    shortDay: brief(day, date),
    longDay: brief(format(patterns.longDay), format(patterns.longDate)),
    weekday: format('ddd'),
    weekdayName: index =>
      capitalise(moment.localeData(language).weekdays()[index]),
    relativeDay(when, today) {
      const key = NEAR_DAYS[daysBetween(today, dateOf(when))];
      return key ? t(key) : day(when);
    },
    dateRange(from, to) {
      const share = length => from.slice(0, length) === to.slice(0, length);
      const end = unbroken(date(to));
      if (from === to) {
        return end;
      }
      if (share('YYYY-MM'.length)) {
        const dayOf = each => Number(each.slice(-2));
        return isMonthFirst
          ? `${unbroken(dayMonth(from))} – ${unbroken(`${dayOf(to)}, ${yearOf(to)}`)}`
          : `${dayOf(from)} – ${end}`;
      }
      const start = share('YYYY'.length) ? dayMonth(from) : date(from);
      return `${unbroken(start)} – ${end}`;
    },
  };
}

// Spanish is written with a decimal point there, and a comma would read as thousands.
const POINT_COUNTRIES = 'US MX PR DO GT HN NI PA PE SV'.split(' ');

const decimalMarkOf = (t, country) =>
  POINT_COUNTRIES.includes(country) ? '.' : t('common.formats.decimalMark');

const numberText = (mark, value, maxDecimals = 2) =>
  String(Number(value.toFixed(maxDecimals))).replace('.', mark);

/** A distance in a country's own units. */
export function distanceText(metres, country, t = i18n.t) {
  const unit = unitFor(country, metres);
  return withUnit(
    numberText(decimalMarkOf(t, country), inUnit(metres, unit)),
    unit.name,
  );
}

function amountFormats(t, country) {
  const decimalMark = decimalMarkOf(t, country);
  return {
    decimalMark,
    number: (value, maxDecimals) => numberText(decimalMark, value, maxDecimals),
    duration(minutes) {
      const whole = Math.trunc(Math.abs(minutes));
      const [h, min] = [Math.floor(whole / 60), whole % 60];
      const parts = [
        h > 0 && withUnit(h, 'h'),
        (min > 0 || h === 0) && withUnit(min, 'min'),
      ];
      return (minutes <= -1 ? '−' : '') + parts.filter(Boolean).join(' ');
    },
    timer(ms) {
      const seconds = Math.max(0, Math.floor(ms / SECOND_MS));
      const minutes = Math.floor(seconds / 60);
      return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}:${twoDigits(seconds % 60)}`;
    },
    distance: metres => distanceText(metres, country, t),
  };
}

/**
 * How times, dates, amounts and names are written. A date format also takes an instant, and
 * reads `clock` to know which year it is.
 */
export function createFormats({
  language,
  country,
  timeZone,
  uses24Hour,
  clock,
}) {
  const t = i18n.getFixedT(language);
  const halves = [t('common.formats.am'), t('common.formats.pm')];

  const dateOf = when =>
    when.length === DATE_LENGTH ? when : localDate(when, timeZone);
  const timeOf = instant => wallClock(instant, timeZone).slice(11, 16);

  function clockTime(hoursMinutes) {
    const [hour, minute] = hoursMinutes.split(':');
    return uses24Hour
      ? hoursMinutes
      : withUnit(`${hour % 12 || 12}:${minute}`, halves[Math.floor(hour / 12)]);
  }

  const time = instant => clockTime(timeOf(instant));
  const dates = dateFormats({t, language, country, dateOf, clock});

  return {
    ...dates,
    ...amountFormats(t, country),
    language,
    country,
    timeZone,
    uses24Hour,
    clock,
    dateOf,
    timeOf,
    clockTime,
    time,
    dateTime: instant => `${dates.date(instant)}, ${time(instant)}`,
    dayTime: instant => `${dates.day(instant)}, ${time(instant)}`,
    dayMonthTime: instant => `${dates.dayMonth(instant)}, ${time(instant)}`,
    timeRange(start, end) {
      if (!end) {
        return `${time(start)} – ${t('common.formats.now')}`;
      }
      const days = daysBetween(dateOf(start), dateOf(end));
      return `${time(start)} – ${time(end)}${days > 0 ? ` (+${days})` : ''}`;
    },
    name: user =>
      user?.erasedAt
        ? t('common.formerEmployee', {number: user.formerNumber})
        : (user?.name ?? t('common.someone')),
    /** A name that came with a record. The server gives a deleted account's in English. */
    carriedName: name =>
      name?.replace(/^Former employee (\d+)$/, (_, number) =>
        t('common.formerEmployee', {number}),
      ),
  };
}
