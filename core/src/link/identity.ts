import { generateKeyPair, privateKeyFromProtobuf, privateKeyToProtobuf } from '@libp2p/crypto/keys';
import type { PrivateKey } from '@libp2p/interface';
import { fromString, toString } from 'uint8arrays';
import type { SecureStore } from '../ports/secure-store';

const IDENTITY_STORE_KEY = 'identity';

/** The Ed25519 key pair of one installation. */
export interface Identity {
  /** The raw public key in unpadded base64url. */
  publicKey: string;
  privateKey: PrivateKey;
}

function toIdentity(privateKey: PrivateKey): Identity {
  return { publicKey: toString(privateKey.publicKey.raw, 'base64url'), privateKey };
}

export async function generateIdentity(): Promise<Identity> {
  return toIdentity(await generateKeyPair('Ed25519'));
}

/** The result contains the private key. */
export function serializeIdentity(identity: Identity): string {
  return toString(privateKeyToProtobuf(identity.privateKey), 'base64url');
}

export function parseIdentity(serialized: string): Identity {
  return toIdentity(privateKeyFromProtobuf(fromString(serialized, 'base64url')));
}

/** Reads the identity from `secureStore`. The first call generates and saves it. */
export async function loadIdentity(secureStore: SecureStore): Promise<Identity> {
  const serialized = await secureStore.getItem(IDENTITY_STORE_KEY);
  if (serialized !== null) return parseIdentity(serialized);
  const identity = await generateIdentity();
  await secureStore.setItem(IDENTITY_STORE_KEY, serializeIdentity(identity));
  return identity;
}

/** Signs the UTF-8 bytes of `text`. The signature is in unpadded base64url. */
export async function signText(identity: Identity, text: string): Promise<string> {
  return toString(await identity.privateKey.sign(fromString(text)), 'base64url');
}
