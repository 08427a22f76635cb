import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'preferences',
  initialState: {language: 'en'},
  reducers: {
    languageChosen(state, {payload}) {
      state.language = payload;
    },
  },
});

export const {languageChosen} = slice.actions;
export default slice.reducer;
