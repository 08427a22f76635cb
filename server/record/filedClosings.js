import {gzipSync} from 'node:zlib';
import {CLOSINGS_FOLDER, NOT_DRAFT} from './closings.js';
import {filePaidPeople} from './heirs.js';
import {sourceLines} from './periods.js';

// Wages may have been paid from a closing, so a restored backup must not undo it. Each one is also
// written to a file outside the database, with ids and minutes but no name or reason. Its
// reopening is a second, small file beside that.

export const REOPENED = '.reopened';

/** Names sort in the order of closing, and stay the same when a closing is put back. */
export const fileNameOf = ({orgId, closedAt, from, version}) =>
  `${CLOSINGS_FOLDER}/${orgId}/${Date.parse(closedAt)}_${from}_${version}`;

async function writeFiles(ctx, closing) {
  const {store: db, files} = ctx;
  const {orgId, from, to, version, readAt, warningCount} = closing;
  const {closedAt, closedBy, reopenedAt, reopenedBy} = closing;
  const org = await db.get('orgs', {id: orgId});
  const {payEvery, payFrom, scheduleFrom} = org;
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
    lines: await sourceLines(db, org, {closing}),
  };
  await filePaidPeople(ctx, contents.lines);
  const name = fileNameOf(closing);
  await files.write(name, gzipSync(JSON.stringify(contents), {level: 1}));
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
  const unfiled = {...where, ...NOT_DRAFT, from: {not: null}, isFiled: false};
  for (const closing of await store.list('closings', unfiled)) {
    await writeFiles(ctx, closing);
    const {id, reopenedAt} = closing;
    await store.update('closings', {id, reopenedAt}, {isFiled: true});
  }
}

/** For an organisation that has been removed. */
export async function forgetClosings({files}, orgId) {
  for (const {name} of await files.list(`${CLOSINGS_FOLDER}/${orgId}`)) {
    await files.remove(name);
  }
}
