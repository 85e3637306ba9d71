import type { Stream } from '@libp2p/interface';
import type { Uint8ArrayList } from 'uint8arraylist';
import { toErrorBody, TuckloftError } from '../contract/errors';
import { MAX_REQUEST_BYTES } from '../rules/limits';
import type { ByteStream } from '../streams/byte-stream';
import { encodeFrame, encodeJsonFrame, FrameType, MAX_PAYLOAD_BYTES } from './frames';
import { createMessageReader, type MessageReader } from './message-reader';
import type { Flow, SendWindow } from './send-window';

/** Shared by all streams, because capturing a stack trace for each request is measurably slow. */
const STREAM_CLOSED_ERROR = new TuckloftError('connection_lost');

/** One request and its response. The caller closes it when the response is complete. */
export interface RequestStream extends Omit<MessageReader, 'fail'> {
  /** Writes the head, the body and the end frame. Rejects when the stream closes first. */
  writeMessage(head: unknown, body?: ByteStream): Promise<void>;
  writeError(error: unknown): void;
  /** Resets the stream. Unfinished reads and writes throw `error`. */
  close(error?: Error): void;
  closed: Promise<void>;
}

export function toError(thrown: unknown): Error {
  return thrown instanceof Error ? thrown : new Error(String(thrown));
}

export function createRequestStream(stream: Stream, sendWindow: SendWindow): RequestStream {
  const isCaller = stream.direction === 'outbound';
  const flow: Flow = { finishTime: 0 };
  let closeError: Error | undefined;

  const reader = createMessageReader(stream, {
    maxHeadBytes: isCaller ? MAX_PAYLOAD_BYTES : MAX_REQUEST_BYTES,
    onComplete() {
      if (isCaller) close();
    },
    // The serving side keeps the stream open, so that it can answer with the error.
    onMalformed: (error) => (isCaller ? close(toError(error)) : reader.fail(toError(error))),
  });

  function close(error: Error = STREAM_CLOSED_ERROR): void {
    if (closeError) return;
    closeError = error;
    reader.fail(error);
    stream.abort(error);
  }

  function writeFrame(frame: Uint8ArrayList): void {
    if (!closeError) stream.send(frame);
  }

  async function writeBuffer(buffer: Uint8Array): Promise<void> {
    for (let offset = 0; offset < buffer.byteLength;) {
      const payload = buffer.subarray(offset, offset + sendWindow.getWriteBytes());
      offset += payload.byteLength;
      await sendWindow.scheduleWrite(flow, payload.byteLength, () =>
        writeFrame(encodeFrame(FrameType.data, payload)),
      );
      // A rejection means that the stream closed, which the next line reports with its cause.
      if (stream.writableNeedsDrain) await stream.onDrain().catch(() => close());
      if (closeError) throw closeError;
    }
  }

  return {
    readHead: reader.readHead,
    body: reader.body,
    getUnreadBytes: reader.getUnreadBytes,
    async writeMessage(head, body) {
      writeFrame(encodeJsonFrame(FrameType.head, head));
      if (body) for await (const buffer of body) await writeBuffer(buffer);
      writeFrame(encodeFrame(FrameType.end));
    },
    writeError: (error) => writeFrame(encodeJsonFrame(FrameType.error, toErrorBody(error))),
    close,
    closed: new Promise((resolve) => {
      stream.addEventListener('close', () => {
        close();
        resolve();
      });
    }),
  };
}
