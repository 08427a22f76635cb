import {
  proposalFor,
  proposedTimes,
  proposesNothing,
} from '@punchwell/rules/corrections';

/** The columns of a correction or sick day that nobody has decided yet. */
export const undecided = w => ({
  status: 'pending',
  decidedBy: null,
  decidedAt: null,
  reason: null,
  createdAt: w.now,
});

/** The entry's one pending request, or null. */
export const pendingCorrection = async (tx, entryId) =>
  (await tx.get('corrections', {entryId, status: 'pending'})) ?? null;

/** Stores a new pending request. */
export const insertCorrection = (w, fields) =>
  w.insert('corrections', {
    entryId: null,
    siteId: null,
    clientId: null,
    proposedIn: null,
    proposedOut: null,
    proposedBreaks: null,
    ...undecided(w),
    ...fields,
  });

/**
 * Makes the entry's one pending request, or merges `times` (any of `clockIn`, `clockOut` and
 * `breaks`) into it. Keeps only what differs from the entry, and never refuses. Answers with
 * the request, or null if there is nothing to ask.
 */
export async function proposeCorrection(w, entry, times, options = {}) {
  const {note = '', clientId = null, source = 'punches'} = options;
  const pending = await pendingCorrection(w.tx, entry.id);
  const wanted = {...proposedTimes(entry, pending), ...times};
  const proposal = proposalFor(entry, wanted);
  if (proposesNothing(proposal)) return pending;
  if (pending) return w.update('corrections', pending.id, proposal);
  return insertCorrection(w, {
    kind: 'change',
    source,
    userId: entry.userId,
    entryId: entry.id,
    workDate: entry.workDate,
    clientId,
    note,
    ...proposal,
  });
}
