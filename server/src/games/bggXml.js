import {MAX_GAME_ID} from '@tablemoot/rules/games';
import {XMLParser} from 'fast-xml-parser';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  alwaysCreateTextNode: true,
  textNodeName: 'text',
  // "1830" is a name.
  parseTagValue: false,
  // Without this, numeric references such as &#039; stay as they are.
  htmlEntities: true,
  isArray: tag => tag === 'item' || tag === 'name',
  stopNodes: ['*.description', '*.poll', '*.ranks', '*.version', '*.comment'],
});

// Validating keeps a reply that was cut short from passing as a shorter list.
const parseXml = xml => parser.parse(xml, true);

function itemsOf(document) {
  if (!document.items) throw new Error('The reply is not a list of items.');
  return document.items.item ?? [];
}

// BoardGameGeek writes 0 for "unknown".
function wholeNumber(value) {
  const number = Math.round(value);
  return number && Math.abs(number) <= MAX_GAME_ID ? number : null;
}

// Phones refuse plain http, and old records have no scheme at all.
function secureUrl(address = '') {
  const rest = address.match(/^(?:https?:)?\/\/(\S+)$/)?.[1];
  return rest ? `https://${rest}` : null;
}

const ratingsOf = ratings => ({
  rating: Math.round(ratings?.average?.value * 100) / 100 || null,
  ratingCount: wholeNumber(ratings?.usersrated?.value),
});

const isUsable = ({id, name}) => id > 0 && Boolean(name);

/** Search hits, each `{id, name, isPrimaryName}`. */
export const readSearch = xml =>
  itemsOf(parseXml(xml))
    .filter(item => item.type === 'boardgame')
    .map(item => ({
      id: wholeNumber(item.id),
      name: item.name?.[0].value,
      isPrimaryName: item.name?.[0].type === 'primary',
    }))
    .filter(isUsable);

export const readThings = xml =>
  itemsOf(parseXml(xml))
    .filter(item => ['boardgame', 'boardgameexpansion'].includes(item.type))
    .map(item => ({
      id: wholeNumber(item.id),
      name: item.name?.find(name => name.type === 'primary')?.value,
      year: wholeNumber(item.yearpublished?.value),
      minPlayers: wholeNumber(item.minplayers?.value),
      maxPlayers: wholeNumber(item.maxplayers?.value),
      playTime: wholeNumber(item.playingtime?.value),
      thumbUrl: secureUrl(item.thumbnail?.text),
      ...ratingsOf(item.statistics?.ratings),
    }))
    .filter(isUsable);

const collectedGame = item => ({
  id: wholeNumber(item.objectid),
  // `name` is that of the owner's edition.
  name: item.originalname?.text || item.name?.[0].text,
  year: wholeNumber(item.yearpublished?.text),
  minPlayers: wholeNumber(item.stats?.minplayers),
  maxPlayers: wholeNumber(item.stats?.maxplayers),
  playTime: wholeNumber(item.stats?.playingtime),
  thumbUrl: secureUrl(item.thumbnail?.text),
  ...ratingsOf(item.stats?.rating),
});

/**
 * `{state}`: `queued`, `unknown_user`, or `ready` with `games`, one for each
 * owned copy.
 */
export function readCollection(xml) {
  const document = parseXml(xml);
  if (document.message) return {state: 'queued'};
  if (/username/i.test(document.errors?.error?.message?.text))
    return {state: 'unknown_user'};
  return {
    state: 'ready',
    games: itemsOf(document)
      .filter(item => item.status?.own !== '0')
      .map(collectedGame)
      .filter(isUsable),
  };
}
