import {Platform} from 'react-native';

/** The real chart. On import it reads a version number that react-native-web doesn't have. */
export function loadBarChart() {
  Platform.constants = {reactNativeVersion: {major: 0, minor: 87, patch: 0}};
  const {BarChart} = require('react-native-gifted-charts');
  delete Platform.constants;
  return BarChart;
}
