import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, Ellipse, G, Path} from 'react-native-svg';
import {THEMES} from '@constants/theme';

const {colors} = THEMES.light;
const TURN_MS = 450;

// Everything is drawn in a box of 160 by 72, with the head in its middle.
const BOX = {width: 160, height: 72};
const ARROW = 'M119 44q16-1 28-11M136 31l12 1-2 12';

/** One layer of the drawing, which slides by `shift` as `turn` goes from 0 to 1. */
function Layer({scale, turn, shift = 0, fades, children}) {
  const moving = useAnimatedStyle(() => ({
    opacity: fades ? turn.get() : 1,
    transform: [{translateX: turn.get() * shift * scale}],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, moving]}>
      <Svg
        width={BOX.width * scale}
        height={BOX.height * scale}
        viewBox={`0 0 ${BOX.width} ${BOX.height}`}>
        <G
          fill="none"
          stroke={colors.brand}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </Animated.View>
  );
}

/** A drawn head to copy: it faces front, and turns aside between two arrows once `turned`. */
export default function TurningHead({turned, scale = 1}) {
  const turn = useSharedValue(0);
  useEffect(() => {
    turn.set(withTiming(turned ? 1 : 0, {duration: TURN_MS}));
  }, [turn, turned]);
  const layer = {scale, turn};

  return (
    <View
      aria-hidden
      style={{width: BOX.width * scale, height: BOX.height * scale}}>
      <Layer {...layer} shift={-7}>
        <Ellipse cx={107} cy={38} rx={5} ry={7} fill={colors.white} />
      </Layer>
      <Layer {...layer}>
        <Ellipse cx={53} cy={38} rx={5} ry={7} fill={colors.white} />
        <Ellipse cx={80} cy={36} rx={27} ry={33} fill={colors.white} />
      </Layer>
      <Layer {...layer} shift={10}>
        <Circle cx={71} cy={29} r={1.5} />
        <Circle cx={89} cy={29} r={1.5} />
        <Path d="M73 52q6 4 12 0" />
      </Layer>
      <Layer {...layer} shift={15}>
        <Path d="M79 34l5 9h-6" />
      </Layer>
      <Layer {...layer} fades>
        <Path d={ARROW} strokeWidth={4} />
        <Path d={ARROW} strokeWidth={4} transform="matrix(-1 0 0 1 160 0)" />
      </Layer>
    </View>
  );
}
