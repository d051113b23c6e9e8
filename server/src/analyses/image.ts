import sharp from 'sharp';

import { ApiError } from '../http/api-error.js';
import type { EncodedImage } from '../providers/vision-model.js';

const MAX_PIXEL_COUNT = 4096 * 4096;
const MAX_OUTPUT_DIMENSION = 1600;

// libvips would otherwise parse SVG, TIFF and other formats that a screenshot never has.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadPngBuffer', 'VipsForeignLoadJpegBuffer', 'VipsForeignLoadWebpBuffer'],
});
// The operation cache would keep decoded uploads in memory after their requests.
sharp.cache(false);

function throwInvalidImage(): never {
  throw new ApiError('invalid_request', 'image must be a valid PNG, JPEG or WebP file');
}

/**
 * Returns the pixels upright, at most 1600 on a side and without metadata. A PNG stays lossless.
 * The pixel count is read from the header, before anything is decoded.
 */
export async function reencodeImage(upload: Buffer): Promise<EncodedImage> {
  const image = sharp(upload, { autoOrient: true, limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(throwInvalidImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `image (${width}x${height}) must not exceed ${MAX_PIXEL_COUNT} pixels`,
    );
  }
  image.resize(MAX_OUTPUT_DIMENSION, MAX_OUTPUT_DIMENSION, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  const isPng = format === 'png';
  // Chroma subsampling would blur one-pixel red and green wicks.
  const encoder = isPng ? image.png() : image.jpeg({ quality: 95, chromaSubsampling: '4:4:4' });
  return {
    data: await encoder.toBuffer().catch(throwInvalidImage),
    mediaType: isPng ? 'image/png' : 'image/jpeg',
  };
}
