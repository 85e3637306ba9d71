import { Uint8ArrayList } from 'uint8arraylist';
import { fromString, toString } from 'uint8arrays';
import { errorBodySchema, fromErrorBody, parseInput, TuckloftError } from '../contract/errors';

/** A frame is one type byte, a 24-bit big-endian payload length, and the payload. */
export const FrameType = { head: 1, data: 2, end: 3, error: 4, ping: 5, pong: 6 } as const;
export type FrameType = (typeof FrameType)[keyof typeof FrameType];

const HEADER_BYTES = 4;
export const MAX_PAYLOAD_BYTES = 2 ** 24 - 1;

export type Frame =
  | { type: 'head'; value: unknown }
  /** Part or all of a data frame's payload, as a view of the received buffer. */
  | { type: 'data'; bytes: Uint8Array }
  | { type: 'error'; error: TuckloftError }
  | { type: 'end' | 'ping' | 'pong' };

export function encodeFrame(type: FrameType, payload?: Uint8Array): Uint8ArrayList {
  const length = payload?.byteLength ?? 0;
  if (length > MAX_PAYLOAD_BYTES) throw new TuckloftError('request_too_large');
  const header = Uint8Array.of(type, length >>> 16, length >>> 8, length);
  return payload ? new Uint8ArrayList(header, payload) : new Uint8ArrayList(header);
}

export function encodeJsonFrame(type: FrameType, value: unknown): Uint8ArrayList {
  return encodeFrame(type, fromString(JSON.stringify(value)));
}

export function createProtocolError(reason: string, cause?: unknown): TuckloftError {
  return new TuckloftError('invalid_request', `The message is not valid: ${reason}`, { cause });
}

export interface FrameDecoder {
  /** Throws a `TuckloftError` on malformed input. */
  decodeBytes(bytes: Uint8Array | Uint8ArrayList): void;
  getBufferedBytes(): number;
}

/** Only JSON payloads are buffered, up to `maxJsonBytes`. Data is passed on as it arrives. */
export function createFrameDecoder(
  maxJsonBytes: number,
  onFrame: (frame: Frame) => void,
): FrameDecoder {
  const pending = new Uint8ArrayList();
  let remainingDataBytes = 0;

  function decodeData(): boolean {
    const payload = pending.sublist(0, Math.min(remainingDataBytes, pending.byteLength));
    pending.consume(payload.byteLength);
    remainingDataBytes -= payload.byteLength;
    for (const bytes of payload) onFrame({ type: 'data', bytes });
    return payload.byteLength > 0;
  }

  function decodeFrame(): boolean {
    if (pending.byteLength < HEADER_BYTES) return false;
    const type = pending.get(0);
    const length = (pending.get(1) << 16) | (pending.get(2) << 8) | pending.get(3);
    if (type === FrameType.data) {
      pending.consume(HEADER_BYTES);
      remainingDataBytes = length;
      return true;
    }
    if (length > maxJsonBytes) throw new TuckloftError('request_too_large');
    if (pending.byteLength < HEADER_BYTES + length) return false;
    const payload = pending.sublist(HEADER_BYTES, HEADER_BYTES + length);
    pending.consume(HEADER_BYTES + length);
    onFrame(parseFrame(type, payload));
    return true;
  }

  return {
    decodeBytes(bytes) {
      pending.append(bytes);
      let hasProgress = true;
      while (hasProgress) hasProgress = remainingDataBytes > 0 ? decodeData() : decodeFrame();
    },
    getBufferedBytes: () => pending.byteLength,
  };
}

function parseFrame(type: number, payload: Uint8ArrayList): Frame {
  switch (type) {
    case FrameType.head:
      return { type: 'head', value: parseJson(payload) };
    case FrameType.error: {
      const errorBody = parseInput(errorBodySchema, parseJson(payload));
      return { type: 'error', error: fromErrorBody(errorBody) };
    }
    case FrameType.end:
      return { type: 'end' };
    case FrameType.ping:
      return { type: 'ping' };
    case FrameType.pong:
      return { type: 'pong' };
    default:
      throw createProtocolError(`unknown frame type ${type}`);
  }
}

function parseJson(payload: Uint8ArrayList): unknown {
  try {
    return JSON.parse(toString(payload.subarray()));
  } catch (cause) {
    throw createProtocolError('malformed JSON', cause);
  }
}
