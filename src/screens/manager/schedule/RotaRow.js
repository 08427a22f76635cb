import {datesIn} from '@punchwell/rules/calendar';
import {scheduledMinutes, shiftsByDate} from '@punchwell/rules/shifts';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Avatar from '@components/badges/Avatar';
import Touchable from '@components/buttons/Touchable';
import ListRow from '@components/cards/ListRow';
import Icon from '@components/icons/Icon';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useCan from '@hooks/useCan';
import useFormats from '@hooks/useFormats';
import {selectShiftsOf} from '@redux/scheduleSelectors';
import {selectOrg} from '@redux/selectors';
import ShiftBlock, {CELL} from './ShiftBlock';

/** One person's week in the team's grid. A free day offers a shift to whoever may add one. */
function RotaRow({person, week}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const styles = useStyles();
  const {id: userId, active} = person;
  const canEdit = useCan('editSchedule', userId);
  const name = f.name(person);
  const shifts = useSelector(state => selectShiftsOf(state, userId)).filter(
    week.holds,
  );
  const days = shiftsByDate(useSelector(selectOrg), shifts);

  const freeDay = date =>
    active && canEdit ? (
      <Touchable
        aria-label={t('schedule.addFor', {name, day: f.longDay(date)})}
        onPress={() => navigate(ROUTES.SHIFT_FORM, {userId, date})}
        style={styles.free}>
        <Icon name="plus" size={16} color="border" />
      </Touchable>
    ) : null;

  return (
    <View style={styles.row}>
      <ListRow
        left={<Avatar user={person} size={30} />}
        label={name}
        detail={!active && !person.erasedAt && t('schedule.deactivated')}
        value={shifts.length > 0 ? f.duration(scheduledMinutes(shifts)) : null}
        onPress={() =>
          navigate(ROUTES.PERSON_SCHEDULE, {userId, date: week.from})
        }
        style={styles.person}
      />
      <View style={styles.days}>
        {datesIn(week).map(date => (
          <View key={date} style={styles.day}>
            {days
              .get(date)
              ?.map(shift => (
                <ShiftBlock key={shift.id} shift={shift} person={person} />
              )) ?? freeDay(date)}
          </View>
        ))}
      </View>
    </View>
  );
}

export default memo(RotaRow);

const useStyles = makeStyles(({colors, space}) => ({
  row: {
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  person: {
    gap: space.sm,
    minHeight: space.touch,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
  },
  days: {flexDirection: 'row', paddingHorizontal: space.xs},
  day: {flex: 1, gap: 2, paddingHorizontal: 1},
  free: {...CELL, alignItems: 'center', borderColor: colors.divider},
}));
