import {DAY_MS, addMs} from '@punchwell/rules/calendar';
import {ENDED_KIOSK_DAYS} from '@punchwell/rules/kiosks';
import {workDateOf} from '@punchwell/rules/payRules';

/**
 * The kiosks that may hold punches of an open period: they say so, or haven't been seen since it
 * ended. An ended one counts until it delivers what it last said it had, or no longer can.
 */
export async function quietKiosks(db, org, {to, closing}, now) {
  if (closing || !org.usesKiosks) return [];
  const isInTime = at => workDateOf(org, at) <= to;
  const kiosks = await db.list(
    'kiosks',
    [
      {orgId: org.id, endedAt: null, seenAt: {not: null}},
      {
        orgId: org.id,
        endedAt: {gt: addMs(now, -ENDED_KIOSK_DAYS * DAY_MS)},
        unsent: {gt: 0},
      },
    ],
    {orderBy: ['name']},
  );
  return kiosks
    .filter(({seenAt, endedAt}) => !endedAt || seenAt <= endedAt)
    .filter(({seenAt, unsent, oldestUnsentAt}) =>
      unsent > 0
        ? isInTime(oldestUnsentAt ?? seenAt)
        : isInTime(seenAt) && !isInTime(now),
    );
}
