import {createSlice, nanoid} from '@reduxjs/toolkit';
import {array, object, string} from 'yup';
import {accountForgotten} from './account';

const THIS_LAUNCH = nanoid();

// Entries name their author, since an expired session keeps them for its return.
export const isSameChat = (one, other) =>
  one.userId === other.userId && one.roomId === other.roomId;

// What was typed and has not reached the server: drafts, and sent messages
// that it has not yet confirmed.
const slice = createSlice({
  name: 'chat',
  initialState: {drafts: [], outbox: []},
  reducers: {
    draftChanged(state, {payload}) {
      state.drafts = state.drafts.filter(draft => !isSameChat(draft, payload));
      if (payload.body) state.drafts.push(payload);
    },
    sendStarted({outbox}, {payload}) {
      const entry = {...payload, launch: THIS_LAUNCH, reason: null};
      const index = outbox.findIndex(old => old.clientId === entry.clientId);
      outbox[index < 0 ? outbox.length : index] = entry;
    },
    sendFailed({outbox}, {payload: {clientId, reason = null}}) {
      const entry = outbox.find(other => other.clientId === clientId);
      if (entry) Object.assign(entry, {launch: null, reason});
    },
    sendEnded(state, {payload: clientId}) {
      state.outbox = state.outbox.filter(entry => entry.clientId !== clientId);
    },
  },
  extraReducers: builder =>
    builder.addCase(accountForgotten, () => slice.getInitialState()),
  selectors: {
    selectOutbox: state => state.outbox,
    selectDraft: (state, chat) =>
      state.drafts.find(draft => isSameChat(draft, chat))?.body ?? '',
  },
});

/** A send from an earlier launch will never be answered, so it has failed. */
export const isSending = entry => entry.launch === THIS_LAUNCH;

export const {draftChanged, sendStarted, sendFailed, sendEnded} = slice.actions;
export const {selectOutbox, selectDraft} = slice.selectors;

const typed = object({
  userId: string().required(),
  roomId: string().required(),
  body: string().required(),
});
const schema = object({
  drafts: array(typed).required(),
  outbox: array(typed.shape({clientId: string().required()})).required(),
});

export default [{slice, version: 1, schema}];
