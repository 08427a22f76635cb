import {isActiveManager, needsEmail} from '@punchwell/rules/access';
import {Refusal} from '@punchwell/rules/refusal';
import {lockPermitted} from '../../access/guard.js';
import {
  insertUser,
  refuseTakenEmail,
  updateUser,
} from '../../accounts/users.js';
import {withAlias} from '../../accounts/aliases.js';
import {resendName} from '../../record/names.js';
import {findVisible, managersOf, visibleTo} from '../../access/scope.js';
import {noteAccountChange} from '../../accounts/accessChanges.js';
import {followActive} from '../../accounts/deactivation.js';
import {cancelMails} from '../../mail/outbox.js';
import {checkUnchanged} from '../../record/conflicts.js';
import {personRulesAfter} from '../../record/ruleStart.js';
import {checkJobs} from '../../record/entryJobs.js';
import {inheritPay} from '../../record/heirs.js';
import {saveOnce} from '../../saveOnce.js';
import {askToProveAddress, moveAccount} from './addresses.js';
import {invitePerson} from './invitations.js';
import {payrollFieldsAfter} from './payrollFields.js';
import {assignable} from './sites.js';

/** A write of one person, by someone who may still make these changes when its turn comes. */
function writePerson(ctx, {user, session, body}, work) {
  const isPayrollOnly = Object.keys({...body, ...body.was}).every(name =>
    ['payrollId', 'was'].includes(name),
  );
  const action = isPayrollOnly ? 'runPayroll' : 'managePeople';
  return ctx.write(user.orgId, async w => {
    const manager = await lockPermitted(ctx, w.tx, session, action);
    return work(w, manager);
  });
}

export const listPeople = ({store}, caller) =>
  store.list('users', visibleTo(caller, 'users'), {orderBy: ['name', 'id']});

async function refuseLastManager(w) {
  if ((await w.tx.count('users', managersOf(w.orgId))) === 1) {
    throw new Refusal('last_manager');
  }
}

function checkHasEmail({role = 'employee', email}) {
  if (needsEmail(role) && !email) {
    throw new Refusal('email_needed', {field: 'email'});
  }
}

/** The columns to store for what a manager asked. */
async function checkedChanges(w, manager, before, asked) {
  const after = {...before, ...asked};
  const changes = {...asked, ...(await payrollFieldsAfter(w, before, asked))};
  if (isActiveManager(before) && !isActiveManager(after)) {
    await refuseLastManager(w);
  }
  if (asked.jobIds) {
    changes.jobIds = await checkJobs(w, 'jobIds', asked.jobIds, before.jobIds);
  }
  if (asked.siteIds) {
    changes.siteIds = await assignable(w, asked.siteIds, before.siteIds);
  }
  Object.assign(changes, await personRulesAfter(w, before, asked, manager.id));
  if (after.active !== before.active) {
    changes.deactivatedAt = after.active ? null : w.now;
  }
  return changes;
}

async function applyChanges(ctx, w, manager, before, fields) {
  const {id} = before;
  const {email = before.email, ...asked} = fields;
  if (before.erasedAt) throw new Refusal('person_erased');
  // From their first sign-in, the language is their own choice.
  if (!before.neverSignedIn) delete asked.locale;
  if ('role' in fields || 'email' in fields) {
    // One's own address stays until a code proves another, so it is never cleared.
    checkHasEmail({...before, ...(id !== manager.id && asked), email});
  }
  const changes = await checkedChanges(w, manager, before, asked);
  let person = await updateUser(w, id, withAlias(before, changes, manager));
  // Only now that their row is locked can no invitation be on its way to the outbox.
  if (before.active && !person.active) await cancelMails(w.tx, id);

  if (person.name !== before.name) {
    await resendName(w, id);
    await inheritPay(ctx, w, [person]);
  }
  if (email !== before.email) {
    if (id === manager.id) await refuseTakenEmail(w.tx, w.orgId, email);
    else person = await moveAccount(ctx, w, person, email, 'addressChanged');
  }
  await followActive(w, before, person, manager.id);
  await noteAccountChange(w, before, person, manager.id);
  return person;
}

async function issueAccount(ctx, w, {locale}, fields) {
  checkHasEmail(fields);
  const siteIds = await assignable(w, fields.siteIds ?? []);
  const person = await insertUser(w, {
    ...fields,
    ...(await payrollFieldsAfter(w, null, fields)),
    siteIds,
    jobIds: await checkJobs(w, 'jobIds', fields.jobIds ?? []),
    locale: fields.locale ?? locale,
    neverSignedIn: true,
  });
  await inheritPay(ctx, w, [person]);
  return invitePerson(ctx, w, person);
}

export const addPerson = (ctx, caller, body) =>
  writePerson(ctx, caller, (w, manager) =>
    saveOnce(w, 'users', [manager.id], body, (fields, earlier) =>
      earlier
        ? applyChanges(ctx, w, manager, earlier, fields)
        : issueAccount(ctx, w, manager, fields),
    ),
  );

/** A manager's own new address isn't stored here. It is mailed a code, to prove it with. */
export async function changePerson(ctx, caller, id, {was, ...asked}) {
  const person = await writePerson(ctx, caller, async (w, manager) => {
    const before = await findVisible(w.tx, manager, 'users', id);
    checkUnchanged(before, was, {
      ...asked,
      ...(asked.payrollId === '' && {payrollId: null}),
    });
    return applyChanges(ctx, w, manager, before, asked);
  });
  if (person.active && asked.email && asked.email !== person.email) {
    await askToProveAddress(ctx, person, asked.email);
  }
  return person;
}
