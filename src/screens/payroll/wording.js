import {sumHours} from '@punchwell/rules/payCodes';
import {PAYROLL_FORMATS} from '@punchwell/rules/payrollFormats';
import {changeTexts, lineText} from '@utils/hoursWording';
import {joinFacts} from '@utils/wording';

/** Lines added up by code, each in words such as "2 h overtime". */
export const hoursTexts = (t, f, lines) =>
  sumHours(lines).map(line => lineText(t, line, f.duration));

/** Lines that cancel out have only moved between jobs or sites. */
export const changeText = (t, f, lines) =>
  joinFacts(...changeTexts(t, f, lines)) || t('payroll.moved');

export const causesText = (t, {causes}) =>
  joinFacts(
    ...new Set(
      causes.map(({cause}) =>
        t([`payroll.causes.${cause}`, 'payroll.causes.edit']),
      ),
    ),
  );

export const formatName = (t, format) =>
  PAYROLL_FORMATS[format].vendor ?? t(`payroll.file.formats.${format}`);

export const formatOptions = t =>
  Object.keys(PAYROLL_FORMATS).map(value => ({
    value,
    label: formatName(t, value),
  }));

/** `closed`, `ended`, `running` or `coming`. */
export function stageOf({from, to, status}, today) {
  if (status === 'closed') return 'closed';
  if (to < today) return 'ended';
  return from <= today ? 'running' : 'coming';
}
