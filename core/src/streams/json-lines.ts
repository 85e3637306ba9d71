import { concat, fromString, toString } from 'uint8arrays';
import type * as z from 'zod';
import { TuckloftError } from '../contract/errors';
import { MAX_REQUEST_BYTES } from '../rules/limits';
import type { ByteStream } from './byte-stream';

const NEWLINE_BYTE = 0x0a;

export function encodeJsonLine(value: unknown): Uint8Array {
  return encodeJsonLines([value]);
}

export function encodeJsonLines(values: unknown[]): Uint8Array {
  return fromString(values.map((value) => `${JSON.stringify(value)}\n`).join(''));
}

/** Yields each newline-terminated line. An unterminated last line is an incomplete write and is dropped. */
async function* splitLines(stream: ByteStream): AsyncGenerator<string> {
  let pending: Uint8Array = new Uint8Array();
  for await (const buffer of stream) {
    pending = pending.byteLength === 0 ? buffer : concat([pending, buffer]);
    const lastNewlineIndex = pending.lastIndexOf(NEWLINE_BYTE);
    if (lastNewlineIndex >= 0) yield* toString(pending.subarray(0, lastNewlineIndex)).split('\n');
    pending = pending.subarray(lastNewlineIndex + 1);
    if (pending.byteLength > MAX_REQUEST_BYTES) throw new TuckloftError('request_too_large');
  }
}

export async function* decodeJsonLines<Value>(
  stream: ByteStream,
  schema: z.ZodType<Value>,
): AsyncGenerator<Value> {
  for await (const line of splitLines(stream)) yield schema.parse(JSON.parse(line));
}
