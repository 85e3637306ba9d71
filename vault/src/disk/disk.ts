export interface DiskStat {
  /** Symbolic links, sockets and devices are `other`. They are never followed or indexed. */
  kind: 'file' | 'directory' | 'other';
  sizeBytes: number;
  /** Whole milliseconds since the Unix epoch. A rename keeps it. */
  modifiedAtMs: number;
  /** Identifies the file across renames. Null where the platform does not expose one. */
  inode: string | null;
}

export interface DiskEntry extends DiskStat {
  name: string;
}

export interface DiskFile {
  /** The operating system's descriptor, where the platform exposes one. Valid until `close`. */
  descriptor?: number;
  /** Allocates a block of a `ByteStream`, where the platform can free one early. */
  allocateBlock?: (byteCount: number) => Uint8Array;
  /** Fills `buffer` from `offset`. Returns the byte count, which is short only at the end of the file. */
  read(buffer: Uint8Array, offset: number): Promise<number>;
  /** Writes all of `buffers`, one after another, from `offset`. It may free them afterwards. */
  write(buffers: Uint8Array[], offset: number): Promise<void>;
  /** Shortens the file to `sizeBytes`. */
  truncate(sizeBytes: number): Promise<void>;
  /** A disk may round or ignore the time; `stat` returns what it kept. */
  setModifiedTime(modifiedAtMs: number): Promise<void>;
  stat(): Promise<DiskStat>;
  /** Makes the content durable. The file's name is durable only after `Disk.flushDirectory`. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

/** What a file holds after its flush. */
export interface ReadBack {
  stat: DiskStat;
  contentHash: string;
}

export interface DiskVolume {
  freeBytes: number;
  /** Null when the file system has no limit that a file could reach. */
  maxFileBytes: number | null;
  /** `windows` also applies to FAT, exFAT, NTFS and SMB volumes on other systems. */
  nameRules: 'posix' | 'windows';
}

/**
 * The storage directory of a node. Paths start with `/`, which is that directory; a path with `..`
 * or through a symbolic link fails with `invalid_path`. Other failures are `TuckloftError`s too:
 * `not_found`, `conflict`, `invalid_name`, `file_busy`, `file_too_large`, `disk_full`, `disk_error`.
 * No method creates a missing parent, so nothing is ever written into an empty mount point.
 */
export interface Disk {
  /** False where `flush` and `flushDirectory` cannot reach the hardware. */
  readonly isDurable: boolean;
  getVolume(): Promise<DiskVolume>;
  /** Returns null when nothing is at `path`. */
  stat(path: string): Promise<DiskStat | null>;
  listDirectory(path: string): Promise<DiskEntry[]>;
  /** Succeeds when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** `write` also allows reading, creates a missing file and keeps the content of an existing one. */
  openFile(path: string, mode: 'read' | 'write'): Promise<DiskFile>;
  /**
   * Sets a small file's content and time, flushes it, then reads it back and hashes it. Present where
   * that costs less than the same steps through `openFile`. It may free `buffers`.
   */
  stageFile?: (path: string, buffers: Uint8Array[], modifiedAtMs: number) => Promise<ReadBack>;
  /** Copies blocks that were read into one, and frees them. Present beside `allocateBlock`. */
  joinBlocks?: (blocks: Uint8Array[]) => Uint8Array;
  /** Moves a file or directory atomically. Fails with `conflict` when another is at `toPath`. */
  rename(fromPath: string, toPath: string): Promise<void>;
  /** Moves a file over the file at `toPath`, if there is one. */
  replaceFile(fromPath: string, toPath: string): Promise<void>;
  /** Removes a file or an empty directory (`conflict` otherwise). Succeeds when nothing is there. */
  remove(path: string): Promise<void>;
  /** Makes the creations, renames and removals in one directory durable. */
  flushDirectory(path: string): Promise<void>;
  /** Reports changes to direct children. Returns the unsubscribe function, or null if it cannot watch. */
  watchDirectory(path: string, listener: () => void): (() => void) | null;
}
