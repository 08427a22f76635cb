import {useSyncExternalStore} from 'react';
import {Appearance} from 'react-native';
import {THEMES} from '@constants/theme';

// Nearly every view asks for the theme, so they share one subscription to the system.
const listeners = new Set();
Appearance.addChangeListener(() => listeners.forEach(listener => listener()));

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const current = () => THEMES[Appearance.getColorScheme()] ?? THEMES.light;

/** The light or dark theme, as the phone is set. It needs no provider. */
export default function useTheme() {
  return useSyncExternalStore(subscribe, current);
}
