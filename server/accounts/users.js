import {randomUUID} from 'node:crypto';
import {DEFAULT_RULES} from '@punchwell/rules/payRules';
import {Refusal} from '@punchwell/rules/refusal';

/** An address is unique within an organisation. Other organisations are never looked at. */
export async function refuseTakenEmail(db, orgId, email) {
  if (email && (await db.get('users', {orgId, email}))) {
    throw new Refusal('email_taken', {field: 'email'});
  }
}

const addSites = ({tx}, people) =>
  tx.append(
    'userSites',
    people.flatMap(({id: userId, siteIds}) =>
      siteIds.map((siteId, position) => ({userId, siteId, position})),
    ),
  );

async function assignSites(w, people) {
  if (people.length === 0) return;
  await w.tx.remove('userSites', {userId: people.map(({id}) => id)});
  await addSites(w, people);
}

const newUser = (w, fields) => ({
  email: null,
  role: 'employee',
  active: true,
  deactivatedAt: fields.active === false ? w.now : null,
  hourly: true,
  ruleSet: null,
  mealWaiver: false,
  pastRules: [],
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

/** Issues an account. `fields` holds at least `name`. */
export async function insertUser(w, {siteIds = [], ...fields}) {
  await refuseTakenEmail(w.tx, w.orgId, fields.email);
  const user = await w.insert('users', newUser(w, fields));
  await assignSites(w, [{id: user.id, siteIds}]);
  return {...user, siteIds};
}

/** Issues any number of accounts at once, each with its `id` and an address that is known to be free. */
export async function insertUsers(w, people) {
  const users = people.map(fields => newUser(w, fields));
  await w.insertMany(
    'users',
    users.map(({siteIds, ...fields}) => fields),
  );
  await addSites(w, users);
  return users;
}

/** Changes a person, and their sites too if `siteIds` is given. */
export async function updateUser(w, id, {siteIds, ...fields}) {
  if (siteIds) await assignSites(w, [{id, siteIds}]);
  return w.update('users', id, fields);
}

/** The same for any number of people at once. Each row has its `id`, and all have the same fields. */
export async function updateUsers(w, rows) {
  await assignSites(
    w,
    rows.filter(({siteIds}) => siteIds),
  );
  await w.updateEach(
    'users',
    rows.map(({siteIds, ...fields}) => fields),
  );
}

const FIRST_ORG = {founded: true};

/** Of two founders at once, the table's key lets one through. */
async function claimFirstOrg({store}, tx) {
  const closed = new Refusal('new_orgs_closed');
  if (await tx.get('firstOrg', FIRST_ORG)) throw closed;
  await tx.insert('firstOrg', FIRST_ORG).catch(error => {
    throw store.isDuplicate(error) ? closed : error;
  });
}

/**
 * Makes an organisation (`name`, `timeZone`) and its first manager, both or neither. With
 * `onlyFirst`, refuses if the server has ever had one. `alsoWrite(w, manager)` joins the write.
 */
export function foundOrg(
  ctx,
  orgFields,
  managerFields,
  {onlyFirst, alsoWrite} = {},
) {
  const org = {
    id: randomUUID(),
    ...DEFAULT_RULES,
    pastRules: [],
    createdAt: ctx.clock.now(),
    ...orgFields,
    revision: 1,
    lastRevision: 0,
  };
  const manager = {role: 'manager', hourly: false, ...managerFields};
  async function before(tx) {
    if (onlyFirst) await claimFirstOrg(ctx, tx);
    else await tx.upsert('firstOrg', FIRST_ORG, ['founded']);
    await tx.insert('orgs', org);
  }
  return ctx.write(
    org.id,
    async w => {
      const founder = await insertUser(w, manager);
      await alsoWrite?.(w, founder);
      return {org: await w.org(), manager: founder};
    },
    {before},
  );
}
