import type { FileEntry } from '../../contract/models/file-entry';
import type { FileOperation } from '../../contract/models/file-operation';
import type { LocalFileStat } from '../../ports/local-files';
import type { DownloadedFile } from '../download-file';
import type { Transfer } from '../transfer';
import type { QueuedUpload } from '../transfer-queue';
import type { FolderSummary } from './folder-deletion';

export interface UploadJob extends QueuedUpload {
  type: 'upload';
  /** The id under which the node last admitted the upload, and the source at that time. */
  admitted?: LocalFileStat & { uploadId: string };
}

export interface DownloadJob {
  type: 'download';
  file: DownloadedFile;
  relativePath: string;
  /** True once a partial file may exist. */
  hasSink?: boolean;
}

export interface SendJob {
  type: 'send';
  fileId: string;
  sourceSpaceId: string;
  parentPath: string;
  /** True once the source node may have received the send. */
  isSubmitted?: boolean;
}

export interface ActionJob {
  type: 'action';
  operation: FileOperation;
  deletedFolder?: FolderSummary;
  resultFile?: FileEntry | null;
}

/** What the queue saves so that it can run a transfer again after a restart. */
export type TransferJob = UploadJob | DownloadJob | SendJob | ActionJob;

export interface TransferRecord<Job extends TransferJob = TransferJob> {
  transfer: Transfer;
  job: Job;
}

/** What the scheduler gives to one attempt at a job. */
export interface JobAttempt<Job extends TransferJob> extends TransferRecord<Job> {
  signal: AbortSignal;
  updateTransfer(changes: Partial<Transfer>): void;
  updateJob(job: Job): void;
  /** Resolves once earlier updates are durable. */
  saveUpdates(): Promise<void>;
  countBytes(byteCount: number): void;
  resetRetries(): void;
}

export interface JobHandler<Job extends TransferJob> {
  /** Makes one attempt, and resolves to the fields of the finished transfer. */
  runJob(attempt: JobAttempt<Job>): Promise<Partial<Transfer>>;
  /** Stops work that runs on a node. A rejection leaves the transfer as it was. */
  stopRemoteWork?(record: TransferRecord<Job>, state: 'paused' | 'cancelled'): Promise<void>;
  /** Frees what a done or cancelled job still holds. */
  releaseJob?(record: TransferRecord<Job>): Promise<void>;
}

export type JobHandlers = { [Job in TransferJob as Job['type']]: JobHandler<Job> };

export function getJobHandler(handlers: JobHandlers, job: TransferJob): JobHandler<TransferJob> {
  return handlers[job.type];
}
