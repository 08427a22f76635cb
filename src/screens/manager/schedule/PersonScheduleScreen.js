import {shiftsByDate} from '@punchwell/rules/shifts';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import WeekStepper from '@components/controls/WeekStepper';
import WeekNotHere from '@components/feedback/WeekNotHere';
import Screen from '@components/layout/Screen';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import useCan from '@hooks/useCan';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {useServices} from '@providers/RuntimeProvider';
import {selectOrg, selectUsers} from '@redux/selectors';
import ShiftDay from '@screens/schedule/ShiftDay';
import HoursGrid from './HoursGrid';
import OvertimeChip from './OvertimeChip';
import useScheduleWeek from './useScheduleWeek';
import useWeekActions from './week/useWeekActions';

export default function PersonScheduleScreen({navigation: {navigate}, route}) {
  const {userId} = route.params;
  const {t} = useTranslation();
  const f = useFormats();
  const {sync} = useServices();
  const now = useNow();
  const org = useSelector(selectOrg);
  const person = useSelector(selectUsers)[userId];
  const shown = useScheduleWeek(route.params);
  const {week, goTo, range, isHere, likelyDate, shifts, summary} = shown;
  const {copy, footer, sheets} = useWeekActions(shown, f.name(person));
  const canEdit = useCan('editSchedule', userId);
  const canAdd = canEdit && person.active;
  const add = date => navigate(ROUTES.SHIFT_FORM, {userId, date});
  const edit = ({id}) => navigate(ROUTES.SHIFT_FORM, {shiftId: id});
  const addAction = {
    icon: 'plus',
    label: t('schedule.add'),
    onPress: () => add(likelyDate),
  };

  return (
    <>
      <Screen
        title={f.name(person)}
        subtitle={summary}
        actions={canAdd ? [copy, addAction] : []}
        footer={canEdit && footer}
        top={<WeekStepper from={week.from} onChange={goTo} />}
        onRefresh={sync.now}>
        {isHere ? (
          <>
            <HoursGrid
              person={person}
              week={week}
              onAdd={canAdd ? add : undefined}
            />
            <OvertimeChip person={person} week={week} />
            {[...shiftsByDate(org, shifts)].map(([date, ofDay]) => (
              <ShiftDay
                key={date}
                date={date}
                shifts={ofDay}
                now={now}
                onPress={canEdit ? edit : undefined}
              />
            ))}
            {shifts.length === 0 && canAdd ? (
              <Text color="secondary" center>
                {t('schedule.tapToAdd')}
              </Text>
            ) : null}
          </>
        ) : (
          <WeekNotHere range={range} />
        )}
      </Screen>
      {sheets}
    </>
  );
}
