import {plainBreaks} from '../entryChecks.js';
import {
  BREAK_START,
  clampTime,
  endBreaks,
  lastPunchAt,
  later,
  punchChanges,
  wrongState,
} from '../punches.js';

/** A closed entry as it stood at `at`, had nobody closed it. */
function reopenedAt(entry, at) {
  const begun = entry.breaks.filter(({start}) => start < at);
  const last = begun[begun.length - 1];
  const wasOnBreak = last && (last.end > at || last.end === entry.clockOut);
  return {
    ...entry,
    clockOut: null,
    state: wasOnBreak ? 'onBreak' : 'open',
    breaks: wasOnBreak ? [...begun.slice(0, -1), {...last, end: null}] : begun,
  };
}

const isSameBreak = (a, b) =>
  a.start === b.start || (a.start < b.end && b.start < a.end);

/**
 * A closed entry's `{clockOut, breaks}` with the punches that came for it
 * afterwards applied. Until their clock-out comes, it lasts at least to the latest of them.
 * A break of theirs replaces any that it meets, and the others stay.
 */
export function replay(entry, punches) {
  let replayed = reopenedAt(entry, punches[0].at);
  for (const {kind, at} of punches) {
    if (kind === BREAK_START && replayed.state === 'onBreak') {
      replayed = {
        ...replayed,
        state: 'open',
        breaks: replayed.breaks.slice(0, -1),
      };
    }
    if (!wrongState(replayed, kind)) {
      replayed = {
        ...replayed,
        ...punchChanges(replayed, kind, clampTime(replayed, at, at)),
      };
    }
  }
  const clockOut =
    replayed.clockOut ?? later(entry.clockOut, lastPunchAt(replayed));
  const next = entry.breaks.find(({start}) => start > lastPunchAt(replayed));
  const breaks = endBreaks(replayed.breaks, next?.start ?? clockOut);
  const others = entry.breaks.filter(
    rest => rest.end <= clockOut && !breaks.some(b => isSameBreak(b, rest)),
  );
  return {clockOut, breaks: plainBreaks([...breaks, ...others])};
}

/** Whether a break or the clock-out has this time. */
export const hasTime = ({clockOut, breaks}, at) =>
  clockOut === at || breaks.some(({start, end}) => start === at || end === at);
