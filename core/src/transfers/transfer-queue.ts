import type { StoreApi } from 'zustand/vanilla';
import type { FileEntry } from '../contract/models/file-entry';
import type { FileOperation } from '../contract/models/file-operation';
import type { UploadRequest } from '../contract/node/upload-routes';
import type { Transfer, TransferSummary } from './transfer';

export interface QueuedUpload {
  /** Full path in the space. Missing parent folders are created, and a taken name keeps both. */
  path: string;
  /** A file that `LocalFiles` can open, or text that is stored in the queue and sent as UTF-8. */
  content: { localUri: string; sizeBytes: number } | { text: string };
  mimeType?: string;
  /** Makes the upload a new version of this file. */
  base?: UploadRequest['base'];
}

export interface FileAction {
  /** The space that holds the file, or in which the folder is created. */
  spaceId: string;
  /** Current name of the file, or the name of the new folder. */
  name: string;
  operation: FileOperation;
}

export type FileActionResult =
  /** `file` is null after a delete. Listings already show the change. */
  { state: 'done'; file: FileEntry | null } | { state: 'queued'; transferId: string };

export interface SendTarget {
  spaceId: string;
  parentPath: string;
}

export interface TransferQueueState {
  /** Oldest first. */
  transfers: readonly Transfer[];
  summary: TransferSummary;
}

/** The persistent queue of one account. Each `enqueue` method resolves to the saved transfer ids. */
export interface TransferQueue {
  /** Progress is published at most four times a second. */
  store: StoreApi<TransferQueueState>;
  enqueueUploads(spaceId: string, uploads: QueuedUpload[]): Promise<string[]>;
  /** A folder becomes one transfer per file below it. */
  enqueueDownloads(files: FileEntry[]): Promise<string[]>;
  /** Copies files or folders to a space on another node. The two nodes do the work. */
  enqueueSends(files: FileEntry[], target: SendTarget): Promise<string[]>;
  /** Runs the action exactly once: now, or later when offline. Rejects when the node refuses it. */
  runFileAction(action: FileAction): Promise<FileActionResult>;
  pauseTransfers(transferIds: string[]): Promise<void>;
  /** Resumes paused transfers and retries failed ones. */
  resumeTransfers(transferIds: string[]): Promise<void>;
  cancelTransfers(transferIds: string[]): Promise<void>;
  /** Removes done and cancelled transfers from the list. */
  clearFinishedTransfers(): Promise<void>;
  /** Resolves once none of these transfers is queued or running. */
  waitForTransfers(transferIds: string[]): Promise<Transfer[]>;
}
