import {HOUR_MS, msBetween} from './calendar.js';
import {isSameArrival} from './provisional.js';

// A try is one tap on Clock In that didn't start a shift: `{at, refusal, siteId, distanceM}`. It
// has the last two only if the phone had a usable position. Lists of them are earliest first.

/** Someone who has come this much nearer since a try was still on their way. */
const ON_THE_WAY_M = 500;
const NEXT_SHIFT_MS = 4 * HOUR_MS;

/** The tries that lead up to `now` with no long gap. Earlier ones were for another shift. */
export function triesLeadingTo(tries, now) {
  const beforeGap = tries.findLastIndex(
    ({at}, i) => !isSameArrival(at, tries[i + 1]?.at ?? now),
  );
  return tries.slice(beforeGap + 1);
}

const wasOffSite = ({refusal}) => refusal === 'outside_site';

/** The tries from after the person had reached work, as far as their positions tell. */
function triesAtWork(tries) {
  const finalM = tries.at(-1)?.distanceM ?? 0;
  const onTheWay = tries.findLastIndex(
    each => wasOffSite(each) && each.distanceM - finalM > ON_THE_WAY_M,
  );
  return tries.slice(onTheWay + 1);
}

/**
 * The `{startAt, siteId}` to offer someone who asks their manager. `sites` and `shifts` are their
 * own, the shifts earliest first.
 */
export function likelyStart({tries, sites, shifts, now}) {
  const atWork = triesAtWork(tries);
  const startAt = atWork[0]?.at ?? now;
  const located = atWork.filter(({siteId}) => siteId);
  const scheduled = shifts.find(
    ({start, end}) =>
      end > startAt && msBetween(startAt, start) <= NEXT_SHIFT_MS,
  );
  const siteId =
    located.findLast(each => !wasOffSite(each))?.siteId ??
    scheduled?.siteId ??
    located.at(-1)?.siteId ??
    sites[0]?.id ??
    null;
  return {startAt, siteId};
}
