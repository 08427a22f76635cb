import {isTaken} from '@punchwell/rules/leave';
import {isAway} from '@punchwell/rules/planning';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import Touchable from '@components/buttons/Touchable';
import Icon from '@components/icons/Icon';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useCan from '@hooks/useCan';
import useFormats from '@hooks/useFormats';
import {selectLeaveOf} from '@redux/leaveSelectors';
import {selectPlanOf} from '@redux/scheduleSelectors';
import {LEAVE_ICONS, typeName} from '@screens/timesheets/leave/leaveLooks';
import {joinFacts} from '@utils/wording';
import GridText from './GridText';
import ShiftBlock, {CELL} from './ShiftBlock';

/** One person's day in the team's grid. A free one offers a shift to whoever may add one. */
export default function DayCell({person, date, week, siteId, roomy, briefs}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const styles = useStyles();
  const {id: userId, active} = person;
  const canAdd = useCan('editSchedule', userId) && active;
  const shifts = useSelector(
    state =>
      selectPlanOf(state, userId).filter(each => week.dateOf(each) === date),
    shallowEqual,
  );
  const leave = useSelector(state =>
    selectLeaveOf(state, userId).find(
      day => day.date === date && (isTaken(day) || isAway(day)),
    ),
  );
  const whose = {name: f.name(person), day: f.longDay(date)};
  const isPart = leave?.portion === 'part';
  const away =
    leave && joinFacts(typeName(t, leave.type), isPart && t('leave.partDay'));
  const brief =
    leave && t(isPart ? 'schedule.mark.part' : 'schedule.mark.away');
  const isFree = canAdd && shifts.length === 0;
  const leaveMark = leave && (
    <>
      <Icon name={LEAVE_ICONS[leave.type]} size={16} />
      <GridText isName>{roomy ? away : brief}</GridText>
    </>
  );

  return (
    <View style={[styles.day, roomy && styles.roomy]}>
      {shifts.map(shift => (
        <ShiftBlock
          key={shift.id}
          {...{shift, person, siteId, roomy, briefs}}
          style={styles.fill}
        />
      ))}
      {isFree ? (
        <Touchable
          aria-label={[t('schedule.addFor', whose), !roomy && brief, away]
            .filter(Boolean)
            .join(', ')}
          onPress={() =>
            navigate(ROUTES.SHIFT_FORM, {userId, date, ...(siteId && {siteId})})
          }
          style={[styles.free, leave && styles.leave]}>
          {leaveMark ?? <Icon name="plus" size={16} color="border" />}
        </Touchable>
      ) : null}
      {leave && !isFree ? (
        <View
          accessible
          role="group"
          aria-label={[whose.name, whose.day, away].join(', ')}
          style={[styles.free, styles.leave]}>
          {leaveMark}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({colors, washes, space}) => ({
  day: {flex: 1, gap: 2, paddingHorizontal: 1},
  roomy: {flexBasis: 'auto', paddingVertical: space.xs, paddingHorizontal: 2},
  fill: {flexGrow: 1},
  free: {
    ...CELL,
    flexGrow: 1,
    alignItems: 'center',
    borderColor: colors.divider,
  },
  leave: {borderColor: washes.green, backgroundColor: washes.green},
}));
