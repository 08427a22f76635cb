import {randomUUID} from 'node:crypto';
import {auditChanges} from '@punchwell/rules/audit';
import {Refusal} from '@punchwell/rules/refusal';

export function requireReason(reason) {
  if (!reason) throw new Refusal('reason_required', {field: 'reason'});
}

/** The audit rows that take an entry from `before` to `after`, one per field that differs. */
export const auditRows = (w, before, after, {actorId, cause, reason = null}) =>
  auditChanges(before, after, cause).map(change => ({
    id: randomUUID(),
    orgId: w.orgId,
    entryId: after.id,
    userId: after.userId,
    actorId,
    cause,
    version: after.version,
    ...change,
    reason,
    at: w.now,
  }));

// PostgreSQL takes 65,535 values in one statement.
const ROWS_PER_INSERT = 1000;

/** Inserts any number of rows, none included. */
export async function insertAll(tx, table, rows) {
  for (let i = 0; i < rows.length; i += ROWS_PER_INSERT) {
    await tx.insert(table, rows.slice(i, i + ROWS_PER_INSERT));
  }
}
