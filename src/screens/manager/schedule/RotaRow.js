import {scheduledMinutes} from '@punchwell/rules/shifts';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Avatar from '@components/badges/Avatar';
import ListRow from '@components/cards/ListRow';
import {ROUTES} from '@constants/routes';
import makeStyles from '@hooks/makeStyles';
import useFormats from '@hooks/useFormats';
import {selectPlanOf} from '@redux/scheduleSelectors';
import {joinFacts} from '@utils/wording';
import DayCell from './DayCell';
import OvertimeChip from './OvertimeChip';
import useRowWork from './useRowWork';

/** A person's name and their week's hours at every site. It opens their week. */
export function RotaName({person, week, roomy, work}) {
  const {t} = useTranslation();
  const f = useFormats();
  const {navigate} = useNavigation();
  const styles = useStyles();
  const {id: userId, active, erasedAt} = person;
  const minutes = useSelector(state =>
    scheduledMinutes(selectPlanOf(state, userId).filter(week.holds)),
  );
  const length = minutes > 0 ? f.duration(minutes) : null;
  return (
    <ListRow
      left={<Avatar user={person} size={30} />}
      label={f.name(person)}
      detail={joinFacts(
        roomy && length,
        work,
        !active && !erasedAt && t('schedule.deactivated'),
      )}
      value={roomy ? null : length}
      chevron={!roomy}
      onPress={() =>
        navigate(ROUTES.PERSON_SCHEDULE, {userId, date: week.from})
      }
      style={[styles.person, !roomy && styles.inset]}>
      <OvertimeChip person={person} week={week} />
    </ListRow>
  );
}

/** One person's week in the team's grid, on a phone. */
function RotaRow({person, week, siteId}) {
  const styles = useStyles();
  const {work, briefs} = useRowWork(person, week, siteId);
  return (
    <View style={styles.row}>
      <RotaName {...{person, week, work}} />
      <View style={styles.days}>
        {week.dates.map(date => (
          <DayCell key={date} {...{person, date, week, siteId, briefs}} />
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
    paddingVertical: space.sm,
    paddingHorizontal: space.sm,
  },
  inset: {marginHorizontal: 0},
  days: {flexDirection: 'row', paddingHorizontal: space.xs},
}));
