import {Refusal} from '../platform/errors.js';

export const badReceipt = message =>
  new Refusal(400, 'invalid_receipt', message);
