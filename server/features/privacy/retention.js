import {DAY_MS, HOUR_MS, MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {RETENTION_DAYS} from '@punchwell/rules/privacy';
import {PHOTO_FOLDER, removePhotos} from '../../faces/photos.js';
import {eraseFormerPayrollIds} from './formerPayrollIds.js';
import {carryOut, resumeRequests} from './progress.js';
import {recordRequest} from './requests.js';
import {eraseAgain} from './restore.js';

// A photo is written just before its row.
const STRAY_AFTER_MS = 15 * MINUTE_MS;

const PHOTO_NAMES = {columns: ['photoName']};

const olderThan = ({clock}, ms) => ({lte: addMs(clock.now(), -ms)});

const photoNamesIn = async ({store}, table, where) =>
  (
    await store.list(table, {...where, photoName: {not: null}}, PHOTO_NAMES)
  ).map(row => row.photoName);

async function eraseOldSelfies(ctx) {
  const old = {checkedAt: olderThan(ctx, RETENTION_DAYS.selfies * DAY_MS)};
  // Files first: after a crash, the rows still say which ones are left.
  await removePhotos(ctx, await photoNamesIn(ctx, 'selfies', old));
  await ctx.store.remove('selfies', old);
}

async function eraseDeactivatedFaces(ctx) {
  const days = RETENTION_DAYS.faceAfterDeactivation;
  const due = {
    active: false,
    enrolledAt: {not: null},
    deactivatedAt: olderThan(ctx, days * DAY_MS),
  };
  const asked = {scope: 'face', source: 'retention'};
  for (const {id, orgId} of await ctx.store.list('users', due)) {
    const request = await ctx.write(orgId, async w => {
      const person = await w.tx.get('users', {id, ...due});
      return person && recordRequest(w, person, asked);
    });
    if (request) await carryOut(ctx, request);
  }
}

async function removeStrayPhotos(ctx) {
  // Every photo looks stray to a database that is still waiting for its restore.
  if ((await ctx.store.count('orgs', {})) === 0) return;
  const {lte: cutoff} = olderThan(ctx, STRAY_AFTER_MS);
  const found = await ctx.files.list(PHOTO_FOLDER);
  const wanted = new Set([
    ...(await photoNamesIn(ctx, 'faces')),
    ...(await photoNamesIn(ctx, 'selfies')),
  ]);
  const stray = found
    .filter(({name, modifiedAt}) => modifiedAt <= cutoff && !wanted.has(name))
    .map(({name}) => name);
  await removePhotos(ctx, stray);
}

const SWEEPS = {
  'erase old selfies': eraseOldSelfies,
  'erase deactivated faces': eraseDeactivatedFaces,
  'erase former payroll ids': eraseFormerPayrollIds,
  'remove stray photos': removeStrayPhotos,
};

/** Everything that erases by itself. Expired codes and sessions are the sign-in feature's. */
export function scheduleRetention(ctx) {
  const {jobs} = ctx;
  const sweeps = Object.entries(SWEEPS);
  jobs.every('resume erasures', MINUTE_MS, () => resumeRequests(ctx));
  sweeps.forEach(([name, work]) => jobs.every(name, HOUR_MS, () => work(ctx)));

  jobs.atStart('catch up on erasures', async () => {
    await eraseAgain(ctx);
    await resumeRequests(ctx);
    sweeps.forEach(([name, work]) => jobs.background(name, () => work(ctx)));
  });
}
