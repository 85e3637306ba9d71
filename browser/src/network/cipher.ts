import { pureJsCrypto } from '@libp2p/noise';
import type { LinkCipher } from '@tuckloft/core/link/network-parts';
import sodium from 'libsodium-wrappers';

/** WebCrypto has no ChaCha20-Poly1305, so records go through libsodium's WebAssembly build. */
export async function createBrowserCipher(): Promise<LinkCipher> {
  await sodium.ready;
  return {
    ...pureJsCrypto,
    chaCha20Poly1305Encrypt: (plaintext, nonce, associatedData, key) =>
      sodium.crypto_aead_chacha20poly1305_ietf_encrypt(
        plaintext.subarray(),
        associatedData,
        null,
        nonce,
        key,
      ),
    chaCha20Poly1305Decrypt: (ciphertext, nonce, associatedData, key) =>
      sodium.crypto_aead_chacha20poly1305_ietf_decrypt(
        null,
        ciphertext.subarray(),
        associatedData,
        nonce,
        key,
      ),
  };
}
