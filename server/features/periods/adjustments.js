import {PAY_CODES, sumHours} from '@punchwell/rules/payCodes';
import {addUp, isAdjustment} from '@punchwell/rules/periodPay';
import {groupBy} from '@punchwell/rules/totals';
import {IN_FORCE, latestClosing} from '../../record/closings.js';
import {readPayLines} from '../../record/recordLines.js';

const isLeave = ({code}) => Boolean(PAY_CODES[code].leave);

/** The `{cause, auditId}` of the last of an entry's recent changes. */
function lastChangeIn(audit) {
  const {id: auditId, version, cause} = audit.at(-1);
  const isVoided = audit.some(
    row => row.version === version && row.newValue === 'void',
  );
  if (isVoided) return {cause: 'voided', auditId};
  if (cause === 'switch') return {cause: 'knock_on', auditId};
  return {cause: version === 1 && cause === 'edit' ? 'added' : cause, auditId};
}

/** Makes a test of whether one of the rows `ids` is gone, or unchanged since a restore put the last closing back. */
async function restoreTest(db, {orgId, readRevision, revision}, ids) {
  const {sourceIds} = await readPayLines(db, orgId, () => ({
    id: ids,
    ...(readRevision === null && {revision: {gt: revision}}),
  }));
  const savedSince = new Set(sourceIds);
  return sourceId => !savedSince.has(sourceId);
}

/** An open period's lines, with the `cause` and `auditId` of each adjustment. */
export async function withCauses(db, org, period, lines) {
  const adjusting = lines.filter(line => isAdjustment(period, line));
  if (adjusting.length === 0) return lines;
  const last = await latestClosing(db, org.id, IN_FORCE);
  const sourceIds = [...new Set(adjusting.map(line => line.sourceId))];
  const audit = await db.list(
    'auditLog',
    {
      entryId: sourceIds,
      field: {not: 'flags'},
      at: {gte: last.readAt},
    },
    {
      columns: ['id', 'entryId', 'version', 'cause', 'newValue'],
      orderBy: ['version', 'field'],
    },
  );
  const changes = groupBy(audit, row => row.entryId);
  const isAsRestored = await restoreTest(db, last, sourceIds);

  function causeOf(line) {
    if (changes.has(line.sourceId))
      return lastChangeIn(changes.get(line.sourceId));
    if (isAsRestored(line.sourceId)) return {cause: 'restore'};
    // With no change of its own, an entry's overtime has followed another in its week.
    return {cause: isLeave(line) ? 'leave' : 'knock_on'};
  }
  return lines.map(line =>
    isAdjustment(period, line) ? {...line, ...causeOf(line)} : line,
  );
}

/** A period's adjustments, by person and date: `{userId, date, hours, lines, causes}`. */
export async function adjustmentsIn(db, period, lines) {
  const adjusting = lines.filter(line => isAdjustment(period, line));
  const audit = await db.list(
    'auditLog',
    {id: adjusting.flatMap(({auditId}) => auditId ?? [])},
    {columns: ['id', 'at', 'actorName', 'reason']},
  );
  const auditById = new Map(audit.map(row => [row.id, row]));

  function causeOf(line) {
    const {
      at = null,
      actorName = null,
      reason = null,
    } = auditById.get(line.auditId) ?? {};
    return {
      cause: line.cause,
      entryId: isLeave(line) ? null : line.sourceId,
      leaveId: isLeave(line) ? line.sourceId : null,
      at,
      actorName,
      reason,
    };
  }

  const days = groupBy(adjusting, ({userId, date}) => userId + date);
  return [...days.keys()]
    .sort()
    .map(key => {
      const day = days.get(key);
      const sources = groupBy(day, line => line.sourceId);
      return {
        userId: day[0].userId,
        date: day[0].date,
        hours: sumHours(day),
        lines: addUp(day, ['code', 'jobId']),
        causes: [...sources.keys()]
          .sort()
          .map(id => causeOf(sources.get(id)[0])),
      };
    })
    .filter(adjustment => adjustment.lines.length > 0);
}
