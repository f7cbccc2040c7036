// A BillingService, which an entry point may hand in as `services.billing`, has:
//
// - `getPlans()`: `[{tier, price}]`, priced in the store's words ("$2.99 a month")
// - `purchase(tier, {accountId})`: `{store, receipt}`, or null if the buyer backs out.
//   The store must sign `accountId` into the receipt, or the server refuses it.
// - `restore()`: `[{store, receipt}]` for what the store account holds now
import {api} from './api';

const redeem = receipt => api.post('/purchases', receipt);

export const pricesQuery = billing => ({
  queryKey: ['prices'],
  queryFn: () => billing.getPlans(),
  meta: {transient: true},
});

/** The account on its new tier, or null if the buyer backed out. */
export async function buyTier(billing, tier, accountId) {
  const receipt = await billing.purchase(tier, {accountId});
  return receipt && redeem(receipt);
}

/** The account, or null if the store holds nothing. Fails only if every receipt does. */
export async function restorePurchases(billing) {
  let account = null;
  let failure;
  for (const receipt of await billing.restore()) {
    try {
      account = await redeem(receipt);
    } catch (error) {
      failure = error;
    }
  }
  if (failure && !account) throw failure;
  return account;
}
