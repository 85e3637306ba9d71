import { TuckloftError } from '@tuckloft/core/contract/errors';
import * as z from 'zod';
import type { S3Bucket } from './s3-requests';

const listPageSchema = z.object({
  IsTruncated: z.stringbool(),
  NextContinuationToken: z.string().optional(),
  EncodingType: z.string().optional(),
  Contents: z
    .array(z.object({ Key: z.string(), Size: z.coerce.number(), LastModified: z.string() }))
    .default([]),
  CommonPrefixes: z.array(z.object({ Prefix: z.string() })).default([]),
});

export interface S3Page {
  objects: { key: string; sizeBytes: number; modifiedAtMs: number }[];
  /** The keys of the subdirectories. Each ends with a slash. */
  prefixes: string[];
}

/** Lists the objects and subdirectories directly below `prefix`. */
export async function* listPages(
  bucket: S3Bucket,
  prefix: string,
  signal: AbortSignal,
  pageSize = 1000,
): AsyncGenerator<S3Page> {
  const seenTokens = new Set<string>();
  const query: Record<string, string> = {
    'list-type': '2',
    'encoding-type': 'url',
    'max-keys': String(pageSize),
    delimiter: '/',
    prefix,
  };

  while (true) {
    const page = await bucket.fetchDocument({ method: 'GET', query, signal }, listPageSchema);
    // Servers may ignore `encoding-type`. Those that apply it encode a space as `+`.
    const decodeKey = (key: string) =>
      page.EncodingType === 'url' ? decodeURIComponent(key.replaceAll('+', ' ')) : key;
    yield {
      objects: page.Contents.map(({ Key, Size, LastModified }) => ({
        key: decodeKey(Key),
        sizeBytes: Size,
        modifiedAtMs: Date.parse(LastModified),
      })),
      prefixes: page.CommonPrefixes.map(({ Prefix }) => decodeKey(Prefix)),
    };
    if (!page.IsTruncated) return;

    const token = page.NextContinuationToken;
    if (!token || seenTokens.has(token)) {
      throw new TuckloftError('remote_failed', 'The server did not send the rest of the list');
    }
    seenTokens.add(token);
    query['continuation-token'] = token;
  }
}
