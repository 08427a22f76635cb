import {SECOND_MS} from '@punchwell/rules/calendar';
import {CLOCK_IN} from '@punchwell/rules/punches';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '@components/buttons/Button';
import PopIn from '@components/feedback/PopIn';
import IconDisc from '@components/icons/IconDisc';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useAnnouncement from '@hooks/useAnnouncement';
import useFormats from '@hooks/useFormats';
import useIsTablet from '@hooks/useIsTablet';
import useScreenReader from '@hooks/useScreenReader';
import useTheme from '@hooks/useTheme';
import {proofStep} from './steps';

const LOOKS = {
  recorded: {icon: 'check-bold', tone: 'green'},
  flagged: {icon: 'check-bold', tone: 'green'},
  saved: {icon: 'cloud-clock-outline', tone: 'blue'},
  requested: {icon: 'account-clock-outline', tone: 'yellow'},
};

// A queue is waiting, so the list comes back as soon as the words can have been read.
const GLANCE_MS = 1.5 * SECOND_MS;
const MORE_MS = {
  total: SECOND_MS,
  saved: 0.5 * SECOND_MS,
  doubt: 2.5 * SECOND_MS,
};
const UNHURRIED_MS = 10 * SECOND_MS;

/** What was recorded, and today's total. It returns to the list by itself. */
export default function ResultStep({
  door,
  person,
  punch,
  outcome,
  wasAsked,
  go,
  leave,
}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {washes} = useTheme();
  const styles = useStyles();
  const isTablet = useIsTablet();
  const {kind, leftAt} = punch;
  const {result, recordedAt, todayMin} = outcome;
  const isRequest = wasAsked || result === 'requested' || Boolean(leftAt);
  const {icon, tone} = LOOKS[isRequest ? 'requested' : result];

  const time = f.time(leftAt ?? recordedAt);
  const title = isRequest
    ? t('kiosk.result.asked', {punch: t(`clock.punch.${kind}`), time})
    : t(`kiosk.result.${kind}`, {time});
  const hasTotal =
    todayMin != null && !leftAt && (todayMin > 0 || kind !== CLOCK_IN);
  const total =
    hasTotal && t('kiosk.result.today', {length: f.duration(todayMin)});
  const notes = [
    isRequest && t('kiosk.result.requested'),
    !isRequest && result === 'flagged' && t('kiosk.result.flagged'),
    !isRequest &&
      result === 'flagged' &&
      person?.face === 'not_enrolled' &&
      t('kiosk.result.enrol'),
    result === 'saved' && t('kiosk.result.saved'),
  ].filter(Boolean);
  useAnnouncement(
    [person?.name, title, total, ...notes].filter(Boolean).join('. '),
  );

  // Someone who has only now ended yesterday's shift is probably here to start today's.
  const mayClockIn = Boolean(leftAt) && person?.state === 'out';
  const readingMs =
    GLANCE_MS +
    (hasTotal ? MORE_MS.total : 0) +
    (result === 'saved' ? MORE_MS.saved : 0) +
    (isRequest || result === 'flagged' ? MORE_MS.doubt : 0);
  const shownMs = useScreenReader() || mayClockIn ? UNHURRIED_MS : readingMs;
  const finish = useEffectEvent(leave);
  useEffect(() => {
    const timer = setTimeout(() => finish(), shownMs);
    return () => clearTimeout(timer);
  }, [shownMs]);

  return (
    <Screen plain offlineText={null} contentStyle={styles.middle}>
      <PopIn style={[styles.halo, {backgroundColor: washes[tone]}]}>
        <IconDisc icon={icon} tone={tone} size={120} />
      </PopIn>
      <View role="alert" style={styles.texts}>
        <Text variant="headline" color="secondary" center>
          {person?.name}
        </Text>
        <Text variant={isTablet ? 'display' : 'figure'} role="heading" center>
          {title}
        </Text>
        {total ? (
          <Text variant={isTablet ? 'figure' : 'title'} center>
            {total}
          </Text>
        ) : null}
        {notes.map(note => (
          <Text
            key={note}
            variant={isTablet ? 'title' : 'body'}
            color="secondary"
            center>
            {note}
          </Text>
        ))}
      </View>
      {mayClockIn ? (
        <Button
          label={t('clock.action.clock_in')}
          onPress={() => go(proofStep(door, person, CLOCK_IN))}
          style={styles.button}
        />
      ) : null}
      <Button
        kind="secondary"
        label={t('common.done')}
        onPress={leave}
        style={styles.button}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({space, radius}) => ({
  middle: {alignItems: 'center', justifyContent: 'center', gap: space.lg},
  halo: {padding: space.lg, borderRadius: radius.round},
  texts: {alignSelf: 'stretch', gap: space.sm, marginBottom: space.md},
  button: {minWidth: 220},
}));
