import {msBetween} from '@punchwell/rules/calendar';
import {seemsForgotten} from '@punchwell/rules/flags';
import {lastPunchAt} from '@punchwell/rules/punches';
import {workedMs} from '@punchwell/rules/workedTime';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Timer from '@components/text/Timer';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import usePolicy from '@hooks/usePolicy';
import useWorkName from '@hooks/useWorkName';
import {selectSharingLocation} from '@redux/slices/liveLocation';
import BreakPay from './BreakPay';
import {selectMyPartsUpTo, selectSwitchChoices} from '@redux/switchSelectors';
import ShiftProgress from './ShiftProgress';
import StatePill from './StatePill';
import StatusLine from './StatusLine';

/** The state's name, what its timer measures, and any `since` that takes the place of the shift's progress. */
function useReading(entry, now) {
  const f = useFormats();
  const policy = usePolicy(entry.userId, entry.workDate);
  const parts = useSelector(state => selectMyPartsUpTo(state, entry));

  if (entry.state === 'onBreak') {
    const start = lastPunchAt(entry);
    return {
      state: 'onBreak',
      msAt: at => msBetween(start, at),
      since: f.time(start),
    };
  }
  const msAt = at =>
    parts.reduce((ms, part) => ms + workedMs(part, policy, at), 0);
  if (seemsForgotten(entry, now)) {
    const [{clockIn}] = parts;
    const since = `${f.time(clockIn)}, ${f.dayMonth(clockIn)}`;
    return {state: 'overran', msAt, since};
  }
  return {state: entry.standing === 'held' ? 'held' : 'open', msAt};
}

/** During a shift: its state and timer, and what else is true of it. */
export default function OnClockStatus({entry, compact, brief}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const work = useWorkName()(entry);
  const maySwitch = useSelector(
    state => selectSwitchChoices(state, now) !== null,
  );
  const sharing = useSelector(selectSharingLocation);
  const {state, msAt, since} = useReading(entry, now);

  const progress = since ? (
    <StatusLine>{t('clock.status.since', {time: since})}</StatusLine>
  ) : (
    <ShiftProgress entry={entry} now={now} compact={compact} />
  );
  return (
    <>
      <View style={compact ? styles.sideBySide : styles.stacked}>
        <StatePill state={state} site={compact ? null : work} />
        <Timer msAt={msAt} size={compact ? 28 : 48} />
      </View>
      {compact && maySwitch && !brief ? <StatusLine>{work}</StatusLine> : null}
      {brief ? null : progress}
      {state === 'onBreak' ? <BreakPay entry={entry} /> : null}
      {entry.standing === 'held' ? (
        <StatusLine icon="account-clock-outline">
          {t('clock.status.uncounted')}
        </StatusLine>
      ) : null}
      {sharing ? (
        <StatusLine icon="map-marker-radius-outline">
          {compact ? t('clock.status.sharingShort') : t('clock.status.sharing')}
        </StatusLine>
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({space}) => ({
  stacked: {alignItems: 'center', alignSelf: 'stretch', gap: space.xs},
  sideBySide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.md,
  },
}));
