import {isDayOff} from '@punchwell/rules/leave';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import FactRow from '@components/cards/FactRow';
import ListRow from '@components/cards/ListRow';
import Icon from '@components/icons/Icon';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import useRecordRange from '@hooks/useRecordRange';
import {joinFacts} from '@utils/wording';
import {countDays, dayLength, hoursLabel} from './leaveLooks';
import useLeaveRecords, {useDayFacts} from './useLeaveRecords';

/** The hours that approving a request confirms. Pressing it leads to changing them. */
export function HoursToConfirm({request, ...row}) {
  const {t} = useTranslation();
  const f = useFormats();
  const styles = useStyles();
  const {type, minutes, from, to, userId, requestId, days} = request;
  useRecordRange({from, to, userId});
  const [record] = useLeaveRecords(
    [userId],
    day => day.requestId !== requestId,
  );
  const factsOn = useDayFacts(record);
  const daysOff = days.filter(isDayOff).length;
  const label = `${hoursLabel(t, type)}: ${f.duration(minutes)}`;
  const detail =
    days.length === 1
      ? factsOn(from)
      : joinFacts(
          countDays(t, days),
          daysOff && t('leave.daysOff', {count: daysOff}),
        );
  return (
    <ListRow
      {...row}
      label={label}
      detail={detail}
      aria-label={`${label}, ${detail}. ${t('leave.changeHours')}`}
      right={<Icon name="pencil-outline" color="brandText" />}
      chevron={false}
      style={styles.box}
    />
  );
}

/** A request's hours, day by day. */
export default function LeaveSummary({request: {type, status, minutes, days}}) {
  const {t} = useTranslation();
  const f = useFormats();
  const asked = days.reduce(
    (sum, day) => sum + (day.askedMinutes ?? day.minutes),
    0,
  );
  const isListed = days.length > 1 || days[0].portion === 'part';
  return (
    <View>
      {(isListed ? days : []).map(day => (
        <FactRow
          key={day.id}
          label={f.day(day.date)}
          value={dayLength(t, f, day) || f.duration(0)}
        />
      ))}
      <FactRow
        strong
        label={status === 'approved' ? hoursLabel(t, type) : t('leave.hours')}
        value={f.duration(minutes)}
      />
      {asked === minutes ? null : (
        <FactRow label={t('leave.askedFor')} value={f.duration(asked)} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  box: {
    marginHorizontal: 0,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
  },
}));
