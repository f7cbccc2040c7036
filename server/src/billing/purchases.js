import {tierSoldAs} from '@tablemoot/rules/billing';
import {sql} from '../platform/database.js';
import {conflict, Refusal} from '../platform/errors.js';
import {addJob} from '../platform/jobs.js';
import {badReceipt} from './refusals.js';
import {settleTier} from './tiers.js';

function checkPurchase({accountId, productId, expiresAt}, userId) {
  if (accountId?.toLowerCase() !== userId) {
    throw conflict(
      'other_account',
      'That purchase belongs to another Tablemoot account.',
    );
  }
  if (!tierSoldAs(productId))
    throw badReceipt('That purchase is not a Tablemoot plan.');
  // Written so that a missing date fails too.
  if (!(expiresAt > Date.now()))
    throw badReceipt('That subscription has expired.');
}

async function recordPurchase(db, userId, store, purchase) {
  checkPurchase(purchase, userId);
  const {storeId, productId, expiresAt} = purchase;
  return db.transaction(async tx => {
    const {id} = await tx.one(sql`
      INSERT INTO purchases (store, store_id, user_id, tier, expires_at)
      VALUES (${store}, ${storeId}, ${userId}, ${tierSoldAs(productId)}, ${expiresAt})
      ON CONFLICT (store, store_id) DO UPDATE
      SET tier = excluded.tier, expires_at = excluded.expires_at
      RETURNING id`);
    await addJob(
      tx,
      'lapsePurchase',
      {id},
      {runAt: expiresAt, key: `lapse:${id}`},
    );
    if (purchase.needsAcknowledging)
      await addJob(tx, 'acknowledgePurchase', {id}, {key: `acknowledge:${id}`});
    return settleTier(tx, userId);
  });
}

/** Verifies a receipt with its store, and returns the account with its new tier. */
export async function redeemReceipt(
  {db, log, receiptVerifiers},
  userId,
  {store, receipt},
) {
  if (!Object.hasOwn(receiptVerifiers, store)) {
    throw new Refusal(
      400,
      'unknown_store',
      'This server does not take purchases from that store.',
    );
  }
  const purchase = await receiptVerifiers[store]
    .verify(receipt)
    .catch(error => {
      if (error.cause)
        log.error({err: error.cause, store}, 'store unreachable');
      throw error;
    });
  return recordPurchase(db, userId, store, purchase);
}

const findPurchase = (db, id) =>
  db.one(sql`SELECT store, store_id, user_id FROM purchases WHERE id = ${id}`);

export async function lapsePurchase({id}, {db, receiptVerifiers}) {
  const purchase = await findPurchase(db, id);
  if (!purchase) return;
  const {store, storeId, userId} = purchase;
  try {
    const renewal = await receiptVerifiers[store]?.recheck?.(storeId);
    if (renewal) await recordPurchase(db, userId, store, renewal);
  } catch (error) {
    // A "no" is final. A store that did not answer is asked again on the retry.
    if (!(error.status < 500)) throw error;
  } finally {
    await db.transaction(tx => settleTier(tx, userId));
  }
}

export async function acknowledgePurchase({id}, {db, receiptVerifiers}) {
  const purchase = await findPurchase(db, id);
  if (purchase)
    await receiptVerifiers[purchase.store].acknowledge(purchase.storeId);
}
