import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { MAX_PREVIEW_BYTES, type PreviewSize } from '@tuckloft/core/contract/node/media-routes';
import { DAY_MS } from '@tuckloft/core/rules/durations';
import { getParentPath, joinPath } from '@tuckloft/core/rules/paths';
import { collectBytes } from '@tuckloft/core/streams/byte-stream';
import { v4 as createUuid } from 'uuid';
import type { DiskEntry } from '../disk/disk';
import { overwriteFile, readDiskFile } from '../disk/disk-files';
import type { VaultContext } from '../vault-context';

/** `frame` is the picture that an app supplied for a video. */
export type PreviewKind = PreviewSize | 'frame';

/** Screen previews are large and quick to render again, so they expire. Thumbnails stay. */
export const SCREEN_PREVIEW_LIFETIME_MS = 30 * DAY_MS;
const SHARD_NAME_LENGTH = 2;

function getPreviewDirectory(context: VaultContext, spaceId: string): string {
  return joinPath(context.getSpaceDirectories(spaceId).metadataPath, 'previews');
}

export function getPreviewPath(
  context: VaultContext,
  { spaceId, contentHash }: FileEntry,
  kind: PreviewKind,
): string {
  const shardName = contentHash.slice(0, SHARD_NAME_LENGTH);
  return `${getPreviewDirectory(context, spaceId)}/${shardName}/${contentHash}.${kind}.jpg`;
}

export async function readPreviewFile(
  { disk }: Pick<VaultContext, 'disk'>,
  path: string,
): Promise<Uint8Array | null> {
  return (await disk.stat(path)) ? collectBytes(readDiskFile(disk, path), MAX_PREVIEW_BYTES) : null;
}

/** The directory is not flushed: a crash may lose the preview but never leaves half of one. */
export async function writePreviewFile(
  { disk }: Pick<VaultContext, 'disk'>,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const shardPath = getParentPath(path);
  const temporaryPath = joinPath(shardPath, `${createUuid()}.tmp`);
  if (!(await disk.stat(shardPath))) {
    await disk.createDirectory(getParentPath(shardPath));
    await disk.createDirectory(shardPath);
  }
  await overwriteFile(disk, temporaryPath, bytes);
  await disk.replaceFile(temporaryPath, path);
}

/** Removes expired screen previews, and every preview of content that the space no longer lists. */
export async function prunePreviewFiles(
  context: VaultContext,
  spaceId: string,
  signal: AbortSignal,
): Promise<void> {
  const directory = getPreviewDirectory(context, spaceId);
  if (!(await context.disk.stat(directory))) return;
  for (const shard of await context.disk.listDirectory(directory)) {
    if (signal.aborted) return;
    if (shard.kind === 'directory') await pruneShard(context, spaceId, shard);
  }
}

async function pruneShard(context: VaultContext, spaceId: string, shard: DiskEntry): Promise<void> {
  const { disk, database, clock } = context;
  const shardPath = joinPath(getPreviewDirectory(context, spaceId), shard.name);
  const entries = await disk.listDirectory(shardPath);
  // "g" sorts after every hexadecimal digit.
  const rows = await database.queryRows<{ contentHash: string }>(
    'SELECT contentHash FROM files WHERE spaceId = ? AND contentHash > ? AND contentHash < ?',
    [spaceId, shard.name, `${shard.name}g`],
  );
  const liveHashes = new Set(rows.map((row) => row.contentHash));
  for (const { name, modifiedAtMs } of entries) {
    const [contentHash = '', kind] = name.split('.');
    const isExpired = kind === 'screen' && clock.now() - modifiedAtMs > SCREEN_PREVIEW_LIFETIME_MS;
    if (isExpired || !liveHashes.has(contentHash)) await disk.remove(joinPath(shardPath, name));
  }
}
