// A Switch ends one entry and begins the next, so a shift may be several entries: its parts. Each
// later part names the one before in `continuesId`, and has the shift's start as `firstClockIn`
// for as long as no edit has parted them.

/** When the shift that an entry is part of began. */
export const shiftStart = ({firstClockIn, clockIn}) => firstClockIn ?? clockIn;

/** The entry that a Switch began when it ended this one, or null. */
export const partAfter = ({id, clockOut}, entries) =>
  (clockOut &&
    entries.find(
      each => each.continuesId === id && each.standing !== 'void',
    )) ||
  null;

/** The entry that this one carries on, or null. */
export const partBefore = ({firstClockIn, continuesId}, entries) =>
  (firstClockIn && entries.find(({id}) => id === continuesId)) || null;

/** The parts of an entry's shift, from the first up to the entry itself. */
export function partsUpTo(entry, entries) {
  const before = partBefore(entry, entries);
  return before ? [...partsUpTo(before, entries), entry] : [entry];
}

/** The parts of an entry's shift, from the entry itself on. */
export function partsFrom(entry, entries) {
  const next = partAfter(entry, entries);
  return next ? [entry, ...partsFrom(next, entries)] : [entry];
}

/** The part that a shift had reached by `at`, from this one on. With no `at`, its last. */
export const partAt = (entry, entries, at) =>
  partsFrom(entry, entries).findLast(({clockIn}) => !at || clockIn <= at) ??
  entry;

const canEndAt = ({standing, clockIn, clockOut, breaks}, at) =>
  standing === 'counted' &&
  clockIn <= at &&
  at <= (clockOut ?? at) &&
  !breaks.some(({start, end}) => start < at && (!end || at < end));

/**
 * Lengthening one part into the next, or into the one before, moves the Switch between them.
 * Answers with those `neighbours`, each as `{entry, changes}`, and the `breaks` that they hand over.
 */
export function movedSwitches(before, after, entries) {
  const moved = {neighbours: [], breaks: []};
  function shorten(entry, field, at, isKept) {
    if (after.standing !== 'counted' || !canEndAt(entry, at)) return;
    const changes = {[field]: at, breaks: entry.breaks.filter(isKept)};
    moved.neighbours.push({entry, changes});
    moved.breaks.push(...entry.breaks.filter(rest => !isKept(rest)));
  }

  const {clockIn, clockOut} = after;
  const covers = at => clockIn <= at && at <= (clockOut ?? at);
  const last = partBefore(before, entries);
  if (last && covers(last.clockOut) && clockIn < last.clockOut) {
    shorten(last, 'clockOut', clockIn, ({start}) => start < clockIn);
  }
  const next = partAfter(before, entries);
  if (next && covers(next.clockIn) && clockOut > next.clockIn) {
    shorten(next, 'clockIn', clockOut, ({start}) => start >= clockOut);
  }
  return moved;
}
