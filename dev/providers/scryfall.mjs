import {foldText} from '@tablemoot/rules/text';
import {CARDS} from './scryfallCards.mjs';

const PAGE_SIZE = 175;
const MOST_IDENTIFIERS = 75;
const CODES = {400: 'bad_request', 404: 'not_found', 422: 'validation_error'};
const SEARCHED_FIELDS = new Map([
  ['', 'name'],
  ['t', 'type_line'],
  ['type', 'type_line'],
]);

const json = (status, value) => ({
  status,
  headers: {'content-type': 'application/json; charset=utf-8'},
  body: JSON.stringify(value),
});
const refuse = (status, details) =>
  json(status, {object: 'error', code: CODES[status], status, details});

// Of Scryfall's syntax this knows words of a name and `t:`, and ignores the rest.
const termsOf = query =>
  query
    .split(/\s+/)
    .map(term => {
      const [word, keyword = ''] = term.split(':').reverse();
      return {field: SEARCHED_FIELDS.get(keyword), word: foldText(word)};
    })
    .filter(({field, word}) => field && word);

function search(cards, parameters) {
  const terms = termsOf(parameters.get('q') ?? '');
  if (terms.length === 0) return refuse(400, 'All of your terms were ignored.');
  const hits = cards
    .filter(card =>
      terms.every(({field, word}) => foldText(card[field]).includes(word)),
    )
    .sort((a, b) => a.name.localeCompare(b.name));
  if (hits.length === 0)
    return refuse(404, 'Your query didn’t match any cards.');
  const end = (parameters.get('page') ?? 1) * PAGE_SIZE;
  const data = hits.slice(end - PAGE_SIZE, end);
  if (data.length === 0)
    return refuse(422, 'You have paginated beyond the end of these results.');
  return json(200, {
    object: 'list',
    total_cards: hits.length,
    has_more: end < hits.length,
    data,
  });
}

function collect(cards, {identifiers}) {
  if (identifiers.length > MOST_IDENTIFIERS)
    return refuse(422, 'Too many identifiers.');
  const find = ({id}) => cards.find(card => card.id === id);
  return json(200, {
    object: 'list',
    not_found: identifiers.filter(identifier => !find(identifier)),
    data: identifiers.map(find).filter(Boolean),
  });
}

/** Answers the two Scryfall calls that the server makes. */
export const createScryfallStandIn =
  (cards = CARDS) =>
  ({method, url, body}) => {
    const route = `${method} ${url.pathname}`;
    if (route === 'GET /cards/search') return search(cards, url.searchParams);
    if (route === 'POST /cards/collection')
      return collect(cards, JSON.parse(body));
    return refuse(404, 'No such object.');
  };
