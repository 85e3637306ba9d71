import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { CleanupStack } from './cleanup-stack';

export async function createTemporaryDirectory(cleanup: CleanupStack): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'tuckloft-'));
  cleanup.add(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }));
  return directory;
}
