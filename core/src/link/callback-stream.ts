import './promise-polyfill';
import type { Logger, MessageStreamDirection } from '@libp2p/interface';
import { AbstractMessageStream, type SendResult } from '@libp2p/utils';
import type { Uint8ArrayList } from 'uint8arraylist';

type Bytes = Uint8Array | Uint8ArrayList;

interface StreamCallbacks {
  onWrite(bytes: Bytes): void;
  onClose(): void;
}

/** libp2p's own logger allocates several closures for every stream, even when it is disabled. */
export const silentLogger: Logger = Object.assign(() => {}, {
  enabled: false,
  error() {},
  trace() {},
  newScope: () => silentLogger,
});

/** Presents two callbacks as the stream that Noise and yamux run on. Input goes to `onData`. */
export class CallbackStream extends AbstractMessageStream {
  private readonly callbacks: StreamCallbacks;

  constructor(direction: MessageStreamDirection, callbacks: StreamCallbacks) {
    super({ direction, log: silentLogger });
    this.callbacks = callbacks;
  }

  /** Never throws, because yamux also writes from microtasks that can run after a close. */
  override send(bytes: Bytes): boolean {
    return this.sendData(bytes).canSendMore;
  }

  sendData(bytes: Bytes): SendResult {
    if (this.status === 'open') this.callbacks.onWrite(bytes);
    return { sentBytes: bytes.byteLength, canSendMore: true };
  }

  sendReset(): void {
    this.callbacks.onClose();
  }

  // Backpressure is applied per request, so the stream under all requests is never paused.
  sendPause(): void {}
  sendResume(): void {}

  async close(): Promise<void> {
    this.callbacks.onClose();
    this.onTransportClosed();
  }
}
