import {useSyncExternalStore} from 'react';
import {Appearance} from 'react-native';
import {THEMES} from '@constants/theme';

const systemTheme = () => THEMES[Appearance.getColorScheme()] ?? THEMES.light;

// Nearly every view asks for the theme, so they share one subscription to the system.
const listeners = new Set();
let theme = systemTheme();
Appearance.addChangeListener(() => {
  theme = systemTheme();
  listeners.forEach(listener => listener());
});

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const current = () => theme;

/** The light or dark theme, as the phone is set. It needs no provider. */
export default function useTheme() {
  return useSyncExternalStore(subscribe, current);
}
