import {Readable} from 'node:stream';
import {RECORDS, isDraft, kindsWith} from '@punchwell/rules/records';
import {Refusal} from '@punchwell/rules/refusal';
import {RATES, checkRateLimit} from '../../rateLimits.js';
import {readPhoto} from '../../faces/photos.js';
import {SHAPES, inShape} from '../../http/shapes.js';
import {listOwnRequests} from './register.js';

const OWNED_KINDS = kindsWith('owner').filter(kind => kind !== 'users');

async function readKind(db, kind, userId) {
  const {owner, order: orderBy, secrets = []} = RECORDS[kind];
  const rows = await db.list(kind, {[owner]: userId}, {orderBy});
  const leftOut = Object.fromEntries(secrets.map(name => [name, undefined]));
  return rows
    .filter(row => !isDraft(kind, row))
    .map(row => ({...row, ...leftOut}));
}

async function readRows(db, {id: userId, orgId}) {
  const user = await db.get('users', {id: userId, erasedAt: null});
  if (!user) throw new Refusal('account_deleted');
  const rows = {
    user,
    organisation: inShape(SHAPES.orgs, await db.get('orgs', {id: orgId})),
    sites: await db.list('sites', {orgId}, {columns: ['id', 'name']}),
    jobs: await db.list('jobs', {orgId}, {columns: ['id', 'name']}),
  };
  for (const kind of OWNED_KINDS) rows[kind] = await readKind(db, kind, userId);
  return {
    ...rows,
    deletionRequests: await listOwnRequests(db, userId),
    faces: await db.list('faces', {userId}),
    selfies: await db.list('selfies', {userId}, {orderBy: ['checkedAt']}),
  };
}

async function unsealed(ctx, {photoName, template, fingerprint, ...row}) {
  // The caller may be a manager who has reset the PIN or changed the address of a kiosk's user.
  const opened = sealed =>
    sealed && !row.kioskId
      ? ctx.cipher.decrypt(sealed).toString('base64')
      : null;
  const photo = photoName && (await readPhoto(ctx, photoName));
  return {
    ...row,
    photoJpegBase64: photo?.toString('base64') ?? null,
    templateBase64: opened(template),
    fingerprintBase64: opened(fingerprint),
  };
}

// One photo is in memory at a time, however many there are.
async function* asJson(ctx, {faces, selfies, ...rest}) {
  yield JSON.stringify(rest).slice(0, -1);
  for (const [table, rows] of Object.entries({faces, selfies})) {
    yield `,"${table}":[`;
    for (const [index, row] of rows.entries()) {
      const item = JSON.stringify(await unsealed(ctx, row));
      yield index > 0 ? `,${item}` : item;
    }
    yield ']';
  }
  yield '}';
}

/** Answers with everything that is held about a person, as one JSON file. */
export async function sendCopy(ctx, user, reply) {
  await checkRateLimit(ctx, RATES.copies, user.id);
  const exportedAt = ctx.clock.now();
  const rows = await ctx.store.snapshot(db => readRows(db, user));
  const copy = {formatVersion: 1, exportedAt, ...rows};
  return reply
    .type('application/json; charset=utf-8')
    .header('content-disposition', 'attachment; filename="punchwell-data.json"')
    .send(Readable.from(asJson(ctx, copy), {objectMode: false}));
}
