import {randomUUID} from 'node:crypto';
import {DAY_MS, addMs} from '@punchwell/rules/calendar';
import {LONG_CODE} from '@punchwell/rules/limits';
import {Refusal} from '@punchwell/rules/refusal';
import {inFours, randomLetters} from '../../accounts/tokens.js';

// Nothing personal is left on a shared tablet. So someone with no email takes a code away from it,
// which opens /delete-my-data on any device as an emailed one would. It is too long to guess.

const purpose = 'kiosk_data';
const LIFE_MS = 7 * DAY_MS;

const hashOf = ({cipher}, text) => cipher.digest(`${purpose} ${text}`);

/** A new code in place of the person's last. It lasts as long as their PIN stays the same. */
export async function issueDataCode(ctx, {id: userId, email}) {
  const {store, cipher, clock, settings} = ctx;
  if (email) throw new Refusal('has_email');
  const code = randomLetters(LONG_CODE.length);
  const pin = await store.get('pins', {userId});
  const own = {purpose, emailHash: hashOf(ctx, userId)};
  const expiresAt = addMs(clock.now(), LIFE_MS);
  await store.remove('codes', own);
  await store.insert('codes', {
    id: randomUUID(),
    ...own,
    codeHash: hashOf(ctx, code),
    longCodeHash: hashOf(ctx, code),
    payload: cipher.encrypt(JSON.stringify({userId, pinId: pin?.id})),
    mailFailed: false,
    expiresAt,
  });
  const url = `${settings.PUBLIC_URL}/delete-my-data/kiosk`;
  return {code: inFours(code), expiresAt, url};
}

/** The id of the person whom a code was given to. Once their account is gone, it opens the receipt. */
export async function holderOfDataCode(ctx, code) {
  const {store, cipher, clock} = ctx;
  const row = await store.get('codes', {
    purpose,
    codeHash: hashOf(ctx, code),
    expiresAt: {gt: clock.now()},
  });
  const wrong = new Refusal('data_code_wrong');
  if (!row) throw wrong;
  const {userId, pinId} = JSON.parse(cipher.decrypt(row.payload));
  const person = await store.get('users', {id: userId, email: null});
  const pin = await store.get('pins', {userId});
  if (!person || (!person.erasedAt && pin?.id !== pinId)) throw wrong;
  return userId;
}
