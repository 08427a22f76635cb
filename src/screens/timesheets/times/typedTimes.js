import {
  addDays,
  localDate,
  msBetween,
  wallClock,
} from '@punchwell/rules/calendar';
import {timesProblem} from '@punchwell/rules/entryChecks';
import {isLongEntry} from '@punchwell/rules/flags';
import {instantsAt} from '@punchwell/rules/localTime';

// A form holds each time as `{date, time, turn, recorded}`. `turn` says which of the two is meant
// in the hour that a clock change repeats. `recorded` is the punch itself: while the form shows
// its minute, it is kept to the second. A break's `date` isn't typed, but follows from the shift.

const minuteOf = instant => instant?.slice(0, 16);

export const blankTime = date => ({date, time: '', turn: null, recorded: null});

export function typedTime(instant, zone) {
  const [date, time] = minuteOf(wallClock(instant, zone)).split('T');
  const turn = instantsAt(date, time, zone).findLastIndex(at => at <= instant);
  return {date, time, turn, recorded: instant};
}

/** The date of a clock-out at `time`: the shift's own, unless the next makes an ordinary night of it. */
export function ordinaryEndDate(clockIn, time) {
  const next = addDays(clockIn.date, 1);
  const overnight = {
    clockIn: `${clockIn.date}T${clockIn.time}Z`,
    clockOut: `${next}T${time}Z`,
  };
  return time && !isLongEntry(overnight) ? next : clockIn.date;
}

/** The form values for an entry's times, or for none yet on `date`. */
export function typedTimes(entry, date, zone) {
  const typed = instant =>
    instant ? typedTime(instant, zone) : blankTime(date);
  return {
    clockIn: typed(entry?.clockIn),
    clockOut: typed(entry?.clockOut),
    breaks: (entry?.breaks ?? []).map(({start, end}) => ({
      start: typed(start),
      end: typed(end),
      running: !end,
    })),
  };
}

/** `{date, at, repeated, code}`: the instant that a typed time means, or why it means none. */
export function locate({time, turn, recorded}, date, zone) {
  if (!time) {
    return {date, at: null};
  }
  const instants = instantsAt(date, time, zone);
  const repeated = instants.length > 1;
  const at = instants[repeated ? turn : 0];
  if (!at) {
    return {
      date,
      at: null,
      repeated,
      code: repeated ? 'time_repeated' : 'time_skipped',
    };
  }
  return {
    date,
    repeated,
    at: minuteOf(at) === minuteOf(recorded) ? recorded : at,
  };
}

/** A clock-in typed as the minute in which another entry ended starts where that one ends. */
function locateClockIn(typed, others, zone) {
  const point = locate(typed, typed.date, zone);
  const isRetyped = point.at && point.at !== typed.recorded;
  const before =
    isRetyped &&
    others.find(({clockOut}) => minuteOf(clockOut) === minuteOf(point.at));
  return before ? {...point, at: before.clockOut} : point;
}

/** For a time that fits nowhere, the date that was most likely meant, so that its fault is named rightly. */
function nearestDate({time}, from, until, zone) {
  if (!from.at || !time) {
    return from.date;
  }
  const next = addDays(from.date, 1);
  const onWall = instant => `${wallClock(instant, zone)}Z`;
  const tooEarlyMs = msBetween(`${from.date}T${time}:00Z`, onWall(from.at));
  const tooLateMs = msBetween(onWall(until), `${next}T${time}:00Z`);
  return tooLateMs < tooEarlyMs ? next : from.date;
}

/** Locates one end of a break on the date that puts it between `from` and `until`, if any does. */
function locateWithin(typed, from, until, zone) {
  const fits = at =>
    minuteOf(from.at) <= minuteOf(at) && minuteOf(at) <= minuteOf(until);
  const date = [
    typed.recorded && localDate(typed.recorded, zone),
    from.date,
    addDays(from.date, 1),
  ].find(
    each => each && typed.time && instantsAt(each, typed.time, zone).some(fits),
  );
  const point = locate(
    typed,
    date ?? nearestDate(typed, from, until, zone),
    zone,
  );
  if (!fits(point.at)) {
    return point;
  }
  // Seconds that the form doesn't show mustn't put a break outside its shift.
  return {...point, at: [from.at, point.at, until].sort()[1]};
}

/** Only a break that is still running may have no end, and only while its shift has none. */
function missingTime({start, end}, {running}, {clockOut}) {
  if (start.at && end.at) {
    return null;
  }
  return start.at && running
    ? clockOut && 'break_end_required'
    : 'break_incomplete';
}

function problemOf(points, typed, times, {now, mayStayOpen}) {
  const unfinished = [
    {
      field: 'clockIn',
      code: points.clockIn.code ?? (!times.clockIn && 'clock_in_required'),
    },
    {
      field: 'clockOut',
      code:
        points.clockOut.code ??
        (!times.clockOut && !mayStayOpen(times, now) && 'clock_out_required'),
    },
    ...points.breaks.map((rest, index) => ({
      field: 'breaks',
      index,
      code:
        rest.start.code ??
        rest.end.code ??
        missingTime(rest, typed.breaks[index], times),
    })),
  ];
  return unfinished.find(({code}) => code) ?? timesProblem(times, now);
}

/**
 * What form values mean: `times` as the API takes them, `points` (each time as `locate` finds
 * it), and the first `problem` with them, as `timesProblem` gives one. `others` are the
 * person's other counted entries.
 */
export function readTimes(typed, {zone, now, mayStayOpen, others = []}) {
  const clockIn = locateClockIn(typed.clockIn, others, zone);
  const clockOut = locate(typed.clockOut, typed.clockOut.date, zone);
  const until = clockOut.at ?? now;
  const breaks = typed.breaks.map(rest => {
    const start = locateWithin(rest.start, clockIn, until, zone);
    return {start, end: locateWithin(rest.end, start, until, zone)};
  });

  const points = {clockIn, clockOut, breaks};
  const times = {
    clockIn: clockIn.at,
    clockOut: clockOut.at,
    breaks: breaks.map(({start, end}) => ({start: start.at, end: end.at})),
  };
  return {
    points,
    times,
    problem: problemOf(points, typed, times, {now, mayStayOpen}),
  };
}
