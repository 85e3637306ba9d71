import { open } from 'node:fs/promises';

/** Makes the names in `directory` durable. */
export async function flushDirectory(directory: string): Promise<void> {
  // Windows cannot flush a directory handle; NTFS journals its names instead.
  if (process.platform === 'win32') return;
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
