// Well-known games under their BoardGameGeek ids. The figures are approximate.
// id, name, year, fewest and most players, minutes, rating, ratings, other title
const ROWS = [
  [421, '1830: Railways & Robber Barons', 1986, 2, 7, 360, 7.9, 5600],
  [68448, '7 Wonders', 2010, 2, 7, 30, 7.7, 108000],
  [173346, '7 Wonders Duel', 2015, 2, 2, 30, 8.1, 102000],
  [31260, 'Agricola', 2007, 1, 5, 150, 7.9, 74000],
  [342942, 'Ark Nova', 2021, 1, 4, 150, 8.5, 54000, 'Arche Nova'],
  [230802, 'Azul', 2017, 2, 4, 45, 7.7, 101000],
  [287954, 'Azul: Summer Pavilion', 2019, 2, 4, 45, 7.6, 19000],
  [224517, 'Brass: Birmingham', 2018, 2, 4, 120, 8.6, 53000],
  [822, 'Carcassonne', 2000, 2, 5, 45, 7.4, 133000],
  [295947, 'Cascadia', 2021, 1, 4, 45, 7.9, 49000],
  [84876, 'The Castles of Burgundy', 2011, 2, 4, 90, 8.1, 64000],
  [13, 'Catan', 1995, 3, 4, 120, 7.1, 134000, 'Die Siedler von Catan'],
  [178900, 'Codenames', 2015, 2, 8, 15, 7.5, 99000],
  [112, 'Condottiere', 1995, 2, 6, 45, 6.9, 10000],
  [131357, 'Coup', 2012, 2, 6, 15, 6.9, 50000],
  [284083, 'The Crew: The Quest for Planet Nine', 2019, 2, 5, 20, 7.8, 44000],
  [39856, 'Dixit', 2008, 3, 8, 30, 7.2, 64000],
  [36218, 'Dominion', 2008, 2, 4, 30, 7.6, 93000],
  [316554, 'Dune: Imperium', 2020, 1, 4, 120, 8.4, 53000],
  [199792, 'Everdell', 2018, 1, 4, 80, 8.0, 61000],
  [174430, 'Gloomhaven', 2017, 1, 4, 120, 8.6, 65000],
  [188, 'Go', -2200, 2, 2, 180, 7.7, 17000],
  [98778, 'Hanabi', 2010, 2, 5, 25, 7.0, 50000],
  [366013, 'Heat: Pedal to the Metal', 2022, 1, 6, 60, 8.0, 34000],
  [254640, 'Just One', 2018, 3, 7, 20, 7.6, 32000],
  [204583, 'Kingdomino', 2016, 2, 4, 25, 7.3, 51000],
  [129622, 'Love Letter', 2012, 2, 4, 20, 7.2, 67000],
  [164928, 'Orléans', 2014, 2, 4, 90, 8.0, 31000],
  [30549, 'Pandemic', 2008, 2, 4, 45, 7.5, 130000],
  [161936, 'Pandemic Legacy: Season 1', 2015, 2, 4, 60, 8.5, 56000],
  [163412, 'Patchwork', 2014, 2, 2, 30, 7.6, 70000],
  [98229, 'Pictomania', 2011, 3, 6, 25, 7.2, 3700],
  [244521, 'The Quacks of Quedlinburg', 2018, 2, 4, 45, 7.8, 54000],
  [237182, 'Root', 2018, 2, 4, 90, 8.1, 59000],
  [169786, 'Scythe', 2016, 1, 5, 115, 8.1, 88000],
  [162886, 'Spirit Island', 2017, 1, 4, 120, 8.3, 57000],
  [148228, 'Splendor', 2014, 2, 4, 30, 7.4, 83000],
  [133473, 'Sushi Go!', 2013, 2, 5, 15, 7.0, 48000],
  [167791, 'Terraforming Mars', 2016, 1, 5, 120, 8.3, 107000],
  [9209, 'Ticket to Ride', 2004, 2, 5, 60, 7.4, 93000, 'Zug um Zug'],
  [14996, 'Ticket to Ride: Europe', 2005, 2, 5, 60, 7.5, 76000],
  [233078, 'Twilight Imperium: Fourth Edition', 2017, 3, 6, 480, 8.6, 26000],
  [266192, 'Wingspan', 2019, 1, 5, 70, 8.0, 104000, 'Flügelschlag'],
  [366161, 'Wingspan Asia', 2022, 1, 2, 70, 8.2, 12000],
];

const FIELDS = [
  'id',
  'name',
  'year',
  'minPlayers',
  'maxPlayers',
  'playTime',
  'rating',
  'ratingCount',
  'otherName',
];

export const GAMES = ROWS.map(row =>
  Object.fromEntries(FIELDS.map((field, i) => [field, row[i]])),
);

/** Invented games, for trying a very large collection. */
export const inventGames = count =>
  Array.from({length: count}, (_, i) => ({
    ...GAMES[i % GAMES.length],
    id: 9_000_001 + i,
    name: `Prototype ${String(i + 1).padStart(4, '0')}`,
    otherName: undefined,
  }));

/** What each username owns. */
export const COLLECTIONS = new Map([
  ['meeplefan', GAMES.filter((_, i) => i % 4 === 0)],
  ['emptyshelf', []],
  ['gamelibrary', inventGames(3000)],
]);

/** This user's collection never leaves the queue. */
export const ALWAYS_QUEUED = 'stillqueued';

/** The barcodes on three real boxes. */
export const BOX_CODES = {
  Everdell: '610585962435',
  Pictomania: '3760175510588',
  Condottiere: '9781589943377',
};
