import {createSlice} from '@reduxjs/toolkit';
import {array, object} from 'yup';
import {identityOf, lineupSchema} from './player';

export const MAX_ROUNDS = 99;

// `players` is null until a game begins. A round maps player ids to points.
const initialState = {players: null, rounds: [{}]};

export const totalOf = (rounds, {id}) =>
  rounds.reduce((total, round) => total + (round[id] ?? 0), 0);
export const hasScored = (rounds, {id}) => rounds.some(round => id in round);
export const hasScores = ({players, rounds}) =>
  Boolean(players?.some(player => hasScored(rounds, player)));

const slice = createSlice({
  name: 'scoreKeeper',
  initialState,
  reducers: {
    scoringBegun: (_game, {payload}) => ({
      ...initialState,
      players: payload.map(identityOf),
    }),
    scoreEntered(game, {payload: {players, round, id, points}}) {
      game.players = players.map(identityOf);
      if (points === null) delete game.rounds[round][id];
      else game.rounds[round][id] = points;
    },
    scoresReset: () => initialState,
    scoreRoundAdded(game) {
      if (game.rounds.length < MAX_ROUNDS) game.rounds.push({});
    },
    scorersChanged: (game, {payload}) => ({
      players: payload.map(identityOf),
      rounds: game.rounds.map(round =>
        Object.fromEntries(
          payload.filter(({id}) => id in round).map(({id}) => [id, round[id]]),
        ),
      ),
    }),
  },
});

const schema = object({
  players: lineupSchema().nullable(),
  rounds: array(
    object().test(round => Object.values(round).every(Number.isInteger)),
  )
    .min(1)
    .max(MAX_ROUNDS)
    .required(),
});

export const {
  scoringBegun,
  scoreEntered,
  scoreRoundAdded,
  scorersChanged,
  scoresReset,
} = slice.actions;
export const selectScores = slice.selectSlice;
export default {slice, version: 1, schema};
