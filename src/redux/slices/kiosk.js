import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  // The kiosk's `{id, name, org, site, jobs, publicKey}`, once it has been fetched.
  about: null,
  people: {},
  // Each person's `{items, notes}`, as the punch service holds them on disk.
  outboxes: {},
  // The code with which the server refused the kiosk's token.
  ending: null,
  isCleared: false,
  // This store is that of one person's visit, and not the door's.
  isVisit: false,
};

const slice = createSlice({
  name: 'kiosk',
  initialState,
  reducers: {
    kioskChanged: (state, {payload}) => ({...state, ...payload}),
    outboxChanged(state, {payload: {userId, ...changes}}) {
      state.outboxes[userId] = {...state.outboxes[userId], ...changes};
    },
    outboxClosed(state, {payload: userId}) {
      delete state.outboxes[userId];
    },
    kioskCleared: ({ending}) => ({...initialState, ending, isCleared: true}),
  },
});

export const {kioskChanged, outboxChanged, outboxClosed, kioskCleared} =
  slice.actions;
export default slice.reducer;
