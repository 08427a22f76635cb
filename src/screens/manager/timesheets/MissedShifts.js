import {useNavigation} from '@react-navigation/native';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Divider from '@components/layout/Divider';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import useFormatsOn from '@hooks/useFormatsOn';
import useWorkName from '@hooks/useWorkName';
import {selectUsers} from '@redux/selectors';
import DecisionButtons from '@screens/timesheets/DecisionButtons';
import MissedShiftRow from '@screens/timesheets/missed/MissedShiftRow';
import useMissedChoices from '@screens/timesheets/missed/useMissedChoices';
import {joinFacts} from '@utils/wording';
import FoldingGroup from './FoldingGroup';
import TickRow from './TickRow';

function OneShift({shift, resting, ...head}) {
  const {navigate} = useNavigation();
  const nameOf = useWorkName();
  const {choices, marking, date} = useMissedChoices(shift);
  const f = useFormatsOn(date);
  const {userId, start, end} = shift;
  return (
    <>
      <TickRow
        {...head}
        what={joinFacts(f.day(date), f.timeRange(start, end))}
        more={nameOf(shift)}
        onPress={() => navigate(ROUTES.PERSON_TIMESHEET, {userId, date})}
      />
      <DecisionButtons
        resting={resting || marking.busy}
        error={marking.error}
        buttons={choices.map(({label, onPress}) => ({label, onPress}))}
      />
    </>
  );
}

/** One person's shifts that nobody worked. Several make one line, which unfolds. */
export default function MissedShifts({
  item,
  ticked,
  onTick,
  onAccept,
  resting,
}) {
  const {userId, shifts} = item;
  const {t} = useTranslation();
  const f = useFormats();
  const name = f.name(useSelector(state => selectUsers(state)[userId]));
  const head = {name, ticked, onTick};
  if (shifts.length === 1) {
    return <OneShift {...head} shift={shifts[0]} resting={resting} />;
  }

  const label = t('attendance.markSome', {number: shifts.length});
  return (
    <FoldingGroup
      {...head}
      what={joinFacts(
        t('timesheets.amounts.shifts', {count: shifts.length}),
        f.dateRange(shifts[0].workDate, shifts.at(-1).workDate),
      )}>
      <View>
        {shifts.map(shift => (
          <Fragment key={shift.id}>
            <Divider />
            <MissedShiftRow dated shift={shift} />
          </Fragment>
        ))}
      </View>
      <DecisionButtons
        resting={resting}
        buttons={[{label, onPress: onAccept}]}
      />
    </FoldingGroup>
  );
}
