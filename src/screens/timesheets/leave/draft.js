import {datesIn, weekdayOf} from '@punchwell/rules/calendar';
import {ABSENCES, holdsDate, workOn} from '@punchwell/rules/leave';
import {leaveProblem, planLeave} from '@punchwell/rules/leavePlan';
import {weekOf} from '@punchwell/rules/payRules';
import {shiftsByDate} from '@punchwell/rules/shifts';
import {typedMinutes} from './typedHours';

const WEEKEND = [0, 6];

/** The dates that have a shift or, in a week with none, are Monday to Friday. */
function workingDates(dates, {org, shifts}) {
  const scheduled = [...shiftsByDate(org, shifts).keys()];
  const weeks = scheduled.map(date => weekOf(org, date));
  return dates.filter(date =>
    weeks.some(({from, to}) => from <= date && date <= to)
      ? scheduled.includes(date)
      : !WEEKEND.includes(weekdayOf(date)),
  );
}

const NOBODY = {shifts: [], entries: [], leave: []};

/** `{date, minutes}` for each date whose hours don't simply follow the schedule. */
export function statedDays(dates, {hours, each}, record) {
  const isRange = dates.length > 1;
  const working = isRange ? workingDates(dates, record) : [];
  function minutesOn(date) {
    if (hours[date] !== undefined) {
      return typedMinutes(hours[date]) ?? (record === NOBODY ? undefined : 0);
    }
    const isHeld = record.leave.some(
      day => day.date === date && holdsDate(day),
    );
    if (isRange && isHeld) return 0;
    return working.includes(date) ? typedMinutes(each) : undefined;
  }
  return dates
    .map(date => ({date, minutes: minutesOn(date)}))
    .filter(({minutes}) => minutes !== undefined);
}

/**
 * What the leave form's values come to, given the `records` of the people chosen: each one's plan,
 * and the `hours` to send. Of several people, those whom it would be refused for are `leftOut`.
 */
export default function draftOf(values, records) {
  const {type, from, to} = values;
  const dates = datesIn(values);
  const only = records.length === 1 ? records[0] : NOBODY;
  const mayBePart = only !== NOBODY && from === to && ABSENCES.includes(type);
  const partDay =
    mayBePart && (values.partDay ?? workOn(from, only.entries).length > 0);
  const stated = statedDays(dates, values, only);

  const portion = partDay ? 'part' : 'whole';
  const blank = dates.map(date => ({type, date, portion}));
  const all = records.map(record => {
    const days = planLeave(blank, {days: stated}, record);
    return {userId: record.userId, days, problem: leaveProblem(days, record)};
  });
  const leftOut = all.some(({problem}) => !problem)
    ? all.filter(({problem}) => problem)
    : [];
  // What is left of a running shift shrinks by the minute, so the figure that was seen is sent.
  const days = partDay
    ? all[0].days.map(({date, minutes}) => ({date, minutes}))
    : stated;

  return {
    dates,
    mayBePart,
    plans: leftOut.length > 0 ? all.filter(({problem}) => !problem) : all,
    leftOut,
    hours: {partDay, days},
  };
}
