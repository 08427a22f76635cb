import {daysBetween} from '@punchwell/rules/calendar';
import {scheduledMinutes} from '@punchwell/rules/shifts';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Chips from '@components/badges/Chips';
import Card from '@components/cards/Card';
import ListRow from '@components/cards/ListRow';
import Text from '@components/text/Text';
import makeStyles from '@hooks/makeStyles';
import useFormatsOn from '@hooks/useFormatsOn';
import useTrouble from '@hooks/useTrouble';
import useWorkName from '@hooks/useWorkName';
import {leaveTitle} from '@screens/timesheets/leave/leaveLooks';
import {joinFacts} from '@utils/wording';
import DateTile from './DateTile';

const UNDER_WAY = {tone: 'blue', text: 'schedule.now'};
const BY_DAYS_AHEAD = [
  {tone: 'blue', text: 'common.today'},
  {tone: 'slate', text: 'common.tomorrow'},
];
const DRAFT = {tone: 'slate', text: 'schedule.draft'};
const PART_DAY = {tone: 'slate', text: 'leave.partDay'};
const BY_LEAVE_STATUS = {
  pending: {tone: 'yellow', text: 'leave.chips.pending'},
  approved: {tone: 'green', text: 'leave.chips.approved'},
};

/** One person's shifts that start on a date, and any request for `leave` on it. */
export default function ShiftDay({date, shifts, leave, now, onPress}) {
  const {t} = useTranslation();
  const f = useFormatsOn(date);
  const styles = useStyles();
  const nameOf = useWorkName();
  const troubleWith = useTrouble();
  const daysAhead = daysBetween(f.dateOf(now), date);
  const what = leave && leaveTitle(t, leave.days);
  const isPartDay = leave?.days.some(
    day => day.date === date && day.portion === 'part',
  );

  // Its owner already sees their leave, and finding cover isn't their task.
  const troubleChip = trouble =>
    trouble &&
    !(leave && trouble === 'leave') && {
      tone: 'coral',
      text: `schedule.trouble.${trouble}`,
    };

  const chipsOf = (shift, isFirst) =>
    [
      shift.draft && DRAFT,
      troubleChip(troubleWith(shift)),
      !shift.draft && shift.start <= now && now < shift.end
        ? UNDER_WAY
        : isFirst && BY_DAYS_AHEAD[daysAhead],
      isFirst && BY_LEAVE_STATUS[leave?.status],
      isFirst && isPartDay && PART_DAY,
    ].map(chip => chip && {tone: chip.tone, label: t(chip.text, {what})});

  return (
    <Card style={styles.card}>
      <DateTile date={date} isToday={daysAhead === 0} style={styles.date} />
      <View style={styles.shifts}>
        {shifts.map((shift, index) => (
          <View key={shift.id} style={index > 0 && styles.ruled}>
            <ListRow
              label={`${f.punchTime(shift.start)} – ${f.punchTime(shift.end)}`}
              detail={joinFacts(
                f.duration(scheduledMinutes([shift])),
                nameOf(shift),
              )}
              onPress={onPress && (() => onPress(shift))}>
              {shift.note ? <Text variant="caption">{shift.note}</Text> : null}
              <Chips chips={chipsOf(shift, index === 0)} />
            </ListRow>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  card: {flexDirection: 'row', gap: space.md, paddingVertical: space.xs},
  date: {alignSelf: 'flex-start', marginVertical: 10},
  shifts: {flex: 1, justifyContent: 'center'},
  ruled: {borderTopWidth: 1, borderTopColor: colors.divider},
}));
