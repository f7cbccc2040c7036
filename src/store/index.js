import AsyncStorage from '@react-native-async-storage/async-storage';
import {combineSlices, configureStore} from '@reduxjs/toolkit';
import chat from './chat';
import discover from './discover';
import editor from './editor';
import randomGame from './randomGame';
import toolbox from './toolbox';
import toolUse from './toolUse';

// Each is `{slice, version, schema, migrate?(state, savedVersion)}`.
const RECORDS = [
  ...chat,
  ...discover,
  ...editor,
  ...randomGame,
  ...toolbox,
  ...toolUse,
];

const keyOf = ({slice}) => `local:${slice.name}`;

// A damaged record resets its own slice and no other.
function restore({slice, version, schema, migrate}, stored) {
  try {
    const saved = JSON.parse(stored);
    const state =
      saved.version === version
        ? saved.state
        : migrate(saved.state, saved.version);
    return schema.defined().validateSync(state, {strict: true});
  } catch {
    return slice.getInitialState();
  }
}

/**
 * The store as it was last left, saved again on every change.
 * `store.saved()` resolves once every change so far has been written.
 */
export async function openStore({onSaveFailed}) {
  const stored = await AsyncStorage.getMany(RECORDS.map(keyOf));
  const store = configureStore({
    reducer: combineSlices(...RECORDS.map(record => record.slice)),
    // These run in development only, where a busy machine trips their usual 32 ms.
    middleware: defaults =>
      defaults({
        serializableCheck: {warnAfter: 1000},
        immutableCheck: {warnAfter: 1000},
      }),
    preloadedState: Object.fromEntries(
      RECORDS.map(record => [
        record.slice.name,
        restore(record, stored[keyOf(record)]),
      ]),
    ),
  });

  let written = store.getState();
  async function writeChanges() {
    const state = store.getState();
    const entries = RECORDS.filter(
      ({slice}) => state[slice.name] !== written[slice.name],
    ).map(record => [
      keyOf(record),
      JSON.stringify({
        version: record.version,
        state: state[record.slice.name],
      }),
    ]);
    if (entries.length > 0)
      await AsyncStorage.setMany(Object.fromEntries(entries));
    written = state;
  }

  let writing = Promise.resolve();
  store.subscribe(() => {
    writing = writing.then(writeChanges).catch(onSaveFailed);
  });
  return {...store, saved: () => writing};
}
