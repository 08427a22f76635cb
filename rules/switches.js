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
