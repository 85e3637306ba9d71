import AsyncStorage from '@react-native-async-storage/async-storage';
import { chooseDownloadDirectory } from '@tuckloft/app/src/phone/files/download-directory';
import { createDownloadSink } from '@tuckloft/app/src/phone/files/download-sink';
import { deleteIfPresent } from '@tuckloft/app/src/phone/files/file-streams';
import {
  cacheContent,
  clearCachedContent,
  openInApp,
} from '@tuckloft/app/src/phone/files/open-in-app';
import { pickItems } from '@tuckloft/app/src/phone/files/pick-items';
import { openSource, releaseSource } from '@tuckloft/app/src/phone/files/picked-files';
import { collectBytes, streamBytes, type ByteStream } from '@tuckloft/core/streams/byte-stream';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const MODIFIED_AT_MS = Date.UTC(2026, 0, 7);

const streamText = (text: string) => streamBytes(new TextEncoder().encode(text));
const readText = async (stream: ByteStream) =>
  new TextDecoder().decode(await collectBytes(stream, Infinity));

function createFile(parent: Directory, path: string, text: string): File {
  const file = new File(parent, path);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

function clearDirectory(directory: Directory) {
  directory.list().forEach(deleteIfPresent);
}

async function pickFile(text: string): Promise<string> {
  const { uri } = createFile(Paths.cache, 'DocumentPicker/copy.txt', text);
  const assets = [{ uri, name: 'notes.txt', lastModified: MODIFIED_AT_MS }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  const { files } = await pickItems('files');
  return files[0]?.localUri ?? '';
}

function pickFolder(directory: Directory) {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  return pickItems('folder');
}

afterEach(async () => {
  jest.clearAllMocks();
  [Paths.cache, Paths.document].forEach(clearDirectory);
  await AsyncStorage.clear();
});

describe('picked files', () => {
  it('stay readable after the system purges the cache', async () => {
    const localUri = await pickFile('picked text');
    clearDirectory(Paths.cache);
    expect(await readText((await openSource(localUri)).read(0))).toBe('picked text');
  });

  it('keep the modification time of the original', async () => {
    const source = await openSource(await pickFile('abc'));
    expect(await source.stat()).toEqual({ sizeBytes: 3, modifiedAtMs: MODIFIED_AT_MS });
  });

  it('are read from an offset, across several reads', async () => {
    const text = '0123456789'.repeat(300_000);
    const source = await openSource(await pickFile(text));
    expect((await readText(source.read(7))) === text.slice(7)).toBe(true);
  });

  it('are deleted on release', async () => {
    const localUri = await pickFile('abc');
    await releaseSource(localUri);
    await expect((await openSource(localUri)).stat()).rejects.toMatchObject({
      code: 'file_unreadable',
    });
  });
});

describe('picked folders', () => {
  it('list nested files and empty folders', async () => {
    createFile(Paths.cache, 'Trip/Rome/a.txt', 'a');
    new Directory(Paths.cache, 'Trip/Empty').create();
    expect(await pickFolder(new Directory(Paths.cache, 'Trip'))).toMatchObject({
      files: [{ relativePath: 'Trip/Rome/a.txt', sizeBytes: 1 }],
      emptyFolderPaths: ['Trip/Empty'],
    });
  });

  it("keep the user's own files on release", async () => {
    const original = createFile(Paths.cache, 'Trip/a.txt', 'a');
    const { files } = await pickFolder(original.parentDirectory);
    await releaseSource(files[0]?.localUri ?? '');
    expect(original.exists).toBe(true);
  });

  it('are empty when the picker is cancelled', async () => {
    const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValue(Object.assign(new Error(), { code }));
    expect(await pickItems('folder')).toEqual({ files: [], emptyFolderPaths: [] });
  });
});

describe('downloads', () => {
  const downloadDirectory = new Directory(Paths.document, 'Downloads');
  const commitOptions = { modifiedAtMs: MODIFIED_AT_MS, mimeType: 'text/plain' };
  const openSink = (relativePath = 'a.txt') =>
    createDownloadSink('transfer-1', relativePath, pLimit(1));

  beforeEach(async () => {
    downloadDirectory.create();
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(downloadDirectory);
    await chooseDownloadDirectory();
  });

  it('are not visible before the commit', async () => {
    await openSink().write(0, streamText('abc'));
    expect(downloadDirectory.list()).toEqual([]);
  });

  it('resume in a reopened sink', async () => {
    await openSink().write(0, streamText('abc'));
    const sink = openSink();
    await sink.write(await sink.getSize(), streamText('def'));
    expect(await readText(sink.read())).toBe('abcdef');
  });

  it('discard the bytes after the offset of a write', async () => {
    const sink = openSink();
    await sink.write(0, streamText('abcdef'));
    await sink.write(2, streamText('X'));
    expect(await readText(sink.read())).toBe('abX');
  });

  it('are committed into their folders', async () => {
    const sink = openSink('Trip/Rome/a.txt');
    await sink.write(0, streamText('abc'));
    await sink.commit(commitOptions);
    expect(await new File(downloadDirectory, 'Trip/Rome/a.txt').text()).toBe('abc');
  });

  it('get a numbered name when theirs is taken', async () => {
    createFile(downloadDirectory, 'A.txt', 'existing');
    const sink = openSink();
    await sink.write(0, streamText('new'));
    expect(new File(await sink.commit(commitOptions)).name).toBe('a (2).txt');
  });

  it('leave nothing behind when discarded', async () => {
    await openSink().write(0, streamText('abc'));
    await openSink().discard();
    expect(await openSink().getSize()).toBe(0);
  });
});

describe('opening in another app', () => {
  function cacheFile(name: string) {
    const source = {
      name,
      mimeType: 'application/pdf',
      sizeBytes: 3,
      readRange: () => streamText('pdf'),
    };
    return cacheContent(source, new AbortController().signal);
  }

  it("hands the file to the system's chooser", async () => {
    await openInApp(await cacheFile('a.pdf'), 'application/pdf');
    expect(Platform.OS === 'ios' ? shareAsync : startActivityAsync).toHaveBeenCalledTimes(1);
  });

  it('escapes the characters that Android refuses in a URI', async () => {
    expect(await cacheFile('a [1].pdf')).toMatch(/\/a%20%5B1%5D\.pdf$/);
  });

  it('leaves no copy once the cache is cleared', async () => {
    const uri = await cacheFile('a.pdf');
    clearCachedContent();
    expect(new File(uri).exists).toBe(false);
  });

  it('keeps only the last file in the cache', async () => {
    const firstUri = await cacheFile('a.pdf');
    await cacheFile('b.pdf');
    await expect(openInApp(firstUri, 'application/pdf')).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
