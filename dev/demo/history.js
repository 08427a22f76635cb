import {randomUUID} from 'node:crypto';
import {addDays} from '@punchwell/rules/calendar';
import {weekAfter, weekOf, workDateOf} from '@punchwell/rules/payRules';
import {foundOrg, insertUsers} from '../../server/accounts/users.js';
import {query} from '../server/database.js';
import {auditOf, entryRows} from './entryRows.js';
import {MANAGER_NAME, ORG, SITES, STAFF} from './roster.js';
import {createRandom, plannedShifts, punched} from './rota.js';

const AUDITED_DAYS = 14;
const AUDITED_PEOPLE = 10;
const PEOPLE_PER_BATCH = 250;
// While PostgreSQL stores some batches, the next is worked out.
const BATCHES_AT_ONCE = 3;
const NAMES = Object.values(STAFF).map(({name}) => name.split(' '));

function nameOf(i) {
  const pick = power =>
    NAMES[Math.floor(i / NAMES.length ** power) % NAMES.length];
  return `${pick(0)[0]} ${pick(2)[0][0]}. ${pick(1)[1]}`;
}

const ROTAS = 7 * 3 * 4;

const rotaOf = i => ({
  weekdays: [0, 1, 2, 3, 4].map(day => (day + i) % 7),
  start: ['06:00', '09:00', '13:00'][i % 3],
  hours: [8.5, 7, 8.5, 10, 6 + (i % 4)],
});

async function hireCrew(w, size, emailOf) {
  const site = await w.insert('sites', {...SITES.loop, retired: false});
  const crew = Array.from({length: size}, (_, i) => ({
    id: randomUUID(),
    name: nameOf(i),
    email: emailOf(i),
    siteIds: [site.id],
  }));
  await insertUsers(w, crew);
  const saved = await w.tx.list('users', {orgId: w.orgId});
  const byId = new Map(saved.map(user => [user.id, user]));
  return {site, users: crew.map(({id}) => byId.get(id))};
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

  function rowsOf({rotas, first, revision}) {
    const [shifts, entries] = [[], []];
    users.slice(first, first + PEOPLE_PER_BATCH).forEach((user, i) => {
      const planned = rotas[(first + i) % ROTAS];
      for (const {start, end, attendance} of planned) {
        shifts.push({
          id: randomUUID(),
          orgId: org.id,
          userId: user.id,
          siteId: site.id,
          start,
          end,
          note: '',
          attendance,
          revision,
        });
      }
      const worked = planned
        .filter(({attendance}) => attendance)
        .map(shift => Object.assign(punched(shift, now, random), {revision}));
      entries.push(...entryRows(worked, {org, user, site, now, random}));
    });
    const auditLog = entries.filter(isAudited).flatMap(auditOf);
    return {shifts, entries, auditLog};
  }

  const batches = [];
  let week = weekOf(org, addDays(today, -days));
  for (; week.from <= addDays(today, 7); week = weekAfter(org, week)) {
    const rotas = Array.from({length: ROTAS}, (_, i) =>
      plannedShifts(rotaOf(i), week, org.timeZone).map(times => ({
        ...times,
        attendance: isOver(times) ? 'worked' : null,
      })),
    );
    // Nobody syncs yet, so the rows may follow their revision.
    const {lastRevision: revision} = await ctx.write(org.id, w => w.org());
    for (let first = 0; first < people; first += PEOPLE_PER_BATCH) {
      batches.push({rotas, first, revision});
    }
  }
  async function storeBatches() {
    while (batches.length > 0) {
      for (const [table, rows] of Object.entries(rowsOf(batches.shift()))) {
        await ctx.store.append(table, rows);
      }
    }
  }
  await Promise.all(Array.from({length: BATCHES_AT_ONCE}, storeBatches));
  await query(
    ctx.settings.DATABASE_URL,
    'vacuum analyze entries, shifts, "auditLog", users, "userSites"',
  );
  return {org, manager, site, users};
}
