const disc = (x, y, r) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

function box(x, y, width, height, r = 1.5) {
  const corner = (dx, dy) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

export const sparkle = (x, y, r) =>
  `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}z`;

const pawn = (x, y) =>
  `M${x - 2.6} ${y + 4.3}a5 5 0 1 1 5.2 0h2v2.4h-2q0 7 5 11.3v3h-15.2v-3q5-4.3 5-11.3h-2v-2.4z`;

/** A polygon round the centre whose corners take `radii` in turn. */
function burst(corners, radii) {
  const points = Array.from({length: corners}, (_, i) => {
    const angle = (2 * Math.PI * i) / corners;
    const radius = radii[i % radii.length];
    return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}z`;
}

// Each tier has an outline of its own, so the metal is never told by colour alone.
export const RIMS = {
  bronze: disc(0, 0, 39),
  silver: burst(6, [44]),
  gold: burst(32, [45, 39]),
  platinum: burst(32, [48, 37, 42, 37]),
};

export const RIBBON =
  'M-22 24l-11 27l11-2l6 9l12-27zM22 24l11 27l-11-2l-6 9l-12-27z';

/** Each category's picture, as `[paint, path]` layers within 30 of the centre. */
export const PICTURES = {
  // A house with its door open and the lights on.
  hosting: [
    ['bright', box(8, -19, 5, 11, 1)],
    ['light', 'M-15 -3L0 -16L15 -3V18H-15z'],
    ['bright', 'M0 -22L21 -3.5l-3.2 3.6L0 -15.4L-17.8 .1L-21 -3.5z'],
    ['ground', `M-6.5 18V8a6.5 6.5 0 0 1 13 0V18z${disc(0, -5.5, 3)}`],
    [
      'warm',
      `M-4.5 18V8a4.5 4.5 0 0 1 9 0V18L10 26H-10z${sparkle(-17, -16, 4)}${sparkle(22, 7, 3)}`,
    ],
  ],
  // A meeple in the spotlight.
  attending: [
    ['bright', 'M-20 17a20 5.5 0 1 0 40 0a20 5.5 0 1 0-40 0z'],
    [
      'light',
      'M0 -22c5.5 0 7.5 5 6 11c6 1.5 14 4.5 14 8c0 4-6 4-9.5 3.5c2 6 7.5 11 7.5 15.5q0 2-2.5 2H7c-2.5 0-4-8-7-8s-4.5 8-7 8h-8.5q-2.5 0-2.5-2c0-4.5 5.5-9.5 7.5-15.5c-3.5.5-9.5.5-9.5-3.5c0-3.5 8-6.5 14-8c-1.5-6 .5-11 6-11z',
    ],
    ['warm', sparkle(16, -16, 4.5) + sparkle(-16, -15, 3) + sparkle(0, -1, 5)],
  ],
  // A pile of game boxes with a die on top.
  collecting: [
    ['light', box(-20, 9, 40, 9)],
    ['warm', box(-15, -1.5, 34, 9)],
    ['bright', box(-19, -11, 31, 8)],
    ['light', box(-7, -23, 10.5, 10.5, 2.5) + sparkle(17, -15, 3.5)],
    [
      'ground',
      box(-6, 12.5, 21, 2, 1) +
        box(-10, 2, 15, 2, 1) +
        box(-7, -8, 14, 2, 1) +
        disc(-13, 13.5, 2.2) +
        disc(12.5, 3, 2.2) +
        disc(-13, -7, 2) +
        disc(-4, -20, 1.2) +
        disc(0.5, -15.5, 1.2),
    ],
  ],
  // Three pawns under a heart.
  community: [
    ['warm', pawn(-15, -7) + pawn(15, -7)],
    ['light', pawn(0, 2)],
    ['bright', 'M0 -10c-12-7.5-6.5-16.5 0-11c6.5-5.5 12 3.5 0 11z'],
  ],
  // A calendar with the date agreed.
  planning: [
    ['light', box(-18, -16, 36, 35, 4)],
    ['bright', 'M-18 -6v-6a4 4 0 0 1 4-4h28a4 4 0 0 1 4 4v6z'],
    ['warm', box(-11, -21, 4, 9, 2) + box(7, -21, 4, 9, 2)],
    ['ground', 'M-10 6.5l3.2-3.2l4.3 4.3l9.3-9.3l3.2 3.2L-2.5 14z'],
  ],
  // Table talk: the front bubble is a die.
  chatting: [
    ['warm', `${box(-2, -5, 24, 19, 5)}M8 13h9v8z`],
    ['ground', box(-22, -21, 31, 29, 8)],
    ['light', `${box(-20, -19, 27, 25, 6)}M-15 5h10l-10 9z`],
    [
      'ground',
      disc(-13, -12.5, 2.4) + disc(-6.5, -6.5, 2.4) + disc(0, -0.5, 2.4),
    ],
  ],
  // A cup.
  tournaments: [
    [
      'light',
      'M-11 -16h-10c0 10 3 15 12 16v-3.5c-5-1-7.5-3.5-8.3-9H-11zM11 -16h10c0 10-3 15-12 16v-3.5c5-1 7.5-3.5 8.3-9H11z',
    ],
    ['warm', 'M-13 -20h26c0 14-2 22-10 25v5l5 5H-8l5-5v-5c-8-3-10-11-10-25z'],
    ['light', box(-12, 15, 24, 6.5) + sparkle(0, -9, 7)],
  ],
  // A twenty-sided die.
  toolbox: [
    ['light', 'M0 -12L11.5 8h-23z'],
    ['warm', 'M2 -13l17 2.5L13.5 7zM-2 -13l-17 2.5L-13.5 7zM-11 10h22L0 22.5z'],
    ['light', 'M1 -24l18 11.5L1 -15zM-1 -24l-18 11.5L-1 -15z'],
    [
      'bright',
      'M21 -10v20.5l-6-2zM-21 -10v20.5l6-2zM13.5 10l6.5 2.3L2.5 22.5zM-13.5 10l-6.5 2.3L-2.5 22.5z',
    ],
  ],
};
