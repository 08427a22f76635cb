import {readFile, readdir} from 'node:fs/promises';
import {join, relative} from 'node:path';
import {query} from '../../../dev/server/database.js';

/** Bytes as text, both as they lie and as the key opens them. */
function readable({cipher}, bytes) {
  const forms = each => `${each.toString()} ${each.toString('base64')}`;
  try {
    return forms(cipher.decrypt(bytes));
  } catch {
    return forms(bytes);
  }
}

/** The contents of every table in the catalogue and of every file, by where they are. */
export async function readServer(ctx) {
  const {DATABASE_URL: url, FILES_DIR: folder} = ctx.settings;
  const places = {};
  const tables = await query(
    url,
    `select format('%I.%I', schemaname, tablename) as source, tablename from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  for (const {source, tablename} of tables) {
    places[tablename] = (await query(url, `select * from ${source}`))
      .flatMap(Object.values)
      .map(value =>
        Buffer.isBuffer(value) ? readable(ctx, value) : JSON.stringify(value),
      )
      .join('\n');
  }
  const found = await readdir(folder, {recursive: true, withFileTypes: true});
  for (const file of found.filter(each => each.isFile())) {
    const path = join(file.parentPath, file.name);
    const [area] = relative(folder, path).split(/[\\/]/);
    places[`${area}/`] ??= '';
    places[`${area}/`] +=
      `${file.name} ${readable(ctx, await readFile(path))}\n`;
  }
  return places;
}

const plain = text =>
  String(text).normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** For each trace that is found, in any case and with or without accents, the places that hold it. */
export function findTraces(places, traces) {
  const texts = Object.entries(places).map(([at, text]) => [at, plain(text)]);
  const holding = trace =>
    texts.filter(([, text]) => text.includes(plain(trace))).map(([at]) => at);
  return Object.fromEntries(
    Object.entries(traces)
      .map(([name, trace]) => [name, holding(trace)])
      .filter(([, where]) => where.length > 0),
  );
}
