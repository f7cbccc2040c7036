import {MAX_PLAYERS, MIN_PLAYERS} from '@tablemoot/rules/lineup';
import {tokenId} from '../../../store/toolbox/player';
import {playerColors} from '../../../themeToolbox';
import {freeSpot} from './geometry';

// `seats` are the fingers now down, or the tokens tapped in. `isDecided` holds
// from a draw until every finger has lifted, so one hold makes one draw.
const EMPTY = {
  isTapIn: false,
  seats: [],
  isDecided: false,
  wasCancelled: false,
};

/** A tap-in draw that still stands brings its tokens back. */
export const tableAfter = draw =>
  draw?.method === 'tapIn'
    ? {
        ...EMPTY,
        isTapIn: true,
        seats: [...draw.players].sort((a, b) => a.color - b.color),
      }
    : EMPTY;

function withSeat(seats, place) {
  if (seats.length >= MAX_PLAYERS) return seats;
  const color = playerColors.findIndex((_paint, index) =>
    seats.every(seat => seat.color !== index),
  );
  const name = `${playerColors[color].name} ${color + 1}`;
  return [...seats, {id: tokenId(color), name, color, ...place}];
}

const CHANGES = {
  down: (table, {touches}) => ({
    ...table,
    seats: touches.reduce(
      (seats, {id, x, y}) => withSeat(seats, {touchId: id, x, y}),
      table.seats,
    ),
  }),
  up(table, {touches}) {
    const seats = table.seats.filter(seat =>
      touches.every(touch => touch.id !== seat.touchId),
    );
    return {...table, seats, isDecided: table.isDecided && seats.length > 0};
  },
  cancel: ({seats, isDecided, wasCancelled}) => ({
    ...EMPTY,
    wasCancelled: wasCancelled || (!isDecided && seats.length >= MIN_PLAYERS),
  }),
  decided: table => ({...table, isDecided: true, wasCancelled: false}),
  entryChosen: (table, {isTapIn}) =>
    isTapIn && table.isTapIn ? table : {...EMPTY, isTapIn},
  tokenAdded: (table, {wanted, space}) => ({
    ...table,
    seats: withSeat(table.seats, freeSpot(wanted, table.seats, space)),
  }),
  tokenRemoved: table => ({...table, seats: table.seats.slice(0, -1)}),
};

export const changeTable = (table, change) =>
  CHANGES[change.type](table, change);
