import {nextWeekStart, pickRules, weekOf} from '@punchwell/rules/payRules';
import {Refusal} from '@punchwell/rules/refusal';
import {changeHourly, changeRules} from '@punchwell/rules/ruleChanges';
import {findVisible} from '../../access/scope.js';
import {requireReason} from '../../record/audit.js';
import {startOfChange} from '../../record/hourly.js';
import {effectsOf, restate} from './restate.js';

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

export const previewChange = ({store, clock}, manager, change) =>
  store.snapshot(async db => {
    const org = await db.get('orgs', {id: manager.orgId});
    const plan = await change(db, org, clock.now());
    return {from: plan.from, people: await effectsOf(db, plan)};
  });

export const makeChange = (ctx, manager, change, reason) =>
  ctx.write(manager.orgId, async w => {
    const plan = await change(w.tx, await w.org(), w.now);
    if (plan.isBackdated) requireReason(reason);
    const saved = await plan.save(w);
    await restate(w, plan, {actorId: manager.id, reason});
    return saved;
  });
