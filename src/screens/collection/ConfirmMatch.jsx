import Banner from '../../components/Banner';
import Button from '../../components/Button';
import PoweredByBgg from '../../components/PoweredByBgg';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import {showToast} from '../../components/Toast';
import GameCard from './GameCard';
import {useAddGame, useOwnedGame} from './useOwnership';

/** Saying yes adds `match.game`, and counts as one match for `match.barcode`. */
export default function ConfirmMatch({match, onAdded, onRejected}) {
  const {game} = match;
  const isOwned = Boolean(useOwnedGame(game.id));
  const add = useAddGame({
    onSuccess() {
      showToast(isOwned ? 'Barcode saved' : `${game.name} added`);
      onAdded();
    },
  });

  return (
    <Screen
      title="Is this it?"
      footer={
        <Row>
          <Button
            fill
            variant="secondary"
            title="No, search"
            disabled={add.isPending}
            onPress={onRejected}
          />
          <Button
            fill
            needsServer
            title={isOwned ? 'Yes' : 'Yes, add it'}
            busy={add.isPending}
            onPress={() => add.run(match)}
          />
        </Row>
      }>
      <ScrollBody gap="sm">
        {isOwned && <Banner text="This game is already in your collection." />}
        <GameCard game={game} />
        <PoweredByBgg gameId={game.id} />
      </ScrollBody>
    </Screen>
  );
}
