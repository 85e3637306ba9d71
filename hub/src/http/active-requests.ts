import type { ServerResponse } from 'node:http';
import { TuckloftError } from '@tuckloft/core/contract/errors';

export interface ActiveRequests {
  /** Returns a signal that aborts when the client disconnects or `abortAll` is called. */
  trackRequest(response: ServerResponse): AbortSignal;
  /** Aborts the signals of current and later requests, and resolves once each has been answered. */
  abortAll(): Promise<void>;
}

export function createActiveRequests(): ActiveRequests {
  const controllers = new Map<ServerResponse, AbortController>();
  const abortRequest = (controller: AbortController) =>
    controller.abort(new TuckloftError('unavailable'));
  let isAborting = false;

  return {
    trackRequest(response) {
      const controller = new AbortController();
      if (isAborting || response.closed) {
        abortRequest(controller);
        return controller.signal;
      }
      controllers.set(response, controller);
      response.once('close', () => {
        controllers.delete(response);
        if (!response.writableEnded) abortRequest(controller);
      });
      return controller.signal;
    },
    async abortAll() {
      isAborting = true;
      controllers.forEach(abortRequest);
      const responses = [...controllers.keys()];
      await Promise.all(
        responses.map((response) => new Promise((resolve) => response.once('close', resolve))),
      );
    },
  };
}
