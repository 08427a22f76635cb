import {BarChart as Chart} from 'react-native-gifted-charts';

/** Metro runs an import where it is first used, so this keeps the library's hundred files out of a launch. */
export default function BarChart(props) {
  return <Chart {...props} />;
}
