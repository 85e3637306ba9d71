import { readVideoFrame } from '@tuckloft/app/src/phone/photos/video-frame';
import { File, Paths } from 'expo-file-system';

const mockFrameFile = new File(Paths.cache, 'frame.jpg');
const mockPlayer = {
  replaceAsync: jest.fn(),
  generateThumbnailsAsync: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-video', () => ({ createVideoPlayer: () => mockPlayer }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      renderAsync: () => ({ saveAsync: () => ({ uri: mockFrameFile.uri }), release() {} }),
    }),
  },
}));

beforeEach(() => jest.resetAllMocks());

it('returns the JPEG of a video frame and deletes its file', async () => {
  const jpeg = Uint8Array.of(0xff, 0xd8);
  mockFrameFile.write(jpeg);
  mockPlayer.generateThumbnailsAsync.mockResolvedValue([{}]);
  expect(await readVideoFrame('file:///video.mov')).toEqual(jpeg);
  expect(mockFrameFile.exists).toBe(false);
});

it('releases the player when the video has no frame', async () => {
  mockPlayer.generateThumbnailsAsync.mockResolvedValue([]);
  await expect(readVideoFrame('file:///video.mov')).rejects.toThrow('no frame');
  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});
