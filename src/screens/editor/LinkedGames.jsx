import {MOST_LINKED_GAMES} from '@tablemoot/rules/events';
import {useState} from 'react';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import Button from '../../components/Button';
import Field from '../../components/Field';
import GamePickerSheet from '../../components/GamePickerSheet';
import GameRow from '../../components/GameRow';
import IconButton from '../../components/IconButton';
import PoweredByBgg from '../../components/PoweredByBgg';

export default function LinkedGames({value: games, onChange, error}) {
  const [isPicking, setPicking] = useState(false);
  const without = ({id}) => games.filter(game => game.id !== id);
  const isFull = games.length >= MOST_LINKED_GAMES;

  return (
    <Field
      error={error}
      hint={isFull && `An event can list ${MOST_LINKED_GAMES} games.`}>
      {games.map(game => (
        <GameRow
          key={game.id}
          game={game}
          trailing={
            <IconButton
              plain
              icon={XMarkIcon}
              label={`Remove ${game.name}`}
              onPress={() => onChange(without(game))}
            />
          }
        />
      ))}
      <Button
        variant="secondary"
        icon={PlusIcon}
        title="Link a game"
        disabled={isFull}
        onPress={() => setPicking(true)}
      />
      {games.length > 0 && <PoweredByBgg />}
      <GamePickerSheet
        visible={isPicking}
        onClose={() => setPicking(false)}
        onChoose={game => onChange([...without(game), game])}
      />
    </Field>
  );
}
