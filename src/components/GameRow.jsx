import {summarizeGame} from '../utils/games';
import GameCover from './GameCover';
import ListRow from './ListRow';

/** A game with its players, time and rating. `withYear` tells namesakes apart. */
export default function GameRow({game, withYear, ...row}) {
  const title =
    withYear && game.year > 0 ? `${game.name} (${game.year})` : game.name;
  return (
    <ListRow
      leading={<GameCover game={game} />}
      title={title}
      subtitle={summarizeGame(game)}
      {...(row.onPress && {
        label: game.name,
        accessibilityHint: [withYear && game.year, summarizeGame(game, 'rated')]
          .filter(Boolean)
          .join(', '),
      })}
      {...row}
    />
  );
}
