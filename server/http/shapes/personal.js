import {SCOPES} from '@punchwell/rules/privacy';
import {decimal, named, string, whole} from '../responses.js';
import {boolean, id, instant, nullable, oneOf} from '../schemas.js';

/** A person's position, face check, passkeys and erasures. */
export const PERSONAL_SHAPES = {
  livePositions: named('Position', {
    orgId: id,
    userId: id,
    lat: decimal,
    lng: decimal,
    accuracyM: decimal,
    mocked: boolean,
    updatedAt: instant,
  }),

  selfies: named('FaceCheck', {
    faceScore: decimal,
    faceResult: oneOf(['pass', 'fail']),
    attemptsLeft: whole,
    lockedUntil: nullable(instant),
  }),

  passkeys: named('Passkey', {
    id,
    name: nullable(string),
    createdAt: instant,
    lastUsedAt: nullable(instant),
  }),

  // As managers see it: that it was made, and nothing of what it erased.
  deletionRequests: named('DeletionRequest', {
    id,
    userId: id,
    scope: oneOf(SCOPES),
    source: oneOf(['app', 'web', 'manager', 'retention']),
    requestedBy: nullable(id),
    status: oneOf(['pending', 'completed']),
    requestedAt: instant,
    completedAt: nullable(instant),
  }),
};
