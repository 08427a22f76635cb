import {createSlice} from '@reduxjs/toolkit';
import {signedOut} from './session';

const initialState = {sharing: false};

const slice = createSlice({
  name: 'liveLocation',
  initialState,
  reducers: {
    sharingChanged(state, {payload}) {
      state.sharing = payload;
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

/** Whether this phone is sending its position to the managers. */
export const selectSharingLocation = state => state.liveLocation.sharing;

export const {sharingChanged} = slice.actions;
export default slice.reducer;
