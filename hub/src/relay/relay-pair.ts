import { createPipeCodec, type PipeCodec } from '@tuckloft/core/contract/pipe-codec';
import type { CancelTimer, Clock } from '@tuckloft/core/ports/clock';
import type { WebSocket } from 'ws';
import type { RelayMeter } from './relay-meter';

export const JOIN_TIMEOUT_MS = 20_000;
/** Links ping at least every 20 seconds, so three silent checks mean that both ends are gone. */
const SILENCE_CHECK_INTERVAL_MS = 30_000;
const MAX_SILENT_CHECKS = 3;
const MAX_BUFFERED_BYTES = 1024 * 1024;
const BULK_BURST_MS = 50;
/** Keystrokes and acknowledgements may run further ahead, so that bulk data does not delay them. */
const SMALL_MESSAGE_BURST_MS = 1_000;
const SMALL_MESSAGE_BYTES = 1024;

/** Copies the messages of two sockets to each other. It holds no key and stores nothing. */
export interface RelayPair {
  attachSocket(socket: WebSocket): void;
  close(): void;
}

interface RelayPairParts {
  clock: Clock;
  countBytes: RelayMeter['countBytes'];
  onClose(): void;
}

interface RelayEnd {
  socket: WebSocket;
  codec: PipeCodec;
  cancelRateTimer?: CancelTimer;
}

function createEnd(socket: WebSocket): RelayEnd {
  const codec = createPipeCodec({
    encodeBase64: (bytes) => Buffer.from(bytes).toString('base64'),
    decodeBase64: (text) => Buffer.from(text, 'base64'),
  });
  return { socket, codec };
}

export function createRelayPair({ clock, countBytes, onClose }: RelayPairParts): RelayPair {
  const ends: RelayEnd[] = [];
  let silentCheckCount = 0;
  let isClosed = false;
  let cancelTimeout = clock.setTimeout(close, JOIN_TIMEOUT_MS);

  function close(): void {
    if (isClosed) return;
    isClosed = true;
    cancelTimeout();
    for (const { socket, cancelRateTimer } of ends) {
      cancelRateTimer?.();
      socket.terminate();
    }
    onClose();
  }

  function checkSilence(): void {
    if (silentCheckCount === MAX_SILENT_CHECKS) return close();
    silentCheckCount += 1;
    cancelTimeout = clock.setTimeout(checkSilence, SILENCE_CHECK_INTERVAL_MS);
  }

  /** `source` is read only while `target` keeps up and the account is within its rate. */
  function forwardMessages(source: RelayEnd, target: RelayEnd): void {
    function updateFlow(): void {
      const isBlocked = source.cancelRateTimer || target.socket.bufferedAmount > MAX_BUFFERED_BYTES;
      if (isBlocked) source.socket.pause();
      else if (source.socket.isPaused) source.socket.resume();
    }

    source.socket.on('message', (message: Buffer, isBinary) => {
      if (isClosed) return;
      silentCheckCount = 0;
      const bytes = source.codec.decodeMessage(isBinary ? message : message.toString());
      target.socket.send(target.codec.encodeMessage(bytes), updateFlow);
      const burstMs = bytes.length <= SMALL_MESSAGE_BYTES ? SMALL_MESSAGE_BURST_MS : BULK_BURST_MS;
      const delayMs = countBytes(bytes.length).backlogMs - burstMs;
      if (delayMs > 0) {
        source.cancelRateTimer ??= clock.setTimeout(() => {
          source.cancelRateTimer = undefined;
          updateFlow();
        }, delayMs);
      }
      updateFlow();
    });
    updateFlow();
  }

  return {
    attachSocket(socket) {
      socket.pause();
      socket.on('close', close).on('error', close);
      ends.push(createEnd(socket));
      const [first, second] = ends;
      if (!first || !second) return;
      cancelTimeout();
      checkSilence();
      forwardMessages(first, second);
      forwardMessages(second, first);
    },
    close,
  };
}
