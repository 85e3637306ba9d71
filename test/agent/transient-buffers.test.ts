import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import {
  allocateTransient,
  claimRetained,
  consumeTransient,
  freeBuffer,
  retainTransient,
} from '@tuckloft/agent/memory/transient-buffers';
import { expect, it } from 'vitest';

const BUFFER_BYTES = 64 * 1024;
const HALF_BYTES = BUFFER_BYTES / 2;

async function isFreed(bytes: Uint8Array): Promise<boolean> {
  await waitForNextTurn();
  return bytes.buffer.byteLength === 0;
}

it('frees a marked buffer once all of it is consumed', async () => {
  const buffer = allocateTransient(BUFFER_BYTES);

  consumeTransient(buffer.subarray(0, HALF_BYTES));
  consumeTransient(buffer.subarray(HALF_BYTES));

  expect(await isFreed(buffer)).toBe(true);
});

it('keeps a consumed buffer readable until the current call stack has unwound', () => {
  const buffer = allocateTransient(BUFFER_BYTES);

  consumeTransient(buffer);

  expect(buffer.byteLength).toBe(BUFFER_BYTES);
});

it('keeps a buffer of which another stream still holds the start', async () => {
  const buffer = allocateTransient(BUFFER_BYTES);

  consumeTransient(buffer.subarray(1));

  expect(await isFreed(buffer)).toBe(false);
});

it('keeps a buffer of which one half was consumed twice', async () => {
  const buffer = allocateTransient(BUFFER_BYTES);

  consumeTransient(buffer.subarray(0, HALF_BYTES));
  consumeTransient(buffer.subarray(0, HALF_BYTES));

  expect(await isFreed(buffer)).toBe(false);
});

it('never frees a consumed buffer that was not marked', async () => {
  const buffer = Buffer.alloc(BUFFER_BYTES);

  consumeTransient(buffer);

  expect(await isFreed(buffer)).toBe(false);
});

it('never frees a buffer through a view of part of it', async () => {
  const buffer = Buffer.alloc(BUFFER_BYTES);

  freeBuffer(buffer.subarray(0, HALF_BYTES));

  expect(await isFreed(buffer)).toBe(false);
});

it('retains only a whole marked buffer, and only once', () => {
  const buffer = allocateTransient(BUFFER_BYTES);
  const views = [Buffer.alloc(BUFFER_BYTES), buffer.subarray(1), buffer, buffer];

  expect(views.map(retainTransient)).toEqual([false, false, true, false]);
});

it('hands a consumed buffer to its retainer instead of freeing it', async () => {
  const buffer = allocateTransient(BUFFER_BYTES);
  retainTransient(buffer);

  consumeTransient(buffer);

  expect(claimRetained(buffer)).toBe(buffer);
  expect(await isFreed(buffer)).toBe(false);
});

it('gives a retainer a copy of a buffer that is consumed later', async () => {
  const buffer = allocateTransient(BUFFER_BYTES).fill(7);
  retainTransient(buffer);

  const claimedBytes = claimRetained(buffer);
  consumeTransient(buffer);

  expect(await isFreed(buffer)).toBe(true);
  expect(Buffer.alloc(BUFFER_BYTES, 7).equals(claimedBytes)).toBe(true);
});
