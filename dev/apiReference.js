import {writeFile} from 'node:fs/promises';
import {REFERENCE_FILE, apiReference} from './server/reference.js';

await writeFile(REFERENCE_FILE, await apiReference());
