import {obstacleTo} from '@punchwell/rules/planning';
import {Refusal} from '@punchwell/rules/refusal';
import {startsWithin} from '@punchwell/rules/shifts';
import {checkRangeQuery} from '../../access/scope.js';
import {saveShifts} from '../../record/saveShifts.js';
import {readTeam, selectShifts, skipping} from './selection.js';

async function selectDrafts(w, caller, asked, fields) {
  await checkRangeQuery(w.tx, caller, asked);
  const start = startsWithin(await w.org(), asked);
  return selectShifts(w, caller, asked, {start, draft: true}, fields);
}

/** `count` is how many the caller was shown. With none left, this is a retry of a lost answer. */
function checkCount(drafts, {count = drafts.length}) {
  if (drafts.length > 0 && drafts.length !== count) {
    throw new Refusal('drafts_changed', {count: drafts.length});
  }
}

/** Publishes a range's drafts. One that nobody could work stays a draft, and is listed in `skipped`. */
export async function publishDrafts(w, caller, asked) {
  const {shifts, users} = await selectDrafts(w, caller, asked);
  const team = await readTeam(w, users, asked);
  const [changes, skipped] = [[], []];
  for (const before of shifts) {
    const reason = obstacleTo(before, team);
    if (reason) skipped.push(skipping(before.id, before, reason));
    else
      changes.push({before, after: Object.assign({}, before, {draft: false})});
  }
  checkCount(changes, asked);
  return {shifts: await saveShifts(w, changes, {isPublish: true}), skipped};
}

export async function discardDrafts(w, caller, asked) {
  const {shifts} = await selectDrafts(w, caller, asked, [
    'id',
    'userId',
    'draft',
  ]);
  checkCount(shifts, asked);
  const removals = shifts.map(before => ({before}));
  await saveShifts(w, removals);
  return {ids: shifts.map(({id}) => id)};
}
