export const devReceiptVerifiers = {};
