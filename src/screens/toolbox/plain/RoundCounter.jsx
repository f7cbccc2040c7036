import {useWindowDimensions} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Column from '../../../components/Column';
import Text from '../../../components/Text';
import {useServices} from '../../../context/ServicesContext';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {
  LAST_ROUND,
  roundSet,
  roundStepped,
  selectRound,
} from '../../../store/toolbox/roundCounter';
import Lettering from '../Lettering';
import {offerUndo} from '../offerUndo';
import Pop from '../picker/Pop';
import GameScreen from './GameScreen';
import {useSitting} from './useSitting';

export default function RoundCounter() {
  const {haptics} = useServices();
  const {width, height} = useWindowDimensions();
  const round = useSelector(selectRound);
  const dispatch = useDispatch();
  const play = useSitting();
  useAnnouncement(`Round ${round}`);

  function step(by) {
    play(roundStepped(by));
    haptics.tap();
  }

  function reset() {
    dispatch(roundSet(1));
    offerUndo('Back to round 1.', () => dispatch(roundSet(round)));
  }

  return (
    <GameScreen
      title="Round counter"
      canReset={round > 1}
      onReset={reset}
      previous={{disabled: round === 1, onPress: () => step(-1)}}
      next={{
        title: 'Next round',
        disabled: round === LAST_ROUND,
        onPress: () => step(1),
      }}>
      <Column fill centred accessible>
        <Text variant="display" tone="quiet">
          Round
        </Text>
        <Pop key={round}>
          <Lettering testID="round" size={Math.min(width * 0.5, height * 0.3)}>
            {round}
          </Lettering>
        </Pop>
      </Column>
    </GameScreen>
  );
}
