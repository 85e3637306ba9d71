import type {
  RemoteTarget,
  ShellEvent,
  StorageCapabilities,
  TerminalSize,
  TunnelRequest,
  TunnelResponse,
} from '@tuckloft/core/contract/node/remote-routes';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';

export interface RemoteStat {
  isFolder: boolean;
  sizeBytes: number;
  /** NaN when the server reports no time. */
  modifiedAtMs: number;
}

export interface RemoteDirectoryEntry extends RemoteStat {
  name: string;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/** The primitive operations of a file server. Paths are relative to the entry's root directory. */
export interface RemoteStorage {
  capabilities: StorageCapabilities;
  listDirectory(path: string, signal: AbortSignal): Promise<RemoteDirectoryEntry[]>;
  /** Resolves to null when nothing exists at `path`. */
  statPath(path: string, signal: AbortSignal): Promise<RemoteStat | null>;
  /** Reads the whole file when `range` is null. A range is non-empty and lies within the file. */
  readFile(path: string, range: ByteRange | null, signal: AbortSignal): ByteStream;
  /** `content` yields exactly `sizeBytes` bytes, or throws. */
  writeFile(
    path: string,
    content: ByteStream,
    sizeBytes: number,
    signal: AbortSignal,
  ): Promise<void>;
  createDirectory(path: string, signal: AbortSignal): Promise<void>;
  renamePath(path: string, newPath: string, isFolder: boolean, signal: AbortSignal): Promise<void>;
  /** Deletes a directory recursively. */
  deletePath(path: string, isFolder: boolean, signal: AbortSignal): Promise<void>;
}

export interface RemoteShell {
  /** Resolves to the terminal's output, which ends when the shell exits. */
  openShell(
    size: TerminalSize,
    events: AsyncIterable<ShellEvent>,
    signal: AbortSignal,
  ): Promise<ByteStream>;
}

export interface RemoteWebApp {
  forwardRequest(
    request: TunnelRequest,
    body: ByteStream,
    signal: AbortSignal,
  ): Promise<{ response: TunnelResponse; body: ByteStream }>;
}

/** A client of one server. It has the one service that its type offers, and connects on demand. */
export interface RemoteClient {
  storage?: RemoteStorage;
  shell?: RemoteShell;
  webApp?: RemoteWebApp;
  /** Checks the server's identity, then signs in and makes one request. */
  verifyConnection(signal: AbortSignal): Promise<void>;
  close(): void;
}

/** The port to the protocol clients. A node without it offers no remote apps. */
export type RemoteConnector = (target: RemoteTarget) => RemoteClient;
