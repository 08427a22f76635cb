import {stripVTControlCharacters} from 'node:util';
import {LIMITS} from '@punchwell/rules/limits';
import {comparableId, fullName} from '@punchwell/rules/names';
import {comparable} from '@punchwell/rules/words';
import {KINDS} from '../../http/kinds.js';

// What the cells of one row say. A reader gives null for "none", and throws a `Skip` for nonsense.

export class Skip {
  constructor(reason, details) {
    Object.assign(this, {reason, details});
  }
}

const NOTHING =
  /^([-–—.?\s]*|#?n\/?[ad]|none|null|nil|unknown|tbd|no( e-?mail)?|sin (correo|e-?mail)|no tiene|ninguno|#(ref|value|name)[!?])$/i;
const SUFFIX = /^(jr|sr|ii|iii|iv|hijo|md|rn|lpn|cna|cpa|phd)\.?$/i;
// What is left of an accent that was read in the wrong encoding.
const GARBLED = /\ufffd|[ÃÂ][\u00a1-\u00bf]|â€/;
const ADDRESS_IN_NAME = /[<(]?[^\s<(]+@[^\s>)]+[>)]?/;

const shortened = text => text.slice(0, LIMITS.name.max);

/** A cell as one line, less invisible marks and what a spreadsheet puts round a text to keep it one. */
const lineOf = cell =>
  KINDS.line(
    stripVTControlCharacters(cell)
      .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
      .replace(/^="(.*)"$|^'(?=[\d=+@-])|^"(.*)"$/, '$1$2'),
  );

function namePart(cell) {
  const text = cell.length <= 4 * LIMITS.name.max ? lineOf(cell) : null;
  if (text === null || GARBLED.test(text)) throw new Skip('bad_name');
  return /^([-–—.?\s]*|#?n\/a)$/i.test(text) ? '' : text;
}

/** "Ruiz, Ana M" turned round. `initial` tells namesakes apart, and isn't part of the name. */
function readWholeName(text) {
  const [last, ...rest] = text.split(/ ?, ?/).filter(Boolean);
  const given = rest.filter(part => !SUFFIX.test(part));
  if (given.length !== 1) return {name: text};
  const [, firstName, initial] = /^(.+?)(?: (\p{L})\.?)?$/u.exec(given[0]);
  const lastName = [last, ...rest.filter(part => SUFFIX.test(part))].join(' ');
  return {name: fullName({firstName, lastName}), firstName, lastName, initial};
}

/** `{name}`, with `firstName` and `lastName` if the row tells them apart. `name` may be empty. */
export function readName({
  name,
  firstName,
  middleName,
  lastName,
  secondLastName,
}) {
  const first = namePart(firstName);
  const last = [lastName, secondLastName]
    .map(namePart)
    .filter(Boolean)
    .join(' ');
  const whole = namePart(
    name.slice(0, 4 * LIMITS.name.max + 1).replace(ADDRESS_IN_NAME, ''),
  ).replace(/^"(.*)"$/, '$1');
  let read;
  if (!first || !last) read = readWholeName(whole || first || last);
  // The column that was taken for the first name holds the whole one.
  else if (
    first.includes(last) &&
    comparable(first) !== comparable(last) &&
    /[ ,]/.test(first) &&
    (first.endsWith(` ${last}`) || first.startsWith(`${last},`))
  )
    read = readWholeName(first);
  else read = {name: `${first} ${last}`, firstName: first, lastName: last};

  const isName = read.name === '' || /\p{L}/u.test(read.name);
  if (!isName || [...read.name].length > LIMITS.name.max)
    throw new Skip('bad_name');
  const middle = NOTHING.test(middleName) ? '' : shortened(middleName);
  return {...read, initial: comparable(read.initial ?? middle)[0]};
}

/** The first address in a cell, which may hold several, or a name as well. */
function addressIn(cell) {
  if (cell.length > 4 * LIMITS.email.max) return null;
  const [, bracketed] = /[<(]([^<>()]+@[^<>()]+)[>)]/.exec(cell) ?? [];
  const [first] = (bracketed ?? cell)
    .replace(/^['"]?(mailto:)?|["]$/gi, '')
    .split(/(?<=@[^@\s]+\.\p{L}+)\s*(?::::|[\s,;/|])|\.$/u);
  const address = KINDS.email(first);
  return address?.length <= LIMITS.email.max ? address : null;
}

export function readEmail({email, otherEmail, name}) {
  const filled = [email, otherEmail].filter(cell => !NOTHING.test(cell));
  const beside = shortened(name).includes('@')
    ? ADDRESS_IN_NAME.exec(name.slice(0, 4 * LIMITS.name.max))?.[0]
    : null;
  // Rows that were pasted as "Ana Ruiz ana@example.com" have both in one cell.
  const cells =
    beside && (email === name || filled.length === 0)
      ? [beside]
      : filled.filter(cell => cell !== name);
  const address = cells.map(addressIn).find(Boolean);
  if (!address && cells.length > 0)
    throw new Skip('bad_email', {value: shortened(cells[0])});
  return address ?? null;
}

export function readPayrollId({payrollId: cell}) {
  if (NOTHING.test(cell)) return null;
  const id = lineOf(shortened(cell))?.replace(/^(\d+)[.,]0{1,2}$/, '$1');
  // A spreadsheet has rounded a long number such as 4.17E+11.
  if (!id || id.length > LIMITS.payrollId.max || /^[\d.,]+e\+\d+$/i.test(id))
    throw new Skip('bad_payroll_id', {value: shortened(cell)});
  return comparableId(id) ? id : null;
}

const GONE =
  /^(terminat|inactiv|not?activ|nolonger|deactivat|archiv|former|retired|deceased|resign|dismiss|separated|left$|leaver|baja$|cesad|despedid|jubilad|retirad|exemplead|(no|n|t|false|falso|0)$)/;
const PRESENT = /^(activ|employed|current|alta$|(yes|y|si|true|verdadero|1)$)/;

/** The dates that a text may mean, such as both readings of 03/04/2027. Five digits are a spreadsheet's count of days. */
function datesIn(text) {
  if (/^\d{5}([.,]\d+)?$/.test(text))
    return [Date.UTC(1899, 11, 30 + parseInt(text, 10))];
  const [, a, b, c] = /^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})/.exec(text) ?? [];
  if (!a) return [Date.parse(`${text} UTC`)];
  const year = c.length === 2 ? `20${c}` : c;
  const readings =
    a.length === 4
      ? [[a, b, c]]
      : [
          [year, a, b],
          [year, b, a],
        ];
  return readings
    .filter(([, month]) => month <= 12)
    .map(([y, month, day]) => Date.UTC(y, month - 1, day));
}

/** Someone whose last day is certainly still to come hasn't left. */
export function hasLeft({status, leftOn}, today) {
  const [state, left] = [status, leftOn].map(cell =>
    comparable(shortened(cell)),
  );
  if (GONE.test(state)) return true;
  if (PRESENT.test(state)) return false;
  if (!/[1-9]/.test(left) || left === '1')
    return PRESENT.test(left) && !/^activ/.test(left);
  const dates = datesIn(shortened(leftOn));
  return !(dates.length > 0 && dates.every(date => date >= Date.parse(today)));
}

/** A cell of sites or jobs, as a list that the cells of a person's other rows can join. */
export const readList = cell =>
  NOTHING.test(cell)
    ? []
    : [lineOf(cell.slice(0, 4 * LIMITS.name.max))].filter(Boolean);
