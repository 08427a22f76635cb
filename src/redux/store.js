import {configureStore} from '@reduxjs/toolkit';
import {serverApi} from './serverApi';
import connection from './slices/connection';
import kiosk from './slices/kiosk';
import liveLocation from './slices/liveLocation';
import preferences from './slices/preferences';
import privacy from './slices/privacy';
import punches from './slices/punches';
import records from './slices/records';
import session from './slices/session';

export const createStore = ({api, device}) =>
  configureStore({
    reducer: {
      connection,
      kiosk,
      liveLocation,
      preferences,
      privacy,
      punches,
      records,
      session,
      [serverApi.reducerPath]: serverApi.reducer,
    },
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: {api, device}},
        // Both walk every record after every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverApi.middleware),
  });
