import {Dimensions} from 'react-native';

/** Makes the device a tablet. The navigator looks once, so import this before the app. */
export function hold(way) {
  const [width, height] = way === 'upright' ? [820, 1180] : [1180, 820];
  const size = {width, height, scale: 2, fontScale: 1};
  Dimensions.set({window: size, screen: size});
}

hold('sideways');
