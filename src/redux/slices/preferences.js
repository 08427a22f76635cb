import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'preferences',
  initialState: {
    language: 'en',
    // The language was chosen on this phone, and the account doesn't have it yet.
    languageUnsaved: false,
  },
  reducers: {
    languageChosen(state, {payload}) {
      state.language = payload;
      state.languageUnsaved = true;
    },
    languageFollowed(state, {payload}) {
      state.language = payload;
      state.languageUnsaved = false;
    },
  },
});

export const {languageChosen, languageFollowed} = slice.actions;
export default slice.reducer;
