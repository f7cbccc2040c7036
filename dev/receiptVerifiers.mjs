import {badReceipt} from '../server/src/billing/refusals.js';

/** Believes the unsigned receipts that instantBilling.js writes. */
export const devReceiptVerifiers = {
  dev: {
    async verify(receipt) {
      const [accountId, productId, expiry] = receipt.split(' ');
      if (!expiry) throw badReceipt('That is not a development receipt.');
      return {
        storeId: `${accountId} ${productId}`,
        accountId,
        productId,
        expiresAt: new Date(expiry),
      };
    },
  },
};
