import {addDays, daysBetween} from '@punchwell/rules/calendar';
import {rulesOn} from '@punchwell/rules/payRules';
import {shiftProblem, zoneOfShift} from '@punchwell/rules/shifts';
import {
  blankTime,
  locate,
  typedTime,
} from '@screens/timesheets/times/typedTimes';

// The form holds `start` and `end` as typed times (see typedTimes.js). They are one value, `times`,
// so that one manager's start is never joined to another's end.

const onDate = ({time}, date) => ({...blankTime(date), time});

export function typedTimesOf(shift, org) {
  const timeZone = zoneOfShift(org, shift);
  return {
    start: typedTime(shift.start, timeZone),
    end: typedTime(shift.end, timeZone),
  };
}

export const nineToFive = date => ({
  start: onDate({time: '09:00'}, date),
  end: onDate({time: '17:00'}, date),
});

/** The same hours on the wall clock, starting on another date. */
export const movedTo = ({start, end}, date) => ({
  start: onDate(start, date),
  end: onDate(end, addDays(date, daysBetween(start.date, end.date))),
});

const impliedEndDate = ({start, end}) =>
  addDays(start.date, end.time < start.time ? 1 : 0);

/** The times after one was edited. The end's date follows, to the next day too, unless it was picked. */
export function withChange(before, change) {
  const {start, end} = {...before, ...change};
  if (start.date !== before.start.date) {
    return movedTo(before, start.date);
  }
  const date = impliedEndDate({start, end});
  const follows = end.date === impliedEndDate(before) && end.date !== date;
  return {start, end: follows ? onDate(end, date) : end};
}

/** What the typed times mean: `times` as the API takes them, their `points`, and the first `problem`. */
export function readShift(typed, org, now) {
  const {timeZone} = rulesOn(org, typed.start.date);
  const [start, end] = ['start', 'end'].map(field => ({
    field,
    ...locate(typed[field], typed[field].date, timeZone),
  }));
  const times = {start: start.at, end: end.at};
  return {
    timeZone,
    times,
    points: {start, end},
    problem: [start, end].find(({code}) => code) ?? shiftProblem(times, now),
  };
}
