import {Refusal} from '@punchwell/rules/refusal';
import {noteMailChange} from '../../accounts/accessChanges.js';

// The link in a mail turns that topic off for its person, with no sign-in. It holds a keyed hash of
// the address, so it can do nothing else and stops working once the account has another.

export const STOP_PATH = '/mail/stop';

const keyOf = ({cipher}, {id, email}, topic) =>
  cipher.digest(`stop mail ${id} ${email} ${topic}`);

export function stopAddress(ctx, person, topic) {
  const url = new URL(STOP_PATH, ctx.settings.PUBLIC_URL);
  url.search = new URLSearchParams({
    person: person.id,
    topic,
    key: keyOf(ctx, person, topic),
    lang: person.locale,
  });
  return url.href;
}

/** The person whom a link was mailed to. */
export async function addresseeOf(
  ctx,
  {person: id, topic, key},
  db = ctx.store,
) {
  const person = await db.get('users', {id});
  if (!person?.email || key !== keyOf(ctx, person, topic)) {
    throw new Refusal('not_found');
  }
  return person;
}

export async function stopMail(ctx, link) {
  const {id, orgId, [link.topic]: isOn} = await addresseeOf(ctx, link);
  if (!isOn) return;
  await ctx.write(orgId, async w => {
    // The account may have been erased meanwhile.
    const before = await addresseeOf(ctx, link, w.tx);
    const after = await w.update('users', id, {[link.topic]: false});
    await noteMailChange(w, before, after);
  });
}
