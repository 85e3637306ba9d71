import type { FileSource } from '@tuckloft/core/ports/local-files';
import type { Catalog } from '../catalog/catalog';
import type { StoredFile } from '../catalog/stored-file';

/** Presents a stored file to the uploader. `checkAccess` runs before each block, and may throw. */
export function createCatalogSource(
  catalog: Catalog,
  file: StoredFile,
  checkAccess: () => void,
): FileSource {
  return {
    // `readContent` itself throws when the content on the disk has changed.
    stat: async () => ({ sizeBytes: file.sizeBytes, modifiedAtMs: Date.parse(file.modifiedAt) }),
    async *read(offset) {
      for await (const block of catalog.readContent(file, { offset })) {
        checkAccess();
        yield block;
      }
    },
  };
}
