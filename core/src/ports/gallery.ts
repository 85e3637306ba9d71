import type { BackupSource } from './backup-source';
import type { FileSink } from './local-files';

export interface GalleryAlbum {
  id: string;
  title: string;
}

/** The phone's photo library. */
export interface Gallery extends BackupSource {
  listAlbums(): Promise<GalleryAlbum[]>;
  /** Calls `listener` when assets or the permission may have changed. */
  subscribe(listener: () => void): () => void;
  /** Returns a URI from which an image view can draw the asset. */
  getDisplayUri(assetId: string): string;
  /** Opens a download whose `commit` adds it to the gallery and returns the new asset's id. */
  openSink(name: string): Promise<FileSink>;
  /** Deletes the temporary copies that an earlier process left behind. */
  clearTemporaryFiles(): Promise<void>;
}
