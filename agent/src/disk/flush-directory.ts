import { closeSync, fsync, openSync } from 'node:fs';
import { promisify } from 'node:util';

const flushDescriptor = promisify(fsync);

/** Makes the names in `directory` durable. */
export async function flushDirectory(directory: string): Promise<void> {
  // Windows cannot flush a directory handle; NTFS journals its names instead.
  if (process.platform === 'win32') return;
  // Each call on the thread pool waits behind the flushes of other files.
  const descriptor = openSync(directory, 'r');
  try {
    await flushDescriptor(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
