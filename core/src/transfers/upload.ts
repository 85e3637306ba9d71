import type { FileEntry } from '../contract/models/file-entry';
import type { UploadRequestInput } from '../contract/node/upload-routes';
import type { LinkMode } from '../link/node-connection';
import type { FileSource, LocalFileStat } from '../ports/local-files';

export interface Upload extends Omit<UploadRequestInput, 'uploadId' | 'sizeBytes' | 'modifiedAt'> {
  spaceId: string;
  source: FileSource;
  /**
   * Names this source on this device, such as `${installId}:${assetId}`. An upload resumes when
   * the key, the destination and the source's size and time are unchanged, so callers save nothing.
   */
  resumeKey: string;
}

export interface UploadOptions {
  /** Aborting rejects the upload and keeps its confirmed chunks on the node. */
  signal?: AbortSignal;
  /** The node reserved quota, and holds `offset` bytes from earlier attempts. */
  onAdmitted?(upload: { uploadId: string; sizeBytes: number; offset: number }): void;
  /** Content has begun to flow. It is called again when the upload moves to a better route. */
  onStarted?(mode: LinkMode): void;
  /** Bytes were written to the link. They are not confirmed yet. */
  onBytesSent?(byteCount: number): void;
  /** Every byte before `confirmedBytes` is flushed to the node's disk. */
  onProgress?(confirmedBytes: number): void;
}

export interface UploadResult {
  /** `file.contentHash` is what the node read back from its disk, and equals the source's hash. */
  file: FileEntry;
  /** The source's size and time, which did not change while it was read. */
  sourceStat: LocalFileStat;
  /** True when the node already had the content, so none was sent. */
  isDuplicate: boolean;
}

/** Concurrent `uploadFile` calls that keep batches full. Callers bound themselves to this count. */
export const UPLOAD_WINDOW_SIZE = 512;

export interface Uploader {
  /**
   * Makes one attempt; wrap it in `runWithRetries`. Concurrent calls share admission requests, and
   * the uploader limits how many of them send at once.
   */
  uploadFile(upload: Upload, options?: UploadOptions): Promise<UploadResult>;
  /** Releases an upload's staged bytes and quota. It never rejects: the node also expires them. */
  cancelUpload(spaceId: string, uploadId: string): Promise<void>;
}
