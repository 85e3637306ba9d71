import type { Base64Codec } from '@tuckloft/core/contract/pipe-codec';

export const nodeBase64: Base64Codec = {
  encodeBase64: (bytes) =>
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength).toString('base64'),
  decodeBase64: (text) => Buffer.from(text, 'base64'),
};
