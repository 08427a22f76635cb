import {countScores} from '../../faces/erasure.js';
import {listOwnRequests} from './register.js';

/** The columns that people type free text into, by table. */
export const NOTE_COLUMNS = {
  corrections: ['note', 'reason'],
  sickDays: ['note', 'reason'],
  shifts: ['note'],
};

async function countAll(db, userId, searches) {
  let total = 0;
  for (const [table, where] of searches) {
    total += await db.count(table, {userId, ...where});
  }
  return total;
}

export const countNotes = (db, userId) =>
  countAll(
    db,
    userId,
    Object.entries(NOTE_COLUMNS).flatMap(([table, columns]) =>
      columns.map(column => [table, {[column]: {gt: ''}}]),
    ),
  );

const RECORDED = {
  face: [['faces'], ['selfies'], ['entries', {faceScore: {not: null}}]],
  location: [
    ['entries', {inLat: {not: null}}],
    ['entries', {outLat: {not: null}}],
  ],
};

/** Whether any of a person's `face` data or `location` history is on record. */
export const holdsAnyOf = async (db, userId, scope) =>
  (await countAll(db, userId, RECORDED[scope])) > 0;

export const countPositions = (db, userId) =>
  countAll(db, userId, [...RECORDED.location, ['livePositions']]);

/** How much of each kind is held about a person, with their consent and their past requests. */
export const summarise = ({store, clock}, userId) =>
  store.snapshot(async db => {
    const count = (table, where) => db.count(table, {userId, ...where});
    const face = await db.get('faces', {userId});
    const live = {endCode: null, expiresAt: {gt: clock.now()}};
    return {
      counts: {
        profile: 1,
        references: face ? 1 : 0,
        selfies: await count('selfies'),
        faceScores: await countScores(db, userId),
        positions: await countPositions(db, userId),
        entries: await count('entries'),
        sickDays: await count('sickDays'),
        corrections: await count('corrections'),
        shifts: await count('shifts'),
        notes: await countNotes(db, userId),
        sessions: await count('sessions', live),
        passkeys: await count('passkeys'),
      },
      consent: face && {version: face.consentVersion, at: face.consentAt},
      requests: await listOwnRequests(db, userId),
    };
  });
