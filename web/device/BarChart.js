import {StyleSheet, View} from 'react-native';

/** Stacked bars, from the props that the phone's chart takes. That one needs a native gradient to load. */
export default function BarChart({
  stackData,
  height,
  maxValue,
  barWidth,
  spacing,
  stackBorderRadius,
}) {
  const bar = {width: barWidth, borderRadius: stackBorderRadius};
  return (
    <View style={[styles.chart, {gap: spacing}]}>
      {stackData.map(({stacks}, day) => (
        <View key={day} style={[styles.bar, bar]}>
          {stacks.map(({value, color}) => (
            <View
              key={color}
              style={{
                height: (value / maxValue) * height,
                backgroundColor: color,
              }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {flex: 1, flexDirection: 'row', alignItems: 'flex-end'},
  bar: {flexDirection: 'column-reverse', overflow: 'hidden'},
});
