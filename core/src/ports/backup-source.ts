import type { FileSource } from './local-files';

/** `limited`: the user shares only some items, and listings hold just those. */
export type SourcePermission = 'undetermined' | 'denied' | 'limited' | 'granted';

export type AssetType = 'photo' | 'video' | 'file';

/** Why the bytes that the platform gives may be less than the whole original. */
export type AssetLimitation =
  'reducedCopy' | 'editWithoutOriginal' | 'locationRemoved' | 'hiddenParts' | 'hiddenPartsUnknown';

/** `recentlyDeleted`: recoverable for 30 days, and also deleted from iCloud Photos. */
export type DeletionEffect = 'permanent' | 'recentlyDeleted';

export interface SourceAsset {
  id: string;
  name: string;
  type: AssetType;
  createdAtMs: number | null;
  /** An opaque value that changes when the content may have changed. */
  revision: string;
}

export interface AssetPart {
  name: string;
  source: FileSource;
}

export interface OpenAsset {
  /** The main file first, then companions such as a Live Photo's clip. */
  parts: AssetPart[];
  limitation: AssetLimitation | null;
  /** Returns a JPEG frame of a video. Absent where the platform cannot decode one. */
  readVideoFrame?(): Promise<Uint8Array>;
  /** Deletes the temporary copies behind `parts`. */
  close(): Promise<void>;
}

export interface AssetDeleter {
  effect: DeletionEffect;
  /** May show a system dialog, and may delete only some. `getRevision` tells what is really gone. */
  deleteAssets(assetIds: string[]): Promise<void>;
}

/** Something to back up: a photo gallery, or a directory, whose asset ids are relative paths. */
export interface BackupSource {
  getPermission(): Promise<SourcePermission>;
  /** Shows the system's prompt; with limited access, its picker of shared items. */
  requestPermission(): Promise<void>;
  /** Yields every asset, or those of one album, in pages and in any order. */
  listAssets(albumId?: string): AsyncIterable<SourceAsset[]>;
  /** Returns the asset's current revision, or null when the asset no longer exists. */
  getRevision(assetId: string): Promise<string | null>;
  /** Throws `disk_full` when a temporary copy is needed and does not fit. */
  openAsset(asset: SourceAsset): Promise<OpenAsset>;
  /** Null where the platform does not allow deleting. */
  deleter: AssetDeleter | null;
}

export function isReadable(permission: SourcePermission): boolean {
  return permission === 'granted' || permission === 'limited';
}
