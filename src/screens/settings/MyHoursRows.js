import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ListRow from '@components/cards/ListRow';
import RowGroup from '@components/cards/RowGroup';
import {ROUTES} from '@constants/routes';
import useTabs from '@hooks/useTabs';
import {selectHasClock} from '@redux/accessSelectors';

const ROWS = [
  {route: ROUTES.HOME, label: 'myClock', icon: 'clock-outline'},
  {route: ROUTES.SCHEDULE, label: 'mySchedule', icon: 'calendar-month-outline'},
  {route: ROUTES.TIMESHEET, label: 'myTimesheet', icon: 'chart-box-outline'},
];

/** Leads anyone who clocks in to the screens of their own that their role has no tab for. */
export default function MyHoursRows() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const tabs = useTabs();
  const rows = ROWS.filter(({route}) => !tabs.includes(route));

  return useSelector(selectHasClock) && rows.length > 0 ? (
    <RowGroup title={t('settings.myHours')}>
      {rows.map(({route, label, icon}) => (
        <ListRow
          key={route}
          icon={icon}
          label={t(`settings.${label}`)}
          onPress={() => navigate(route)}
        />
      ))}
    </RowGroup>
  ) : null;
}
