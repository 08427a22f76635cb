import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';

const SRC = join(__dirname, '../..');

const sources = readdirSync(SRC, {recursive: true})
  .filter(file => file.endsWith('.js') && !file.startsWith('test'))
  .map(file => ({file, code: readFileSync(join(SRC, file), 'utf8')}));

/** The first group of every match in the app's shipped code, with the file it is in. */
export const findInSources = pattern =>
  sources.flatMap(({file, code}) =>
    [...code.matchAll(pattern)].map(match => ({file, text: match[1]})),
  );
