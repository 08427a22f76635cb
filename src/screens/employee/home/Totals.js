import {MINUTE_MS, SECOND_MS} from '@punchwell/rules/calendar';
import {weekOf, workDateOf} from '@punchwell/rules/payRules';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import Chip from '@components/badges/Chip';
import Card from '@components/cards/Card';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {selectEntriesAround} from '@redux/homeSelectors';
import {selectMe, selectOrg} from '@redux/selectors';
import {runningTotals} from './runningTotals';

const NARROW_SCREEN = 375;

function Total({label, minutes}) {
  const f = useFormats();
  const {width} = useWindowDimensions();
  return (
    <View accessible style={styles.total}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant={width < NARROW_SCREEN ? 'strong' : 'section'}>
        {f.duration(minutes)}
      </Text>
    </View>
  );
}

/** Hours so far. A shift that runs past midnight keeps showing the day that it counts toward. */
export default function Totals({entry}) {
  const {t} = useTranslation();
  const f = useFormats();
  const now = useNow(entry ? SECOND_MS : MINUTE_MS);
  const org = useSelector(selectOrg);
  const me = useSelector(selectMe);
  const today = workDateOf(org, now);
  const date = entry?.workDate ?? today;
  const entries = useSelector(state => selectEntriesAround(state, date));
  const {day, week} = runningTotals({org, me, entries, date, now});

  const dayLabel =
    date < today
      ? t('clock.totals.since', {day: f.dayMonth(date)})
      : t('common.today');
  const weekLabel =
    weekOf(org, date).to < today
      ? t('clock.totals.lastWeek')
      : t('clock.totals.week');

  return (
    <Card>
      <Row wrap>
        <Total label={dayLabel} minutes={day.workedMin} />
        <Total label={t('clock.totals.breaks')} minutes={day.breakMin} />
        <Total label={weekLabel} minutes={week.workedMin} />
      </Row>
      {week.overtimeMin > 0 ? (
        <Chip
          tone="violet"
          label={t('clock.totals.overtime', {
            duration: f.duration(week.overtimeMin),
          })}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({total: {flexGrow: 1}});
