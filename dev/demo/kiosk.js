import {randomUUID} from 'node:crypto';
import {addMs} from '@punchwell/rules/calendar';
import {ONE_TIME_PIN_MS} from '@punchwell/rules/kiosks';
import {authenticate, startSession} from '../../server/accounts/sessions.js';
import {insertUser} from '../../server/accounts/users.js';
import {addKiosk} from '../../server/features/kiosks/kiosks.js';
import {hashPin, savePin} from '../../server/kiosks/pins.js';
import {OWN_PIN} from '../world/kiosks.js';
import {enrolAll} from './enrolment.js';
import {emailOf} from './logins.js';
import {MANAGER_NAME, SITES} from './roster.js';

const ONE_TIME_PIN = '730164';
const REGULAR = {name: 'Rosa Quintero', locale: 'es'};
const NEWCOMER = {name: 'Ben Adeyemi'};

async function givePin(ctx, {id, orgId}, pin, expiresAt) {
  const row = await hashPin(ctx, id, pin);
  await ctx.write(orgId, w =>
    savePin(w, {...row, issueId: randomUUID(), expiresAt}),
  );
}

/** Two people with no email join the site, and everyone there who has enrolled gets the same PIN. */
async function staffTheDoor(ctx, {id: siteId, orgId}) {
  const {store, clock} = ctx;
  if (await store.get('users', {orgId, name: REGULAR.name})) return;
  const hire = fields =>
    ctx.write(orgId, w =>
      insertUser(w, {
        ...fields,
        role: 'employee',
        email: null,
        siteIds: [siteId],
      }),
    );
  await enrolAll(ctx, [await hire(REGULAR)]);
  await givePin(
    ctx,
    await hire(NEWCOMER),
    ONE_TIME_PIN,
    addMs(clock.now(), ONE_TIME_PIN_MS),
  );
  const enrolled = await store.list('users', {
    orgId,
    pin: 'none',
    enrolledAt: {not: null},
  });
  await Promise.all(enrolled.map(person => givePin(ctx, person, OWN_PIN)));
}

/** Has the demo's manager make a kiosk. Gives its pairing `code`, and a `hint` about the PINs. */
export async function makeDemoKiosk(ctx) {
  const {store, clock} = ctx;
  const manager = await store.get('users', {email: emailOf(MANAGER_NAME)});
  const site = await store.get('sites', {
    orgId: manager.orgId,
    name: SITES.loop.name,
  });
  await staffTheDoor(ctx, site);

  const caller = await authenticate(
    ctx,
    await startSession(store, manager.id, clock.now()),
  );
  const {code} = await addKiosk(ctx, caller, {
    siteId: site.id,
    name: 'Kitchen door',
  });
  await store.remove('sessions', {id: caller.session.id});
  return {
    code,
    hint: `Tap a name. Every PIN is ${OWN_PIN}, and ${NEWCOMER.name}’s one-time PIN is ${ONE_TIME_PIN}.`,
  };
}
