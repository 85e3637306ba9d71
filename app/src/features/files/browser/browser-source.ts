import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { FileQuery } from '@tuckloft/core/contract/models/file-query';
import type { ContentSource } from '@tuckloft/core/gateway/content-gateway';
import type { PickedFile } from '../picked-items';

export interface BrowserEntry extends Pick<
  FileEntry,
  'id' | 'path' | 'name' | 'isFolder' | 'sizeBytes' | 'mimeType' | 'category'
> {
  modifiedAt: string | null;
}

export type BrowserQuery = Pick<
  FileQuery,
  'path' | 'category' | 'search' | 'sort' | 'order' | 'cursor'
>;

export interface BrowserPage<Entry> {
  files: Entry[];
  nextCursor: string | null;
}

/** A folder of a space, chosen in the destination picker. */
export interface Destination {
  nodeId: string;
  spaceId: string;
  path: string;
}

/** `queued` means that the action waits in Transfers. */
export type ActionOutcome = 'done' | 'queued';

/** Work that runs while the user waits. Reporting progress shows a dialog with Cancel. */
export interface ForegroundTask {
  signal: AbortSignal;
  onProgress(progress: { doneBytes: number; totalBytes: number }): void;
}

/** What `FileBrowser` shows. An action whose method is absent is not offered. */
export interface BrowserSource<Entry extends BrowserEntry = BrowserEntry> {
  /** Prefix of the query keys of this source's listings. It is invalidated after every action. */
  queryKey: readonly unknown[];
  /** Name of the root folder. */
  title: string;
  /** The node that holds or reaches the files. */
  nodeId: string;
  /** Present when the source is a space. */
  spaceId?: string;
  capabilities: {
    /**
     * `listEntries` applies `category`, `search`, `sort` and `order`. Otherwise it lists `path`
     * only, and the browser fetches every page and filters and sorts that one folder.
     */
    canQuery: boolean;
    /** `deleteEntries` moves to a trash. Otherwise the browser asks for confirmation first. */
    hasTrash: boolean;
  };
  listEntries(query: BrowserQuery, signal: AbortSignal): Promise<BrowserPage<Entry>>;
  openContent(entry: Entry): ContentSource;
  /** Present when entries are files of a space, which have thumbnails and previews. */
  getSpaceFile?(entry: Entry): FileEntry;
  /** When absent, the browser saves the bytes from `openContent` itself, with a progress dialog. */
  queueDownloads?(entries: Entry[]): Promise<void>;
  /** Takes ownership of the picked files, and releases each when it is no longer needed. */
  uploadFiles?(
    files: PickedFile[],
    parentPath: string,
    task: ForegroundTask,
  ): Promise<ActionOutcome>;
  createFolder?(path: string): Promise<ActionOutcome>;
  /** Narrows `renameEntry` to some entries. */
  canRenameEntry?(entry: Entry): boolean;
  renameEntry?(entry: Entry, name: string): Promise<ActionOutcome>;
  deleteEntries?(entries: Entry[]): Promise<ActionOutcome>;
  /** Undoes `deleteEntries`. */
  restoreEntries?(entries: Entry[]): Promise<ActionOutcome>;
  /** `destination` is a space on `nodeId`. */
  copyEntries?(
    entries: Entry[],
    destination: Destination,
    task: ForegroundTask,
  ): Promise<ActionOutcome>;
  /** `destination` is a space on `nodeId`. */
  moveEntries?(entries: Entry[], destination: Destination): Promise<ActionOutcome>;
  /** `destination` is a space on another node. */
  sendEntries?(entries: Entry[], destination: Destination): Promise<ActionOutcome>;
}
