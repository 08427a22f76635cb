import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import TabBar from '@components/navigation/TabBar';
import {ROUTES} from '@constants/routes';
import useNow from '@hooks/useNow';
import {selectCan, selectHasClock} from '@redux/accessSelectors';
import {selectReviewCount} from '@redux/reviewSelectors';
import {selectMe} from '@redux/selectors';
import {ROLE_TABS} from './roleTabs';
import {SCREENS} from './screens';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export default function Tabs() {
  const {t} = useTranslation();
  const role = useSelector(state => selectMe(state)?.role);
  const hasClock = useSelector(selectHasClock);
  const tabs = ROLE_TABS[role].filter(tab => hasClock || !tab.needsClock);
  const now = useNow();
  const toReview = useSelector(state =>
    selectCan(state, 'review') ? selectReviewCount(state, now) : 0,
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
            title: t(label),
            tabBarIconName: icon,
            tabBarBadge: badges[name],
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
