import {MINUTE_MS, SECOND_MS} from '@punchwell/rules/calendar';
import {weekOf, workDateOf} from '@punchwell/rules/payRules';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Chip from '@components/badges/Chip';
import UnconfirmedNote from '@components/text/UnconfirmedNote';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {selectEntriesAround} from '@redux/homeSelectors';
import {selectMe, selectOrg} from '@redux/selectors';
import {extraTexts} from '@utils/hoursWording';
import Figures from './Figures';
import {runningTotals} from './runningTotals';

/** Hours so far. A shift that runs past midnight keeps showing the day that it counts toward. */
export default function Totals({entry}) {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  const now = useNow(entry ? SECOND_MS : MINUTE_MS);
  const org = useSelector(selectOrg);
  const me = useSelector(selectMe);
  const today = workDateOf(org, now);
  const date = entry?.workDate ?? today;
  const entries = useSelector(state => selectEntriesAround(state, date));
  const {day, week} = runningTotals({org, me, entries, date, now});
  const extras = extraTexts(t, f, week.hours);

  const dayLabel =
    date < today
      ? t('clock.totals.since', {day: f.weekday(date)})
      : t('common.today');
  const weekLabel =
    weekOf(org, date).to < today
      ? t('clock.totals.lastWeek')
      : t('clock.totals.week');

  return (
    <Figures
      figures={[
        {
          icon: 'clock-outline',
          tone: 'blue',
          label: dayLabel,
          value: f.duration(day.workedMin),
        },
        {
          icon: 'coffee-outline',
          tone: 'orange',
          label: t('clock.totals.breaks'),
          value: f.duration(day.breakMin),
        },
        {
          icon: 'calendar-week-outline',
          tone: 'green',
          label: weekLabel,
          value: f.duration(week.workedMin),
        },
      ]}>
      {extras.length > 0 ? (
        <View style={styles.extras}>
          {extras.map(text => (
            <Chip key={text} tone="violet" label={`${weekLabel}: ${text}`} />
          ))}
          <UnconfirmedNote hours={week.hours} center />
        </View>
      ) : null}
    </Figures>
  );
}

const useStyles = makeStyles(({space}) => ({
  extras: {
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
  },
}));
