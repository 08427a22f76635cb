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
