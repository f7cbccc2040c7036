import {createSlice} from '@reduxjs/toolkit';
import {wholeNumber} from './player';

export const LAST_ROUND = 999;

const slice = createSlice({
  name: 'roundCounter',
  initialState: 1,
  reducers: {
    roundStepped: (round, {payload}) =>
      Math.max(1, Math.min(LAST_ROUND, round + payload)),
    roundSet: (_round, {payload}) => payload,
  },
});

export const {roundStepped, roundSet} = slice.actions;
export const selectRound = slice.selectSlice;
export default {slice, version: 1, schema: wholeNumber(1, LAST_ROUND)};
