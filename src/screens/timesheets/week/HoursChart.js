import {WORKED_CODES} from '@punchwell/rules/payCodes';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/text/Text';
import {CODE_COLORS} from '@constants/palette';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import useTheme from '@hooks/useTheme';
import {useDevice} from '@providers/RuntimeProvider';
import {hoursAndMinutes} from '@utils/hoursWording';

const HEIGHT = 96;
const BAR_WIDTH = 14;
// The library leaves this much above its tallest bar.
const HEADROOM = 10;
// A short day shouldn't fill the chart just because it is the week's longest.
const LEAST_TOP_MIN = 8 * 60;

function stacksOf({hours}, colors, topMin) {
  const stacks = hours
    .filter(({code}) => WORKED_CODES.includes(code))
    .map(({code, minutes}) => ({value: minutes, color: CODE_COLORS[code]}));
  const stub = {value: (topMin * 4) / HEIGHT, color: colors.divider};
  return stacks.length > 0 ? stacks : [stub];
}

/** A bar for each day, with its worked time stacked by pay code. */
export default function HoursChart({days, today}) {
  const {t} = useTranslation();
  const {BarChart} = useDevice();
  const {colors} = useTheme();
  const f = useFormats();
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  const topMin = Math.max(
    LEAST_TOP_MIN,
    ...days.map(({totals}) => totals.workedMin),
  );
  const spacing = Math.max(0, width / days.length - BAR_WIDTH);
  const spoken = days.map(
    ({date, totals}) => `${f.weekday(date)} ${f.duration(totals.workedMin)}`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('timesheets.week.chart', {days: spoken.join(', ')})}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      <View style={[styles.bars, {paddingLeft: spacing / 2}]}>
        {width > 0 ? (
          <BarChart
            stackData={days.map(({totals}) => ({
              stacks: stacksOf(totals, colors, topMin),
            }))}
            width={width}
            height={HEIGHT}
            maxValue={topMin}
            noOfSections={1}
            barWidth={BAR_WIDTH}
            spacing={spacing}
            initialSpacing={0}
            endSpacing={0}
            stackBorderRadius={BAR_WIDTH / 2}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        ) : null}
      </View>
      <View style={styles.labels}>
        {days.map(({date, totals}) => (
          <View key={date} style={styles.label}>
            <Text
              variant={date === today ? 'chip' : 'small'}
              color={date === today ? 'brandText' : 'secondary'}
              maxFontSizeMultiplier={1.15}>
              {f.weekday(date)}
            </Text>
            <Text variant="chip" maxFontSizeMultiplier={1.15}>
              {totals.workedMin > 0 ? hoursAndMinutes(totals.workedMin) : ''}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  bars: {height: HEIGHT + HEADROOM, overflow: 'hidden', pointerEvents: 'none'},
  labels: {flexDirection: 'row', marginTop: space.xs},
  label: {flex: 1, alignItems: 'center'},
}));
