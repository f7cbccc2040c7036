// Angles are degrees, clockwise. At rest on 0, segment 0 begins under the
// pointer at the top and the others follow it clockwise.

const FULL_TURN = 360;
// The share of a segment, at each edge, where a stop could be argued over.
const EDGE = 0.15;
const HARDEST_FLICK = 2400;

function withinTurn(angle) {
  'worklet';
  return ((angle % FULL_TURN) + FULL_TURN) % FULL_TURN;
}

/** Where the pointer is, in segments: 2.5 is the middle of segment 2. */
export function pointerPosition(angle, count) {
  'worklet';
  return (withinTurn(-angle) * count) / FULL_TURN;
}

export function segmentAt(angle, count) {
  'worklet';
  return Math.floor(pointerPosition(angle, count)) % count;
}

/** An angle that points at `index`. `landing`, 0 to 1, says where inside it. */
export const restingAngle = (index, count, landing = 0.5) =>
  (-(index + EDGE + landing * (1 - 2 * EDGE)) * FULL_TURN) / count;

/**
 * The show that ends on a winner who is already drawn. `velocity`, in degrees
 * a second, sets only its direction, its turns and its length.
 */
export function planSpin({from, winner, count, landing, velocity}) {
  const direction = velocity < 0 ? -1 : 1;
  const strength = Math.min(1, Math.abs(velocity) / HARDEST_FLICK);
  const turns = 2 + Math.round(strength * 7);
  const remainder = withinTurn(
    direction * (restingAngle(winner, count, landing) - from),
  );
  return {
    to: from + direction * (turns * FULL_TURN + remainder),
    duration: 4000 + strength * 3000,
  };
}
