import {createSlice} from '@reduxjs/toolkit';
import {number, object} from 'yup';

// A null filter means "any".
const slice = createSlice({
  name: 'randomGame',
  initialState: {players: null, minutes: null, drawnId: null},
  reducers: {
    gameFiltersChanged: (state, {payload}) => ({
      ...state,
      ...payload,
      drawnId: null,
    }),
    gameDrawn: (state, {payload}) => ({...state, drawnId: payload}),
  },
});

const count = number().integer().positive().nullable().defined();
const schema = object({players: count, minutes: count, drawnId: count});

export const {gameDrawn, gameFiltersChanged} = slice.actions;
export const selectRandomGame = slice.selectSlice;
export default [{slice, version: 1, schema}];
