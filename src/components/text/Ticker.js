import {SECOND_MS} from '@punchwell/rules/calendar';
import useNow from '@hooks/useNow';
import Text from './Text';

/** Text that follows the clock without redrawing what is around it. */
export default function Ticker({stepMs = SECOND_MS, children, ...props}) {
  return <Text {...props}>{children(useNow(stepMs))}</Text>;
}
