import { TuckloftError } from '@tuckloft/core/contract/errors';
import { createMemoryDisk } from '@tuckloft/dev/stand-ins/memory-disk';
import { STAGING_DIRECTORY } from '@tuckloft/vault/storage/layout';
import { afterEach, describe, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { createCrashDisk } from '../support/vault/crash-disk';
import { FAULT_MODES } from '../support/vault/fault-sweep';
import { SHARED_SPACE_ID, startTestFileStore, WRITER } from '../support/vault/file-store-fixture';
import { createDiskHook } from '../support/vault/intercepted-disk';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

describe("a member's move out of the shared space", () => {
  it('does not trash a file that arrived in the folder while it was being copied', async () => {
    const hook = createDiskHook();
    const { shared, openSpace } = await startTestFileStore(cleanup, {
      disk: hook.wrapDisk(createMemoryDisk()),
    });
    await shared.uploadFile('/Trip/early.jpg', 'early');
    const { id: fileId } = await shared.getFile('/Trip');
    hook.beforeCall = async ({ name, path }) => {
      if (name !== 'write' || !path.startsWith(STAGING_DIRECTORY)) return;
      hook.beforeCall = undefined;
      await shared.uploadFile('/Trip/late.jpg', 'late');
    };

    const move = openSpace(WRITER, SHARED_SPACE_ID).runOperation({
      type: 'move',
      fileId,
      spaceId: WRITER.spaceId,
    });

    await expect(move).rejects.toMatchObject({ code: 'conflict' });
    expect(await shared.listPaths()).toEqual(['/Trip', '/Trip/early.jpg', '/Trip/late.jpg']);
  });
});

describe('a power cut during the recovery from a killed process', () => {
  it('does not drop the journal lines of a transaction that the recovery has kept', async () => {
    const hook = createDiskHook();
    const crashDisk = createCrashDisk();
    const store = await startTestFileStore(cleanup, { disk: hook.wrapDisk(crashDisk.disk) });
    const file = await store.shared.uploadFile('/a.txt', 'text');
    let isKilled = false;
    hook.beforeCall = ({ name, path }) => {
      isKilled ||= name === 'flush' && path.endsWith('.jsonl');
      if (isKilled) throw new TuckloftError('disk_error');
    };
    await expect(store.shared.deleteFile(file.id)).rejects.toThrow();
    hook.beforeCall = undefined;

    await store.getInstance().services.journal.recover();

    const { disk } = createCrashDisk(crashDisk.getTreeAfterCrash(FAULT_MODES['a power cut']));
    const { shared } = await startTestFileStore(cleanup, { disk });
    expect(await shared.listTrash()).toMatchObject([{ file: { id: file.id } }]);
  });
});
