import { fromString } from 'uint8arrays';
import type { FileSource, LocalFiles } from '../../ports/local-files';
import { streamBytes } from '../../streams/byte-stream';
import { rejectOnAbort } from '../../async/cancellation';
import type { Uploader } from '../upload';
import type { JobHandler, TransferRecord, UploadJob } from './transfer-job';

export function createUploadHandler(parts: {
  uploader: Uploader;
  localFiles: LocalFiles;
}): JobHandler<UploadJob> {
  const { uploader, localFiles } = parts;

  async function openSource({ transfer, job }: TransferRecord<UploadJob>): Promise<FileSource> {
    if ('localUri' in job.content) return localFiles.openSource(job.content.localUri);
    const bytes = fromString(job.content.text);
    return {
      stat: async () => ({
        sizeBytes: bytes.byteLength,
        modifiedAtMs: Date.parse(transfer.createdAt),
      }),
      read: (offset) => streamBytes(bytes.subarray(offset)),
    };
  }

  return {
    async runJob(attempt) {
      const { transfer, job, signal, updateTransfer } = attempt;
      const { id: resumeKey, spaceId } = transfer;
      const { path, mimeType, base, admitted } = job;
      const source = await rejectOnAbort(openSource(attempt), signal);
      const { sizeBytes, modifiedAtMs } = await rejectOnAbort(source.stat(), signal);
      if (
        admitted &&
        (admitted.sizeBytes !== sizeBytes || admitted.modifiedAtMs !== modifiedAtMs)
      ) {
        // The changed source starts again, and needs the quota that its earlier content reserved.
        await rejectOnAbort(uploader.cancelUpload(spaceId, admitted.uploadId), signal);
      }
      const { file } = await uploader.uploadFile(
        { spaceId, path, mimeType, base, source, resumeKey },
        {
          signal,
          onAdmitted({ uploadId, offset }) {
            attempt.updateJob({ ...job, admitted: { uploadId, sizeBytes, modifiedAtMs } });
            updateTransfer({ totalBytes: sizeBytes, doneBytes: offset });
          },
          onStarted: (mode) => updateTransfer({ state: 'running', mode }),
          onBytesSent: attempt.countBytes,
          onProgress(doneBytes) {
            attempt.resetRetries();
            updateTransfer({ doneBytes });
          },
        },
      );
      return {
        fileId: file.id,
        fileVersion: file.version,
        name: file.name,
        totalBytes: file.sizeBytes,
      };
    },

    async releaseJob({ transfer, job }) {
      if (transfer.state === 'cancelled' && job.admitted) {
        void uploader.cancelUpload(transfer.spaceId, job.admitted.uploadId);
      }
      if ('localUri' in job.content) await localFiles.releaseSource(job.content.localUri);
    },
  };
}
