import { randomBytes } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createBlankImage } from '../../test/vision/builders.js';
import { reencodeImage } from './image.js';

async function readReencodedMetadata(image) {
  const { data } = await reencodeImage(await image.toBuffer());
  return sharp(data).metadata();
}

describe('reencodeImage', () => {
  it('keeps every pixel of a PNG', async () => {
    const pixels = randomBytes(30 * 20 * 3);
    const upload = sharp(pixels, { raw: { width: 30, height: 20, channels: 3 } }).png();

    const { data } = await reencodeImage(await upload.toBuffer());

    expect(await sharp(data).raw().toBuffer()).toEqual(pixels);
  });

  it.each([
    ['png', 'image/png'],
    ['jpeg', 'image/jpeg'],
    ['webp', 'image/jpeg'],
  ])('encodes %s as %s', async (format, mediaType) => {
    const upload = await createBlankImage().toFormat(format).toBuffer();

    expect(await reencodeImage(upload)).toMatchObject({ mediaType });
  });

  it('reduces the longer side to 1600', async () => {
    const metadata = await readReencodedMetadata(createBlankImage(2000, 4000).png());

    expect(metadata).toMatchObject({ width: 800, height: 1600 });
  });

  it('applies the EXIF orientation', async () => {
    const image = createBlankImage(40, 20).jpeg().withMetadata({ orientation: 6 });

    expect(await readReencodedMetadata(image)).toMatchObject({ width: 20, height: 40 });
  });

  it('rejects more than 4096x4096 pixels', async () => {
    await expect(readReencodedMetadata(createBlankImage(4097, 4096).png())).rejects.toMatchObject({
      code: 'payload_too_large',
    });
  });

  it.each([
    ['text', async () => Buffer.from('plain text')],
    ['SVG', async () => Buffer.from('<svg width="10" height="10"></svg>')],
    ['TIFF', () => createBlankImage().tiff().toBuffer()],
    ['a truncated PNG', async () => (await createBlankImage().png().toBuffer()).subarray(0, 80)],
  ])('rejects %s', async (_name, createUpload) => {
    await expect(reencodeImage(await createUpload())).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });
});
