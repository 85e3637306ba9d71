import { hasErrorCode, TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { NodeRequest, NodeResponse } from '@tuckloft/core/link/node-connection';
import { subscribeToAbort } from '@tuckloft/core/async/cancellation';
import { getChunkStart } from '@tuckloft/core/rules/limits';
import { createMissingContentError, readVerifiedContent } from '../catalog/content';
import { statEntry } from '../catalog/outside-edit';
import { matchesDisk } from '../catalog/stored-file';
import { getIncomingDirectory } from '../storage/layout';
import type { StorageServices } from '../storage-services';
import { checkFileFits } from '../uploads/admit-upload';
import { createStagedFile, writeStagedFile, type StagedContent } from '../uploads/staged-file';
import { authorizeSpacePeer, findSpacePeer, type MirrorServices } from './mirror-peers';

export const FETCH_CONCURRENCY = 8;

/** True when `error` concerns one file, so that the remaining files are still worth trying. */
export function isSingleFileError(error: unknown): error is TuckloftError {
  return hasErrorCode(
    error,
    'conflict',
    'not_found',
    'source_changed',
    'hash_mismatch',
    'file_damaged',
    'file_busy',
    'file_too_large',
    'invalid_name',
    'invalid_path',
    'quota_reached',
    'disk_full',
    'disk_error',
  );
}

export async function serveContent(
  services: StorageServices,
  { input, peerPublicKey }: NodeRequest<'GET /mirror/content'>,
): Promise<NodeResponse<'GET /mirror/content'>> {
  authorizeSpacePeer(services, peerPublicKey, input.spaceId);
  const files = await services.index.listFilesByHash(input.spaceId, input.contentHash);
  for (const file of files) {
    if (file.damagedHash !== null || !matchesDisk(file, await statEntry(services, file))) continue;
    const diskPath = await services.index.getDiskPath(file);
    return { output: null, body: readVerifiedContent(services, file, diskPath, input) };
  }
  const isDamaged = files.some(({ damagedHash }) => damagedHash !== null);
  throw isDamaged ? new TuckloftError('file_damaged') : createMissingContentError();
}

/** Keeps the whole chunks at `path`. If a power cut spoiled one, the final hash shows it. */
async function getResumeOffset(
  { disk }: StorageServices,
  path: string,
  sizeBytes: number,
): Promise<number> {
  const writtenBytes = (await disk.stat(path))?.sizeBytes ?? 0;
  return getChunkStart(Math.max(0, Math.min(writtenBytes, sizeBytes - 1)));
}

async function downloadContent(
  services: MirrorServices,
  { spaceId, contentHash, sizeBytes, modifiedAt }: FileEntry,
  { path, offset }: { path: string; offset: number },
  signal: AbortSignal,
): Promise<StagedContent> {
  const peer = findSpacePeer(services, spaceId);
  if (!peer) throw new TuckloftError('not_found', 'There is no second copy');
  const connection = await services.getPeerConnection(peer);
  const input = { spaceId, contentHash, offset };
  const { body } = await connection.openStream('GET /mirror/content', input, { signal });
  const staged = createStagedFile({ path, sizeBytes, modifiedAt }, offset);
  // An earlier attempt may have left bytes past `offset`.
  staged.isStarted = true;
  const content = await writeStagedFile(services, staged, body, { signal });
  if (content?.contentHash === contentHash) return content;
  await services.disk.remove(path);
  throw new TuckloftError('hash_mismatch');
}

/**
 * Fetches the content of `file` from the other node that holds its space, and passes it to
 * `commitContent` once it is flushed and read back with the right hash. A later call resumes.
 */
export async function fetchContent(
  services: MirrorServices,
  file: FileEntry,
  signal: AbortSignal,
  commitContent: (content: StagedContent) => Promise<unknown>,
): Promise<void> {
  const { disk, storage, quota, activeFetchPaths } = services;
  const directory = getIncomingDirectory(storage.getSpace(file.spaceId));
  const path = `${directory}/${file.id}.${file.contentHash}`;
  await disk.createDirectory(directory);
  const offset = await getResumeOffset(services, path, file.sizeBytes);
  const volume = await disk.getVolume();
  checkFileFits(file.sizeBytes, volume);
  if (activeFetchPaths.has(path)) throw new TuckloftError('file_busy');
  const reservation = quota.reserveBytes('', file.sizeBytes - offset, volume);
  activeFetchPaths.add(path);
  const request = new AbortController();
  const unsubscribe = subscribeToAbort(signal, () => request.abort());
  try {
    await commitContent(await downloadContent(services, file, { path, offset }, request.signal));
  } catch (error) {
    // A response body that was never read keeps its stream open.
    request.abort();
    await storage.requireMarker();
    throw error;
  } finally {
    unsubscribe();
    reservation.release();
    activeFetchPaths.delete(path);
  }
}
