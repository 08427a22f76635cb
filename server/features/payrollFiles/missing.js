import {fullName} from '@punchwell/rules/names';
import {PAYROLL_FORMATS, namedCodes} from '@punchwell/rules/payrollFormats';
import {addUp} from '@punchwell/rules/periodPay';
import {Refusal} from '@punchwell/rules/refusal';
import {canSpell} from './formats/quickbooks.js';
import {hasUsableId} from './sheet.js';

export const MISSING_KINDS = [
  'setting',
  'code',
  'payroll_id',
  'own_name',
  'latin_name',
];

const MOST_NAMED = 10;

/** Why the payroll couldn't tell who a person is, if so. */
function problemWith(sheet, person) {
  if (sheet.format === 'quickbooks') {
    if (person.hasNamesake) return 'own_name';
    return !canSpell(fullName(person)) && 'latin_name';
  }
  const needsId = sheet.knowsBy === 'id' || person.hasNamesake;
  return needsId && !hasUsableId(sheet, person) && 'payroll_id';
}

/** What a vendor's file can't be made without: `{kind, name, userId}`, where `name` is a setting's, a code's or a person's. */
export function missingFrom(sheet) {
  if (!sheet.vendor) return [];
  const {format, settings, codes, people} = sheet;
  const totals = addUp(sheet.lines, ['userId', 'code']);
  const paid = new Set(totals.map(({userId}) => userId));
  const isUnset = value =>
    !value || (format === 'quickbooks' && !canSpell(value));
  const item = kind => name => ({kind, name, userId: null});

  return [
    ...Object.keys(PAYROLL_FORMATS[format].settings ?? {})
      .filter(name => isUnset(settings[name]))
      .map(item('setting')),
    ...namedCodes(format)
      .filter(
        code =>
          isUnset(codes[code]) && totals.some(total => total.code === code),
      )
      .map(item('code')),
    ...people
      .filter(({id}) => paid.has(id))
      .map(person => ({
        kind: problemWith(sheet, person),
        name: fullName(person),
        userId: person.id,
      }))
      .filter(({kind}) => kind),
  ];
}

export function refuseIfIncomplete(sheet) {
  const missing = missingFrom(sheet);
  if (missing.length === 0) return;
  const {t, vendor} = sheet;
  const WORDS = {setting: 'payroll.settings', code: 'payCodes'};
  const named = missing.slice(0, MOST_NAMED).map(({kind, name}) =>
    t(`payroll.missing.${kind}`, {
      name: WORDS[kind] ? t(`${WORDS[kind]}.${name}`) : name,
    }),
  );
  const list = named.join('; ') + (missing.length > MOST_NAMED ? '…' : '');
  throw new Refusal('file_incomplete', {vendor, list, missing});
}
