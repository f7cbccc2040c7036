import AsyncStorage from '@react-native-async-storage/async-storage';
import {PRODUCT_IDS} from '@tablemoot/rules/billing';

const RECEIPT_KEY = 'dev:receipt';
const MONTH_MS = 30 * 24 * 3_600_000;

/** A BillingService that charges nothing. Only the development server takes its receipts. */
export const instantBilling = {
  getPlans: async () => [
    {tier: 'basic', price: '$2.99 a month'},
    {tier: 'pro', price: '$5.99 a month'},
  ],

  async purchase(tier, {accountId}) {
    const expiry = new Date(Date.now() + MONTH_MS).toISOString();
    const receipt = `${accountId} ${PRODUCT_IDS[tier]} ${expiry}`;
    await AsyncStorage.setItem(RECEIPT_KEY, receipt);
    return {store: 'dev', receipt};
  },

  async restore() {
    const receipt = await AsyncStorage.getItem(RECEIPT_KEY);
    return receipt ? [{store: 'dev', receipt}] : [];
  },
};
