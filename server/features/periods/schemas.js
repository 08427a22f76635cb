import {CODES} from '@punchwell/rules/payCodes';
import {extended, named, string, whole} from '../../http/responses.js';
import {
  boolean,
  date,
  id,
  instant,
  list,
  nullable,
  object,
  oneOf,
} from '../../http/schemas.js';
import {HOURS} from '../../http/shapes/hours.js';
import {WARNING_KINDS} from './warnings.js';

const byJob = {code: oneOf(CODES), jobId: nullable(id), minutes: whole};

const total = named('PeriodTotal', {
  userId: id,
  ...byJob,
  adjustmentMin: whole,
});

const adjustment = named('Adjustment', {
  userId: id,
  date,
  hours: HOURS,
  lines: list(object(byJob)),
  causes: list(
    named('AdjustmentCause', {
      cause: string,
      entryId: nullable(id),
      leaveId: nullable(id),
      at: nullable(instant),
      actorName: nullable(string),
      reason: nullable(string),
    }),
  ),
});

export const listedPeriod = named('ListedPayPeriod', {
  from: date,
  to: date,
  status: oneOf(['open', 'closed']),
  closedAt: nullable(instant),
  closedBy: nullable(id),
  closedByName: nullable(string),
});

export const period = extended('PayPeriod', listedPeriod, {
  version: string,
  blockedBy: nullable(
    oneOf(['rules_unconfirmed', 'earlier_period_open', 'period_not_begun']),
  ),
  canReopen: boolean,
  totals: list(total),
  negativeTotals: list(total),
  adjustments: list(adjustment),
  warnings: list(
    named('PeriodWarning', {
      kind: oneOf(WARNING_KINDS),
      userId: id,
      id,
      date: nullable(date),
    }),
  ),
  warningCount: whole,
  quietKiosks: list(object({id, name: string, seenAt: instant, unsent: whole})),
  confirmations: list(
    named('PeriodAnswer', {
      userId: id,
      status: oneOf(['confirmed', 'disputed', 'lapsed']),
      note: string,
      createdAt: instant,
    }),
  ),
  superseded: list(
    named('SupersededClosing', {
      from: date,
      to: date,
      closedAt: instant,
      closedByName: nullable(string),
      reopenedAt: instant,
      reopenedByName: nullable(string),
      reason: string,
    }),
  ),
  difference: list(object({userId: id, ...byJob})),
});

export const openingBalance = named('OpeningBalance', {
  paid: HOURS,
  unpaid: HOURS,
  carried: HOURS,
});
