import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ROUTES} from '@constants/routes';
import useCan from '@hooks/useCan';
import useFormats from '@hooks/useFormats';
import {selectUserId, selectUsers} from '@redux/selectors';
import TimesheetScreen from '@screens/timesheets/week/TimesheetScreen';
import WeekScreen from '@screens/timesheets/week/WeekScreen';

export default function PersonTimesheetScreen({navigation, route}) {
  const {userId, date: startDate} = route.params;
  const {t} = useTranslation();
  const f = useFormats();
  const person = useSelector(state => selectUsers(state)[userId]);
  const isMine = useSelector(selectUserId) === userId;
  const canEdit = useCan('editHours', userId);

  if (isMine && !canEdit) {
    return <TimesheetScreen navigation={navigation} route={route} />;
  }

  const addEntry = {
    icon: 'clock-plus-outline',
    label: t('timesheets.form.add'),
    open: date => navigation.navigate(ROUTES.ENTRY_FORM, {userId, date}),
  };
  const addLeave = {
    icon: 'calendar-account-outline',
    label: t('leave.enter.title'),
    open: date =>
      navigation.navigate(ROUTES.LEAVE_FORM, {userIds: [userId], date}),
  };
  return (
    <WeekScreen
      userId={userId}
      startDate={startDate}
      title={f.name(person)}
      emptyText={canEdit ? t('timesheets.week.emptyTheirs') : null}
      additions={canEdit ? [addEntry, addLeave] : []}
    />
  );
}
