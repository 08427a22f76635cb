import {domainToUnicode} from 'node:url';
import {findTimeZone, toInstant} from '@punchwell/rules/calendar';
import {PAIRING_CODE_LENGTH, PIN_LENGTH} from '@punchwell/rules/kiosks';
import {CODE_LENGTH, LONG_CODE} from '@punchwell/rules/limits';

// Each kind turns input, as people type it, into its one stored form, or gives null.

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE = /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const TIME = /^T([01]\d|2[0-3]):\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/;
const TIME_OF_DAY = /^([01]?\d|2[0-3]):([0-5]\d)(?::00)?$/;
const CONTROL = /(?![\t\n\r])\p{Cc}/u;
// More accents on one letter than any language has. Putting them in order takes quadratic time.
const PILED_MARKS = /\p{M}{31}/u;
// No character that would let one address be read as several, or as a mail header.
const WORD = '[^\\s@.,;:<>()[\\]"\\\\]+';
const EMAIL = new RegExp(`^${WORD}(\\.${WORD})*@${WORD}(\\.${WORD})+$`);

const ifLike = (pattern, value) => (pattern.test(value) ? value : null);

const text = typed =>
  CONTROL.test(typed) || PILED_MARKS.test(typed)
    ? null
    : typed.toWellFormed().normalize().trim();

/** One spelling of an address: a straight apostrophe, and its domain in its own letters. */
const respell = address =>
  address
    .replace(/[‘’‛ʼ´′＇]/g, "'")
    .replace(/(?<=@)[^@]+$/, domain =>
      /\P{ASCII}|xn--/u.test(domain)
        ? domainToUnicode(domain) || domain
        : domain,
    );

function email(typed) {
  // An address copied from a contact card often brings invisible direction marks along.
  const address = text(typed.replace(/\p{Cf}/gu, '')) ?? '';
  return ifLike(EMAIL, respell(address.toLowerCase()));
}

function date(typed) {
  const day = ifLike(DATE, typed.trim());
  // Date rolls 30 February over into March.
  return day && toInstant(day).startsWith(day) ? day : null;
}

function instant(typed) {
  const time = typed.trim().toUpperCase();
  const isShaped = date(time.slice(0, 10)) && TIME.test(time.slice(10));
  return isShaped ? new Date(time).toJSON() : null;
}

function timeOfDay(typed) {
  const [, hours, minutes] = TIME_OF_DAY.exec(typed.trim()) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : null;
}

/** A code in any letter case, with any spaces and dashes. */
function codeLike(pattern) {
  const whole = new RegExp(`^(${pattern})$`);
  return typed =>
    ifLike(
      whole,
      typed
        .normalize('NFKC')
        .replace(/[\s\p{Pd}]/gu, '')
        .toUpperCase(),
    );
}

export const KINDS = {
  text,
  line: typed => text(typed)?.replace(/\s+/g, ' ') ?? null,
  email,
  id: typed => ifLike(UUID, typed.trim().toLowerCase()),
  code: codeLike(`\\d{${CODE_LENGTH}}|[A-Z]{${LONG_CODE.length}}`),
  pairingCode: codeLike(`[A-Z]{${PAIRING_CODE_LENGTH}}`),
  dataCode: codeLike(`[A-Z]{${LONG_CODE.length}}`),
  pin: codeLike(`\\d{${PIN_LENGTH}}`),
  date,
  instant,
  timeOfDay,
  zone: findTimeZone,
};
