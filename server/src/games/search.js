import {foldText} from '@tablemoot/rules/text';
import {sql} from '../platform/database.js';
import {IDS_PER_CALL} from './bgg.js';
import {ensureGames} from './catalogue.js';
import {gameColumns} from './present.js';

const comparable = name => foldText(name).replace(/^(the|an?) /, '');

// Lower is closer. Another language's exact title counts as much as the start
// of a main title, or an obscure translation would beat a famous game.
function distanceOf({name, isPrimaryName}, wanted) {
  const title = comparable(name);
  const penalty = isPrimaryName ? 0 : 1;
  if (title === wanted) return penalty;
  if (title.startsWith(wanted)) return 1 + penalty;
  return (title.includes(` ${wanted}`) ? 2 : 3) + penalty;
}

// BoardGameGeek lists hits by name, so the best can be anywhere among hundreds.
function closestHits(hits, typed) {
  const wanted = comparable(typed);
  const ranked = hits
    .map(hit => ({...hit, distance: distanceOf(hit, wanted)}))
    .sort((a, b) => a.distance - b.distance || a.name.length - b.name.length);
  const closest = new Map();
  for (const {id, distance} of ranked)
    if (!closest.has(id)) closest.set(id, {id, distance});
  return [...closest.values()].slice(0, IDS_PER_CALL);
}

const readHits = (db, hits) =>
  db.many(sql`
    SELECT ${gameColumns('g')}
    FROM json_to_recordset(${JSON.stringify(hits)}) AS hit (id int, distance int)
    JOIN games g USING (id)
    ORDER BY hit.distance, g.rating_count DESC NULLS LAST, g.sort_name, g.id`);

/** The closest titles first, and among equals the one that more people rated. */
export async function searchGames(sources, typed) {
  const {db, bgg} = sources;
  const query = typed.toLowerCase();
  const deadline = bgg.startDeadline();
  const hits = await bgg.cached(`search ${query}`, async () =>
    closestHits(await bgg.search(query, deadline), query),
  );
  try {
    await ensureGames(
      sources,
      hits.map(hit => hit.id),
      deadline,
    );
  } catch (error) {
    // Old details will do, but a list with gaps could lack the game wanted.
    const known = await readHits(db, hits);
    if (error.status === 503 && known.length === hits.length) return known;
    throw error;
  }
  return readHits(db, hits);
}
