import {randomInt} from 'node:crypto';
import {MINUTE_MS, addMs} from '@punchwell/rules/calendar';
import {CODE_LENGTH} from '@punchwell/rules/limits';
import {Refusal} from '@punchwell/rules/refusal';
import {composeMail} from '../mail/compose.js';
import {translator} from '../translations/index.js';
import {
  RATES,
  resetRateLimits,
  refundRateLimit,
  checkRateLimit,
} from '../rateLimits.js';

// An emailed code proves an address for one `purpose`, and is worthless for any other.

const CODE_LIFE_MIN = 10;
const MAX_GUESSES = 5;
const SENDING_RATES = [RATES.codes, RATES.dailyCodes];

const emailHashOf = ({cipher}, email) => cipher.digest(`email ${email}`);

const codeHashOf = ({cipher}, {email, purpose, code}) =>
  cipher.digest(`code ${purpose} ${email} ${code}`);

function codeMail(code, {language, texts, values}) {
  const t = translator(language);
  return composeMail({
    language,
    code,
    subject: t([`${texts}.subject`, 'auth.subject'], {code}),
    heading: t(`${texts}.heading`),
    paragraphs: [
      t(`${texts}.body`, values),
      t('auth.expiry', {minutes: CODE_LIFE_MIN}),
    ],
    footnote: t('auth.notYou'),
  });
}

/**
 * Mails a new code, which replaces the last. The mail is in `language`, with the translations
 * under the key `texts` and their `values`. `payload` comes back from `redeemCode`.
 */
export async function sendCode(ctx, {email, purpose, payload, ...wording}) {
  const subject = `${purpose} ${email}`;
  for (const rate of SENDING_RATES) await checkRateLimit(ctx, rate, subject);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const mail = {...codeMail(code, wording), to: email};
  try {
    await ctx.mailer.send(mail);
  } catch (err) {
    ctx.log.error({err}, 'A code could not be mailed');
    for (const rate of SENDING_RATES) await refundRateLimit(ctx, rate, subject);
    throw new Refusal('mail_failed');
  }

  // Stored only once sent: a failed mail leaves the last code working, and nothing new to guess at.
  const row = {
    emailHash: emailHashOf(ctx, email),
    purpose,
    codeHash: codeHashOf(ctx, {email, purpose, code}),
    payload: payload ? ctx.cipher.encrypt(JSON.stringify(payload)) : null,
    guesses: 0,
    expiresAt: addMs(ctx.clock.now(), CODE_LIFE_MIN * MINUTE_MS),
  };
  await ctx.store.upsert('codes', row, ['emailHash', 'purpose']);
}

/** Uses up a code and gives its payload, or null. Refuses a wrong, used or expired one. */
export async function redeemCode(ctx, {email, purpose, code}) {
  const {store, cipher, clock} = ctx;
  const key = {emailHash: emailHashOf(ctx, email), purpose};
  // The guess is counted before it is looked at, so guesses sent at once get no more.
  const [live] = await store.increment(
    'codes',
    {...key, guesses: {lt: MAX_GUESSES}, expiresAt: {gt: clock.now()}},
    'guesses',
  );
  if (!live) throw new Refusal('code_expired');

  const codeHash = codeHashOf(ctx, {email, purpose, code});
  const [used] = await store.remove('codes', {...key, codeHash});
  if (!used) {
    const attemptsLeft = MAX_GUESSES - live.guesses;
    throw attemptsLeft > 0 && codeHash !== live.codeHash
      ? new Refusal('code_wrong', {field: 'code', attemptsLeft})
      : new Refusal('code_expired');
  }
  await resetRateLimits(ctx, SENDING_RATES, `${purpose} ${email}`);
  return used.payload && JSON.parse(cipher.decrypt(used.payload));
}

/** Cancels every code that was sent to an address. */
export async function cancelCodes(ctx, tx, email) {
  await tx.remove('codes', {emailHash: emailHashOf(ctx, email)});
}
