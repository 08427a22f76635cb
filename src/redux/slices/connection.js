import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'connection',
  initialState: {
    // What the phone says about its network.
    online: true,
    // Whether our last request got through.
    reachable: true,
    // Whether this employer is the one that the screens show.
    showing: true,
    // Whether it is, and the app is open too.
    foreground: true,
    syncing: false,
    syncError: null,
    // The server's clock less the phone's.
    clockOffsetMs: 0,
  },
  reducers: {
    connectionChanged(state, {payload}) {
      Object.assign(state, payload);
    },
  },
});

export const {connectionChanged} = slice.actions;
export default slice.reducer;
