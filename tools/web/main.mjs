import {join} from 'node:path';
import {buildWeb} from './build.mjs';

console.log('Building the app for browsers…');
await buildWeb(join(import.meta.dirname, '../../build/web'));
console.log('It is in build/web, which the server serves at /app.');
