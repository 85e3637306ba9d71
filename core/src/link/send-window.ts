import type { Clock } from '../ports/clock';

const MIN_WINDOW_BYTES = 128 * 1024;
const INITIAL_WINDOW_BYTES = 512 * 1024;
/** Half of the 16 MiB at which Android's WebSocket and browsers' data channels fail. */
export const MAX_WINDOW_BYTES = 8 * 1024 * 1024;
const MAX_WRITE_BYTES = 256 * 1024;
const PINGS_PER_WINDOW = 4;
/** Queueing delay, on top of the base round-trip time, above which the window shrinks. */
const TARGET_DELAY_MS = 100;

/** The scheduling state of one stream: the virtual time at which its last write finishes. */
export interface Flow {
  finishTime: number;
}

/**
 * Bounds the bytes that a link has in socket buffers and in the relay. A pong acknowledges every
 * byte written before its ping. The window follows the measured delay, so bulk data fills the line
 * and still leaves only a short queue in front of a keystroke or a thumbnail.
 */
export interface SendWindow {
  /** Calls `write` once the window has room. Streams share the window by fair queueing. */
  scheduleWrite(flow: Flow, byteCount: number, write: () => void): Promise<void>;
  /** The largest write that suits the current window. */
  getWriteBytes(): number;
  countWrittenBytes(byteCount: number): void;
  sendPing(): void;
  handlePong(): void;
  hasPendingPing(): boolean;
  /** Resolves every waiting write without calling it. */
  close(): void;
}

interface PendingWrite {
  finishTime: number;
  write(): void;
  resolve(): void;
}

export function createSendWindow(clock: Clock, writePing: () => void): SendWindow {
  const pendingPings: { sentAt: number; writtenBytes: number }[] = [];
  /** Sorted by descending `finishTime`, so the next write is the last item. */
  const pendingWrites: PendingWrite[] = [];
  let windowBytes = INITIAL_WINDOW_BYTES;
  let writtenBytes = 0;
  let pingedBytes = 0;
  let acknowledgedBytes = 0;
  let baseRoundTripMs = Infinity;
  let virtualTime = 0;

  function sendPing(): void {
    pendingPings.push({ sentAt: clock.now(), writtenBytes });
    pingedBytes = writtenBytes;
    writePing();
  }

  function pingIfDue(): void {
    if (writtenBytes - pingedBytes >= windowBytes / PINGS_PER_WINDOW) sendPing();
  }

  function runPendingWrites(): void {
    pingIfDue();
    while (writtenBytes - acknowledgedBytes < windowBytes) {
      const pendingWrite = pendingWrites.pop();
      if (!pendingWrite) return;
      virtualTime = pendingWrite.finishTime;
      pendingWrite.write();
      pendingWrite.resolve();
      pingIfDue();
    }
  }

  function adjustWindow(roundTripMs: number, deliveredBytes: number): void {
    baseRoundTripMs = Math.min(baseRoundTripMs, roundTripMs);
    const delayMs = roundTripMs - baseRoundTripMs;
    if (delayMs <= TARGET_DELAY_MS) {
      const isWindowLimited = pendingWrites.length > 0;
      if (isWindowLimited) windowBytes = Math.min(windowBytes + deliveredBytes, MAX_WINDOW_BYTES);
    } else if (windowBytes > MIN_WINDOW_BYTES) {
      windowBytes = Math.max(windowBytes - deliveredBytes / 2, MIN_WINDOW_BYTES);
    } else {
      // A delay that remains at the smallest window belongs to the path.
      baseRoundTripMs += delayMs / 8;
    }
  }

  return {
    scheduleWrite(flow, byteCount, write) {
      const finishTime = Math.max(flow.finishTime, virtualTime) + byteCount;
      flow.finishTime = finishTime;
      return new Promise((resolve) => {
        const index = pendingWrites.findIndex((pending) => pending.finishTime <= finishTime);
        const insertIndex = index < 0 ? pendingWrites.length : index;
        pendingWrites.splice(insertIndex, 0, { finishTime, write, resolve });
        runPendingWrites();
      });
    },
    getWriteBytes: () => Math.min(Math.floor(windowBytes / PINGS_PER_WINDOW), MAX_WRITE_BYTES),
    countWrittenBytes(byteCount) {
      writtenBytes += byteCount;
    },
    sendPing,
    handlePong() {
      const ping = pendingPings.shift();
      if (!ping) return;
      adjustWindow(Math.max(clock.now() - ping.sentAt, 0), ping.writtenBytes - acknowledgedBytes);
      acknowledgedBytes = ping.writtenBytes;
      runPendingWrites();
    },
    hasPendingPing: () => pendingPings.length > 0,
    close() {
      for (const pendingWrite of pendingWrites.splice(0)) pendingWrite.resolve();
    },
  };
}
