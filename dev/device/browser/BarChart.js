import {Platform} from 'react-native';

/** On import, the library reads a version number that react-native-web doesn't have. */
function loadCharts() {
  Platform.constants = {reactNativeVersion: {major: 0, minor: 87, patch: 0}};
  const charts = require('react-native-gifted-charts');
  delete Platform.constants;
  return charts;
}

/** The real chart, which is loaded when it is first drawn, as on a phone. */
export default function BarChart(props) {
  const charts = loadCharts();
  return <charts.BarChart {...props} />;
}
