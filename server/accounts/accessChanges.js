import {randomUUID} from 'node:crypto';
import {MAIL_TOPICS} from '@punchwell/rules/mail';

// Each change to who can get in is also written to a small file, outside the database, so that a
// server on a restored backup can make it again. A change has a `kind` and its `details`:
//
// - `sessions`, `passkeys`, `pins` or `faces`: `{ids}` of the rows that were removed from that table
// - `account`: the person's `ACCOUNT_FIELDS` as they now are, and `actorId`
// - `address`: `{sealedEmail, proved}`
// - `mail`: their `MAIL_TOPICS` as they now are, since mail that was refused must not start again
// - `kiosk`: the `{id}` of one that was ended. It has no person

export const ACCESS_FOLDER = 'access';

const TABLE = 'accessChanges';

const MOST_AWAITED = 50;

const ACCOUNT_FIELDS = [
  'role',
  'active',
  'deactivatedAt',
  'siteIds',
  'faceCheck',
  'headTurn',
];

const nameOf = ({id}) => `${ACCESS_FOLDER}/${id}`;

/** Writes the files that are still missing, such as after a crash or a full disk. */
export async function fileAccessChanges({store, files}, where = {}) {
  for (const {id} of await store.list(TABLE, {...where, isFiled: false})) {
    // The row stays locked meanwhile, so an erasure can't miss the file.
    await store.transaction(async tx => {
      const [change] = await tx.update(TABLE, {id}, {isFiled: true});
      if (change) await files.write(nameOf(change), JSON.stringify(change));
    });
  }
}

/**
 * Puts changes on record in the write that makes them. Their files follow before the write returns,
 * unless they are so many that nobody should wait.
 */
async function noteChanges(w, changes) {
  if (changes.length === 0) return;
  const {id: orgId, lastRevision: revision} = await w.org();
  const shared = {orgId, at: w.now, revision, isFiled: false};
  const rows = changes.map(change => ({
    id: randomUUID(),
    ...change,
    ...shared,
  }));
  await w.tx.append(TABLE, rows);
  w.afterCommit(ctx => {
    const file = () => fileAccessChanges(ctx, {id: rows.map(({id}) => id)});
    return rows.length > MOST_AWAITED
      ? ctx.jobs.background('file access changes', file)
      : file();
  });
}

export const noteAccessChange = (w, userId, kind, details) =>
  noteChanges(w, [{userId, kind, details}]);

const accountOf = user => JSON.stringify(user, ACCOUNT_FIELDS);

/** Notes what changes to people's rows, each `{before, after}`, do to their access, if anything. */
export const noteAccountChanges = (w, changes, actorId) =>
  noteChanges(
    w,
    changes
      .filter(({before, after}) => accountOf(before) !== accountOf(after))
      .map(({after}) => ({
        userId: after.id,
        kind: 'account',
        details: {...JSON.parse(accountOf(after)), actorId},
      })),
  );

export const noteAccountChange = (w, before, after, actorId) =>
  noteAccountChanges(w, [{before, after}], actorId);

const mailSettingsOf = user => JSON.stringify(user, MAIL_TOPICS);

/** Notes what a change to a person's row does to the mail that they take, if anything. */
export async function noteMailChange(w, before, after) {
  const settings = mailSettingsOf(after);
  if (settings === mailSettingsOf(before)) return;
  await noteAccessChange(w, after.id, 'mail', JSON.parse(settings));
}

/** Removes some of a person's `sessions` or `passkeys` for good, and answers with their rows. */
export async function removeForGood(ctx, table, {userId, id}) {
  const user = await ctx.store.get('users', {id: userId});
  if (!user) return [];
  return ctx.write(user.orgId, async w => {
    const rows = await w.tx.remove(table, {userId, id});
    const ids = rows.map(row => row.id);
    if (ids.length > 0) await noteAccessChange(w, userId, table, {ids});
    return rows;
  });
}

/** Each row goes only once its file has, so after a crash the rows say which are left. */
export async function forgetAccessChanges({store, files}, where) {
  for (const change of await store.list(TABLE, where)) {
    await store.transaction(async tx => {
      await tx.remove(TABLE, {id: change.id});
      await files.remove(nameOf(change));
    });
  }
}
