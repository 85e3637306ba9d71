import { v4 as createUuid } from 'uuid';
import type { FileReader } from '../../client/file-reader';
import type { NodeDirectory } from '../../client/node-directory';
import { parseInput, TuckloftError } from '../../contract/errors';
import type { FileEntry } from '../../contract/models/file-entry';
import { fileOperationSchema } from '../../contract/models/file-operation';
import { iterateFiles } from '../../file-index/file-pages';
import { getTimestamp, type Clock } from '../../ports/clock';
import { countUtf8Bytes, getBaseName, normalizePath, splitPath } from '../../rules/paths';
import type { Transfer } from '../transfer';
import type { FileAction, QueuedUpload, SendTarget } from '../transfer-queue';
import { describeAction } from './describe-action';
import type { FolderSummary } from './folder-deletion';
import type { TransferJob, TransferRecord } from './transfer-job';

type InitialFields = Pick<Transfer, 'direction' | 'name' | 'spaceId'> & Partial<Transfer>;

/** Builds the queued record for each kind of request. */
export function createRecordFactory(parts: {
  nodes: NodeDirectory;
  files: FileReader;
  clock: Clock;
}) {
  const { nodes, files, clock } = parts;

  function buildRecord(fields: InitialFields, job: TransferJob): TransferRecord {
    const transfer: Transfer = {
      id: createUuid(),
      fileId: null,
      localUri: '',
      sourceNodeId: null,
      targetNodeId: nodes.getSpace(fields.spaceId).node.id,
      totalBytes: 0,
      doneBytes: 0,
      bytesPerSecond: 0,
      mode: null,
      state: 'queued',
      waitReason: null,
      error: null,
      errorCode: null,
      attempts: 0,
      createdAt: getTimestamp(clock),
      ...fields,
    };
    return { transfer, job };
  }

  function buildFileDownload(file: FileEntry, selectedEntry: FileEntry): TransferRecord {
    const { id, name, spaceId, version, sizeBytes, contentHash, modifiedAt, mimeType } = file;
    // Normalizing rejects `..`, so no path from a node leads out of the download directory.
    const relativePath = splitPath(normalizePath(file.path))
      .slice(splitPath(selectedEntry.path).length - 1)
      .join('/');
    return buildRecord(
      { direction: 'download', name, spaceId, fileId: id, totalBytes: sizeBytes },
      {
        type: 'download',
        file: { id, version, sizeBytes, contentHash, modifiedAt, mimeType },
        relativePath,
      },
    );
  }

  return {
    buildUpload(spaceId: string, upload: QueuedUpload): TransferRecord {
      const { path, content } = upload;
      const sourceFields =
        'text' in content
          ? { totalBytes: countUtf8Bytes(content.text) }
          : { totalBytes: content.sizeBytes, localUri: content.localUri };
      return buildRecord(
        { direction: 'upload', name: getBaseName(path), spaceId, ...sourceFields },
        { ...upload, type: 'upload' },
      );
    },

    async buildDownloads(selectedEntries: FileEntry[]): Promise<TransferRecord[]> {
      const records: TransferRecord[] = [];
      for (const entry of selectedEntries) {
        const contents = entry.isFolder
          ? iterateFiles((query) => files.listFiles(entry.spaceId, query), {
              path: entry.path,
              recursive: true,
            })
          : [entry];
        for await (const file of contents) {
          if (!file.isFolder) records.push(buildFileDownload(file, entry));
        }
      }
      return records;
    },

    buildSend(file: FileEntry, { spaceId, parentPath }: SendTarget): TransferRecord {
      const sourceNodeId = nodes.getSpace(file.spaceId).node.id;
      if (sourceNodeId === nodes.getSpace(spaceId).node.id) {
        throw new TuckloftError('invalid_request', 'Choose another storage device');
      }
      return buildRecord(
        {
          direction: 'nodeToNode',
          name: file.name,
          spaceId,
          sourceNodeId,
          fileId: file.id,
          totalBytes: file.sizeBytes,
        },
        {
          type: 'send',
          fileId: file.id,
          sourceSpaceId: file.spaceId,
          parentPath: normalizePath(parentPath),
        },
      );
    },

    buildAction(action: FileAction, deletedFolder?: FolderSummary): TransferRecord {
      const operation = parseInput(fileOperationSchema, action.operation);
      const fileId = 'fileId' in operation ? operation.fileId : null;
      return buildRecord(
        { direction: 'action', name: describeAction(action), spaceId: action.spaceId, fileId },
        { type: 'action', operation, deletedFolder },
      );
    },
  };
}
