import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '@components/icons/Icon';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import useToday from '@hooks/useToday';
import GridText from './GridText';

/** The head of a grid's column, with its `headcount` if it has one. A `roomy` one is a single line. */
export function DayHeading({date, headcount, roomy}) {
  const {t} = useTranslation();
  const f = useFormats();
  const isToday = useToday() === date;
  const styles = useStyles();
  const counts = headcount !== undefined;
  // Without a headcount, screen readers get each date from its cells.
  const spoken = counts
    ? {
        accessible: true,
        role: 'img',
        'aria-label': t('schedule.headcount', {
          day: f.longDay(date),
          count: headcount,
        }),
      }
    : {'aria-hidden': true};
  return (
    <View {...spoken} style={[styles.day, roomy && styles.roomy]}>
      <View style={[styles.date, roomy && styles.line]}>
        <GridText variant="small" color={isToday ? 'brandText' : 'secondary'}>
          {f.weekday(date)}
        </GridText>
        <View style={[styles.disc, isToday && styles.today]}>
          <GridText variant="strong" color={isToday ? 'onBrand' : 'text'}>
            {Number(date.slice(-2))}
          </GridText>
        </View>
      </View>
      {counts ? (
        <View style={styles.line}>
          <Icon name="account-outline" size={14} color="secondary" />
          <GridText color="secondary">{headcount}</GridText>
        </View>
      ) : null}
    </View>
  );
}

export default function DayHeadings({week, headcounts, style}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      {week.dates.map(date => (
        <DayHeading key={date} date={date} headcount={headcounts?.[date]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  row: {flexDirection: 'row'},
  day: {flex: 1, alignItems: 'center'},
  roomy: {flexBasis: 'auto', paddingVertical: space.xs},
  date: {alignItems: 'center'},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  disc: {
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    borderRadius: radius.round,
  },
  today: {backgroundColor: colors.brand},
}));
