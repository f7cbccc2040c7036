import {createSlice, nanoid} from '@reduxjs/toolkit';
import {MAX_PLAYERS} from '@tablemoot/rules/lineup';
import {array, number, object, string} from 'yup';
import {lineupSchema, wholeNumber} from './player';

export const NIGHT_HOURS = 12;
const MAX_DRAWS = 300;
const LAST_DATE = 8.64e15;

export const METHODS = {
  fingers: {label: 'Finger chooser', picker: 'fingers'},
  tapIn: {label: 'Tap-in', picker: 'fingers'},
  spin: {label: 'Spin', picker: 'spin'},
  youngest: {label: 'Youngest', picker: 'youngest'},
  oldest: {label: 'Oldest', picker: 'youngest'},
  prompt: {label: 'Prompt', picker: 'youngest'},
  order: {label: 'Random order', picker: 'order'},
};

export const KINDS = ['one', 'several', 'order', 'teams'];

export const drawsOfTheNight = (draws, now) =>
  draws.filter(draw => now - draw.at < NIGHT_HOURS * 3_600_000);

// Newest first. A draw lists its players in playing order; `count` says how
// many of them won, or how many teams there are; `fieldIds` who was on the wheel.
const slice = createSlice({
  name: 'drawHistory',
  initialState: [],
  reducers: {
    drawMade: {
      prepare: result => ({
        payload: {id: nanoid(), at: Date.now(), count: 1, ...result},
      }),
      reducer: (draws, {payload}) =>
        [payload, ...drawsOfTheNight(draws, payload.at)].slice(0, MAX_DRAWS),
    },
  },
});

const schema = array(
  object({
    id: string().required(),
    at: wholeNumber(0, LAST_DATE),
    method: string().oneOf(Object.keys(METHODS)).required(),
    kind: string().oneOf(KINDS).required(),
    count: wholeNumber(1, MAX_PLAYERS),
    players: lineupSchema({x: number(), y: number()}),
    note: string(),
    fieldIds: array(string().required()).min(1),
  }),
);

export const {drawMade} = slice.actions;
export const selectDraws = slice.selectSlice;
export default {slice, version: 1, schema};
