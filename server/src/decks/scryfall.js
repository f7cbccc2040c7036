import {ownCopyLimit} from '@tablemoot/rules/deckCheck';
import {invalid} from '../platform/errors.js';
import {createScryfallClient} from '../providers/index.js';

export const IDS_PER_CALL = 75;

const NO_CARDS = {cards: [], hasMore: false};

function toCard(sent) {
  // A double-faced card keeps its text and images on its faces, and a
  // reversible one is the same card twice, so equal faces count as one.
  const faces = sent.card_faces ?? [sent];
  const joined = (field, separator = ' // ') =>
    [...new Set(faces.map(face => face[field]).filter(Boolean))].join(
      separator,
    );
  const card = {
    // Names are unique, so one will do for a card that arrives without an id.
    id: sent.id ?? joined('name'),
    name: joined('name'),
    manaCost: joined('mana_cost'),
    typeLine: joined('type_line'),
    oracleText: joined('oracle_text', '\n\n'),
    imageUrl: (sent.image_uris ?? faces[0].image_uris)?.normal ?? null,
    legalities: sent.legalities ?? {},
  };
  if (!card.name) throw new Error('A card has no name.');
  return {...card, copyLimit: ownCopyLimit(card)};
}

function readList({status, text}) {
  const reply = JSON.parse(text);
  if (status === 400)
    throw invalid({
      q: `Scryfall could not use that search. ${reply.details ?? ''}`.trim(),
    });
  // No match is a 404, and a page past the end a 422.
  if (reply.object === 'error') return NO_CARDS;
  return {cards: reply.data.map(toCard), hasMore: Boolean(reply.has_more)};
}

export function createScryfall(context) {
  const {call, cached} = createScryfallClient(context);
  return {
    cached,
    search: (q, page) =>
      call({
        path: '/cards/search',
        query: {q, page},
        alsoAccept: [400, 404, 422],
        read: readList,
      }),
    fetchByIds: ids =>
      call({
        path: '/cards/collection',
        body: {identifiers: ids.map(id => ({id}))},
        read: readList,
      }),
  };
}
