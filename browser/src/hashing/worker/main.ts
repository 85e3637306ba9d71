import type { HasherRequest, HashRequest } from '../hash-protocol';
import { createLocalHashing } from '../local-hashing';

const createHasher = createLocalHashing();

async function serveHasher({ port, expectedBytes }: HasherRequest): Promise<void> {
  const hasher = await createHasher(expectedBytes);

  async function answerRequest(bytes: HashRequest): Promise<void> {
    if (bytes) {
      await hasher.update(bytes);
      port.postMessage(bytes.buffer, [bytes.buffer]);
    } else {
      port.postMessage(await hasher.digestHex());
      port.close();
    }
  }

  port.onmessage = ({ data }: MessageEvent<HashRequest>) => {
    answerRequest(data).catch(reportError);
  };
}

self.onmessage = ({ data }: MessageEvent<HasherRequest>) => {
  serveHasher(data).catch(reportError);
};
