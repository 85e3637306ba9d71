import type { IncomingMessage } from 'node:http';
import { pipeline } from 'node:stream';
import { constants, createBrotliDecompress, createUnzip } from 'node:zlib';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';

const MAX_PENDING_CHARACTER_COUNT = 256 * 1024;

// Flushing at the end accepts the empty body of a HEAD or 304 response.
const createInflater = () => createUnzip({ finishFlush: constants.Z_SYNC_FLUSH });
const DECODER_FACTORIES = new Map([
  ['gzip', createInflater],
  ['deflate', createInflater],
  ['br', () => createBrotliDecompress({ finishFlush: constants.BROTLI_OPERATION_FLUSH })],
]);

/**
 * Decodes the body, because routers send compressed files unasked and a service worker's response
 * is never decoded. Applies `rewriteText` to HTML pages.
 */
export function transformResponseBody(
  response: IncomingMessage,
  originalHeaders: Record<string, string>,
  rewriteText: (text: string) => string,
): { headers: Record<string, string>; body: ByteStream } {
  const headers = { ...originalHeaders };
  let body: ByteStream = response;

  const decoder = DECODER_FACTORIES.get(headers['content-encoding'] ?? '')?.();
  if (decoder) {
    // `pipeline` destroys the decoder with any error, so its reader receives that error.
    body = pipeline(response, decoder, () => undefined);
    delete headers['content-encoding'];
  }
  const isHtml = /^text\/html\b/i.test(headers['content-type'] ?? '');
  const isDownload =
    response.statusCode === 206 || /^attachment/i.test(headers['content-disposition'] ?? '');
  if (isHtml && !isDownload && !headers['content-encoding']) {
    body = rewriteHtml(body, rewriteText);
  }
  if (body !== response) delete headers['content-length'];
  return { headers, body };
}

/** Latin-1 maps every byte to one character, so text in any ASCII-based encoding is preserved. */
async function* rewriteHtml(body: ByteStream, rewriteText: (text: string) => string): ByteStream {
  let pending = '';
  for await (const bytes of body) {
    pending += Buffer.from(bytes).toString('latin1');
    // No URL contains `>`, so splitting after it never divides one.
    const splitIndex =
      pending.length > MAX_PENDING_CHARACTER_COUNT ? pending.length : pending.lastIndexOf('>') + 1;
    yield Buffer.from(rewriteText(pending.slice(0, splitIndex)), 'latin1');
    pending = pending.slice(splitIndex);
  }
  yield Buffer.from(rewriteText(pending), 'latin1');
}
