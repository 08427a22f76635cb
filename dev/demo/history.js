import {addDays} from '@punchwell/rules/calendar';
import {weekAfter, weekOf, workDateOf} from '@punchwell/rules/payRules';
import {foundOrg, insertUser} from '../../server/accounts/users.js';
import {query} from '../server/database.js';
import {auditOf, entryRows} from './entryRows.js';
import {MANAGER_NAME, ORG, SITES, STAFF} from './roster.js';
import {createRandom, plannedShifts, punched} from './rota.js';

const AUDITED_DAYS = 14;
const AUDITED_PEOPLE = 10;
const NAMES = Object.values(STAFF).map(({name}) => name.split(' '));

function nameOf(i) {
  const pick = power =>
    NAMES[Math.floor(i / NAMES.length ** power) % NAMES.length];
  return `${pick(0)[0]} ${pick(2)[0][0]}. ${pick(1)[1]}`;
}

const rotaOf = i => ({
  weekdays: [0, 1, 2, 3, 4].map(day => (day + i) % 7),
  start: ['06:00', '09:00', '13:00'][i % 3],
  hours: [8.5, 7, 8.5, 10, 6 + (i % 4)],
});

async function hireCrew(w, size, emailOf) {
  const site = await w.insert('sites', {...SITES.loop, retired: false});
  const users = [];
  for (let i = 0; i < size; i += 1) {
    const fields = {name: nameOf(i), email: emailOf(i), siteIds: [site.id]};
    users.push(await insertUser(w, fields));
  }
  return {site, users};
}

/**
 * Adds an organisation whose `people` each worked five scheduled shifts a week for the last `days`,
 * are scheduled until the end of next week, and are all clocked out. Only the first few people's
 * audit rows go all the way back. Needs PostgreSQL, which it fills in bulk.
 * Gives `{org, manager, site, users}`.
 */
export async function seedHistory(ctx, {people, days}) {
  const number = (await ctx.store.count('orgs', {})) + 1;
  const emailOf = who => `crew${number}.${who}@example.com`;
  const {org, manager} = await foundOrg(ctx, ORG, {
    name: MANAGER_NAME,
    email: emailOf('manager'),
  });
  const {site, users} = await ctx.write(org.id, w =>
    hireCrew(w, people, emailOf),
  );

  const now = ctx.clock.now();
  const today = workDateOf(org, now);
  const isOver = ({end}) => workDateOf(org, end) < today;
  const veterans = users.slice(0, AUDITED_PEOPLE).map(({id}) => id);
  const auditedFrom = addDays(today, -AUDITED_DAYS);
  const isAudited = ({userId, workDate}) =>
    workDate >= auditedFrom || veterans.includes(userId);
  const random = createRandom();

  async function addWeek(week) {
    const shifts = [];
    const entries = [];
    for (const [i, user] of users.entries()) {
      const planned = plannedShifts(rotaOf(i), week, org.timeZone);
      const whose = {userId: user.id, siteId: site.id};
      for (const times of planned) {
        const attendance = isOver(times) ? 'worked' : null;
        shifts.push({...whose, ...times, note: '', attendance});
      }
      const worked = planned
        .filter(isOver)
        .map(shift => punched(shift, now, random));
      entries.push(...entryRows(worked, {org, user, site, now, random}));
    }
    await ctx.write(org.id, async w => {
      await w.insertMany('shifts', shifts);
      await w.insertMany('entries', entries);
      await w.tx.append('auditLog', entries.filter(isAudited).flatMap(auditOf));
    });
  }

  let week = weekOf(org, addDays(today, -days));
  for (; week.from <= addDays(today, 7); week = weekAfter(org, week)) {
    await addWeek(week);
  }
  await query(
    ctx.settings.DATABASE_URL,
    'vacuum analyze entries, shifts, "auditLog", users, "userSites"',
  );
  return {org, manager, site, users};
}
