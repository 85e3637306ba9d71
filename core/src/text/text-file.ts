import { TuckloftError } from '../contract/errors';
import type { ContentSource } from '../gateway/content-gateway';
import { collectBytes } from '../streams/byte-stream';

export const MAX_TEXT_BYTES = 2_000_000;

const TEXT_MIME_TYPE_PATTERN =
  /^text\/|^application\/(json5?|xml|toml|yaml|sql|x-sql|x-sh|x-subrip|node)$/;
/** Text formats for which the `mime` package has no type. */
const TEXT_NAME_PATTERN =
  /\.(cfg|env|gitignore|go|properties|py|rb|service)$|^(readme|licen[cs]e)$/i;

export function isTextFile(file: { name: string; mimeType: string }): boolean {
  return TEXT_MIME_TYPE_PATTERN.test(file.mimeType) || TEXT_NAME_PATTERN.test(file.name);
}

export function assertTextSize(sizeBytes: number): void {
  if (sizeBytes > MAX_TEXT_BYTES) {
    throw new TuckloftError('unsupported', 'Text over 2 MB is too large to edit here');
  }
}

function createEncodingError(cause?: unknown): TuckloftError {
  const message = 'This file is not UTF-8 text, so editing it here could damage it';
  return new TuckloftError('unsupported', message, { cause });
}

/** Keeps the byte-order mark and line endings, so that encoding the result gives `bytes` again. */
export function decodeTextFile(bytes: Uint8Array): string {
  // UTF-16 without a byte-order mark can be valid UTF-8, with a NUL in every other byte.
  if (bytes.includes(0)) throw createEncodingError();
  try {
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
  } catch (cause) {
    throw createEncodingError(cause);
  }
}

/** Throws `unsupported`, with the reason, for content that is too large or not UTF-8. */
export async function readTextFile(source: ContentSource, signal: AbortSignal): Promise<string> {
  assertTextSize(source.sizeBytes ?? 0);
  const bytes = await collectBytes(source.readRange({ offset: 0 }, signal), MAX_TEXT_BYTES);
  return decodeTextFile(bytes);
}
