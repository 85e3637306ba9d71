import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import * as z from 'zod';
import type { HubSettings } from '../settings/hub-settings';
import type { VerifiedPurchase } from './verified-purchase';

// Apple's root also certifies developers. Only these extensions mark the App Store's own signer.
export const APPLE_SIGNER_OID = '1.2.840.113635.100.6.11.1';
export const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .string()
  .transform((text) => new X509Certificate(Buffer.from(text, 'base64')));
/** The chain's third certificate is ignored: the root comes from the settings. */
const chainSchema = z.tuple([certificateSchema, certificateSchema, z.string()]);

const transactionSchema = z.object({
  transactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  quantity: z.int().positive().default(1),
  purchaseDate: z.number(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().toLowerCase().optional(),
});

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(certificate.toString()).getExtension(oid) !== null;
}

function isValidAt({ validFrom, validTo }: X509Certificate, timeMs: number): boolean {
  return Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);
}

/** Verifies a StoreKit 2 transaction (a JWS with its certificate chain) without contacting Apple. */
export async function verifyAppleReceipt(
  signedTransaction: string,
  { bundleId, rootCertificates, environments }: NonNullable<HubSettings['appleStore']>,
): Promise<VerifiedPurchase> {
  const [signer, intermediate] = chainSchema.parse(decodeProtectedHeader(signedTransaction).x5c);
  const root = rootCertificates.find((certificate) => isIssuedBy(intermediate, certificate));
  if (!root || !isIssuedBy(signer, intermediate))
    throw new Error('x5c does not lead to a trusted root');
  if (
    !hasExtension(signer, APPLE_SIGNER_OID) ||
    !hasExtension(intermediate, APPLE_INTERMEDIATE_OID)
  ) {
    throw new Error('x5c is not an App Store signing chain');
  }

  const { payload } = await compactVerify(signedTransaction, signer.publicKey, {
    algorithms: ['ES256'],
  });
  const transaction = transactionSchema.parse(JSON.parse(new TextDecoder().decode(payload)));
  if (
    ![signer, intermediate, root].every((certificate) =>
      isValidAt(certificate, transaction.signedDate),
    )
  ) {
    throw new Error('x5c was not valid at signedDate');
  }
  if (transaction.bundleId !== bundleId) throw new Error('bundleId differs from APPLE_BUNDLE_ID');
  if (!environments.includes(transaction.environment))
    throw new Error('environment is not in APPLE_ENVIRONMENTS');
  if (transaction.revocationDate !== undefined) throw new Error('the transaction was refunded');

  return {
    transactionId: transaction.transactionId,
    productId: transaction.productId,
    purchasedAt: new Date(transaction.purchaseDate),
    quantity: transaction.quantity,
    userId: transaction.appAccountToken ?? null,
  };
}
