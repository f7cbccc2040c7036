import {spacing} from '../../../theme';

const GAP = spacing.sm;
const SHORTEST_CARD = 32;
const HEADING_HEIGHT = 30;

const shareOf = (length, parts) => (length - GAP * (parts - 1)) / parts;
const cardHeight = (available, tallest) =>
  Math.max(SHORTEST_CARD, Math.min(tallest, available));

function orderLayout(players, room) {
  const columns = players > 8 && players <= 12 && room.height > 420 ? 3 : 2;
  const rows = Math.ceil(players / columns);
  const width = shareOf(room.width, columns);
  const height = cardHeight(shareOf(room.height, rows), width * 1.4);
  return {
    card: {width, height},
    height: rows * (height + GAP) - GAP,
    headings: [],
    slots: Array.from({length: players}, (_, place) => ({
      x: (place % columns) * (width + GAP),
      y: Math.floor(place / columns) * (height + GAP),
    })),
  };
}

function teamLayout(players, teams, room) {
  const columns = teams === 3 ? 3 : 2;
  const rows = Math.ceil(teams / columns);
  const members = Math.ceil(players / teams);
  const width = shareOf(room.width, columns);
  const height = cardHeight(
    shareOf(shareOf(room.height, rows) - HEADING_HEIGHT, members),
    width * 1.4,
  );
  const rowHeight = HEADING_HEIGHT + members * (height + GAP);
  const headings = Array.from({length: teams}, (_, team) => ({
    x: (team % columns) * (width + GAP),
    y: Math.floor(team / columns) * rowHeight,
  }));
  return {
    card: {width, height},
    height: rows * rowHeight - GAP,
    headings,
    slots: Array.from({length: players}, (_, place) => {
      const {x, y} = headings[place % teams];
      const above = Math.floor(place / teams);
      return {x, y: y + HEADING_HEIGHT + above * (height + GAP)};
    }),
  };
}

/** Where each card lands. They fill `room`, and overflow it only when too many to read. */
export const dealLayout = ({kind, count, players}, room) =>
  kind === 'teams'
    ? teamLayout(players.length, count, room)
    : orderLayout(players.length, room);
