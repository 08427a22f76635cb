import {PAY_RULES} from '@punchwell/rules/payRules';

// Lists of what may be shown, so that a new column stays private until it is named here.

const ORG_FIELDS = [
  'id',
  'name',
  ...PAY_RULES,
  'pastRules',
  'createdAt',
  'revision',
];

const TEAM_FIELDS = [
  'id',
  'orgId',
  'role',
  'name',
  'email',
  'active',
  'deactivatedAt',
  'siteIds',
  'hourly',
  'pastHourly',
  'faceCheck',
  'enrolledAt',
  'lockedUntil',
  'erasedAt',
  'formerNumber',
  'createdAt',
  'revision',
];

const OWN_FIELDS = [...TEAM_FIELDS, 'reminderLeadMin', 'locale'];

export const pick = (row, fields) =>
  Object.fromEntries(fields.map(field => [field, row[field]]));

export const presentOrg = org => pick(org, ORG_FIELDS);

/** A person as `viewer` may see them: themselves, or one of their managers. */
export const presentUser = (user, viewer = user) =>
  pick(user, user.id === viewer.id ? OWN_FIELDS : TEAM_FIELDS);
