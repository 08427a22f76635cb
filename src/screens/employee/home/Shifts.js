import {totalsOf} from '@punchwell/rules/totals';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import Chip from '@components/badges/Chip';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import useWorkName from '@hooks/useWorkName';
import {selectAskedEnd} from '@redux/leavingSelectors';
import {selectLastEntry, selectNextShift} from '@redux/nextShiftSelectors';
import {selectSites} from '@redux/selectors';
import {selectMyPartsUpTo} from '@redux/switchSelectors';
import {joinFacts, plannedSite} from '@utils/wording';

// The screen width, at normal text size, that a shift's times need beside a disc.
const ROOMY = 350;

function ShiftRow({icon, ...row}) {
  const {width, fontScale} = useWindowDimensions();
  return (
    <RowGroup>
      <ListRow {...row} icon={width / fontScale >= ROOMY ? icon : null} />
    </RowGroup>
  );
}

function NextShift({now}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const nameOf = useWorkName();
  const sites = useSelector(selectSites);
  const shift = useSelector(state => selectNextShift(state, now));
  if (!shift) return null;

  const {start, end, jobId, siteId} = shift;
  return (
    <ShiftRow
      icon="calendar-clock-outline"
      tone="blue"
      label={joinFacts(
        t('clock.shifts.next'),
        f.relativeDay(start, f.dateOf(now)),
      )}
      detail={joinFacts(
        f.timeRange(start, end),
        nameOf({jobId}),
        plannedSite(t, sites[siteId]),
      )}
      onPress={() => navigate(ROUTES.SCHEDULE)}
    />
  );
}

function LastShift({now}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const entry = useSelector(selectLastEntry);
  const askedEnd = useSelector(state => entry && selectAskedEnd(state, entry));
  const parts = useSelector(state => selectMyPartsUpTo(state, entry));
  if (!entry) return null;

  const {id, workDate, clockOut, standing} = entry;
  // A night shift that has only just ended isn't "Yesterday".
  const day =
    f.dateOf(clockOut) === workDate
      ? f.relativeDay(workDate, f.dateOf(now))
      : f.day(workDate);
  return (
    <ShiftRow
      icon="history"
      tone="slate"
      label={joinFacts(t('clock.shifts.last'), day)}
      detail={joinFacts(
        f.timeRange(parts[0].clockIn, clockOut),
        standing === 'held'
          ? t('clock.shifts.uncounted')
          : f.duration(totalsOf(parts).workedMin),
      )}
      onPress={() => navigate(ROUTES.ENTRY_DETAIL, {entryId: id})}>
      {askedEnd ? (
        <Chip
          tone="yellow"
          label={t('clock.shifts.askedEnd', {time: f.time(askedEnd)})}
          style={styles.chip}
        />
      ) : null}
    </ShiftRow>
  );
}

/** The shift that the clock doesn't show: the next during a shift, and the last between them. */
export default function Shifts({entry, now}) {
  return entry ? <NextShift now={now} /> : <LastShift now={now} />;
}

const styles = StyleSheet.create({chip: {marginTop: 4}});
