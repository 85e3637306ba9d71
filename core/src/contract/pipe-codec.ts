export interface Base64Codec {
  encodeBase64(bytes: Uint8Array): string;
  decodeBase64(text: string): Uint8Array;
}

export interface PipeCodec {
  encodeMessage(bytes: Uint8Array): Uint8Array | string;
  decodeMessage(message: Uint8Array | ArrayBuffer | string): Uint8Array;
}

/**
 * A pipe's message is binary, or the same bytes as base64 text. Phones send text, because React
 * Native encodes binary messages in JavaScript. An end that receives text answers in text.
 */
export function createPipeCodec(base64: Base64Codec, { startsAsText = false } = {}): PipeCodec {
  let isText = startsAsText;
  return {
    encodeMessage: (bytes) => (isText ? base64.encodeBase64(bytes) : bytes),
    decodeMessage(message) {
      if (message instanceof Uint8Array) return message;
      if (typeof message !== 'string') return new Uint8Array(message);
      isText = true;
      return base64.decodeBase64(message);
    },
  };
}
