// The bring list of a locked event.
import {MOST_BRING_ITEMS} from '@tablemoot/rules/events';
import {sql} from '../platform/database.js';
import {
  conflict,
  forbidden,
  notFound,
  requirePerk,
} from '../platform/errors.js';

async function findItem(tx, event, itemId) {
  const item = await tx.one(sql`
    SELECT claimed_by FROM bring_items WHERE id = ${itemId} AND event_id = ${event.id}`);
  if (!item) throw notFound('item');
  return item;
}

const setClaim = (tx, itemId, userId) =>
  tx.run(
    sql`UPDATE bring_items SET claimed_by = ${userId} WHERE id = ${itemId}`,
  );

export async function addItem(tx, event, {name}) {
  const {tier, items} = await tx.one(sql`
    SELECT tier, (SELECT count(*) FROM bring_items WHERE event_id = ${event.id}) AS items
    FROM users WHERE id = ${event.hostId}`);
  requirePerk(tier, {perk: 'bringList', subject: 'A bring list'});
  if (items >= MOST_BRING_ITEMS)
    throw conflict(
      'limit_reached',
      `A bring list can have at most ${MOST_BRING_ITEMS} items.`,
    );
  await tx.run(
    sql`INSERT INTO bring_items (event_id, name) VALUES (${event.id}, ${name})`,
  );
}

export async function removeItem(tx, event, itemId) {
  await findItem(tx, event, itemId);
  await tx.run(sql`DELETE FROM bring_items WHERE id = ${itemId}`);
}

export async function claimItem(tx, event, itemId, userId) {
  const {claimedBy} = await findItem(tx, event, itemId);
  if (!event.isHost && event.myStatus !== 'going')
    throw forbidden('Only players who are going can bring something.');
  if (claimedBy && claimedBy !== userId)
    throw conflict('already_claimed', 'Someone else is already bringing that.');
  await setClaim(tx, itemId, userId);
}

export async function releaseItem(tx, event, itemId, userId) {
  const {claimedBy} = await findItem(tx, event, itemId);
  if (claimedBy && claimedBy !== userId && !event.isHost)
    throw forbidden("Only the host can release someone else's item.");
  await setClaim(tx, itemId, null);
}
