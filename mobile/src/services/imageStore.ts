import { Directory, File, Paths } from 'expo-file-system';

/** Keeps the JPEG image of each analysis under a file name. */
export interface ImageStore {
  saveImage(fileName: string, temporaryUri: string): Promise<void>;
  /** The result is valid for this launch only, so it is never stored. */
  getDisplayUri(fileName: string): string;
  /** Returns the image as a value for `FormData.append`. */
  getFormPart(fileName: string): Blob;
  deleteImage(fileName: string): void;
  deleteAllImages(): void;
}

/** Where expo-image-picker and expo-image-manipulator leave their copies of a photo. */
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

function getDirectory(): Directory {
  return new Directory(Paths.document, 'analyses');
}

function getFile(fileName: string): File {
  return new File(getDirectory(), fileName);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Uses the documents directory, because the system may empty the cache directory at any time. */
export const documentImageStore: ImageStore = {
  saveImage: async (fileName, temporaryUri) => {
    getDirectory().create({ idempotent: true });
    await new File(temporaryUri).move(getFile(fileName));
  },
  getDisplayUri: (fileName) => getFile(fileName).uri,
  // React Native's FormData streams a file from this descriptor, which the DOM types lack.
  getFormPart: (fileName) =>
    ({ uri: getFile(fileName).uri, name: 'chart.jpg', type: 'image/jpeg' }) as unknown as Blob,
  deleteImage: (fileName) => deleteIfPresent(getFile(fileName)),
  deleteAllImages: () => {
    deleteIfPresent(getDirectory());
    for (const directoryName of CACHE_DIRECTORY_NAMES) {
      deleteIfPresent(new Directory(Paths.cache, directoryName));
    }
  },
};
