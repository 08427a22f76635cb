import {useIsFocused} from '@react-navigation/native';
import {createContext, useContext} from 'react';
import {shallowEqual} from 'react-redux';

/**
 * Where a screen stands on a wide window. A list has `detail`, the route that it has opened
 * beside itself, and that route's screen has `closes`. A screen is `alone` where there are no tabs,
 * as at sign-in. Each has its pane's `width`.
 */
export const PaneContext = createContext({});

export default function usePane() {
  return useContext(PaneContext);
}

/** Whether the screen can be seen: it has the focus, or is the list beside the screen that has. */
export function useIsInView() {
  const {detail} = usePane();
  return useIsFocused() || Boolean(detail);
}

export const isSameRoute = (route, name, params) =>
  route?.name === name && shallowEqual(route.params ?? {}, params ?? {});

/** Whether that route is open beside the list that asks. */
export const useIsOpen = (name, params) =>
  isSameRoute(usePane().detail, name, params);
