import {countOf} from '@tablemoot/rules/text';
import {Refusal, unavailable} from '../platform/errors.js';

// Each is a 503 whatever the provider answered: its 401 would sign our user out.

const describeWait = seconds =>
  seconds <= 90
    ? countOf(seconds, 'second')
    : countOf(Math.ceil(seconds / 60), 'minute');

export function busy({name}, waitMs) {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  return new Refusal(
    503,
    'provider_busy',
    `${name} is busy. Try again in ${describeWait(retryAfterSeconds)}.`,
    {retryAfterSeconds},
  );
}

export const tooSlow = ({name}) =>
  unavailable(
    'provider_timeout',
    `${name} took too long to answer. Try again.`,
  );

export const notAnswering = ({name}) =>
  unavailable(
    'provider_unavailable',
    `${name} is not answering right now. Try again.`,
  );

export const accessRefused = ({name}) =>
  unavailable(
    'provider_refused',
    `${name} refused this server's access, which whoever runs it needs to renew. Try again later.`,
  );
