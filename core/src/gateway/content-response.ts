import parseRange from 'range-parser';
import type { ByteStream } from '../streams/byte-stream';
import type { ByteRange, ContentDisposition, ContentSource } from './content-gateway';
import { prependBytes, type HttpHeaders } from './http-head';

const FIRST_SEGMENT_BYTES = 512 * 1024;
const PDF_MIME_TYPE = 'application/pdf';
/** Subtypes with a `+xml` suffix do not match, which excludes SVG. */
const MEDIA_MIME_TYPE_PATTERN = /^(image|video|audio)\/[\w.-]+$/;

export interface ContentRequest {
  method: string;
  rangeHeader: string | null;
}

export interface ContentResponse {
  status: number;
  headers: HttpHeaders;
  body: ByteStream | null;
}

/** True for the types that a browser displays without running their scripts on the page's origin. */
export function isSafeToDisplay(mimeType: string): boolean {
  return mimeType === PDF_MIME_TYPE || MEDIA_MIME_TYPE_PATTERN.test(mimeType);
}

export function createEmptyResponse(status: number, headers: HttpHeaders = []): ContentResponse {
  return { status, headers: [...headers, ['content-length', '0']], body: null };
}

/** Encodes an RFC 8187 value, which reserves four characters that `encodeURIComponent` keeps. */
function encodeFileName(name: string): string {
  return encodeURIComponent(name).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
}

function getContentHeaders(source: ContentSource, disposition: ContentDisposition): HttpHeaders {
  const isInline = disposition === 'inline' && isSafeToDisplay(source.mimeType);
  const fileName = `filename*=UTF-8''${encodeFileName(source.name)}`;
  const headers: HttpHeaders = [
    ['content-type', isInline ? source.mimeType : 'application/octet-stream'],
    ['content-disposition', `${isInline ? 'inline' : 'attachment'}; ${fileName}`],
    ['x-content-type-options', 'nosniff'],
    ['cache-control', 'no-store'],
    ['referrer-policy', 'no-referrer'],
  ];
  // Browsers isolate their PDF viewers themselves, and do not start them in a sandbox.
  if (source.mimeType !== PDF_MIME_TYPE) {
    headers.push(['content-security-policy', 'sandbox allow-downloads']);
  }
  return headers;
}

/** `range` is null when the response has no body. */
function selectRange(
  sizeBytes: number | null,
  rangeHeader: string | null,
): { status: number; headers: HttpHeaders; range: ByteRange | null } {
  if (sizeBytes === null) return { status: 200, headers: [], range: { offset: 0 } };
  const ranges = parseRange(sizeBytes, rangeHeader ?? '', { combine: true });
  if (ranges === -1) {
    const { status, headers } = createEmptyResponse(416, [
      ['content-range', `bytes */${sizeBytes}`],
    ]);
    return { status, headers, range: null };
  }
  // RFC 9110 lets a server ignore a malformed header, another unit and multiple ranges.
  const [requested] = ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges : [];
  const { start, end } = requested ?? { start: 0, end: sizeBytes - 1 };
  const length = end - start + 1;
  const headers: HttpHeaders = [
    ['accept-ranges', 'bytes'],
    ['content-length', String(length)],
  ];
  if (requested) headers.push(['content-range', `bytes ${start}-${end}/${sizeBytes}`]);
  return {
    status: requested ? 206 : 200,
    headers,
    range: length > 0 ? { offset: start, length } : null,
  };
}

/**
 * Reads a range in segments of doubling length. A player asks for the rest of the file and abandons
 * the request at each seek, and whatever the source has already sent delays the next one.
 */
async function* readInSegments(
  source: ContentSource,
  { offset, length = 0 }: ByteRange,
  signal: AbortSignal,
): ByteStream {
  let doneBytes = 0;
  while (doneBytes < length) {
    const segmentBytes = Math.min(Math.max(doneBytes, FIRST_SEGMENT_BYTES), length - doneBytes);
    yield* source.readRange({ offset: offset + doneBytes, length: segmentBytes }, signal);
    doneBytes += segmentBytes;
  }
}

/** Resolves once the first bytes have arrived, so an unreadable source rejects before any header is sent. */
export async function createContentResponse(
  content: { source: ContentSource; disposition: ContentDisposition },
  request: ContentRequest,
  signal: AbortSignal,
): Promise<ContentResponse> {
  if (request.method !== 'GET' && request.method !== 'HEAD') {
    return createEmptyResponse(405, [['allow', 'GET, HEAD']]);
  }
  const { source, disposition } = content;
  const { status, range, ...selection } = selectRange(source.sizeBytes, request.rangeHeader);
  const headers = [...getContentHeaders(source, disposition), ...selection.headers];
  if (!range || request.method === 'HEAD') return { status, headers, body: null };

  const stream =
    status === 206 ? readInSegments(source, range, signal) : source.readRange(range, signal);
  const iterator = stream[Symbol.asyncIterator]();
  const first = await iterator.next();
  return { status, headers, body: first.done ? null : prependBytes(first.value, iterator) };
}
