import type { ImageStore } from '../../src/services/imageStore';

const CACHE_NAME = 'analysis-images';

/** Persists images in Cache Storage, and mirrors them in memory for the synchronous methods. */
export function createBrowserImageStore(): ImageStore {
  const imageByFileName = new Map<string, { blob: Blob; objectUrl: string }>();

  async function loadImage(fileName: string): Promise<void> {
    const blob = await (await caches.match(fileName))?.blob();
    if (blob) {
      imageByFileName.set(fileName, { blob, objectUrl: URL.createObjectURL(blob) });
    }
  }

  async function loadAllImages(): Promise<void> {
    const requests = await (await caches.open(CACHE_NAME)).keys();
    await Promise.all(requests.map(({ url }) => loadImage(url.slice(url.lastIndexOf('/') + 1))));
  }

  void loadAllImages();
  return {
    saveImage: async (fileName, temporaryUri) => {
      await (await caches.open(CACHE_NAME)).put(fileName, await fetch(temporaryUri));
      await loadImage(fileName);
    },
    getDisplayUri: (fileName) => imageByFileName.get(fileName)?.objectUrl ?? '',
    getFormPart: (fileName) => imageByFileName.get(fileName)?.blob ?? new Blob(),
    deleteImage: (fileName) => {
      imageByFileName.delete(fileName);
      void caches.open(CACHE_NAME).then((cache) => cache.delete(fileName));
    },
    deleteAllImages: () => {
      imageByFileName.clear();
      void caches.delete(CACHE_NAME);
    },
  };
}
