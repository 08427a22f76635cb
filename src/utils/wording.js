import {MINUTE_MS, SECOND_MS} from '@punchwell/rules/calendar';
import {decimalHours} from '@punchwell/rules/totals';

// This much fits on a line of a small phone at the largest text size.
const MOST_UNBROKEN = 12;

export const unbroken = text => text.replace(/ /g, '\u00a0');

/** Facts in a row. A line breaks after a dot, and not inside a short fact such as "West Loop". */
export const joinFacts = (...facts) =>
  facts
    .filter(Boolean)
    .map((fact, _, all) =>
      all.length > 1 && fact.length <= MOST_UNBROKEN ? unbroken(fact) : fact,
    )
    .join('\u00a0· ');

/** The site of a shift to come, which is marked if nobody can clock in there any more. */
export const plannedSite = (t, site) =>
  site?.retired ? t('schedule.retiredSite', {site: site.name}) : site?.name;

export const signedDuration = (f, minutes) =>
  (minutes > 0 ? '+' : '') + f.duration(minutes);

/** A length to the second. */
export function exactDuration(f, ms) {
  const seconds = Math.floor((ms % MINUTE_MS) / SECOND_MS);
  return f.duration(ms / MINUTE_MS) + (seconds > 0 ? ` ${seconds}\u00a0s` : '');
}

/** Those of the `kinds` of minutes that `totals` has, such as "9 h worked · 1 h overtime". */
export const amountsText = (t, f, totals, kinds) =>
  joinFacts(
    ...kinds.map(kind => {
      const minutes = totals[`${kind}Min`];
      return (
        minutes &&
        t(`timesheets.amounts.${kind}`, {length: f.duration(minutes)})
      );
    }),
  );

/** Minutes as decimal hours, such as "7.50". */
export const decimalFigure = (f, minutes) =>
  decimalHours(minutes).replace('-', '−').replace('.', f.decimalMark);

/** Minutes as a payslip writes them, such as "7.50 hours". */
export const decimalText = (t, f, minutes) =>
  t('timesheets.amounts.decimal', {hours: decimalFigure(f, minutes)});
