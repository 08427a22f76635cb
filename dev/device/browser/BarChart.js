import {Platform} from 'react-native';

/** On import, the library reads a version number that react-native-web doesn't have. */
function loadChart() {
  Platform.constants = {reactNativeVersion: {major: 0, minor: 87, patch: 0}};
  const {BarChart: Chart} = require('react-native-gifted-charts');
  delete Platform.constants;
  return Chart;
}

/** The real chart, which is loaded when it is first drawn, as on a phone. */
export default function BarChart(props) {
  const Chart = loadChart();
  return <Chart {...props} />;
}
