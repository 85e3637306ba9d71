import { fork, type ChildProcess } from 'node:child_process';
import { extname } from 'node:path';
import { JSONRPCClient, type JSONRPCRequest, type JSONRPCResponse } from 'json-rpc-2.0';
import type { MediaWorkerMethods } from './worker-protocol';

/** The worker's entry is in the directory of this module, in the source tree and in the bundle alike. */
const WORKER_URL = new URL(`./media-worker${extname(import.meta.url)}`, import.meta.url);
const IDLE_TIMEOUT_MS = 15_000;
const REQUEST_TIMEOUT_MS = 120_000;

export interface MediaWorkerClient {
  callWorker<Method extends keyof MediaWorkerMethods>(
    method: Method,
    params: Parameters<MediaWorkerMethods[Method]>[0],
  ): Promise<ReturnType<MediaWorkerMethods[Method]>>;
  /** Rejects the pending calls. The next call starts a new process. */
  stopWorker(): void;
}

/**
 * Runs the decoders in a low-priority process that exists only while there is work. They then
 * cannot crash the agent, hold its memory, or occupy the threads that its disk writes need.
 */
export function createMediaWorkerClient(execArgv = process.execArgv): MediaWorkerClient {
  let worker: ChildProcess | undefined;
  let pendingCount = 0;
  let idleTimer: NodeJS.Timeout | undefined;

  const client = new JSONRPCClient((request: JSONRPCRequest) => {
    worker ??= startWorker();
    worker.send(request);
  });

  function startWorker(): ChildProcess {
    const child = fork(WORKER_URL, { execArgv, serialization: 'advanced', stdio: 'ignore' });
    const handleFailure = () => worker === child && stopWorker();
    return child
      .on('message', (response: JSONRPCResponse) => client.receive(response))
      .on('error', handleFailure)
      .on('exit', handleFailure);
  }

  function stopWorker(): void {
    worker?.kill('SIGKILL');
    worker = undefined;
    client.rejectAllPendingRequests('media worker stopped');
  }

  return {
    stopWorker,
    async callWorker(method, params) {
      clearTimeout(idleTimer);
      pendingCount += 1;
      const requestTimer = setTimeout(stopWorker, REQUEST_TIMEOUT_MS);
      try {
        return (await client.request(method, params)) as ReturnType<
          MediaWorkerMethods[typeof method]
        >;
      } finally {
        clearTimeout(requestTimer);
        pendingCount -= 1;
        if (pendingCount === 0) idleTimer = setTimeout(stopWorker, IDLE_TIMEOUT_MS).unref();
      }
    },
  };
}
