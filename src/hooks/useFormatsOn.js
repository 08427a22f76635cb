import {daysBetween, wallClock} from '@punchwell/rules/calendar';
import {instantsAt} from '@punchwell/rules/localTime';
import {rulesOn} from '@punchwell/rules/payRules';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {selectOrg} from '@redux/selectors';
import i18n from '@translations/i18n';
import {createFormats} from '@utils/formats';
import useFormats from './useFormats';

const inZone = weakMapMemoize(
  ({language, country, uses24Hour, clock}, timeZone) =>
    createFormats({language, country, uses24Hour, clock, timeZone}),
);

const forDate = weakMapMemoize((f, workDate) => {
  /** A time, marked if it is on another day or in the hour that a clock change repeats. */
  function marked(instant, time) {
    const date = f.dateOf(instant);
    const days = daysBetween(workDate, date);
    const [, again] = instantsAt(date, f.timeOf(instant), f.timeZone);
    const turn = instant < again ? 'first' : 'second';
    const marks = [
      again && i18n.t(`timesheets.times.${turn}Mark`, {lng: f.language}),
      days !== 0 && (days === 1 ? '+1' : f.dayMonth(date)),
    ].filter(Boolean);
    return marks.length > 0 ? `${time} (${marks.join(', ')})` : time;
  }

  return {
    ...f,
    punchTime: instant => marked(instant, f.time(instant)),
    exactTime(instant) {
      const seconds = wallClock(instant, f.timeZone).slice(-3);
      const shown = seconds === ':00' ? '$&' : `$&${seconds}`;
      return marked(instant, f.time(instant).replace(/:\d\d/, shown));
    },
  };
});

/** Formats in the zone that governs a work date, which needn't be the organisation's newest. */
export default function useFormatsOn(workDate) {
  const zone = useSelector(
    state => rulesOn(selectOrg(state), workDate).timeZone,
  );
  return forDate(inZone(useFormats(), zone), workDate);
}
