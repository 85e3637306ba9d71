import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import { createDirectories, writeFileAtomically } from '@tuckloft/vault/disk/disk-files';
import { applySteps, undoSteps, type DiskStep } from '@tuckloft/vault/journal/disk-steps';
import { expect, it } from 'vitest';
import { listDiskEntries } from '../support/simulation/disk-entries';
import { createCrashDisk } from '../support/vault/crash-disk';
import { interceptDisk } from '../support/vault/intercepted-disk';

const MOVE_STEPS: DiskStep[] = [
  { type: 'createDirectory', toPath: '/Private/Trip' },
  { type: 'rename', fromPath: '/Shared/a.jpg', toPath: '/Private/Trip/a.jpg' },
];

/** Records each flush after which a power cut would leave no copy of the file. */
async function createObservedDisk(slowDirectory?: string) {
  const crashDisk = createCrashDisk();
  await createDirectories(crashDisk.disk, '/Shared');
  await createDirectories(crashDisk.disk, '/Private');
  await writeFileAtomically(crashDisk.disk, '/Shared/a.jpg', Buffer.from('photo'));
  const unsafeFlushes: string[] = [];
  const disk = interceptDisk(crashDisk.disk, async ({ name, path }, proceed) => {
    if (name !== 'flushDirectory') return proceed();
    if (path === slowDirectory) await waitForNextTurn();
    const result = await proceed();
    const survivingTree = crashDisk.getTreeAfterCrash({ keepsNames: false, keepsContent: false });
    if (!listDiskEntries(survivingTree).some(({ text }) => text === 'photo'))
      unsafeFlushes.push(path);
    return result;
  });
  return { disk, unsafeFlushes };
}

it("keeps a moved file durable while its new directory's own entry is slow to flush", async () => {
  const { disk, unsafeFlushes } = await createObservedDisk('/Private');

  await applySteps(disk, MOVE_STEPS);

  expect(unsafeFlushes).toEqual([]);
});

it('keeps a file durable throughout the rollback of its move', async () => {
  const { disk, unsafeFlushes } = await createObservedDisk();
  await applySteps(disk, MOVE_STEPS);

  await undoSteps(disk, MOVE_STEPS);

  expect(unsafeFlushes).toEqual([]);
});
