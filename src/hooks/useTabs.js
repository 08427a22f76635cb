import {useNavigationState} from '@react-navigation/native';

/** For a screen that is a tab, the routes of all the tabs, in order. */
export default function useTabs() {
  return useNavigationState(state => state.routeNames);
}
