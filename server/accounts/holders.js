import {Refusal} from '@punchwell/rules/refusal';

/**
 * The people whose `field`, `siteIds` or `jobIds`, changes when one `id` is given and taken, each
 * as `{before, after}`. Someone in both lists is given it.
 */
export async function holdersAfter(w, field, id, {giveTo = [], takeFrom = []}) {
  const ids = [...new Set([...giveTo, ...takeFrom])];
  if (ids.length === 0) return [];
  const people = await w.tx.list('users', {orgId: w.orgId, id: ids});
  if (people.length < ids.length) throw new Refusal('not_found');
  const given = new Set(giveTo);
  return people
    .filter(
      each => !each.erasedAt && given.has(each.id) !== each[field].includes(id),
    )
    .map(before => ({
      before,
      after: {
        ...before,
        [field]: given.has(before.id)
          ? [...before[field], id]
          : before[field].filter(each => each !== id),
      },
    }));
}
