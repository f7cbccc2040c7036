import {foldText} from './text.js';

export const MAGIC_FORMATS = [
  'Standard',
  'Pioneer',
  'Modern',
  'Legacy',
  'Vintage',
  'Pauper',
  'Commander',
  'Brawl',
  'Historic',
  'Explorer',
  'Timeless',
  'Oathbreaker',
  'Draft',
  'Sealed',
];

export const NOT_A_MAGIC_FORMAT = `Format must be one of: ${MAGIC_FORMATS.join(', ')}.`;

// Magic's formats are a closed list. The others are presets beside "Other".
export const GAME_SYSTEMS = {
  board: {label: 'Board games', formats: []},
  mtg: {label: 'Magic', formats: MAGIC_FORMATS, formatsAreFixed: true},
  pokemon: {
    label: 'Pokémon TCG',
    formats: [
      'Standard',
      'Expanded',
      'Unlimited',
      'Gym Leader Challenge',
      'Prerelease',
      'Draft',
    ],
  },
  yugioh: {
    label: 'Yu-Gi-Oh!',
    formats: [
      'Advanced',
      'Traditional',
      'Genesys',
      'Time Wizard',
      'Speed Duel',
      'Sealed',
    ],
  },
  warhammer40k: {
    label: 'Warhammer 40K',
    formats: ['Combat Patrol', 'Incursion', 'Strike Force', 'Crusade'],
  },
};

/** The listed spelling of a format, however it was typed. */
export const findFormat = (gameSystem, typed) =>
  GAME_SYSTEMS[gameSystem]?.formats?.find(
    format => foldText(format) === foldText(typed),
  );

const ARMY_SIZES = {Incursion: 1000, 'Strike Force': 2000};

/** What `points` means in this setup and its usual value, or null if it has none. */
export function pointsRule(gameSystem, format) {
  if (gameSystem === 'warhammer40k')
    return {
      label: 'Points per army',
      usual: ARMY_SIZES[findFormat(gameSystem, format ?? '')] ?? null,
    };
  if (gameSystem === 'yugioh' && format === 'Genesys')
    return {label: 'Point cap', usual: 100};
  return null;
}
