import {useWindowDimensions} from 'react-native';

const LEAST_ROOMY_HEIGHT = 700;

/** Whether the window is so low that a step must close up to keep its last button in view. */
export default function useIsShort() {
  return useWindowDimensions().height < LEAST_ROOMY_HEIGHT;
}
