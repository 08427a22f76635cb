import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import TabBar from '@components/navigation/TabBar';
import {ROUTES} from '@constants/routes';
import useNow from '@hooks/useNow';
import {selectReviewCount} from '@redux/reviewSelectors';
import {selectIsManager} from '@redux/selectors';
import {SCREENS} from './screens';

const Tab = createBottomTabNavigator();

const SETTINGS = {
  name: ROUTES.SETTINGS,
  label: 'settings',
  icon: 'cog-outline',
};

const EMPLOYEE_TABS = [
  {name: ROUTES.HOME, label: 'home', icon: 'clock-outline'},
  {name: ROUTES.SCHEDULE, label: 'schedule', icon: 'calendar-month-outline'},
  {name: ROUTES.TIMESHEET, label: 'timesheet', icon: 'chart-box-outline'},
  SETTINGS,
];

const MANAGER_TABS = [
  {name: ROUTES.DASHBOARD, label: 'dashboard', icon: 'view-dashboard-outline'},
  {
    name: ROUTES.TEAM_TIMESHEETS,
    label: 'timesheets',
    icon: 'chart-box-outline',
  },
  {
    name: ROUTES.SCHEDULE_BUILDER,
    label: 'schedule',
    icon: 'calendar-month-outline',
  },
  {name: ROUTES.TEAM, label: 'team', icon: 'account-group-outline'},
  SETTINGS,
];

const renderTabBar = props => <TabBar {...props} />;

export default function Tabs() {
  const {t} = useTranslation();
  const isManager = useSelector(selectIsManager);
  const tabs = isManager ? MANAGER_TABS : EMPLOYEE_TABS;
  const now = useNow();
  const toReview = useSelector(state =>
    isManager ? selectReviewCount(state, now) : 0,
  );
  const badges = {[ROUTES.TEAM_TIMESHEETS]: toReview};

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {tabs.map(({name, label, icon}) => (
        <Tab.Screen
          key={name}
          name={name}
          component={SCREENS[name]}
          options={{
            title: t(`common.tabs.${label}`),
            tabBarIconName: icon,
            tabBarBadge: badges[name],
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
