import {overtimeSpan} from '@punchwell/rules/payRules';
import {auditRows} from '../../record/audit.js';
import {redateMissedTime, redateRequests} from '../../record/corrections.js';
import {hoursIn, recomputed} from '../../record/hours.js';
import {entryPayChanges} from '../../record/payChanges.js';
import {saveEntry} from '../../record/saveEntry.js';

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

/** A new time zone may move an entry onto an approved sick day. */
async function flagSickDays(w, userId, changes, actorId) {
  const id = changes
    .filter(({before, after}) => before.workDate !== after.workDate)
    .map(({after}) => after.id);
  if (id.length === 0) return;
  const days = await w.tx.list('sickDays', {userId, status: 'approved'});
  const where = {id, standing: 'counted', workDate: days.map(day => day.date)};
  const options = {actorId, cause: 'sick_day', raise: ['on_sick_day']};
  for (const entry of await w.tx.list('entries', where)) {
    await saveEntry(w, entry, {}, options);
  }
}

/**
 * Gives past entries the figures of a saved plan, with audit rows and changes to pay. Phones fetch
 * them when they hear of the change of rules itself.
 */
export async function restate(w, plan, {actorId, reason}) {
  const {tx} = w;
  const why = {actorId, reason, cause: 'rules'};
  for (const user of plan.people) {
    const changes = await changesFor(tx, plan, user);
    const [figures, audit, payChanges] = [[], [], []];
    for (const {before, after} of changes) {
      const next = {...after, version: before.version + 1};
      const rows = auditRows(w, before, next, why);
      const {id, version} = rows.length > 0 ? next : before;
      figures.push({id, userId: user.id, version, ...hoursIn(after)});
      audit.push(...rows);
      payChanges.push(...entryPayChanges(w, before, after));
    }
    await w.updateEach('entries', figures);
    await tx.append('auditLog', audit);
    await w.insertMany('payChanges', payChanges);
    await redateRequests(w, changes);
    await flagSickDays(w, user.id, changes, actorId);
  }
  await redateMissedTime(w, plan.org);
}
