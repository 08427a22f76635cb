import {randomUUID} from 'node:crypto';
import {addMs} from '@punchwell/rules/calendar';
import {ONE_TIME_PIN_MS, PIN_LENGTH, pinProblem} from '@punchwell/rules/kiosks';
import {Refusal} from '@punchwell/rules/refusal';
import {lockPermitted} from '../../access/guard.js';
import {findVisible} from '../../access/scope.js';
import {lockCaller} from '../../accounts/sessions.js';
import {randomDigits} from '../../accounts/tokens.js';
import {hashPin, isPinOf, savePin} from '../../kiosks/pins.js';
import {composeMail} from '../../mail/compose.js';
import {queueMail} from '../../mail/outbox.js';
import {RATES, checkRateLimit} from '../../rateLimits.js';
import {translator} from '../../translations/index.js';

function randomPin() {
  const pin = randomDigits(PIN_LENGTH);
  return pinProblem(pin) ? randomPin() : pin;
}

/** Whoever has a one-time PIN can act as its person, so they are told. The mail doesn't hold it. */
async function mailIssue(ctx, w, person, manager) {
  const t = translator(person.locale);
  const values = {manager: manager.name, org: (await w.org()).name};
  await queueMail(ctx, w, person.id, {
    to: person.email,
    ...composeMail({
      language: person.locale,
      subject: t('kiosks.pinIssued.subject', values),
      paragraphs: [t('kiosks.pinIssued.body', values)],
    }),
  });
}

/** A manager gives someone a one-time PIN, in place of any that they had. */
export async function issuePin(ctx, {user, session}, userId) {
  await findVisible(ctx.store, user, 'users', userId);
  await checkRateLimit(ctx, RATES.pins, userId);
  const pin = randomPin();
  const hashed = await hashPin(ctx, userId, pin);
  return ctx.write(user.orgId, async w => {
    const manager = await lockPermitted(ctx, w.tx, session, 'managePeople');
    if ((await w.lockUser(userId)).erasedAt) throw new Refusal('person_erased');
    const expiresAt = addMs(w.now, ONE_TIME_PIN_MS);
    const person = await savePin(
      w,
      {...hashed, issueId: randomUUID(), expiresAt},
      {pinIssuedAt: w.now, pinIssuedBy: manager.id},
    );
    if (person.active) await mailIssue(ctx, w, person, manager);
    return {pin, expiresAt, user: person};
  });
}

/** A person chooses their own PIN, at a kiosk or on their phone. */
export async function choosePin(ctx, {user, session}, pin) {
  const problem = pinProblem(pin);
  if (problem) throw new Refusal(problem, {field: 'pin'});
  await checkRateLimit(ctx, RATES.pins, user.id);
  const old = await ctx.store.get('pins', {userId: user.id});
  if (old?.expiresAt && (await isPinOf(ctx, old, pin))) {
    throw new Refusal('pin_unchanged', {field: 'pin'});
  }
  const hashed = await hashPin(ctx, user.id, pin);
  return ctx.write(user.orgId, async w => {
    await lockCaller(ctx, w.tx, session);
    return savePin(w, {...hashed, issueId: session.issueId ?? randomUUID()});
  });
}
