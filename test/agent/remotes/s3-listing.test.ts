import { createServer } from 'node:http';
import { serveOnLoopback } from '@tuckloft/dev/server/loopback-server';
import { afterEach, expect, it } from 'vitest';
import { createCleanupStack } from '../../support/cleanup-stack';
import {
  connectToTarget,
  createTarget,
  getRemoteFiles,
} from '../../support/remote-servers/remote-target';
import { listNames } from '../../support/remote-servers/remote-text-files';

const EDGE_CASE_KEYS = ['007', '1e3', 'true', 'a b', 'a+b', '100%', 'x%20y', ' padded ', 'a&b'];
const KEYS = Array.from(
  { length: 1001 },
  (_item, index) => EDGE_CASE_KEYS[index] ?? `key ${index}`,
);

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

interface ListingBehaviour {
  keys?: string[];
  appliesUrlEncoding?: boolean;
  repeatsToken?: boolean;
}

/** Answers only ListObjectsV2, with faults that real servers cannot be made to show. */
async function listBucket({ keys = KEYS, appliesUrlEncoding, repeatsToken }: ListingBehaviour) {
  function renderObject(key: string): string {
    const text = appliesUrlEncoding
      ? encodeURIComponent(key).replaceAll('%20', '+')
      : key.replaceAll('&', '&amp;');
    return `<Contents><Key>${text}</Key><Size>1</Size><LastModified>2026-01-01T00:00:00Z</LastModified></Contents>`;
  }
  const server = createServer((request, response) => {
    const token = new URL(request.url ?? '', 'http://127.0.0.1').searchParams.get(
      'continuation-token',
    );
    const startIndex = repeatsToken ? 0 : Number(token);
    const endIndex = startIndex + 1000;
    response.end(`<?xml version="1.0"?>
      <ListBucketResult>
        ${appliesUrlEncoding ? '<EncodingType>url</EncodingType>' : ''}
        <IsTruncated>${endIndex < keys.length}</IsTruncated>
        <NextContinuationToken>${endIndex}</NextContinuationToken>
        ${keys.slice(startIndex, endIndex).map(renderObject).join('')}
      </ListBucketResult>`);
  });
  const { port, close } = await serveOnLoopback(server);
  cleanup.add(close);
  const client = await connectToTarget(
    cleanup,
    createTarget({ type: 's3', port, bucket: 'files' }),
  );
  return listNames(getRemoteFiles(client), '/');
}

it.each([true, false])(
  'lists 1,001 keys once and unchanged (URL encoding: %s)',
  async (appliesUrlEncoding) => {
    expect(await listBucket({ appliesUrlEncoding })).toEqual(KEYS.toSorted());
  },
);

it('fails instead of looping when the server repeats its page token', async () => {
  await expect(listBucket({ repeatsToken: true })).rejects.toThrow(
    'did not send the rest of the list',
  );
});

it('leaves out keys that would lead out of their directory', async () => {
  expect(await listBucket({ keys: ['..', '../outside', 'inside'] })).toEqual(['inside']);
});
