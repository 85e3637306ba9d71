import { splitIntoBatches } from '@tuckloft/core/async/split-into-batches';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import {
  shellEventSchema,
  type RemoteFile,
  type RemoteRouteName,
} from '@tuckloft/core/contract/node/remote-routes';
import type { NodeHandlers } from '@tuckloft/core/link/node-connection';
import { MAX_PAGE_SIZE } from '@tuckloft/core/rules/limits';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import { decodeJsonLines, encodeJsonLines } from '@tuckloft/core/streams/json-lines';
import type { VaultContext } from '../vault-context';
import type { RemoteConnector } from './remote-connector';
import { importRemotePath } from './remote-import';
import { createRequestGuards, requireService } from './remote-request-guards';
import { createRemoteSessions } from './remote-sessions';

export interface RemoteFeature {
  handlers: NodeHandlers<RemoteRouteName>;
  close(): void;
}

const NO_CONTENT = { output: null };

const refuseConnection: RemoteConnector = () => {
  throw new TuckloftError('unsupported', 'This device cannot open remote apps');
};

export function createRemoteFeature(context: VaultContext): RemoteFeature {
  const { gate } = context;
  const sessions = createRemoteSessions(context.remoteConnector ?? refuseConnection, context.clock);
  const { runAsOwner, runWithClient, runWithFiles } = createRequestGuards(context, sessions);

  // The node discards the secrets of a device as soon as that device is signed out.
  const unsubscribe = context.access.subscribe(({ accessList }) => {
    const devices = accessList?.users.find(({ role }) => role === 'owner')?.devices ?? [];
    sessions.closeSessions(
      (key) => !devices.some(({ publicKey }) => publicKey === key.peerPublicKey),
    );
  });

  const handlers: NodeHandlers<RemoteRouteName> = {
    'POST /remote/test': (request) =>
      runAsOwner(request, async () => {
        await sessions.testTarget(request.input.target, request.signal);
        return NO_CONTENT;
      }),

    'PUT /remote/:id/session': (request) =>
      runAsOwner(request, async () => {
        const key = { remoteAppId: request.input.id, peerPublicKey: request.peerPublicKey };
        const client = await sessions.openSession(key, request.input.target, request.signal);
        return { output: { capabilities: client.storage?.capabilities ?? null } };
      }),

    'DELETE /remote/:id/session': (request) =>
      runAsOwner(request, async () => {
        sessions.closeSessions(({ remoteAppId }) => remoteAppId === request.input.id);
        return NO_CONTENT;
      }),

    'GET /remote/:id/list': (request) =>
      runWithFiles(request, async (files) => ({
        output: null,
        body: encodeListing(await files.listFiles(request.input.path)),
      })),

    'GET /remote/:id/content': (request) =>
      runWithFiles(request, async (files) => {
        const { path, offset, length } = request.input;
        const file = await files.getFile(path);
        return { output: { file }, body: files.readFile(file, offset, length) };
      }),

    'POST /remote/:id/files': (request) =>
      runWithFiles(request, async (files) => ({
        output: { file: await files.addFile({ ...request.input, content: request.body }) },
      })),

    'POST /remote/:id/folders': (request) =>
      runWithFiles(request, async (files) => {
        await files.createDirectory(request.input.parentPath, request.input.name);
        return NO_CONTENT;
      }),

    'PATCH /remote/:id/files': (request) =>
      runWithFiles(request, async (files) => {
        await files.renameFile(request.input.path, request.input.name);
        return NO_CONTENT;
      }),

    'DELETE /remote/:id/files': (request) =>
      runWithFiles(request, async (files) => {
        await files.deleteFile(request.input.path);
        return NO_CONTENT;
      }),

    'POST /remote/:id/import': (request) =>
      runWithFiles(request, async (files) => {
        const { input, peerPublicKey, signal } = request;
        const caller = gate.identifyPeer(peerPublicKey);
        gate.authorizeSpace(caller, input.spaceId, 'readwrite');
        return {
          output: null,
          body: importRemotePath(context, { ...input, caller, files, signal }),
        };
      }),

    'POST /remote/:id/shell': (request) =>
      runWithClient(request, async ({ shell }) => {
        const events = decodeJsonLines(request.body, shellEventSchema);
        const body = await requireService(shell).openShell(
          request.input.size,
          events,
          request.signal,
        );
        return { output: null, body };
      }),

    'POST /remote/:id/http': (request) =>
      runWithClient(request, async ({ webApp }) => {
        const { input, body, signal } = request;
        const exchange = await requireService(webApp).forwardRequest(input.request, body, signal);
        return { output: exchange.response, body: exchange.body };
      }),
  };

  return {
    handlers,
    close() {
      unsubscribe();
      sessions.closeSessions(() => true);
    },
  };
}

async function* encodeListing(files: RemoteFile[]): ByteStream {
  for (const batch of splitIntoBatches(files, MAX_PAGE_SIZE)) {
    yield encodeJsonLines(batch);
  }
}
