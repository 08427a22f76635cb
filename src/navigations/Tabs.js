import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createContext, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import TabBar from '@components/navigation/TabBar';
import usePane, {PaneContext} from '@hooks/usePane';
import useWide from '@hooks/useWide';
import {usePage} from '@providers/RuntimeProvider';
import {toast} from '@utils/toast';
import {SCREENS} from './screens';
import useRoleTabs from './useRoleTabs';

const Tab = createBottomTabNavigator();

const ChosenContext = createContext(null);
const NOWHERE = {};

/** A tab that isn't chosen stays in a browser's page, where it must take no focus. */
function Scene({route, children}) {
  const pane = usePane();
  const chosen = useContext(ChosenContext) === route.key;
  return (
    <View inert={!chosen} style={styles.scene}>
      <PaneContext value={chosen ? pane : NOWHERE}>{children}</PaneContext>
    </View>
  );
}

const layout = ({state, children}) => (
  <ChosenContext value={state.routes[state.index].key}>
    {children}
  </ChosenContext>
);
const screenLayout = props => <Scene {...props} />;
const renderTabBar = props => <TabBar {...props} />;
const renderNothing = () => null;

export default function Tabs() {
  const tabs = useRoleTabs();
  return (
    <Tab.Navigator
      // A browser's Back retraces each step, and Android's leads to the first tab.
      backBehavior={usePage() ? 'fullHistory' : 'firstRoute'}
      tabBar={useWide() ? renderNothing : renderTabBar}
      layout={layout}
      screenLayout={screenLayout}
      screenListeners={{tabPress: toast.makeWay}}
      screenOptions={{headerShown: false}}>
      {tabs.map(({name, title, icon, badge}) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={SCREENS[name]}
          options={{title, tabBarIconName: icon, tabBarBadge: badge}}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({scene: {flex: 1}});
