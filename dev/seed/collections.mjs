import {BOX_CODES, GAMES} from '../providers/bggCatalogue.mjs';

const everyNth = (step, first) => GAMES.filter((_, i) => i % step === first);

// The free login's shelf stays empty, to show how a new account starts.
const SHELVES = {
  basic: {games: everyNth(4, 1), isPublic: false},
  pro: {games: everyNth(2, 0), isPublic: true},
  jonah: {games: everyNth(3, 2), isPublic: true},
  mei: {games: everyNth(6, 1), isPublic: true},
  tomas: {games: everyNth(8, 3), isPublic: false},
};

// The other boxes stay unknown, so both outcomes of a scan can be tried.
const SCANNED = {Everdell: BOX_CODES.Everdell};

async function fillShelf(person, {games, isPublic}) {
  if ((await person.get('/api/collection')).items.length > 0) return;
  for (const {id, name} of games)
    await person.put(`/api/collection/${id}`, {barcode: SCANNED[name]});
  await person.patch('/api/me', {collectionPublic: isPublic});
}

export const seedCollections = ({people}) =>
  Promise.all(
    Object.entries(SHELVES).map(([mailbox, shelf]) =>
      fillShelf(people[mailbox], shelf),
    ),
  );
