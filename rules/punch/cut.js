import {MINUTE_MS, SECOND_MS, addMs} from '../calendar.js';
import {plainBreaks} from '../entryChecks.js';
import {addsUp, byClockIn} from '../overtime.js';
import {policyOn} from '../payRules.js';
import {partAfter} from '../switches.js';
import {workedMs} from '../workedTime.js';

/**
 * Where a Switch at `at` divides an entry: `{at, kept, moved}`, with the breaks on either side.
 *
 * It must change no total. Each part's minutes are rounded down, so the cut moves back to a whole
 * worked minute. A break's length decides whether it is paid, so one that the cut would fall in
 * goes whole to the second part.
 */
export function cutOf({clockIn, breaks}, at, policy) {
  const kept = breaks.filter(({end}) => end && end <= at);
  const moved = breaks.slice(kept.length);
  const end = moved[0]?.start < at ? moved[0].start : at;
  const worked = workedMs({clockIn, clockOut: end, breaks: kept}, policy);
  const cut = addMs(end, -(worked % MINUTE_MS));
  return cut < kept.at(-1)?.end
    ? cutOf({clockIn, breaks}, cut, policy)
    : {at: cut, kept, moved};
}

/**
 * A time that was typed for a Switch, with the seconds that make a whole worked minute from
 * `clockIn`, so that it still shows as typed. It stays `at` if those would pass a break or `latest`.
 */
export function typedCut({clockIn, breaks}, {at, latest}, policy) {
  const own = plainBreaks(breaks).filter(({start}) => start >= clockIn);
  const minuteEnd = addMs(at, MINUTE_MS - SECOND_MS);
  const cut = cutOf({clockIn, breaks: own}, minuteEnd, policy).at;
  return at <= cut && cut <= latest ? cut : at;
}

/** The `changes` to a part and to the `next` that cut the Switch between them afresh, or null if it is right. */
export function cutAfresh(part, next, policy) {
  if (next?.clockIn !== part.clockOut) return null;
  const {at, kept, moved} = cutOf(part, part.clockOut, policy);
  if (at === part.clockOut) return null;
  const taken = moved.map(rest => ({...rest, entryId: next.id}));
  return {
    changes: {clockOut: at, breaks: kept},
    next: {clockIn: at, breaks: [...taken, ...next.breaks]},
  };
}

/**
 * A new paid-break rule changes the seconds worked in each part. Answers with `{before, after}` for
 * each of one person's entries from a date that their Switches' new cuts move, earliest first.
 */
export function cutsAfterRules(org, person, entries, from) {
  const later = entries.filter(
    ({continuesId, standing}) => continuesId && standing === 'counted',
  );
  if (later.length === 0) return [];
  const moved = new Map();
  const current = entry => moved.get(entry) ?? entry;
  for (const part of entries.filter(addsUp).sort(byClockIn)) {
    const next = (!from || part.workDate >= from) && partAfter(part, later);
    const cut =
      next &&
      cutAfresh(current(part), next, policyOn(org, person, part.workDate));
    if (!cut) continue;
    moved.set(part, {...current(part), ...cut.changes});
    moved.set(next, {...next, ...cut.next});
  }
  return [...moved].map(([before, after]) => ({before, after}));
}
