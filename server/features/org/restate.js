import {overtimeSpan} from '@punchwell/rules/payRules';
import {auditRows, insertAll} from '../../record/audit.js';
import {hoursIn, recomputed} from '../../record/hours.js';
import {entryPayChanges} from '../../record/payChanges.js';

// A plan is `{org, people, from}`: the organisation and people as a change of rules would
// leave them, and the first date that it reaches, or null for all of them.

async function changesFor(db, {org, from}, user) {
  const entries = await db.list('entries', {
    userId: user.id,
    ...(from && {workDate: {gte: overtimeSpan(org, from).from}}),
  });
  return recomputed(org, user, entries);
}

/** For each person whose figures a plan would move, the entries touched and the net minutes. */
export async function effectsOf(db, plan) {
  const effects = [];
  for (const user of plan.people) {
    const changes = await changesFor(db, plan, user);
    if (changes.length === 0) continue;
    const net = field =>
      changes.reduce(
        (sum, {before, after}) => sum + after[field] - before[field],
        0,
      );
    effects.push({
      userId: user.id,
      entries: changes.length,
      workedMin: net('workedMin'),
      overtimeMin: net('overtimeMin'),
    });
  }
  return effects;
}

/** Gives past entries the figures of a plan, with audit rows and changes to pay. */
export async function restate(w, plan, {actorId, reason}) {
  const why = {actorId, reason, cause: 'rules'};
  for (const user of plan.people) {
    const audit = [];
    const ledger = [];
    for (const {before, after} of await changesFor(w.tx, plan, user)) {
      const version = before.version + 1;
      const rows = auditRows(w, before, {...after, version}, why);
      const saved = await w.update('entries', before.id, {
        ...hoursIn(after),
        ...(rows.length > 0 && {version}),
      });
      audit.push(...rows);
      ledger.push(...entryPayChanges(w, before, saved));
    }
    await insertAll(w.tx, 'auditLog', audit);
    await insertAll(w.tx, 'payChanges', ledger);
  }
}
