import type { Base64Codec } from '@tuckloft/core/contract/pipe-codec';

export const nodeBase64: Base64Codec = {
  encodeBase64: (bytes) => Buffer.from(bytes).toString('base64'),
  decodeBase64: (text) => Buffer.from(text, 'base64'),
};
