import {X509Certificate} from 'node:crypto';
import {compactVerify} from 'jose';
import {badReceipt} from './refusals.js';

// Apple's root also vouches for developers' own keys. Only these extensions,
// 1.2.840.113635.100.6.11.1 and .6.2.1 in DER, mark the App Store's chain.
const RECEIPT_SIGNER = '2a864886f76364060b01';
const STORE_INTERMEDIATE = '2a864886f76364060201';
const EXTENSIONS_TAG = 0xa3;

function derElements(bytes) {
  const elements = [];
  for (let at = 0; at < bytes.length;) {
    const lengthBytes = bytes[at + 1] & 0x80 ? bytes[at + 1] & 0x7f : 0;
    const length = lengthBytes
      ? bytes.readUIntBE(at + 2, lengthBytes)
      : bytes[at + 1];
    const start = at + 2 + lengthBytes;
    elements.push({
      tag: bytes[at],
      body: bytes.subarray(start, start + length),
    });
    at = start + length;
  }
  return elements;
}

// Node does not list a certificate's extensions.
function hasExtension(certificate, id) {
  const first = bytes => derElements(bytes)[0].body;
  const fields = derElements(first(first(certificate.raw)));
  const extensions = fields.find(field => field.tag === EXTENSIONS_TAG);
  return derElements(first(extensions.body)).some(
    extension => first(extension.body).toString('hex') === id,
  );
}

const isIssuedBy = (certificate, issuer) =>
  issuer.ca &&
  certificate.checkIssued(issuer) &&
  certificate.verify(issuer.publicKey);

const wasValidAt = time => certificate =>
  Date.parse(certificate.validFrom) <= time &&
  time <= Date.parse(certificate.validTo);

async function readSigned(receipt, root) {
  let chain;
  // The receipt's own third certificate is ignored: the root is ours to supply.
  function trustedKey({x5c}) {
    const [leaf, intermediate] = x5c
      .slice(0, 2)
      .map(der => new X509Certificate(Buffer.from(String(der), 'base64')));
    const isTrusted =
      x5c.length === 3 &&
      isIssuedBy(intermediate, root) &&
      isIssuedBy(leaf, intermediate) &&
      hasExtension(intermediate, STORE_INTERMEDIATE) &&
      hasExtension(leaf, RECEIPT_SIGNER);
    if (!isTrusted) throw new Error('untrusted chain');
    chain = [leaf, intermediate, root];
    return leaf.publicKey;
  }
  const {payload} = await compactVerify(receipt, trustedKey, {
    algorithms: ['ES256'],
  });
  const transaction = JSON.parse(Buffer.from(payload));
  if (!chain.every(wasValidAt(transaction.signedDate)))
    throw new Error('signed outside the life of its certificates');
  return transaction;
}

/** Verifies StoreKit's signed transactions, which needs no call to Apple. */
export function createAppleVerifier({appId, environment, rootCertificate}) {
  const root = new X509Certificate(rootCertificate);
  return {
    async verify(receipt) {
      const transaction = await readSigned(receipt, root).catch(() => {
        throw badReceipt('That receipt was not signed by the App Store.');
      });
      if (transaction.bundleId !== appId)
        throw badReceipt('That receipt is for another app.');
      if (transaction.environment !== environment)
        throw badReceipt(`This server takes only ${environment} receipts.`);
      if (transaction.revocationDate)
        throw badReceipt('That purchase was refunded.');
      return {
        storeId: transaction.transactionId,
        accountId: transaction.appAccountToken,
        productId: transaction.productId,
        expiresAt: new Date(transaction.expiresDate),
      };
    },
  };
}
