import {msBetween} from '@punchwell/rules/calendar';
import {seemsForgotten} from '@punchwell/rules/flags';
import {rulesOn} from '@punchwell/rules/payRules';
import {lastPunchAt} from '@punchwell/rules/punches';
import {workedMs} from '@punchwell/rules/workedTime';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Timer from '@components/text/Timer';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {selectOrg, selectSites} from '@redux/selectors';
import {selectSharingLocation} from '@redux/slices/liveLocation';
import Outlook from './Outlook';
import ShiftProgress from './ShiftProgress';
import StatePill from './StatePill';
import StatusLine from './StatusLine';

/** The state's name, what its timer measures, and any `line` that takes the place of the shift's progress. */
function useReading(entry, lockedUntil, now) {
  const {t} = useTranslation();
  const f = useFormats();
  const org = useSelector(selectOrg);

  if (lockedUntil) {
    return {
      state: 'locked',
      msAt: at => msBetween(at, lockedUntil),
      line: t('clock.status.until', {time: f.time(lockedUntil)}),
    };
  }
  if (!entry) return {state: 'closed'};
  if (entry.state === 'onBreak') {
    const since = lastPunchAt(entry);
    return {
      state: 'onBreak',
      msAt: at => msBetween(since, at),
      line: t('clock.status.since', {time: f.time(since)}),
    };
  }
  const msAt = at => workedMs(entry, rulesOn(org, entry.workDate), at);
  if (seemsForgotten(entry, now)) {
    const time = `${f.dayMonth(entry.clockIn)}, ${f.time(entry.clockIn)}`;
    return {state: 'overran', msAt, line: t('clock.status.since', {time})};
  }
  return {state: entry.standing === 'held' ? 'held' : 'open', msAt};
}

/** All that stands above the clock button. With `brief`, little but the state and its timer. */
export default function ClockStatus({entry, lockedUntil, compact, brief}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const site = useSelector(selectSites)[entry?.siteId];
  const sharing = useSelector(selectSharingLocation);
  const {state, msAt, line} = useReading(entry, lockedUntil, now);

  function detail() {
    if (line) return <StatusLine>{line}</StatusLine>;
    if (!entry) return <Outlook now={now} compact={compact} />;
    return <ShiftProgress entry={entry} now={now} compact={compact} />;
  }

  return (
    <View style={styles.status}>
      <View style={compact ? styles.sideBySide : styles.stacked}>
        <StatePill state={state} site={compact ? null : site?.name} />
        {msAt ? (
          <Timer
            msAt={msAt}
            countdown={state === 'locked'}
            size={compact ? 28 : 48}
          />
        ) : null}
      </View>
      {brief ? null : detail()}
      {entry?.standing === 'held' ? (
        <StatusLine icon="account-clock-outline">
          {t('clock.status.uncounted')}
        </StatusLine>
      ) : null}
      {sharing ? (
        <StatusLine icon="map-marker-radius-outline">
          {compact ? t('clock.status.sharingShort') : t('clock.status.sharing')}
        </StatusLine>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  status: {alignItems: 'center', gap: 2, paddingHorizontal: space.md},
  stacked: {alignItems: 'center', alignSelf: 'stretch', gap: space.xs},
  sideBySide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.md,
  },
}));
