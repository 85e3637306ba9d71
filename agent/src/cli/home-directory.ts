import { mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import envPaths from 'env-paths';

/** Holds this computer's settings and keys. */
export function getHomeDirectory(): string {
  return resolve(process.env.TUCKLOFT_HOME || envPaths('tuckloft', { suffix: '' }).data);
}

/** Creates `directory` and its ancestors for the current user alone. */
export async function createPrivateDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
}
