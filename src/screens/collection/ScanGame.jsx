import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import Banner from '../../components/Banner';
import GameRow from '../../components/GameRow';
import ConfirmMatch from './ConfirmMatch';
import GameSearchScreen from './GameSearchScreen';
import ReadBarcode from './ReadBarcode';

/** From a looked-up code to a confirmed game, by way of a search if need be. */
function MatchBox({barcode, suggested, onAdded}) {
  const [game, setGame] = useState(suggested);
  const [typed, setTyped] = useState('');

  if (game) {
    return (
      <ConfirmMatch
        match={{barcode, game}}
        onAdded={onAdded}
        onRejected={() => setGame(null)}
      />
    );
  }
  return (
    <GameSearchScreen
      title="Which game is it?"
      typed={typed}
      onType={setTyped}
      renderGame={found => (
        <GameRow withYear game={found} onPress={() => setGame(found)} />
      )}>
      <Banner
        text={
          suggested
            ? 'Find the right game, and your correction is saved.'
            : "We don't know this barcode yet. Find the game by its title, and we'll remember it."
        }
      />
    </GameSearchScreen>
  );
}

export default function ScanGame() {
  const [box, setBox] = useState(null);
  const [lastAdded, setLastAdded] = useState(null);
  // Back from a match returns to the camera, ready for the next box.
  usePreventRemove(Boolean(box), () => setBox(null));

  if (!box) return <ReadBarcode lastAdded={lastAdded} onLookedUp={setBox} />;
  return (
    <MatchBox
      barcode={box.barcode}
      suggested={box.game}
      onAdded={() => {
        setLastAdded(box.barcode);
        setBox(null);
      }}
    />
  );
}
