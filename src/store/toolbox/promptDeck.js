import {createSlice} from '@reduxjs/toolkit';
import {array, object, string} from 'yup';
import {drawMade} from './history';

// `turned` holds the prompts seen since the deck was last whole.
const slice = createSlice({
  name: 'promptDeck',
  initialState: {turned: [], faceUp: null},
  reducers: {
    promptTurned: ({turned}, {payload}) => ({
      turned: turned.includes(payload) ? [payload] : [...turned, payload],
      faceUp: payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(drawMade, (deck, {payload}) => {
      if (payload.method === 'prompt') deck.faceUp = null;
    }),
});

const schema = object({
  turned: array(string().required()).required(),
  faceUp: string().required().nullable(),
});

export const {promptTurned} = slice.actions;
export const selectPromptDeck = slice.selectSlice;
export default {slice, version: 1, schema};
