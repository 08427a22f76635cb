import {SAVED} from './saved.js';

// All that an upgrade changes on purpose. The tests fail on any other difference from version 1.0.

const CONFLICTS = {
  overlap: ['overlapOpen', 'overlapSettled'],
  no_clock_in: ['noClockInOpen', 'noClockInSettled'],
  voided_while_open: ['voidedWhileOpenOpen', 'voidedWhileOpenSettled'],
  account_ended: [
    'deactivatedOpen',
    'deactivatedSettled',
    'deletedOpen',
    'deletedSettled',
    'cutShort',
  ],
  out_of_order: [
    'outOfOrderOpen',
    'outOfOrderSettled',
    'clockInCameLastOpen',
    'clockInCameLastSettled',
    'tapNotShown',
  ],
  on_leave: ['onSickDayOpen', 'onSickDaySettled', 'sickDayApprovedWhileOpen'],
};

const causeOf = entryId =>
  Object.keys(CONFLICTS).find(cause =>
    CONFLICTS[cause].some(name => SAVED.entries[name] === entryId),
  );

const withCause = (flags, entryId) =>
  flags.map(flag => (flag === 'conflict' ? causeOf(entryId) : flag));

const withCauses = entry => ({
  ...entry,
  flags: withCause(entry.flags, entry.id),
  openFlags: withCause(entry.openFlags, entry.id),
});

const withRuleSet = rules => ({
  ...rules,
  ruleSet: 'standard',
  dayStartsAt: '00:00',
  fortnightFrom: null,
  doubleDailyHours: 0,
});

const withRuleSets = org => ({
  ...withRuleSet(org),
  pastRules: org.pastRules.map(withRuleSet),
  rulesConfirmedAt: null,
});

const withPastRules = ({pastHourly, ...user}) => ({
  ...user,
  ruleSet: null,
  pastRules: pastHourly.map(past => ({
    ...past,
    ruleSet: null,
    mealWaiver: false,
  })),
});

const withCodes = entry => ({
  ...entry,
  hours: [
    {code: 'regular', minutes: entry.workedMin - entry.overtimeMin},
    {code: 'overtime', minutes: entry.overtimeMin},
  ].filter(({minutes}) => minutes > 0),
});

/**
 * For a table of version 1.0, what one of its rows has become: `{table: [rows]}`, each row with at
 * least the columns to find. Every row of any other table must be there unchanged.
 */
export const ROW_BECOMES = {
  entries: entry => ({entries: [withCodes(withCauses(entry))]}),
  orgs: org => ({orgs: [withRuleSets(org)]}),
  users: ({siteIds, ...user}) => ({
    users: [withPastRules(user)],
    userSites: siteIds.map((siteId, position) => ({
      userId: user.id,
      siteId,
      position,
    })),
  }),
  sickDays: day => ({
    leave: [
      {
        ...day,
        requestId: day.id,
        type: 'sick',
        portion: 'whole',
        minutes: day.status === 'pending' ? null : 0,
      },
    ],
  }),
  // What they listed as unpaid is kept, as openingBalance.test.js shows.
  exports: () => ({}),
  payChanges: () => ({}),
  codes: ({guesses, ...code}) => ({codes: [code]}),
};

/** For a route, what its saved answer has become, or null if the route is gone. */
export const ANSWER_BECOMES = {
  '/exports': () => null,
  '/exports/:id': () => null,
  '/entries/:id': entry => withCodes(withCauses(entry)),
  '/org': withRuleSets,
  '/people': ({users}) => ({users: users.map(withPastRules)}),
};

/** For a layout of the timesheet CSV, what a saved line has become. */
export const LINE_BECOMES = {};
