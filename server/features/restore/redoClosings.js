import {gunzipSync} from 'node:zlib';
import {firstOpenDay} from '@punchwell/rules/payPeriods';
import {addUp, negated} from '@punchwell/rules/periodPay';
import {
  CLOSINGS_FOLDER,
  NOT_DRAFT,
  latestClosing,
  markClosed,
  markReopened,
  storeClosing,
} from '../../record/closings.js';
import {REOPENED, balanceAsOf, fileNameOf} from '../../record/filedClosings.js';
import {noteLostPeople, ofPresentPeople} from '../../record/lostPeople.js';
import {readFiled} from '../../record/outsideLists.js';
import {SOURCE_LINE_FIELDS} from '../../record/periods.js';

/** Rolls back a write that the database has moved past. */
class TooLate extends Error {}

/** A job or a site that was added after the backup is gone, as it is from the entries that return. */
async function withoutLostIds(db, orgId, lines) {
  const ids = table => db.list(table, {orgId}, {columns: ['id']});
  const known = new Set(
    [...(await ids('jobs')), ...(await ids('sites'))].map(({id}) => id),
  );
  const ifKnown = id => (known.has(id) ? id : null);
  return lines.map(line => ({
    ...line,
    jobId: ifKnown(line.jobId),
    siteId: ifKnown(line.siteId),
  }));
}

/** Adds the part that makes the opening balance what it was, and sets `payFrom` again. */
async function storeBalanceAgain(ctx, org, {closing, schedule, lines}) {
  const {store} = ctx;
  const after = await latestClosing(store, org.id);
  const isOvertaken =
    org.payFrom &&
    (after.closedAt > closing.closedAt ||
      fileNameOf(after) === fileNameOf(closing));
  if (org.closedThrough || isOvertaken) throw new TooLate();

  const paid = await withoutLostIds(store, org.id, lines);
  const stored = after ? await balanceAsOf(store, after) : [];
  await storeClosing(ctx, {
    fields: {...closing, isFiled: true},
    batches: [addUp([...paid, ...negated(stored)], SOURCE_LINE_FIELDS)],
    after,
    async finish(w) {
      // Another server may have been quicker.
      if (firstOpenDay(await w.org()) !== firstOpenDay(org))
        throw new TooLate();
      await w.update('orgs', org.id, {...schedule, reopenedThrough: null});
      await noteLostPeople(w, paid);
    },
  });
}

async function closeAgain(ctx, org, name) {
  const {store, files, log} = ctx;
  const filed = await readFiled(files, name, gunzipSync);
  const {closing, schedule, lines} = filed;
  if (!closing.from) return storeBalanceAgain(ctx, org, filed);
  const {orgId, from, version, closedAt} = closing;

  const paid = await withoutLostIds(store, orgId, lines);
  const shown = await ofPresentPeople(store, orgId, paid);
  return storeClosing(ctx, {
    fields: {...closing, isFiled: true},
    batches: [paid],
    after: await latestClosing(store, orgId),
    async finish(w, made) {
      // Another server may have been quicker, or a manager may have closed it while the folder was away.
      const copies = await w.tx.count('closings', {
        orgId,
        from,
        version,
        closedAt,
      });
      if (copies > 1 || firstOpenDay(await w.org()) !== from)
        throw new TooLate();
      await w.update('orgs', orgId, schedule);
      await markClosed(w, made, shown);
      if ((await noteLostPeople(w, paid)) > 0) {
        log.warn(
          {orgId, from},
          'A period paid people whom the restore has lost',
        );
      }
    },
  });
}

async function reopenAgain(ctx, org, name) {
  const reopening = await readFiled(ctx.files, name);
  await ctx.write(org.id, async w => {
    const latest = await latestClosing(w.tx, org.id);
    const isDue =
      latest && !latest.reopenedAt && fileNameOf(latest) + REOPENED === name;
    if (!isDue) throw new TooLate();
    await markReopened(w, latest, {...reopening, reason: ''});
  });
}

/** Closes and reopens again, in order, whatever a restore has undone. */
export async function redoClosings(ctx) {
  const {store, files, log} = ctx;
  const names = (await files.list(CLOSINGS_FOLDER)).map(({name}) => name);
  const done = new Set();
  for (const closing of await store.list('closings', NOT_DRAFT)) {
    done.add(fileNameOf(closing));
    if (closing.reopenedAt) done.add(fileNameOf(closing) + REOPENED);
  }
  for (const name of names.filter(each => !done.has(each)).sort()) {
    // A write that a crash cut short leaves a file under some other name.
    const [, orgId, isReopening] =
      name.match(/\/([\da-f-]{36})\/[\w-]+(\.reopened)?$/) ?? [];
    const org = orgId && (await store.get('orgs', {id: orgId}));
    if (!org) continue;
    await (isReopening ? reopenAgain : closeAgain)(ctx, org, name).catch(
      error => {
        if (!(error instanceof TooLate)) throw error;
        log.warn({name}, 'A filed closing no longer fits the database');
      },
    );
  }
}
