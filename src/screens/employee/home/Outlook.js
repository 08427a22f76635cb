import {MINUTE_MS, msBetween} from '@punchwell/rules/calendar';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import {selectNextShift} from '@redux/nextShiftSelectors';
import {selectMySites, selectNeedsEnrolment} from '@redux/punchSelectors';
import {selectSites} from '@redux/selectors';
import {joinFacts} from '@utils/wording';
import StatusLine from './StatusLine';

/** A shift this near is counted down to. */
const SOON_MIN = 120;

function shiftHeadline(t, f, {start}, now) {
  const minutes = Math.ceil(msBetween(now, start) / MINUTE_MS);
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

function useOutlook(now) {
  const {t} = useTranslation();
  const f = useFormats();
  const sites = useSelector(selectSites);
  const mySites = useSelector(selectMySites);
  const needsEnrolment = useSelector(selectNeedsEnrolment);
  const shift = useSelector(state => selectNextShift(state, now));

  if (shift) {
    return {
      headline: shiftHeadline(t, f, shift, now),
      facts: [f.timeRange(shift.start, shift.end), sites[shift.siteId]?.name],
    };
  }
  const isReady = mySites.length > 0 && !needsEnrolment;
  return {
    headline: t(isReady ? 'clock.outlook.ready' : 'clock.outlook.notReady'),
    facts: mySites.map(({name}) => name),
  };
}

/** What lies ahead between shifts. It is in words, since a large time would read as a punch. */
export default function Outlook({now, compact}) {
  const styles = useStyles();
  const {headline, facts} = useOutlook(now);
  return (
    <View style={[styles.outlook, !compact && styles.roomy]}>
      <Text
        variant={compact ? 'section' : 'headline'}
        center
        maxFontSizeMultiplier={1.2}>
        {headline}
      </Text>
      {facts.length > 0 ? <StatusLine>{joinFacts(...facts)}</StatusLine> : null}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  outlook: {alignItems: 'center', alignSelf: 'stretch'},
  roomy: {gap: 2, paddingTop: space.md, paddingBottom: space.xs},
}));
