import {useEffect, useRef, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useStore} from 'react-redux';
import {useServices} from '../../../context/ServicesContext';
import {drawMade, METHODS, selectDraws} from '../../../store/toolbox/history';
import {toolUsed} from '../../../store/toolUse';
import {useDrawTime} from '../useDrawTime';
import {useStayAwake} from '../useStayAwake';
import {describeDraw} from '../wording';

// Coming back within this time shows the draw again, so quitting gains nothing.
const STANDS_FOR_MS = 3 * 60_000;

function standingDraw(state, picker) {
  const draw = selectDraws(state).find(
    ({method}) => METHODS[method].picker === picker,
  );
  return draw && Date.now() - draw.at < STANDS_FOR_MS
    ? {draw, phase: 'restored'}
    : null;
}

const signatureOf = players =>
  players
    .map(({id, color, name}) => `${id} ${color} ${name}`)
    .sort()
    .join('\n');

/**
 * The life of a draw: `save` writes it, the screen animates it, and `reveal`
 * shows it as `result`. With `players`, a draw among others is not shown.
 */
export function usePicker(picker, players) {
  useStayAwake();
  const store = useStore();
  const {haptics} = useServices();
  const timeOf = useDrawTime();
  const [latest, setLatest] = useState(() =>
    standingDraw(store.getState(), picker),
  );
  const unrevealed = useRef(null);
  // An animation that is cut short by leaving has nothing to announce.
  useEffect(
    () => () => {
      unrevealed.current = null;
    },
    [],
  );

  /** Resolves to false, having drawn nothing, while another draw is running. */
  async function save(outcome) {
    if (unrevealed.current) return false;
    const {payload: draw} = store.dispatch(drawMade(outcome));
    unrevealed.current = draw;
    store.dispatch(toolUsed());
    await store.saved();
    setLatest({draw, phase: 'running'});
    return true;
  }

  function reveal() {
    const draw = unrevealed.current;
    if (!draw) return;
    unrevealed.current = null;
    setLatest({draw, phase: 'revealed'});
    haptics.success();
    AccessibilityInfo.announceForAccessibility(
      [describeDraw(draw), draw.note].filter(Boolean).join('. '),
    );
  }

  const isRunning = latest?.phase === 'running';
  const isCurrent =
    latest &&
    (!players || signatureOf(players) === signatureOf(latest.draw.players));
  const draw = isRunning || isCurrent ? latest.draw : null;
  return {
    draw,
    isRunning,
    result: isRunning ? null : draw,
    /** Says when a result was drawn, if that was before this screen opened. */
    drawnAt: draw && latest.phase === 'restored' && `drawn at ${timeOf(draw)}`,
    save,
    reveal,
    clear() {
      if (!unrevealed.current) setLatest(null);
    },
  };
}
