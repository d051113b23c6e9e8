import { File, Paths } from 'expo-file-system';

import { documentImageStore } from './imageStore';

/** Uses the in-memory file system of jest-expo. */
async function saveTestImage(fileName) {
  const temporaryFile = new File(Paths.cache, 'resized.jpg');
  temporaryFile.write('pixels');
  await documentImageStore.saveImage(fileName, temporaryFile.uri);
  return new File(Paths.document, 'analyses', fileName);
}

describe('documentImageStore', () => {
  afterEach(() => documentImageStore.deleteAllImages());

  it('moves an image from the cache to the documents directory', async () => {
    const file = await saveTestImage('a.jpg');

    expect([await file.text(), new File(Paths.cache, 'resized.jpg').exists]).toEqual([
      'pixels',
      false,
    ]);
  });

  it('resolves a file name to the URI of its file', async () => {
    const { uri } = await saveTestImage('a.jpg');

    expect(documentImageStore.getDisplayUri('a.jpg')).toBe(uri);
  });

  it("describes a file for React Native's FormData", async () => {
    const { uri } = await saveTestImage('a.jpg');

    expect(documentImageStore.getFormPart('a.jpg')).toEqual({
      uri,
      name: 'chart.jpg',
      type: 'image/jpeg',
    });
  });

  it('deletes only the named image', async () => {
    const files = [await saveTestImage('a.jpg'), await saveTestImage('b.jpg')];

    documentImageStore.deleteImage('a.jpg');

    expect(files.map((file) => file.exists)).toEqual([false, true]);
  });

  it('ignores the deletion of a missing image', () => {
    expect(() => documentImageStore.deleteImage('missing.jpg')).not.toThrow();
  });

  it("deletes the picker's cached copies with all images", () => {
    const pickedFile = new File(Paths.cache, 'ImagePicker', 'photo.png');
    pickedFile.create({ intermediates: true });

    documentImageStore.deleteAllImages();

    expect(pickedFile.exists).toBe(false);
  });

  it('deletes every image', async () => {
    const files = [await saveTestImage('a.jpg'), await saveTestImage('b.jpg')];

    documentImageStore.deleteAllImages();

    expect(files.map((file) => file.exists)).toEqual([false, false]);
  });
});
