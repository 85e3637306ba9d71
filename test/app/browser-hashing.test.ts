import { hash, randomBytes } from 'node:crypto';
import { createLocalHashing } from '@tuckloft/browser/src/hashing/local-hashing';
import { startHashWorker } from '@tuckloft/browser/src/hashing/worker-hasher';
import { expect, it, onTestFinished, vi } from 'vitest';

class FailingWorker {
  onerror = () => {};

  constructor() {
    queueMicrotask(() => this.onerror());
  }

  postMessage(): void {}
}

it.each([undefined, 0, 100, 300, 1000, 2 ** 30])(
  'gives the SHA-256 of 300 bytes when %s are expected',
  async (expectedBytes) => {
    const content = randomBytes(300);
    const hasher = await createLocalHashing()(expectedBytes);

    await hasher.update(content.subarray(0, 70));
    await hasher.update(content.subarray(70));

    expect(await hasher.digestHex()).toBe(hash('sha256', content));
  },
);

it('keeps interleaved streaming hashes apart', async () => {
  const createHasher = createLocalHashing();
  const [first, second] = await Promise.all([createHasher(), createHasher()]);

  await first.update(Buffer.from('one, '));
  await second.update(Buffer.from('two'));
  await first.update(Buffer.from('three'));

  expect(await second.digestHex()).toBe(hash('sha256', 'two'));
  expect(await first.digestHex()).toBe(hash('sha256', 'one, three'));
});

it('creates one WebAssembly instance for any number of hashers', async () => {
  const instantiate = vi.spyOn(WebAssembly, 'instantiate');
  onTestFinished(() => instantiate.mockRestore());
  const createHasher = createLocalHashing();

  await Promise.all(Array.from({ length: 200 }, () => createHasher()));

  expect(instantiate).toHaveBeenCalledOnce();
});

it("hashes large content after the worker's script has failed to load", async () => {
  vi.stubGlobal('Worker', FailingWorker);
  onTestFinished(() => void vi.unstubAllGlobals());
  const createHasher = startHashWorker();
  await new Promise<void>((resolve) => queueMicrotask(resolve));

  const bytes = new Uint8Array(2 * 1024 * 1024);
  const hasher = await createHasher(bytes.byteLength);
  await hasher.update(bytes);
  expect(await hasher.digestHex()).toBe(hash('sha256', bytes));
});
