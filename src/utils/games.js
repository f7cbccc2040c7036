import {countOf} from '@tablemoot/rules/text';

// Each gives null for what BoardGameGeek does not know.

export function formatPlayers({minPlayers, maxPlayers}) {
  if (!maxPlayers) return minPlayers ? `${minPlayers}+ players` : null;
  if (!minPlayers) return `Up to ${countOf(maxPlayers, 'player')}`;
  return minPlayers < maxPlayers
    ? `${minPlayers}–${maxPlayers} players`
    : countOf(minPlayers, 'player');
}

export const formatPlayTime = ({playTime}) =>
  playTime ? `${playTime} min` : null;

export const formatRating = ({rating}) => (rating ? rating.toFixed(1) : null);

export function formatYear({year}) {
  if (!year) return null;
  return year < 0 ? `${-year} BCE` : String(year);
}

/** "2–4 players · 45 min · ★ 7.7", which wraps only between its facts. */
export const summarizeGame = (game, ratingMark = '★') =>
  [
    formatPlayers(game),
    formatPlayTime(game),
    game.rating && `${ratingMark} ${formatRating(game)}`,
  ]
    .filter(Boolean)
    .map(fact => fact.replace(/ /g, '\u00a0'))
    .join(' · ');
