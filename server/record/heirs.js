import {groupBy} from '@punchwell/rules/totals';
import {inSlices} from '../slices.js';
import {CLOSINGS_FOLDER, givePayslips} from './closings.js';
import {paidToLost} from './lostPeople.js';
import {holderOf} from './receipts.js';

// Beside the filed closings, each person whom they paid has a file with a keyed hash of their
// address, or of their name if they have none. If a restore loses their account, that is how they
// are known when they are added again.

const FILES_AT_ONCE = 16;

const nameOf = ({orgId, id}) => `${CLOSINGS_FOLDER}/${orgId}/people/${id}`;

const filedHolder = async ({files}, person) =>
  (await files.read(nameOf(person)))?.toString();

/** Writes the files of the people on some paid lines. */
export async function filePaidPeople(ctx, lines) {
  const {store, files} = ctx;
  const id = [...new Set(lines.map(({userId}) => userId))];
  const people = erasedAt =>
    store.list(
      'users',
      {id, erasedAt},
      {columns: ['id', 'orgId', 'email', 'name']},
    );
  async function file(person) {
    const holder = holderOf(ctx, person);
    if (holder !== (await filedHolder(ctx, person)))
      await files.write(nameOf(person), holder);
  }
  for await (const some of inSlices(await people(null), FILES_AT_ONCE)) {
    await Promise.all(some.map(file));
  }
  // An account may have been deleted meanwhile.
  for (const gone of await people({not: null}))
    await files.remove(nameOf(gone));
}

/** Removes a deleted person's file, and those of the accounts that they had lost. */
export async function forgetPaidPerson({store, files}, orgId, id) {
  const lost = await store.list('lostPeople', {orgId, heirId: id});
  for (const each of [{orgId, id}, ...lost]) await files.remove(nameOf(each));
}

/** Someone added since a restore, at a lost person's address, takes over their pay and payslips. */
export async function inheritPay(ctx, w, people) {
  const {orgId} = w;
  const waiting = await w.tx.list('lostPeople', {orgId, heirId: null});
  if (waiting.length === 0) return;
  const byHolder = groupBy(people, each => holderOf(ctx, {...each, orgId}));
  const filed = new Map();
  for (const lost of waiting) filed.set(lost, await filedHolder(ctx, lost));
  for (const [holder, [lost, namesake]] of groupBy(waiting, each =>
    filed.get(each),
  )) {
    const [heir, rival] = byHolder.get(holder) ?? [];
    // Two people of one name, with no address, can't be told apart.
    if (!heir || namesake || rival || heir.createdAt < lost.lostAt) continue;
    const heirId = heir.id;
    await w.tx.update('lostPeople', {id: lost.id}, {heirId});
    const paid = await paidToLost(w.tx, orgId, {id: lost.id});
    const own = paid.map(line => ({...line, userId: heirId}));
    for (const [id, lines] of groupBy(own, line => line.closingId)) {
      const closing = await w.tx.get('closings', {id});
      if (closing.from) await givePayslips(w, closing, lines);
    }
  }
}
