import { DAY_MS } from './durations';

/** Unit of confirmation and resume for transfers. */
export const CHUNK_BYTES = 8 * 1024 * 1024;
export const getChunkStart = (offset: number) => offset - (offset % CHUNK_BYTES);
/** Size of one read from a disk. Phones read synchronously, so it also bounds how long they block. */
export const DISK_BLOCK_BYTES = 1024 * 1024;
/** Files up to this size are bound by round trips and flushes, and share their upload requests. */
export const SMALL_FILE_BYTES = 128 * 1024;
/** Delay before each retry of a failed chunk. */
export const RETRY_DELAYS_MS = [2_000, 4_000, 8_000, 16_000, 32_000] as const;
/** Time given to direct routes before the relay is used. */
export const RELAY_FALLBACK_MS = 8_000;
/** Time for which a node serves members after the hub last confirmed its access list. */
export const ACCESS_LEASE_MS = 30_000;
/** Lifetime of sign-in codes and pairing codes. */
export const CODE_LIFETIME_MS = 10 * 60_000;
/** Time for which trashed files and replaced versions are kept. */
export const RETENTION_MS = 30 * DAY_MS;

export const MAX_NAME_BYTES = 255;
export const MAX_PATH_BYTES = 1024;
export const MAX_PATH_DEPTH = 64;
/** Largest JSON request, on the hub's API and on the link. */
export const MAX_REQUEST_BYTES = 1_000_000;
/** Largest item count of one batched request. */
export const MAX_BATCH_SIZE = 500;
export const MAX_PAGE_SIZE = 1000;
/** Largest count of files and folders in one copy, or in one move between spaces. */
export const MAX_COPIED_ENTRY_COUNT = 50_000;
