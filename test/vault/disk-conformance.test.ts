import { createNodeDisk } from '@tuckloft/agent/disk/node-disk';
import { createMemoryDisk } from '@tuckloft/dev/stand-ins/memory-disk';
import type { Disk } from '@tuckloft/vault/disk/disk';
import { afterEach, describe, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { createCrashDisk } from '../support/vault/crash-disk';
import { DISK_CONFORMANCE_CASES } from '../support/vault/disk-conformance';
import { createTemporaryDirectory } from '../support/temporary-directory';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

describe.each<[string, () => Disk | Promise<Disk>]>([
  ['the real disk', async () => createNodeDisk(await createTemporaryDirectory(cleanup))],
  ['the memory disk', () => createMemoryDisk()],
  ['a case-insensitive disk with Windows names', () => createMemoryDisk({ nameRules: 'windows' })],
  ['the disk of the power-cut tests', () => createCrashDisk().disk],
])('%s', (_diskName, createDisk) => {
  it.each(Object.entries(DISK_CONFORMANCE_CASES))('%s', async (_caseName, runCase) =>
    runCase(await createDisk()),
  );
});
