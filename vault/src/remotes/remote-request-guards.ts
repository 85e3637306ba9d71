import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import type { VaultContext } from '../vault-context';
import type { RemoteClient } from './remote-connector';
import { createRemoteFiles, type RemoteFiles } from './remote-files';
import type { RemoteSessions } from './remote-sessions';

interface SessionRequest {
  input: { id: string };
  peerPublicKey: string;
  signal: AbortSignal;
}

interface RemoteResponse<Output> {
  output: Output;
  body?: ByteStream;
}

/** Returns a client's service. Throws when the entry's type has none of that kind. */
export function requireService<Service>(service: Service | undefined): Service {
  if (!service) throw new TuckloftError('unsupported', 'This kind of app cannot do that');
  return service;
}

/** What surrounds every remote route: the owner check, the session's lifetime and error mapping. */
export function createRequestGuards(
  { gate, clock, logger }: Pick<VaultContext, 'gate' | 'clock' | 'logger'>,
  sessions: RemoteSessions,
) {
  function toRemoteError(error: unknown): TuckloftError {
    if (error instanceof TuckloftError) return error;
    // Only the message is logged, because a library's error object may refer to the credentials.
    logger.warn({ reason: String(error) }, 'remote app request failed');
    return new TuckloftError(
      'remote_failed',
      'The app gave no usable answer. Check its details and try again',
    );
  }

  async function* guardBody(body: ByteStream, release: () => void): ByteStream {
    try {
      yield* body;
    } catch (error) {
      throw toRemoteError(error);
    } finally {
      release();
    }
  }

  async function runAsOwner<Result>(
    { peerPublicKey }: Pick<SessionRequest, 'peerPublicKey'>,
    handleRequest: () => Promise<Result>,
  ): Promise<Result> {
    gate.requireOwner(gate.identifyPeer(peerPublicKey));
    try {
      return await handleRequest();
    } catch (error) {
      throw toRemoteError(error);
    }
  }

  function runWithClient<Output>(
    request: SessionRequest,
    handleRequest: (client: RemoteClient) => Promise<RemoteResponse<Output>>,
  ): Promise<RemoteResponse<Output>> {
    return runAsOwner(request, async () => {
      const { input, peerPublicKey, signal } = request;
      const { client, release } = sessions.acquireClient({ remoteAppId: input.id, peerPublicKey });
      // A failed request aborts its signal too, so every other outcome is covered below.
      signal.addEventListener('abort', release);
      const { output, body } = await handleRequest(client);
      if (body) return { output, body: guardBody(body, release) };
      release();
      return { output };
    });
  }

  function runWithFiles<Output>(
    request: SessionRequest,
    handleRequest: (files: RemoteFiles) => Promise<RemoteResponse<Output>>,
  ): Promise<RemoteResponse<Output>> {
    return runWithClient(request, ({ storage }) =>
      handleRequest(createRemoteFiles(requireService(storage), clock, request.signal)),
    );
  }

  return { runAsOwner, runWithClient, runWithFiles };
}
