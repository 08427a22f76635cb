import {randomUUID} from 'node:crypto';
import {MINUTE_MS, addMs, msBetween} from '@punchwell/rules/calendar';
import {CODE_LENGTH, LONG_CODE} from '@punchwell/rules/limits';
import {Refusal} from '@punchwell/rules/refusal';
import {composeMail} from '../mail/compose.js';
import {translator} from '../translations/index.js';
import {
  RATES,
  countUse,
  refundRateLimit,
  resetRateLimit,
  tooOften,
} from '../rateLimits.js';
import {inFours, randomDigits, randomLetters} from './tokens.js';

// An emailed code proves an address for one `purpose`, and is worthless for any other.
//
// Anyone can ask for codes and guess at them, so neither may shut the address's owner out:
// - A new code never cancels an earlier one, and is refused only while one in the mailbox works.
// - Guesses at the six digits are limited. Each mail also has a long code, which can't be guessed
//   and so needs no limit.

const CODE_LIFE_MIN = 10;
const MOST_ALIVE = 5;

const emailHashOf = ({cipher}, email) => cipher.digest(`email ${email}`);

const codeHashOf = ({cipher}, {email, purpose}, code) =>
  cipher.digest(`code ${purpose} ${email} ${code}`);

/** An address's codes that still work, the newest first. */
const liveCodes = (ctx, email, where) =>
  ctx.store.list(
    'codes',
    {
      emailHash: emailHashOf(ctx, email),
      expiresAt: {gt: ctx.clock.now()},
      ...where,
    },
    {orderBy: ['-expiresAt', 'id']},
  );

const inTransaction = (ctx, work) =>
  ctx.store.transaction(store => work({...ctx, store}));

function codeMail({code, longCode}, {language, texts, values}) {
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
    footnote: [
      t('auth.longCode', {longCode: inFours(longCode)}),
      t('auth.notYou'),
    ].join(' '),
  });
}

async function refuseIfEnoughSent(ctx, {email, purpose}) {
  // Counting locks the count until the transaction ends, so requests made at once take turns.
  const {left} = await countUse(ctx, RATES.codes, `${purpose} ${email}`);
  const alive = await liveCodes(ctx, email, {purpose, mailFailed: false});
  const inTheWay = alive[left < 0 ? 0 : MOST_ALIVE - 1];
  if (inTheWay) {
    const waitMs = msBetween(ctx.clock.now(), inTheWay.expiresAt);
    throw tooOften(waitMs, {codeSent: true});
  }
}

/** A mail that timed out may still arrive, so its code stays. It holds no other code back. */
async function noteFailedMail(ctx, {email, purpose}, id) {
  await ctx.store.update('codes', {id}, {mailFailed: true});
  await refundRateLimit(ctx, RATES.codes, `${purpose} ${email}`);
  const failed = await liveCodes(ctx, email, {purpose, mailFailed: true});
  const oldest = failed.slice(MOST_ALIVE).map(code => code.id);
  await ctx.store.remove('codes', {id: oldest});
}

/**
 * Mails a new code. The mail is in `language`, with the translations under the key `texts` and
 * their `values`. `payload` comes back from `checkCode`.
 */
export async function sendCode(ctx, {email, purpose, payload, ...wording}) {
  const asked = {email, purpose};
  const code = randomDigits(CODE_LENGTH);
  const longCode = randomLetters(LONG_CODE.length);
  const {id} = await inTransaction(ctx, async locked => {
    await refuseIfEnoughSent(locked, asked);
    return locked.store.insert('codes', {
      id: randomUUID(),
      emailHash: emailHashOf(ctx, email),
      purpose,
      codeHash: codeHashOf(ctx, asked, code),
      longCodeHash: codeHashOf(ctx, asked, longCode),
      payload: payload ? ctx.cipher.encrypt(JSON.stringify(payload)) : null,
      mailFailed: false,
      expiresAt: addMs(ctx.clock.now(), CODE_LIFE_MIN * MINUTE_MS),
    });
  });

  try {
    await ctx.mailer.send({...codeMail({code, longCode}, wording), to: email});
  } catch (err) {
    ctx.log.error({err}, 'A code could not be mailed');
    await noteFailedMail(ctx, asked, id);
    throw new Refusal('mail_failed');
  }
}

/** What a guess at six digits counts toward, as `[rate, subject]` pairs. */
function guessLimits({email, purpose, ip}, alive) {
  const address = `${purpose} ${email}`;
  return [
    // A guess is as many times likelier to be right as there are codes.
    ...alive.map(() => [RATES.guesses, address]),
    [RATES.networkGuesses, `${address} ${ip}`],
    [RATES.guessesInARow, `${address} ${ip} ${alive.map(({id}) => id)}`],
  ];
}

const longCodeNeeded = () =>
  new Refusal('long_code_needed', {longCodeNeeded: true});

async function countGuess(ctx, limits) {
  let attemptsLeft = Infinity;
  for (const limit of limits) {
    attemptsLeft = Math.min(attemptsLeft, (await countUse(ctx, ...limit)).left);
  }
  // This rolls the counts back, so a network that is over its limit can't use up the address's.
  if (attemptsLeft < 0) throw longCodeNeeded();
  return attemptsLeft;
}

function wrongCode(attemptsLeft) {
  if (attemptsLeft === 0) return longCodeNeeded();
  return attemptsLeft === Infinity
    ? new Refusal('long_code_wrong', {field: 'code'})
    : new Refusal('code_wrong', {field: 'code', attemptsLeft});
}

/**
 * Checks the `code`, short or long, that the network `ip` sent for an address and a purpose or
 * list of purposes. Gives its `payload`, and `use()`, until which it keeps working.
 */
export async function checkCode(ctx, guess) {
  const {email, purpose, code} = guess;
  const alive = await liveCodes(ctx, email, {purpose});
  if (alive.length === 0) throw new Refusal('code_expired');

  // The guess is counted before it is looked at, so guesses sent at once get no more.
  const limits = code.length === CODE_LENGTH ? guessLimits(guess, alive) : [];
  const left = await inTransaction(ctx, locked => countGuess(locked, limits));
  const right = alive.find(row =>
    [row.codeHash, row.longCodeHash].includes(
      codeHashOf(ctx, {email, purpose: row.purpose}, code),
    ),
  );
  if (!right) throw wrongCode(left);
  for (const limit of limits) await resetRateLimit(ctx, ...limit);

  return {
    payload: right.payload && JSON.parse(ctx.cipher.decrypt(right.payload)),
    async use() {
      const [used] = await ctx.store.remove('codes', {id: right.id});
      if (!used) throw new Refusal('code_expired');
      await ctx.store.remove('codes', {id: alive.map(({id}) => id)});
      await resetRateLimit(ctx, RATES.codes, `${right.purpose} ${email}`);
    },
  };
}

/** Uses up a code and gives its payload, or null. Refuses a wrong, used or expired one. */
export async function redeemCode(ctx, guess) {
  const {payload, use} = await checkCode(ctx, guess);
  await use();
  return payload;
}

export const cancelCodesFor = (ctx, {email, purpose}) =>
  ctx.store.remove('codes', {emailHash: emailHashOf(ctx, email), purpose});

/** The purpose of the code that proves one account's new address. */
export const newEmailPurpose = user => `new_email ${user.id}`;

/** Cancels an account's codes. Those of its address stay while another account has that too. */
export async function cancelCodes(ctx, tx, user) {
  const {id, email} = user;
  await tx.remove('codes', {purpose: newEmailPurpose(user)});
  if (!email || (await tx.get('users', {email, id: {not: id}}))) return;
  await tx.remove('codes', {emailHash: emailHashOf(ctx, email)});
}
