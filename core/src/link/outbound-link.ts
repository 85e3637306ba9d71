import pLimit from 'p-limit';
import type { TuckloftError } from '../contract/errors';
import type { Clock } from '../ports/clock';
import type { ByteStream } from '../streams/byte-stream';
import { createCancelledError, rejectOnAbort, subscribeToAbort } from '../async/cancellation';
import type { Identity } from './identity';
import { createLink, MAX_CONCURRENT_REQUESTS, type Link } from './link';
import type { NetworkParts, OpenPipe } from './network-parts';
import type { NodeCallOptions } from './node-connection';
import { toError, type RequestStream } from './request-stream';
import { openSecureChannel } from './secure-channel';

export interface LinkParts {
  identity: Identity;
  network: NetworkParts;
  clock: Clock;
}

interface LinkResponse {
  output: unknown;
  body: ByteStream;
}

/** The calling side of one link. */
export interface OutboundLink extends Pick<Link, 'checkLiveness' | 'close' | 'closed'> {
  sendRequest(route: string, input: unknown, options?: NodeCallOptions): Promise<LinkResponse>;
  hasRequests(): boolean;
  /** Closes the link once its requests have finished. */
  closeWhenIdle(): void;
}

/** Resolves once the node has proved `publicKey` and accepted this device. */
export async function openOutboundLink(
  { identity, network, clock }: LinkParts,
  { openPipe, publicKey, signal }: { openPipe: OpenPipe; publicKey: string; signal: AbortSignal },
): Promise<OutboundLink> {
  const channel = await openSecureChannel({
    openPipe,
    identity,
    cipher: network.cipher,
    expectedPublicKey: publicKey,
    signal,
  });
  return new Promise((resolve, reject: (error: TuckloftError) => void) => {
    const link = createLink({
      channel,
      network,
      clock,
      onAccept() {
        unsubscribe();
        resolve(createOutboundLink(link));
      },
    });
    const unsubscribe = subscribeToAbort(signal, () => link.close());
    void link.closed.then(reject);
  });
}

function createOutboundLink(link: Link): OutboundLink {
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  let requestCount = 0;
  let isDraining = false;

  function closeIfDrained(): void {
    if (isDraining && requestCount === 0) link.close();
  }

  return {
    sendRequest(route, input, options = {}) {
      requestCount += 1;
      const response = new Promise<LinkResponse>((resolve, reject) => {
        void limitConcurrency(async () => {
          const request = await link.openRequestStream();
          resolve(runRequest(request, { route, input }, options));
          await request.closed;
        })
          .catch(reject)
          .then(() => {
            requestCount -= 1;
            closeIfDrained();
          });
      });
      const isQueued = requestCount > MAX_CONCURRENT_REQUESTS;
      return isQueued ? rejectOnAbort(response, options.signal) : response;
    },
    hasRequests: () => requestCount > 0,
    closeWhenIdle() {
      isDraining = true;
      closeIfDrained();
    },
    checkLiveness: link.checkLiveness,
    close: link.close,
    closed: link.closed,
  };
}

async function runRequest(
  request: RequestStream,
  head: unknown,
  { body, signal }: NodeCallOptions,
): Promise<LinkResponse> {
  void request.closed.then(subscribeToAbort(signal, () => request.close(createCancelledError())));
  request.writeMessage(head, body).catch((error: unknown) => request.close(toError(error)));
  return { output: await request.readHead(), body: createResponseBody(request) };
}

/** Leaving the iteration early resets the stream, so the node stops sending. */
function createResponseBody(request: RequestStream): ByteStream {
  const iterator = request.body[Symbol.asyncIterator]();
  return {
    [Symbol.asyncIterator]: () => ({
      next: () => iterator.next(),
      async return() {
        request.close();
        return { done: true, value: undefined };
      },
    }),
  };
}
