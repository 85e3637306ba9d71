import { useQueryClient } from '@tanstack/react-query';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { streamBytes } from '@tuckloft/core/streams/byte-stream';
import { isConnectivityError } from '@tuckloft/core/transfers/retries';
import { useAccount } from '../../account/use-account';
import { usePlatform } from '../../platform/use-platform';
import { openFileContent } from '../files/space-source';

/**
 * Returns a function that decodes a video's frame on this device and sends it to a node without
 * ffmpeg. It covers the videos that did not arrive by backup, and resolves to whether it sent one.
 */
export function useFrameSupplier(): (file: FileEntry) => Promise<boolean> {
  const account = useAccount();
  const { files, photos } = usePlatform();
  const queryClient = useQueryClient();

  async function sendFrame(file: FileEntry): Promise<boolean> {
    const content = await files.gateway.publishContent(openFileContent(account, file));
    try {
      const body = streamBytes(await photos.readVideoFrame(content.url));
      await account
        .getSpaceConnection(file.spaceId)
        .call('PUT /files/:id/frame', { id: file.id }, { body });
      return true;
    } catch (err) {
      if (isConnectivityError(err)) throw err;
      account.logger.info({ err, fileId: file.id }, 'no video frame could be supplied');
      return false;
    } finally {
      content.release();
    }
  }

  return async (file) => {
    const { node, space } = account.nodes.getSpace(file.spaceId);
    if (file.category !== 'video' || node.capabilities.videoFrames || space.access !== 'readwrite')
      return false;
    // The cached result keeps an undecodable video from being streamed each time it scrolls by.
    return queryClient.fetchQuery({
      queryKey: ['video-frame', file.id, file.version],
      queryFn: () => sendFrame(file),
      staleTime: Infinity,
    });
  };
}
