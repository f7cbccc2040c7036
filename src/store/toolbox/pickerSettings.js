import {createSlice} from '@reduxjs/toolkit';
import {object, string} from 'yup';
import {KINDS} from './history';
import {wholeNumber} from './player';

export const MAX_COUNT = 10;

const slice = createSlice({
  name: 'pickerSettings',
  initialState: {
    fingerKind: 'one',
    dealKind: 'order',
    ageMethod: 'youngest',
    winnerCount: 2,
    teamCount: 2,
  },
  reducers: {
    settingsChanged: (settings, {payload}) => ({...settings, ...payload}),
  },
});

const schema = object({
  fingerKind: string().oneOf(KINDS).required(),
  dealKind: string().oneOf(['order', 'teams']).required(),
  ageMethod: string().oneOf(['youngest', 'oldest', 'prompt']).required(),
  winnerCount: wholeNumber(2, MAX_COUNT),
  teamCount: wholeNumber(2, MAX_COUNT),
});

export const {settingsChanged} = slice.actions;
export const selectPickerSettings = slice.selectSlice;
export default {slice, version: 1, schema};
