import {MAIL_TOPICS} from '@punchwell/rules/mail';
import {figuresOf} from '@punchwell/rules/overtime';
import {DEFAULT_RULES} from '@punchwell/rules/payRules';

// The server's migrations give old rows new fields but no new revision, so sync doesn't bring those
// rows again. These do the same to the rows that an earlier version left on the phone.

const withDefaults = rules => ({...DEFAULT_RULES, ...rules});

const NO_OWN_RULES = {ruleSet: null, mealWaiver: false};

const ALL_MAIL = Object.fromEntries(MAIL_TOPICS.map(topic => [topic, true]));

const reasonsOf = ({overtimeMin, dailyOvertimeMin}) =>
  Object.entries({
    weekly: overtimeMin - dailyOvertimeMin,
    daily: dailyOvertimeMin,
  })
    .filter(([, minutes]) => minutes > 0)
    .map(([rule, minutes]) => ({code: 'overtime', rule, minutes}));

const withHours = entry =>
  entry.hours
    ? entry
    : {
        jobId: null,
        mealDecision: null,
        ...entry,
        ...figuresOf(entry.workedMin, reasonsOf(entry)),
      };

const withSource = entry =>
  'source' in entry
    ? entry
    : {...entry, source: entry.clientId ? 'phone' : null};

/** Makes the upgrade that gives a row any of these fields that it lacks. */
function withFields(fields) {
  const names = Object.keys(fields);
  return row => (names.every(name => name in row) ? row : {...fields, ...row});
}

const UPGRADES = {
  orgs: org => ({
    rulesConfirmedAt: null,
    headTurn: true,
    browserClockIn: false,
    usesKiosks: false,
    ...withDefaults(org),
    pastRules: org.pastRules.map(withDefaults),
  }),
  users: ({pastHourly = [], ...user}) => ({
    jobIds: [],
    pin: 'none',
    pinIssuedAt: null,
    pinIssuedBy: null,
    ...NO_OWN_RULES,
    pastRules: pastHourly.map(past => ({...past, ...NO_OWN_RULES})),
    headTurn: true,
    ...('locale' in user && ALL_MAIL),
    ...user,
  }),
  shifts: withFields({
    jobId: null,
    draft: false,
    attendance: null,
    absentBy: null,
    absentAt: null,
  }),
  entries: entry => withSource(withHours(entry)),
  corrections: withFields({
    unproved: false,
    proposedSwitches: null,
  }),
  leave: day => ({
    requestId: day.id,
    type: 'sick',
    portion: 'whole',
    minutes: day.status === 'pending' ? null : 0,
    ...day,
  }),
};

/** Today's name for a kind that rows were stored under. */
export const kindNow = kind => (kind === 'sickDays' ? 'leave' : kind);

/** Stored rows of a kind, with the fields that the server would send today. */
export const upgraded = (kind, rows) =>
  UPGRADES[kind] ? rows.map(UPGRADES[kind]) : rows;
