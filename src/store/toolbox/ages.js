import {createSlice} from '@reduxjs/toolkit';
import {array, boolean, object, string} from 'yup';

const MAX_REMEMBERED = 200;

// `entries` are [whose, age or birthday] pairs.
const initialState = {remembers: false, entries: []};

const slice = createSlice({
  name: 'ages',
  initialState,
  reducers: {
    agesRemembered: (_ages, {payload}) => ({
      remembers: true,
      entries: payload.filter(([, text]) => text).slice(-MAX_REMEMBERED),
    }),
    agesForgotten: () => initialState,
  },
});

const schema = object({
  remembers: boolean().required(),
  entries: array(array(string().required()).length(2)).required(),
});

export const {agesRemembered, agesForgotten} = slice.actions;
export const selectAges = slice.selectSlice;
export default {slice, version: 1, schema};
