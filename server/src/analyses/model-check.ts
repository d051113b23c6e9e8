import sharp from 'sharp';

import type { VisionModel } from '../providers/vision-model.js';

/** Sends one blank image, which exercises the key, the model name, image input and JSON output. */
export async function checkVisionModel(visionModel: VisionModel): Promise<void> {
  const blankImage = sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } });
  const reading = await visionModel.readChart({
    image: { data: await blankImage.png().toBuffer(), mediaType: 'image/png' },
    ticker: null,
    language: 'en',
    signal: new AbortController().signal,
  });
  if (reading !== null) {
    throw new Error('VISION_MODEL described a blank image as a chart, so it may not read images');
  }
}
