export interface PickedFile {
  /** Opened with `LocalFiles.openSource`, and freed with `releaseSource`. */
  localUri: string;
  /** The name, preceded by its folders when a folder was picked: `Trip/Day 1/a.jpg`. */
  relativePath: string;
  sizeBytes: number;
  mimeType?: string;
}

export interface PickedItems {
  files: PickedFile[];
  /** Relative paths of the picked folders that contain nothing. */
  emptyFolderPaths: string[];
}
