import type { MediaFields } from '@tuckloft/core/contract/models/file-entry';
import type { FileOperation } from '@tuckloft/core/contract/models/file-operation';
import type { FilePage, FileQuery } from '@tuckloft/core/contract/models/file-query';
import type { FileChange } from '@tuckloft/core/contract/models/sync-event';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import type { Caller } from '../access/gate';
import type { ByteRange } from '../disk/disk-files';
import type { StoredFile } from './stored-file';

export interface MediaFieldsUpdate {
  fileId: string;
  /** The content that `fields` describe. The update is skipped when the file has other content. */
  contentHash: string;
  fields: Pick<MediaFields, 'takenAt' | 'width' | 'height' | 'durationMs'>;
}

/** `changed` is an outside edit; `damaged` is other bytes under the same size and time. */
export type ContentCheck =
  | { state: 'intact' | 'changed' | 'damaged'; diskHash: string }
  | { state: 'missing' | 'unreadable' };

/** The live entries of all spaces. Only `runOperation` checks access; otherwise ask the gate first. */
export interface Catalog {
  findFile(fileId: string): Promise<StoredFile | null>;
  findFileByPath(spaceId: string, path: string): Promise<StoredFile | null>;
  listFiles(spaceId: string, query: FileQuery): Promise<FilePage>;
  /** The path of a live entry on the `Disk`. */
  getDiskPath(file: Pick<StoredFile, 'id' | 'spaceId'>): Promise<string>;
  /** Streams content, and throws rather than finish a file that is damaged or has changed. */
  readContent(file: StoredFile, range?: ByteRange): ByteStream;
  /** Hashes every byte on the disk, and records damage in `damagedHash`. */
  checkContent(file: StoredFile, signal?: AbortSignal): Promise<ContentCheck>;
  /** Repeating an `operationId` returns the first result and changes nothing. */
  runOperation(caller: Caller, operationId: string, operation: FileOperation): Promise<StoredFile>;
  /** Commits and publishes the updates together. `version` stays the same. */
  updateMediaFields(updates: MediaFieldsUpdate[]): Promise<void>;
  /** Calls `listener` with committed changes, in order and in pages. Returns the unsubscribe function. */
  subscribe(listener: (changes: FileChange[]) => void): () => void;
}
