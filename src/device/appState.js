import {AppState} from 'react-native';
import {changesOnly} from './changesOnly';

/** Whether the app is on screen. Under an iOS system prompt ("inactive") it still is. */
export const appState = {
  subscribe(listener) {
    const report = changesOnly(listener);
    const onState = state => report(state !== 'background');
    const subscription = AppState.addEventListener('change', onState);
    onState(AppState.currentState);
    return () => subscription.remove();
  },
};
