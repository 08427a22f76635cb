import {useEffect} from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const POP = {duration: 280, easing: Easing.out(Easing.back(2))};

/** Grows into place when it first appears. */
export default function PopIn({style, ...props}) {
  const scale = useSharedValue(0.4);
  const growing = useAnimatedStyle(() => ({transform: [{scale: scale.get()}]}));
  useEffect(() => {
    scale.set(withTiming(1, POP));
  }, [scale]);
  return <Animated.View style={[style, growing]} {...props} />;
}
