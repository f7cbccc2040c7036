import {receiptSchema} from '@tablemoot/rules/billing';
import {createRateLimit, HOUR} from '../platform/rateLimit.js';
import {parse} from '../platform/validation.js';
import {
  acknowledgePurchase,
  lapsePurchase,
  redeemReceipt,
} from './purchases.js';

const RECEIPTS_AN_HOUR = 60;

export default {
  routes(app, context) {
    const limitReceipts = createRateLimit(context.db, {
      name: 'receipts',
      uses: RECEIPTS_AN_HOUR,
      seconds: HOUR,
      message: `You can send ${RECEIPTS_AN_HOUR} receipts an hour. Try again later.`,
    });

    // The store's own id makes a repeat harmless, which is how restoring works.
    app.post('/api/purchases', async ({body, user}) => {
      const receipt = parse(receiptSchema, body);
      await limitReceipts(user.id);
      return redeemReceipt(context, user.id, receipt);
    });
  },
  jobs: {lapsePurchase, acknowledgePurchase},
};
