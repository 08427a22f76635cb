import {KINDS} from '../http/kinds.js';

// What a restored backup must not undo is also kept outside the database: a folder has one small
// file for each row of a table, under the row's id. A file that has no row shows what a restore undid.

/** The JSON in one of those files. `unpack` first turns its bytes into text. */
export async function readFiled(files, name, unpack = bytes => bytes) {
  try {
    return JSON.parse(unpack(await files.read(name)));
  } catch (cause) {
    const problem = `${name} in FILES_DIR is damaged. Put back a good copy.`;
    throw new Error(problem, {cause});
  }
}

/** The contents of the files in `folder` that have no row in `table`. */
export async function listUndone({store, files}, folder, table) {
  // A write that a crash cut short leaves a file under some other name.
  const ids = (await files.list(folder))
    .map(({name}) => KINDS.id(name.slice(folder.length + 1)))
    .filter(Boolean);
  const rows = await store.list(table, {}, {columns: ['id']});
  const known = new Set(rows.map(({id}) => id));
  const lines = [];
  for (const id of ids.filter(each => !known.has(each))) {
    lines.push(await readFiled(files, `${folder}/${id}`));
  }
  // Another server may have removed a file meanwhile.
  return lines.filter(Boolean);
}
