import { readdir, readFile, symlink, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { createDownloadDirectory } from '@tuckloft/agent/cli/local/download-directory';
import { streamBytes } from '@tuckloft/core/streams/byte-stream';
import { afterEach, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { createTemporaryDirectory } from '../support/temporary-directory';

const cleanup = createCleanupStack();
afterEach(() => cleanup.runAll());

async function createDirectories() {
  const rootDirectory = await createTemporaryDirectory(cleanup);
  const downloads = createDownloadDirectory(rootDirectory);
  async function saveText(relativePath: string, text: string): Promise<string> {
    const sink = await downloads.openSink(text, relativePath);
    await sink.write(0, streamBytes(Buffer.from(text)));
    return sink.commit({ modifiedAtMs: 0, mimeType: 'text/plain' });
  }
  return { rootDirectory, outsideDirectory: await createTemporaryDirectory(cleanup), saveText };
}

it('refuses a path that climbs out of the directory', async () => {
  const { outsideDirectory, saveText } = await createDirectories();

  await expect(saveText(`../${basename(outsideDirectory)}/a.txt`, 'text')).rejects.toThrow(
    'cannot be ".."',
  );
});

it('does not write through a link to a directory', async () => {
  const { rootDirectory, outsideDirectory, saveText } = await createDirectories();
  await symlink(outsideDirectory, join(rootDirectory, 'link'));

  await expect(saveText('link/a.txt', 'text')).rejects.toThrow('not a folder');
  expect(await readdir(outsideDirectory)).toEqual([]);
});

it('does not write through a link to a file', async () => {
  const { rootDirectory, outsideDirectory, saveText } = await createDirectories();
  await writeFile(join(outsideDirectory, 'a.txt'), 'outside');
  await symlink(join(outsideDirectory, 'a.txt'), join(rootDirectory, 'a.txt'));

  expect(await saveText('a.txt', 'inside')).toBe(join(rootDirectory, 'a (2).txt'));
  expect(await readFile(join(rootDirectory, 'a.txt'), 'utf8')).toBe('outside');
});

it('keeps every one of several downloads that finish under one name at once', async () => {
  const { saveText } = await createDirectories();
  const texts = ['one', 'two', 'three'];

  const paths = await Promise.all(texts.map((text) => saveText('a.txt', text)));

  expect(await Promise.all(paths.map((path) => readFile(path, 'utf8')))).toEqual(texts);
});
