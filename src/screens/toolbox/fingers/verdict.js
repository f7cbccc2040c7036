import {playerColors, sharedWinColor} from '../../../themeToolbox';
import {ordinal, paintOf, teamLetter} from '../wording';

const WINNER_SCALE = 1.25;

const winnersOnly = (place, count) => ({
  scale: place < count ? WINNER_SCALE : 0,
});
const LOOKS = {
  one: winnersOnly,
  several: winnersOnly,
  order: place => ({tag: ordinal(place), scale: place === 0 ? 1.15 : 0.9}),
  teams: (place, count) => ({
    tag: teamLetter(place % count),
    paint: playerColors[place % count],
  }),
};

/** How each seat is drawn, as `{seat, paint, scale, tag?}`, before and after a result. */
export const marksOf = (seats, result) =>
  (result?.players ?? seats).map((seat, place) => ({
    seat,
    paint: paintOf(seat),
    scale: 1,
    ...(result && LOOKS[result.kind](place, result.count)),
  }));

/** The colour that floods the screen. Teams have no winner, so none. */
export function floodOf({kind, players}) {
  if (kind === 'teams') return null;
  return kind === 'several' ? sharedWinColor : paintOf(players[0]);
}
