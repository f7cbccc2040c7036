import {readFileSync} from 'node:fs';
import {StartupError} from '../platform/errors.js';
import {createAppleVerifier} from './apple.js';
import {createGoogleVerifier} from './google.js';

function fromFile(setting, path, create) {
  try {
    return create(readFileSync(path));
  } catch (error) {
    // The code only: a parser's message can quote the key.
    throw new StartupError(
      `Cannot use ${path}, which ${setting} names (${error.code ?? error.name}).`,
    );
  }
}

/**
 * A verifier for each store that has settings, by the store's name.
 *
 * - `verify(receipt)` refuses, or gives
 *   `{storeId, accountId, productId, expiresAt, needsAcknowledging?}`
 * - `recheck(storeId)`, if present, gives the same after a renewal
 * - `acknowledge(storeId)` is called when a purchase needs it
 */
export function createReceiptVerifiers({appId, apple, google}) {
  const verifiers = {};
  if (apple.rootCertificateFile) {
    verifiers.apple = fromFile(
      'APPLE_ROOT_CERTIFICATE_FILE',
      apple.rootCertificateFile,
      rootCertificate =>
        createAppleVerifier({
          appId,
          environment: apple.environment,
          rootCertificate,
        }),
    );
  }
  if (google.serviceAccountFile) {
    verifiers.google = fromFile(
      'GOOGLE_SERVICE_ACCOUNT_FILE',
      google.serviceAccountFile,
      json => createGoogleVerifier({appId, serviceAccount: JSON.parse(json)}),
    );
  }
  return verifiers;
}
