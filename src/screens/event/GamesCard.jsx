import {useNavigation} from '@react-navigation/native';
import Card from '../../components/Card';
import GameRow from '../../components/GameRow';
import FoldedList from './FoldedList';

export default function GamesCard({event: {games}}) {
  const navigation = useNavigation();
  if (games.length === 0) return null;
  return (
    <Card title="Games">
      <FoldedList
        items={games}
        plural="games"
        renderItem={game => (
          <GameRow
            bare
            game={game}
            onPress={() => navigation.navigate('Game', {id: game.id})}
          />
        )}
      />
    </Card>
  );
}
