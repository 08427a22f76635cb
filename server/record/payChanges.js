import {randomUUID} from 'node:crypto';

// `payChanges` is a ledger of every difference that a write makes to what a person is owed for
// a date. Its rows above an export's revision are exactly what that export lacks.

/** A ledger row for a difference made by writing `record`, an entry or a sick day. */
export const payChange = (w, record, difference) => ({
  id: randomUUID(),
  userId: record.userId,
  entryId: null,
  workedMin: 0,
  overtimeMin: 0,
  sickDays: 0,
  ...difference,
  at: w.now,
  settledAt: null,
  settledBy: null,
});

const NO_HOURS = {workedMin: 0, overtimeMin: 0};

/** The ledger rows for an entry going from `before` to `after`: two if it changed date. */
export function entryPayChanges(w, before, after) {
  const on = (workDate, entry) =>
    entry.workDate === workDate ? entry : NO_HOURS;
  return [...new Set([before.workDate, after.workDate])]
    .map(workDate => {
      const [was, is] = [on(workDate, before), on(workDate, after)];
      return payChange(w, after, {
        entryId: after.id,
        workDate,
        workedMin: is.workedMin - was.workedMin,
        overtimeMin: is.overtimeMin - was.overtimeMin,
      });
    })
    .filter(row => row.workedMin !== 0 || row.overtimeMin !== 0);
}
