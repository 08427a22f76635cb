import {Refusal} from '@punchwell/rules/refusal';
import {and} from '../store/where.js';
import {peopleAt} from './roster.js';

const GONE = ['account_deleted', 'account_deactivated'];

/** For a `catch`. A person's end must not read to the tablet as the end of its own token. */
export function asNotAtKiosk(error) {
  throw GONE.includes(error.code) ? new Refusal('not_at_kiosk') : error;
}

/**
 * The `{person, site}` of a request from a kiosk. They must be on its list, unless it is `queued`:
 * they may have been moved or deactivated since they tapped.
 */
export async function findAtKiosk(db, kiosk, {userId, queued}) {
  const site = await db.get('sites', {id: kiosk.siteId});
  const among = queued ? {erasedAt: null} : peopleAt(site);
  const person = await db.get(
    'users',
    and({id: userId, orgId: kiosk.orgId}, among),
  );
  if (!person) throw new Refusal('not_at_kiosk');
  return {person, site};
}
