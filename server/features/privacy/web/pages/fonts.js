import {join} from 'node:path';
import {createFiles} from '../../../../adapters/files.js';

/** The app's own font files, which an entry point hands to `buildServer` for the web pages. */
export const fonts = createFiles(
  join(import.meta.dirname, '../../../../../src/assets/fonts'),
);
