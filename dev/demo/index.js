import {
  HOUR_MS,
  MINUTE_MS,
  addDays,
  addMs,
  toInstant,
} from '@punchwell/rules/calendar';
import {expectedEnd} from '@punchwell/rules/overrun';
import {policyOn, weekOf, workDateOf} from '@punchwell/rules/payRules';
import {partAfter} from '@punchwell/rules/switches';
import {foundOrg, insertUser} from '../../server/accounts/users.js';
import {findMissedShifts} from '../../server/features/attendance/missedShifts.js';
import {createWrite} from '../../server/write.js';
import {enrolAll} from './enrolment.js';
import {auditOf, entryRows} from './entryRows.js';
import {takeLeave} from './leave.js';
import {emailOf} from './logins.js';
import {runPayroll} from './payroll.js';
import {
  AT_WORK_MIN,
  BOOKKEEPER,
  MANAGER_NAME,
  ORG,
  SITES,
  STAFF,
} from './roster.js';
import {
  createRandom,
  plannedShifts,
  punched,
  roundTime,
  shiftFrom,
} from './rota.js';
import {MISHAPS, tellStories} from './stories.js';
import {SWITCHES, switched} from './switches.js';

const DAYS_BACK = 35;

/** A shift placed around the present, so that the demo is lively at any hour. */
function shiftAroundNow(key, now) {
  if (key === 'employee')
    return shiftFrom(roundTime(addMs(now, HOUR_MS), 30), 7.5);
  const minutes = AT_WORK_MIN[key];
  return minutes && shiftFrom(roundTime(addMs(now, -minutes * MINUTE_MS)), 8.5);
}

/** A person's shifts, from some weeks back to the end of next week. */
function scheduleOf(key, org, now) {
  const week = weekOf(org, workDateOf(org, now));
  const range = {from: addDays(week.from, -DAYS_BACK), to: addDays(week.to, 7)};
  const usual = plannedShifts(STAFF[key].rota, range, org.timeZone);
  if (key === 'newcomer') return usual.filter(({start}) => start > now);

  const present = shiftAroundNow(key, now);
  if (!present) return usual;
  const dateOf = ({start}) => workDateOf(org, start);
  const others = usual.filter(shift => dateOf(shift) !== dateOf(present));
  return [
    ...others.filter(({end}) => end < addMs(present.start, -8 * HOUR_MS)),
    present,
    ...others.filter(({start}) => start > addMs(present.end, 8 * HOUR_MS)),
  ];
}

async function hire(w, key, {sites, jobs, now, random}) {
  const {name, role = 'employee', sites: siteKeys} = STAFF[key];
  const org = await w.org();
  const site = sites[siteKeys[0]];
  const user = await insertUser(w, {
    name,
    role,
    email: emailOf(name),
    ...(key === 'newcomer' && {neverSignedIn: true, invitedAt: now}),
    siteIds: siteKeys.map(each => sites[each].id),
    jobIds: STAFF[key].jobs.map(each => jobs[each].id),
  });
  const [jobId] = user.jobIds;

  const schedule = scheduleOf(key, org, now);
  const thisWeek = weekOf(org, workDateOf(org, now));
  for (const shift of schedule) {
    if (workDateOf(org, shift.end) < addDays(thisWeek.from, -7)) continue;
    await w.insert('shifts', {
      ...shift,
      userId: user.id,
      siteId: site.id,
      jobId,
      note: '',
    });
  }

  const past = schedule
    .filter(({start}) => start <= now)
    .map(shift => punched(shift, now, random))
    .map((shift, i, {length}) => ({
      ...shift,
      jobId,
      ...expectedEnd(shift, schedule, []),
      ...MISHAPS[key]?.[length - i]?.(shift),
    }))
    .flatMap((shift, i, {length}) => {
      const to = SWITCHES[key]?.[length - i];
      if (!to) return [shift];
      const changes = to.job
        ? {jobId: jobs[to.job].id}
        : {site: sites[to.site]};
      return switched(
        shift,
        to.after,
        changes,
        policyOn(org, user, thisWeek.from),
      );
    });
  const entries = entryRows(
    past.filter(shift => !shift.missed),
    {org, user, site, now, random},
  );
  await w.insertMany('entries', entries);
  await w.tx.append('auditLog', entries.flatMap(auditOf));
  const isWhole = entry => !entry.continuesId && !partAfter(entry, entries);
  return {
    user,
    entries: entries.filter(isWhole),
    missed: past.filter(shift => shift.missed),
  };
}

async function hireStaff(w, now) {
  const sites = {};
  for (const [key, site] of Object.entries(SITES)) {
    sites[key] = await w.insert('sites', {...site, retired: false});
  }
  const jobs = {};
  for (const name of Object.values(STAFF).flatMap(person => person.jobs)) {
    jobs[name] ??= await w.insert('jobs', {name, retired: false});
  }
  const staff = {};
  const random = createRandom();
  for (const key of Object.keys(STAFF)) {
    staff[key] = await hire(w, key, {sites, jobs, now, random});
  }
  await insertUser(w, {...BOOKKEEPER, email: emailOf(BOOKKEEPER.name)});
  return staff;
}

/** Fills an empty database with a diner's team and its hours up to now. Says whether it did. */
export async function seedDemo(ctx) {
  if (await ctx.store.get('orgs', {})) return false;
  const now = ctx.clock.now();
  const at = instant => {
    const then = {...ctx, clock: {now: () => instant}};
    return {...then, write: createWrite(then)};
  };

  const opening = at(toInstant(addDays(now, -DAYS_BACK - 9)));
  const {org, manager} = await foundOrg(opening, ORG, {
    name: MANAGER_NAME,
    email: emailOf(MANAGER_NAME),
  });
  const staff = await opening.write(org.id, w => hireStaff(w, now));
  const {newcomer, ...regulars} = staff;
  await enrolAll(
    opening,
    Object.values(regulars).map(({user}) => user),
  );
  await takeLeave({at, now, org, manager, staff});
  await tellStories({at, now, org, manager, staff});
  await runPayroll({at, now, org, manager, staff});
  await findMissedShifts(ctx);
  // The stories' answers are old news.
  await ctx.store.remove('notices', {orgId: org.id});
  return true;
}
