import type { Stream } from '@libp2p/interface';
import { yamux } from '@libp2p/yamux';
import type { Uint8ArrayList } from 'uint8arraylist';
import { toErrorBody, TuckloftError } from '../contract/errors';
import type { Clock } from '../ports/clock';
import { CallbackStream } from './callback-stream';
import { createFrameDecoder, encodeFrame, encodeJsonFrame, FrameType, type Frame } from './frames';
import { startHeartbeat } from './heartbeat';
import type { NetworkParts } from './network-parts';
import { createReadBatcher } from './read-batcher';
import { createRequestStream, type RequestStream } from './request-stream';
import type { SecureChannel } from './secure-channel';
import { createSendWindow } from './send-window';
import { createWriteBatcher } from './write-batcher';

export const MAX_CONCURRENT_REQUESTS = 512;
/** Unread bytes of all requests together, above which the largest backlog is dropped. */
export const MAX_UNREAD_BYTES = 160 * 1024 * 1024;
const UNREAD_CHECK_INTERVAL_BYTES = 8 * 1024 * 1024;
/** yamux does not negotiate the first window, so both ends must use this value. */
const STREAM_WINDOW_BYTES = 3 * 1024 * 1024;
const MAX_CONTROL_BYTES = 64 * 1024;
/** Time that a refused peer has to read the reason and close the pipe. */
const REFUSAL_TIMEOUT_MS = 5_000;
const TAMPERED_MESSAGE = 'The connection was closed because data was altered on the way';

interface LinkOptions {
  channel: SecureChannel;
  network: Pick<NetworkParts, 'deferTask'>;
  clock: Clock;
  /** Calling side: the node has accepted this device. */
  onAccept?(): void;
  /** Serving side. */
  onRequest?(request: RequestStream): void;
}

/** Concurrent request streams and one control stream over a secure channel. */
export interface Link {
  /** Serving side: opens the control stream. It precedes `accept` and `refuse`. */
  openControlStream(): Promise<void>;
  accept(): void;
  /** Ends every request and closes the link. The peer's requests fail with `error`. */
  refuse(error: TuckloftError): void;
  openRequestStream(): Promise<RequestStream>;
  checkLiveness(): void;
  /** Closes the pipe. Unfinished requests fail with `error`. */
  close(error?: TuckloftError): void;
  closed: Promise<TuckloftError>;
}

export function createLink({ channel, network, clock, onAccept, onRequest }: LinkOptions): Link {
  const isCaller = channel.stream.direction === 'outbound';
  const requests = new Set<RequestStream>();
  let controlStream: Stream | undefined;
  let isAccepted = false;
  let closeError: TuckloftError | undefined;
  let bytesSinceUnreadCheck = 0;
  let resolveClosed: (error: TuckloftError) => void;
  const closed = new Promise<TuckloftError>((resolve) => (resolveClosed = resolve));

  const sendWindow = createSendWindow(clock, () => writeControl(encodeFrame(FrameType.ping)));
  const heartbeat = startHeartbeat({
    clock,
    sendWindow,
    isIdle: () => requests.size === 0,
    onTimeout: () => close(),
  });
  const batchWrite = createWriteBatcher(network.deferTask, (batch) => {
    if (channel.stream.status === 'open') channel.stream.send(batch);
  });
  const muxerTransport = new CallbackStream(channel.stream.direction, {
    onWrite(bytes) {
      sendWindow.countWrittenBytes(bytes.byteLength);
      batchWrite(bytes);
    },
    onClose: () => close(),
  });
  const muxer = yamux({
    enableKeepAlive: false,
    maxInboundStreams: isCaller ? 1 : MAX_CONCURRENT_REQUESTS,
    streamOptions: {
      initialStreamWindowSize: STREAM_WINDOW_BYTES,
      maxStreamWindowSize: STREAM_WINDOW_BYTES,
    },
  })().createStreamMuxer(muxerTransport);

  function closeRequests(error: TuckloftError): void {
    isAccepted = false;
    for (const request of requests) request.close(error);
    sendWindow.close();
  }

  function close(error = new TuckloftError('connection_lost')): void {
    if (closeError) return;
    closeError = error;
    closeRequests(error);
    heartbeat.stop();
    muxer.abort(error);
    channel.stream.abort(error);
    resolveClosed(error);
  }

  function writeControl(frame: Uint8ArrayList): void {
    if (controlStream?.status === 'open') controlStream.send(frame);
  }

  function handleControlFrame(frame: Frame): void {
    if (frame.type === 'ping') writeControl(encodeFrame(FrameType.pong));
    else if (frame.type === 'pong') sendWindow.handlePong();
    else if (frame.type === 'head') onAccept?.();
    else close(frame.type === 'error' ? frame.error : undefined);
  }

  function attachControlStream(stream: Stream): void {
    const decoder = createFrameDecoder(MAX_CONTROL_BYTES, handleControlFrame);
    controlStream = stream;
    stream.maxWriteBufferLength = MAX_CONTROL_BYTES;
    stream.addEventListener('close', () => close());
    stream.addEventListener('message', ({ data }) => {
      try {
        decoder.decodeBytes(data);
      } catch (cause) {
        close(new TuckloftError('connection_lost', undefined, { cause }));
      }
    });
    // Measures the base round-trip time while nothing is queued.
    sendWindow.sendPing();
  }

  function trackRequest(stream: Stream): RequestStream {
    const request = createRequestStream(stream, sendWindow);
    requests.add(request);
    void request.closed.then(() => requests.delete(request));
    return request;
  }

  /** Runs `attachStream` in the same turn as the status check, so it misses no close event. */
  async function openStream<Result>(attachStream: (stream: Stream) => Result): Promise<Result> {
    const stream = closeError ? undefined : await muxer.createStream();
    if (stream?.status !== 'open') throw closeError ?? new TuckloftError('connection_lost');
    return attachStream(stream);
  }

  muxer.addEventListener('stream', ({ detail: stream }) => {
    if (isCaller) attachControlStream(stream);
    else if (isAccepted) onRequest?.(trackRequest(stream));
    else stream.abort(new Error('request on a link that is not accepted'));
  });
  const batchRead = createReadBatcher((data) => {
    heartbeat.recordInput();
    muxerTransport.onData(data);
    bytesSinceUnreadCheck += data.byteLength;
    if (bytesSinceUnreadCheck < UNREAD_CHECK_INTERVAL_BYTES) return;
    bytesSinceUnreadCheck = 0;
    enforceUnreadLimit(requests);
  });
  channel.stream.addEventListener('message', ({ data }) => batchRead(data));
  channel.stream.addEventListener('close', ({ error: cause }) => {
    close(cause && new TuckloftError('connection_lost', TAMPERED_MESSAGE, { cause }));
  });
  if (channel.stream.status !== 'open') close();

  return {
    openControlStream: () => openStream(attachControlStream),
    accept() {
      isAccepted = true;
      writeControl(encodeJsonFrame(FrameType.head, null));
    },
    refuse(error) {
      writeControl(encodeJsonFrame(FrameType.error, toErrorBody(error)));
      closeRequests(error);
      void closed.then(clock.setTimeout(() => close(error), REFUSAL_TIMEOUT_MS));
    },
    openRequestStream: () => openStream(trackRequest),
    checkLiveness: heartbeat.checkNow,
    close,
    closed,
  };
}

/** Each stream's window is bounded, but their sum would still let one peer fill the memory. */
function enforceUnreadLimit(requests: Set<RequestStream>): void {
  const ascending = [...requests].sort(
    (left, right) => left.getUnreadBytes() - right.getUnreadBytes(),
  );
  let totalBytes = 0;
  for (const request of ascending) {
    totalBytes += request.getUnreadBytes();
    if (totalBytes > MAX_UNREAD_BYTES) request.close();
  }
}
