import {randomUUID} from 'node:crypto';
import {addDays, daysBetween, localDate} from '@punchwell/rules/calendar';

// Remembered exports go, and the changes that they listed as unpaid are kept for the opening
// balance. The functions below are version 1.0's, which decided what those are.

function workDateOf(org, instant) {
  let since = '';
  for (const {timeZone, until} of [...org.pastRules, org]) {
    const date = localDate(instant, timeZone);
    if (!until || date <= until) return date < since ? since : date;
    since = addDays(until, 1);
  }
}

const hasPerson = (made, {userId}) => !made.userId || made.userId === userId;

const covers = (made, change) =>
  hasPerson(made, change) &&
  made.from <= change.workDate &&
  change.workDate <= made.to;

const holds = (made, change) =>
  change.revision <= made.revision && covers(made, change);

function replaces(later, made) {
  const isRedo = later.from === made.from && later.to === made.to;
  const contains = later.from <= made.from && made.to <= later.to;
  const finishesIt = contains && made.date < made.to && later.couldBePayroll;
  return hasPerson(later, made) && (isRedo || finishesIt);
}

function isUnpaid(change, inForce) {
  const isPaidLater = made =>
    change.workDate >= made.date &&
    made.date < made.to &&
    inForce.some(
      later =>
        later.couldBePayroll && holds(later, change) && hasPerson(later, made),
    );
  return inForce.some(
    made => covers(made, change) && !holds(made, change) && !isPaidLater(made),
  );
}

async function exportsInForce(db, org) {
  const rows = await db('exports')
    .where({orgId: org.id})
    .orderBy(['revision', 'createdAt', 'id']);
  return rows
    .map(made => ({
      ...made,
      date: workDateOf(org, made.createdAt),
      couldBePayroll: daysBetween(made.from, made.to) < 35,
    }))
    .filter(
      (made, i, all) => !all.some((later, j) => j > i && replaces(later, made)),
    );
}

const KEEP = `
  insert into "unpaidChanges"
    ("orgId", "userId", "entryId", "siteId", "workDate", hours, "sickDays", revision, at)
  select "orgId", "userId", "entryId", (select "siteId" from entries where id = "entryId"), "workDate",
    (select coalesce(jsonb_agg(jsonb_build_object('code', code, 'minutes', minutes)), '[]')
      from (values ('regular', "workedMin" - "overtimeMin"), ('overtime', "overtimeMin"))
        as lines (code, minutes)
      where minutes <> 0),
    "sickDays", revision, at
  from "payChanges" where id = any(?)`;

const PAID = `
  insert into "payLines" ("closingId", "userId", "sourceId", date, code, "siteId", minutes)
  select :id, "userId", id, "workDate", code, "siteId", sum(sign * minutes)
  from (
    select "userId", id, "workDate", "siteId", hours, 1 as sign from entries where "orgId" = :orgId
    union all
    select "userId", "entryId", "workDate", "siteId", hours, -1 from "unpaidChanges" where "orgId" = :orgId
  ) as rows, jsonb_to_recordset(hours) as lines (code text, minutes integer)
  where "workDate" <= :to
  group by "userId", id, "workDate", code, "siteId"
  having sum(sign * minutes) <> 0`;

/** Begins the opening balance with the days that had been exported, so that an edit to them stays owed. */
async function beginBalance(db, org, inForce) {
  const [last] = inForce
    .filter(made => !made.userId && made.couldBePayroll)
    .map(made => ({...made, to: [made.to, addDays(made.date, -1)].sort()[0]}))
    .sort((a, b) => daysBetween(a.to, b.to));
  if (!last) return;
  const {to, createdAt, createdBy} = last;
  const part = {id: randomUUID(), orgId: org.id, to};
  await db('closings').insert({
    ...part,
    readRevision: org.lastRevision,
    readAt: createdAt,
    draftedAt: createdAt,
    closedBy: createdBy,
    revision: org.lastRevision,
  });
  await db.raw(PAID, part);
  await db('closings').where({id: part.id}).update({closedAt: createdAt});
}

export async function up(db) {
  for (const org of await db('orgs').whereIn(
    'id',
    db('exports').select('orgId'),
  )) {
    const inForce = await exportsInForce(db, org);
    const changes = await db('payChanges')
      .where({orgId: org.id, settledAt: null})
      .select('id', 'userId', 'workDate', 'revision');
    const unpaid = changes.filter(change => isUnpaid(change, inForce));
    await db.raw(KEEP, [unpaid.map(({id}) => id)]);
    await beginBalance(db, org, inForce);
  }
  await db.raw('drop table exports, "payChanges"');
}
