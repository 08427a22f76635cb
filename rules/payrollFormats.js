import {CODES} from './payCodes.js';

const ANY_TEXT = /^.{1,100}$/;

/**
 * The files that a pay period can be written as. A format with a `vendor` needs a closed period,
 * and can't carry a negative total.
 *
 * - `knowsBy`: whether that payroll finds a person by `id` or by `name`.
 * - `idPattern`: what it takes as a payroll id.
 * - `byJob`: it has a row for each of a person's jobs.
 * - `settings`: what it needs to be told, each with a `pattern` or `options`, and any `preset`.
 * - `codes`: what it calls each pay code unless told otherwise. `fixedCodes` have columns of their own.
 */
export const PAYROLL_FORMATS = {
  csv: {byJob: true},
  xlsx: {byJob: true},
  gusto: {
    vendor: 'Gusto',
    knowsBy: 'name',
    byJob: true,
    codePattern: ANY_TEXT,
    codes: {
      regular: 'regular_hours',
      overtime: 'overtime_hours',
      double: 'double_overtime_hours',
      meal_premium: 'missed_break_hours',
      sick: 'sick_hours',
      vacation: 'pto_hours',
      holiday: 'holiday_hours',
    },
  },
  'adp-wfn': {
    vendor: 'ADP Workforce Now',
    knowsBy: 'id',
    idPattern: /^\d{1,6}$/,
    settings: {
      companyCode: {pattern: /^[A-Za-z\d]{2,3}$/},
      batchId: {pattern: /^[A-Za-z\d]{1,8}$/, preset: '01'},
      fileName: {options: ['PRcccEPI', 'EPIcccbb'], preset: 'PRcccEPI'},
    },
    codePattern: /^[A-Za-z\d]{1,10}$/,
    fixedCodes: ['regular', 'overtime'],
  },
  'adp-run': {
    vendor: 'ADP RUN',
    knowsBy: 'id',
    settings: {companyId: {pattern: /^[\w-]{1,20}$/}},
    codePattern: /^[\w -]{1,20}$/,
    codes: {regular: 'REG', overtime: 'OVT'},
  },
  paychex: {
    vendor: 'Paychex',
    knowsBy: 'id',
    idPattern: /^[A-Za-z\d]{1,10}$/,
    settings: {clientId: {pattern: /^[\w-]{1,8}$/}},
    codePattern: /^.{1,20}$/,
  },
  quickbooks: {
    vendor: 'QuickBooks Desktop',
    knowsBy: 'name',
    settings: {
      companyName: {pattern: ANY_TEXT},
      companyCreateTime: {pattern: /^\d{1,12}$/},
      nameOrder: {options: ['firstLast', 'lastFirst'], preset: 'firstLast'},
    },
    codePattern: ANY_TEXT,
  },
};

/** The pay codes whose names in a format are settings. */
export function namedCodes(format) {
  const {vendor, fixedCodes = []} = PAYROLL_FORMATS[format];
  return vendor ? CODES.filter(code => !fixedCodes.includes(code)) : [];
}

/** A format's `{settings, codes}`: what was `saved`, over its presets. */
export function fileSettings(format, saved) {
  const {settings = {}, codes} = PAYROLL_FORMATS[format];
  const presets = Object.entries(settings)
    .filter(([, {preset}]) => preset)
    .map(([name, {preset}]) => [name, preset]);
  return {
    settings: {...Object.fromEntries(presets), ...saved?.settings},
    codes: {...codes, ...saved?.codes},
  };
}

/** The first of these settings or codes that the format can't take, as `{code, field}`, or null. */
export function fileSettingsProblem(format, {settings, codes}) {
  const rules = PAYROLL_FORMATS[format];
  const wrongSetting = Object.keys(settings).find(name => {
    const {pattern, options} = rules.settings?.[name] ?? {};
    return !(
      options?.includes(settings[name]) ?? pattern?.test(settings[name])
    );
  });
  const wrongCode = Object.keys(codes).find(
    code =>
      !namedCodes(format).includes(code) ||
      !rules.codePattern.test(codes[code]),
  );
  const field =
    (wrongSetting && `settings.${wrongSetting}`) ??
    (wrongCode && `codes.${wrongCode}`);
  const value = settings[wrongSetting] ?? codes[wrongCode];
  return field ? {code: 'file_setting_invalid', field, value} : null;
}
