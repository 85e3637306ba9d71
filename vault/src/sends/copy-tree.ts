import { throwIfAborted } from '@tuckloft/core/async/cancellation';
import { runConcurrently } from '@tuckloft/core/async/run-concurrently';
import {
  hasErrorCode,
  toErrorBody,
  TuckloftError,
  type ErrorCode,
} from '@tuckloft/core/contract/errors';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { iterateFiles } from '@tuckloft/core/file-index/file-pages';
import type { NodeConnection } from '@tuckloft/core/link/node-connection';
import { getBaseName, joinPath } from '@tuckloft/core/rules/paths';
import { sumSizeBytes } from '@tuckloft/core/rules/total-size';
import { UPLOAD_WINDOW_SIZE, type Uploader } from '@tuckloft/core/transfers/upload';
import type { VaultContext } from '../vault-context';
import { createCatalogSource } from './catalog-source';
import type { Send } from './send-table';

/** Failures of one file, after which the rest of a folder can still be sent. */
const FILE_ERROR_CODES: ErrorCode[] = [
  'file_damaged',
  'file_too_large',
  'invalid_name',
  'invalid_path',
  'not_found',
];

export interface SendAttempt {
  send: Send;
  connection: NodeConnection;
  uploader: Uploader;
  signal: AbortSignal;
  resetRetries(): void;
}

interface TreeItem extends Pick<FileEntry, 'id' | 'parentId' | 'isFolder' | 'sizeBytes'> {
  destinationPath: string;
}

/** Lists the files and the empty folders. An upload creates the folders above it by itself. */
async function listTreeItems({ gate, catalog }: VaultContext, send: Send): Promise<TreeItem[]> {
  const root = await gate.authorizeFile(send.caller, send.fileId, 'read');
  const destinationRoot = joinPath(send.destination.parentPath, root.name);
  const toItem = ({ id, parentId, isFolder, sizeBytes, path }: FileEntry): TreeItem => ({
    id,
    parentId,
    isFolder,
    sizeBytes,
    destinationPath: destinationRoot + path.slice(root.path.length),
  });
  const items = [toItem(root)];
  if (!root.isFolder) return items;
  const query = { path: root.path, recursive: true };
  for await (const entry of iterateFiles((page) => catalog.listFiles(root.spaceId, page), query)) {
    items.push(toItem(entry));
  }
  const parentIds = new Set(items.map(({ parentId }) => parentId));
  return items.filter(({ id }) => !parentIds.has(id));
}

async function copyFile(
  { gate, catalog }: VaultContext,
  attempt: SendAttempt,
  item: TreeItem,
): Promise<void> {
  const { send, uploader, signal } = attempt;
  let fileDoneBytes = 0;
  function setDoneBytes(byteCount: number): void {
    send.status.doneBytes += byteCount - fileDoneBytes;
    fileDoneBytes = byteCount;
  }

  const file = await gate.authorizeFile(send.caller, item.id, 'read');
  const { contentHash, mimeType, groupId, isCompanion, galleryDate } = file;
  await uploader.uploadFile(
    {
      spaceId: send.destination.spaceId,
      path: item.destinationPath,
      source: createCatalogSource(catalog, file, () =>
        gate.authorizeSpace(send.caller, file.spaceId, 'read'),
      ),
      resumeKey: `${send.id}:${contentHash}`,
      contentHash,
      mimeType,
      gallery: { groupId, isCompanion, galleryDate: galleryDate ?? undefined },
    },
    {
      signal,
      onAdmitted({ uploadId, offset }) {
        send.unfinishedUploadIds[item.id] = uploadId;
        setDoneBytes(offset);
      },
      onStarted: (mode) => (send.status.mode = mode),
      onProgress(confirmedBytes) {
        attempt.resetRetries();
        setDoneBytes(confirmedBytes);
      },
    },
  );
  delete send.unfinishedUploadIds[item.id];
  setDoneBytes(item.sizeBytes);
}

/** Makes one pass over the send's file or folder. What the target already has is not sent again. */
export async function copyTree(context: VaultContext, attempt: SendAttempt): Promise<void> {
  const { send, connection, signal } = attempt;
  const items = await listTreeItems(context, send);
  send.status.totalBytes = sumSizeBytes(items);
  send.status.doneBytes = 0;
  const fileErrors: TuckloftError[] = [];
  await runConcurrently(items, UPLOAD_WINDOW_SIZE, async (item) => {
    throwIfAborted(signal);
    try {
      if (!item.isFolder) return await copyFile(context, attempt, item);
      const input = { permit: send.destination.permit, path: item.destinationPath };
      await connection.call('POST /permits/folders', input, { signal });
    } catch (error) {
      if (item.id === send.fileId || !hasErrorCode(error, ...FILE_ERROR_CODES)) throw error;
      const { code, message } = toErrorBody(error);
      fileErrors.push(new TuckloftError(code, `${getBaseName(item.destinationPath)}: ${message}`));
    }
  });
  if (fileErrors[0]) throw fileErrors[0];
}
