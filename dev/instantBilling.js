export const instantBilling = {};
