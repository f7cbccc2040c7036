import sharp from 'sharp';

const SIDE = 64;
export const COLOURS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  white: [255, 255, 255],
};

/** A picture whose quarters, in reading order, are the four COLOURS. */
export function quarters() {
  const half = position => Math.floor((2 * position) / SIDE);
  const pixels = Array.from(
    {length: SIDE ** 2},
    (_, i) => Object.values(COLOURS)[half(i % SIDE) + 2 * half(i / SIDE)],
  );
  return sharp(Buffer.from(pixels.flat()), {
    raw: {width: SIDE, height: SIDE, channels: 3},
  });
}
