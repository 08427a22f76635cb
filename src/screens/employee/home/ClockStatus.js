import {MINUTE_MS, msBetween} from '@punchwell/rules/calendar';
import {rulesOn} from '@punchwell/rules/payRules';
import {lastPunchAt} from '@punchwell/rules/punches';
import {workedMs} from '@punchwell/rules/workedTime';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Icon from '@components/icons/Icon';
import IconDisc from '@components/icons/IconDisc';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import Ticker from '@components/text/Ticker';
import Timer from '@components/text/Timer';
import {PINNED_GROWTH} from '@constants/type';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import useTheme from '@hooks/useTheme';
import {selectMySites} from '@redux/punchSelectors';
import {selectOrg, selectSites} from '@redux/selectors';
import {selectSharingLocation} from '@redux/slices/liveLocation';
import {joinFacts} from '@utils/wording';

const LOOKS = {
  closed: {icon: 'clock-outline', tone: 'slate'},
  locked: {icon: 'lock-outline', tone: 'coral'},
  open: {icon: 'clock-check-outline', tone: 'blue'},
  onBreak: {icon: 'coffee-outline', tone: 'orange'},
};

/** The state's name, what its timer measures, and the line under that. */
function useReading(entry, lockedUntil) {
  const {t} = useTranslation();
  const f = useFormats();
  const org = useSelector(selectOrg);
  const site = useSelector(selectSites)[entry?.siteId];
  const mySites = useSelector(selectMySites);

  if (lockedUntil) {
    return {
      state: 'locked',
      msAt: now => msBetween(now, lockedUntil),
      details: [t('clock.status.until', {time: f.time(lockedUntil)})],
    };
  }
  if (!entry) {
    const details = mySites.map(({name}) => name);
    return {state: 'closed', details};
  }
  const onBreak = entry.state === 'onBreak';
  const since = onBreak ? lastPunchAt(entry) : entry.clockIn;
  return {
    state: entry.state,
    msAt: now =>
      onBreak
        ? msBetween(since, now)
        : workedMs(entry, rulesOn(org, entry.workDate), now),
    details: [t('clock.status.since', {time: f.time(since)}), site?.name],
  };
}

/** With no shift to time, the clock shows the time that a punch would get. */
function TimeOfDay() {
  const f = useFormats();
  return (
    <Ticker variant="display" color="secondary" stepMs={MINUTE_MS}>
      {f.time}
    </Ticker>
  );
}

export default function ClockStatus({entry, lockedUntil, compact}) {
  const {t} = useTranslation();
  const {washes} = useTheme();
  const styles = useStyles();
  const sharing = useSelector(selectSharingLocation);
  const {state, msAt, details} = useReading(entry, lockedUntil);
  const {icon, tone} = LOOKS[state];

  return (
    <View style={styles.status}>
      <View style={compact ? styles.sideBySide : styles.stacked}>
        <Row style={[styles.state, {backgroundColor: washes[tone]}]}>
          <IconDisc icon={icon} tone={tone} size={26} />
          <Text
            variant="strong"
            role="status"
            maxFontSizeMultiplier={PINNED_GROWTH}>
            {t(`clock.status.${state}`)}
          </Text>
        </Row>
        {msAt ? (
          <Timer
            msAt={msAt}
            countdown={state === 'locked'}
            size={compact ? 28 : 48}
          />
        ) : null}
        {msAt || compact ? null : <TimeOfDay />}
      </View>
      {compact ? null : (
        <Text
          variant="note"
          color="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={PINNED_GROWTH}>
          {joinFacts(...details)}
        </Text>
      )}
      {sharing ? (
        <Row gap="xs">
          <Icon name="map-marker-radius-outline" size={16} color="brandText" />
          <Text
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={1.3}
            style={styles.wraps}>
            {compact
              ? t('clock.status.sharingShort')
              : t('clock.status.sharing')}
          </Text>
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({space, radius}) => ({
  status: {alignItems: 'center', gap: 2, paddingHorizontal: space.md},
  stacked: {alignItems: 'center', gap: space.xs},
  sideBySide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.md,
  },
  state: {
    padding: space.xs,
    paddingRight: space.md,
    borderRadius: radius.round,
  },
  wraps: {flexShrink: 1},
}));
