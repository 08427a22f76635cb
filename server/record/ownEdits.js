import {hasOtherManager} from '@punchwell/rules/access';
import {mergeFlags} from '@punchwell/rules/flags';
import {managersOf} from '../access/scope.js';

/** The flag columns of an entry that its owner has just edited: marked, and in Review if another manager can look. */
export async function flagsAfterOwnEdit(w, entry) {
  const marked = flags => mergeFlags(flags, ['own_edit']);
  const managers = await w.tx.list('users', managersOf(w.orgId));
  const needsReview =
    entry.standing !== 'void' && hasOtherManager({id: entry.userId}, managers);
  return {
    flags: marked(entry.flags),
    ...(needsReview && {openFlags: marked(entry.openFlags), inReview: true}),
  };
}
