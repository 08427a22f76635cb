import {nextWeekStart, pickRules, weekOf} from '@punchwell/rules/payRules';
import {Refusal} from '@punchwell/rules/refusal';
import {changeHourly, changeRules} from '@punchwell/rules/ruleChanges';
import {findVisible} from '../../access/scope.js';
import {requireReason} from '../../record/audit.js';
import {redateMissedTime} from '../../record/corrections.js';
import {startOfChange} from '../../record/hourly.js';
import {recomputed} from '../../record/hours.js';
import {entriesFrom} from '../../record/restate.js';
import {
  finishRestating,
  snapshotRestated,
  startRestating,
  writeRestated,
} from '../../record/restatements.js';

/** When a change starts: next week, or the earlier week that holds `fromWeek`. */
async function timing(db, {org, now, whose, fromWeek}) {
  const nextWeek = nextWeekStart(org, now);
  const start = fromWeek ? weekOf(org, fromWeek).from : nextWeek;
  if (start > nextWeek) throw new Refusal('week_too_late', {field: 'fromWeek'});
  return {
    from: await startOfChange(db, whose, start),
    isBackdated: start < nextWeek,
  };
}

// Each of these gives a function that plans a change, which can then be previewed or made.
// A plan has the `org` and `people` as the change would leave them, and the first date that it
// reaches, `from`, or null for all of them.

export const orgChange =
  ({name, fromWeek, ...values}) =>
  async (db, org, now) => {
    const whose = {orgId: org.id};
    const when = await timing(db, {org, now, whose, fromWeek});
    const fields = {
      name: name ?? org.name,
      ...changeRules(org, pickRules(values), when.from),
    };
    return {
      ...when,
      org: {...org, ...fields},
      people: when.isBackdated ? await db.list('users', whose) : [],
      save: w => w.update('orgs', org.id, fields),
    };
  };

export const personChange =
  (manager, userId, {hourly, fromWeek}) =>
  async (db, org, now) => {
    const user = await findVisible(db, manager, 'users', userId);
    const when = await timing(db, {org, now, whose: {userId}, fromWeek});
    const fields = changeHourly(user, hourly, when.from);
    return {
      ...when,
      org,
      people: when.isBackdated ? [{...user, ...fields}] : [],
      save: w => w.update('users', userId, fields),
    };
  };

/** For each person whose figures a plan would move, the entries touched and the net minutes. */
async function effectsOf(db, {org, people, from}) {
  const effects = [];
  for (const user of people) {
    const entries = await entriesFrom(db, org, user.id, from);
    const changes = recomputed(org, user, entries);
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

export const previewChange = (ctx, manager, change) =>
  ctx.queues.reports(manager.id, () =>
    snapshotRestated(ctx, manager.orgId, async (db, org) => {
      const plan = await change(db, org, ctx.clock.now());
      return {from: plan.from, people: await effectsOf(db, plan)};
    }),
  );

/** Saves a change, and answers once past entries have the figures that it gives them. */
export async function makeChange(ctx, {id: actorId, orgId}, change, reason) {
  const saved = await writeRestated(ctx, orgId, async w => {
    const {org, people, from, isBackdated, save} = await change(
      w.tx,
      await w.org(),
      w.now,
    );
    if (isBackdated) requireReason(reason);
    const row = await save(w);
    await redateMissedTime(w, org);
    await startRestating(w, people, {from, actorId, reason});
    return row;
  });
  await finishRestating(ctx, orgId);
  return saved;
}
