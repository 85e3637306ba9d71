import type { ByteStream } from '../streams/byte-stream';

export interface ByteRange {
  offset: number;
  /** Absent when the range runs to the end of the content. */
  length?: number;
}

/** Bytes that can be read by range: a file on a node or on remote storage, or a generated archive. */
export interface ContentSource {
  name: string;
  mimeType: string;
  /** Null when unknown. Such a source is only ever read from offset 0. */
  sizeBytes: number | null;
  readRange(range: ByteRange, signal: AbortSignal): ByteStream;
}

export type ContentDisposition = 'inline' | 'attachment';

export interface PublishedContent {
  url: string;
  /** Invalidates `url`. Call it once nothing reads the content any more. */
  release(): void;
}

/** Gives players and downloads an unguessable local URL, with Range support, for a `ContentSource`. */
export interface ContentGateway {
  /** `disposition` defaults to `inline`. Content that could run scripts is always an attachment. */
  publishContent(
    source: ContentSource,
    disposition?: ContentDisposition,
  ): Promise<PublishedContent>;
}
