import {compilePages} from '../../../../pages/compile.js';
import * as deleteMyData from './deleteMyData.js';
import {PARTIALS} from './layout.js';
import {notice} from './notice.js';

export const sendPage = compilePages(
  'privacy',
  {...deleteMyData, notice},
  PARTIALS,
);
