import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileSource } from '@tuckloft/core/ports/local-files';
import { File, type Directory } from 'expo-file-system';
import { v4 as createUuid } from 'uuid';
import { deleteIfPresent, readFileStream } from './file-streams';
import { getPrivateDirectory } from './private-directory';

/**
 * `retained:<file name>:<original modification time>`. It holds no absolute path, because iOS moves
 * the app's container when the app is updated.
 */
const RETAINED_URI_PATTERN = /^retained:([\w-]+):(-?\d+)$/;

function getRetainedDirectory(): Directory {
  return getPrivateDirectory('uploads');
}

function parseRetainedUri(localUri: string): { file: File; modifiedAtMs: number } | null {
  const [, name, modifiedAtMs] = RETAINED_URI_PATTERN.exec(localUri) ?? [];
  if (!name) return null;
  return { file: new File(getRetainedDirectory(), name), modifiedAtMs: Number(modifiedAtMs) };
}

/** Puts a picked file where the system does not purge it, and returns its local URI. */
export async function retainFile(
  file: File,
  method: 'move' | 'copy',
  modifiedAtMs: number,
): Promise<string> {
  const directory = getRetainedDirectory();
  directory.create({ idempotent: true, intermediates: true });
  const name = createUuid();
  await file[method](new File(directory, name));
  return `retained:${name}:${Math.round(modifiedAtMs)}`;
}

export async function openSource(localUri: string): Promise<FileSource> {
  const retained = parseRetainedUri(localUri);
  const file = retained?.file ?? new File(localUri);
  return {
    async stat() {
      if (!file.exists) {
        throw new TuckloftError('file_unreadable', 'The file is no longer on this phone');
      }
      return {
        sizeBytes: file.size,
        modifiedAtMs: retained?.modifiedAtMs ?? file.lastModified ?? 0,
      };
    },
    read: (offset) => readFileStream(file, offset),
  };
}

export async function releaseSource(localUri: string): Promise<void> {
  const retained = parseRetainedUri(localUri);
  if (retained) deleteIfPresent(retained.file);
}
