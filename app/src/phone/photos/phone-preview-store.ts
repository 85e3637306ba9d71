import type { PreviewStore } from '@tuckloft/core/ports/preview-store';
import { File, Paths } from 'expo-file-system';
import { deleteIfPresent } from '../files/file-streams';

export function openPhonePreviewStore(accountId: string): PreviewStore {
  const getFile = (key: string) => new File(Paths.cache, 'previews', accountId, `${key}.jpg`);
  return {
    async open(key) {
      const file = getFile(key);
      // A crash between `create` and `write` leaves an empty file.
      return file.exists && file.size > 0 ? { uri: file.uri, release: () => {} } : null;
    },
    async write(key, bytes) {
      const file = getFile(key);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },
    async remove(keys) {
      for (const key of keys) deleteIfPresent(getFile(key));
    },
  };
}
