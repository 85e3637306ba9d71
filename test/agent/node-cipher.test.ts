import { randomBytes } from 'node:crypto';
import { pureJsCrypto } from '@libp2p/noise';
import { nodeCipher } from '@tuckloft/agent/network/node-cipher';
import { Uint8ArrayList } from 'uint8arraylist';
import { describe, expect, it } from 'vitest';

const KEY = randomBytes(32);
const NONCE = randomBytes(12);

const toHex = (bytes: Uint8Array | Uint8ArrayList) => Buffer.from(bytes.subarray()).toString('hex');
const splitBytes = (bytes: Uint8Array) =>
  new Uint8ArrayList(bytes.subarray(0, 7), bytes.subarray(7));

describe.each([
  { kind: 'an empty handshake payload', plaintextBytes: 0, associatedBytes: 32 },
  { kind: 'a handshake payload', plaintextBytes: 100, associatedBytes: 32 },
  { kind: 'a full record', plaintextBytes: 65_519, associatedBytes: 0 },
])('for $kind', ({ plaintextBytes, associatedBytes }) => {
  const plaintext = randomBytes(plaintextBytes);
  const parameters = [NONCE, randomBytes(associatedBytes), KEY] as const;
  const ciphertext = pureJsCrypto.chaCha20Poly1305Encrypt(plaintext, ...parameters).subarray();

  it("encrypts as Noise's own cipher does", () => {
    const result = nodeCipher.chaCha20Poly1305Encrypt(splitBytes(plaintext), ...parameters);

    expect(toHex(result)).toBe(toHex(ciphertext));
  });

  it("decrypts what Noise's own cipher encrypted", () => {
    const result = nodeCipher.chaCha20Poly1305Decrypt(splitBytes(ciphertext), ...parameters);

    expect(toHex(result)).toBe(toHex(plaintext));
  });

  it('rejects an altered ciphertext', () => {
    const altered = ciphertext.map((byte, index) => (index === 0 ? byte ^ 1 : byte));

    expect(() => nodeCipher.chaCha20Poly1305Decrypt(altered, ...parameters)).toThrow(
      'unable to authenticate',
    );
  });
});

it.each([0, 4, 15])('rejects a record of %i bytes, which is shorter than a tag', (byteCount) => {
  const tag = pureJsCrypto.chaCha20Poly1305Encrypt(new Uint8Array(), NONCE, new Uint8Array(), KEY);

  expect(() =>
    nodeCipher.chaCha20Poly1305Decrypt(tag.subarray(0, byteCount), NONCE, new Uint8Array(), KEY),
  ).toThrow('authentication tag length');
});
