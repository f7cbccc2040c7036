import {createSlice} from '@reduxjs/toolkit';
import {object} from 'yup';
import {identityOf, lineupSchema, wholeNumber} from './player';

// `players` is null until a game begins; the tracker shows the roster till then.
const initialState = {players: null, seat: 0, round: 1};

export const isUnderWay = ({seat, round}) => seat > 0 || round > 1;

const slice = createSlice({
  name: 'turnTracker',
  initialState,
  reducers: {
    turnsBegun: (_game, {payload}) => ({
      ...initialState,
      players: payload.map(identityOf),
    }),
    turnPassed(game, {payload: {players, by}}) {
      const {length} = players;
      const turn = Math.max(0, (game.round - 1) * length + game.seat + by);
      return {
        players: players.map(identityOf),
        seat: turn % length,
        round: Math.floor(turn / length) + 1,
      };
    },
    // Once play is under way, the turn stays with whoever has it.
    turnOrderChanged(game, {payload}) {
      const currentId = isUnderWay(game) && game.players[game.seat].id;
      const seat = payload.findIndex(({id}) => id === currentId);
      game.players = payload.map(identityOf);
      game.seat = seat >= 0 ? seat : game.seat % payload.length;
    },
    turnsReset: () => initialState,
    turnsRestored: (_game, {payload}) => payload,
  },
});

const schema = object({
  players: lineupSchema().nullable(),
  seat: wholeNumber(0),
  round: wholeNumber(1),
}).test(game =>
  game.players ? game.seat < game.players.length : !isUnderWay(game),
);

export const {
  turnsBegun,
  turnPassed,
  turnOrderChanged,
  turnsReset,
  turnsRestored,
} = slice.actions;
export const selectTurns = slice.selectSlice;
export default {slice, version: 1, schema};
