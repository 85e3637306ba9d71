import type { Stream } from '@libp2p/interface';
import type { ByteStream } from '../streams/byte-stream';
import { createFrameDecoder, createProtocolError, type Frame } from './frames';

/** Unread body bytes at which the stream stops granting its sender more window. */
const PAUSE_THRESHOLD_BYTES = 1024 * 1024;

/** Reads the peer's half of a request stream: a head frame, data frames, then end or error. */
export interface MessageReader {
  readHead(): Promise<unknown>;
  body: ByteStream;
  getUnreadBytes(): number;
  /** Drops unread data and makes reads throw `error`, unless the whole message has arrived. */
  fail(error: Error): void;
}

interface MessageReaderOptions {
  maxHeadBytes: number;
  /** The last frame has arrived. It may not have been read yet. */
  onComplete(): void;
  onMalformed(error: unknown): void;
}

export function createMessageReader(stream: Stream, options: MessageReaderOptions): MessageReader {
  const decoder = createFrameDecoder(options.maxHeadBytes, handleFrame);
  const buffers: Uint8Array[] = [];
  let bufferedBytes = 0;
  let head: { value: unknown } | undefined;
  let result: { error?: Error } | undefined;
  let resumeReader = () => {};

  function handleFrame(frame: Frame): void {
    if (result) return;
    if (frame.type === 'head' && !head) {
      head = frame;
    } else if (frame.type === 'data' && head) {
      buffers.push(frame.bytes);
      bufferedBytes += frame.bytes.byteLength;
    } else if (frame.type === 'error' || (frame.type === 'end' && head)) {
      result = frame.type === 'error' ? frame : {};
      options.onComplete();
    } else {
      throw createProtocolError(`unexpected ${frame.type} frame`);
    }
    resumeReader();
  }

  let isResuming = false;

  function pauseIfFull(): void {
    if (bufferedBytes >= PAUSE_THRESHOLD_BYTES && stream.readStatus === 'readable') stream.pause();
  }

  function waitForInput(): Promise<void> {
    return new Promise((resolve) => {
      resumeReader = resolve;
      if (stream.readStatus !== 'paused') return;
      // `resume` delivers the backlog. A pause during it would hold back the window update, and
      // the sender would then idle until the backlog is read.
      isResuming = true;
      stream.resume();
      isResuming = false;
      pauseIfFull();
    });
  }

  async function* readBody(): ByteStream {
    while (true) {
      const buffer = buffers.shift();
      if (buffer) {
        bufferedBytes -= buffer.byteLength;
        yield buffer;
      } else if (result?.error) throw result.error;
      else if (result) return;
      else await waitForInput();
    }
  }

  stream.addEventListener('message', ({ data }) => {
    if (result) return;
    try {
      decoder.decodeBytes(data);
    } catch (error) {
      options.onMalformed(error);
    }
    if (!isResuming) pauseIfFull();
  });

  return {
    async readHead() {
      while (!head) {
        if (result?.error) throw result.error;
        await waitForInput();
      }
      return head.value;
    },
    body: readBody(),
    getUnreadBytes: () => bufferedBytes + decoder.getBufferedBytes() + stream.readBufferLength,
    fail(error) {
      if (result) return;
      result = { error };
      buffers.length = 0;
      bufferedBytes = 0;
      resumeReader();
    },
  };
}
