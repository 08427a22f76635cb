import {
  BREAK_END,
  BREAK_START,
  CLOCK_IN,
  CLOCK_OUT,
  SWITCH,
} from '@punchwell/rules/punches';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import makeStyles from '@hooks/makeStyles';
import useAnnouncement from '@hooks/useAnnouncement';
import useWide from '@hooks/useWide';
import useClockInLock from '../clockIn/useClockInLock';
import SwitchButton from '../switching/SwitchButton';
import ClockButton from './ClockButton';
import OffClockStatus from './OffClockStatus';
import OnClockStatus from './OnClockStatus';
import SideButton from './SideButton';
import usePunch from './usePunch';

const BUTTONS = {
  closed: {main: CLOCK_IN},
  open: {main: CLOCK_OUT, side: BREAK_START},
  onBreak: {main: BREAK_END, side: CLOCK_OUT},
};

const SHORT_SCREEN = 700;
const SMALLEST_BUTTON = 128;
const buttonSize = height => Math.min(Math.round(height * 0.235), 216);

/**
 * The state, the running timer and the buttons. It makes room while Home is `asking` something,
 * and its buttons wait while a failed punch is `undecided`.
 */
export default function ClockDeck({entry, asking, undecided}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {height, fontScale} = useWindowDimensions();
  const wide = useWide();
  const lockedUntil = useClockInLock();
  const state = entry?.state ?? 'closed';
  const {punch, underWay, locating, settling, succeeded} = usePunch(state);
  const {main, side} = BUTTONS[state];
  // Large text needs the room above the clock as much as a short screen does.
  const isShort = height / Math.max(1, fontScale) < SHORT_SCREEN;
  const givesWay = asking || undecided;
  const room = {compact: isShort || givesWay, brief: isShort && givesWay};
  useAnnouncement(locating && t('clock.busy.locating'));

  const button = kind => ({
    kind,
    label: t(`clock.action.${kind}`),
    busy: underWay === kind,
    disabled: undecided || settling || underWay !== null,
    onPress: () => punch(kind),
  });

  return (
    <View
      style={[
        styles.deck,
        room.compact && styles.compact,
        wide && styles.card,
      ]}>
      <View style={styles.status}>
        {entry ? (
          <OnClockStatus entry={entry} {...room} />
        ) : (
          <OffClockStatus lockedUntil={lockedUntil} {...room} />
        )}
      </View>
      <View
        style={[
          styles.buttons,
          undecided && (isShort ? styles.gone : styles.dimmed),
        ]}>
        <View style={styles.side}>
          {state === 'open' ? (
            <SwitchButton {...button(SWITCH)} entry={entry} />
          ) : null}
        </View>
        <ClockButton
          {...button(main)}
          size={room.brief ? SMALLEST_BUTTON : buttonSize(height)}
          locked={Boolean(lockedUntil)}
          succeeded={succeeded}
          busyLabel={
            locating ? t('clock.busy.locating') : t('clock.busy.sending')
          }
        />
        <View style={styles.side}>
          {side ? <SideButton {...button(side)} /> : null}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors, space, radius, shadow}) => ({
  deck: {
    gap: space.md,
    paddingVertical: space.gutter,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0px -1px 0px ${colors.divider}, 0px -4px 14px ${colors.shadow}`,
  },
  card: {
    ...shadow,
    marginHorizontal: space.gutter,
    marginBottom: space.lg,
    borderRadius: radius.card,
  },
  compact: {gap: space.xs, paddingVertical: 10},
  status: {alignItems: 'center', gap: 2, paddingHorizontal: space.md},
  buttons: {flexDirection: 'row', alignItems: 'flex-end'},
  dimmed: {opacity: 0.4},
  // On a short screen, the choice about a failed punch needs their room.
  gone: {display: 'none'},
  side: {flex: 1, paddingRight: space.xs},
}));
