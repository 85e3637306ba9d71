// Entry of the process that decodes media. See `createMediaWorkerClient`.
import { access } from 'node:fs/promises';
import { constants, getPriority, setPriority } from 'node:os';
import { JSONRPCServer, type JSONRPCRequest, type TypedJSONRPCServer } from 'json-rpc-2.0';
import { readMetadata, renderPreview } from './decoders/media-decoder';
import type { MediaFile, MediaWorkerMethods } from './worker-protocol';

/** Returns `result` for a file that failed to decode. Rejects if it failed because it was moved. */
async function confirmUndecodable<Result>(file: MediaFile, result: Result): Promise<Result> {
  await access(file.filePath);
  return result;
}

const server: TypedJSONRPCServer<MediaWorkerMethods> = new JSONRPCServer();
server.addMethod('readMetadata', (file) =>
  readMetadata(file).catch(() => confirmUndecodable(file, {})),
);
server.addMethod('renderPreview', ({ size, ...file }) =>
  renderPreview(file, size).catch(() => confirmUndecodable(file, null)),
);

process.on('message', (request: JSONRPCRequest) => {
  void server.receive(request).then((response) => process.send?.(response));
});
process.on('disconnect', () => process.exit());
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
