import {PAY_CODES, sumHours} from '@punchwell/rules/payCodes';
import {signedDuration, unbroken} from './wording';

/** For where there is little room, such as "7:05". */
export const hoursAndMinutes = minutes =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

/** A line of hours in words, such as "2 h overtime". `write` words its minutes. */
export const lineText = (t, {code, minutes}, write) =>
  t([`timesheets.amounts.${code}`, 'hours.amount'], {
    length: write(minutes),
    name: t(`payCodes.${code}`).toLowerCase(),
  });

/** Changed lines added up by code, each in words such as "+2 h overtime". */
export const changeTexts = (t, f, lines) =>
  sumHours(lines).map(line =>
    lineText(t, line, minutes => unbroken(signedDuration(f, minutes))),
  );

/** Whether a line is paid on top of plain time: overtime, double time or a premium. */
export function isExtra({code}) {
  const {worked, aboveRegular, leave} = PAY_CODES[code];
  return Boolean(aboveRegular) || !(worked || leave);
}

/** Each extra line of `hours`, in words. */
export const extraTexts = (t, f, hours) =>
  hours.filter(isExtra).map(line => lineText(t, line, f.duration));

export const extraChips = (t, f, hours) =>
  extraTexts(t, f, hours).map(label => ({tone: 'violet', label}));
