import {isActiveManager} from './access.js';

export const SCOPES = ['face', 'location', 'account'];

/** How many days each thing is kept. */
export const RETENTION_DAYS = {
  selfies: 30,
  faceAfterDeactivation: 30,
  unsentMail: 7,
  payrollIdOncePaid: 30,
  payrollIdAtMost: 90,
};

/** The kinds of data held about a person, each with the counts that describe it. */
export const DATA_KINDS = {
  profile: ['profile'],
  reference: ['references', 'measurements', 'learned'],
  selfies: ['selfies', 'fingerprints'],
  scores: ['faceScores'],
  location: ['positions'],
  hours: ['entries', 'leave', 'corrections', 'shifts'],
  notes: ['notes'],
  signIn: ['sessions', 'passkeys', 'pins'],
};

const FACE_COUNTS = [
  'references',
  'measurements',
  'learned',
  'selfies',
  'fingerprints',
  'faceScores',
];

const RECEIPT_COUNTS = {
  face: FACE_COUNTS,
  location: ['positions'],
  account: [
    'profile',
    ...FACE_COUNTS,
    'positions',
    'notes',
    'futureShifts',
    'passkeys',
  ],
};

/** What a receipt counts, in order. An older one has fewer kinds. */
export const countedOn = ({scope, counts}) =>
  RECEIPT_COUNTS[scope].filter(name => counts?.[name] !== undefined);

/** The short form of a request's id, for people to read out. */
export const referenceOf = ({id}) =>
  `${id.slice(0, 4)}-${id.slice(4, 8)}`.toUpperCase();

/**
 * What deleting a person's account comes to, given everyone in their organisation: just the
 * `account`, the whole `organisation`, or nothing, since they are the `lastManager`.
 */
export function departureOf(person, everyone) {
  const others = everyone.filter(
    ({id, erasedAt}) => id !== person.id && !erasedAt,
  );
  if (!isActiveManager(person) || others.some(isActiveManager)) {
    return 'account';
  }
  return others.length > 0 ? 'lastManager' : 'organisation';
}

/** A kind's counts in words, such as "12 entries · 1 sick day". `t` is i18next's. */
export function describeCounts(t, kind, counts) {
  const held = DATA_KINDS[kind].filter(name => counts[name] > 0);
  const parts = held.map(name =>
    t(`privacy.counts.${name}`, {count: counts[name]}),
  );
  return parts.join(' · ') || t('privacy.counts.none');
}
