import { createStreamingBatcher } from '../async/streaming-batcher';
import { fromErrorBody } from '../contract/errors';
import { MAX_SMALL_DOWNLOAD_COUNT, type ContentOutcome } from '../contract/node/catalog-routes';
import type { LinkMode, NodeConnection } from '../link/node-connection';
import { splitBySize } from '../streams/split-by-size';
import type { DownloadedFile } from './download-file';

interface SmallContent {
  content: Uint8Array;
  mode: LinkMode;
}

type SmallDownloadFetcher = (
  spaceId: string,
  file: DownloadedFile,
  signal?: AbortSignal,
) => Promise<SmallContent>;

async function* fetchBatch(
  connection: NodeConnection,
  spaceId: string,
  files: DownloadedFile[],
  signal: AbortSignal,
): AsyncGenerator<SmallContent & { outcome: ContentOutcome }> {
  const { output, body, mode } = await connection.openStream(
    'POST /spaces/:id/contents',
    { id: spaceId, files: files.map(({ id, version }) => ({ id, version })) },
    { signal },
  );
  const parts = output.results.map((outcome) => ({
    outcome,
    sizeBytes: outcome.state === 'sent' ? outcome.sizeBytes : 0,
  }));
  for await (const [{ outcome }, content] of splitBySize(body, parts))
    yield { outcome, content: content.subarray(), mode };
}

/** Fetches files of at most `SMALL_FILE_BYTES` into memory. Concurrent calls for a space share a request. */
export function createSmallDownloadFetcher(
  getConnection: (spaceId: string) => NodeConnection,
): SmallDownloadFetcher {
  const fetchFile = createStreamingBatcher(
    MAX_SMALL_DOWNLOAD_COUNT,
    (spaceId, files: DownloadedFile[], signal) =>
      fetchBatch(getConnection(spaceId), spaceId, files, signal),
  );
  return async (spaceId, file, signal) => {
    const result = await fetchFile(spaceId, file, signal);
    if (result.outcome.state === 'failed') throw fromErrorBody(result.outcome.error);
    return result;
  };
}
