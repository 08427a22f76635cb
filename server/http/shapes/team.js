import {ROLES} from '@punchwell/rules/access';
import {ATTENDANCE} from '@punchwell/rules/attendance';
import {PIN_STATES} from '@punchwell/rules/kiosks';
import {LANGUAGES} from '@punchwell/rules/limits';
import {MAIL_TOPICS} from '@punchwell/rules/mail';
import {PAY_SCHEDULES} from '@punchwell/rules/payPeriods';
import {RULE_SET_NAMES} from '@punchwell/rules/ruleSets';
import {decimal, named, string, whole} from '../responses.js';
import {
  boolean,
  date,
  id,
  instant,
  list,
  nullable,
  object,
  oneOf,
  timeOfDay,
  timeZone,
} from '../schemas.js';

const payRules = {
  timeZone,
  ruleSet: oneOf(RULE_SET_NAMES),
  weekStartDay: whole,
  dayStartsAt: timeOfDay,
  fortnightFrom: nullable(date),
  overtimeDailyHours: decimal,
  overtimeWeeklyHours: decimal,
  doubleDailyHours: decimal,
  paidBreakMaxMin: whole,
};

/** A person's own pay rules, as they are sent and shown. */
export const OWN_RULES = {
  hourly: boolean,
  ruleSet: nullable(oneOf(RULE_SET_NAMES)),
  mealWaiver: boolean,
};

/** Which mail a person wants. */
export const MAIL_SETTINGS = Object.fromEntries(
  MAIL_TOPICS.map(topic => [topic, boolean]),
);

/** An organisation, its people and what is planned for them. */
export const TEAM_SHAPES = {
  orgs: named('Organisation', {
    id,
    name: string,
    ...payRules,
    pastRules: list(object({...payRules, until: date})),
    headTurn: boolean,
    browserClockIn: boolean,
    usesKiosks: boolean,
    rulesConfirmedAt: nullable(instant),
    payEvery: nullable(oneOf(PAY_SCHEDULES)),
    payFrom: nullable(date),
    payrollFormat: nullable(string),
    scheduleFrom: nullable(date),
    closedThrough: nullable(date),
    reopenedThrough: nullable(date),
    restores: list(object({from: instant, to: instant})),
    createdAt: instant,
    revision: whole,
  }),

  users: named(
    'Person',
    {
      id,
      orgId: id,
      role: oneOf(ROLES),
      name: string,
      firstName: nullable(string),
      lastName: nullable(string),
      payrollId: nullable(string),
      email: nullable(string),
      active: boolean,
      deactivatedAt: nullable(instant),
      siteIds: list(id),
      jobIds: list(id),
      ...OWN_RULES,
      pastRules: list(object({...OWN_RULES, until: date})),
      faceCheck: boolean,
      headTurn: boolean,
      neverSignedIn: boolean,
      invitedAt: nullable(instant),
      enrolledAt: nullable(instant),
      lockedUntil: nullable(instant),
      pin: oneOf(PIN_STATES),
      pinIssuedAt: nullable(instant),
      pinIssuedBy: nullable(id),
      erasedAt: nullable(instant),
      formerNumber: nullable(whole),
      createdAt: instant,
      revision: whole,
    },
    {
      reminderLeadMin: whole,
      locale: oneOf(LANGUAGES),
      faceLearns: boolean,
      ...MAIL_SETTINGS,
    },
  ),

  sites: named('Site', {
    id,
    orgId: id,
    name: string,
    lat: decimal,
    lng: decimal,
    radiusM: whole,
    retired: boolean,
    revision: whole,
  }),

  jobs: named('Job', {
    id,
    orgId: id,
    name: string,
    retired: boolean,
    revision: whole,
  }),

  shifts: named('Shift', {
    id,
    orgId: id,
    userId: id,
    siteId: id,
    jobId: nullable(id),
    start: instant,
    end: instant,
    note: string,
    draft: boolean,
    attendance: nullable(oneOf(ATTENDANCE)),
    absentBy: nullable(id),
    absentAt: nullable(instant),
    revision: whole,
  }),
};
