import {randomUUID} from 'node:crypto';
import {addMs} from '@punchwell/rules/calendar';
import {VISIT_MS} from '@punchwell/rules/kiosks';
import {Refusal} from '@punchwell/rules/refusal';

// A visit is one person at a kiosk, who has just typed their PIN. Its token works on the routes
// named here and no others, with `atKiosk` on the caller, so that their role gives them nothing.

const PREFIX = 'visit.';
const purpose = 'kiosk_visit';

const CHOOSE_PIN = ['GET /me', 'PATCH /me', 'PUT /me/pin'];
const PRIVACY = [
  ...CHOOSE_PIN,
  'GET /me/data',
  'POST /me/data-code',
  'POST /deletion-requests',
  'DELETE /me',
];

/** The routes that each kind of visit allows. */
export const VISIT_ROUTES = {
  choose_pin: CHOOSE_PIN,
  privacy: PRIVACY,
  everything: [
    ...PRIVACY,
    'PUT /me/face',
    'PUT /me/face/consent',
    'GET /sync',
    'GET /org',
    'GET /entries',
    'GET /entries/:id',
    'GET /shifts',
    'GET /corrections',
    'POST /corrections',
    'POST /corrections/:id/withdraw',
    'GET /leave',
    'POST /leave',
    'POST /leave/:id/withdraw',
    'POST /pay-periods/:from/confirm',
  ],
};

export function visitAllows({pin, active}) {
  if (pin === 'one_time') return 'choose_pin';
  return active ? 'everything' : 'privacy';
}

export const isVisitToken = token => Boolean(token?.startsWith(PREFIX));

/** Begins a visit, which ends the kiosk's last one. `pin` is the row of the PIN that was typed. */
export async function startVisit({store, cipher, clock}, kiosk, pin) {
  const {userId, issueId} = pin;
  const visitId = randomUUID();
  const expiresAt = addMs(clock.now(), VISIT_MS);
  await store.update('kiosks', {id: kiosk.id}, {visitId});
  const visit = {visitId, kioskId: kiosk.id, userId, issueId, expiresAt};
  return {token: PREFIX + cipher.seal({purpose, ...visit}), expiresAt};
}

export const endVisit = ({store}, {id}) =>
  store.update('kiosks', {id}, {visitId: null});

/** `user` as the caller of their visit. Refuses once that is over, or a manager has reset their PIN. */
export async function visitorOf({clock}, db, visit, user) {
  const {kioskId, visitId, userId, issueId, expiresAt} = visit;
  if (!user || user.erasedAt) throw new Refusal('account_deleted');
  const lasts =
    clock.now() < expiresAt &&
    (await db.get('kiosks', {id: kioskId, visitId, endedAt: null})) &&
    (await db.get('pins', {userId, issueId}));
  if (!lasts) throw new Refusal('visit_ended');
  return {...user, atKiosk: kioskId};
}

/** The `{user, session}` behind a visit's token, if the visit allows this route. */
export async function authenticateVisit(ctx, token, route) {
  const {store, cipher} = ctx;
  const visit = cipher.unseal(token.slice(PREFIX.length));
  if (visit?.purpose !== purpose) throw new Refusal('visit_ended');
  const found = await store.get('users', {id: visit.userId});
  const user = await visitorOf(ctx, store, visit, found);
  if (!VISIT_ROUTES[visitAllows(user)].includes(route)) {
    throw new Refusal('not_for_kiosks');
  }
  return {user, session: visit};
}
