import {isAway} from '@punchwell/rules/kiosks';
import {Refusal} from '@punchwell/rules/refusal';
import {publicKeyOf} from '@punchwell/rules/sealedPin';
import {comparable} from '@punchwell/rules/words';
import {findAtKiosk} from '../../kiosks/people.js';
import {checkPin} from '../../kiosks/pins.js';
import {describePeople, peopleAt} from '../../kiosks/roster.js';
import {startVisit, visitAllows} from '../../kiosks/visits.js';
import {inTable} from '../../store/where.js';

/** What a tablet shows. Its `people` are left out if they are still those of the `known` version. */
export async function describeKiosk({store, cipher, clock}, kiosk, known) {
  const {people, ...rest} = await store.snapshot(async db => {
    const org = await db.get('orgs', {id: kiosk.orgId});
    const site = await db.get('sites', {id: kiosk.siteId});
    const here = {org, site, now: clock.now()};
    return {org, site, ...(await describePeople(db, here, peopleAt(site)))};
  });
  const version = cipher.digest(`roster ${JSON.stringify(people)}`);
  return {
    ...kiosk,
    ...rest,
    publicKey: publicKeyOf(cipher.pinKey),
    version,
    ...(version !== known && {people}),
  };
}

const ERASED_AT = {
  account: 'erasedAt',
  face: 'faceErasedAt',
  location: 'locationErasedAt',
};

/** Notes what a tablet says of itself, and answers with the erasures of the people whose data it holds. */
export async function noteStatus({store, clock}, kiosk, status) {
  const {unsent, oldestUnsentAt = null, fix, userIds = []} = status;
  const site = fix && (await store.get('sites', {id: kiosk.siteId}));
  await store.update(
    'kiosks',
    {id: kiosk.id},
    {
      seenAt: clock.now(),
      unsent,
      oldestUnsentAt: unsent > 0 ? oldestUnsentAt : null,
      ...(fix && {isAway: isAway(fix, site)}),
    },
  );
  const people = await store.list(
    'users',
    {orgId: kiosk.orgId, id: userIds},
    {columns: ['id', ...Object.values(ERASED_AT)]},
  );
  return people.flatMap(person =>
    Object.entries(ERASED_AT)
      .map(([scope, column]) => ({
        userId: person.id,
        scope,
        at: person[column],
      }))
      .filter(({at}) => at),
  );
}

/** For someone who isn't on the list: a leaver from this site, or anyone who has no other way in. */
async function proveByName(ctx, {orgId, siteId}, {name, pin}) {
  const withPin = {orgId, pin: {not: 'none'}};
  const people = await ctx.store.list('users', [
    {...withPin, email: null},
    {...withPin, id: inTable('userSites', 'userId', {siteId})},
  ]);
  let refusal = new Refusal('name_or_pin_wrong');
  for (const person of people) {
    if (comparable(person.name) !== comparable(name)) continue;
    try {
      return {person, row: await checkPin(ctx, person.id, pin)};
    } catch (error) {
      if (error.code !== 'pin_wrong') refusal = error;
    }
  }
  throw refusal;
}

async function proveById(ctx, kiosk, {userId, pin}) {
  const {person} = await findAtKiosk(ctx.store, kiosk, {userId});
  return {person, row: await checkPin(ctx, userId, pin)};
}

export async function beginVisit(ctx, kiosk, body) {
  const prove = body.userId ? proveById : proveByName;
  const {person, row} = await prove(ctx, kiosk, body);
  const visit = await startVisit(ctx, kiosk, row);
  return {...visit, user: person, allows: visitAllows(person)};
}
