import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ROUTES} from '@constants/routes';
import useFormats from '@hooks/useFormats';
import {selectUsers} from '@redux/selectors';
import WeekScreen from '@screens/timesheets/week/WeekScreen';

export default function PersonTimesheetScreen({navigation, route}) {
  const {userId, date: startDate} = route.params;
  const {t} = useTranslation();
  const f = useFormats();
  const person = useSelector(state => selectUsers(state)[userId]);
  return (
    <WeekScreen
      userId={userId}
      startDate={startDate}
      title={f.name(person)}
      emptyText={t('timesheets.week.emptyTheirs')}
      additions={[
        {
          icon: 'clock-plus-outline',
          label: t('timesheets.form.add'),
          open: date => navigation.navigate(ROUTES.ENTRY_FORM, {userId, date}),
        },
      ]}
    />
  );
}
