import {randomUUID, subtle} from 'node:crypto';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after} from 'node:test';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import {CompactSign} from 'jose';
import {daysFromNow} from './support.js';

const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const DER_NULL = Uint8Array.of(5, 0);
const marker = id => new Extension(id, false, DER_NULL);

export const AUTHORITY = [new BasicConstraintsExtension(true)];
export const END_ENTITY = [new BasicConstraintsExtension(false)];
const STORE_INTERMEDIATE = [...AUTHORITY, marker('1.2.840.113635.100.6.2.1')];
const RECEIPT_SIGNER = [...END_ENTITY, marker('1.2.840.113635.100.6.11.1')];

const folder = mkdtempSync(join(tmpdir(), 'tablemoot-chain-'));
after(() => rmSync(folder, {recursive: true}));

async function issue(name, extensions, issuer) {
  const subject = `CN=${name}`;
  const {publicKey, privateKey: key} = await subtle.generateKey(
    ALGORITHM,
    false,
    ['sign', 'verify'],
  );
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notAfter: daysFromNow(2),
    extensions,
    publicKey,
    signingKey: issuer?.key ?? key,
    signingAlgorithm: ALGORITHM,
  });
  const file = join(folder, `${randomUUID()}.pem`);
  writeFileSync(file, certificate.toString('pem'));
  return {subject, key, file, der: certificate.toString('base64')};
}

/** Fresh certificates shaped like the App Store's, and a way to sign with them. */
export async function createTestChain({
  root,
  intermediateExtensions = STORE_INTERMEDIATE,
  leafExtensions = RECEIPT_SIGNER,
} = {}) {
  root ??= await issue('Root', AUTHORITY);
  const intermediate = await issue(
    'Intermediate',
    intermediateExtensions,
    root,
  );
  const leaf = await issue('Signer', leafExtensions, intermediate);
  const sign = (payload, shown = [leaf, intermediate, root]) =>
    new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({alg: 'ES256', x5c: shown.map(({der}) => der)})
      .sign(leaf.key);
  return {root, intermediate, leaf, sign};
}
