import type { NodeConnection } from '../../link/node-connection';
import type { CreateHasher } from '../../ports/hashing';
import type { LocalFiles } from '../../ports/local-files';
import { createDownloader } from '../downloader';
import type { DownloadJob, JobAttempt, JobHandler } from './transfer-job';

export function createDownloadHandler(parts: {
  getSpaceConnection(spaceId: string): NodeConnection;
  localFiles: LocalFiles;
  createHasher: CreateHasher;
}): JobHandler<DownloadJob> {
  const { getSpaceConnection, localFiles, createHasher } = parts;
  const downloader = createDownloader({ getConnection: getSpaceConnection, createHasher });

  async function receiveFile(attempt: JobAttempt<DownloadJob>) {
    const { transfer, job, signal, updateTransfer } = attempt;
    let doneBytes = 0;
    const localUri = await downloader.downloadFile({
      spaceId: transfer.spaceId,
      file: job.file,
      openSink() {
        attempt.updateJob({ ...job, hasSink: true });
        return localFiles.openSink(transfer.id, job.relativePath);
      },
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
    runJob: receiveFile,
    async releaseJob({ transfer, job }) {
      if (transfer.state !== 'cancelled' || !job.hasSink) return;
      const sink = await localFiles.openSink(transfer.id, job.relativePath);
      await sink.discard();
    },
  };
}
