import {EVERYONE, can, reachOf} from '@punchwell/rules/access';
import {PERSONAL_DATA, RECORDS, ownerOf} from '@punchwell/rules/records';
import {RECORD_KIND} from '../http/shapes.js';

/** What to put over a record of `owner`'s before `viewer` gets it. */
export function hiddenFields(viewer, owner, kind) {
  const {personal = {}, ownOnly = []} = RECORDS[kind];
  const nulled = Object.entries(personal)
    .filter(([sort]) => !can(viewer, PERSONAL_DATA[sort], owner))
    .flatMap(([, columns]) => columns.flat());
  const leftOut = viewer.id === owner.id ? [] : ownOnly;
  return Object.fromEntries([
    ...nulled.map(column => [column, null]),
    ...leftOut.map(column => [column, undefined]),
  ]);
}

/** Where an answer of this schema holds records with fields to hide: each a `kind` and a `path` of names. */
function placesIn(schema, path = []) {
  if (schema.items) return placesIn(schema.items, path);
  const kind = schema[RECORD_KIND];
  const {personal, ownOnly} = RECORDS[kind] ?? {};
  return [
    ...(personal || ownOnly ? [{kind, path}] : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, part]) =>
      placesIn(part, [...path, name]),
    ),
  ];
}

const recordsAt = (answer, {kind, path}) =>
  path
    .reduce(
      (rows, name) => rows.flatMap(row => row[name] ?? []),
      [answer].flat(),
    )
    .map(row => ({kind, row, ownerId: ownerOf(kind, row)}));

/** The owners by id, with their roles and sites where the viewer's reach depends on those. */
async function ownersOf(db, viewer, records) {
  const ids = [...new Set(records.map(({ownerId}) => ownerId))];
  const reach = reachOf(viewer, 'seePeople');
  const owners =
    reach && reach !== EVERYONE && ids.length > 0
      ? await db.list('users', {id: ids}, {columns: ['id', 'role', 'siteIds']})
      : ids.map(id => ({id}));
  return new Map(owners.map(owner => [owner.id, owner]));
}

/** Takes out of every answer what the caller may not see of the records in it. */
export function hideFieldsInAnswers(app, {store}) {
  const places = new WeakMap();

  app.addHook('preSerialization', async (request, reply, answer) => {
    const {user: viewer, routeOptions} = request;
    const schema = viewer && routeOptions.schema.response[reply.statusCode];
    if (!schema) return answer;
    if (!places.has(schema)) places.set(schema, placesIn(schema));

    const records = places.get(schema).flatMap(at => recordsAt(answer, at));
    const owners = await ownersOf(store, viewer, records);
    for (const {kind, row, ownerId} of records) {
      Object.assign(row, hiddenFields(viewer, owners.get(ownerId), kind));
    }
    return answer;
  });
}
