import {msAtLocal, toInstant} from '../calendar.js';
import {limitPeriod} from '../payRules.js';

/** The rules that can lift a minute above the regular rate, and whether each is about one day. */
export const OVERTIME_RULES = {
  daily: {isDaily: true},
  run: {isDaily: true},
  seventh_day: {isDaily: true},
  weekly: {},
  fortnight: {},
};

const toMinutes = hours => Math.round(hours * 60);

const total = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

/** How many of `minutes`, worked after `usedMin`, lie past a limit. */
const pastLimit = (minutes, usedMin, hours) =>
  Math.max(0, minutes - Math.max(0, toMinutes(hours) - usedMin));

/** Adds to a Map's count, and answers with what it was before. */
function tally(counts, key, amount) {
  const before = counts.get(key) ?? 0;
  counts.set(key, before + amount);
  return before;
}

/** The pieces, each with its `period` and with what had been worked in its day and run before it. */
function counted(pieces) {
  const [days, runs, runLead] = [new Map(), new Map(), new Map()];
  const rows = pieces.map(piece => {
    const {policy, minutes, date} = piece;
    const period = limitPeriod(policy, date);
    const dayMin = tally(days, piece.dayStart, minutes);
    const runMin = tally(runs, piece.runStart, minutes);
    if (policy.runHours) {
      const byRun = pastLimit(minutes, runMin, policy.runHours);
      const byDay = pastLimit(minutes, dayMin, policy.dailyHours);
      tally(runLead, period.from, byRun - byDay);
    }
    const {entry, dayStart, runStart} = piece;
    return {
      entry,
      policy,
      minutes,
      date,
      dayStart,
      runStart,
      period,
      dayMin,
      runMin,
      regularMin: minutes,
    };
  });
  for (const row of rows) {
    row.wholeDayMin = days.get(row.dayStart);
    row.runsGiveMore = runLead.get(row.period.from) > 0;
  }
  return rows;
}

/** The pieces before the one at `index` that lie in its week or fortnight. */
function earlierInPeriod(pieces, index) {
  let first = index;
  while (pieces[first - 1]?.date >= pieces[index].period.from) first -= 1;
  return pieces.slice(first, index);
}

function isSeventhDay(piece, earlier) {
  const {seventhDay} = piece.policy;
  if (!seventhDay) return false;
  const dates = new Set([...earlier, piece].map(({date}) => date));
  const weekMin = total(earlier, 'minutes') - piece.dayMin + piece.wholeDayMin;
  return (
    dates.size === 7 && weekMin > toMinutes(seventhDay.ifWeekPassesHours ?? 0)
  );
}

/** Every limit that a piece might pass, in the order in which they take its last minutes. */
function limitsOn(piece, earlier) {
  const {policy, period, runsGiveMore} = piece;
  const day = {usedMin: piece.dayMin, since: piece.dayStart};
  const run = {usedMin: piece.runMin, since: piece.runStart};
  const week = {
    // A minute that is overtime already doesn't bring this limit nearer.
    usedMin: total(earlier, 'regularMin'),
    since: msAtLocal(period.from, policy.dayStartsAt, policy.timeZone),
  };
  const weeklyHours = policy.isPartFortnight
    ? policy.fortnightHours / 2
    : policy.weeklyHours;
  const isSeventh = isSeventhDay(piece, earlier);
  const limit = (code, rule, {usedMin, since}, hours, applies = true) =>
    hours > 0 && {code, rule, usedMin, since, hours, applies};
  return [
    limit(
      'double',
      'seventh_day',
      day,
      policy.seventhDay?.doubleHours,
      isSeventh,
    ),
    limit('double', 'daily', day, policy.doubleDailyHours),
    isSeventh && {
      code: 'overtime',
      rule: 'seventh_day',
      ...day,
      hours: 0,
      applies: true,
    },
    limit('overtime', 'daily', day, policy.dailyHours, !runsGiveMore),
    limit('overtime', 'run', run, policy.runHours, runsGiveMore),
    limit('overtime', 'weekly', week, weeklyHours),
    limit('overtime', 'fortnight', week, policy.fortnightHours),
  ].filter(Boolean);
}

/** Adds `minutes` to the entry's tally for this limit, which keeps the `usedMin` of its first piece. */
function notePassed(passed, limit, minutes) {
  const {code, rule, since, hours, usedMin} = limit;
  const known = passed.find(
    each => each.code === code && each.rule === rule && each.since === since,
  );
  if (known) known.minutes += minutes;
  else passed.unshift({code, rule, since, hours, usedMin, minutes});
}

const asReasons = passed =>
  passed
    .filter(({minutes}) => minutes > 0)
    .sort((a, b) => a.since - b.since)
    .map(({code, rule, minutes, hours, since, usedMin}) => ({
      code,
      rule,
      minutes,
      limitMin: toMinutes(hours),
      since: toInstant(since),
      earlierMin: usedMin,
    }));

/**
 * A Map from each entry to why some of its minutes are above the regular rate: the `minutes` that a
 * `rule` gave a `code`, its `limitMin`, `since` when it counted, and the `earlierMin` that had
 * counted before this entry.
 */
export function reasonsByEntry(given) {
  const pieces = counted(given);
  const passed = new Map();
  pieces.forEach((piece, index) => {
    if (!piece.policy.hourly) return;
    if (!passed.has(piece.entry)) passed.set(piece.entry, []);
    for (const limit of limitsOn(piece, earlierInPeriod(pieces, index))) {
      const minutes = limit.applies
        ? pastLimit(piece.regularMin, limit.usedMin, limit.hours)
        : 0;
      piece.regularMin -= minutes;
      notePassed(passed.get(piece.entry), limit, minutes);
    }
  });
  return new Map([...passed].map(([entry, all]) => [entry, asReasons(all)]));
}
