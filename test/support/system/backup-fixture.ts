import { randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { GALLERY_SOURCE_ID } from '@tuckloft/core/backup/backup-plan';
import type { BackupService } from '@tuckloft/core/backup/backup-service';
import { sumCounts } from '@tuckloft/core/backup/backup-state';
import { freeUpSpace } from '@tuckloft/core/backup/free-up-space';
import { listItems, type BackupItem, type ItemState } from '@tuckloft/core/backup/item-ledger';
import { openPhotoServices } from '@tuckloft/core/backup/photo-services';
import type { Account } from '@tuckloft/core/client/account';
import type { BackupDirectories } from '@tuckloft/core/ports/backup-directories';
import type { Uploader } from '@tuckloft/core/transfers/upload';
import { MemoryGallery, type MemoryAssetInput } from '@tuckloft/dev/stand-ins/memory-gallery';
import type { TestDevice } from './client-fixture';
import { createMemoryPreviewStore } from '../memory-preview-store';

const FIRST_PHOTO_TIME_MS = Date.UTC(2026, 5, 15);
/** Where the photos from `addPhoto` are stored, relative to the space. */
export const PHOTO_DIRECTORY = 'Photos/2026/06';

interface BackupPhoneOptions {
  gallery?: MemoryGallery;
  directories?: BackupDirectories;
}

/** The photo services of `device`, aimed at `spaceId`. Backup is off, so only a test starts a pass. */
export async function openBackupPhone(
  device: TestDevice,
  spaceId: string,
  options: BackupPhoneOptions = {},
) {
  const { gallery = new MemoryGallery(), directories = null } = options;
  const previewStore = createMemoryPreviewStore();
  const uploads = { paths: [] as string[], sentBytes: 0, confirmedBytes: 0 };

  function observeUploads(account: Account): Account {
    const uploadFile: Uploader['uploadFile'] = (upload, uploadOptions) => {
      uploads.paths.push(upload.path);
      return account.uploader.uploadFile(upload, {
        ...uploadOptions,
        onBytesSent: (byteCount) => (uploads.sentBytes += byteCount),
        onProgress(confirmedBytes) {
          uploads.confirmedBytes = confirmedBytes;
          uploadOptions?.onProgress?.(confirmedBytes);
        },
      });
    };
    return { ...account, uploader: { ...account.uploader, uploadFile } };
  }

  const parts = { gallery, directories, openPreviewStore: () => previewStore };
  const { backup, previews } = await openPhotoServices(observeUploads(device.account), parts);
  await backup.updateSettings({ spaceId });
  const getState = backup.store.getState;
  const getSpaceId = () => getState().settings.spaceId ?? spaceId;
  const listItemsIn = (state: ItemState, sourceId = GALLERY_SOURCE_ID) =>
    listItems(device.account.database, { spaceId: getSpaceId(), sourceId }, [state]);

  /** Each photo is a minute newer than the one before. */
  function addPhoto(fields: Partial<MemoryAssetInput> = {}) {
    const number = gallery.assets.size + 1;
    const createdAtMs = FIRST_PHOTO_TIME_MS + number * 60_000;
    return gallery.addAsset({
      name: `IMG_${number}.jpg`,
      bytes: randomBytes(2_000),
      createdAtMs,
      ...fields,
    });
  }

  return {
    gallery,
    backup,
    previews,
    previewStore,
    uploads,
    getState,
    getCounts: () => sumCounts(getState().counts),
    listItems: listItemsIn,
    listGalleryNames: () => [...gallery.assets.values()].map(({ name }) => name).sort(),
    addPhoto,
    addPhotos: (photoCount: number) => Array.from({ length: photoCount }, () => addPhoto()),
    /** Frees `items`, by default those that Free up space lists. */
    async freeItems(items?: BackupItem[], sourceId = GALLERY_SOURCE_ID) {
      const assetKeys = (items ?? (await listItemsIn('verified', sourceId))).map(
        ({ assetKey }) => assetKey,
      );
      const source = getSource(backup, sourceId);
      const result = await freeUpSpace(device.account, {
        spaceId: getSpaceId(),
        source,
        assetKeys,
        signal: new AbortController().signal,
      });
      await backup.sources.refreshCounts();
      return result;
    },
  };
}

export type BackupPhone = Awaited<ReturnType<typeof openBackupPhone>>;

function getSource(backup: BackupService, sourceId: string) {
  const source = backup.sources.findSource(sourceId);
  if (!source) throw new Error(`no backup source has the id ${sourceId}`);
  return source;
}

/** Returns the content of each stored photo by name. */
export async function readStoredPhotos(
  spaceDirectory: string,
): Promise<Record<string, Uint8Array>> {
  const directory = join(spaceDirectory, PHOTO_DIRECTORY);
  const photos: Record<string, Uint8Array> = {};
  for (const name of await readdir(directory)) photos[name] = await readFile(join(directory, name));
  return photos;
}

export function mapBytesByName(
  files: Iterable<{ name: string; bytes: Uint8Array }>,
): Record<string, Uint8Array> {
  return Object.fromEntries([...files].map(({ name, bytes }) => [name, Buffer.from(bytes)]));
}
