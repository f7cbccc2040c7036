import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import StarIcon from 'react-native-heroicons/outline/StarIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';
import CalendarIcon from 'react-native-heroicons/outline/CalendarIcon';
import Card from '../../components/Card';
import Column from '../../components/Column';
import FactTiles from '../../components/FactTiles';
import GameCover from '../../components/GameCover';
import Text from '../../components/Text';
import {
  formatPlayers,
  formatPlayTime,
  formatRating,
  formatYear,
} from '../../utils/games';

const factsOf = game =>
  [
    {icon: UserGroupIcon, label: 'Players', value: formatPlayers(game)},
    {icon: ClockIcon, label: 'Play time', value: formatPlayTime(game)},
    {
      icon: StarIcon,
      label: 'Rating',
      value: game.rating ? `${formatRating(game)} of 10` : 'Not rated',
    },
    {icon: CalendarIcon, label: 'Published', value: formatYear(game)},
  ].map(fact => ({...fact, value: fact.value ?? 'Not known'}));

export default function GameCard({game}) {
  return (
    <Card>
      <Column centred gap="sm">
        <GameCover game={game} size={112} />
        <Text role="heading" variant="title" align="center">
          {game.name}
        </Text>
      </Column>
      <FactTiles facts={factsOf(game)} />
    </Card>
  );
}
