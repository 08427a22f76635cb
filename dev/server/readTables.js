import {query} from './database.js';

const COLUMNS = `
  select table_name as table, column_name as column,
    case when column_default not like '%()%' then column_default end as preset
  from information_schema.columns
  where table_schema = 'public' and table_name !~ '^(migrations|socket_io)'
  order by table_name, ordinal_position`;

/** A migrated database's own tables, each with its columns and their constant defaults. */
export async function readTables(url) {
  const columns = await query(url, COLUMNS);
  const presets = columns.map(
    ({preset}) => `to_json(${preset ?? 'null::text'})`,
  );
  const [{values}] = await query(url, `select array[${presets}] as values`);
  const tables = {};
  columns.forEach(({table, column}, i) => {
    tables[table] = {...tables[table], [column]: values[i]};
  });
  return tables;
}
