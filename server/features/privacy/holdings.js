import {countFaceData} from '../../faces/erasure.js';
import {countNotes, countPersonal} from '../../record/personalData.js';
import {PUBLISHED} from '../../record/publishedShifts.js';
import {listOwnRequests} from './register.js';

const COUNT_RECORDED = {
  face: async (db, userId) =>
    Math.max(...Object.values(await countFaceData(db, userId))),
  location: (db, userId) => countPersonal(db, userId, 'location'),
};

/** Whether any of a person's `face` data or `location` history is on record. */
export const holdsAnyOf = async (db, userId, scope) =>
  (await COUNT_RECORDED[scope](db, userId)) > 0;

export const countPositions = async (db, userId) =>
  (await COUNT_RECORDED.location(db, userId)) +
  (await db.count('livePositions', {userId}));

/** How much of each kind is held about a person, with their consent and their past requests. */
export const summarise = ({store, clock}, userId) =>
  store.snapshot(async db => {
    const count = (table, where) => db.count(table, {userId, ...where});
    const face = await db.get('faces', {userId});
    const live = {endCode: null, expiresAt: {gt: clock.now()}};
    return {
      counts: {
        profile: 1,
        ...(await countFaceData(db, userId)),
        positions: await countPositions(db, userId),
        entries: await count('entries'),
        leave: await count('leave'),
        corrections: await count('corrections'),
        shifts: await count('shifts', PUBLISHED),
        notes: await countNotes(db, userId),
        sessions: await count('sessions', live),
        passkeys: await count('passkeys'),
        pins: await count('pins'),
      },
      consent: face && {version: face.consentVersion, at: face.consentAt},
      requests: await listOwnRequests(db, userId),
    };
  });
