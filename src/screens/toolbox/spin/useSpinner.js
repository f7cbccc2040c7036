import {drawIndex} from '@tablemoot/rules/draw';
import {startingFrom} from '@tablemoot/rules/lineup';
import {planSpin, restingAngle, segmentAt} from '@tablemoot/rules/wheel';
import {useEffect, useMemo} from 'react';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useSelector} from 'react-redux';
import {useServices} from '../../../context/ServicesContext';
import {selectStarters} from '../../../store/toolbox/roster';

const TAP_VELOCITY = 1100;
const LANDINGS = 100;
const LONG_SLOWING = Easing.out(Easing.poly(3.5));

/** Who is on the wheel, where it stands, and `spin(velocity?)`. */
export function useSpinner(picker, playing) {
  const {randomUint32} = useServices();
  const starters = useSelector(selectStarters);
  // A draw keeps the wheel it was made on, though its winner has now started.
  const fieldIds = picker.draw?.fieldIds;
  const players = useMemo(
    () =>
      fieldIds ? playing.filter(({id}) => fieldIds.includes(id)) : starters,
    [fieldIds, playing, starters],
  );
  const angle = useSharedValue(restingAngle(0, players.length));
  const direction = useSharedValue(1);

  // A restored result, or a roster put in a new order, turns the wheel to match.
  const winnerId = picker.result?.players[0].id;
  useEffect(() => {
    const index = players.findIndex(({id}) => id === winnerId);
    if (index >= 0 && segmentAt(angle.get(), players.length) !== index)
      angle.set(restingAngle(index, players.length));
  }, [angle, players, winnerId]);

  async function spin(velocity = TAP_VELOCITY) {
    const winner = drawIndex(starters.length, randomUint32);
    const isSaved = await picker.save({
      method: 'spin',
      kind: 'one',
      players: startingFrom(playing, starters[winner]),
      fieldIds: starters.map(({id}) => id),
    });
    if (!isSaved) return;

    const {to, duration} = planSpin({
      from: angle.get(),
      count: starters.length,
      landing: drawIndex(LANDINGS, randomUint32) / LANDINGS,
      winner,
      velocity,
    });
    const {reveal} = picker;
    direction.set(Math.sign(velocity));
    angle.set(
      withTiming(to, {duration, easing: LONG_SLOWING}, () => {
        'worklet';
        scheduleOnRN(reveal);
      }),
    );
  }

  return {players, angle, direction, spin};
}
