import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useRef, useSyncExternalStore} from 'react';
import {View} from 'react-native';

const listeners = new Set();
let edge = 0;

function setEdge(next) {
  edge = next;
  listeners.forEach(listener => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** How far down the window the focused screen's `AboveToasts` reaches. */
export const useToastEdge = () => useSyncExternalStore(subscribe, () => edge);

/** The top of a screen, which no toast covers: its header and any strip. */
export default function AboveToasts({children}) {
  const navigation = useContext(NavigationContext);
  const height = useRef(0);
  useEffect(
    () => navigation?.addListener('focus', () => setEdge(height.current)),
    [navigation],
  );

  function onLayout({nativeEvent: {layout}}) {
    height.current = layout.height;
    if (!navigation || navigation.isFocused()) setEdge(layout.height);
  }

  return <View onLayout={onLayout}>{children}</View>;
}
