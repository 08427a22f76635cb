import {StyleSheet, View} from 'react-native';
import useTheme from '@hooks/useTheme';

export default function Row({gap = 'sm', wrap, spread, style, ...props}) {
  const {space} = useTheme();
  return (
    <View
      style={[
        styles.row,
        {gap: space[gap]},
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
});
