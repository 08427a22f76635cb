import {OVERTIME_RULES} from '@punchwell/rules/hours/limits';
import {LEAVE_TYPES, PORTIONS} from '@punchwell/rules/leave';
import {MEAL_CHOICES, MEAL_PROBLEMS} from '@punchwell/rules/meals';
import {CODES} from '@punchwell/rules/payCodes';
import {SOURCES} from '@punchwell/rules/punch/source';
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
} from '../schemas.js';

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

/** What was worked, asked for and paid. */
export const HOURS_SHAPES = {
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
};
