import {randomUUID} from 'node:crypto';
import {Refusal} from '@punchwell/rules/refusal';

const emailTaken = () => new Refusal('email_taken', {field: 'email'});

export async function refuseTakenEmail(store, email) {
  if (await store.get('users', {email})) throw emailTaken();
}

/** For a write that gives someone an address, which another organisation may claim at that moment. */
export const orEmailTaken = (store, writing) =>
  writing.catch(error => {
    throw store.isDuplicate(error) ? emailTaken() : error;
  });

/** Issues an account. `fields` holds at least `name` and `email`. */
export async function insertUser(w, fields) {
  await refuseTakenEmail(w.tx, fields.email);
  return w.insert('users', {
    role: 'employee',
    active: true,
    deactivatedAt: fields.active === false ? w.now : null,
    siteIds: [],
    hourly: true,
    pastHourly: [],
    faceCheck: true,
    enrolledAt: null,
    lockedUntil: null,
    reminderLeadMin: 30,
    locale: 'en',
    erasedAt: null,
    formerNumber: null,
    createdAt: w.now,
    ...fields,
  });
}

const MOST_ALIASES = 20;

/** Changes to a person, plus a note of any name or address that they replace, for erasure to find. */
export function withAlias({name, email, aliases}, changes) {
  const after = {name, email, ...changes};
  if (after.name === name && after.email === email) return changes;
  const all = [...(aliases ?? []), {name, email}];
  return {...changes, aliases: all.slice(-MOST_ALIASES)};
}

/** Makes an organisation (`name`, `timeZone`) and its first manager, both or neither. */
export function foundOrg(ctx, orgFields, managerFields) {
  const org = {
    id: randomUUID(),
    weekStartDay: 1,
    overtimeDailyHours: 8,
    overtimeWeeklyHours: 40,
    paidBreakMaxMin: 0,
    pastRules: [],
    createdAt: ctx.clock.now(),
    ...orgFields,
    revision: 1,
    lastRevision: 0,
  };
  const manager = {role: 'manager', hourly: false, ...managerFields};
  const founding = ctx.write(
    org.id,
    async w => ({org: await w.org(), manager: await insertUser(w, manager)}),
    {before: tx => tx.insert('orgs', org)},
  );
  return orEmailTaken(ctx.store, founding);
}
