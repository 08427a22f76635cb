import {
  CLOCK_OUT,
  clampTime,
  earlier,
  punchChanges,
  queuedFlags,
  wrongState,
} from '../punches.js';
import {NOT_APPLIED, combine, withStanding} from './effects.js';
import {clockOutPosition} from './positions.js';

// The person worked on after a manager had voided the entry, so the manager should look again.
export const BACK_TO_REVIEW = {
  changes: {standing: 'held'},
  raise: ['voided_while_open'],
};

const clockOutEffect = (known, punch, entry) =>
  combine(
    clockOutPosition(known, punch, entry),
    entry.standing === 'void' && BACK_TO_REVIEW,
  );

/** A break's start or end, or a clock-out, for an entry that is still running. */
export function punchOpenEntry(known, punch, entry) {
  const {kind, at} = punch;
  if (wrongState(entry, kind)) {
    const recordedAt = earlier(at, known.now);
    return {raise: ['out_of_order'], outcome: NOT_APPLIED, recordedAt};
  }
  const recordedAt = clampTime(entry, at, known.now);
  return withStanding(
    known,
    entry,
    {
      changes: punchChanges(entry, kind, recordedAt),
      raise: queuedFlags(punch, recordedAt, known.now),
      recordedAt,
    },
    kind === CLOCK_OUT && clockOutEffect(known, punch, entry),
  );
}
