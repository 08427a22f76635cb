import {setImmediate as nextTurn} from 'node:timers/promises';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';
import {addUp} from '@punchwell/rules/periodPay';
import {groupByPerson} from '@punchwell/rules/totals';
import {inTable} from '../store/where.js';
import {CLOSINGS_FOLDER, NOT_DRAFT} from './closings.js';
import {filePaidPeople} from './heirs.js';
import {SOURCE_LINE_FIELDS, sourceLines} from './periods.js';

// Wages may have been paid from a closing, so a restored backup must not undo it. Each one is also
// written to a file outside the database, with ids and minutes but no name or reason. Its
// reopening is a second, small file beside that. The file of a part of the opening balance holds
// the whole balance so far, so that it fits any backup.

export const REOPENED = '.reopened';

/** Names sort in the order of closing, and stay the same when a closing is put back. */
export const fileNameOf = ({orgId, closedAt, from, to, version}) =>
  `${CLOSINGS_FOLDER}/${orgId}/${Date.parse(closedAt)}_${from ?? 0}_${version ?? to}`;

/** The lines of the opening balance, up to and with one of its parts. */
export async function balanceAsOf(db, {orgId, revision}) {
  const parts = {orgId, ...NOT_DRAFT, from: null, revision: {lte: revision}};
  const closingId = inTable('closings', 'id', parts);
  const stored = await db.list(
    'payLines',
    {closingId},
    {columns: [...SOURCE_LINE_FIELDS, 'minutes']},
  );
  const balance = [];
  // Years of a large team's lines, added up at once, would keep every request waiting.
  for (const own of groupByPerson(stored).values()) {
    balance.push(addUp(own, SOURCE_LINE_FIELDS));
    await nextTurn();
  }
  return balance.flat();
}

async function writeFiles(ctx, closing) {
  const {store: db, files} = ctx;
  const {orgId, from, to, version, readAt, warningCount} = closing;
  const {closedAt, closedBy, reopenedAt, reopenedBy} = closing;
  const org = await db.get('orgs', {id: orgId});
  const {payEvery, payFrom, scheduleFrom} = org;
  // The part that the upgrade from 1.0 stored is in the backup, or is stored again.
  if (!payFrom) return;
  const contents = {
    closing: {
      orgId,
      from,
      to,
      version,
      readAt,
      warningCount,
      closedAt,
      closedBy,
    },
    schedule: {payEvery, payFrom, scheduleFrom},
    lines: from
      ? await sourceLines(db, org, {closing})
      : await balanceAsOf(db, closing),
  };
  await filePaidPeople(ctx, contents.lines);
  const name = fileNameOf(closing);
  const packed = await promisify(gzip)(JSON.stringify(contents), {level: 1});
  await files.write(name, packed);
  if (reopenedAt) {
    await files.write(
      name + REOPENED,
      JSON.stringify({reopenedAt, reopenedBy}),
    );
  }
}

/** Writes the files that are still missing, such as after a crash or a full disk. */
export async function fileClosings(ctx, where = {}) {
  const {store} = ctx;
  const unfiled = {...where, ...NOT_DRAFT, isFiled: false};
  for (const closing of await store.list('closings', unfiled, {
    orderBy: ['closedAt', 'revision'],
  })) {
    await writeFiles(ctx, closing);
    const {id, reopenedAt} = closing;
    await store.update('closings', {id, reopenedAt}, {isFiled: true});
  }
}

/** Files what a write has closed or reopened, before that write returns. */
export const fileAfterwards = ({orgId, afterCommit}) =>
  afterCommit(ctx => fileClosings(ctx, {orgId}));

/** For an organisation that has been removed. */
export async function forgetClosings({files}, orgId) {
  for (const {name} of await files.list(`${CLOSINGS_FOLDER}/${orgId}`)) {
    await files.remove(name);
  }
}
