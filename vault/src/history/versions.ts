import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileVersion } from '@tuckloft/core/contract/node/history-routes';
import { getTimestamp } from '@tuckloft/core/ports/clock';
import { MAX_PAGE_SIZE } from '@tuckloft/core/rules/limits';
import type { Caller } from '../access/gate';
import { readVerifiedContent } from '../catalog/content';
import { planRefresh } from '../catalog/outside-edit';
import { parseRowJson, type StoredFile } from '../catalog/stored-file';
import { getVersionPath } from '../storage/layout';
import type { StorageServices } from '../storage-services';
import { planNewVersion, planRepair } from '../uploads/replace-content';
import { stageContent } from '../uploads/staged-file';
import { withStagingPath } from '../uploads/with-staging-path';
import { getExpiryTime } from './retention';

export async function listVersions(
  { database }: StorageServices,
  fileId: string,
): Promise<FileVersion[]> {
  const rows = await database.queryRows<{ replacedAt: string; rowJson: string }>(
    'SELECT replacedAt, rowJson FROM versions WHERE fileId = ? ORDER BY version DESC LIMIT ?',
    [fileId, MAX_PAGE_SIZE],
  );
  return rows.map(({ replacedAt, rowJson }) => {
    const { version, sizeBytes, contentHash, modifiedAt, modifiedByDevice } = parseRowJson(rowJson);
    return {
      version,
      sizeBytes,
      contentHash,
      modifiedAt,
      modifiedByDevice,
      expiresAt: getExpiryTime(replacedAt),
    };
  });
}

/** Returns a replaced version of `liveFile`, under the name that the file has now. */
export async function requireVersion(
  { index }: StorageServices,
  liveFile: StoredFile,
  version: number,
): Promise<StoredFile> {
  const file = await index.findVersion(liveFile.id, version);
  if (!file) throw new TuckloftError('not_found', 'That version is no longer kept');
  return { ...file, parentId: liveFile.parentId, path: liveFile.path, name: liveFile.name };
}

/** Stores a copy of an old version as the newest, so that the history loses nothing. */
export async function restoreVersion(
  services: StorageServices,
  caller: Caller,
  fileId: string,
  version: number,
): Promise<StoredFile> {
  const { gate, storage, writer, clock } = services;
  const oldFile = await requireVersion(
    services,
    await gate.authorizeFile(caller, fileId, 'readwrite'),
    version,
  );
  const { sizeBytes, spaceId } = oldFile;

  return withStagingPath(services, caller, sizeBytes, async (path) => {
    const oldContent = readVerifiedContent(
      services,
      oldFile,
      getVersionPath(storage.getSpace(spaceId), oldFile),
    );
    const content = await stageContent(
      services,
      { path, sizeBytes, modifiedAt: getTimestamp(clock) },
      oldContent,
    );
    if (content.contentHash !== oldFile.contentHash) throw new TuckloftError('hash_mismatch');
    return writer.runTransaction(async (transaction) => {
      const indexedFile = await gate.authorizeFile(caller, fileId, 'readwrite');
      const file = await planRefresh(transaction, indexedFile);
      const planWrite = file?.damagedHash === null ? planNewVersion : planRepair;
      return planWrite(transaction, file ?? indexedFile, caller, content);
    });
  });
}
