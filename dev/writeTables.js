import {writeFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {format, resolveConfig} from 'prettier';
import {createPostgresStore} from '../server/store/postgresStore.js';
import {createTestDatabase} from './server/database.js';
import {readTables} from './server/readTables.js';

const filepath = fileURLToPath(new URL('server/tables.js', import.meta.url));
const {url, drop} = await createTestDatabase();
const store = createPostgresStore({url, connections: 2, log: console});
try {
  await store.migrate();
  const source = `// Made from the migrations by \`npm run tables\`, for the in-memory store.
    export default ${JSON.stringify(await readTables(url), null, 1)}`;
  const style = await resolveConfig(filepath);
  await writeFile(filepath, await format(source, {...style, filepath}));
} finally {
  await store.close().then(drop);
}
