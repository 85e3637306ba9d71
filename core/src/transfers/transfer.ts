import type { ErrorCode } from '../contract/errors';
import type { LinkMode } from '../link/node-connection';

/** `action` is a rename, move, copy, delete, restore or new folder that waits for a connection. */
export type TransferDirection = 'upload' | 'download' | 'nodeToNode' | 'action';
export type TransferState = 'queued' | 'running' | 'paused' | 'failed' | 'done' | 'cancelled';
/** Why a transfer makes no progress. Only `retry` counts toward the retry limit. */
export type WaitReason = 'network' | 'node' | 'retry';

/** An immutable snapshot. An unchanged transfer keeps its object identity between store updates. */
export interface Transfer {
  id: string;
  direction: TransferDirection;
  /** The file's name, or for an action a sentence such as `Rename a.txt to b.txt`. */
  name: string;
  /** The space that is written to; for a download, the space that is read. */
  spaceId: string;
  /** Null until an upload is stored. */
  fileId: string | null;
  /** The version that a finished upload stored, which is the base of the next edit. */
  fileVersion?: number;
  /** The source of an upload, or the final URI of a finished download. Otherwise empty. */
  localUri: string;
  sourceNodeId: string | null;
  /** For a download, the node that holds the file. */
  targetNodeId: string;
  totalBytes: number;
  doneBytes: number;
  bytesPerSecond: number;
  /** Null until a link has carried the transfer. */
  mode: LinkMode | null;
  state: TransferState;
  waitReason: WaitReason | null;
  /** User-facing message of the last failure. */
  error: string | null;
  errorCode: ErrorCode | null;
  /** Failed attempts since the last confirmed chunk. */
  attempts: number;
  createdAt: string;
}

/** Totals of the whole queue, so that a badge or header need not scan it. */
export interface TransferSummary {
  countByState: Record<TransferState, number>;
  /** Bytes that queued and running transfers have yet to move. */
  remainingBytes: number;
  bytesPerSecond: number;
}

export function isTransferActive({ state }: Transfer): boolean {
  return state === 'queued' || state === 'running';
}

export function summarizeTransfers(
  transfers: readonly Transfer[],
): Omit<TransferSummary, 'bytesPerSecond'> {
  const countByState = { queued: 0, running: 0, paused: 0, failed: 0, done: 0, cancelled: 0 };
  let remainingBytes = 0;
  for (const transfer of transfers) {
    countByState[transfer.state] += 1;
    if (isTransferActive(transfer)) remainingBytes += transfer.totalBytes - transfer.doneBytes;
  }
  return { countByState, remainingBytes };
}
