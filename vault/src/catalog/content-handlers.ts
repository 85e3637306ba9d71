import { createBurstLimiter } from '@tuckloft/core/async/burst-limiter';
import { subscribeToAbort, throwIfAborted } from '@tuckloft/core/async/cancellation';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { ContentOutcome } from '@tuckloft/core/contract/node/catalog-routes';
import type { NodeHandlers } from '@tuckloft/core/link/node-connection';
import { SMALL_FILE_BYTES } from '@tuckloft/core/rules/limits';
import { streamBytes, type ByteStream } from '@tuckloft/core/streams/byte-stream';
import { Semaphore } from 'async-mutex';
import { concat } from 'uint8arrays/concat';
import type { Caller } from '../access/gate';
import { toFileFailure } from '../file-failure';
import { requireVersion } from '../history/versions';
import { getVersionPath } from '../storage/layout';
import type { StorageServices } from '../storage-services';
import {
  checkContent,
  createMissingContentError,
  readVerifiedContent,
  refreshFile,
  type LocatedFile,
} from './content';
import { toFileEntry, type StoredFile } from './stored-file';

/** Each holds an open file. */
const MAX_SMALL_READS = 128;
/** For each peer. A batch stays in memory until the link has taken it. */
export const MAX_UNSENT_BATCHES = 16;

async function authorizeContent(
  { gate }: StorageServices,
  caller: Caller,
  fileId: string,
): Promise<StoredFile> {
  const file = await gate.authorizeFile(caller, fileId, 'read');
  if (file.isFolder) throw new TuckloftError('invalid_request', 'That is a folder, not a file');
  return file;
}

/** Hashes the bytes that are on the disk now. */
export async function getFileHash(
  services: StorageServices,
  caller: Caller,
  fileId: string,
  signal?: AbortSignal,
): Promise<{ contentHash: string }> {
  const check = await checkContent(
    services,
    await authorizeContent(services, caller, fileId),
    signal,
  );
  if ('diskHash' in check) return { contentHash: check.diskHash };
  throw check.state === 'missing'
    ? createMissingContentError()
    : new TuckloftError('file_unreadable');
}

async function locateOldVersion(
  services: StorageServices,
  liveFile: StoredFile,
  version: number,
): Promise<LocatedFile> {
  const file = await requireVersion(services, liveFile, version);
  return { file, diskPath: getVersionPath(services.storage.getSpace(file.spaceId), file) };
}

async function locateContent(
  services: StorageServices,
  indexedFile: StoredFile,
  version: number | undefined,
): Promise<LocatedFile> {
  if (version !== undefined && version < indexedFile.version)
    return locateOldVersion(services, indexedFile, version);
  const { file, diskPath } = await refreshFile(services, indexedFile);
  if (version !== undefined && version !== file.version)
    return locateOldVersion(services, file, version);
  if (file.damagedHash === null) return { file, diskPath };
  // A read error may have passed, so a file that is marked as damaged is checked again.
  if ((await checkContent(services, file)).state !== 'intact')
    throw new TuckloftError('file_damaged');
  return { file: { ...file, damagedHash: null }, diskPath };
}

async function* releaseAfterStream(content: ByteStream, releaseSlot: () => void): ByteStream {
  try {
    yield* content;
  } finally {
    releaseSlot();
  }
}

export function createContentHandlers(
  services: StorageServices,
): NodeHandlers<'GET /files/:id/content' | 'POST /spaces/:id/contents' | 'GET /files/:id/hash'> {
  const { gate, logger } = services;
  const { joinBlocks = concat } = services.disk;
  const limitSmallReads = createBurstLimiter(MAX_SMALL_READS);
  const batchSlotsByPeer = new Map<string, Semaphore>();

  /** Resolves to the function that releases the slot. Aborting `signal` releases it too. */
  async function acquireBatchSlot(peerPublicKey: string, signal: AbortSignal) {
    const slots = batchSlotsByPeer.get(peerPublicKey) ?? new Semaphore(MAX_UNSENT_BATCHES);
    batchSlotsByPeer.set(peerPublicKey, slots);
    const [, releaseSlot] = await slots.acquire();
    subscribeToAbort(signal, releaseSlot);
    return releaseSlot;
  }

  async function* authorizeEachBlock(
    content: ByteStream,
    caller: Caller,
    spaceId: string,
  ): ByteStream {
    for await (const block of content) {
      gate.authorizeSpace(caller, spaceId, 'read');
      yield block;
    }
  }

  /** Never rejects, and gives no byte of a file that fails. */
  async function readSmallFile(
    caller: Caller,
    spaceId: string,
    { id, version }: { id: string; version: number },
    signal: AbortSignal,
  ): Promise<{ outcome: ContentOutcome; blocks: Uint8Array[] }> {
    try {
      throwIfAborted(signal);
      const indexedFile = await authorizeContent(services, caller, id);
      if (indexedFile.spaceId !== spaceId) throw new TuckloftError('not_found');
      const { file, diskPath } = await locateContent(services, indexedFile, version);
      if (file.sizeBytes > SMALL_FILE_BYTES) throw new TuckloftError('request_too_large');
      const blocks: Uint8Array[] = [];
      for await (const block of readVerifiedContent(services, file, diskPath)) blocks.push(block);
      return { outcome: { state: 'sent', sizeBytes: file.sizeBytes }, blocks };
    } catch (error) {
      return { outcome: toFileFailure(error, logger), blocks: [] };
    }
  }

  return {
    async 'GET /files/:id/content'({ input, peerPublicKey }) {
      const caller = gate.identifyPeer(peerPublicKey);
      const indexedFile = await authorizeContent(services, caller, input.id);
      const { file, diskPath } = await locateContent(services, indexedFile, input.version);
      const content = readVerifiedContent(services, file, diskPath, input);
      return {
        output: { file: toFileEntry(file) },
        body: authorizeEachBlock(content, caller, file.spaceId),
      };
    },
    async 'POST /spaces/:id/contents'({ input, peerPublicKey, signal }) {
      const caller = gate.identifyPeer(peerPublicKey);
      gate.authorizeSpace(caller, input.id, 'read');
      const releaseSlot = await acquireBatchSlot(peerPublicKey, signal);
      const reads = await Promise.all(
        input.files.map((file) =>
          limitSmallReads(() => readSmallFile(caller, input.id, file, signal)),
        ),
      );
      const content = streamBytes(joinBlocks(reads.flatMap(({ blocks }) => blocks)));
      return {
        output: { results: reads.map(({ outcome }) => outcome) },
        body: releaseAfterStream(authorizeEachBlock(content, caller, input.id), releaseSlot),
      };
    },
    async 'GET /files/:id/hash'({ input, peerPublicKey, signal }) {
      return {
        output: await getFileHash(services, gate.identifyPeer(peerPublicKey), input.id, signal),
      };
    },
  };
}
