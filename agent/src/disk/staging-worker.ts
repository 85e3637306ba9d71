// Entry of the thread that `createStagingThread` starts.
import { parentPort } from 'node:worker_threads';
import { freeBuffer } from '../memory/transient-buffers';
import { createFileStager } from './stage-files';
import type { StagingRequest } from './staging-protocol';

const stageFiles = createFileStager();

parentPort?.on('message', (request: StagingRequest) => {
  void stageFiles(request).then((results) => {
    parentPort?.postMessage(results);
    freeBuffer(request.content);
  });
});
