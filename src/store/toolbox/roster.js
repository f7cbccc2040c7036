import {createSelector, createSlice} from '@reduxjs/toolkit';
import {
  afterStart,
  distinctNames,
  MAX_PLAYERS,
  MIN_PLAYERS,
  nameKey,
  yetToStart,
} from '@tablemoot/rules/lineup';
import {array, boolean, object, string} from 'yup';
import {drawMade} from './history';
import {findPlayer, lineupSchema, wholeNumber} from './player';

const MAX_SET_ASIDE = 5;
const FIRST_SEATS = [0, 1, 2, 3];

const playingOf = players => players.filter(player => !player.sitsOut);
const hasName = (names, name) => names.map(nameKey).includes(nameKey(name));

export const namesOf = players => players.map(({name}) => name).filter(Boolean);

/** A draw needs two, so the last two who play can neither sit out nor go. */
export const canLeave = (players, player) =>
  player.sitsOut || playingOf(players).length > MIN_PLAYERS;

/** Whether loading `names` would push out a name that someone typed. */
export const wouldDisplace = ({players, origin}, names) =>
  origin === 'typed' && namesOf(players).some(name => !hasName(names, name));

function addSeat(roster, name = '') {
  const taken = roster.players.map(player => player.color);
  if (taken.length >= MAX_PLAYERS) return;
  let color = 0;
  while (taken.includes(color)) color++;
  const id = `seat${roster.seatsMade++}`;
  roster.players.push({id, name, color, sitsOut: false});
}

function setAside(roster) {
  roster.setAside.unshift(roster.players);
  roster.setAside.splice(MAX_SET_ASIDE);
}

const slice = createSlice({
  name: 'roster',
  initialState: {
    players: FIRST_SEATS.map(color => ({
      id: `seat${color}`,
      name: '',
      color,
      sitsOut: false,
    })),
    seatsMade: FIRST_SEATS.length,
    origin: 'default',
    setAside: [],
    takesTurns: false,
    startedIds: [],
  },
  reducers: {
    // Names take over numbered seats before they add new ones.
    namesAdded(roster, {payload}) {
      if (roster.origin === 'default') roster.players.splice(MIN_PLAYERS);
      roster.origin = 'typed';
      for (const name of distinctNames(payload, namesOf(roster.players))) {
        const seat = roster.players.find(player => !player.name);
        if (seat) Object.assign(seat, {name, sitsOut: false});
        else addSeat(roster, name);
      }
    },
    seatAdded(roster) {
      roster.origin = 'typed';
      addSeat(roster);
    },
    playerEdited(roster, {payload: {id, name, color}}) {
      const player = findPlayer(roster.players, id);
      const others = roster.players.filter(other => other.id !== id);
      const wearer = others.find(other => other.color === color);
      if (wearer) wearer.color = player.color;
      player.color = color;
      player.name = name && distinctNames([name], namesOf(others))[0];
      roster.origin = 'typed';
    },
    playersArranged(roster, {payload}) {
      roster.players = payload;
      if (roster.origin === 'default') roster.origin = 'typed';
    },
    // Someone already on the roster keeps their colour, scores and turn at starting.
    eventPlayersLoaded(roster, {payload: names}) {
      const isSetAside = wouldDisplace(roster, names);
      if (isSetAside) setAside(roster);
      roster.players = roster.players
        .filter(player => hasName(names, player.name))
        .map(player => ({...player, sitsOut: false}));
      const staying = namesOf(roster.players);
      // An event's list can be loaded again, so it is never set aside itself.
      if (isSetAside || staying.length === 0) roster.origin = 'event';
      for (const name of names)
        if (!hasName(staying, name)) addSeat(roster, name);
    },
    rosterBroughtBack(roster, {payload: index}) {
      const [players] = roster.setAside.splice(index, 1);
      if (wouldDisplace(roster, namesOf(players))) setAside(roster);
      Object.assign(roster, {players, origin: 'typed'});
    },
    takingTurnsSet(roster, {payload}) {
      Object.assign(roster, {takesTurns: payload, startedIds: []});
    },
  },
  extraReducers: builder =>
    builder.addCase(drawMade, (roster, {payload: {kind, players}}) => {
      const starter = findPlayer(roster.players, players[0].id);
      if (roster.takesTurns && starter && kind !== 'teams')
        roster.startedIds = afterStart(roster.startedIds, players, starter.id);
    }),
});

const players = lineupSchema({sitsOut: boolean().required()}).test(
  value => playingOf(value).length >= MIN_PLAYERS,
);
const schema = object({
  players,
  seatsMade: wholeNumber(0),
  origin: string().oneOf(['default', 'typed', 'event']).required(),
  setAside: array(players).required(),
  takesTurns: boolean().required(),
  startedIds: array(string().required()).required(),
});

export const {
  namesAdded,
  seatAdded,
  playerEdited,
  playersArranged,
  eventPlayersLoaded,
  rosterBroughtBack,
  takingTurnsSet,
} = slice.actions;

export const selectRoster = slice.selectSlice;
export const selectPlaying = createSelector(
  state => selectRoster(state).players,
  playingOf,
);
/** Those who can win the next draw. */
export const selectStarters = createSelector(
  selectPlaying,
  state => selectRoster(state).startedIds,
  yetToStart,
);

export default {slice, version: 1, schema};
