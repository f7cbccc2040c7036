const SEARCH_STEP = 6;

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** The style that centres a square of `size` on its parent's `x`, `y`. */
export const squareAt = ({x, y}, size) => ({
  position: 'absolute',
  left: x - size / 2,
  top: y - size / 2,
  width: size,
  height: size,
});

/** The spot in `area` nearest `wanted` that is `gap` from the others, or else the roomiest. */
export function freeSpot(wanted, others, {area, gap}) {
  let best = {room: -1};
  for (let y = area.top; y <= area.bottom; y += SEARCH_STEP) {
    for (let x = area.left; x <= area.right; x += SEARCH_STEP) {
      const spot = {x, y};
      const away = distance(spot, wanted);
      if (best.room === gap && away >= best.away) continue;
      const room = Math.min(gap, ...others.map(other => distance(spot, other)));
      if (room >= best.room) best = {spot, room, away};
    }
  }
  return best.spot ?? {x: wanted.x, y: wanted.y};
}

/** The tallest strip between `top` and `bottom` that keeps `margin` from every mark. */
function clearestStrip(marks, {top, bottom, margin}) {
  const levels = marks.map(mark => mark.y).sort((a, b) => a - b);
  const ends = [...levels.map(y => Math.min(bottom, y - margin)), bottom];
  return [top, ...levels.map(y => Math.max(top, y + margin))]
    .map((start, index) => ({top: start, height: ends[index] - start}))
    .reduce((best, strip) => (strip.height > best.height ? strip : best));
}

/**
 * How a result is laid out once the controls return: the `zoom` about `centre`
 * that brings every mark into view, and a `strip` that is clear at any zoom.
 */
export function frameResult(marks, {size, centre, top, bottom}) {
  const shown = marks.filter(mark => mark.scale > 0);
  const zoom = Math.min(
    1,
    ...shown.flatMap(({seat: {x, y}, scale}) => {
      const radius = (size * scale) / 2;
      const headroom = y < centre.y ? centre.y - top : bottom - centre.y;
      return [
        headroom / (Math.abs(y - centre.y) + radius),
        centre.x / (Math.abs(x - centre.x) + radius),
      ];
    }),
  );
  const places = shown.flatMap(({seat}) => [
    seat,
    {y: centre.y + (seat.y - centre.y) * zoom},
  ]);
  const strip = clearestStrip(places, {top, bottom, margin: size * 0.75});
  return {zoom, strip};
}
