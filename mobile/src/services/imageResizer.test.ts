import { ImageManipulator } from 'expo-image-manipulator';

import { resizeImage } from './imageResizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Like the native module, `resize` derives the missing side from the aspect ratio. */
function mockDecodedImage({ width = 100, height = 100, getByteCount = () => 1000 }) {
  let scale = 1;
  ImageManipulator.manipulate.mockReturnValue({
    resize: (size) => (scale = size.width ? size.width / width : size.height / height),
    renderAsync: async () => {
      const size = { width: width * scale, height: height * scale };
      const saveAsync = async ({ compress }) => ({
        ...size,
        uri: `file:///cache/quality-${compress}.jpg`,
        base64: Buffer.alloc(getByteCount(compress)).toString('base64'),
      });
      return { ...size, saveAsync };
    },
  });
}

describe('resizeImage', () => {
  it.each([
    [2000, 4000, 800, 1600],
    [4000, 2000, 1600, 800],
    [800, 600, 800, 600],
  ])('resizes an image that decodes as %ix%i to %ix%i', async (width, height, ...expectedSize) => {
    mockDecodedImage({ width, height });

    const image = await resizeImage('file:///photo.png');

    expect([image.width, image.height]).toEqual(expectedSize);
  });

  it('lowers the quality until the file is under 4 MB', async () => {
    mockDecodedImage({ getByteCount: (quality) => (quality > 0.7 ? 4_000_000 : 3_900_000) });

    expect((await resizeImage('file:///photo.png')).uri).toBe('file:///cache/quality-0.7.jpg');
  });

  it('rejects an image that is too large at every quality', async () => {
    mockDecodedImage({ getByteCount: () => 4_000_000 });

    await expect(resizeImage('file:///photo.png')).rejects.toThrow('every JPEG quality');
  });
});
