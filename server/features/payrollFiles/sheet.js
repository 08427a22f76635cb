import {comparableId, fullName, payrollNames} from '@punchwell/rules/names';
import {PAYROLL_FORMATS, fileSettings} from '@punchwell/rules/payrollFormats';
import {addUp} from '@punchwell/rules/periodPay';
import {groupBy} from '@punchwell/rules/totals';
import {namesById} from '../../record/namesById.js';
import {periodLines} from '../../record/periods.js';
import {translator} from '../../translations/index.js';

/** Everyone as payroll knows them, by last name. */
async function readPeople(db, orgId, language) {
  const t = translator(language);
  const users = await db.list('users', {orgId}, {orderBy: ['createdAt', 'id']});
  const idOf = user =>
    comparableId(user.payrollId ?? user.formerPayrollId ?? '');
  // Under an id that someone else has been given, a deleted person's hours would be paid to them.
  const holders = groupBy(users, idOf);
  const ownFormerId = user =>
    holders.get(idOf(user)).length === 1 ? user.formerPayrollId : null;
  const asKnown = ({formerNumber: number, ...user}) =>
    number
      ? {
          ...user,
          payrollId: ownFormerId(user),
          firstName: '',
          lastName: t('timesheets.formerEmployee', {number}),
        }
      : {...user, ...payrollNames(user)};
  const people = users.map(asKnown);

  const nameKey = person => fullName(person).toLowerCase();
  const namesakes = groupBy(people, nameKey);
  const {compare} = new Intl.Collator(language, {numeric: true});
  return people
    .map(person => ({
      ...person,
      hasNamesake: namesakes.get(nameKey(person)).length > 1,
    }))
    .sort(
      (a, b) =>
        compare(a.lastName, b.lastName) || compare(a.firstName, b.firstName),
    );
}

/** Whether a format can find a person by their payroll id. QuickBooks has no place for one. */
export const hasUsableId = ({format, idPattern = /./}, {payrollId}) =>
  format !== 'quickbooks' && Boolean(payrollId) && idPattern.test(payrollId);

/** Splits lines into those that a vendor's file can carry, and totals that are left to enter `byHand`. */
function setAside(sheet, lines) {
  const fields = ['userId', 'code', ...(sheet.byJob ? ['jobId'] : [])];
  const keyOf = line => fields.map(name => line[name]).join();
  const unknown = new Set(
    sheet.people
      .filter(person => person.erasedAt && !hasUsableId(sheet, person))
      .map(({id}) => id),
  );
  const causeOf = ({userId, minutes}) =>
    unknown.has(userId) ? 'deleted' : minutes < 0 && 'negative';

  const byHand = addUp(lines, fields)
    .filter(causeOf)
    .map(total => ({jobId: null, ...total, cause: causeOf(total)}));
  const leftOut = new Set(byHand.map(keyOf));
  return {byHand, lines: lines.filter(line => !leftOut.has(keyOf(line)))};
}

/** All that a period's file is written from, with the format's own row of `PAYROLL_FORMATS`. */
export async function readSheet(db, org, period, {format, language}) {
  const sheet = {
    ...PAYROLL_FORMATS[format],
    ...fileSettings(format, org.fileSettings[format]),
    format,
    org,
    period,
    t: translator(language),
    people: await readPeople(db, org.id, language),
    jobNames: await namesById(db, 'jobs', org.id),
    siteNames: await namesById(db, 'sites', org.id),
  };
  const lines = await periodLines(db, org, period);
  return {
    ...sheet,
    ...(sheet.vendor ? setAside(sheet, lines) : {lines, byHand: []}),
  };
}
