import { pureJsCrypto } from '@libp2p/noise';
import type { LinkCipher } from '@tuckloft/core/link/network-parts';
import { Buffer, createCipheriv, createDecipheriv } from 'react-native-quick-crypto';
import { Uint8ArrayList } from 'uint8arraylist';

const ALGORITHM = 'chacha20-poly1305';
const TAG_BYTES = 16;

/** `subarray` on quick-crypto's `Buffer` runs in JavaScript; on a plain view it is native. */
function toPlainView({ buffer, byteOffset, byteLength }: Uint8Array): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}

/** Records go through OpenSSL. Only the handshake's few operations run in JavaScript. */
export const phoneCipher: LinkCipher = {
  ...pureJsCrypto,
  chaCha20Poly1305Encrypt(plaintext, nonce, associatedData, key) {
    const cipher = createCipheriv(ALGORITHM, key, nonce);
    if (associatedData.byteLength > 0) cipher.setAAD(Buffer.from(associatedData));
    const ciphertext = cipher.update(plaintext.subarray());
    cipher.final();
    return new Uint8ArrayList(toPlainView(ciphertext), toPlainView(cipher.getAuthTag()));
  },
  chaCha20Poly1305Decrypt(record, nonce, associatedData, key) {
    const decipher = createDecipheriv(ALGORITHM, key, nonce);
    if (associatedData.byteLength > 0) decipher.setAAD(Buffer.from(associatedData));
    decipher.setAuthTag(Buffer.from(record.subarray(-TAG_BYTES)));
    const plaintext = decipher.update(record.subarray(0, -TAG_BYTES));
    // Throws unless the tag matches.
    decipher.final();
    return toPlainView(plaintext);
  },
};
