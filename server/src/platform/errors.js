import {lowestTierAllowing, tierAllows, TIERS} from '@tablemoot/rules/tiers';

const FOREIGN_KEY_VIOLATION = '23503';

/** A "no" whose message is written for the person who asked. */
export class Refusal extends Error {
  constructor(status, code, message, details) {
    super(message);
    Object.assign(this, {status, code, details});
  }

  toJSON() {
    return {code: this.code, message: this.message, ...this.details};
  }
}

/** A reason not to start, which the operator reads without a stack trace. */
export class StartupError extends Error {}

export const invalid = fields =>
  new Refusal(400, 'invalid_input', Object.values(fields)[0], {fields});
export const unauthorized = () =>
  new Refusal(401, 'unauthorized', 'Sign in to continue.');
export const forbidden = (message, code = 'forbidden') =>
  new Refusal(403, code, message);
export const notFound = thing =>
  new Refusal(404, 'not_found', `That ${thing} could not be found.`);
export const conflict = (code, message, details) =>
  new Refusal(409, code, message, details);
export const tooMany = message => new Refusal(429, 'rate_limited', message);
export const unavailable = (code, message) => new Refusal(503, code, message);

/** Refuses with "<subject> needs the Pro plan." unless the tier has the perk. */
export function requirePerk(tier, {perk, amount, subject}) {
  if (tierAllows(tier, perk, amount)) return;
  const requiredTier = lowestTierAllowing(perk, amount);
  if (!requiredTier) {
    throw conflict(
      'limit_reached',
      `${subject} is past the limit of every plan.`,
    );
  }
  const message = `${subject} needs the ${TIERS[requiredTier].label} plan.`;
  throw new Refusal(403, 'upgrade_required', message, {perk, requiredTier});
}

/** Gives any failure the one shape that HTTP and sockets answer with. */
export function toRefusal(error, log) {
  if (error instanceof Refusal) return error;
  if (error.code === FOREIGN_KEY_VIOLATION)
    return conflict('deleted', 'Something that this needs was just deleted.');
  log.error({err: error}, 'unexpected failure');
  return new Refusal(
    500,
    'server_error',
    'Something went wrong on our side. Try again.',
  );
}
