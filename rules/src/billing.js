import {object} from 'yup';
import {text} from './fields.js';

/** The subscription that sells each tier, under the same id in both stores. */
export const PRODUCT_IDS = {
  basic: 'app.tablemoot.basic',
  pro: 'app.tablemoot.pro',
};

export const tierSoldAs = productId =>
  Object.keys(PRODUCT_IDS).find(tier => PRODUCT_IDS[tier] === productId);

export const receiptSchema = object({
  store: text('Store', {max: 20}),
  receipt: text('Receipt', {max: 20_000}),
});
