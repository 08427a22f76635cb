import {firstOpenDay, openPeriods} from '@punchwell/rules/payPeriods';
import {workDateOf} from '@punchwell/rules/payRules';
import {LINE_FIELDS, addUp, negated} from '@punchwell/rules/periodPay';
import {Refusal} from '@punchwell/rules/refusal';
import {IN_FORCE, latestClosing} from './closings.js';
import {within} from './entries.js';
import {ofPresentPeople, paidToLost} from './lostPeople.js';
import {readPayLines} from './recordLines.js';

// A period is `{from, to, status, closing}`. Read its lines inside `snapshotRestated`.

/** What tells one stored line from another. */
export const SOURCE_LINE_FIELDS = [...LINE_FIELDS, 'sourceId'];

const STORED = {
  columns: [...SOURCE_LINE_FIELDS, 'minutes', 'cause', 'auditId'],
};

const closedBy = closing => ({
  from: closing.from,
  to: closing.to,
  status: 'closed',
  closing,
});

const stillOpen = (org, now) =>
  openPeriods(org, workDateOf(org, now)).map(period => ({
    ...period,
    status: 'open',
    closing: null,
  }));

/** Every period so far, oldest first. */
export async function listPeriods(db, org, now) {
  const where = {orgId: org.id, from: {not: null}, ...IN_FORCE};
  const closings = await db.list('closings', where, {orderBy: ['from']});
  return [...closings.map(closedBy), ...stillOpen(org, now)];
}

/** The period that starts on `from`. */
export async function findPeriod(db, org, from, now) {
  const open = stillOpen(org, now).find(period => period.from === from);
  if (open) return open;
  const closing = await db.get('closings', {orgId: org.id, from, ...IN_FORCE});
  if (!closing) throw new Refusal('not_found');
  return closedBy(closing);
}

/** What has been paid for some entries and days of leave or, with null, for all. */
async function paidFor(db, orgId, sourceIds) {
  const closings = await db.list(
    'closings',
    {orgId, ...IN_FORCE},
    {columns: ['id']},
  );
  const closingId = closings.map(({id}) => id);
  if (!sourceIds) return db.list('payLines', {closingId}, STORED);
  const counts = new Set(closingId);
  return (await db.payLinesOf(sourceIds)).filter(line =>
    counts.has(line.closingId),
  );
}

/**
 * The record up to the first open period's last day, less all that has been paid. The last closing
 * left nothing owed for earlier dates as of its `readRevision`, so of those it reads only what has
 * been saved since. A closing that was put back after a restore has no such revision. What lost
 * people were paid is always read, since their heirs may have come after the last closing.
 */
async function stillOwed(db, {id: orgId}, period) {
  const last = await latestClosing(db, orgId, IN_FORCE);
  const since = last?.readRevision ?? null;
  const inherited = (await paidToLost(db, orgId, {heirId: {not: null}})).map(
    ({sourceId}) => sourceId,
  );
  const changed = [
    {revision: {gt: since}},
    ...(inherited.length > 0 ? [{id: inherited}] : []),
  ];
  const {lines, sourceIds} = await readPayLines(db, orgId, date =>
    since === null ? {} : [{[date]: within(period)}, ...changed],
  );
  const stored = await paidFor(
    db,
    orgId,
    since === null ? null : [...new Set([...sourceIds, ...inherited])],
  );
  const paid = await ofPresentPeople(db, orgId, stored);
  // Days between the last closing and this period have yet to join the opening balance.
  const isPaidOtherwise = date => last?.to < date && date < period.from;
  const due = lines.filter(
    ({date}) => date <= period.to && !isPaidOtherwise(date),
  );
  return addUp([...due, ...negated(paid)], SOURCE_LINE_FIELDS);
}

/** What a period pays for each entry and day of leave. */
export async function sourceLines(db, org, period) {
  if (period.closing) {
    const where = {closingId: period.closing.id};
    return ofPresentPeople(
      db,
      org.id,
      await db.list('payLines', where, STORED),
    );
  }
  if (period.from === firstOpenDay(org)) return stillOwed(db, org, period);
  const ownDates = date => ({[date]: within(period)});
  return (await readPayLines(db, org.id, ownDates)).lines;
}

/** What a period pays: `{userId, date, code, jobId, siteId, minutes}`, in that order. */
export const periodLines = async (db, org, period) =>
  addUp(await sourceLines(db, org, period), LINE_FIELDS);
