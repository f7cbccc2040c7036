import {execFileSync} from 'node:child_process';
import {createPrivateKey, randomUUID, X509Certificate} from 'node:crypto';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after} from 'node:test';
import {CompactSign} from 'jose';

export const AUTHORITY = 'basicConstraints=critical,CA:TRUE';
export const END_ENTITY = 'basicConstraints=critical,CA:FALSE';
const STORE_INTERMEDIATE = `${AUTHORITY}\n1.2.840.113635.100.6.2.1=DER:0500`;
const RECEIPT_SIGNER = `${END_ENTITY}\n1.2.840.113635.100.6.11.1=DER:0500`;

const folder = mkdtempSync(join(tmpdir(), 'tablemoot-chain-'));
after(() => rmSync(folder, {recursive: true}));

const openssl = command =>
  execFileSync('openssl', command.split(' '), {cwd: folder, stdio: 'pipe'});

function issue(name, extensions, issuer) {
  const id = randomUUID();
  const path = suffix => join(folder, `${id}.${suffix}`);
  const signer = issuer
    ? `-CA ${issuer.id}.pem -CAkey ${issuer.id}.key -set_serial 1`
    : `-signkey ${id}.key`;
  writeFileSync(path('ext'), extensions);
  openssl(`ecparam -name prime256v1 -genkey -noout -out ${id}.key`);
  openssl(`req -new -key ${id}.key -subj /CN=${name} -out ${id}.csr`);
  openssl(
    `x509 -req -in ${id}.csr ${signer} -sha256 -days 2 -extfile ${id}.ext -out ${id}.pem`,
  );
  return {
    id,
    file: path('pem'),
    der: new X509Certificate(readFileSync(path('pem'))).raw.toString('base64'),
    key: createPrivateKey(readFileSync(path('key'))),
  };
}

/** Fresh certificates shaped like the App Store's, and a way to sign with them. */
export function createTestChain({
  root = issue('Root', AUTHORITY),
  intermediateExtensions = STORE_INTERMEDIATE,
  leafExtensions = RECEIPT_SIGNER,
} = {}) {
  const intermediate = issue('Intermediate', intermediateExtensions, root);
  const leaf = issue('Signer', leafExtensions, intermediate);
  const sign = (payload, shown = [leaf, intermediate, root]) =>
    new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({alg: 'ES256', x5c: shown.map(({der}) => der)})
      .sign(leaf.key);
  return {root, intermediate, leaf, sign};
}
