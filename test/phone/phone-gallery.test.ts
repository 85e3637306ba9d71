import { deleteIfPresent } from '@tuckloft/app/src/phone/files/file-streams';
import { createPhoneDirectories } from '@tuckloft/app/src/phone/photos/phone-directories';
import { createPhoneGallery } from '@tuckloft/app/src/phone/photos/phone-gallery';
import { openPhonePreviewStore } from '@tuckloft/app/src/phone/photos/phone-preview-store';
import type { BackupSource, OpenAsset, SourceAsset } from '@tuckloft/core/ports/backup-source';
import { collectBytes, streamBytes } from '@tuckloft/core/streams/byte-stream';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { PermissionsAndroid, Platform } from 'react-native';
import {
  Asset,
  library,
  presentPermissionsPicker,
  requestPermissionsAsync,
  type LibraryAsset,
} from './media-library-stand-in';

jest.mock('expo-media-library', () => jest.requireActual<object>('./media-library-stand-in'));
jest.mock('expo-media-library/legacy', () =>
  jest.requireActual<object>('./media-library-stand-in'),
);
jest.mock('@tuckloft/app/src/phone/photos/video-frame', () => ({}));

const gallery = createPhoneGallery();

function createFile(path: string, text: string): File {
  const file = new File(Paths.document, path);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

function addAsset(filename: string, fields: Partial<LibraryAsset> = {}): LibraryAsset {
  const { uri } = createFile(`library/${filename}`, 'original');
  const asset: LibraryAsset = {
    id: `ph://${filename}`,
    filename,
    mediaType: 'image',
    modificationTime: 1_000,
    uri,
    ...fields,
  };
  library.assets.push(asset);
  return asset;
}

async function listAllAssets(
  source: BackupSource = gallery,
  albumId?: string,
): Promise<SourceAsset[]> {
  const assets: SourceAsset[] = [];
  for await (const page of source.listAssets(albumId)) assets.push(...page);
  return assets;
}

async function openFirstAsset(source: BackupSource = gallery): Promise<OpenAsset> {
  const [asset] = await listAllAssets(source);
  if (!asset) throw new Error('source has no assets');
  return source.openAsset(asset);
}

async function readParts({ parts }: OpenAsset): Promise<Record<string, string>> {
  const texts: Record<string, string> = {};
  for (const { name, source } of parts)
    texts[name] = new TextDecoder().decode(await collectBytes(source.read(0), Infinity));
  return texts;
}

beforeEach(() => {
  library.assets = [];
  library.smartAlbumTitles = ['Bursts', 'RAW'];
  library.permission = { granted: true, accessPrivileges: 'all' };
  [...Paths.document.list(), ...Paths.cache.list()].forEach(deleteIfPresent);
  jest
    .mocked(copyAsync)
    .mockImplementation(async ({ from, to }) =>
      new File(await new Asset(from).getUri()).copy(new File(to)),
    );
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

describe('the phone gallery', () => {
  it.each([
    [{ granted: true, accessPrivileges: 'all' }, 'granted'],
    [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ] as const)('reads the permission %j as %s', async (permission, expected) => {
    library.permission = permission;
    expect(await gallery.getPermission()).toBe(expected);
  });

  it('asks for photos and videos only', async () => {
    library.permission = { granted: false, canAskAgain: true };
    await gallery.requestPermission();
    expect(requestPermissionsAsync).toHaveBeenCalledWith(false, ['photo', 'video']);
  });

  it("opens the system's picker when access is limited", async () => {
    library.permission = { granted: true, accessPrivileges: 'limited' };
    await gallery.requestPermission();
    expect(presentPermissionsPicker).toHaveBeenCalledTimes(1);
  });

  it('lists every page of photos and no audio', async () => {
    library.assets = Array.from({ length: 5_001 }, (_, index) => ({
      id: String(index),
      mediaType: 'image',
      uri: '',
    }));
    addAsset('song.mp3', { mediaType: 'audio' });
    expect(new Set((await listAllAssets()).map(({ id }) => id)).size).toBe(5_001);
  });

  it('lists one album, and nothing for a deleted one', async () => {
    addAsset('trip.jpg', { albumId: 'trip' });
    addAsset('other.jpg');
    expect(await listAllAssets(gallery, 'trip')).toMatchObject([{ name: 'trip.jpg' }]);
    expect(await listAllAssets(gallery, 'deleted')).toEqual([]);
  });

  it('reports the listed revision until the asset is edited', async () => {
    const asset = addAsset('a.jpg', { modificationTime: null });
    const [listed] = await listAllAssets();
    expect(await gallery.getRevision(asset.id)).toBe(listed?.revision);
    asset.modificationTime = 2_000;
    expect(await gallery.getRevision(asset.id)).not.toBe(listed?.revision);
  });

  it('reports no revision for a deleted asset', async () => {
    const { id } = addAsset('a.jpg');
    await gallery.deleter?.deleteAssets([id]);
    expect(await gallery.getRevision(id)).toBeNull();
  });

  it('reads the original, and leaves no temporary file', async () => {
    addAsset('IMG_1.HEIC');
    const openAsset = await openFirstAsset();
    expect(await readParts(openAsset)).toEqual({ 'IMG_1.HEIC': 'original' });
    expect(openAsset.limitation).toBeNull();
    await openAsset.close();
    expect(Paths.cache.size).toBe(0);
  });

  it('imports a restored file under its own name, and leaves no temporary file', async () => {
    Asset.create.mockImplementation(
      async (uri) => new Asset(`${new File(uri).name}: ${new File(uri).textSync()}`),
    );
    const sink = await gallery.openSink('IMG_7.jpg');
    await sink.write(0, streamBytes(new TextEncoder().encode('restored')));
    expect(await sink.commit({ modifiedAtMs: 0, mimeType: 'image/jpeg' })).toBe(
      'IMG_7.jpg: restored',
    );
    expect(Paths.cache.size).toBe(0);
  });
});

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    it('gives both parts of a Live Photo', async () => {
      addAsset('IMG_1.HEIC', { livePhotoVideoUri: createFile('tmp/4F2A.MOV', 'clip').uri });
      expect(await readParts(await openFirstAsset())).toEqual({
        'IMG_1.HEIC': 'original',
        'IMG_1.MOV': 'clip',
      });
    });

    it('fails a Live Photo whose clip is unavailable, and leaves no temporary file', async () => {
      addAsset('IMG_1.HEIC', { livePhotoVideoUri: null });
      await expect(openFirstAsset()).rejects.toThrow('getLivePhotoVideoUri returned null');
      expect(Paths.cache.size).toBe(0);
    });

    it('marks an original that was only in iCloud', async () => {
      addAsset('IMG_1.HEIC', { isInCloud: true });
      expect((await openFirstAsset()).limitation).toBe('reducedCopy');
    });

    it("marks an edited photo, and names it with the render's extension", async () => {
      addAsset('IMG_1.DNG', { uri: createFile('Adjustments/FullSizeRender.jpg', 'render').uri });
      expect(await openFirstAsset()).toMatchObject({
        limitation: 'editWithoutOriginal',
        parts: [{ name: 'IMG_1.jpg' }],
      });
    });

    it('marks a video whose copy differs from its original', async () => {
      addAsset('IMG_1.MOV', { mediaType: 'video' });
      jest
        .mocked(copyAsync)
        .mockImplementation(({ to }) => createFile('trimmed.mov', 'cut').copy(new File(to)));
      expect((await openFirstAsset()).limitation).toBe('editWithoutOriginal');
    });

    it.each(['Bursts', 'RAW'])('marks a photo in the smart album %s', async (smartAlbumTitle) => {
      addAsset('IMG_1.JPG', { smartAlbumTitle });
      expect((await openFirstAsset()).limitation).toBe('hiddenParts');
    });

    it('marks a slow-motion video', async () => {
      addAsset('IMG_1.MOV', { mediaType: 'video', subtypes: ['highFrameRate'] });
      expect((await openFirstAsset()).limitation).toBe('hiddenParts');
    });

    it('marks every photo when a smart album is not found', async () => {
      library.smartAlbumTitles = ['RAW'];
      addAsset('IMG_1.JPG');
      expect((await openFirstAsset()).limitation).toBe('hiddenPartsUnknown');
    });

    it('marks every photo under limited access', async () => {
      library.permission.accessPrivileges = 'limited';
      addAsset('IMG_1.JPG');
      expect((await openFirstAsset()).limitation).toBe('hiddenPartsUnknown');
    });

    it('makes a new revision once limited access becomes full', async () => {
      library.permission.accessPrivileges = 'limited';
      const { id } = addAsset('IMG_1.JPG');
      const limitedRevision = await gallery.getRevision(id);
      library.permission.accessPrivileges = 'all';
      expect(await gallery.getRevision(id)).not.toBe(limitedRevision);
    });

    it('clears the copies of assets that were never closed', async () => {
      addAsset('IMG_1.HEIC');
      await openFirstAsset();
      expect(Paths.cache.size).toBeGreaterThan(0);
      await gallery.clearTemporaryFiles();
      expect(Paths.cache.size).toBe(0);
    });
  });
} else {
  describe('on Android without access to locations', () => {
    beforeEach(() => jest.mocked(PermissionsAndroid.check).mockResolvedValue(false));

    it('marks a photo as stripped of its location', async () => {
      addAsset('a.jpg');
      expect((await openFirstAsset()).limitation).toBe('locationRemoved');
    });

    it('makes a new revision once access is granted', async () => {
      const { id } = addAsset('a.jpg');
      const redactedRevision = await gallery.getRevision(id);
      jest.mocked(PermissionsAndroid.check).mockResolvedValue(true);
      expect(await gallery.getRevision(id)).not.toBe(redactedRevision);
    });
  });
}

describe('a picked directory', () => {
  const openNotes = () =>
    createPhoneDirectories().openDirectory(new Directory(Paths.document, 'Notes').uri);

  it('lists nested files by relative path, and reads them', async () => {
    createFile('Notes/Work/plan.txt', 'plan');
    expect(await listAllAssets(openNotes())).toMatchObject([{ id: 'Work/plan.txt', type: 'file' }]);
    expect(await readParts(await openFirstAsset(openNotes()))).toEqual({ 'plan.txt': 'plan' });
  });

  it('deletes only the named files', async () => {
    const files = [createFile('Notes/a.txt', 'a'), createFile('Notes/b.txt', 'b')];
    const source = openNotes();
    await listAllAssets(source);
    await source.deleter?.deleteAssets(['a.txt']);
    expect(files.map(({ exists }) => exists)).toEqual([false, true]);
    expect(await source.getRevision('a.txt')).toBeNull();
  });

  it('needs permission again when it cannot be reached', async () => {
    expect(await openNotes().getPermission()).toBe('undetermined');
  });
});

describe('the preview store', () => {
  const bytes = Uint8Array.of(1, 2, 3);

  it('serves a preview until it is removed', async () => {
    const store = openPhonePreviewStore('account');
    await store.write('key', bytes);
    expect(new File((await store.open('key'))?.uri ?? '').bytesSync()).toEqual(bytes);
    await store.remove(['key', 'absent']);
    expect(await store.open('key')).toBeNull();
  });

  it('keeps accounts apart', async () => {
    await openPhonePreviewStore('first').write('key', bytes);
    expect(await openPhonePreviewStore('second').open('key')).toBeNull();
  });
});
