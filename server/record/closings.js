import {randomUUID} from 'node:crypto';
import {HOUR_MS, addDays, addMs} from '@punchwell/rules/calendar';
import {addUp} from '@punchwell/rules/periodPay';
import {groupByPerson} from '@punchwell/rules/totals';
import {inSlices} from '../slices.js';
import {inTable} from '../store/where.js';

// A closing holds the lines that one period paid or, with no `from`, a part of the opening balance.
// Storing them takes too long to keep punches waiting, so they are stored under a draft, which
// counts for nothing until one write closes it.

/** The `where` for closings that aren't drafts. */
export const NOT_DRAFT = {closedAt: {not: null}};

/** The `where` for closings whose lines count as paid. */
export const IN_FORCE = {...NOT_DRAFT, reopenedAt: null};

/** The `where` for the lines that an organisation has paid. */
export const paidBy = orgId => ({
  closingId: inTable('closings', 'id', {orgId, ...IN_FORCE}),
});

/** Where in `FILES_DIR` closings are kept from a restore. */
export const CLOSINGS_FOLDER = 'closings';

const ABANDONED_AFTER_MS = HOUR_MS;

/** Of an organisation's closings that meet `where`, the one made or reopened last, or null. */
export const latestClosing = (db, orgId, where = NOT_DRAFT) =>
  db.get('closings', {orgId, ...where}, {orderBy: ['-revision']});

/**
 * Stores a closing with the lines of `batches`, whole or not at all, and calls `finish(w, closing)`
 * in the write that makes it count, which may be one that `isLong`. `after` is the `latestClosing` that its lines were worked out
 * from. If that has since been followed or reopened, nothing is stored, and the answer is null.
 */
export async function storeClosing(
  ctx,
  {fields, batches, after, finish, isLong},
) {
  const {store, clock, log} = ctx;
  const {id = randomUUID(), orgId} = fields;
  const draft = {id, closedAt: null};
  await store.insert('closings', {...fields, ...draft, draftedAt: clock.now()});
  try {
    for await (const lines of batches) {
      for await (const some of inSlices(lines)) {
        await store.append(
          'payLines',
          some.map(line => ({closingId: id, ...line})),
        );
      }
    }
    return await ctx.write(
      orgId,
      async w => {
        const latest = await latestClosing(w.tx, orgId);
        if (latest?.revision !== after?.revision) return null;
        const closedAt = fields.closedAt ?? w.now;
        const [closing] = await w.updateWhere('closings', draft, {closedAt});
        return closing ? finish(w, closing) : null;
      },
      {isLong},
    );
  } finally {
    await store
      .remove('closings', draft)
      .catch(err => log.warn({err}, 'A draft closing is left for later'));
  }
}

/** Removes the drafts of servers that stopped midway. */
export const removeAbandonedDrafts = ({store, clock}) =>
  store.remove('closings', {
    closedAt: null,
    draftedAt: {lt: addMs(clock.now(), -ABANDONED_AFTER_MS)},
  });

/** Gives each person on some lines their share of a closing. */
export async function givePayslips(
  w,
  {id: closingId, from, to, closedAt},
  lines,
) {
  const payslips = [...groupByPerson(lines)]
    .map(([userId, own]) => ({
      userId,
      closingId,
      from,
      to,
      closedAt,
      lines: addUp(own, ['date', 'code', 'jobId']),
    }))
    .filter(payslip => payslip.lines.length > 0);
  await w.insertMany('payslips', payslips);
}

/** Notes on the organisation that a period is closed, and gives each person their payslip. */
export async function markClosed(w, closing, lines) {
  await givePayslips(w, closing, lines);
  await w.holdPunches();
  await w.update('orgs', w.orgId, {
    closedThrough: closing.to,
    reopenedThrough: null,
  });
}

/** Supersedes the latest closing, which stays on record with its lines. */
export async function markReopened(w, {id, from, to}, reopening) {
  const {reopenedAt} = reopening;
  await w.updateWhere('closings', {id}, {...reopening, isFiled: false});
  await w.updateWhere('payslips', {closingId: id}, {reopenedAt});
  const isFirst = from === (await w.org()).payFrom;
  await w.update('orgs', w.orgId, {
    closedThrough: isFirst ? null : addDays(from, -1),
    reopenedThrough: to,
  });
}
