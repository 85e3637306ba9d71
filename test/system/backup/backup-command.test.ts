import { randomBytes } from 'node:crypto';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { createNodeDisk } from '@tuckloft/agent/disk/node-disk';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  mapBytesByName,
  PHOTO_DIRECTORY,
  readStoredPhotos,
} from '../../support/system/backup-fixture';
import { createCleanupStack } from '../../support/cleanup-stack';
import { flipFirstByte } from '../../support/vault/disk-tree';
import { startTestHub } from '../../support/system/hub-fixture';
import { buildTestPrograms, startBuiltSystem } from '../../support/programs/program-fixture';
import { createTemporaryDirectory } from '../../support/temporary-directory';

const FILE_TIME = new Date('2026-06-15');
const cleanup = createCleanupStack();
let system: Awaited<ReturnType<typeof startBuiltSystem>>;

beforeAll(async () => {
  system = await startBuiltSystem(
    cleanup,
    await buildTestPrograms(cleanup),
    await startTestHub(cleanup),
  );
}, 180_000);
afterAll(cleanup.runAll);

async function createCard(sizesByPath: Record<string, number>) {
  const directory = await createTemporaryDirectory(cleanup);
  const files = Object.entries(sizesByPath).map(([path, sizeBytes]) => ({
    path: join(directory, path),
    name: basename(path),
    bytes: randomBytes(sizeBytes),
  }));
  for (const { path, bytes } of files) {
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, bytes);
    await utimes(path, FILE_TIME, FILE_TIME);
  }
  return { directory, files };
}

const runBackup = (directory: string, remotePath: string) =>
  system.commandLine.run('backup', directory, remotePath);

describe('tuckloft backup', () => {
  it('stores the photos and videos of a card byte for byte, and counts what it skips', async () => {
    const { directory, files } = await createCard({
      'DCIM/100/a.CR3': 3_000,
      'DCIM/101/b.MOV': 2_000,
      'notes.txt': 10,
    });
    expect(await runBackup(directory, 'attic:private')).toEqual({
      exitCode: 0,
      stdout:
        'Verified 2 files. Sent 2 files (5 KB).\nSkipped, because not a photo or video: 1 file.\n',
      stderr: '',
    });
    expect(await readStoredPhotos(system.privateDirectory)).toEqual(
      mapBytesByName(files.slice(0, 2)),
    );
  });

  it('sends nothing on a second run', async () => {
    const { directory } = await createCard({ 'c.jpg': 1_000 });
    await runBackup(directory, 'attic:shared');
    expect((await runBackup(directory, 'attic:shared')).stdout).toBe(
      'Verified 1 file. Sent 0 files (0 B).\n',
    );
  });

  it('sends a file again whose copy is damaged under the same size and time', async () => {
    const { directory } = await createCard({ 'd.CR3': 1_000 });
    await runBackup(directory, 'attic:private');
    await flipFirstByte(createNodeDisk(system.privateDirectory), `/${PHOTO_DIRECTORY}/d.CR3`);
    expect((await runBackup(directory, 'attic:private')).stdout).toBe(
      'Verified 1 file. Sent 1 file (1 KB).\n',
    );
  });

  it('backs up the rest, names a file that failed, and exits with 1', async () => {
    const { directory } = await createCard({ 'good.jpg': 1_000, 'empty.jpg': 0 });
    const { exitCode, stdout, stderr } = await runBackup(directory, 'attic:private/Card');
    expect(stdout).toContain('Verified 1 file.');
    expect(stderr).toMatch(/^tuckloft: .*empty\.jpg: The file is empty\n$/);
    expect(exitCode).toBe(1);
  });

  it('refuses a folder that does not exist', async () => {
    const missingPath = join(await createTemporaryDirectory(cleanup), 'missing');
    expect(await runBackup(missingPath, 'attic:private')).toMatchObject({
      exitCode: 1,
      stderr: `tuckloft: ${missingPath}: no such file or directory\n`,
    });
  });
});
