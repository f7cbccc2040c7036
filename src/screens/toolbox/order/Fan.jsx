import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Column from '../../../components/Column';
import Text from '../../../components/Text';
import {useEntrance} from '../picker/useEntrance';
import {listNames} from '../wording';
import PlayerCard from './PlayerCard';

const WIDEST_FAN = 64;
const WIDEST_STEP = 20;

function FannedCard({player, tilt, opened, size}) {
  const arm = size.height * 1.05;
  const motion = useAnimatedStyle(() => ({
    transform: [
      {translateY: arm},
      {rotate: `${tilt * opened.get()}deg`},
      {translateY: -arm},
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.card, motion]}>
      <PlayerCard player={player} rank="?" size={size} />
    </Animated.View>
  );
}

/** The players as a hand of cards, waiting to be shuffled. */
export default function Fan({players, room}) {
  const opened = useEntrance(700);
  const width = Math.min(room.width * 0.3, room.height * 0.38);
  const size = {width, height: width * 1.4};
  const last = players.length - 1;
  const step = Math.min(WIDEST_STEP, WIDEST_FAN / last);
  return (
    <Column gap="md">
      <Column
        centred
        style={{height: size.height, marginBottom: size.height * 0.25}}>
        {players.map((player, index) => (
          <FannedCard
            key={player.id}
            tilt={(index - last / 2) * step}
            {...{player, opened, size}}
          />
        ))}
      </Column>
      <Text tone="quiet" align="center" numberOfLines={2}>
        {listNames(players)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {position: 'absolute'},
});
