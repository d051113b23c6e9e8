import type { ImageStore } from '../src/services/imageStore';

export class FakeImageStore implements ImageStore {
  readonly fileNames = new Set<string>();
  directoryUri = 'file:///documents';

  async saveImage(fileName) {
    this.fileNames.add(fileName);
  }

  getDisplayUri(fileName) {
    return `${this.directoryUri}/${fileName}`;
  }

  /** Returns the URI, which a test can read back from the form. */
  getFormPart(fileName) {
    return this.getDisplayUri(fileName);
  }

  deleteImage(fileName) {
    this.fileNames.delete(fileName);
  }

  deleteAllImages() {
    this.fileNames.clear();
  }
}
