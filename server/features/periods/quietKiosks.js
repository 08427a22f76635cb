import {workDateOf} from '@punchwell/rules/payRules';

/** The kiosks that may hold punches of an open period: they say so, or haven't been seen since it ended. */
export async function quietKiosks(db, org, {to, closing}, now) {
  if (closing || !org.usesKiosks) return [];
  const isInTime = at => workDateOf(org, at) <= to;
  const kiosks = await db.list(
    'kiosks',
    {orgId: org.id, endedAt: null, seenAt: {not: null}},
    {orderBy: ['name']},
  );
  return kiosks.filter(({seenAt, unsent, oldestUnsentAt}) =>
    unsent > 0
      ? isInTime(oldestUnsentAt ?? seenAt)
      : isInTime(seenAt) && !isInTime(now),
  );
}
