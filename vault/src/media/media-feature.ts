import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { Access } from '@tuckloft/core/contract/models/membership';
import { MAX_PREVIEW_BYTES, type mediaRoutes } from '@tuckloft/core/contract/node/media-routes';
import { collectBytes, streamBytes } from '@tuckloft/core/streams/byte-stream';
import type { StorageFeature, VaultContext } from '../vault-context';
import { readMediaMetadata } from './media-source';
import { runMediaBacklog, runPreviewPruning } from './media-tasks';
import { migrateMediaColumns } from './pending-media';
import { getPreviewPath, writePreviewFile } from './preview-files';
import { createPreviewRenderer } from './preview-renderer';

const NO_PREVIEW_MESSAGE = 'This file has no preview';

export function createMediaFeature(
  context: VaultContext,
): StorageFeature<keyof typeof mediaRoutes> {
  const renderer = createPreviewRenderer(context);
  let controller = new AbortController();
  let tasks: Promise<void>[] = [];

  async function authorizeMedia(peerPublicKey: string, fileId: string, access: Access) {
    const file = await context.gate.authorizeFile(
      context.gate.identifyPeer(peerPublicKey),
      fileId,
      access,
    );
    if (file.isFolder || (file.category !== 'image' && file.category !== 'video')) {
      throw new TuckloftError('unsupported', NO_PREVIEW_MESSAGE);
    }
    return file;
  }

  return {
    async start() {
      await migrateMediaColumns(context.database);
      controller = new AbortController();
      tasks = [
        runMediaBacklog(context, renderer, controller.signal),
        runPreviewPruning(context, controller.signal),
      ];
    },
    async stop() {
      controller.abort();
      await Promise.all(tasks);
      await renderer.waitForWrites();
    },
    handlers: {
      async 'GET /files/:id/preview'({ input, peerPublicKey, signal }) {
        const file = await authorizeMedia(peerPublicKey, input.id, 'read');
        const preview = await renderer.getPreview(file, input.size, signal);
        if (!preview) throw new TuckloftError('unsupported', NO_PREVIEW_MESSAGE);
        return { output: null, body: streamBytes(preview) };
      },
      async 'GET /files/:id/media'({ input, peerPublicKey }) {
        const file = await authorizeMedia(peerPublicKey, input.id, 'read');
        const { camera, location } = await readMediaMetadata(context, file);
        return { output: { camera, location } };
      },
      async 'PUT /files/:id/frame'({ input, peerPublicKey, body }) {
        const file = await authorizeMedia(peerPublicKey, input.id, 'readwrite');
        const frame = await collectBytes(body, MAX_PREVIEW_BYTES);
        await writePreviewFile(context, getPreviewPath(context, file, 'frame'), frame);
        return { output: null };
      },
    },
  };
}
