import {segmentAt} from '@tablemoot/rules/wheel';
import {useCallback, useRef, useState} from 'react';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import Column from '../../../components/Column';
import Text from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {joinFacts} from '../../../utils/wording';
import NamePlate, {usePlateHeight} from '../NamePlate';
import Pop from '../picker/Pop';

// Ticks any closer than this blur into a buzz.
const SHORTEST_TICK_MS = 60;

/** Ticks, and names whoever is under the pointer. */
function Passing({angle, players}) {
  const {haptics} = useServices();
  const [index, setIndex] = useState(0);
  const lastTick = useRef(0);
  const count = players.length;

  const onPass = useCallback(
    segment => {
      setIndex(segment);
      if (Date.now() - lastTick.current < SHORTEST_TICK_MS) return;
      lastTick.current = Date.now();
      haptics.tick();
    },
    [haptics],
  );
  useAnimatedReaction(
    () => segmentAt(angle.get(), count),
    (segment, previous) => {
      if (segment !== previous) scheduleOnRN(onPass, segment);
    },
  );

  // Muted, because a plate that flashed through every colour would be a strobe.
  return <NamePlate aria-hidden muted player={players[index % count]} />;
}

export default function Readout({picker, spinner}) {
  const height = usePlateHeight();
  if (picker.isRunning) return <Passing {...spinner} />;
  if (picker.result)
    return (
      <Pop>
        <NamePlate
          testID="picker-result"
          role="alert"
          player={picker.result.players[0]}
          caption={joinFacts('goes first', picker.drawnAt)}
        />
      </Pop>
    );
  return (
    <Column centred style={{minHeight: height}}>
      <Text variant="display" align="center">
        Who goes first?
      </Text>
      <Text tone="quiet" align="center">
        Tap the wheel, or give it a flick.
      </Text>
    </Column>
  );
}
