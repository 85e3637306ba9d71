import { createPhoneMediaProcessor } from '@tuckloft/app/src/phone/storage-mode/phone-media-processor';
import { File, Paths } from 'expo-file-system';
import sharp from 'sharp';

jest.mock('expo-file-system', () => jest.requireActual<object>('./file-system-stand-in'));
jest.mock('expo-video', () => ({ createVideoPlayer: () => mockPlayer }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ resize: mockResize, release() {} }) },
}));

const PREVIEW = Uint8Array.of(0xff, 0xd8);
const PHOTO = { diskPath: '/photo.jpg', mimeType: 'image/jpeg' };

const mockPlayer = { addListener: jest.fn(), replaceAsync: async () => {}, release() {} };
const mockResize = jest.fn(() => {
  const file = new File(Paths.cache, 'preview.jpg');
  file.write(PREVIEW);
  return { renderAsync: () => ({ saveAsync: () => file, release() {} }) };
});

const logger = { debug() {}, info() {}, warn() {}, error() {} };
const processor = createPhoneMediaProcessor(Paths.document, logger);
const photoFile = new File(Paths.document, 'photo.jpg');

async function writeSidewaysPhoto(): Promise<void> {
  const photo = sharp({ create: { width: 1200, height: 800, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { Model: 'Pixel 8' }, IFD2: { DateTimeOriginal: '2024:05:06 07:08:09' } })
    .withMetadata({ orientation: 6 });
  photoFile.write(await photo.jpeg().toBuffer());
}

afterEach(() => jest.clearAllMocks());
afterAll(() => Paths.document.delete());

it('reads the date, camera and upright size of a photo', async () => {
  await writeSidewaysPhoto();
  expect(await processor.readMetadata(PHOTO)).toEqual({
    metadataDate: '2024-05-06T07:08:09',
    camera: 'Pixel 8',
    width: 800,
    height: 1200,
  });
});

it('scales a thumbnail by its short edge', async () => {
  await writeSidewaysPhoto();
  expect(await processor.renderPreview(PHOTO, 'thumbnail')).toEqual(PREVIEW);
  expect(mockResize).toHaveBeenCalledWith({ width: 320 });
});

it('does not decode a picture that would exhaust the memory', async () => {
  const header = Buffer.alloc(32);
  header.write('GIF89a');
  header.writeUInt16LE(20_000, 6);
  header.writeUInt16LE(20_000, 8);
  photoFile.write(header);
  expect(await processor.readMetadata(PHOTO)).toMatchObject({ width: 20_000 });
  expect(await processor.renderPreview(PHOTO, 'thumbnail')).toBeNull();
});

it('has no metadata for a damaged file', async () => {
  photoFile.write('not a picture');
  expect(await processor.readMetadata(PHOTO)).toEqual({});
});

it('reads the duration of a video', async () => {
  mockPlayer.addListener.mockImplementation((name: string, listener: (event: object) => void) => {
    if (name === 'sourceLoad') listener({ duration: 1.5 });
  });
  const video = { diskPath: '/clip.mp4', mimeType: 'video/mp4' };
  expect(await processor.readMetadata(video)).toEqual({ durationMs: 1_500 });
});
