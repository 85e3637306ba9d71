import { createCipheriv, createDecipheriv } from 'node:crypto';
import { defaultCrypto } from '@libp2p/noise/crypto';
import type { LinkCipher } from '@tuckloft/core/link/network-parts';
import { Uint8ArrayList } from 'uint8arraylist';
import { consumeTransient, markTransient } from '../memory/transient-buffers';

const ALGORITHM = 'chacha20-poly1305';
const TAG_BYTES = 16;
const CIPHER_OPTIONS = { authTagLength: TAG_BYTES };
/** The length that precedes each Noise record in the received buffer. */
const RECORD_HEADER_BYTES = 2;

function listParts(bytes: Uint8Array | Uint8ArrayList): Iterable<Uint8Array> {
  return bytes instanceof Uint8Array ? [bytes] : bytes;
}

/** The Noise primitives of `node:crypto`, with a cipher that frees its input once it is read. */
export const nodeCipher: LinkCipher = {
  ...defaultCrypto,
  chaCha20Poly1305Encrypt(plaintext, nonce, associatedData, key) {
    const cipher = createCipheriv(ALGORITHM, key, nonce, CIPHER_OPTIONS);
    if (associatedData.byteLength > 0)
      cipher.setAAD(associatedData, { plaintextLength: plaintext.byteLength });
    const parts: Uint8Array[] = [];
    for (const part of listParts(plaintext)) {
      parts.push(markTransient(cipher.update(part)));
      consumeTransient(part);
    }
    cipher.final();
    return new Uint8ArrayList(...parts, cipher.getAuthTag());
  },
  chaCha20Poly1305Decrypt(ciphertext, nonce, associatedData, key) {
    const record = ciphertext.subarray();
    const plaintextLength = record.byteLength - TAG_BYTES;
    const isHandshake = associatedData.byteLength > 0;
    const decipher = createDecipheriv(ALGORITHM, key, nonce, CIPHER_OPTIONS);
    if (isHandshake) decipher.setAAD(associatedData, { plaintextLength });
    decipher.setAuthTag(record.subarray(plaintextLength));
    const plaintext = decipher.update(record.subarray(0, plaintextLength));
    // Throws when the tag is wrong.
    decipher.final();
    // Noise goes on to hash the ciphertext of a handshake message.
    if (!isHandshake) consumeTransient(record, RECORD_HEADER_BYTES);
    return markTransient(plaintext);
  },
};
