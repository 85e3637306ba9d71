import { createSHA256 } from 'hash-wasm';

/** Each port is one hasher. It answers bytes with an empty string, and null with the digest. */
async function serveHasher(port: MessagePort): Promise<void> {
  const hash = await createSHA256();
  port.onmessage = ({ data: bytes }: MessageEvent<Uint8Array | null>) => {
    if (bytes) hash.update(bytes);
    port.postMessage(bytes ? '' : hash.digest('hex'));
    if (!bytes) port.close();
  };
}

self.onmessage = ({ data: port }: MessageEvent<MessagePort>) => {
  serveHasher(port).catch(reportError);
};
