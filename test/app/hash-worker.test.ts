import { createHash } from 'node:crypto';
import { startHashWorker } from '@tuckloft/browser/src/hash-worker/start-hash-worker';
import { expect, it, onTestFinished, vi } from 'vitest';

class FailingWorker {
  onerror = () => {};

  constructor() {
    queueMicrotask(() => this.onerror());
  }

  postMessage(): void {}
}

it("hashes large content after the worker's script has failed to load", async () => {
  vi.stubGlobal('Worker', FailingWorker);
  onTestFinished(() => void vi.unstubAllGlobals());
  const createHasher = startHashWorker();
  await new Promise<void>((resolve) => queueMicrotask(resolve));

  const bytes = new Uint8Array(2 * 1024 * 1024);
  const hasher = await createHasher(bytes.byteLength);
  await hasher.update(bytes);
  expect(await hasher.digestHex()).toBe(createHash('sha256').update(bytes).digest('hex'));
});
