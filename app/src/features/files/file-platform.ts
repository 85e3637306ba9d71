import type { ContentGateway, ContentSource } from '@tuckloft/core/gateway/content-gateway';
import type { LocalFiles } from '@tuckloft/core/ports/local-files';
import type { DesktopInput } from './desktop-input';
import type { PickedItems } from './picked-items';

export interface ArchiveItem {
  relativePath: string;
  modifiedAt: string | null;
  /** Null for a folder. */
  content: ContentSource | null;
}

/** Streams to a browser's download manager. Each promise resolves once the last byte is written. */
export interface DownloadManager {
  /** Whether `LocalFiles` has the free space to hold a download of this size until it is verified. */
  canStageDownload(sizeBytes: number): Promise<boolean>;
  saveContent(source: ContentSource): Promise<void>;
  saveArchive(name: string, items: AsyncIterable<ArchiveItem>): Promise<void>;
}

/** What the file manager needs from the device that it runs on. */
export interface FilePlatform {
  localFiles: LocalFiles;
  gateway: ContentGateway;
  /** Opens the system's picker. Resolves to no items when the user cancels. */
  pickItems(kind: 'files' | 'folder'): Promise<PickedItems>;
  /** Present where the app itself saves downloads. `choose` resolves to false when the user cancels. */
  downloadDirectory?: { isChosen(): Promise<boolean>; choose(): Promise<boolean> };
  /** Hands the content to another app, or to a tab of the browser. */
  openContent(source: ContentSource, signal: AbortSignal): Promise<void>;
  /** Deletes the copy that `openContent` made. */
  clearCachedContent?(): void;
  /** Hands a finished download, named by the URI from `FileSink.commit`, to another app. */
  openDownload?(localUri: string, mimeType: string): Promise<void>;
  downloadManager?: DownloadManager;
  /** Present where there is a mouse and a keyboard. */
  desktopInput?: DesktopInput;
}
