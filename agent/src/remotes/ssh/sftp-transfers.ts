import { deferRejection } from '@tuckloft/core/async/defer-rejection';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import type { ByteRange } from '@tuckloft/vault/remotes/remote-connector';
import type { Stats } from 'ssh2';
import type { SendSftpRequest } from './sftp-session';

// ssh2's streams wait for each reply before sending the next request, so latency limits their speed.
const MAX_PENDING_REQUEST_COUNT = 16;
const READ_BLOCK_BYTES = 128 * 1024;

export async function* readSftpFile(
  sendRequest: SendSftpRequest,
  path: string,
  range: ByteRange | null,
): ByteStream {
  const handle = await sendRequest<Buffer>((sftp, callback) => sftp.open(path, 'r', callback));
  const pendingReads: Promise<Buffer>[] = [];
  try {
    const { size } = await sendRequest<Stats>((sftp, callback) => sftp.fstat(handle, callback));
    const endOffset = range ? range.offset + range.length : size;
    for (let offset = range?.offset ?? 0; offset < endOffset; offset += READ_BLOCK_BYTES) {
      const length = Math.min(READ_BLOCK_BYTES, endOffset - offset);
      const block = await enqueueRequest(
        pendingReads,
        readBlock(sendRequest, handle, offset, length),
      );
      if (block) yield block;
    }
    for (const pendingRead of pendingReads) yield await pendingRead;
  } finally {
    await sendRequest((sftp, callback) => sftp.close(handle, callback));
  }
}

export async function writeSftpFile(
  sendRequest: SendSftpRequest,
  path: string,
  content: ByteStream,
): Promise<void> {
  const handle = await sendRequest<Buffer>((sftp, callback) => sftp.open(path, 'wx', callback));
  const pendingWrites: Promise<void>[] = [];
  let offset = 0;
  try {
    for await (const bytes of content) {
      const block = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
      const write = sendRequest((sftp, callback) =>
        sftp.write(handle, block, 0, block.length, offset, callback),
      );
      offset += block.length;
      await enqueueRequest(pendingWrites, write);
    }
    await Promise.all(pendingWrites);
  } finally {
    await sendRequest((sftp, callback) => sftp.close(handle, callback));
  }
}

/** Appends `request`. When the queue is full, removes and returns its oldest request. */
function enqueueRequest<Result>(queue: Promise<Result>[], request: Promise<Result>) {
  queue.push(deferRejection(request));
  return queue.length >= MAX_PENDING_REQUEST_COUNT ? queue.shift() : undefined;
}

/** A server may answer a read with fewer bytes than requested. */
async function readBlock(
  sendRequest: SendSftpRequest,
  handle: Buffer,
  offset: number,
  length: number,
): Promise<Buffer> {
  const block = Buffer.allocUnsafe(length);
  let filledBytes = 0;
  while (filledBytes < length) {
    const byteCount = await sendRequest<number>((sftp, callback) =>
      sftp.read(handle, block, filledBytes, length - filledBytes, offset + filledBytes, callback),
    );
    if (byteCount === 0)
      throw new Error(`unexpected end of file at offset ${offset + filledBytes}`);
    filledBytes += byteCount;
  }
  return block;
}
