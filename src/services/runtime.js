import {createApi} from '@api/client';
import {
  selectForeground,
  selectLanguage,
  selectOffline,
} from '@redux/selectors';
import {serverApi} from '@redux/serverApi';
import {connectionChanged} from '@redux/slices/connection';
import {createStore} from '@redux/store';
import {watch} from '@redux/watch';
import {createBrowserTraces} from './browserTraces';
import {createLanguage} from './language';
import {createPrivacy} from './privacy';
import {createLiveLocation} from './liveLocation';
import {createPunchService} from './punches';
import {createRecordCache} from './recordCache';
import {createReminders} from './reminders';
import {createSession} from './session';
import {createSignOuts} from './signOuts';
import {createSync} from './sync';
import {createTime} from './time';

// In the order they start: what is stored loads before anything is fetched.
const SERVICES = {
  session: createSession,
  signOuts: createSignOuts,
  time: createTime,
  cache: createRecordCache,
  browserTraces: createBrowserTraces,
  punches: createPunchService,
  sync: createSync,
  language: createLanguage,
  reminders: createReminders,
  liveLocation: createLiveLocation,
  privacy: createPrivacy,
};

/**
 * Everything that runs behind one employer's screens. `ready` resolves once what is stored has
 * loaded. One that isn't `showing` works as the app does in the background. A kiosk names the
 * `makers` of its own services.
 */
export function createRuntime({
  device,
  apiUrl,
  showing = true,
  beforeSignIn,
  makers = SERVICES,
}) {
  const services = {};
  const report = change => store.dispatch(connectionChanged(change));
  const api = createApi({
    baseUrl: apiUrl,
    fetch: device.network.fetch,
    getToken: () => services.session.token(),
    getLanguage: () => selectLanguage(store.getState()),
    measureTime: () => services.time.measure(),
    onReachable: reachable => report({reachable}),
    onTokenRefused: code => services.session.refused(code),
  });
  const store = createStore({api, device});
  report({showing});
  for (const [name, create] of Object.entries(makers)) {
    services[name] = create({store, api, device, services, beforeSignIn});
  }

  let isAppOpen = true;
  const isShowing = () => store.getState().connection.showing;
  const setShowing = isSo =>
    report({showing: isSo, foreground: isSo && isAppOpen});
  function followApp(isOpen) {
    isAppOpen = isOpen;
    setShowing(isShowing());
  }

  const {onFocus, onOffline, onOnline} = serverApi.internalActions;
  const cleanups = [
    () => services.signOuts?.close(),
    device.network.subscribe(online => report({online})),
    device.appState.subscribe(followApp),
    watch(store, selectOffline, offline =>
      store.dispatch(offline ? onOffline() : onOnline()),
    ),
    watch(store, selectForeground, isSo => isSo && store.dispatch(onFocus())),
  ];

  return {
    store,
    services,
    device,
    apiUrl,
    setShowing,
    ready: services.language.load().then(services.session.resume),

    /** Ends all timers and connections, and keeps what is stored. */
    async close() {
      cleanups.forEach(cleanup => cleanup());
      await this.ready.finally(services.session.suspend);
      store.dispatch(serverApi.util.resetApiState());
    },
  };
}
