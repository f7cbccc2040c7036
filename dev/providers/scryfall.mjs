import {foldText} from '@tablemoot/rules/text';
import Fastify from 'fastify';
import {CARDS} from './scryfallCards.mjs';

const PAGE_SIZE = 175;
const MOST_IDENTIFIERS = 75;
const CODES = {400: 'bad_request', 404: 'not_found', 422: 'validation_error'};
const SEARCHED_FIELDS = new Map([
  ['', 'name'],
  ['t', 'type_line'],
  ['type', 'type_line'],
]);

const refuse = (reply, status, details) =>
  reply
    .status(status)
    .send({object: 'error', code: CODES[status], status, details});

// Of Scryfall's syntax this knows words of a name and `t:`, and ignores the rest.
const termsOf = query =>
  query
    .split(/\s+/)
    .map(term => {
      const [word, keyword = ''] = term.split(':').reverse();
      return {field: SEARCHED_FIELDS.get(keyword), word: foldText(word)};
    })
    .filter(({field, word}) => field && word);

function search(cards, {q = '', page = 1}, reply) {
  const terms = termsOf(q);
  if (terms.length === 0)
    return refuse(reply, 400, 'All of your terms were ignored.');
  const hits = cards
    .filter(card =>
      terms.every(({field, word}) => foldText(card[field]).includes(word)),
    )
    .sort((a, b) => a.name.localeCompare(b.name));
  if (hits.length === 0)
    return refuse(reply, 404, 'Your query didn’t match any cards.');
  const data = hits.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
  if (data.length === 0)
    return refuse(
      reply,
      422,
      'You have paginated beyond the end of these results.',
    );
  return {
    object: 'list',
    total_cards: hits.length,
    has_more: page * PAGE_SIZE < hits.length,
    data,
  };
}

function collect(cards, {identifiers}, reply) {
  if (identifiers.length > MOST_IDENTIFIERS)
    return refuse(reply, 422, 'Too many identifiers.');
  const find = ({id}) => cards.find(card => card.id === id);
  return {
    object: 'list',
    not_found: identifiers.filter(identifier => !find(identifier)),
    data: identifiers.map(find).filter(Boolean),
  };
}

/** Speaks the two Scryfall calls that the server makes, on loopback. */
export async function startScryfallStandIn({cards = CARDS} = {}) {
  const app = Fastify({forceCloseConnections: true});
  app.get('/cards/search', async ({query}, reply) =>
    search(cards, query, reply),
  );
  app.post('/cards/collection', async ({body}, reply) =>
    collect(cards, body, reply),
  );
  const url = await app.listen({host: '127.0.0.1', port: 0});
  return {url, close: () => app.close()};
}
