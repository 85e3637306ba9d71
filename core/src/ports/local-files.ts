import type { ByteStream } from '../streams/byte-stream';

export interface LocalFileStat {
  sizeBytes: number;
  modifiedAtMs: number;
}

/** Content to upload: a picked file, a part of a gallery item, or a file on a node's disk. */
export interface FileSource {
  /** Reads the current size and time; comparing two results detects a changed source. */
  stat(): Promise<LocalFileStat>;
  /** Streams from `offset` to the end of the file. */
  read(offset: number): ByteStream;
}

/** A partial download, which is not visible under its final name until `commit`. */
export interface FileSink {
  /** Bytes written by earlier attempts. */
  getSize(): Promise<number>;
  /** Streams what has been written so far. */
  read(): ByteStream;
  /** Discards everything from `offset`, then appends `content`. */
  write(offset: number, content: ByteStream): Promise<void>;
  /** Makes the file durable and visible without overwriting another. Returns its final URI. */
  commit(file: { modifiedAtMs: number; mimeType: string }): Promise<string>;
  discard(): Promise<void>;
}

/** Files on the device that runs the app. URIs are opaque and stay valid across restarts. */
export interface LocalFiles {
  openSource(localUri: string): Promise<FileSource>;
  /** Frees whatever the platform retained for `localUri`. It never deletes the user's own file. */
  releaseSource(localUri: string): Promise<void>;
  /** Called at sign-out. Also frees what a restart kept from being released. */
  releaseAllSources?(): Promise<void>;
  /** Opens or reopens the partial download `transferId`, whose destination is `relativePath`. */
  openSink(transferId: string, relativePath: string): Promise<FileSink>;
}
