import {managersOf} from '../../access/scope.js';
import {KINDS} from '../../http/kinds.js';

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

const nameOf = id => `${FOLDER}/${id}`;

export async function addToErasureList({store, files}, request) {
  const managers = await store.list('users', managersOf(request.orgId));
  const managerIds = managers.map(({id}) => id);
  const line = JSON.stringify({...request, managerIds}, FIELDS);
  await files.write(nameOf(request.id), line);
}

async function readLine(files, id) {
  try {
    return JSON.parse(await files.read(nameOf(id)));
  } catch (cause) {
    const problem = `${nameOf(id)} in FILES_DIR is damaged. Put back a good copy.`;
    throw new Error(problem, {cause});
  }
}

/** The erasures that the database has no record of, oldest first. */
export async function listForgotten({store, files}) {
  // A write that a crash cut short leaves a file under some other name.
  const ids = (await files.list(FOLDER))
    .map(({name}) => KINDS.id(name.slice(nameOf('').length)))
    .filter(Boolean);
  const rows = await store.list('deletionRequests', {}, {columns: ['id']});
  const known = new Set(rows.map(({id}) => id));
  const lines = [];
  for (const id of ids.filter(each => !known.has(each))) {
    lines.push(await readLine(files, id));
  }
  return lines.sort(
    (a, b) =>
      a.requestedAt.localeCompare(b.requestedAt) ||
      a.formerNumber - b.formerNumber,
  );
}
