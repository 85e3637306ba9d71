import type { AssetPart } from '@tuckloft/core/ports/backup-source';
import type { File } from 'expo-file-system';
import { readFileStream } from '../files/file-streams';

/** `modifiedAtMs` replaces the time of a temporary copy, which differs on each attempt. */
export function createFilePart(name: string, file: File, modifiedAtMs?: number): AssetPart {
  return {
    name,
    source: {
      stat: async () => ({
        sizeBytes: file.size,
        modifiedAtMs: modifiedAtMs ?? file.lastModified ?? 0,
      }),
      read: (offset) => readFileStream(file, offset),
    },
  };
}
