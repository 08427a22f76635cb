import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from './session';

/** Being sent live. The screen shows its effect only once the server has answered. */
export const SENDING = 'sending';
/** Timed out or met a server fault, and changes nothing on screen. Only a clock-in isn't tried again by itself. */
export const FAILED = 'failed';
/** In the queue, and already part of the hours that the phone shows. */
export const WAITING = 'waiting';
/** Turned down from the queue. It stays on the list, and holds nothing up. */
export const REFUSED = 'refused';
/** On the server. It is kept only while its selfie or position has yet to follow. */
export const SENT = 'sent';

/** The time that someone really left, as a request that travels with the punches. */
export const ASK_END = 'ask_end';

// A copy of what the punch service holds on disk for the signed-in person.
const initialState = {items: [], notes: {}};

const slice = createSlice({
  name: 'punches',
  initialState,
  reducers: {
    punchesChanged: (state, {payload}) => ({...state, ...payload}),
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {punchesChanged} = slice.actions;
export default slice.reducer;
