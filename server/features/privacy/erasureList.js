import {managersOf} from '../../access/scope.js';
import {listUndone} from '../../record/outsideLists.js';

// One small file for each erasure, outside the database, so that restoring a backup can't undo it.
// It holds only ids and times, and isn't encrypted, so that it outlasts a lost key.

const FOLDER = 'erasures';

const FIELDS = [
  'id',
  'orgId',
  'userId',
  'scope',
  'withOrg',
  'source',
  'requestedBy',
  'requestedAt',
  'formerNumber',
  'managerIds',
];

export async function addToErasureList({store, files}, request) {
  const managers = await store.list('users', managersOf(request.orgId));
  const managerIds = managers.map(({id}) => id);
  const line = JSON.stringify({...request, managerIds}, FIELDS);
  await files.write(`${FOLDER}/${request.id}`, line);
}

/** The erasures that the database has no record of, oldest first. */
export async function listForgotten(ctx) {
  const lines = await listUndone(ctx, FOLDER, 'deletionRequests');
  return lines.sort(
    (a, b) =>
      a.requestedAt.localeCompare(b.requestedAt) ||
      a.formerNumber - b.formerNumber,
  );
}
