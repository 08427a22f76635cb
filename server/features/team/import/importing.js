import {randomUUID} from 'node:crypto';
import {workDateOf} from '@punchwell/rules/payRules';
import {hasNames} from '@punchwell/rules/peopleImport';
import {Refusal} from '@punchwell/rules/refusal';
import {lockPermitted} from '../../../access/guard.js';
import {noteAccountChanges} from '../../../accounts/accessChanges.js';
import {withAlias} from '../../../accounts/aliases.js';
import {insertUsers, updateUsers} from '../../../accounts/users.js';
import {inheritPay} from '../../../record/heirs.js';
import {resendName} from '../../../record/names.js';
import {invitedAsAdded} from '../invitations.js';
import {assignable} from '../sites.js';
import {describeImport} from './answer.js';
import {planImport} from './plan.js';

const CHANGEABLE = [
  'id',
  'name',
  'firstName',
  'lastName',
  'payrollId',
  'aliases',
  'siteIds',
  'jobIds',
];

async function readList(
  ctx,
  {id, orgId},
  {file, text, sheet, hasHeadings, columns},
) {
  if (!file && !text) throw new Refusal('field_required', {field: 'file'});
  const org = await ctx.store.get('orgs', {id: orgId});
  const today = workDateOf(org, ctx.clock.now());
  const usesJobs = await ctx.store.get('jobs', {orgId, retired: false});
  const leftOut = usesJobs ? [] : ['jobs'];
  return ctx.queues.reports(id, () =>
    ctx.readStaffList({
      file,
      text,
      sheet,
      hasHeadings,
      columns,
      today,
      leftOut,
    }),
  );
}

const PLANNED_ON = ['users', 'sites', 'jobs'];

/** The plan for a list, with the `revision` of the organisation that it holds for. */
async function planFor({tx, orgId}, {rows}, {siteIds = []}) {
  const {lastRevision: revision} = await tx.get('orgs', {id: orgId});
  const plan = planImport(rows, {
    siteIds: await assignable({tx, orgId}, siteIds),
    users: await tx.list('users', {orgId, erasedAt: null}),
    sites: await tx.list('sites', {orgId}),
    jobs: await tx.list('jobs', {orgId}),
  });
  return {...plan, revision};
}

async function isOutdated({tx, orgId}, {revision}) {
  for (const kind of PLANNED_ON) {
    if (await tx.get(kind, {orgId, revision: {gt: revision}})) return true;
  }
  return false;
}

async function saveChanges(ctx, w, manager, people) {
  const changes = people
    .filter(({user, fields}) => user && Object.keys(fields).length > 0)
    .map(({user, fields}) => ({
      before: user,
      after: {...user, ...withAlias(user, fields, manager)},
    }));
  await updateUsers(
    w,
    changes.map(({after}) =>
      Object.fromEntries(CHANGEABLE.map(name => [name, after[name]])),
    ),
  );
  await noteAccountChanges(w, changes, manager.id);
  const renamed = changes
    .filter(({before, after}) => before.name !== after.name)
    .map(({after}) => after);
  if (renamed.length === 0) return;
  await resendName(
    w,
    renamed.map(({id}) => id),
  );
  await inheritPay(ctx, w, renamed);
}

/** Gives each new person their `id`, and answers with their rows. */
function saveNew(ctx, w, people, {locale, invite}) {
  const added = people.filter(({user}) => !user);
  const rows = added.map(person => {
    person.id = randomUUID();
    const {id, fields} = person;
    return {id, ...fields, active: true, locale, neverSignedIn: true};
  });
  return insertUsers(w, invite ? invitedAsAdded(ctx, w, rows) : rows);
}

/**
 * Previews a staff list, or saves it in one write. Other writes wait for that one, so the plan is made
 * beforehand. It is made again if the team has changed since, such as by a second manager's import.
 */
export async function importPeople(ctx, {user, session, language}, asked) {
  const list = await readList(ctx, user, asked);
  const {orgId} = user;
  const early = await ctx.store.snapshot(tx =>
    planFor({tx, orgId}, list, asked),
  );
  if (asked.preview) return describeImport(list, early, language);
  if (list.isGuess || (early.people.length === 0 && !hasNames(list.columns))) {
    throw new Refusal('import_no_headings');
  }

  async function save(w) {
    const plan = (await isOutdated(w, early))
      ? await planFor(w, list, asked)
      : early;
    const {locale = user.locale, invite} = asked;
    const added = await saveNew(ctx, w, plan.people, {locale, invite});

    await w.holdPunches();
    const manager = await lockPermitted(ctx, w.tx, session, 'managePeople');
    await saveChanges(ctx, w, manager, plan.people);
    await inheritPay(ctx, w, added);
    const invited = added.filter(({invitationDue}) => invitationDue).length;
    return {...plan, invited};
  }
  const saved = await ctx.write(orgId, save, {isLong: true});
  return describeImport(list, saved, language);
}
