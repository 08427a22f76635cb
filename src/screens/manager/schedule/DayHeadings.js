import {datesIn} from '@punchwell/rules/calendar';
import {View} from 'react-native';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import useToday from '@hooks/useToday';
import GridText from './GridText';

/** The heads of a grid's seven columns. Screen readers get each date from its cells instead. */
export default function DayHeadings({week, style}) {
  const f = useFormats();
  const today = useToday();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, style]}>
      {datesIn(week).map(date => (
        <View key={date} style={styles.day}>
          <GridText
            variant="small"
            color={date === today ? 'brandText' : 'secondary'}>
            {f.weekday(date)}
          </GridText>
          <View style={[styles.disc, date === today && styles.today]}>
            <GridText
              variant="strong"
              color={date === today ? 'onBrand' : 'text'}>
              {Number(date.slice(-2))}
            </GridText>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  row: {flexDirection: 'row'},
  day: {flex: 1, alignItems: 'center'},
  disc: {
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    borderRadius: radius.round,
  },
  today: {backgroundColor: colors.brand},
}));
