import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  userId: null,
  // Signed in just now, as opposed to resumed from the keychain.
  fresh: false,
  // Why the server ended the session, while unsent punches hold the phone in it.
  ended: null,
  // Why the last session ended, for the Sign In screen. A refusal code.
  notice: null,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, {payload}) => ({...initialState, ...payload}),
    sessionEnded: (state, {payload}) => ({...state, ended: payload}),
    signedOut: (state, {payload = null}) => ({
      ...initialState,
      notice: payload,
    }),
  },
});

export const {signedIn, sessionEnded, signedOut} = slice.actions;
export default slice.reducer;
