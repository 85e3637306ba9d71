import { extname } from 'node:path';
import { Worker } from 'node:worker_threads';
import { sumSizeBytes } from '@tuckloft/core/rules/total-size';
import type { ReadBack } from '@tuckloft/vault/disk/disk';
import { consumeTransient } from '../memory/transient-buffers';
import type { StagingJob, StagingRequest, StagingResult } from './staging-protocol';

/** The worker's entry is in the directory of this module, in the source tree and in the bundle alike. */
const WORKER_URL = new URL(`./staging-worker${extname(import.meta.url)}`, import.meta.url);
const MAX_JOBS_PER_MESSAGE = 64;
/** The thread ends after this time without work, which returns its memory. */
const IDLE_TIMEOUT_MS = 30_000;
/** The thread holds a few megabytes, and V8 lets a heap with a low limit grow far less. */
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 128 };

/** `Disk.stageFile`, for a path of this system. */
export type StageSystemFile = (
  systemPath: string,
  buffers: Uint8Array[],
  modifiedAtMs: number,
) => Promise<ReadBack>;

interface Waiter {
  resolve(readBack: ReadBack): void;
  reject(error: Error): void;
}

/** Stages small files on a second thread, which starts on first use. Files of one turn share a message. */
export function createStagingThread(workerUrl = WORKER_URL): StageSystemFile {
  const waiters = new Map<number, Waiter>();
  const unsentJobs: StagingJob[] = [];
  const unsentContents: Uint8Array[] = [];
  let thread: { worker: Worker; idleTimer: NodeJS.Timeout } | null = null;
  let nextJobId = 0;

  function settleJob(result: StagingResult): void {
    const waiter = waiters.get(result.jobId);
    waiters.delete(result.jobId);
    if ('readBack' in result) waiter?.resolve(result.readBack);
    else waiter?.reject(Object.assign(new Error(), result.failure));
  }

  /** The thread catches every failure of a file, so an error of its own ends the process. */
  function startThread() {
    const worker = new Worker(workerUrl, { resourceLimits: HEAP_LIMITS });
    const idleTimer = setTimeout(() => {
      if (waiters.size > 0) return;
      thread = null;
      void worker.terminate();
    }, IDLE_TIMEOUT_MS).unref();
    worker.on('message', (results: StagingResult[]) => {
      results.forEach(settleJob);
      if (waiters.size > 0) return;
      worker.unref();
      idleTimer.refresh();
    });
    return { worker, idleTimer };
  }

  function sendJobs(): void {
    if (unsentJobs.length === 0) return;
    const content = Buffer.allocUnsafeSlow(sumSizeBytes(unsentJobs));
    let offset = 0;
    for (const bytes of unsentContents.splice(0)) {
      content.set(bytes, offset);
      offset += bytes.byteLength;
      consumeTransient(bytes);
    }
    const { worker } = (thread ??= startThread());
    const request: StagingRequest = { jobs: unsentJobs.splice(0), content };
    worker.postMessage(request, [content.buffer]);
    worker.ref();
  }

  return (systemPath, buffers, modifiedAtMs) => {
    const jobId = nextJobId++;
    const readBack = new Promise<ReadBack>((resolve, reject) =>
      waiters.set(jobId, { resolve, reject }),
    );
    const sizeBytes = buffers.reduce((total, buffer) => total + buffer.byteLength, 0);
    unsentJobs.push({ jobId, systemPath, sizeBytes, modifiedAtMs });
    for (const buffer of buffers) unsentContents.push(buffer);
    if (unsentJobs.length === 1) setImmediate(sendJobs);
    if (unsentJobs.length === MAX_JOBS_PER_MESSAGE) sendJobs();
    return readBack;
  };
}
