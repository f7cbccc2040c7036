import {shuffle} from '@tablemoot/rules/draw';
import {clockwise, MIN_PLAYERS, startingFrom} from '@tablemoot/rules/lineup';
import {useEffect, useEffectEvent, useReducer} from 'react';
import {useServices} from '../../../context/ServicesContext';
import {identityOf} from '../../../store/toolbox/player';
import {spacing} from '../../../theme';
import {usePicker} from '../picker/usePicker';
import {usePickerSettings} from '../picker/usePickerSettings';
import {changeTable, tableAfter} from './table';
import {useCountdown} from './useCountdown';
import {useStageLayout} from './useStageLayout';
import {useTouches} from './useTouches';

const HOLD_BEAT_MS = 1000;
const TAP_IN_BEAT_MS = 600;

function outcomeOf(seats, settings, randomUint32) {
  const kind = settings.fingerKind;
  const order = shuffle(seats, randomUint32);
  const counts = {
    several: Math.min(settings.winnerCount, seats.length - 1),
    teams: Math.min(settings.teamCount, seats.length),
  };
  const count = counts[kind] ?? 1;
  // After a single winner, play goes round the table.
  return count === 1 && kind !== 'order'
    ? {kind: 'one', players: startingFrom(clockwise(seats), order[0])}
    : {kind, count, players: order};
}

/** One table of fingers or tokens, from the first touch to the result. */
export function useFingerRound() {
  const {haptics, randomUint32} = useServices();
  const settings = usePickerSettings();
  const {tokenArea, tokenSize} = useStageLayout();
  const picker = usePicker('fingers');
  const [table, change] = useReducer(changeTable, picker.draw, tableAfter);
  const {isTapIn, seats, isDecided} = table;

  function addToken(wanted) {
    const space = {area: tokenArea, gap: tokenSize + spacing.md};
    change({type: 'tokenAdded', wanted, space});
    haptics.tap();
  }

  const {gesture, points} = useTouches((type, touches) => {
    if (!isTapIn) {
      change({type, touches});
      if (type === 'down' && !isDecided) haptics.tap();
    } else if (type === 'down' && !picker.draw) touches.forEach(addToken);
  });

  const draw = (method, players) =>
    picker.save({method, ...outcomeOf(players, settings, randomUint32)});

  async function drawFingers() {
    change({type: 'decided'});
    const fingers = seats.map(seat => {
      const {x, y} = points.get()[seat.touchId] ?? seat;
      return {...identityOf(seat), x, y};
    });
    await draw('fingers', fingers);
    picker.reveal();
  }

  const isHeld = !isTapIn && seats.length > 0;
  const isGathering = isHeld && !isDecided;
  const isCounting = isGathering && seats.length >= MIN_PLAYERS;
  const countdown = useCountdown(
    isTapIn
      ? {
          subject: picker.isRunning,
          beatMs: TAP_IN_BEAT_MS,
          onDone: picker.reveal,
        }
      : {
          subject: isCounting && seats,
          beatMs: HOLD_BEAT_MS,
          onDone: drawFingers,
        },
  );

  // One stray touch only hides the last result. A new countdown ends it.
  const clearResult = useEffectEvent(picker.clear);
  useEffect(() => {
    if (isCounting) clearResult();
  }, [isCounting]);

  return {
    ...table,
    gesture,
    points,
    countdown,
    isBusy: isHeld || picker.isRunning,
    result: isGathering ? null : picker.result,
    drawnAt: picker.drawnAt,
    clearResult: picker.clear,
    setTapIn: value => change({type: 'entryChosen', isTapIn: value}),
    addToken: () =>
      addToken({
        x: (tokenArea.left + tokenArea.right) / 2,
        y: (tokenArea.top + tokenArea.bottom) / 2,
      }),
    removeToken: () => change({type: 'tokenRemoved'}),
    drawTokens: () => draw('tapIn', seats),
  };
}
