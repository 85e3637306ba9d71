import type { ClientParts } from '@tuckloft/core/client/client-parts';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';

/** Stalls a device's file content at a chosen offset, so that a test can act in mid-transfer. */
export function createTransferGate() {
  const startOffsets: number[] = [];
  let stallOffset = Infinity;
  const stalledStreams: { resolve(): void; reject(error: Error): void }[] = [];

  async function* gateStream(content: ByteStream, offset: number): ByteStream {
    startOffsets.push(offset);
    let position = offset;
    for await (const buffer of content) {
      if (position >= stallOffset)
        await new Promise<void>((resolve, reject) => stalledStreams.push({ resolve, reject }));
      position += buffer.byteLength;
      yield buffer;
    }
  }

  return {
    /** The offset at which each read of a source, or write to a sink, began. */
    startOffsets,
    stallAt: (offset: number) => void (stallOffset = offset),
    isStalled: () => stalledStreams.length > 0,
    release(): void {
      stallOffset = Infinity;
      for (const stream of stalledStreams.splice(0)) stream.resolve();
    },
    /** Ends the stalled streams as a cut connection would. */
    interrupt(): void {
      stallOffset = Infinity;
      for (const stream of stalledStreams.splice(0))
        stream.reject(new TuckloftError('connection_lost'));
    },
    overrideParts: ({ localFiles }: ClientParts): Partial<ClientParts> => ({
      localFiles: {
        ...localFiles,
        async openSource(localUri) {
          const source = await localFiles.openSource(localUri);
          return { ...source, read: (offset) => gateStream(source.read(offset), offset) };
        },
        async openSink(transferId, relativePath) {
          const sink = await localFiles.openSink(transferId, relativePath);
          return {
            ...sink,
            write: (offset, content) => sink.write(offset, gateStream(content, offset)),
          };
        },
      },
    }),
  };
}
