import {daysBetween} from '@punchwell/rules/calendar';
import {scheduledMinutes} from '@punchwell/rules/shifts';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import Chip from '@components/badges/Chip';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Row from '@components/layout/Row';
import Text from '@components/text/Text';
import {selectSites} from '@redux/selectors';
import useFormatsOn from '@screens/timesheets/useFormatsOn';

const UNDER_WAY = {tone: 'blue', text: 'schedule.now'};
const BY_DAYS_AHEAD = [
  {tone: 'blue', text: 'common.today'},
  {tone: 'slate', text: 'common.tomorrow'},
];

/** One person's shifts that start on a date. */
export default function ShiftDay({date, shifts, now, onPress}) {
  const {t} = useTranslation();
  const f = useFormatsOn(date);
  const sites = useSelector(selectSites);
  const chip = shifts.some(({start, end}) => start <= now && now < end)
    ? UNDER_WAY
    : BY_DAYS_AHEAD[daysBetween(f.dateOf(now), date)];

  return (
    <RowGroup>
      <Row spread wrap style={styles.head}>
        <Row>
          <Text variant="strong" role="heading" aria-level={2}>
            {f.day(date)}
          </Text>
          {chip ? <Chip tone={chip.tone} label={t(chip.text)} /> : null}
        </Row>
        <Text variant="note" color="secondary">
          {f.duration(scheduledMinutes(shifts))}
        </Text>
      </Row>
      {shifts.map(shift => (
        <ListRow
          key={shift.id}
          icon={f.dateOf(shift.end) > date ? 'weather-night' : 'clock-outline'}
          label={`${f.punchTime(shift.start)} – ${f.punchTime(shift.end)}`}
          detail={sites[shift.siteId]?.name}
          onPress={onPress && (() => onPress(shift))}>
          {shift.note ? <Text variant="caption">{shift.note}</Text> : null}
        </ListRow>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({head: {paddingVertical: 10, rowGap: 0}});
