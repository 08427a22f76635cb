// Who may do what. The server enforces this table, and the app reads it to decide what to offer.

export const ROLES = ['employee', 'supervisor', 'bookkeeper', 'manager'];

// A permission's reach is the people whom it covers.

/** The whole organisation. */
export const EVERYONE = 'everyone';
/** The people who are assigned to one of the actor's sites. */
export const SITE_PEOPLE = 'sitePeople';
/** The employees among those, so never the actor, another supervisor or a manager. */
const SITE_EMPLOYEES = 'siteEmployees';

/** For each action, the roles that have it and how far. `own` gives it to everyone for themselves. */
export const PERMISSIONS = {
  seePeople: {
    own: true,
    supervisor: SITE_PEOPLE,
    bookkeeper: EVERYONE,
    manager: EVERYONE,
  },
  seeHours: {
    own: true,
    supervisor: SITE_PEOPLE,
    bookkeeper: EVERYONE,
    manager: EVERYONE,
  },
  seeSchedule: {own: true, supervisor: SITE_PEOPLE, manager: EVERYONE},
  seePositions: {own: true, supervisor: SITE_PEOPLE, manager: EVERYONE},
  seeFaceScores: {own: true, supervisor: SITE_EMPLOYEES, manager: EVERYONE},
  seeLeaveNotes: {own: true, supervisor: SITE_EMPLOYEES, manager: EVERYONE},
  seePayrollIds: {own: true, bookkeeper: EVERYONE, manager: EVERYONE},

  editHours: {supervisor: SITE_EMPLOYEES, manager: EVERYONE},
  review: {supervisor: SITE_EMPLOYEES, manager: EVERYONE},
  editSchedule: {supervisor: SITE_EMPLOYEES, manager: EVERYONE},
  runPayroll: {bookkeeper: EVERYONE, manager: EVERYONE},
  managePeople: {manager: EVERYONE},
  manageSites: {manager: EVERYONE},
  manageRules: {manager: EVERYONE},
};

/** How far the actor's role has an action, or undefined if it hasn't. At a kiosk no role has any. */
export const reachOf = ({role, atKiosk}, action) =>
  atKiosk ? undefined : PERMISSIONS[action][role];

export const rolesThatCan = action => ROLES.filter(role => can({role}, action));

const sharesSite = (actor, person) =>
  person.siteIds.some(id => actor.siteIds.includes(id));

const COVERS = {
  [EVERYONE]: () => true,
  [SITE_PEOPLE]: sharesSite,
  [SITE_EMPLOYEES]: (actor, person) =>
    person.role === 'employee' && sharesSite(actor, person),
};

/**
 * Whether `actor` may do `action` to the records of `person`, who is in the same organisation.
 * With no `person`, whether their role has the action at all.
 */
export function can(actor, action, person) {
  const reach = reachOf(actor, action);
  if (!person) return Boolean(reach);
  if (PERMISSIONS[action].own && person.id === actor.id) return true;
  return Boolean(reach) && COVERS[reach](actor, person);
}

/** An employee can do everything at a kiosk. Every other role has to sign in. */
export const needsEmail = role => role !== 'employee';

/** Whether someone is meant to clock in. A salaried manager or bookkeeper with no site isn't. */
export const clocksIn = person =>
  person.hourly ||
  person.siteIds.length > 0 ||
  reachOf(person, 'seeHours') !== EVERYONE;

export const isActiveManager = ({active, role}) => active && role === 'manager';

/** Whether `people` hold an active manager other than this person. */
export const hasOtherManager = ({id}, people) =>
  people.some(other => other.id !== id && isActiveManager(other));

/**
 * Whether `actor` may accept the entries and decide the requests of `person`. A manager's own go
 * to another manager, if `people` hold one.
 */
export const canReview = (actor, person, people) =>
  can(actor, 'review', person) &&
  !(person.id === actor.id && hasOtherManager(actor, people));
