import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ROUTES} from '@constants/routes';
import {selectUserId} from '@redux/selectors';
import useLeaveChoices from '../leave/useLeaveChoices';
import {REQUEST_ICONS} from '../requests/requestLooks';
import WeekScreen from './WeekScreen';

export default function TimesheetScreen({navigation: {navigate}, route}) {
  const {t} = useTranslation();
  const leaveChoices = useLeaveChoices();
  return (
    <WeekScreen
      userId={useSelector(selectUserId)}
      startDate={route.params?.date}
      title={t('common.tabs.timesheet')}
      emptyText={t('timesheets.week.emptyMine')}
      additions={[
        {
          icon: REQUEST_ICONS.missed_shift,
          label: t('timesheets.ask.missedShift'),
          open: date => navigate(ROUTES.CORRECTION_REQUEST, {date}),
        },
        ...leaveChoices,
      ]}
    />
  );
}
