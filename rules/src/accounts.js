import {array, object} from 'yup';
import {importSchema} from './collection.js';
import {
  choice,
  flag,
  latitude,
  longitude,
  optional,
  patterned,
  text,
} from './fields.js';
import {NOTICE_KINDS} from './notices.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

// One mailbox only: nothing that a mail header would read as a list or a name.
const EMAIL =
  /^[\w.!#$%&'*+/=?^`{|}~\u00c0-\ud7ff-]+@[a-z\d\u00c0-\ud7ff-]+(\.[a-z\d\u00c0-\ud7ff-]+)+$/;

const email = patterned('Email', {
  tidy: value => value.normalize('NFKC').trim().toLowerCase(),
  matches: value => value.length <= 254 && EMAIL.test(value),
  message: 'Enter an email address like name@example.com.',
});

const code = patterned('Code', {
  tidy: value => value.normalize('NFKC').replace(/[\s-]/g, ''),
  matches: value => value.length === CODE_LENGTH && /^\d+$/.test(value),
  message: `The code has ${CODE_LENGTH} digits.`,
});

export const codeRequestSchema = object({email});
export const signInSchema = object({email, code});

export const profileSchema = object({
  displayName: text('Display name', {min: 2, max: 30}),
  homeCity: optional(text('Home city', {max: 200})),
  homeLat: optional(latitude()),
  homeLon: optional(longitude()),
});

export const accountChangesSchema = profileSchema
  .shape({
    collectionPublic: flag('Public collection'),
    bggUsername: optional(importSchema.fields.username),
    pushToken: optional(text('Push token', {max: 1000})),
    mutedNotices: array(choice('Notice kind', Object.keys(NOTICE_KINDS)))
      .typeError('Muted notices must be a list.')
      .max(Object.keys(NOTICE_KINDS).length),
  })
  .partial();
