import {managersOf} from '../../access/scope.js';
import {ACCESS_FOLDER} from '../../accounts/accessChanges.js';
import {moveAddress} from '../../accounts/address.js';
import {followActive} from '../../accounts/deactivation.js';
import {updateUser} from '../../accounts/users.js';
import {removePhotos} from '../../faces/photos.js';
import {listUndone} from '../../record/outsideLists.js';

const removeRows = (ctx, w, person, {kind, details}) =>
  w.tx.remove(kind, {userId: person.id, id: details.ids});

/** The newer reference was lost with the database, so the person enrols again. */
async function removeReference(ctx, w, person, change) {
  const [face] = await removeRows(ctx, w, person, change);
  if (!face) return;
  await w.update('users', person.id, {enrolledAt: null, reenrolledAt: null});
  w.afterCommit(() => removePhotos(ctx, [face.photoName]));
}

/** The newer PIN was lost with the database, so the person needs a one-time one. */
async function removePin(ctx, w, person, change) {
  const [removed] = await removeRows(ctx, w, person, change);
  if (removed) await w.update('users', person.id, {pin: 'none'});
}

async function setAccount(ctx, w, person, {details: {actorId, ...fields}}) {
  const sites = await w.tx.list('sites', {orgId: w.orgId, id: fields.siteIds});
  const siteIds = fields.siteIds.filter(id =>
    sites.some(site => site.id === id),
  );
  const after = await updateUser(w, person.id, {...fields, siteIds});
  await followActive(w, person, after, actorId);
}

/** The old address must stop working, even if the new one is taken or its key is lost. */
async function setAddress(ctx, w, person, {details: {sealedEmail, proved}}) {
  const email = ctx.cipher.unseal(sealedEmail);
  const isFree = email && !(await w.tx.get('users', {orgId: w.orgId, email}));
  await moveAddress(ctx, w, person, isFree ? email : null, {proved});
}

const REDO = {
  sessions: removeRows,
  passkeys: removeRows,
  pins: removePin,
  faces: removeReference,
  account: setAccount,
  address: setAddress,
  mail: (ctx, w, {id}, {details}) => w.update('users', id, details),
};

async function redo(ctx, w, change) {
  const {id, userId, kind, details, at} = change;
  const person = await w.tx.get('users', {id: userId});
  if (await w.tx.get('accessChanges', {id})) return;
  // The folder may have been put back late, after managers had made newer changes.
  const isOutdated =
    !details.ids &&
    (await w.tx.get('accessChanges', {userId, kind, at: {gt: at}}));
  if (!isOutdated) await REDO[kind](ctx, {...w, now: at}, person, change);
  await w.tx.insert('accessChanges', change);
}

const endKioskAgain = ({store}, change) =>
  store.transaction(async tx => {
    const {id} = change.details;
    const kiosk = await tx.lock('kiosks', {id});
    if (!kiosk || (await tx.get('accessChanges', {id: change.id}))) return;
    await tx.update('kiosks', {id}, {endedAt: change.at});
    await tx.insert('accessChanges', change);
  });

/** Makes again, in order, the changes to people's access that a restore has undone. */
export async function redoAccessChanges(ctx) {
  const {store, files, log} = ctx;
  const undone = await listUndone(ctx, ACCESS_FOLDER, 'accessChanges');
  undone.sort((a, b) => a.at.localeCompare(b.at) || a.revision - b.revision);
  const orgIds = new Set();
  for (const change of undone) {
    const person = await store.get('users', {id: change.userId});
    if (change.kind === 'kiosk') {
      await endKioskAgain(ctx, change);
    } else if (person?.erasedAt) {
      await files.remove(`${ACCESS_FOLDER}/${change.id}`);
    } else if (person) {
      await ctx.write(person.orgId, w => redo(ctx, w, change));
      orgIds.add(person.orgId);
    }
  }
  for (const orgId of orgIds) {
    if (await store.get('users', managersOf(orgId))) continue;
    log.error({orgId}, 'A restored organisation has no manager');
  }
}
