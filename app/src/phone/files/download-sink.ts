import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileSink } from '@tuckloft/core/ports/local-files';
import { getAvailableName } from '@tuckloft/core/rules/available-name';
import { foldCase, getBaseName, splitPath } from '@tuckloft/core/rules/paths';
import { Directory, File } from 'expo-file-system';
import type { LimitFunction } from 'p-limit';
import { getDownloadDirectory } from './download-directory';
import { deleteIfPresent, readFileStream, truncateFile, writeFileStream } from './file-streams';
import { getPrivateDirectory } from './private-directory';

/** Children of a `content:` directory cannot be addressed by path, so each level is listed. */
function openSubdirectory(parent: Directory, name: string): Directory {
  const existing = parent.list().find((child) => foldCase(child.name) === foldCase(name));
  return existing instanceof Directory ? existing : parent.createDirectory(name);
}

/** `runExclusive` serializes commits, so that two downloads never choose the same name. */
export function createDownloadSink(
  transferId: string,
  relativePath: string,
  runExclusive: LimitFunction,
): FileSink {
  const stagingDirectory = getPrivateDirectory('downloads', transferId);

  /** The directory holds one file, whose name changes during `commit`. */
  function getPartialFile(): File {
    const [existing] = stagingDirectory.exists ? stagingDirectory.list() : [];
    return existing instanceof File ? existing : new File(stagingDirectory, transferId);
  }

  function getSize(): number {
    const file = getPartialFile();
    return file.exists ? file.size : 0;
  }

  async function commit(): Promise<string> {
    const root = await getDownloadDirectory();
    if (!root) {
      throw new TuckloftError('not_found', 'The download folder is gone. Download the file again');
    }
    const directory = splitPath(relativePath).slice(0, -1).reduce(openSubdirectory, root);
    const takenNameKeys = new Set(directory.list().map((child) => foldCase(child.name)));
    const name = getAvailableName(getBaseName(relativePath), takenNameKeys);
    const file = getPartialFile();
    if (file.name !== name) file.rename(name);
    await file.move(directory);
    deleteIfPresent(stagingDirectory);
    return file.uri;
  }

  return {
    getSize: async () => getSize(),
    async *read() {
      if (getSize() > 0) yield* readFileStream(getPartialFile(), 0);
    },
    async write(offset, content) {
      // A resumed download overwrites its own tail, so it needs no costly truncation first.
      const endOffset = await writeFileStream(getPartialFile(), offset, content);
      if (endOffset < getSize()) await truncateFile(getPartialFile(), endOffset);
    },
    commit: () => runExclusive(commit),
    discard: async () => deleteIfPresent(stagingDirectory),
  };
}
