import NetInfo from '@react-native-community/netinfo';
import {appState} from './appState';
import {changesOnly} from './changesOnly';
import {fetch} from './fetch';

// Left on, this probe calls a Google server every minute on iOS.
NetInfo.configure({reachabilityShouldRun: () => false});

/** HTTP, and whether the phone has any connection. Unknown counts as connected. */
export const network = {
  fetch,

  subscribe(listener) {
    const report = changesOnly(listener);
    const stopListening = NetInfo.addEventListener(({isConnected}) =>
      report(isConnected !== false),
    );
    // iOS reports no change that happens while the app is in the background.
    const stopRefreshing = appState.subscribe(foreground => {
      if (foreground) NetInfo.refresh();
    });
    return () => {
      stopListening();
      stopRefreshing();
    };
  },
};
