import { TuckloftError } from '@tuckloft/core/contract/errors';
import { fileChangeSchema } from '@tuckloft/core/contract/models/sync-event';
import { createMemoryDisk } from '@tuckloft/dev/stand-ins/memory-disk';
import { STAGING_DIRECTORY } from '@tuckloft/vault/storage/layout';
import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { readDiskTree } from '../support/vault/disk-tree';
import { startTestFileStore } from '../support/vault/file-store-fixture';
import { createDiskHook, type DiskCall } from '../support/vault/intercepted-disk';
import { hashContent } from '../support/vault/space-client';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

/** Stores `bad.txt` and `good.txt` in one folder. From then on `callName` fails for the first. */
async function startStoreWithBadFile(callName: DiskCall['name']) {
  const hook = createDiskHook();
  const store = await startTestFileStore(cleanup, { disk: hook.wrapDisk(createMemoryDisk()) });
  await store.shared.uploadFile('/Folder/bad.txt', 'bad');
  await store.shared.uploadFile('/Folder/good.txt', 'good');
  hook.beforeCall = ({ name, path }) => {
    if (name === callName && path.endsWith('/bad.txt')) throw new TuckloftError('disk_error');
  };
  return store;
}

describe('a file that cannot be removed', () => {
  async function eraseFolderWithBadFile() {
    const store = await startStoreWithBadFile('remove');
    await store.shared.deleteFile((await store.shared.getFile('/Folder')).id);
    await store.shared.emptyTrash();
    return store;
  }

  it('does not keep the rest of its folder from being erased', async () => {
    const { disk } = await eraseFolderWithBadFile();

    expect(Object.values(await readDiskTree(disk, STAGING_DIRECTORY))).toEqual([null, 'bad']);
  });

  it('does not keep the node from starting', async () => {
    const { shared, restart } = await eraseFolderWithBadFile();

    await restart();

    expect(await shared.uploadFile('/new.txt', 'new')).toMatchObject({ path: '/new.txt' });
  });
});

describe('a file whose size and time cannot be read', () => {
  it.each(['stat', 'read'] as const)('is the only one missing in a check by %s', async (check) => {
    const { shared } = await startStoreWithBadFile('stat');

    const { results } = await shared.connection.call('POST /spaces/:id/hashes', {
      id: shared.spaceId,
      contentHashes: ['bad', 'good'].map(hashContent),
      check,
    });

    expect(results.map(({ state }) => state)).toEqual(['missing', 'present']);
  });
});

describe('a video with an impossible duration', () => {
  it('is published with its other fields, in a form that the hub accepts', async () => {
    const { shared, getInstance } = await startTestFileStore(cleanup);
    const { catalog, services } = getInstance();
    const { id: fileId, contentHash } = await shared.uploadFile('/a.mp4', 'video');

    await catalog.updateMediaFields([
      { fileId, contentHash, fields: { width: 640, durationMs: 2 ** 63 } },
    ]);

    const entries = await services.outbox.listUnpublished(Number.MAX_SAFE_INTEGER);
    expect(fileChangeSchema.parse(entries.at(-1)?.change).payload.file.width).toBe(640);
  });
});
