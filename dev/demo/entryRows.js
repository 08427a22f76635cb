import {randomUUID} from 'node:crypto';
import {mergeFlags, timeFlags} from '@punchwell/rules/flags';
import {withHours} from '@punchwell/rules/overtime';
import {
  BREAK_END,
  BREAK_START,
  CLOCK_IN,
  CLOCK_OUT,
  punchChanges,
} from '@punchwell/rules/punches';
import {stateOf} from '@punchwell/rules/workedTime';
import {auditRows} from '../../server/record/audit.js';
import {blankEntry} from '../../server/record/saveEntry.js';

// The rows that punches would have left, made directly: replaying each punch would take minutes.

const METRES_PER_DEGREE = 111195;

const punchesOf = ({clockIn, breaks, clockOut}) =>
  [
    [CLOCK_IN, clockIn],
    ...breaks.flatMap(({start, end}) => [
      [BREAK_START, start],
      [BREAK_END, end],
    ]),
    [CLOCK_OUT, clockOut],
  ].filter(([, at]) => at);

const position = (side, site, metres) => ({
  [`${side}Lat`]: site.lat + metres / METRES_PER_DEGREE,
  [`${side}Lng`]: site.lng,
  [`${side}DistanceM`]: metres,
  [`${side}OnSite`]: metres <= site.radiusM,
});

/** A person's entries for whole weeks of shifts. A shift may set its own `site`, and any other column. */
export function entryRows(shifts, {org, user, site: usual, now, random}) {
  const metres = () => Math.round(5 + random() * 40);
  const rows = shifts.map(({site = usual, ...shift}) => {
    const blank = blankEntry();
    const flags = mergeFlags(shift.flags ?? [], timeFlags(shift, now));
    const own = {
      orgId: org.id,
      userId: user.id,
      siteId: site.id,
      clientId: randomUUID(),
      faceResult: user.faceCheck ? 'pass' : 'exempt',
      faceScore: user.faceCheck ? Math.round(88 + random() * 11) / 100 : null,
    };
    const places = [
      position('in', site, metres()),
      shift.clockOut && position('out', site, shift.outDistanceM ?? metres()),
    ];
    const derived = {
      breaks: shift.breaks.map(rest => ({
        id: randomUUID(),
        entryId: shift.id ?? blank.id,
        ...rest,
      })),
      state: stateOf(shift),
      flags,
      openFlags: flags,
      inReview: flags.length > 0,
      version: punchesOf(shift).length,
    };
    return Object.assign({}, blank, own, ...places, shift, derived);
  });
  return withHours(org, user, rows);
}

/** The audit rows of an entry's punches. */
export function auditOf(entry) {
  const {id, orgId, userId, siteId, jobId} = entry;
  let before = {...blankEntry(), id, userId};
  return punchesOf(entry).flatMap(([kind, now], i) => {
    const after =
      i + 1 === entry.version
        ? entry
        : {
            ...before,
            ...punchChanges(before, kind, now),
            siteId,
            jobId,
            version: i + 1,
          };
    const rows = auditRows({orgId, now}, before, after, {
      actorId: userId,
      cause: 'punch',
    });
    before = after;
    return rows;
  });
}
