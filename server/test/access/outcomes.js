// What each caller gets when they send a request about each person. These tables are written out
// from the roles' descriptions, and on purpose not computed from rules/access.js.
//
// The callers are the four roles and an `outsider`, who manages another organisation. The people
// are the caller's `self`, an `employee` at the caller's site, an employee `elsewhere`, and a
// `supervisor` and a `manager` at the caller's site.

/** It succeeds, and the answer has what the case says that it `shows`. */
export const YES = 'yes';
/** The caller isn't turned away, but neither sees nor changes anything of the person's. */
export const APART = 'apart';
// Any other outcome is the code of a refusal, which shows and changes nothing.
const UNSEEN = 'not_found';
export const NO = 'managers_only';

const everyone = (self, others) => ({
  employee: {self, employee: others},
  supervisor: {self, employee: others, elsewhere: others},
  bookkeeper: {self, employee: others},
  manager: {self, employee: others},
  outsider: {employee: others === APART ? APART : UNSEEN},
});

const ANYONES = {self: YES, employee: YES, elsewhere: YES, manager: YES};

/** The table for the same request when it names nobody, such as a list. */
export const namingNobody = table =>
  JSON.parse(JSON.stringify(table), (key, outcome) =>
    outcome === UNSEEN ? APART : outcome,
  );

/** A request about whoever sends it. */
export const OWN = everyone(YES, APART);

/** A request that names a record, which only its owner may send. */
export const OWNER_ONLY = everyone(YES, UNSEEN);

/** What the whole organisation shares. */
export const SHARED = namingNobody(everyone(YES, YES));

export const SEE_HOURS = {
  ...OWNER_ONLY,
  supervisor: {...ANYONES, supervisor: YES, elsewhere: UNSEEN},
  bookkeeper: ANYONES,
  manager: ANYONES,
};

export const SEE_SCHEDULE = {
  ...SEE_HOURS,
  bookkeeper: {self: YES, employee: APART},
};

export const MANAGERS_ONLY = {
  ...everyone(NO, NO),
  supervisor: {self: NO, employee: NO, elsewhere: NO, manager: NO},
  manager: {self: YES, employee: YES},
};

export const PAYROLL = {...MANAGERS_ONLY, bookkeeper: MANAGERS_ONLY.manager};

/** Changing someone's entries or shifts. */
export const HANDLE = {
  ...MANAGERS_ONLY,
  supervisor: {
    self: NO,
    employee: YES,
    elsewhere: UNSEEN,
    supervisor: NO,
    manager: NO,
  },
  manager: ANYONES,
};

/** Accepting entries and deciding requests, in an organisation with several managers. */
export const DECIDE = {...HANDLE, manager: {...ANYONES, self: 'own_review'}};

/** Of whom, besides themselves, each role sees each private value in the records that it sees. */
export const SEES_PRIVATE = {
  position: {
    supervisor: ['employee', 'supervisor', 'manager'],
    manager: ['employee', 'elsewhere', 'manager'],
  },
  faceScore: {
    supervisor: ['employee'],
    manager: ['employee', 'elsewhere', 'manager'],
  },
  leaveNote: {
    supervisor: ['employee'],
    manager: ['employee', 'elsewhere', 'manager'],
  },
};
