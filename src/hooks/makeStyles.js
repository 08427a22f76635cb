import {StyleSheet} from 'react-native';
import useTheme from './useTheme';

/** Makes the hook that gives a file its style sheet, which is built once per theme. */
export default function makeStyles(build) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) {
      sheets.set(theme, StyleSheet.create(build(theme)));
    }
    return sheets.get(theme);
  };
}
