import {createPrivateKey} from 'node:crypto';
import {SignJWT} from 'jose';
import {unavailable} from '../platform/errors.js';
import {badReceipt} from './refusals.js';

const API_URL = 'https://androidpublisher.googleapis.com';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
// Two calls must fit in the 15 seconds that the app waits.
const TIMEOUT_MS = 6000;
const TOKEN_MARGIN_SECONDS = 60;
// It goes into a path, so it may be nothing that would change one.
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,1999}$/;
const UNKNOWN_PURCHASE = [400, 404, 410];
// A cancelled subscription stays paid for until it expires.
const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const unknownPurchase = () =>
  badReceipt('Google Play does not know that purchase.');

const storeDown = cause =>
  Object.assign(
    unavailable(
      'store_unavailable',
      'Google Play is not answering. Try again soon.',
    ),
    {cause},
  );

const call = (url, options) =>
  fetch(url, {...options, signal: AbortSignal.timeout(TIMEOUT_MS)}).catch(
    error => {
      throw storeDown(error);
    },
  );

function requireOk(response) {
  if (!response.ok)
    throw storeDown(new Error(`Google answered ${response.status}`));
  return response;
}

function createTokenSource(serviceAccount) {
  const key = createPrivateKey(serviceAccount.private_key);
  let token;
  let renewAt = 0;
  return async () => {
    if (Date.now() < renewAt) return token;
    const assertion = await new SignJWT({scope: SCOPE})
      .setProtectedHeader({alg: 'RS256', typ: 'JWT'})
      .setIssuer(serviceAccount.client_email)
      .setAudience(serviceAccount.token_uri)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(key);
    const response = await call(serviceAccount.token_uri, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    const grant = await requireOk(response).json();
    token = grant.access_token;
    renewAt = Date.now() + (grant.expires_in - TOKEN_MARGIN_SECONDS) * 1000;
    return token;
  };
}

/** Asks the Play Developer API about purchase tokens. */
export function createGoogleVerifier({
  appId,
  serviceAccount,
  apiUrl = API_URL,
}) {
  const accessToken = createTokenSource(serviceAccount);
  const callPlay = async (path, options) =>
    call(
      `${apiUrl}/androidpublisher/v3/applications/${appId}/purchases/${path}`,
      {
        ...options,
        headers: {
          authorization: `Bearer ${await accessToken()}`,
          'content-type': 'application/json',
        },
      },
    );

  async function verify(token) {
    if (!PURCHASE_TOKEN.test(token)) throw unknownPurchase();
    const response = await callPlay(`subscriptionsv2/tokens/${token}`);
    if (UNKNOWN_PURCHASE.includes(response.status)) throw unknownPurchase();
    const subscription = await requireOk(response).json();
    if (!PAID_STATES.includes(subscription.subscriptionState))
      throw badReceipt('That subscription is not active.');
    // A deferred change of plan leaves an item that has ended or not yet begun.
    const item = subscription.lineItems.find(
      ({expiryTime}) => Date.parse(expiryTime) > Date.now(),
    );
    if (!item) throw badReceipt('That subscription has expired.');
    return {
      storeId: token,
      accountId:
        subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      productId: item.productId,
      expiresAt: new Date(item.expiryTime),
      needsAcknowledging:
        subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    };
  }

  // Google refunds a purchase that is not acknowledged within three days.
  async function acknowledge(token) {
    const {productId, needsAcknowledging} = await verify(token);
    if (!needsAcknowledging) return;
    const path = `subscriptions/${productId}/tokens/${token}:acknowledge`;
    requireOk(await callPlay(path, {method: 'POST', body: '{}'}));
  }

  return {verify, recheck: verify, acknowledge};
}
