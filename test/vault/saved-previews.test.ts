import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createNodeDisk } from '@tuckloft/agent/disk/node-disk';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { createSavedPreviews, MAX_UNWRITTEN_PREVIEWS } from '@tuckloft/vault/media/saved-previews';
import { expect, it } from 'vitest';
import { setUpCleanupStacks } from '../support/cleanup-hooks';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { createTestLogger } from '../support/test-logger';
import { createDiskHook } from '../support/vault/intercepted-disk';

const { cleanup } = setUpCleanupStacks();
const SHARD_PATH = '/previews/ab';
const PATH = `${SHARD_PATH}/photo.jpg`;
const BYTES = Buffer.from('picture');

/** Every flush waits until the test settles `flushes`. */
async function openWithHeldFlushes() {
  const directory = await createTemporaryDirectory(cleanup);
  const flushes = { resolve: () => {}, reject: (_error: Error) => {} };
  const flushed = new Promise<void>((resolve, reject) =>
    Object.assign(flushes, { resolve, reject }),
  );
  flushed.catch(() => {});
  const hook = createDiskHook();
  hook.beforeCall = ({ name }) => name === 'flush' && flushed;
  const previews = createSavedPreviews({
    disk: hook.wrapDisk(createNodeDisk(directory)),
    logger: createTestLogger('previews').logger,
  });
  cleanup.add(previews.waitForWrites);
  return { previews, flushes, listNames: () => readdir(join(directory, SHARD_PATH)) };
}

it('gives a preview before its flush, and has written it after waiting', async () => {
  const { previews, flushes, listNames } = await openWithHeldFlushes();
  await previews.savePreview(PATH, BYTES);
  expect(await previews.readPreview(PATH)).toEqual(BYTES);

  flushes.resolve();
  await previews.waitForWrites();

  expect(await listNames()).toEqual(['photo.jpg']);
});

it('makes the renderer wait when too many previews are unwritten', async () => {
  const { previews, flushes, listNames } = await openWithHeldFlushes();
  for (let index = 0; index < MAX_UNWRITTEN_PREVIEWS; index++)
    await previews.savePreview(`${SHARD_PATH}/${index}.jpg`, BYTES);

  const save = previews.savePreview(PATH, BYTES);
  flushes.resolve();
  await save;

  expect(await listNames()).toContain('photo.jpg');
});

it('forgets a preview that a full disk refused', async () => {
  const { previews, flushes } = await openWithHeldFlushes();
  await previews.savePreview(PATH, BYTES);

  flushes.reject(new TuckloftError('disk_full'));
  await previews.waitForWrites();

  expect(await previews.readPreview(PATH)).toBeNull();
});
