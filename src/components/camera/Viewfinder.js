import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {useSelector} from 'react-redux';
import {THEMES} from '@constants/theme';
import {useDevice} from '@providers/RuntimeProvider';
import {selectForeground} from '@redux/selectors';

const {colors, washes} = THEMES.light;
const AnimatedPath = Animated.createAnimatedComponent(Path);

// Drawn clockwise from the top, in a box of 300 by 400.
const oval = (rx, ry) =>
  `M150 ${200 - ry}a${rx} ${ry} 0 0 1 0 ${2 * ry}a${rx} ${ry} 0 0 1 0 ${-2 * ry}Z`;
const MASK = `M0 0H300V400H0Z${oval(136, 186)}`;
const RING = oval(145, 195);
const RING_LENGTH = 1075;
// A face is hard to place in less.
const LEAST_ROOM = 200;

function Sweep({durationMs}) {
  const left = useSharedValue(RING_LENGTH);
  const drawn = useAnimatedProps(() => ({strokeDashoffset: left.get()}));
  useEffect(() => {
    left.set(withTiming(0, {duration: durationMs, easing: Easing.linear}));
  }, [left, durationMs]);
  return (
    <AnimatedPath
      animatedProps={drawn}
      d={RING}
      fill="none"
      stroke={colors.brand}
      strokeWidth={7}
      strokeLinecap="round"
      strokeDasharray={[RING_LENGTH, RING_LENGTH]}
    />
  );
}

/**
 * The front camera inside an oval, whose ring fills over `sweepMs`. It runs only while it is
 * seen, and tells `onReadyChange` whether it can take a photo. It shrinks to fit a height of `room`.
 */
export default function Viewfinder({
  ref,
  on = true,
  room = Infinity,
  sweepMs,
  onReadyChange,
  onError,
}) {
  const {Camera} = useDevice();
  const screen = useWindowDimensions();
  const focused = useIsFocused();
  const foreground = useSelector(selectForeground);
  const isRunning = on && focused && foreground;
  const onStopped = useEffectEvent(() => onReadyChange(false));
  useEffect(() => {
    if (!isRunning) onStopped();
  }, [isRunning]);
  // The oval gives up some room to large text.
  const share = screen.height / (1 + Math.min(screen.fontScale, 1.6));
  const most = Math.min(share, screen.width, Math.max(room, LEAST_ROOM));
  const height = 4 * Math.floor(most / 4);
  const size = {height, width: height * 0.75};

  return (
    <View aria-hidden style={size}>
      <View style={styles.lens}>
        {isRunning ? (
          <Camera
            ref={ref}
            style={StyleSheet.absoluteFill}
            onReady={() => onReadyChange(true)}
            onError={onError}
          />
        ) : null}
      </View>
      <Svg {...size} viewBox="0 0 300 400" style={StyleSheet.absoluteFill}>
        <Path d={MASK} fill={colors.white} fillRule="evenodd" />
        <Path d={RING} fill="none" stroke={colors.divider} strokeWidth={7} />
        {sweepMs ? <Sweep durationMs={sweepMs} /> : null}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Kept inside the mask, so that rounding leaves no line of picture at its edge.
  lens: {flex: 1, margin: 4, overflow: 'hidden', backgroundColor: washes.slate},
});
