import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {appState} from './appState';

/** Keeps the screen on, until the function that it returns is called. */
export function keepAwake() {
  // On Android this is a flag on the window, and a window that was made afresh has none.
  const unsubscribe = appState.subscribe(
    foreground => foreground && activateKeepAwake(),
  );
  return () => {
    unsubscribe();
    deactivateKeepAwake();
  };
}
