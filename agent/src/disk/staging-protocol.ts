import type { ReadBack } from '@tuckloft/vault/disk/disk';

export interface StagingJob {
  jobId: number;
  systemPath: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** `content` holds the bytes of each job, one after another. */
export interface StagingRequest {
  jobs: StagingJob[];
  content: Uint8Array;
}

/** An error loses its code between threads, so a failure carries its fields instead. */
export type StagingFailure = Pick<NodeJS.ErrnoException, 'message' | 'code' | 'errno'>;

export type StagingResult = { jobId: number } & (
  { readBack: ReadBack } | { failure: StagingFailure }
);
