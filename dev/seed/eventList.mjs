const venue = (label, address, lat, lon) => ({
  kind: 'venue',
  label,
  address,
  lat,
  lon,
});
const home = (...place) => ({...venue(...place), kind: 'home'});

const CELLAR = venue(
  'The Meeple Cellar',
  '410 SW Alder St, Portland',
  45.5194,
  -122.6762,
);
const LANTERN = venue(
  'Lantern Card House',
  '3520 SE Hawthorne Blvd, Portland',
  45.512,
  -122.6281,
);
const FOUNDRY = venue(
  'Northside Foundry',
  '8233 N Denver Ave, Portland',
  45.5826,
  -122.6871,
);
const LIBRARY = venue(
  'Library community room',
  '12375 SW 5th St, Beaverton',
  45.4839,
  -122.8043,
);
const ROOK = venue(
  'The Rook and Pawn',
  '48 Kingsland Road, London',
  51.5285,
  -0.0779,
);
const WUERFEL = venue(
  'Würfelstube',
  'Oranienstraße 31, Berlin',
  52.5016,
  13.4189,
);
const LOFT = venue('Hex Loft', '212 W 14th St, New York', 40.7388, -74.0005);

const [CATAN, AZUL, WINGSPAN] = [13, 230802, 266192];

// `when` is days from now, then the start and end on the venue's clock.
export const SEED_EVENTS = [
  {
    host: 'pro',
    title: 'Gateway games for newcomers',
    when: [1, '18:30', '21:30'],
    location: CELLAR,
    playerLimit: 12,
    maxGuests: 1,
    players: ['mei', 'tomas', 'sam', 'noor', 'basic'],
    gameIds: [CATAN, AZUL, WINGSPAN],
    bringItems: ['Crisps and dips', 'A second copy of Azul', 'Name stickers'],
    notes:
      'Never played anything since Monopoly? This is your night. We teach every game from scratch.\nLook for the amber tablecloth.',
  },
  {
    host: 'jonah',
    title: 'Casual Commander pods',
    gameSystem: 'mtg',
    format: 'Commander',
    difficulty: 'intermediate',
    when: [2, '19:00', '23:00'],
    location: LANTERN,
    playerLimit: 16,
    players: ['free', 'ingrid', 'sam', 'pro', 'noor', 'tomas'],
    tableSize: 4,
    rulesText: 'Precons and upgraded precons. Proxies are welcome.',
  },
  {
    host: 'mei',
    title: 'Brass and a pot of soup',
    difficulty: 'advanced',
    when: [3, '13:00', '18:00'],
    location: home(
      "Mei's kitchen table",
      '2841 NE 22nd Ave, Portland',
      45.5433,
      -122.6432,
    ),
    playerLimit: 4,
    players: ['jonah', 'ingrid', 'tomas', 'noor', 'sam'],
    notes: 'There is a cat, and she will sit on the canal era.',
  },
  {
    host: 'basic',
    title: 'Pokémon family league',
    gameSystem: 'pokemon',
    format: 'Standard',
    structure: 'swiss',
    when: [4, '10:00', '13:00'],
    location: LIBRARY,
    playerLimit: 24,
    maxGuests: 2,
    players: ['tomas', 'noor'],
  },
  {
    host: 'jonah',
    title: 'Strike Force all-dayer',
    gameSystem: 'warhammer40k',
    format: 'Strike Force',
    structure: 'round_robin',
    rounds: 3,
    points: 2000,
    difficulty: 'advanced',
    when: [9, '10:00', '18:00'],
    location: FOUNDRY,
    playerLimit: 4,
    players: ['sam', 'ingrid'],
  },
  {
    host: 'tomas',
    title: 'Duel night',
    gameSystem: 'yugioh',
    format: 'Advanced',
    structure: 'single_elimination',
    difficulty: 'intermediate',
    when: [6, '18:00', '22:00'],
    location: LANTERN,
    playerLimit: 8,
    players: ['mei'],
  },
  {
    host: 'pro',
    title: 'Legacy campaign, month three',
    visibility: 'private',
    difficulty: 'intermediate',
    when: [5, '19:00', '22:30'],
    location: home(
      "Priya's place",
      '1530 SE Ash St, Portland',
      45.5213,
      -122.6497,
    ),
    playerLimit: 4,
    players: ['basic', 'free'],
    bringItems: ['Dessert', 'A folding chair'],
  },
  {
    host: 'sam',
    title: 'Pub night: social deduction',
    when: [2, '19:30', '23:00'],
    location: ROOK,
    playerLimit: 14,
    maxGuests: 1,
    players: ['noor'],
  },
  {
    host: 'noor',
    title: 'Booster draft',
    gameSystem: 'mtg',
    format: 'Draft',
    structure: 'swiss',
    difficulty: 'intermediate',
    when: [8, '18:30', '22:30'],
    location: ROOK,
    playerLimit: 8,
    players: ['sam'],
  },
  {
    host: 'ingrid',
    title: 'Spieleabend in Kreuzberg',
    when: [5, '19:00', '00:00'],
    location: WUERFEL,
    playerLimit: 20,
    players: ['tomas'],
  },
  {
    host: 'mei',
    title: 'Heavy euros after work',
    difficulty: 'advanced',
    when: [7, '18:00', '23:00'],
    location: LOFT,
    playerLimit: 8,
    players: ['jonah'],
  },
];
