import {can, rolesThatCan} from '@punchwell/rules/access';
import {RECORDS} from '@punchwell/rules/records';

/** Who may hear about the records of these people, going by everyone's role and sites right now. */
export async function audienceFor(db, orgId, ownerIds) {
  const people = await db.list(
    'users',
    [{id: ownerIds}, {orgId, role: rolesThatCan('seePeople')}],
    {columns: ['id', 'role', 'siteIds']},
  );
  const byId = new Map(people.map(person => [person.id, person]));
  const overseers = people.filter(person => can(person, 'seePeople'));

  return {
    /** Everyone whose role sees other people. */
    overseers,

    /** `{owner, viewers}` for a record of this kind and person. The owner is a viewer too, except of a draft. */
    of(kind, ownerId, isDraft) {
      const owner = byId.get(ownerId);
      // The write may have removed the whole organisation.
      if (!owner) return {viewers: []};
      const {seenWith, draftsWith} = RECORDS[kind];
      if (isDraft) {
        const viewers = overseers.filter(each => can(each, draftsWith, owner));
        return {owner, viewers};
      }
      const others = overseers.filter(
        each => seenWith && each !== owner && can(each, seenWith, owner),
      );
      return {owner, viewers: [owner, ...others]};
    },
  };
}
