import {object} from 'yup';
import {inviteSchema} from './events.js';
import {choice, id, optional, text} from './fields.js';

export const REPORT_REASONS = {
  spam: {label: 'Spam or a scam'},
  harassment: {label: 'Harassment'},
  offensive: {label: 'Offensive content'},
  safety: {label: 'A safety concern'},
  other: {label: 'Something else'},
};

export const complaintSchema = object({
  reason: choice('Reason', Object.keys(REPORT_REASONS)).required(
    'Choose a reason.',
  ),
  details: optional(text('Details', {max: 1000, multiline: true})),
});

export const reportSchema = complaintSchema.concat(inviteSchema).shape({
  type: choice('Type', ['player', 'event', 'message']),
  id: id('Id'),
});
