import auth from './refusals/auth.js';
import clock from './refusals/clock.js';
import common from './refusals/common.js';
import kiosks from './refusals/kiosks.js';
import leave from './refusals/leave.js';
import payrollFiles from './refusals/payrollFiles.js';
import periods from './refusals/periods.js';
import jobs from './refusals/jobs.js';
import privacy from './refusals/privacy.js';
import rules from './refusals/rules.js';
import schedule from './refusals/schedule.js';
import team from './refusals/team.js';
import timesheets from './refusals/timesheets.js';

export const REFUSAL_AREAS = [
  common,
  auth,
  team,
  jobs,
  clock,
  kiosks,
  timesheets,
  leave,
  rules,
  periods,
  payrollFiles,
  schedule,
  privacy,
];

/** Every refusal by its stable code: the HTTP status and an i18next text per language. */
export const REFUSALS = Object.assign({}, ...REFUSAL_AREAS);

/** A "no" with a stable code. `details` fill the gaps in its text. */
export class Refusal extends Error {
  constructor(code, details = {}) {
    super(code);
    this.code = code;
    this.status = REFUSALS[code].status;
    this.details = details;
  }
}

/** The refusal texts of one language, as an i18next resource. */
export const refusalTexts = language =>
  Object.fromEntries(
    Object.entries(REFUSALS).map(([code, texts]) => [code, texts[language]]),
  );
