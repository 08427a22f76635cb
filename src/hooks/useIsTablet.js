import {useWindowDimensions} from 'react-native';

const LEAST_SIDE = 560;

/** Whether the window is larger than a phone's, whichever way it is turned. */
export default function useIsTablet() {
  const {width, height} = useWindowDimensions();
  return Math.min(width, height) >= LEAST_SIDE;
}
