import { webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { APPLE_INTERMEDIATE_OID } from '@tuckloft/hub/plans/apple-receipts';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = Uint8Array.of(5, 0);

export interface CertifiedKey {
  subject: string;
  privateKey: webcrypto.CryptoKey;
  /** Base64 DER. */
  certificate: string;
}

/** Without `issuer` the certificate is self-signed. */
export async function issueCertificate(
  name: string,
  {
    issuer,
    isAuthority = false,
    markerOid,
  }: { issuer?: CertifiedKey; isAuthority?: boolean; markerOid?: string },
): Promise<CertifiedKey> {
  const subject = `CN=${name}`;
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, false, [
    'sign',
    'verify',
  ]);
  const extensions: Extension[] = [new BasicConstraintsExtension(isAuthority, undefined, true)];
  if (markerOid) extensions.push(new Extension(markerOid, false, DER_NULL));
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2099-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { subject, privateKey, certificate: certificate.toString('base64') };
}

/** A new root and intermediate, shaped like those above the App Store's signer. */
export async function createStoreAuthorities() {
  const root = await issueCertificate('Test Store Root', { isAuthority: true });
  const intermediate = await issueCertificate('Test Store Intermediate', {
    issuer: root,
    isAuthority: true,
    markerOid: APPLE_INTERMEDIATE_OID,
  });
  return { root, intermediate };
}
