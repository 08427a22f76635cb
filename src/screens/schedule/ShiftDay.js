import {daysBetween} from '@punchwell/rules/calendar';
import {scheduledMinutes} from '@punchwell/rules/shifts';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Chip from '@components/badges/Chip';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import Text from '@components/text/Text';
import useToday from '@hooks/useToday';
import {selectSites} from '@redux/selectors';
import useFormatsOn from '@screens/timesheets/useFormatsOn';
import {joinFacts} from '@screens/timesheets/wording';

/** One person's shifts that start on a date. */
export default function ShiftDay({date, shifts, now, onPress}) {
  const {t} = useTranslation();
  const f = useFormatsOn(date);
  const today = useToday();
  const sites = useSelector(selectSites);
  const heading =
    Math.abs(daysBetween(today, date)) <= 1
      ? {title: f.relativeDay(date, today), detail: f.day(date)}
      : {title: f.longDay(date)};

  return (
    <RowGroup {...heading}>
      {shifts.map(shift => (
        <ListRow
          key={shift.id}
          icon={f.dateOf(shift.end) > date ? 'weather-night' : 'clock-outline'}
          label={`${f.punchTime(shift.start)} – ${f.punchTime(shift.end)}`}
          detail={joinFacts(
            sites[shift.siteId]?.name,
            f.duration(scheduledMinutes([shift])),
          )}
          right={
            shift.start <= now && now < shift.end ? (
              <Chip tone="slate" label={t('schedule.now')} />
            ) : null
          }
          onPress={onPress && (() => onPress(shift))}>
          {shift.note ? <Text variant="note">{shift.note}</Text> : null}
        </ListRow>
      ))}
    </RowGroup>
  );
}
