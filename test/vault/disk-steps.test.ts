import { createDirectories, overwriteFile, withOpenFile } from '@tuckloft/vault/disk/disk-files';
import { applySteps, undoSteps, type DiskStep } from '@tuckloft/vault/journal/disk-steps';
import { describe, expect, it } from 'vitest';
import { createCrashDisk } from '../support/vault/crash-disk';

describe('undoSteps', () => {
  it('moves staged content back after a power cut has dropped its source directory', async () => {
    const crashDisk = createCrashDisk();
    const { disk } = crashDisk;
    const fromPath = '/incoming/photo';
    await createDirectories(disk, '/Copies');
    await disk.createDirectory('/incoming');
    await overwriteFile(disk, fromPath, Buffer.from('photo'));
    const stat = await withOpenFile(disk, fromPath, 'read', (file) => file.stat());
    const steps: DiskStep[] = [{ type: 'rename', fromPath, toPath: '/Copies/photo.jpg', stat }];
    await applySteps(disk, steps);
    const { disk: restartedDisk } = createCrashDisk(
      crashDisk.getTreeAfterCrash({ keepsNames: false, keepsContent: false }),
    );

    await undoSteps(restartedDisk, steps);

    expect(await restartedDisk.listDirectory('/Copies')).toEqual([]);
  });
});
