import type { Clock } from '../ports/clock';

const MIN_WINDOW_BYTES = 128 * 1024;
const INITIAL_WINDOW_BYTES = 512 * 1024;
/** Half of the 16 MiB at which Android's WebSocket and browsers' data channels fail. */
export const MAX_WINDOW_BYTES = 8 * 1024 * 1024;
/** Keystrokes and other small writes may exceed the window by a margin instead of waiting. */
const SMALL_WRITE_BYTES = 1024;
const PINGS_PER_WINDOW = 8;
const MAX_WRITE_BYTES = MAX_WINDOW_BYTES / PINGS_PER_WINDOW;
const SMALL_WRITE_MARGIN_BYTES = 2 * MAX_WRITE_BYTES;
/** Queueing delay, on top of the base round-trip time, that the window aims for. */
const TARGET_DELAY_MS = 100;
const BASE_LIFETIME_MS = 15_000;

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
  /** Calls `write` once the window has capacity. Streams share the window by fair queueing. */
  scheduleWrite(flow: Flow, byteCount: number, write: () => void): Promise<void>;
  /** The largest write that suits the current window. */
  getWriteBytes(): number;
  countWrittenBytes(byteCount: number): void;
  sendPing(): void;
  handlePong(): void;
  hasPendingPing(): boolean;
  /** Resolves every waiting and later write without calling it. */
  close(): void;
}

interface PendingWrite {
  finishTime: number;
  byteCount: number;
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
  let baseMeasuredAt = clock.now();
  let lastPongAt = clock.now();
  let isDraining = false;
  let isClosed = false;
  let virtualTime = 0;

  function sendPing(): void {
    pendingPings.push({ sentAt: clock.now(), writtenBytes });
    pingedBytes = writtenBytes;
    writePing();
  }

  function pingIfDue(): void {
    if (writtenBytes - pingedBytes >= windowBytes / PINGS_PER_WINDOW) sendPing();
  }

  function hasCapacityFor(byteCount: number): boolean {
    const inFlightBytes = writtenBytes - acknowledgedBytes;
    if (byteCount <= SMALL_WRITE_BYTES)
      return inFlightBytes < windowBytes + SMALL_WRITE_MARGIN_BYTES;
    return !isDraining && inFlightBytes < windowBytes;
  }

  function runPendingWrites(): void {
    pingIfDue();
    let nextWrite = pendingWrites.at(-1);
    while (nextWrite && hasCapacityFor(nextWrite.byteCount)) {
      pendingWrites.pop();
      virtualTime = Math.max(virtualTime, nextWrite.finishTime);
      nextWrite.write();
      nextWrite.resolve();
      pingIfDue();
      nextWrite = pendingWrites.at(-1);
    }
  }

  /** A fast link that never fills its window still gains from larger writes and fewer pings. */
  function canUseLargerWindow(deliveredBytes: number): boolean {
    const bytesPerMs = deliveredBytes / Math.max(clock.now() - lastPongAt, 1);
    return !isDraining && (pendingWrites.length > 0 || bytesPerMs * TARGET_DELAY_MS > windowBytes);
  }

  /** Over one round trip, moves the window half of the way to the size that gives the target delay. */
  function adjustWindow(roundTripMs: number, deliveredBytes: number): void {
    baseRoundTripMs = Math.min(baseRoundTripMs, roundTripMs);
    const headroomMs = baseRoundTripMs + TARGET_DELAY_MS - roundTripMs;
    // The path itself may have become longer. Only an empty queue can show that.
    if (headroomMs < TARGET_DELAY_MS / 2)
      isDraining ||= clock.now() - baseMeasuredAt > BASE_LIFETIME_MS;
    if (headroomMs > 0 && !canUseLargerWindow(deliveredBytes)) return;
    const growthBytes = deliveredBytes * Math.min(headroomMs / roundTripMs / 2, 1);
    windowBytes = Math.min(Math.max(windowBytes + growthBytes, MIN_WINDOW_BYTES), MAX_WINDOW_BYTES);
  }

  function remeasureBaseRoundTrip(): void {
    isDraining = false;
    baseRoundTripMs = Infinity;
    baseMeasuredAt = clock.now();
    sendPing();
  }

  return {
    scheduleWrite(flow, byteCount, write) {
      if (isClosed) return Promise.resolve();
      const startTime = Math.max(flow.finishTime, virtualTime);
      flow.finishTime = startTime + byteCount;
      // A small write goes ahead of the bulk writes that are due at the same virtual time.
      const finishTime = byteCount <= SMALL_WRITE_BYTES ? startTime - 1 : flow.finishTime;
      return new Promise((resolve) => {
        const index = pendingWrites.findIndex((pending) => pending.finishTime <= finishTime);
        const insertIndex = index < 0 ? pendingWrites.length : index;
        pendingWrites.splice(insertIndex, 0, { finishTime, byteCount, write, resolve });
        runPendingWrites();
      });
    },
    getWriteBytes: () => Math.floor(windowBytes / PINGS_PER_WINDOW),
    countWrittenBytes(byteCount) {
      writtenBytes += byteCount;
    },
    sendPing,
    handlePong() {
      const ping = pendingPings.shift();
      if (!ping) return;
      adjustWindow(Math.max(clock.now() - ping.sentAt, 1), ping.writtenBytes - acknowledgedBytes);
      acknowledgedBytes = ping.writtenBytes;
      lastPongAt = clock.now();
      if (isDraining && pendingPings.length === 0) remeasureBaseRoundTrip();
      runPendingWrites();
    },
    hasPendingPing: () => pendingPings.length > 0,
    close() {
      isClosed = true;
      for (const pendingWrite of pendingWrites.splice(0)) pendingWrite.resolve();
    },
  };
}
