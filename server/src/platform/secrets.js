import {hash, randomBytes} from 'node:crypto';
import {customAlphabet} from 'nanoid';

export const digest = value => hash('sha256', value, 'base64url');

export const newSessionToken = () => randomBytes(32).toString('base64url');

/** Ten characters with no look-alikes, so a code survives being read aloud. */
export const newInviteCode = customAlphabet(
  '23456789ABCDEFGHJKLMNPQRSTUVWXYZ',
  10,
);

export const tidyInviteCode = typed =>
  typed.replace(/[\s-]/g, '').toUpperCase();
