import {BREAK_END, CLOCK_IN, CLOCK_OUT} from '@punchwell/rules/punches';
import {useEffect} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import PopIn from '@components/feedback/PopIn';
import Icon from '@components/icons/Icon';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useTheme from '@hooks/useTheme';
import {PUNCH_LOOKS} from './punchLooks';

const RIPPLE = {duration: 700, easing: Easing.out(Easing.cubic)};
const RELEASE = {duration: 250, dampingRatio: 0.55};

const paintsOf = ({colors, tones, washes}) => ({
  [CLOCK_IN]: {fill: colors.brand, halo: washes.blue, ink: 'onBrand'},
  [CLOCK_OUT]: {fill: colors.stop, halo: washes.blue, ink: 'onBrand'},
  [BREAK_END]: {fill: tones.orange, halo: washes.orange, ink: 'onTone'},
  locked: {fill: tones.slate, halo: washes.slate, ink: 'onTone'},
  succeeded: {fill: tones.green, halo: washes.green, ink: 'onTone'},
});

function Ripple() {
  const styles = useStyles();
  const spread = useSharedValue(0);
  const spreading = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - spread.get()),
    transform: [{scale: 0.88 + 0.4 * spread.get()}],
  }));
  useEffect(() => {
    spread.set(withTiming(1, RIPPLE));
  }, [spread]);
  return <Animated.View style={[styles.ripple, spreading]} />;
}

/** The large round button. It gives under the thumb, and turns into a tick when its punch is made. */
export default function ClockButton({
  kind,
  label,
  busyLabel,
  size,
  busy,
  locked,
  succeeded,
  ...props
}) {
  const theme = useTheme();
  const styles = useStyles();
  const scale = useSharedValue(1);
  const pressing = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  const paint = (succeeded && 'succeeded') || (locked && 'locked') || kind;
  const {fill, halo, ink} = paintsOf(theme)[paint];
  const shape = {width: size, height: size, padding: Math.round(size * 0.06)};
  const variant = size < 150 ? 'strong' : 'title';

  return (
    <Pressable
      {...props}
      role="button"
      aria-label={label}
      aria-busy={busy}
      onPressIn={() => scale.set(withTiming(0.93, {duration: 90}))}
      onPressOut={() => scale.set(withSpring(1, RELEASE))}
      style={[styles.halo, shape, {backgroundColor: halo}]}>
      {succeeded ? <Ripple /> : null}
      <Animated.View style={[styles.disc, {backgroundColor: fill}, pressing]}>
        {succeeded ? (
          <PopIn>
            <Icon name="check-bold" size={size * 0.4} color={ink} />
          </PopIn>
        ) : (
          <>
            {busy ? (
              <ActivityIndicator
                aria-hidden
                size="large"
                color={theme.colors[ink]}
              />
            ) : (
              <Icon
                name={locked ? 'lock-outline' : PUNCH_LOOKS[kind].icon}
                size={Math.round(size * 0.23)}
                color={ink}
              />
            )}
            <Text
              variant={busy ? 'label' : variant}
              color={ink}
              center
              maxFontSizeMultiplier={1.2}>
              {busy ? busyLabel : label}
            </Text>
          </>
        )}
      </Animated.View>
    </Pressable>
  );
}

const useStyles = makeStyles(({tones, space, radius, shadow}) => ({
  halo: {borderRadius: radius.round},
  ripple: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: radius.round,
    backgroundColor: tones.green,
  },
  disc: {
    ...shadow,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
}));
