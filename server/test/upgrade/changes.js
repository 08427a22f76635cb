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
  on_sick_day: [
    'onSickDayOpen',
    'onSickDaySettled',
    'sickDayApprovedWhileOpen',
  ],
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

/**
 * For a table of version 1.0, what one of its rows has become: `{table: [rows]}`, each row with at
 * least the columns to find. Every row of any other table must be there unchanged.
 */
export const ROW_BECOMES = {
  entries: entry => ({entries: [withCauses(entry)]}),
  users: ({siteIds, ...user}) => ({
    users: [user],
    userSites: siteIds.map((siteId, position) => ({
      userId: user.id,
      siteId,
      position,
    })),
  }),
  codes: ({guesses, ...code}) => ({codes: [code]}),
};

/** For a route, what its saved answer has become, or null if the route is gone. */
export const ANSWER_BECOMES = {
  '/entries/:id': withCauses,
};

/** For a layout of the timesheet CSV, what a saved line has become. */
export const LINE_BECOMES = {};
