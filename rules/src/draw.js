// Every draw in the app. `randomUint32` is the source: each call gives a whole
// number below 2^32, all equally likely.

const RANGE = 2 ** 32;

/** A whole number from 0 to `count - 1`, each equally likely. */
export function drawIndex(count, randomUint32) {
  if (!Number.isInteger(count) || count < 1 || count > RANGE)
    throw new RangeError(`Cannot draw from ${count} choices.`);
  // Values past the last whole multiple of `count` would favour low indexes.
  const usable = RANGE - (RANGE % count);
  let value = randomUint32();
  while (value >= usable) value = randomUint32();
  return value % count;
}

export const drawOne = (items, randomUint32) =>
  items[drawIndex(items.length, randomUint32)];

/** A copy of `items` in an order as likely as any other (Fisher-Yates). */
export function shuffle(items, randomUint32) {
  const order = [...items];
  for (let place = 0; place < order.length - 1; place++) {
    const drawn = place + drawIndex(order.length - place, randomUint32);
    [order[place], order[drawn]] = [order[drawn], order[place]];
  }
  return order;
}

/** A shuffle whose first place goes to one of `starters`. */
export function drawOrder(items, starters, randomUint32) {
  const first = drawOne(starters, randomUint32);
  const rest = items.filter(item => item !== first);
  return [first, ...shuffle(rest, randomUint32)];
}

/** Deals a drawn order round `count` teams, whose sizes differ by one at most. */
export const dealTeams = (order, count) =>
  Array.from({length: count}, (_, team) =>
    order.filter((_item, place) => place % count === team),
  );
