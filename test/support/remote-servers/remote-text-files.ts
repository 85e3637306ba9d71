import { text as collectText } from 'node:stream/consumers';
import type { RemoteFile } from '@tuckloft/core/contract/node/remote-routes';
import { getBaseName, getParentPath } from '@tuckloft/core/rules/paths';
import { streamBytes } from '@tuckloft/core/streams/byte-stream';
import type { RemoteFiles } from '@tuckloft/vault/remotes/remote-files';

export function addTextFile(files: RemoteFiles, path: string, text: string): Promise<RemoteFile> {
  const bytes = Buffer.from(text);
  return files.addFile({
    parentPath: getParentPath(path),
    name: getBaseName(path),
    sizeBytes: bytes.length,
    content: streamBytes(bytes),
  });
}

export async function readText(
  files: RemoteFiles,
  path: string,
  offset?: number,
  length?: number,
): Promise<string> {
  return collectText(files.readFile(await files.getFile(path), offset, length));
}

export async function listNames(
  files: Pick<RemoteFiles, 'listFiles'>,
  path: string,
): Promise<string[]> {
  return (await files.listFiles(path)).map((file) => getBaseName(file.path)).toSorted();
}
