import {MINUTE_MS, SECOND_MS, msBetween} from '@punchwell/rules/calendar';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {selectNextShift} from '@redux/nextShiftSelectors';
import {selectMySites, selectNeedsEnrolment} from '@redux/punchSelectors';
import {selectSites} from '@redux/selectors';
import {joinFacts, plannedSite} from '@utils/wording';
import Headline from './Headline';
import StatePill from './StatePill';

/** A shift this near is counted down to. */
const SOON_MIN = 120;

const minutesUntil = (at, now) => Math.ceil(msBetween(now, at) / MINUTE_MS);

function shiftTitle(t, f, {start}, now) {
  const minutes = minutesUntil(start, now);
  const length = f.duration(Math.abs(minutes));
  if (minutes > SOON_MIN) {
    return joinFacts(
      t('clock.shifts.next'),
      f.relativeDay(start, f.dateOf(now)),
    );
  }
  if (minutes === 0) return t('clock.outlook.now');
  return t(minutes > 0 ? 'clock.outlook.soon' : 'clock.outlook.late', {length});
}

function useOutlook(lockedUntil) {
  const {t} = useTranslation();
  const f = useFormats();
  const now = useNow(lockedUntil ? SECOND_MS : MINUTE_MS);
  const sites = useSelector(selectSites);
  const mySites = useSelector(selectMySites);
  const needsEnrolment = useSelector(selectNeedsEnrolment);
  const shift = useSelector(state => selectNextShift(state, now));

  if (lockedUntil) {
    const length = f.duration(minutesUntil(lockedUntil, now));
    return {state: 'locked', title: t('clock.outlook.unlocks', {length})};
  }
  if (shift) {
    return {
      state: shift.start <= now ? 'late' : 'closed',
      title: shiftTitle(t, f, shift, now),
      line: joinFacts(
        f.timeRange(shift.start, shift.end),
        plannedSite(t, sites[shift.siteId]),
      ),
    };
  }
  const missing =
    (mySites.length === 0 && 'noSite') || (needsEnrolment && 'noFace');
  return {
    state: 'closed',
    title: t(`clock.outlook.${missing || 'ready'}`),
    line: joinFacts(...mySites.map(({name}) => name)),
  };
}

/** Between shifts: what comes next. */
export default function OffClockStatus({lockedUntil, compact, brief}) {
  const {state, ...words} = useOutlook(lockedUntil);
  return (
    <>
      <StatePill state={state} />
      {brief ? null : <Headline {...words} compact={compact} />}
    </>
  );
}
