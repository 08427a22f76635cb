import {createHash} from 'node:crypto';
import {DAY_MS, addMs} from '@punchwell/rules/calendar';

// A form sends the same `clientId` with every try, so that a save whose answer was lost isn't made
// twice. `scope` lists whatever else must match for a try to be a retry, such as who sent it.

const KEPT_MS = 7 * DAY_MS;

const hashOf = value =>
  createHash('sha256').update(JSON.stringify(value)).digest('base64url');

const keyOf = ({table, scope, clientId}) => hashOf([table, scope, clientId]);

const inputHashOf = ({clientId, ...fields}) =>
  hashOf([clientId, Object.entries(fields).sort()]);

/** The `record` that an earlier try saved, as it is now, with what was noted of that try. */
export async function earlierSave(db, save) {
  const saved = save.clientId && (await db.get('saves', {key: keyOf(save)}));
  const record = saved && (await db.get(save.table, {id: saved.recordId}));
  return record ? {...saved, record} : null;
}

export async function rememberSave(w, save, record, inputHash = '') {
  if (!save.clientId) return;
  const expiresAt = addMs(w.now, KEPT_MS);
  const row = {
    key: keyOf(save),
    inputHash,
    recordId: record.id,
    recordVersion: record.version ?? null,
    expiresAt,
  };
  await w.tx.upsert('saves', row, ['key']);
}

/**
 * Gives the record that `work(fields)` saves. A retry with the same fields changes nothing. One with
 * other fields amends: `work` also gets the earlier try's record, and the version that it left.
 */
export async function saveOnce(w, table, scope, body, work) {
  const {clientId, ...fields} = body;
  const save = {table, scope, clientId};
  const inputHash = inputHashOf(body);
  const earlier = await earlierSave(w.tx, save);
  if (earlier?.inputHash === inputHash) return earlier.record;
  const record = await work(fields, earlier?.record, earlier?.recordVersion);
  await rememberSave(w, save, record, inputHash);
  return record;
}

/** The ids of the records that earlier tries saved under these bodies' `clientId`s, with other fields. */
export async function outdatedSaves(w, table, scope, bodies) {
  const key = bodies.map(({clientId}) => keyOf({table, scope, clientId}));
  const wanted = bodies.map(inputHashOf);
  return (await w.tx.list('saves', {key}))
    .filter(({inputHash}) => !wanted.includes(inputHash))
    .map(({recordId}) => recordId);
}
