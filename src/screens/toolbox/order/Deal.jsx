import {useEffect, useEffectEvent} from 'react';
import {StyleSheet, View} from 'react-native';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import Lettering from '../Lettering';
import {describeDraw, ordinal, teamLetter} from '../wording';
import {dealLayout} from './dealLayout';
import DealtCard, {dealTimes} from './DealtCard';
import PlayerCard from './PlayerCard';

/** Shuffles, deals and turns over the cards of one draw, then calls `onDealt`. */
export default function Deal({draw, isRunning, room, onDealt}) {
  const {card, height, headings, slots} = dealLayout(draw, room);
  const {cards, duration} = dealTimes(draw.players.length);
  const clock = useSharedValue(isRunning ? 0 : duration);
  const onFinish = useEffectEvent(onDealt);

  useEffect(() => {
    if (!isRunning) return;
    const finish = () => onFinish();
    clock.set(
      withTiming(duration, {duration, easing: Easing.linear}, () => {
        'worklet';
        scheduleOnRN(finish);
      }),
    );
  }, [clock, duration, isRunning]);

  const isOrder = draw.kind === 'order';
  const deck = {
    x: (room.width - card.width) / 2,
    y: (Math.min(height, room.height) - card.height) / 2,
  };
  // The faces are there from the start, so a screen reader must not find them early.
  const access = isRunning
    ? {'aria-hidden': true}
    : {
        testID: 'picker-result',
        role: 'alert',
        'aria-label': describeDraw(draw),
      };

  return (
    <View accessible={!isRunning} style={{height}} {...access}>
      {headings.map(({x, y}, team) => (
        <Lettering
          key={team}
          size={20}
          align="center"
          style={[styles.heading, {left: x, top: y, width: card.width}]}>
          Team {teamLetter(team)}
        </Lettering>
      ))}
      {draw.players.map((player, place) => (
        <DealtCard
          key={player.id}
          times={cards[place]}
          slot={slots[place]}
          size={card}
          {...{clock, place, deck}}>
          <PlayerCard
            player={player}
            rank={isOrder && ordinal(place)}
            isFirst={isOrder && place === 0}
            size={card}
          />
        </DealtCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {position: 'absolute'},
});
