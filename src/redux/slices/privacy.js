import {createSlice} from '@reduxjs/toolkit';
import {connectionChanged} from './connection';
import {signedIn} from './session';

// In memory only, since a deleted account leaves nothing on the phone.
const initialState = {accountReceipt: null};

const slice = createSlice({
  name: 'privacy',
  initialState,
  reducers: {
    accountDeleted: (state, {payload}) => ({accountReceipt: payload}),
    receiptDropped: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, () => initialState)
      .addCase(connectionChanged, (state, {payload}) =>
        payload.foreground === false ? initialState : state,
      ),
});

export const selectAccountReceipt = state => state.privacy.accountReceipt;

export const {accountDeleted, receiptDropped} = slice.actions;
export default slice.reducer;
