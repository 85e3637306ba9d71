import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { StoredFile } from '../catalog/stored-file';
import type { VaultContext } from '../vault-context';
import type { MediaMetadata, MediaSource } from './media-processor';

/**
 * A processor opens files by itself and would follow a symbolic link, so this first checks through
 * the `Disk` that the path still holds the indexed file.
 */
export async function getMediaSource(
  { catalog, disk }: VaultContext,
  file: StoredFile,
): Promise<MediaSource> {
  const diskPath = await catalog.getDiskPath(file);
  const stat = await disk.stat(diskPath);
  if (stat?.kind !== 'file' || stat.sizeBytes !== file.sizeBytes)
    throw new TuckloftError('file_unreadable');
  return { diskPath, mimeType: file.mimeType };
}

export async function readMediaMetadata(
  context: VaultContext,
  file: StoredFile,
): Promise<MediaMetadata> {
  if (!context.mediaProcessor) return {};
  return context.mediaProcessor.readMetadata(await getMediaSource(context, file));
}
