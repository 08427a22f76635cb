// A sync runs in rounds. The first sends what a phone should hold, and each later one what has
// changed since. A cursor describes a round:
//
//   userId, view   whose it is, and a digest of what they could see
//   drafts         whether they asked for the drafts that they may see
//   userRevision   the revision of their own row that this was worked out from
//   upTo, stamp    the last revision that the round covers, and that revision's stamp
//   since          in a later round, the revision that the one before it ended at
//   from, today    in the first round, its earliest date and the day on which it began
//   next           while pages are left, the step to go on with and the last row that it sent
//
// It is sealed, so that its values can go into queries unchecked.

export const writeCursor = ({cipher}, round) => cipher.seal(round);

/** The round that a cursor describes, or null unless it was made for this person. */
export function readCursor({cipher}, user, cursor) {
  const round = cipher.unseal(cursor);
  return round?.view && round.userId === user.id ? round : null;
}
