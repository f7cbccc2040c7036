import {useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import Column from '../../components/Column';
import GameRow from '../../components/GameRow';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import {colors, TOUCH_SIZE} from '../../theme';
import GameSearchScreen from './GameSearchScreen';
import {useAddGame, useOwnedGame} from './useOwnership';

function AddButton({game}) {
  const isOwned = Boolean(useOwnedGame(game.id));
  const add = useAddGame();

  if (isOwned) {
    return (
      <Column centred aria-live="polite" style={styles.slot}>
        <CheckIcon size={20} color={colors.success} strokeWidth={2.5} />
        <Text variant="caption" tone="success">
          Owned
        </Text>
      </Column>
    );
  }
  if (add.isPending) {
    return (
      <ActivityIndicator
        aria-label="Adding"
        color={colors.navy}
        style={styles.slot}
      />
    );
  }
  return (
    <IconButton
      needsServer
      icon={PlusIcon}
      label={`Add ${game.name}`}
      onPress={() => add.run({game})}
    />
  );
}

export default function AddGame({route}) {
  const [typed, setTyped] = useState(route.params?.title ?? '');
  return (
    <GameSearchScreen
      title="Add a game"
      typed={typed}
      onType={setTyped}
      renderGame={game => (
        <GameRow withYear game={game} trailing={<AddButton game={game} />} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  slot: {minWidth: TOUCH_SIZE},
});
