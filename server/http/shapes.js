import {ROLES} from '@punchwell/rules/access';
import {ATTENDANCE} from '@punchwell/rules/attendance';
import {OVERTIME_RULES} from '@punchwell/rules/hours/limits';
import {PIN_STATES} from '@punchwell/rules/kiosks';
import {LEAVE_TYPES, PORTIONS} from '@punchwell/rules/leave';
import {LANGUAGES} from '@punchwell/rules/limits';
import {MAIL_TOPICS} from '@punchwell/rules/mail';
import {MEAL_CHOICES, MEAL_PROBLEMS} from '@punchwell/rules/meals';
import {CODES} from '@punchwell/rules/payCodes';
import {PAY_SCHEDULES} from '@punchwell/rules/payPeriods';
import {SCOPES} from '@punchwell/rules/privacy';
import {SOURCES} from '@punchwell/rules/punch/source';
import {RULE_SET_NAMES} from '@punchwell/rules/ruleSets';
import {decimal, extended, mapOf, named, string, whole} from './responses.js';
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
} from './schemas.js';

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

const coded = {code: oneOf(CODES), minutes: whole};

/** Minutes by pay code. */
export const HOURS = list(object(coded));

const breakTimes = {start: instant, end: nullable(instant)};

const request = (title, fields, optional) =>
  named(
    title,
    {
      id,
      orgId: id,
      userId: id,
      ...fields,
      note: nullable(string),
      status: oneOf(['pending', 'approved', 'rejected', 'withdrawn']),
      decidedBy: nullable(id),
      decidedAt: nullable(instant),
      reason: nullable(string),
      createdAt: instant,
      revision: whole,
    },
    {decidedByName: nullable(string), ...optional},
  );

/**
 * What the API shows of each table's rows, in answers, sync and live events alike. A new column
 * stays private until it is named here.
 */
export const SHAPES = {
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

  entries: named('Entry', {
    id,
    orgId: id,
    userId: id,
    siteId: nullable(id),
    clientId: nullable(string),
    source: nullable(oneOf(SOURCES)),
    jobId: nullable(id),
    continuesId: nullable(id),
    firstClockIn: nullable(instant),
    workDate: date,
    clockIn: instant,
    clockOut: nullable(instant),
    breaks: list(object({id, entryId: id, ...breakTimes})),
    state: oneOf(['open', 'onBreak', 'closed']),
    standing: oneOf(['counted', 'held', 'void']),
    workedMin: whole,
    overtimeMin: whole,
    dailyOvertimeMin: whole,
    hours: HOURS,
    overtimeReasons: list(
      object(
        {...coded, rule: oneOf(Object.keys(OVERTIME_RULES))},
        {limitMin: whole, since: instant, earlierMin: whole},
      ),
    ),
    missedMeals: list(
      object(
        {meal: whole, problem: oneOf(MEAL_PROBLEMS), dueAt: instant},
        {start: instant, minutes: whole},
      ),
    ),
    mealDecision: nullable(
      object({choice: oneOf(MEAL_CHOICES), meals: list(whole)}),
    ),
    flags: list(string),
    openFlags: list(string),
    inReview: boolean,
    inLat: nullable(decimal),
    inLng: nullable(decimal),
    inDistanceM: nullable(decimal),
    inOnSite: nullable(boolean),
    outLat: nullable(decimal),
    outLng: nullable(decimal),
    outDistanceM: nullable(decimal),
    outOnSite: nullable(boolean),
    faceScore: nullable(decimal),
    faceResult: nullable(oneOf(['pass', 'fail', 'exempt'])),
    scheduledEnd: nullable(instant),
    overrunsAt: nullable(instant),
    lateClockOut: nullable(instant),
    editedBy: nullable(id),
    editedAt: nullable(instant),
    acceptedAt: nullable(instant),
    version: whole,
    revision: whole,
  }),

  auditLog: named('AuditRow', {
    id,
    orgId: id,
    entryId: id,
    userId: id,
    actorId: nullable(id),
    actorName: nullable(string),
    cause: string,
    version: whole,
    field: string,
    oldValue: nullable(string),
    newValue: nullable(string),
    reason: nullable(string),
    at: instant,
  }),

  corrections: request('Correction', {
    entryId: nullable(id),
    siteId: nullable(id),
    clientId: nullable(string),
    kind: oneOf(['change', 'missed_shift', 'clock_in']),
    source: oneOf(['person', 'punches']),
    refusal: nullable(string),
    tries: nullable(
      list(
        object(
          {at: instant},
          {refusal: string, siteId: id, distanceM: decimal},
        ),
      ),
    ),
    workDate: date,
    proposedIn: nullable(instant),
    proposedOut: nullable(instant),
    proposedBreaks: nullable(list(object(breakTimes))),
    proposedSwitches: nullable(
      list(
        object({
          at: instant,
          jobId: nullable(id),
          siteId: nullable(id),
          proved: boolean,
        }),
      ),
    ),
    unproved: boolean,
  }),

  leave: request('LeaveDay', {
    requestId: id,
    type: oneOf(LEAVE_TYPES),
    date,
    portion: oneOf(PORTIONS),
    minutes: nullable(whole),
    askedMinutes: nullable(whole),
    enteredBy: nullable(id),
    approvedBy: nullable(id),
    approvedAt: nullable(instant),
  }),

  payslips: named('Payslip', {
    id,
    orgId: id,
    userId: id,
    from: date,
    to: date,
    lines: list(
      object({date, code: oneOf(CODES), jobId: nullable(id), minutes: whole}),
    ),
    closedAt: instant,
    reopenedAt: nullable(instant),
    revision: whole,
  }),

  confirmations: named('Confirmation', {
    id,
    orgId: id,
    userId: id,
    from: date,
    to: date,
    status: oneOf(['confirmed', 'disputed']),
    figures: list(object({date, code: oneOf(CODES), minutes: whole})),
    note: string,
    createdAt: instant,
    revision: whole,
  }),

  livePositions: named('Position', {
    orgId: id,
    userId: id,
    lat: decimal,
    lng: decimal,
    accuracyM: decimal,
    mocked: boolean,
    updatedAt: instant,
  }),

  selfies: named('FaceCheck', {
    faceScore: decimal,
    faceResult: oneOf(['pass', 'fail']),
    attemptsLeft: whole,
    lockedUntil: nullable(instant),
  }),

  passkeys: named('Passkey', {
    id,
    name: nullable(string),
    createdAt: instant,
    lastUsedAt: nullable(instant),
  }),

  // As managers see it: that it was made, and nothing of what it erased.
  deletionRequests: named('DeletionRequest', {
    id,
    userId: id,
    scope: oneOf(SCOPES),
    source: oneOf(['app', 'web', 'manager', 'retention']),
    requestedBy: nullable(id),
    status: oneOf(['pending', 'completed']),
    requestedAt: instant,
    completedAt: nullable(instant),
  }),
};

/** The key under which a shape, and any that extends it, says which kind of record it shows. */
export const RECORD_KIND = Symbol('record kind');
Object.entries(SHAPES).forEach(([kind, shape]) => (shape[RECORD_KIND] = kind));

/** A deletion request as the person whom it is about sees it. */
export const DELETION_RECEIPT = extended('Receipt', SHAPES.deletionRequests, {
  withOrg: boolean,
  formerNumber: nullable(whole),
  counts: nullable(mapOf(whole)),
});

/** Just the fields that a shape names, for a row that leaves in a live event or a file. */
export const inShape = ({properties}, row) =>
  Object.fromEntries(Object.keys(properties).map(name => [name, row[name]]));
