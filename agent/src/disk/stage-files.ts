import { hash } from 'node:crypto';
import fs from 'node:fs';
import { promisify } from 'node:util';
import type { ReadBack } from '@tuckloft/vault/disk/disk';
import pLimit from 'p-limit';
import { toDiskStat } from './node-file';
import type { StagingJob, StagingRequest, StagingResult } from './staging-protocol';
import { isUnsupportedCall } from './system-errors';

/** Keeps the thread pool busy, without making a commit's own calls wait behind hundreds of flushes. */
const MAX_QUEUED_FLUSHES = 16;

const { O_RDWR, O_CREAT, O_TRUNC, O_NOFOLLOW } = fs.constants;

/** The returned function blocks on the disk, so it belongs on a thread of its own. */
export function createFileStager(): (request: StagingRequest) => Promise<StagingResult[]> {
  const flushDescriptor = promisify(fs.fsync);
  const limitFlushes = pLimit(MAX_QUEUED_FLUSHES);
  let readBuffer = Buffer.alloc(0);

  function readBack(descriptor: number): ReadBack {
    const stat = toDiskStat(fs.fstatSync(descriptor, { bigint: true }));
    if (readBuffer.byteLength < stat.sizeBytes) readBuffer = Buffer.alloc(stat.sizeBytes);
    // A short read gives another hash than the sender's, which fails the upload.
    const byteCount = fs.readSync(descriptor, readBuffer, 0, stat.sizeBytes, 0);
    return { stat, contentHash: hash('sha256', readBuffer.subarray(0, byteCount)) };
  }

  async function stageFile(job: StagingJob, content: Uint8Array): Promise<ReadBack> {
    const descriptor = fs.openSync(job.systemPath, O_RDWR | O_CREAT | O_TRUNC | O_NOFOLLOW);
    try {
      fs.writeFileSync(descriptor, content);
      try {
        fs.futimesSync(descriptor, new Date(job.modifiedAtMs), new Date(job.modifiedAtMs));
      } catch (error) {
        if (!isUnsupportedCall(error)) throw error;
      }
      await limitFlushes(flushDescriptor, descriptor);
      return readBack(descriptor);
    } finally {
      fs.closeSync(descriptor);
    }
  }

  async function runJob(job: StagingJob, content: Uint8Array): Promise<StagingResult> {
    try {
      return { jobId: job.jobId, readBack: await stageFile(job, content) };
    } catch (error) {
      const { message, code, errno } = error as NodeJS.ErrnoException;
      return { jobId: job.jobId, failure: { message, code, errno } };
    }
  }

  return ({ jobs, content }) => {
    let offset = 0;
    return Promise.all(
      jobs.map((job) => {
        const jobContent = content.subarray(offset, offset + job.sizeBytes);
        offset += job.sizeBytes;
        return runJob(job, jobContent);
      }),
    );
  };
}
