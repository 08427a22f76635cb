import {MINUTE_MS, addMs} from '../calendar.js';
import {workedMs} from '../workedTime.js';

/**
 * Where a Switch at `at` divides an entry: `{at, kept, moved}`, with the breaks on either side.
 *
 * It must change no total. Each part's minutes are rounded down, so the cut moves back to a whole
 * worked minute. A break's length decides whether it is paid, so one that the cut would fall in
 * goes whole to the second part.
 */
export function cutOf({clockIn, breaks}, at, policy) {
  const kept = breaks.filter(({end}) => end && end <= at);
  const moved = breaks.slice(kept.length);
  const end = moved[0]?.start < at ? moved[0].start : at;
  const worked = workedMs({clockIn, clockOut: end, breaks: kept}, policy);
  const cut = addMs(end, -(worked % MINUTE_MS));
  return cut < kept.at(-1)?.end
    ? cutOf({clockIn, breaks}, cut, policy)
    : {at: cut, kept, moved};
}
