import {createSlice} from '@reduxjs/toolkit';
import {locationSchema} from '@tablemoot/rules/events';
import {foldText} from '@tablemoot/rules/text';
import {array, object, string} from 'yup';
import {accountForgotten} from './account';

const PLACES_KEPT = 5;
const DRAFTS_KEPT = 10;

const initialState = {drafts: [], places: []};

const isSameDraft = (a, b) => a.userId === b.userId && a.slot === b.slot;
const isSamePlace = (a, b) =>
  a.userId === b.userId &&
  foldText(a.place.address) === foldText(b.place.address);

const putFirst = (entry, list, isSame, limit) =>
  [entry, ...list.filter(other => !isSame(entry, other))].slice(0, limit);

// Every entry names its account: an expired session keeps them, and whoever
// signs in next may be someone else.
const slice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    draftKept(state, {payload}) {
      state.drafts = putFirst(payload, state.drafts, isSameDraft, DRAFTS_KEPT);
    },
    draftDropped(state, {payload}) {
      state.drafts = state.drafts.filter(draft => !isSameDraft(draft, payload));
    },
    placeUsed(state, {payload}) {
      state.places = putFirst(payload, state.places, isSamePlace, PLACES_KEPT);
    },
  },
  extraReducers: builder =>
    builder.addCase(accountForgotten, () => initialState),
  selectors: {
    selectDraft: (state, owner) =>
      state.drafts.find(draft => isSameDraft(draft, owner)),
    selectUsedPlaces: state => state.places,
  },
});

const entries = fields =>
  array(object({userId: string().required(), ...fields})).required();

const schema = object({
  drafts: entries({
    slot: string().required(),
    idempotencyKey: string().required(),
    base: object().required(),
    values: object().required(),
  }),
  places: entries({place: locationSchema}),
});

export const {draftKept, draftDropped, placeUsed} = slice.actions;
export const {selectDraft, selectUsedPlaces} = slice.selectors;
export default [{slice, version: 1, schema}];
