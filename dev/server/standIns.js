import {readStaffList} from '../../server/adapters/staffList/read.js';
import {buildServer} from '../../server/app.js';
import {DEFAULT_SETTINGS} from '../../server/settings.js';
import {createFakeMatcher} from '../face/fakeMatcher.js';
import {checkResponses} from './checkResponses.js';
import {createCapturedMailer} from './mailers.js';
import {createMemoryFiles} from './memoryFiles.js';
import {createMemoryStore} from './memoryStore.js';
import {createTestClock} from './testClock.js';

export const DEV_SETTINGS = {
  ...DEFAULT_SETTINGS,
  PUBLIC_URL: 'http://localhost',
  MAIL_FROM: 'Punchwell <clock@example.com>',
  DATA_KEY: 'de'.repeat(32),
  ALLOW_NEW_ORGS: true,
  IOS_APP_ID: 'DEVELOPERS.app.punchwell',
  ANDROID_CERT_SHA256: Array(32).fill('DE').join(':'),
  // A stopped clock never reaches the next minute.
  REQUESTS_PER_MINUTE: 1_000_000,
  LOG_LEVEL: 'error',
};

/** The real server, with a stand-in for each part that isn't given. */
export function buildWithStandIns({
  settings,
  clock = createTestClock(),
  store = createMemoryStore(),
  mailer = createCapturedMailer(),
  faceMatcher = createFakeMatcher(),
  files = createMemoryFiles(clock),
  fonts = createMemoryFiles(clock),
  ...parts
} = {}) {
  const app = buildServer({
    settings: {...DEV_SETTINGS, ...settings},
    clock,
    store,
    mailer,
    faceMatcher,
    files,
    fonts,
    readStaffList,
    ...parts,
  });
  checkResponses(app);
  return app;
}
