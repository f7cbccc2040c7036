import {createSlice, nanoid} from '@reduxjs/toolkit';
import {BADGE_TIERS} from '@tablemoot/rules/badges';
import {array, string} from 'yup';

// Uses of the toolbox that the server has not counted yet. Each has an id, so
// that sending one twice counts it once.
const slice = createSlice({
  name: 'toolUse',
  initialState: [],
  reducers: {
    toolUsed: {
      prepare: () => ({payload: nanoid()}),
      reducer: (ids, {payload}) =>
        [...ids, payload].slice(-BADGE_TIERS.platinum.threshold),
    },
    toolUsesCounted: (ids, {payload}) =>
      ids.filter(id => !payload.includes(id)),
  },
});

export const {toolUsed, toolUsesCounted} = slice.actions;
export const selectUncountedToolUses = slice.selectSlice;
export default [{slice, version: 1, schema: array(string().required())}];
