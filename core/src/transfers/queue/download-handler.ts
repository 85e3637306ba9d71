import type { NodeConnection } from '../../link/node-connection';
import type { CreateHasher } from '../../ports/hashing';
import type { LocalFiles } from '../../ports/local-files';
import { downloadFile } from '../download-file';
import { createStreamLimiter } from '../stream-limiter';
import type { DownloadJob, JobAttempt, JobHandler } from './transfer-job';

export function createDownloadHandler(parts: {
  getSpaceConnection(spaceId: string): NodeConnection;
  localFiles: LocalFiles;
  createHasher: CreateHasher;
}): JobHandler<DownloadJob> {
  const { getSpaceConnection, localFiles, createHasher } = parts;
  const limitStreams = createStreamLimiter();

  async function receiveFile(attempt: JobAttempt<DownloadJob>) {
    const { transfer, job, signal, updateTransfer } = attempt;
    let doneBytes = 0;
    attempt.updateJob({ ...job, hasSink: true });
    const localUri = await downloadFile({
      connection: getSpaceConnection(transfer.spaceId),
      file: job.file,
      sink: await localFiles.openSink(transfer.id, job.relativePath),
      createHasher,
      signal,
      onStarted(mode, offset) {
        doneBytes = offset;
        updateTransfer({ state: 'running', mode, doneBytes });
      },
      onProgress(receivedBytes) {
        attempt.countBytes(receivedBytes - doneBytes);
        doneBytes = receivedBytes;
        updateTransfer({ doneBytes });
      },
      onChunkWritten: attempt.resetRetries,
    });
    return { localUri };
  }

  return {
    runJob: (attempt) =>
      limitStreams(attempt.job.file.sizeBytes, attempt.signal, () => receiveFile(attempt)),
    async releaseJob({ transfer, job }) {
      if (transfer.state !== 'cancelled' || !job.hasSink) return;
      const sink = await localFiles.openSink(transfer.id, job.relativePath);
      await sink.discard();
    },
  };
}
