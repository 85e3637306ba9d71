import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileSink } from '@tuckloft/core/ports/local-files';
import { Asset } from 'expo-media-library';
import { appendFileStream, deleteIfPresent, readFileStream } from '../files/file-streams';
import { createTemporaryDirectory } from './temporary-files';

/** Downloads into a new temporary file, which `commit` imports into the library. */
export async function openGallerySink(name: string): Promise<FileSink> {
  const directory = createTemporaryDirectory();
  const file = directory.createFile(name, null);
  return {
    getSize: async () => file.size,
    read: () => readFileStream(file, 0),
    async write(offset, content) {
      if (offset !== file.size)
        throw new RangeError(`offset ${offset} must equal the written size ${file.size}`);
      await appendFileStream(file, content);
    },
    async commit() {
      try {
        return (await Asset.create(file.uri)).id;
      } catch (cause) {
        throw new TuckloftError('unsupported', 'The phone’s gallery did not accept it', { cause });
      } finally {
        deleteIfPresent(directory);
      }
    },
    discard: async () => deleteIfPresent(directory),
  };
}
