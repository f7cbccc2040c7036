import {object} from 'yup';
import {choice, id, optional, text} from './fields.js';

const LONGEST_MESSAGE = 2000;
export const MESSAGES_A_MINUTE = 120;

export const roomLookupSchema = object({
  kind: choice('Kind', ['group', 'event', 'planning']),
  refId: id('Ref id'),
});

export const roomSchema = object({roomId: id('Room')});

export const messageBody = text('Message', {
  max: LONGEST_MESSAGE,
  multiline: true,
});

export const messageSchema = roomSchema.shape({
  body: messageBody,
  clientId: optional(text('Client id', {max: 64})),
});
