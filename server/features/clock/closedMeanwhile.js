import {
  CLOCK_IN,
  CLOCK_OUT,
  earlier,
  queuedFlags,
  retell,
} from '@punchwell/rules/punches';
import {proposeCorrection} from '../../record/corrections.js';
import {fitsNow} from './held.js';
import {CUT_SHORT, PROPOSED, outcomeFor, savePunched} from './punchLog.js';

/** Whether the entry's end only stands in for a clock-out that its phone is about to deliver. */
const awaitsItsPunches = (entry, logged) =>
  !entry.editedBy &&
  logged.some(
    ({kind, outcome}) => kind === CLOCK_IN && outcome === CUT_SHORT,
  ) &&
  !logged.some(({kind}) => kind === CLOCK_OUT);

/** Takes a queued punch for a closed entry, by merging it into the entry's correction request. */
export async function punchClosedEntry(punch, entry) {
  const {w, tap, kind} = punch;
  const recordedAt = earlier(tap.at, w.now);
  const save = (changes, lower) =>
    savePunched(punch, entry, changes, {
      lower,
      raise: queuedFlags(tap, recordedAt, w.now),
    });
  const logged = await w.tx.list(
    'punches',
    {entryId: entry.id},
    {orderBy: ['revision']},
  );
  const latest = {kind, at: recordedAt};

  if (awaitsItsPunches(entry, logged) && recordedAt <= entry.clockOut) {
    const times = retell(entry, [latest]);
    const saved =
      kind === CLOCK_OUT && (await fitsNow(w, {...entry, ...times}))
        ? await save({...times, standing: 'counted'}, ['conflict'])
        : await save(times);
    return {entry: saved, outcome: outcomeFor(saved), recordedAt};
  }

  const proposed = logged
    .filter(each => each.outcome === PROPOSED && each.kind !== CLOCK_IN)
    .map(each => ({kind: each.kind, at: each.recordedAt}));
  const request = await proposeCorrection(
    w,
    entry,
    retell(entry, [...proposed, latest]),
  );
  return {
    entry: request ? await save({}) : entry,
    outcome: PROPOSED,
    recordedAt,
  };
}
