import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const MAX_DIMENSION = 1600;
const BYTE_LIMIT = 4_000_000;
const JPEG_QUALITIES = [0.9, 0.7, 0.5];
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

export interface ResizedImage {
  /** A temporary JPEG file. */
  uri: string;
  width: number;
  height: number;
}

async function saveUnderByteLimit(image: ImageRef): Promise<ResizedImage> {
  for (const compress of JPEG_QUALITIES) {
    const options = { format: SaveFormat.JPEG, compress, base64: true };
    const { base64 = '', ...savedImage } = await image.saveAsync(options);
    if (base64.length * BYTES_PER_BASE64_CHARACTER < BYTE_LIMIT) {
      return savedImage;
    }
  }
  throw new Error(`The image has ${BYTE_LIMIT} bytes or more at every JPEG quality`);
}

/** Re-encodes a file or data URI to at most 1600 pixels on a side and under 4 MB. */
export async function resizeImage(sourceUri: string): Promise<ResizedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded size is used because the picker swaps width and height for some rotated photos.
  const image = await context.renderAsync();
  if (Math.max(image.width, image.height) <= MAX_DIMENSION) {
    return saveUnderByteLimit(image);
  }
  context.resize(image.width > image.height ? { width: MAX_DIMENSION } : { height: MAX_DIMENSION });
  return saveUnderByteLimit(await context.renderAsync());
}
